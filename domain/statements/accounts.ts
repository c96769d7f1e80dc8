import { getEarlierDate, getLaterDate, type DateRange, type IsoDate } from '../dates';
import { matchDuplicates, type ComparableRow } from './matchDuplicates';

/** Equal dates and amounts alone, as of two accounts' daily fees, prove nothing below this count. */
const MIN_UNNAMED_MATCH_COUNT = 3;

/** `rows` must not be empty. */
export function getRowRange(rows: readonly { date: IsoDate }[]): DateRange {
  const dates = rows.map((row) => row.date);
  return { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
}

/**
 * Whether two statements describe one account, for use where one names no IBAN: on the dates that both span, more than
 * half of the rows of the shorter one recur in the other. `storedRows` lie within the dates of `rows`.
 */
export function isSameAccount(rows: readonly ComparableRow[], storedRows: readonly ComparableRow[]): boolean {
  if (storedRows.length === 0) return false;
  const { startDate, endDate } = getRowRange(storedRows);
  const overlappingRows = rows.filter(({ date }) => startDate <= date && date <= endDate);
  const countMatches = (ignoresCounterparty: boolean) =>
    matchDuplicates(overlappingRows, storedRows, () => ignoresCounterparty).filter(Boolean).length;

  const matchCount = countMatches(true);
  return (
    matchCount * 2 > Math.min(overlappingRows.length, storedRows.length) &&
    (matchCount >= MIN_UNNAMED_MATCH_COUNT || countMatches(false) > 0)
  );
}
