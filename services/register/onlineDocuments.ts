import { selectCashRegister, updateCashRegister } from '@/db/cashRegisters';
import type { Database } from '@/db/database';
import { deleteOutboxEntry, selectOutboxEntries, upsertOutboxEntry } from '@/db/fiscalOutbox';
import { deleteReceipt, selectReceipt } from '@/db/receipts';
import { updateShift } from '@/db/shifts';
import { encodeDocument, type OutboxEntry } from '@/domain/register/documents';
import { getServerTime } from '@/domain/register/timeLimits';
import type { AppDependencies } from '../dependencies';
import { writeData } from '../profiles/writeProfileData';
import { adoptServerState } from './adoptServerState';
import { assignFiscalNumber } from './assignFiscalNumber';
import { fetchRegisterState, findFiscalNumber, openConnection, type Connection } from './connection';
import { numberDraft, type DocumentDraft } from './documentDrafts';
import { isConnectionFailure, isStateConflict, type RegisterState, type Ticket } from './fiscalClient';
import { recordOpenedShift } from './shiftRecords';

/** The server accepts only an online document whose time is near its own. */
const MAX_DOCUMENT_AGE_MS = 60_000;

/** The online document whose outcome is unknown. There is at most one, and none during an offline session. */
export function findPendingEntry(database: Database, profileId: string): OutboxEntry | undefined {
  const entry = selectOutboxEntries(database, profileId, 1).at(0);
  return entry && !selectCashRegister(database, profileId).offlineSession ? entry : undefined;
}

export function storeEntry(database: Database, entry: Omit<OutboxEntry, 'xml'>): OutboxEntry {
  const encodedEntry = { ...entry, xml: encodeDocument(entry.document) };
  upsertOutboxEntry(database, encodedEntry);
  return encodedEntry;
}

function confirmEntry(dependencies: AppDependencies, entry: OutboxEntry, ticket: Ticket): void {
  const { profileId, shiftId, receiptId } = entry;
  const { body, register, isTest, issueTime, localNumber } = entry.document;

  writeData(dependencies, (database) => {
    deleteOutboxEntry(database, entry);
    updateCashRegister(database, profileId, { nextLocalNumber: localNumber + 1, lastDocumentTime: issueTime });
    if (receiptId) assignFiscalNumber(dependencies, receiptId, entry.document, ticket.fiscalNo);
    if (body.kind === 'zReport') updateShift(database, shiftId, { zNumber: ticket.fiscalNo, zTotals: body.totals });
    if (body.kind === 'closeShift') updateShift(database, shiftId, { status: 'closed', closedAt: new Date(issueTime) });
    if (body.kind === 'openShift') {
      const opening = { openedAt: new Date(issueTime), openingFiscalNo: ticket.fiscalNo };
      recordOpenedShift(database, { id: shiftId, profileId, register, isTest, ...opening });
      updateCashRegister(database, profileId, { offlineCredentials: ticket.offlineCredentials });
    }
  });
}

/** Forgets a document that is certainly not registered, which frees its local number. */
function discardEntry(dependencies: AppDependencies, entry: OutboxEntry): void {
  writeData(dependencies, (database) => {
    deleteOutboxEntry(database, entry);
    if (!entry.receiptId) return;
    const { id, totalMinor } = selectReceipt(database, entry.receiptId);
    updateCashRegister(database, entry.profileId, { rejectedReceipt: { id, totalMinor } });
    deleteReceipt(database, id);
  });
}

async function confirmIfRegistered(connection: Connection, state: RegisterState, entry: OutboxEntry): Promise<boolean> {
  const fiscalNo = await findFiscalNumber(connection, state, entry.document);
  if (fiscalNo === undefined) return false;
  confirmEntry(connection.dependencies, entry, { fiscalNo, offlineCredentials: state.offlineCredentials });
  return true;
}

async function sendEntry(connection: Connection, entry: OutboxEntry): Promise<void> {
  const { dependencies, signer } = connection;
  let ticket: Ticket;
  try {
    ticket = await dependencies.fiscalClient.sendDocument(signer, entry.xml);
  } catch (error) {
    if (isConnectionFailure(error)) throw error;
    // The conflict may be with an earlier copy of this very document that reached the server late.
    const state = isStateConflict(error) ? await fetchRegisterState(connection) : undefined;
    if (state && (await confirmIfRegistered(connection, state, entry))) return;
    discardEntry(dependencies, entry);
    if (state) await adoptServerState(connection, state);
    throw error;
  }
  confirmEntry(dependencies, entry, ticket);
}

/** Finds out whether the pending document is registered, and if not, sends it again under the same local number. */
export async function resolvePendingEntry(connection: Connection): Promise<void> {
  const { dependencies, profileId } = connection;
  const { database, clock } = dependencies;
  const entry = findPendingEntry(database, profileId);
  if (!entry || (await confirmIfRegistered(connection, await fetchRegisterState(connection), entry))) return;

  const issueTime = getServerTime(selectCashRegister(database, profileId), clock.getNow());
  if (issueTime - entry.document.issueTime <= MAX_DOCUMENT_AGE_MS) return sendEntry(connection, entry);
  // A sale has happened and must be registered, but a shift must not open or close long after the tap.
  if (!entry.receiptId) return discardEntry(dependencies, entry);
  await sendEntry(connection, storeEntry(database, { ...entry, document: { ...entry.document, issueTime } }));
}

/**
 * Stores the draft under the next local number, in the transaction of `createDraft`, and sends it. After a connection
 * failure the document stays pending; after a rejection it is gone. Requires `numberingMutex` and an empty outbox.
 */
export async function submitDocument(
  connection: Connection,
  createDraft: (issueTime: number) => DocumentDraft,
): Promise<void> {
  const { dependencies, profileId } = connection;
  const entry = writeData(dependencies, (database) => {
    const register = selectCashRegister(database, profileId);
    const draft = createDraft(getServerTime(register, dependencies.clock.getNow()));
    return storeEntry(database, numberDraft(draft, register.nextLocalNumber, dependencies.random.createId()));
  });
  try {
    await sendEntry(connection, entry);
  } catch (error) {
    if (!isConnectionFailure(error) || !findPendingEntry(dependencies.database, profileId)) throw error;
    await resolvePendingEntry(await openConnection(dependencies, profileId));
  }
}
