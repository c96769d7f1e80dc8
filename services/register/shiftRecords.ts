import type { Database } from '@/db/database';
import { selectShiftReceipts } from '@/db/receipts';
import { findOpenShift, findPreviousShift, insertShift } from '@/db/shifts';
import { AppError } from '@/domain/errors';
import { calculateShiftTotals, getCashBalance } from '@/domain/register/totals';
import type { Shift, ShiftTotals } from '@/domain/register/types';

export function requireOpenShift(database: Database, profileId: string): Shift {
  const shift = findOpenShift(database, profileId);
  if (shift) return shift;
  throw new AppError('register.errors.shiftNotOpen', `requireOpenShift: profileId=${profileId} has no open shift`);
}

/** The Z report's totals once there is one, and until then those of the receipts on this phone. */
export function getShiftTotals(database: Database, shift: Shift): ShiftTotals {
  return shift.zTotals ?? calculateShiftTotals(selectShiftReceipts(database, shift.id));
}

export function getShiftCash(database: Database, shift: Shift): number {
  return getCashBalance(shift.openingCashMinor, getShiftTotals(database, shift));
}

/** Cash that was not withdrawn stays in the drawer, so the new shift starts with it. */
export function recordOpenedShift(
  database: Database,
  shift: Pick<Shift, 'id' | 'profileId' | 'register' | 'isTest' | 'openedAt' | 'openingFiscalNo'>,
): void {
  const previousShift = findPreviousShift(database, shift);
  const openingCashMinor = previousShift ? Math.max(getShiftCash(database, previousShift), 0) : 0;
  insertShift(database, { ...shift, status: 'open', openingCashMinor });
}
