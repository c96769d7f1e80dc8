import { selectCashRegister, updateCashRegister } from '@/db/cashRegisters';
import { countOutboxReceipts } from '@/db/fiscalOutbox';
import { findOpenShift, selectShift } from '@/db/shifts';
import { AppError } from '@/domain/errors';
import type { AppDependencies } from '../dependencies';
import { assertProfileWritable } from '../profiles/writeProfileData';
import { adoptServerState } from './adoptServerState';
import { fetchRegisterState, openConnection, type Connection } from './connection';
import { isConnectionFailure } from './fiscalClient';
import { resolvePendingEntry, submitDocument } from './onlineDocuments';
import { isRegisterOffline, syncRegister } from './syncRegister';
import type { ProgressListener } from './uploadOfflineSession';

async function openSyncedConnection(dependencies: AppDependencies, profileId: string): Promise<Connection> {
  const connection = await openConnection(dependencies, profileId);
  await resolvePendingEntry(connection);
  await adoptServerState(connection, await fetchRegisterState(connection));
  return connection;
}

/** The address and VAT number on receipts must follow the tax service's records. */
async function refreshDetails({
  dependencies: { database, fiscalClient },
  profileId,
  signer,
}: Connection): Promise<void> {
  const { fiscalNumber } = selectCashRegister(database, profileId).details;
  const details = (await fiscalClient.fetchRegisters(signer)).find(
    (register) => register.fiscalNumber === fiscalNumber,
  );
  if (details) updateCashRegister(database, profileId, { details });
}

/** Does nothing when a shift is open, and continues one that another device has opened. Needs a connection. */
export function openShift(dependencies: AppDependencies, profileId: string): Promise<void> {
  const { database, random } = dependencies;

  return dependencies.numberingMutex.runExclusive(profileId, async () => {
    assertProfileWritable(dependencies, profileId);
    if (findOpenShift(database, profileId)) return;
    const connection = await openSyncedConnection(dependencies, profileId);
    if (findOpenShift(database, profileId)) return;
    await refreshDetails(connection);
    const { details, isTestMode } = selectCashRegister(database, profileId);
    const shift = { id: random.createId(), profileId, register: details, isTest: isTestMode };
    await submitDocument(connection, (issueTime) => ({ shift, issueTime, body: { kind: 'openShift' } }));
  });
}

function createUnsentReceiptsError(shiftId: string, cause?: unknown): AppError {
  const message = `closeShift: shiftId=${shiftId} has unsent receipts`;
  return new AppError('register.errors.unsentReceipts', message, { cause });
}

/**
 * Sends the Z report and the closing document; after an interruption, only what is missing.
 * A read-only profile may close its shift too, since the law requires the Z report.
 */
export async function closeShift(
  dependencies: AppDependencies,
  shiftId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, fiscalClient } = dependencies;
  const { profileId } = selectShift(database, shiftId);
  try {
    await syncRegister(dependencies, profileId, onProgress);
  } catch (error) {
    const isBlockedByReceipts = isConnectionFailure(error) && countOutboxReceipts(database, profileId) > 0;
    throw isBlockedByReceipts ? createUnsentReceiptsError(shiftId, error) : error;
  }

  await dependencies.numberingMutex.runExclusive(profileId, async () => {
    if (selectShift(database, shiftId).status === 'closed') return;
    if (isRegisterOffline(dependencies, profileId)) throw createUnsentReceiptsError(shiftId);
    const connection = await openSyncedConnection(dependencies, profileId);
    const shift = selectShift(database, shiftId);
    if (shift.status === 'closed') return;
    if (shift.zNumber === null) {
      // The server accepts only its own totals, which include any receipts that another device issued.
      const { totals } = await fiscalClient.fetchOpenShift(connection.signer, shift.register.fiscalNumber);
      await submitDocument(connection, (issueTime) => ({ shift, issueTime, body: { kind: 'zReport', totals } }));
    }
    await submitDocument(connection, (issueTime) => ({ shift, issueTime, body: { kind: 'closeShift' } }));
  });
}
