import { groupBy } from '../collections';
import { findUncoveredRanges, intersectRanges } from '../dateRanges';
import { shiftMonths, type DateRange } from '../dates';

/** Dates for which an account's statement is stored. An account can have several. */
export interface SourceCoverage extends DateRange {
  sourceId: string;
  sourceName: string;
}

export interface StatementGap extends DateRange {
  /** Absent when no account covers the dates. */
  sourceName?: string;
}

/** An account with no statement for this long before a period is taken to be closed. */
const INACTIVE_MONTH_COUNT = 3;

/** The dates of `range` whose income may be missing: those without any statement, and those one account lacks. */
export function findStatementGaps(range: DateRange, coverage: readonly SourceCoverage[]): StatementGap[] {
  const commonGaps = findUncoveredRanges(range, coverage);
  const activeRange = { ...range, startDate: shiftMonths(range.startDate, -INACTIVE_MONTH_COUNT) };
  const activeCoverage = coverage.filter((covered) => intersectRanges(covered, activeRange));
  const sourceGaps = [...groupBy(activeCoverage, (covered) => covered.sourceId).values()].flatMap((ranges) =>
    findUncoveredRanges(range, [...ranges, ...commonGaps]).map((gap) => ({ ...gap, sourceName: ranges[0].sourceName })),
  );
  return [...commonGaps, ...sourceGaps];
}
