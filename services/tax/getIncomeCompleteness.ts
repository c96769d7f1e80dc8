import { selectMissingRateCounts, selectUnreviewedCounts, type DailyRowCount } from '@/db/rowCounts';
import { sumBy } from '@/domain/collections';
import { intersectRanges } from '@/domain/dateRanges';
import { isDateInRange, shiftDays, type DateRange } from '@/domain/dates';
import { getPeriod } from '@/domain/insights/periods';
import { getObligationPeriod } from '@/domain/tax/obligation';
import { findStatementGaps, type StatementGap } from '@/domain/tax/statementGaps';
import type { CalculatedObligation } from '@/domain/tax/types';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getCoverage, getProfile } from '../profiles/profileFacts';
import { findCashOnlyStartDate } from './isCashOnly';

/** The reasons why the income of a period may be wrong. */
export interface IncomeCompleteness {
  gaps: StatementGap[];
  missingRateCount: number;
  unreviewedCount: number;
}

const getDailyCounts = cacheUntilDataChanges(({ database }, profileId) => ({
  missingRateCounts: selectMissingRateCounts(database, profileId),
  unreviewedCounts: selectUnreviewedCounts(database, profileId),
}));

function countRowsInRange(dailyCounts: DailyRowCount[], range: DateRange): number {
  return sumBy(dailyCounts, ({ date, rowCount }) => (isDateInRange(date, range) ? rowCount : 0));
}

export function getIncomeCompleteness(
  dependencies: CoreDependencies,
  profileId: string,
  range: DateRange,
): IncomeCompleteness {
  const { regDate } = getProfile(dependencies, profileId);
  const { missingRateCounts, unreviewedCounts } = getDailyCounts(dependencies, profileId);
  const elapsedRange = intersectRanges(range, { startDate: regDate, endDate: shiftDays(getToday(dependencies), -1) });
  return {
    gaps: elapsedRange ? findStatementGaps(elapsedRange, getCoverage(dependencies, profileId)) : [],
    missingRateCount: countRowsInRange(missingRateCounts, range),
    unreviewedCount: countRowsInRange(unreviewedCounts, range),
  };
}

/** Whether `range` has days without a statement. Cash-only entries replace statements from their first month on. */
export function hasUnrecordedDays(dependencies: CoreDependencies, profileId: string, range: DateRange): boolean {
  const { gaps } = getIncomeCompleteness(dependencies, profileId, range);
  const cashStartDate = findCashOnlyStartDate(dependencies, profileId);
  return gaps.some(({ startDate }) => !cashStartDate || startDate < getPeriod('month', cashStartDate).startDate);
}

/** False while more income can still raise the amount: the quarter is running, or its income is not all known. */
export function isAmountFinal(
  dependencies: CoreDependencies,
  profileId: string,
  obligation: CalculatedObligation,
): boolean {
  const { calcTrace, windowStartDate } = obligation;
  if (calcTrace.formula !== 'cumulative' || calcTrace.filedYearToDateMinor !== undefined) return true;
  if (getToday(dependencies) < windowStartDate) return false;
  const { gaps, missingRateCount } = getIncomeCompleteness(dependencies, profileId, getObligationPeriod(obligation));
  return gaps.length === 0 && missingRateCount === 0;
}
