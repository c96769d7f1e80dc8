import { getMonth, shiftDays, type DateRange, type IsoDate } from '../dates';
import type { CalculatedObligation, TaxInput } from '../tax/types';
import { calculateYearToDateTotals } from '../tax/yearToDateTotals';

/** The part of an obligation that belongs to some date range. */
export interface TaxAccrual {
  obligation: CalculatedObligation;
  amountMinor: number;
}

function calculateAccruedAmount(input: TaxInput, obligation: CalculatedObligation, date: IsoDate): number {
  const { kind, periodStart, periodEnd, amountMinor, calcTrace } = obligation;
  if (date < periodStart || calcTrace.formula === 'return') return 0;
  if (date >= periodEnd) return amountMinor;

  // A fixed amount is owed in full for each month that has begun.
  if (calcTrace.formula === 'fixed') {
    const laterMonthCount = getMonth(periodEnd) - getMonth(date);
    return calcTrace.line.resultMinor * Math.max(calcTrace.monthCount - laterMonthCount, 0);
  }

  const { standardTax, vatPayerTax, excessTax, military } = calculateYearToDateTotals(input, date);
  const singleTaxMinor = standardTax.resultMinor + vatPayerTax.resultMinor + excessTax.resultMinor;
  return (kind === 'military' ? military.resultMinor : singleTaxMinor) - calcTrace.previousMinor;
}

/**
 * The taxes that `range` incurs, paid or not. Each is a difference of two running totals, so the months of an
 * obligation sum to its amount exactly. `range` starts on the first of a month and lies in `input.ruleYear`.
 */
export function listTaxAccruals(
  input: TaxInput,
  obligations: readonly CalculatedObligation[],
  range: DateRange,
): TaxAccrual[] {
  const previousDate = shiftDays(range.startDate, -1);
  return obligations
    .map((obligation) => ({
      obligation,
      amountMinor:
        calculateAccruedAmount(input, obligation, range.endDate) -
        calculateAccruedAmount(input, obligation, previousDate),
    }))
    .filter(({ amountMinor }) => amountMinor !== 0);
}
