import { getMonth, type DateRange } from '../dates';
import { getQuarter, type Quarter } from '../periods';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { TaxGroup } from '../profiles/types';
import { calculateAdvances, listEsvMonths } from '../tax/fixedObligations';
import { calculateIncomeTaxes, getOmittedCorrection } from '../tax/incomeObligations';
import type { CalculatedObligation, TaxInput } from '../tax/types';
import { calculateYearToDateTotals, type YearToDateTotals } from '../tax/yearToDateTotals';
import { isAnnualPeriod } from './formCodes';
import type { DeclarationOptions, TaxTotals } from './types';

/** What the tax engine says about 1 January to the end of `period`. */
export interface DeclarationFigures {
  period: DateRange;
  totals: YearToDateTotals;
  advances: (CalculatedObligation & { group: TaxGroup })[];
  esvMonths: ReturnType<typeof listEsvMonths>;
  /** Absent for the first declaration of the year. */
  previousQuarter?: Quarter;
  /** The filed figures of `previousQuarter` where they are known, otherwise its calculated ones. */
  previousTotals: TaxTotals;
  /** True when `previousTotals` lack an earlier quarter's correction, which rows 14 and 25 would then charge again. */
  hasOmittedCorrection: boolean;
}

/** The year-to-date total, filed or else calculated, of the quarter that `tax` is for. */
function getChargedTotal(tax: CalculatedObligation | undefined): number {
  return tax?.calcTrace.formula === 'cumulative' ? tax.calcTrace.previousMinor + tax.amountMinor : 0;
}

export function collectDeclarationFigures(input: TaxInput, period: DateRange): DeclarationFigures {
  const { endDate } = period;
  const earlierTaxes = calculateIncomeTaxes(input).filter((tax) => tax.periodEnd < endDate);
  const singleTaxes = earlierTaxes.filter((tax) => tax.kind === 'singleTax');
  const levies = earlierTaxes.filter((tax) => tax.kind === 'military');
  const previousTax = singleTaxes.at(-1);
  const previousLevy = levies.at(-1);

  return {
    period,
    totals: calculateYearToDateTotals(input, endDate),
    advances: calculateAdvances(input)
      .filter((advance) => advance.periodEnd <= endDate)
      .map((advance) => ({ ...advance, group: getTaxRegime(input.taxRegimes, advance.periodStart).group })),
    esvMonths: listEsvMonths(input).filter((month) => month.period.endDate <= endDate),
    previousQuarter: previousTax && getQuarter(previousTax.periodEnd),
    previousTotals: { singleTaxMinor: getChargedTotal(previousTax), militaryMinor: getChargedTotal(previousLevy) },
    hasOmittedCorrection: getOmittedCorrection(singleTaxes) !== 0 || getOmittedCorrection(levies) !== 0,
  };
}

/** Row 12: the single tax on income since the start of the year. */
export function sumSingleTax({ excessTax, vatPayerTax, standardTax }: YearToDateTotals): number {
  return excessTax.resultMinor + vatPayerTax.resultMinor + standardTax.resultMinor;
}

/** Income over the limit can force a move to the general system. Only the quarterly form has that checkbox. */
export function canLeaveSimplifiedSystem({ period, totals }: DeclarationFigures): boolean {
  return totals.excessTax.baseMinor > 0 && !isAnnualPeriod(period);
}

export function isFinalDeclaration(figures: DeclarationFigures, options: DeclarationOptions): boolean {
  return options.isLeavingSimplifiedSystem && canLeaveSimplifiedSystem(figures);
}

/** The ЄСВ annex goes with the last declaration of the year, or the last one on the simplified system. */
export function canAttachEsvAnnex(figures: DeclarationFigures, options: DeclarationOptions): boolean {
  return getMonth(figures.period.endDate) === 12 || isFinalDeclaration(figures, options);
}
