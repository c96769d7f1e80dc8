import { isSameAmount } from '../payments/balance';
import { getQuarter } from '../periods';
import type { YearToDateTotals } from '../tax/yearToDateTotals';
import { sumSingleTax, type DeclarationFigures } from './declarationFigures';
import { isAnnualPeriod } from './formCodes';
import { parseFormAmount, type FormFields } from './parseReturnForm';
import type { DeclaredTotals, TaxTotals } from './types';

export const ZERO_TOTALS: TaxTotals = { singleTaxMinor: 0, militaryMinor: 0 };

export function readTaxTotals(fields: FormFields): TaxTotals {
  return { singleTaxMinor: parseFormAmount(fields.R012G3), militaryMinor: parseFormAmount(fields.R023G3) };
}

export function readQuotedTotals(fields: FormFields): TaxTotals {
  return { singleTaxMinor: parseFormAmount(fields.R013G3), militaryMinor: parseFormAmount(fields.R024G3) };
}

/** Whether row 12 of `filedTotals` equals the calculation, apart from another program's rounding. */
export function matchesCalculation(filedTotals: TaxTotals, calculatedTotals: YearToDateTotals): boolean {
  return isSameAmount(filedTotals.singleTaxMinor, sumSingleTax(calculatedTotals));
}

export function readDeclaredTotals(
  fields: FormFields,
  { period, totals, previousQuarter }: DeclarationFigures,
): DeclaredTotals {
  const { quarter } = getQuarter(period.endDate);
  const hasOnlyAdvances = totals.group3Ranges.length === 0 && parseFormAmount(fields.R012G3) === 0;
  return {
    incomeMinor: parseFormAmount(fields.R008G3),
    // Such forms charge nothing for their quarter. Fixing that zero would hide an excess over the limit found later.
    current: isAnnualPeriod(period) || hasOnlyAdvances ? undefined : { quarter, ...readTaxTotals(fields) },
    previous: previousQuarter && { quarter: previousQuarter.quarter, ...readQuotedTotals(fields) },
  };
}
