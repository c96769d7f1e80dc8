import { millisecondsInHour } from 'date-fns/constants';
import { getKyivInstant } from '@/domain/dates';
import { getOfflineWindow } from '@/domain/register/timeLimits';

const getTime = (date, time) => getKyivInstant(date, time).getTime();

it('counts 36 hours from the start of the session', () => {
  const history = { offlineSession: { startTime: getTime('2026-10-12', '10:00:00') }, offlineUsage: null };

  expect(getOfflineWindow(history, getTime('2026-10-13', '21:00:00')).remainingMs).toBe(millisecondsInHour);
  expect(getOfflineWindow(history, getTime('2026-10-13', '23:00:00')).remainingMs).toBe(0);
});

it('shortens the session to what is left of the month’s 168 hours', () => {
  const history = { offlineSession: null, offlineUsage: { month: '2026-10', durationMs: 160 * millisecondsInHour } };

  expect(getOfflineWindow(history, getTime('2026-10-30', '10:00:00')).remainingMs).toBe(8 * millisecondsInHour);
});

it('starts the monthly count again at midnight in Kyiv, but not the session’s', () => {
  const history = {
    offlineSession: { startTime: getTime('2026-10-31', '20:00:00') },
    offlineUsage: { month: '2026-10', durationMs: 160 * millisecondsInHour },
  };

  expect(getOfflineWindow(history, getTime('2026-11-01', '02:00:00'))).toEqual({
    remainingMs: 30 * millisecondsInHour,
    monthRemainingMs: 166 * millisecondsInHour,
  });
});
