import { sortBy } from '../collections';
import { findUncoveredRanges, intersectRanges } from '../dateRanges';
import { getEarlierDate, getLaterDate, isDateInRange, shiftDays, type DateRange, type IsoDate } from '../dates';
import { getYearRange } from '../periods';
import { RULE_YEARS } from '../tax/ruleYears';
import type { AccountSyncState, StatementPage } from './types';

/** monobank's limit for one request, and a size that the other two banks are known to serve. */
const WINDOW_DAY_COUNT = 31;

export const INITIAL_SYNC_STATE: AccountSyncState = { fetchedRanges: [], unbalancedRanges: [], holds: [] };

/** The arguments of one statement request. */
export interface SyncWindow {
  range: DateRange;
  cursor?: string;
}

/** From the start of the first rule year, or from registration if that is later, to today. */
export function getSyncRange(regDate: IsoDate, today: IsoDate): DateRange {
  return { startDate: getLaterDate(getYearRange(RULE_YEARS[0].year).startDate, regDate), endDate: today };
}

/** For a bank that does not document whether the end date is inclusive. Rows that are read twice are stored once. */
export function includeNextDay(range: DateRange, today: IsoDate): DateRange {
  return { ...range, endDate: getEarlierDate(shiftDays(range.endDate, 1), today) };
}

function splitIntoWindows(range: DateRange): SyncWindow[] {
  const windows: SyncWindow[] = [];
  for (let { endDate } = range; endDate >= range.startDate; endDate = shiftDays(endDate, -WINDOW_DAY_COUNT)) {
    const startDate = getLaterDate(range.startDate, shiftDays(endDate, 1 - WINDOW_DAY_COUNT));
    windows.push({ range: { startDate, endDate } });
  }
  return windows;
}

/** The requests that `syncRange` still needs, newest first. */
export function listPendingWindows({ fetchedRanges, partialWindow }: AccountSyncState, syncRange: DateRange) {
  const partialWindows: SyncWindow[] = partialWindow ? [partialWindow] : [];
  const gaps = findUncoveredRanges(syncRange, [...fetchedRanges, ...partialWindows.map(({ range }) => range)]);
  return sortBy([...partialWindows, ...gaps.flatMap(splitIntoWindows)], ({ range }) => range.endDate).reverse();
}

/** Makes the dates whose rows can still change pending again. */
export function reopenRecentDates(state: AccountSyncState): AccountSyncState {
  if (!state.refreshStartDate) return state;
  const endDate = shiftDays(state.refreshStartDate, -1);
  return {
    ...state,
    refreshStartDate: undefined,
    fetchedRanges: state.fetchedRanges.flatMap((range) => intersectRanges(range, { ...range, endDate }) ?? []),
    // The stored pages of a recent range are its newest rows, which are the ones to read again.
    partialWindow:
      state.partialWindow && state.partialWindow.range.endDate <= endDate ? state.partialWindow : undefined,
  };
}

export function reopenUnbalancedDates(state: AccountSyncState): AccountSyncState {
  return {
    ...state,
    fetchedRanges: state.fetchedRanges.flatMap((range) => findUncoveredRanges(range, state.unbalancedRanges)),
  };
}

interface PageOutcome {
  syncState: AccountSyncState;
  removedExternalIds: string[];
  /** The dates whose rows are now all known. Today is never among them, since it can get more. */
  coveredRange?: DateRange;
}

/** What `page`, the reply to `syncWindow`, changes. */
export function applyPage(
  state: AccountSyncState,
  syncRange: DateRange,
  { range, cursor }: SyncWindow,
  page: StatementPage,
): PageOutcome {
  const receivedIds = new Set(page.rows.map((row) => row.externalId));
  const expectedHoldIds = cursor
    ? (state.partialWindow?.unseenHoldIds ?? [])
    : state.holds.filter((hold) => isDateInRange(hold.date, range)).map((hold) => hold.externalId);
  const unseenHoldIds = expectedHoldIds.filter((externalId) => !receivedIds.has(externalId));
  // A hold that is on no page of its range was released without a reversing row.
  const releasedHoldIds = page.nextCursor ? [] : unseenHoldIds;
  const removedExternalIds = [...page.removedExternalIds, ...releasedHoldIds];

  // The earliest date is kept, since a sync can be suspended for weeks between two pages.
  const refreshStartDate = getEarlierDate(state.refreshStartDate ?? page.refreshStartDate, page.refreshStartDate);
  const holds = [
    ...state.holds.filter(({ externalId }) => !receivedIds.has(externalId) && !releasedHoldIds.includes(externalId)),
    ...(page.holds ?? []).filter((hold) => hold.date >= page.refreshStartDate),
  ];

  if (page.nextCursor) {
    const partialWindow = { range, cursor: page.nextCursor, unseenHoldIds };
    return { syncState: { ...state, refreshStartDate, holds, partialWindow }, removedExternalIds };
  }

  const fetchedRange = page.isBeforeHistory
    ? { ...range, startDate: getEarlierDate(syncRange.startDate, range.startDate) }
    : range;
  const elapsedRange = { ...syncRange, endDate: shiftDays(syncRange.endDate, -1) };
  const unfetchedRanges = findUncoveredRanges(syncRange, [...state.fetchedRanges, fetchedRange]);
  return {
    syncState: {
      refreshStartDate,
      holds,
      partialWindow: cursor ? undefined : state.partialWindow,
      fetchedRanges: findUncoveredRanges(syncRange, unfetchedRanges),
      unbalancedRanges: [
        ...state.unbalancedRanges.flatMap((unbalancedRange) => findUncoveredRanges(unbalancedRange, [range])),
        ...(page.isUnbalanced ? [range] : []),
      ],
    },
    removedExternalIds,
    coveredRange: page.isUnbalanced ? undefined : intersectRanges(fetchedRange, elapsedRange),
  };
}
