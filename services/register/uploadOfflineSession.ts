import { selectCashRegister } from '@/db/cashRegisters';
import { countOutboxReceipts, deleteOutboxEntry, findOutboxEntryBefore, selectOutboxEntries } from '@/db/fiscalOutbox';
import type { OutboxEntry } from '@/domain/register/documents';
import { getServerTime } from '@/domain/register/timeLimits';
import type { AppDependencies } from '../dependencies';
import { writeData } from '../profiles/writeProfileData';
import { assignFiscalNumber } from './assignFiscalNumber';
import { fetchRegisterState, findFiscalNumber, openConnection, type Connection } from './connection';
import { isInvalidDocument, isInvalidSequence, MAX_PACKAGE_DOCUMENT_COUNT, type RegisterState } from './fiscalClient';
import {
  confirmOfflineEntries,
  endOfflineSession,
  queueOfflineDocument,
  reissueOfflineReceipts,
} from './offlineDocuments';
import { storeEntry } from './onlineDocuments';
import { requireOpenShift } from './shiftRecords';

export interface UploadProgress {
  signedCount: number;
  receiptCount: number;
}

export type ProgressListener = (progress: UploadProgress) => void;

/** An online receipt that got no reply and was repeated offline. Only the first entry of the outbox can be one. */
function isSuperseded({ document }: OutboxEntry): boolean {
  return document.offline === undefined;
}

function getCurrentTime({ dependencies, profileId }: Connection): number {
  return getServerTime(selectCashRegister(dependencies.database, profileId), dependencies.clock.getNow());
}

/** Replaces a session whose local numbers the server will not take. */
async function restartSession(connection: Connection, state: RegisterState): Promise<void> {
  const { dependencies, profileId } = connection;
  const entries = selectOutboxEntries(dependencies.database, profileId);
  const original = entries.find(isSuperseded);
  const originalFiscalNo = original && (await findFiscalNumber(connection, state, original.document));

  writeData(dependencies, () => {
    let unsentEntries = entries.filter((entry) => entry.receiptId && !isSuperseded(entry));
    if (original?.receiptId && originalFiscalNo) {
      // It is too late to revoke the original, so it stands and its offline copy is dropped.
      assignFiscalNumber(dependencies, original.receiptId, original.document, originalFiscalNo);
      unsentEntries = unsentEntries.filter(({ receiptId }) => receiptId !== original.receiptId);
    }
    if (unsentEntries.length > 0) reissueOfflineReceipts(dependencies, unsentEntries, state);
    else endOfflineSession(dependencies, profileId, getCurrentTime(connection), state);
  });
}

/**
 * Makes sure that the server has the superseded receipt, so that the numbering has no gap. False if it refuses.
 * The receipt keeps its time, however old: a later one would put every queued document out of time order.
 */
async function registerOriginal(connection: Connection, state: RegisterState, original: OutboxEntry): Promise<boolean> {
  if (original.document.localNumber !== state.nextLocalNumber) {
    return (await findFiscalNumber(connection, state, original.document)) !== undefined;
  }
  try {
    await connection.dependencies.fiscalClient.sendDocument(connection.signer, original.xml);
    return true;
  } catch (error) {
    if (!isInvalidDocument(error)) throw error;
    return false;
  }
}

/** Leaves in the outbox only what the server lacks. `hasGap`: it lacks the number before the session too. */
async function reconcileOutbox(connection: Connection): Promise<{ hasGap: boolean }> {
  const { dependencies, profileId } = connection;
  const { database } = dependencies;
  if (!selectCashRegister(database, profileId).offlineSession) return { hasGap: false };
  const state = await fetchRegisterState(connection);

  const lastTakenEntry = findOutboxEntryBefore(database, profileId, state.nextLocalNumber);
  if (lastTakenEntry && !isSuperseded(lastTakenEntry)) {
    const { document } = lastTakenEntry;
    if (document.body.kind !== 'offlineEnd' && (await findFiscalNumber(connection, state, document))) {
      const entries = selectOutboxEntries(database, profileId, MAX_PACKAGE_DOCUMENT_COUNT);
      const sentEntries = entries.filter((entry) => entry.document.localNumber <= document.localNumber);
      writeData(dependencies, () => confirmOfflineEntries(dependencies, sentEntries));
    } else {
      await restartSession(connection, state);
    }
    return { hasGap: false };
  }

  const [firstEntry, beginEntry] = selectOutboxEntries(database, profileId, 2);
  if (firstEntry?.document.body.kind === 'offlineEnd') deleteOutboxEntry(database, firstEntry);
  if (!firstEntry || !isSuperseded(firstEntry)) return { hasGap: false };
  if (!(await registerOriginal(connection, state, firstEntry))) return { hasGap: !lastTakenEntry };
  const body = { kind: 'offlineBegin', revokesLastDocument: true } as const;
  storeEntry(database, { ...beginEntry, document: { ...beginEntry.document, body } });
  return { hasGap: false };
}

/**
 * Finds out whether an end document that got no reply has ended the session, since a receipt numbered in an ended
 * session would have to be renumbered. Requires `numberingMutex`.
 */
export async function resolveSessionEnd(dependencies: AppDependencies, profileId: string): Promise<void> {
  const firstEntry = selectOutboxEntries(dependencies.database, profileId, 1).at(0);
  if (firstEntry?.document.body.kind !== 'offlineEnd') return;
  await reconcileOutbox(await openConnection(dependencies, profileId));
}

function countReceipts(entries: readonly OutboxEntry[]): number {
  return entries.filter((entry) => entry.receiptId).length;
}

/** Resolves to the number of receipts sent. */
async function sendNextPackage(
  connection: Connection,
  maxEntryCount: number,
  onSigned: (receiptCount: number) => void,
): Promise<number> {
  const { dependencies, profileId, signer } = connection;
  const entries = selectOutboxEntries(dependencies.database, profileId, maxEntryCount);
  const queuedEntries = entries.filter((entry) => !isSuperseded(entry));
  const { sentCount } = await dependencies.fiscalClient.sendPackage(
    signer,
    queuedEntries.map(({ xml }) => xml),
    async (documentIndex) => {
      onSigned(countReceipts(queuedEntries.slice(0, documentIndex + 1)));
      await dependencies.clock.sleep(0);
    },
  );
  const sentEntries = queuedEntries.slice(0, sentCount);
  writeData(dependencies, () => confirmOfflineEntries(dependencies, [...entries.filter(isSuperseded), ...sentEntries]));
  return countReceipts(sentEntries);
}

/** Sends the end document unless receipts are still queued. Resolves to whether the register is online. */
async function finishSession(connection: Connection): Promise<boolean> {
  const { dependencies, profileId, signer } = connection;
  const { database, fiscalClient } = dependencies;
  if (!selectCashRegister(database, profileId).offlineSession) return true;
  if (selectOutboxEntries(database, profileId, 1).length > 0) return false;

  const draft = { shift: requireOpenShift(database, profileId), issueTime: getCurrentTime(connection) };
  const { document, xml } = writeData(dependencies, () =>
    queueOfflineDocument(dependencies, { ...draft, body: { kind: 'offlineEnd' } }),
  );
  const { offlineCredentials } = await fiscalClient.sendPackage(signer, [xml]);
  const numbering = { offlineCredentials, nextLocalNumber: document.localNumber + 1 };
  writeData(dependencies, () => endOfflineSession(dependencies, profileId, document.issueTime, numbering));
  return true;
}

/** Signs and sends the queued documents in order and ends the session. It can be interrupted at any point. */
export async function uploadOfflineSession(connection: Connection, onProgress?: ProgressListener): Promise<void> {
  const { dependencies, profileId } = connection;
  const { numberingMutex } = dependencies;
  let { hasGap } = await numberingMutex.runExclusive(profileId, () => reconcileOutbox(connection));
  let sentCount = 0;

  while (!(await numberingMutex.runExclusive(profileId, () => finishSession(connection)))) {
    const receiptCount = sentCount + countOutboxReceipts(dependencies.database, profileId);
    // After a gap, the begin document (the second entry) goes alone, so that a refusal cannot be about a receipt.
    const maxEntryCount = hasGap ? 2 : MAX_PACKAGE_DOCUMENT_COUNT;
    try {
      sentCount += await sendNextPackage(connection, maxEntryCount, (signedCount) =>
        onProgress?.({ signedCount: sentCount + signedCount, receiptCount }),
      );
    } catch (error) {
      if (!hasGap || !isInvalidSequence(error)) throw error;
      const state = await fetchRegisterState(connection);
      // An earlier copy of the package may have arrived late; the next attempt finds that out.
      if (findOutboxEntryBefore(dependencies.database, profileId, state.nextLocalNumber)) throw error;
      await numberingMutex.runExclusive(profileId, () => restartSession(connection, state));
    }
    hasGap = false;
  }
}
