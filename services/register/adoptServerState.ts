import { selectCashRegister, updateCashRegister } from '@/db/cashRegisters';
import { findOpenShift, updateShift } from '@/db/shifts';
import { getOfflineUsage, getServerTime } from '@/domain/register/timeLimits';
import { writeData } from '../profiles/writeProfileData';
import type { Connection } from './connection';
import type { RegisterState } from './fiscalClient';
import { recordOpenedShift } from './shiftRecords';

/**
 * Takes over the server's numbering and shift, which another device or an earlier installation may have changed.
 * The outbox must be empty.
 */
export async function adoptServerState(
  { dependencies, profileId, signer }: Connection,
  { nextLocalNumber, offlineCredentials, monthOfflineMs, openShift }: RegisterState,
): Promise<void> {
  const register = selectCashRegister(dependencies.database, profileId);
  const localShift = findOpenShift(dependencies.database, profileId);
  const sameShift = localShift?.openingFiscalNo === openShift?.openingFiscalNo ? localShift : undefined;
  const serverShift =
    openShift && (!sameShift || (openShift.hasZReport && sameShift.zNumber === null))
      ? { ...openShift, ...(await dependencies.fiscalClient.fetchOpenShift(signer, register.details.fiscalNumber)) }
      : undefined;

  writeData(dependencies, (database) => {
    const time = getServerTime(register, dependencies.clock.getNow());
    const { month, durationMs } = getOfflineUsage(register, time);
    // The server stops counting at a session's last receipt and the law at its end document; the longer applies.
    const offlineUsage = { month, durationMs: Math.max(durationMs, monthOfflineMs) };
    updateCashRegister(database, profileId, { nextLocalNumber, offlineCredentials, offlineUsage });

    if (localShift && !sameShift) updateShift(database, localShift.id, { status: 'closed', closedAt: new Date(time) });
    if (!serverShift) return;
    const { isTest, openedAt, openingFiscalNo, hasZReport, zNumber, totals } = serverShift;
    const id = sameShift?.id ?? dependencies.random.createId();
    if (!sameShift) {
      recordOpenedShift(database, { id, profileId, register: register.details, isTest, openedAt, openingFiscalNo });
    }
    if (hasZReport) updateShift(database, id, { zNumber, zTotals: totals });
  });
}
