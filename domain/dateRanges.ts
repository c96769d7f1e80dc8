import { sortBy } from './collections';
import { getEarlierDate, getLaterDate, shiftDays, type DateRange } from './dates';

/** Undefined when the ranges share no day. */
export function intersectRanges(left: DateRange, right: DateRange): DateRange | undefined {
  const startDate = getLaterDate(left.startDate, right.startDate);
  const endDate = getEarlierDate(left.endDate, right.endDate);
  return startDate <= endDate ? { startDate, endDate } : undefined;
}

/** The parts of `range` that none of `coveredRanges` includes, in date order. */
export function findUncoveredRanges(range: DateRange, coveredRanges: readonly DateRange[]): DateRange[] {
  const gaps: DateRange[] = [];
  let nextDate = range.startDate;
  for (const covered of sortBy(coveredRanges, ({ startDate }) => startDate)) {
    if (!intersectRanges(range, covered)) continue;
    if (covered.startDate > nextDate) gaps.push({ startDate: nextDate, endDate: shiftDays(covered.startDate, -1) });
    nextDate = getLaterDate(nextDate, shiftDays(covered.endDate, 1));
  }
  if (nextDate <= range.endDate) gaps.push({ startDate: nextDate, endDate: range.endDate });
  return gaps;
}
