import { getQuarterRange } from '../periods';
import { findStatementGaps, type SourceCoverage } from '../tax/statementGaps';
import type { FiledTotals, TaxInput } from '../tax/types';
import { calculateYearToDateTotals } from '../tax/yearToDateTotals';
import { sumSingleTax } from './declarationFigures';

/** Another program can round converted receipts differently. */
const TOLERANCE_MINOR = 100;

/** True when `filedTotals` state more tax than `input` yields, and statements are missing for dates that they span. */
export function includesMissingIncome(
  filedTotals: FiledTotals,
  input: TaxInput,
  coverage: readonly SourceCoverage[],
): boolean {
  const { endDate } = getQuarterRange({ year: input.ruleYear.year, quarter: filedTotals.quarter });
  const totals = calculateYearToDateTotals(input, endDate);
  return (
    filedTotals.singleTaxMinor > sumSingleTax(totals) + TOLERANCE_MINOR &&
    findStatementGaps(totals.range, coverage).length > 0
  );
}
