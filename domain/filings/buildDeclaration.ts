import { groupBy, sumBy } from '../collections';
import { getMonth, type DateRange } from '../dates';
import { toDecimalString } from '../money';
import { getQuarter } from '../periods';
import type { XmlElement } from '../xml';
import { canAttachEsvAnnex, isFinalDeclaration, sumSingleTax, type DeclarationFigures } from './declarationFigures';
import { FORM_CODES, getMainFormCode, isAnnualPeriod } from './formCodes';
import {
  buildReturnFiles,
  buildTable,
  formatCheckbox,
  formatOptionalAmount,
  formatReturnDate,
  formatSignerName,
  type ReturnContext,
  type ReturnForm,
} from './returnFiles';
import type { DeclarationOptions, ReturnFile } from './types';

interface DeclarationInput extends ReturnContext {
  figures: DeclarationFigures;
  options: Required<DeclarationOptions>;
}

/** A declaration is cumulative, so its last quarter names the whole period. */
const PERIODS = {
  1: { periodType: 2, checkbox: 'H1KV' },
  2: { periodType: 3, checkbox: 'HHY' },
  3: { periodType: 4, checkbox: 'H3KV' },
  4: { periodType: 5, checkbox: 'HY' },
};

/** The insured person category of a proprietor on the simplified system. */
const PROPRIETOR_CATEGORY = 6;

function buildPeriodFields(period: DateRange): XmlElement {
  const { year, quarter } = getQuarter(period.endDate);
  return { [PERIODS[quarter].checkbox]: 1, HZY: year };
}

function buildAdvanceCells(rowName: string, { advances }: DeclarationFigures, group: 1 | 2): XmlElement {
  const groupAdvances = advances.filter((advance) => advance.kind === 'singleTax' && advance.group === group);
  const advancesByQuarter = groupBy(groupAdvances, (advance) => getQuarter(advance.periodStart).quarter);
  return Object.fromEntries(
    [...advancesByQuarter].map(([quarter, quarterAdvances]) => [
      `${rowName}G${quarter}`,
      toDecimalString(sumBy(quarterAdvances, (advance) => advance.amountMinor)),
    ]),
  );
}

function buildIncomeRows(figures: DeclarationFigures): XmlElement {
  const { incomeByGroup, vatPayerTax, standardTax, incomeMinor } = figures.totals;
  return {
    ...buildAdvanceCells('R02', figures, 1),
    R001G3: formatOptionalAmount(incomeByGroup[1].withinLimitMinor),
    R002G3: formatOptionalAmount(incomeByGroup[1].excessMinor),
    ...buildAdvanceCells('R03', figures, 2),
    R003G3: formatOptionalAmount(incomeByGroup[2].withinLimitMinor),
    R004G3: formatOptionalAmount(incomeByGroup[2].excessMinor),
    R005G3: formatOptionalAmount(vatPayerTax.baseMinor),
    R006G3: formatOptionalAmount(standardTax.baseMinor),
    R007G3: formatOptionalAmount(incomeByGroup[3].excessMinor),
    R008G3: toDecimalString(incomeMinor),
  };
}

function buildSingleTaxRows({ totals, previousTotals }: DeclarationFigures): XmlElement {
  const { excessTax, vatPayerTax, standardTax, group3Ranges } = totals;
  const totalMinor = sumSingleTax(totals);
  const previousMinor = previousTotals.singleTaxMinor;
  const payable = toDecimalString(totalMinor - previousMinor);
  // The form requires row 14 even from those who pay only fixed advances.
  if (group3Ranges.length === 0 && totalMinor === 0 && previousMinor === 0) return { R014G3: payable };

  return {
    R009G3: formatOptionalAmount(excessTax.resultMinor),
    R010G3: formatOptionalAmount(vatPayerTax.resultMinor),
    R011G3: formatOptionalAmount(standardTax.resultMinor),
    R012G3: toDecimalString(totalMinor),
    R013G3: toDecimalString(previousMinor),
    R0141G3: payable,
    R014G3: payable,
  };
}

function buildFixedLevyRows({ advances }: DeclarationFigures): XmlElement {
  const levies = advances.filter((advance) => advance.kind === 'military');
  return {
    ...Object.fromEntries(levies.map((levy) => [`R08G${getMonth(levy.periodStart)}`, 1])),
    R022G3: formatOptionalAmount(sumBy(levies, (levy) => levy.amountMinor)),
  };
}

function buildIncomeLevyRows({ totals, previousTotals }: DeclarationFigures): XmlElement {
  if (totals.group3Ranges.length === 0) return {};
  return {
    R023G3: toDecimalString(totals.military.resultMinor),
    R024G3: toDecimalString(previousTotals.militaryMinor),
    R025G3: toDecimalString(totals.military.resultMinor - previousTotals.militaryMinor),
  };
}

function buildEsvAnnex({ filer, figures, options }: DeclarationInput): ReturnForm {
  const { period, totals, esvMonths } = figures;
  const monthCells = esvMonths.flatMap(({ period: month, line }) => {
    const rowName = `R09${getMonth(month.startDate)}`;
    return [
      [`${rowName}G2`, toDecimalString(line.baseMinor)],
      [`${rowName}G3`, line.ratePercent.toFixed(2)],
      [`${rowName}G4`, toDecimalString(line.resultMinor)],
    ];
  });

  return {
    code: isAnnualPeriod(period) ? FORM_CODES.annualEsvAnnex : FORM_CODES.quarterlyEsvAnnex,
    sequenceNumber: 1,
    body: {
      HZ: 1,
      HTIN: filer.taxId,
      HNAME: filer.name,
      ...buildPeriodFields(period),
      H03: formatCheckbox(isFinalDeclaration(figures, options)),
      HKVED: filer.activities[0].code,
      R08G1D: formatReturnDate(totals.range.startDate),
      R08G2D: formatReturnDate(totals.range.endDate),
      R081G1: PROPRIETOR_CATEGORY,
      ...Object.fromEntries(monthCells),
      R09G2: toDecimalString(sumBy(esvMonths, ({ line }) => line.baseMinor)),
      R09G4: toDecimalString(sumBy(esvMonths, ({ line }) => line.resultMinor)),
      HBOS: formatSignerName(filer),
    },
  };
}

/** The single tax declaration with its ЄСВ annex. It adds up the tax engine's figures and applies no rate. */
export function buildDeclaration(input: DeclarationInput): ReturnFile[] {
  const { filer, figures, options, fillDate } = input;
  const { period } = figures;
  const annex = options.includesEsvAnnex && canAttachEsvAnnex(figures, options) ? buildEsvAnnex(input) : undefined;

  const body = {
    HZ: 1,
    ...buildPeriodFields(period),
    HSTI: filer.taxOfficeName,
    HNAME: filer.name,
    HLOC: filer.taxAddress,
    HEMAIL: filer.email || undefined,
    HTEL: filer.phone || undefined,
    HTIN: filer.taxId,
    M082: formatCheckbox(isFinalDeclaration(figures, options)),
    HNACTL: options.employeeCount,
    ...buildTable(filer.activities.map(({ code, name }) => ({ G1S: code, G2S: name }))),
    ...buildIncomeRows(figures),
    ...buildSingleTaxRows(figures),
    R021G3: annex?.body.R09G4,
    ...buildFixedLevyRows(figures),
    ...buildIncomeLevyRows(figures),
    HD1: formatCheckbox(annex !== undefined),
    HFILL: formatReturnDate(fillDate),
    HBOS: formatSignerName(filer),
  };

  const { periodType } = PERIODS[getQuarter(period.endDate).quarter];
  return buildReturnFiles(
    { ...input, periodType, periodEnd: period.endDate },
    { code: getMainFormCode('declaration', period), sequenceNumber: 1, body },
    annex ? [annex] : [],
  );
}
