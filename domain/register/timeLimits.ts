import { millisecondsInHour } from 'date-fns/constants';
import { getKyivDate, getKyivInstant } from '../dates';
import type { CashRegister, OfflineUsage, Shift } from './types';

const MAX_SHIFT_MS = 24 * millisecondsInHour;
const MAX_OFFLINE_SESSION_MS = 36 * millisecondsInHour;
const MAX_OFFLINE_MONTH_MS = 168 * millisecondsInHour;

/** How long before the end of a shift the cashier is reminded to close it. */
export const SHIFT_WARNING_MS = millisecondsInHour;

type OfflineHistory = Pick<CashRegister, 'offlineSession' | 'offlineUsage'>;

export function getServerTime({ clockOffsetMs }: CashRegister, phoneTime: Date): number {
  return phoneTime.getTime() + clockOffsetMs;
}

export function getShiftEndTime({ openedAt }: Pick<Shift, 'openedAt'>): number {
  return openedAt.getTime() + MAX_SHIFT_MS;
}

/** The offline time in the Kyiv calendar month of `time`, including the running session. */
export function getOfflineUsage({ offlineSession, offlineUsage }: OfflineHistory, time: number): OfflineUsage {
  const month = getKyivDate(new Date(time)).slice(0, 7);
  const finishedMs = offlineUsage?.month === month ? offlineUsage.durationMs : 0;
  if (!offlineSession) return { month, durationMs: finishedMs };
  const startTime = Math.max(offlineSession.startTime, getKyivInstant(`${month}-01`).getTime());
  return { month, durationMs: finishedMs + Math.max(time - startTime, 0) };
}

interface OfflineWindow {
  /** Until the first of the two limits. */
  remainingMs: number;
  monthRemainingMs: number;
}

export function getOfflineWindow(history: OfflineHistory, time: number): OfflineWindow {
  const sessionMs = Math.max(time - (history.offlineSession?.startTime ?? time), 0);
  const monthRemainingMs = Math.max(MAX_OFFLINE_MONTH_MS - getOfflineUsage(history, time).durationMs, 0);
  return { remainingMs: Math.min(Math.max(MAX_OFFLINE_SESSION_MS - sessionMs, 0), monthRemainingMs), monthRemainingMs };
}

type SaleRestriction = 'shiftClosing' | 'offlineLimitReached' | 'shiftExpired';

/** Why the open `shift` accepts no receipt at `time`, if so. */
export function getSaleRestriction(register: OfflineHistory, shift: Shift, time: number): SaleRestriction | undefined {
  if (shift.zNumber !== null) return 'shiftClosing';
  if (register.offlineSession && getOfflineWindow(register, time).remainingMs === 0) return 'offlineLimitReached';
  return time >= getShiftEndTime(shift) ? 'shiftExpired' : undefined;
}
