import { getKyivInstant } from '@/domain/dates';
import { getOfflineWindow } from '@/domain/register/timeLimits';

const HOUR_MS = 3_600_000;
const getTime = (date, time) => getKyivInstant(date, time).getTime();

it('counts 36 hours from the start of the session', () => {
  const history = { offlineSession: { startTime: getTime('2026-10-12', '10:00:00') }, offlineUsage: null };

  expect(getOfflineWindow(history, getTime('2026-10-13', '21:00:00')).remainingMs).toBe(HOUR_MS);
  expect(getOfflineWindow(history, getTime('2026-10-13', '23:00:00')).remainingMs).toBe(0);
});

it('shortens the session to what is left of the month’s 168 hours', () => {
  const history = { offlineSession: null, offlineUsage: { month: '2026-10', durationMs: 160 * HOUR_MS } };

  expect(getOfflineWindow(history, getTime('2026-10-30', '10:00:00')).remainingMs).toBe(8 * HOUR_MS);
});

it('starts the monthly count again at midnight in Kyiv, but not the session’s', () => {
  const history = {
    offlineSession: { startTime: getTime('2026-10-31', '20:00:00') },
    offlineUsage: { month: '2026-10', durationMs: 160 * HOUR_MS },
  };

  expect(getOfflineWindow(history, getTime('2026-11-01', '02:00:00'))).toEqual({
    remainingMs: 30 * HOUR_MS,
    monthRemainingMs: 166 * HOUR_MS,
  });
});
