import { sumBy } from '../collections';
import { getMonth, type DateRange } from '../dates';
import { applyPercent, toDecimalString } from '../money';
import { sumPayrollTax } from '../payroll/calculatePayroll';
import type { CalculatedPayroll, WageLine } from '../payroll/types';
import { getQuarter } from '../periods';
import type { RuleYear } from '../tax/ruleYears';
import type { XmlElement } from '../xml';
import { buildWageEsvTable, buildWithholdingTable, listAccruedWages } from './employerAnnexes';
import { FORM_CODES } from './formCodes';
import {
  buildReturnFiles,
  formatOptionalAmount,
  formatReturnDate,
  formatSignerName,
  type ReturnContext,
  type TableRow,
} from './returnFiles';
import type { ReturnFile } from './types';

interface EmployerReturnInput extends ReturnContext {
  /** A quarter. */
  period: DateRange;
  /** The quarter's months in order. At least one has accrued wages. */
  payrolls: CalculatedPayroll[];
  ruleYear: RuleYear;
}

const QUARTER_PERIOD_TYPE = 2;

/** The main form's column for each month of the quarter. */
export const MONTH_COLUMNS = ['G3', 'G4', 'G5'];

/** Returns 0 to 2. */
function getMonthIndex({ period }: CalculatedPayroll): number {
  return (getMonth(period.startDate) - 1) % 3;
}

const sumBases = (lines: WageLine[]) => sumBy(lines, (line) => line.baseMinor);
const sumResults = (lines: WageLine[]) => sumBy(lines, (line) => line.resultMinor);

function buildMonthColumn(payroll: CalculatedPayroll, ruleYear: RuleYear): TableRow {
  const { wages } = payroll;
  const primaryJobWages = wages.filter((wage) => wage.terms.isPrimaryJob);
  const standardLines = wages.filter((wage) => !wage.terms.hasDisability).map((wage) => wage.esv);
  const disabilityLines = wages.filter((wage) => wage.terms.hasDisability).map((wage) => wage.esv);
  const shortfallLines = wages.flatMap((wage) => wage.shortfallEsv ?? []);
  const esvTotal = toDecimalString(sumPayrollTax(wages, 'esv'));

  return {
    R091: primaryJobWages.length,
    R0911: primaryJobWages.filter((wage) => wage.terms.hasDisability).length || undefined,
    R092: listAccruedWages(payroll).length,
    R0101: toDecimalString(payroll.grossMinor),
    R01011: toDecimalString(payroll.grossMinor),
    R0102: toDecimalString(sumBases([...standardLines, ...disabilityLines, ...shortfallLines])),
    R01021: formatOptionalAmount(sumBases(standardLines)),
    R01022: formatOptionalAmount(sumBases(disabilityLines)),
    R01023: formatOptionalAmount(sumBases(shortfallLines)),
    R0103: esvTotal,
    R01031: formatOptionalAmount(sumResults(standardLines)),
    R01032: formatOptionalAmount(sumResults(disabilityLines)),
    R010321: formatOptionalAmount(applyPercent(sumBases(disabilityLines), ruleYear.wages.esvPct)),
    R01033: formatOptionalAmount(sumResults(shortfallLines)),
    R0107: esvTotal,
  };
}

/** The schema orders the cells row by row, with the months side by side. */
function buildMonthCells(payrolls: CalculatedPayroll[], ruleYear: RuleYear): XmlElement {
  const columns = payrolls.map((payroll) => ({
    name: MONTH_COLUMNS[getMonthIndex(payroll)],
    cells: buildMonthColumn(payroll, ruleYear),
  }));
  return Object.fromEntries(
    Object.keys(columns[0].cells).flatMap((row) => columns.map(({ name, cells }) => [row + name, cells[row]])),
  );
}

/** The employer return, with annexes Д1 and 4ДФ for each month that has accrued wages. */
export function buildEmployerReturn(input: EmployerReturnInput): ReturnFile[] {
  const { filer, period, payrolls, ruleYear, fillDate } = input;
  const { year, quarter } = getQuarter(period.endDate);
  const accruedPayrolls = payrolls.filter((payroll) => payroll.grossMinor > 0);
  const periodFields = { HZ: 1, HZY: year, HZKV: quarter };
  const identityFields = { HNAME: filer.name, HTIN: filer.taxId };
  const signatureFields = { HFILL: formatReturnDate(fillDate), HKBOS: filer.taxId, HBOS: formatSignerName(filer) };

  const esvAnnexes = accruedPayrolls.map((payroll, index) => ({
    code: FORM_CODES.wageEsvAnnex,
    sequenceNumber: index + 1,
    body: {
      ...periodFields,
      HNM: getMonthIndex(payroll) + 1,
      HNUM1: index + 1,
      ...identityFields,
      ...buildWageEsvTable(payroll),
      ...signatureFields,
    },
  }));

  const withholdingAnnexes = accruedPayrolls.map((payroll, index) => ({
    code: FORM_CODES.withholdingAnnex,
    sequenceNumber: index + 1,
    body: {
      ...periodFields,
      HNM: getMonthIndex(payroll) + 1,
      HNUM: 1,
      ...identityFields,
      HKATOTTG: filer.katottgCode,
      ...buildWithholdingTable(payroll, fillDate),
      ...signatureFields,
    },
  }));

  const body = {
    ...periodFields,
    HNUM: 1,
    ...identityFields,
    HKATOTTG: filer.katottgCode,
    HLOC: filer.taxAddress,
    HZIP: filer.postalCode,
    HTEL: filer.phone || undefined,
    HEMAIL: filer.email || undefined,
    HSTI: filer.taxOfficeName,
    R061G3: 1,
    R061G4: esvAnnexes.length,
    R062G3: 1,
    R062G4: withholdingAnnexes.length,
    HKVED: filer.activities[0].code,
    R081G3: 1,
    ...buildMonthCells(accruedPayrolls, ruleYear),
    ...signatureFields,
  };

  return buildReturnFiles(
    { ...input, periodType: QUARTER_PERIOD_TYPE, periodEnd: period.endDate },
    { code: FORM_CODES.employerReturn, sequenceNumber: 1, body },
    [...esvAnnexes, ...withholdingAnnexes],
  );
}
