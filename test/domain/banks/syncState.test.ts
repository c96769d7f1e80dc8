import fc from 'fast-check';
import { applyPage, INITIAL_SYNC_STATE, listPendingWindows, reopenRecentDates } from '@/domain/banks/syncState';
import { findUncoveredRanges } from '@/domain/dateRanges';
import { shiftDays } from '@/domain/dates';

it('splits the pending dates into windows of 31 days, newest first', () => {
  expect(listPendingWindows(INITIAL_SYNC_STATE, { startDate: '2026-01-01', endDate: '2026-03-10' })).toEqual([
    { range: { startDate: '2026-02-08', endDate: '2026-03-10' } },
    { range: { startDate: '2026-01-08', endDate: '2026-02-07' } },
    { range: { startDate: '2026-01-01', endDate: '2026-01-07' } },
  ]);
});

it('reads every past date after that date has ended, however requests, refreshes and pauses interleave', () => {
  const eventArbitrary = fc.oneof(fc.constantFrom('request', 'request', 'refresh'), fc.integer({ min: 1, max: 60 }));

  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 30 }), (events) => {
      const syncRange = { startDate: '2025-01-01', endDate: '2025-04-01' };
      const coveredRanges = [];
      let state = INITIAL_SYNC_STATE;

      function sendNextRequest() {
        const [syncWindow] = listPendingWindows(state, syncRange);
        if (!syncWindow) return;
        const page = { rows: [], removedExternalIds: [], refreshStartDate: shiftDays(syncRange.endDate, -7) };
        const { syncState, coveredRange } = applyPage(state, syncRange, syncWindow, page);
        state = syncState;
        if (coveredRange) coveredRanges.push(coveredRange);
      }

      for (const event of [...events, 'refresh']) {
        if (typeof event === 'number') syncRange.endDate = shiftDays(syncRange.endDate, event);
        else if (event === 'refresh') state = reopenRecentDates(state);
        else sendNextRequest();
      }
      while (listPendingWindows(state, syncRange).length > 0) sendNextRequest();

      expect(findUncoveredRanges(syncRange, coveredRanges)).toEqual([
        { startDate: syncRange.endDate, endDate: syncRange.endDate },
      ]);
    }),
    { seed: 3, numRuns: 200 },
  );
});
