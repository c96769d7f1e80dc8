// Every function here writes several rows, so the caller wraps it in one transaction.
import { selectCashRegister, updateCashRegister } from '@/db/cashRegisters';
import { deleteOutboxEntry, selectOutboxEntries, upsertOutboxEntry } from '@/db/fiscalOutbox';
import { updateReceipt } from '@/db/receipts';
import { selectShift, updateShift } from '@/db/shifts';
import { AppError } from '@/domain/errors';
import type { OutboxEntry } from '@/domain/register/documents';
import { numberOfflineDocument } from '@/domain/register/offlineNumbers';
import { getOfflineUsage } from '@/domain/register/timeLimits';
import type { CashRegister } from '@/domain/register/types';
import type { CoreDependencies } from '../dependencies';
import { assignFiscalNumber } from './assignFiscalNumber';
import { getReceiptDraft, numberDraft, type DocumentDraft } from './documentDrafts';
import type { RegisterState } from './fiscalClient';

/** Gives `draft` its offline fiscal number and appends it to the outbox. Nothing is signed. */
export function queueOfflineDocument({ database, random }: CoreDependencies, draft: DocumentDraft) {
  const { profileId } = draft.shift;
  const { offlineSession, nextLocalNumber, lastDocumentTime } = selectCashRegister(database, profileId);
  if (!offlineSession) throw new Error(`queueOfflineDocument: profileId=${profileId} has no offline session`);
  // Document times must not decrease, even when the phone's clock is set back.
  const issueTime = Math.max(draft.issueTime, lastDocumentTime);
  const numberedDraft = numberDraft({ ...draft, issueTime }, nextLocalNumber, random.createId());
  const { document, xml, nextSession } = numberOfflineDocument(offlineSession, numberedDraft.document);
  const entry = { ...numberedDraft, document, xml };
  upsertOutboxEntry(database, entry);

  // The end document reserves no number: if it gets no reply, the next sale replaces it and the session goes on.
  if (draft.body.kind !== 'offlineEnd') {
    const counters = { offlineSession: nextSession, nextLocalNumber: nextLocalNumber + 1, lastDocumentTime: issueTime };
    updateCashRegister(database, profileId, counters);
  }
  return entry;
}

export function queueOfflineReceipt(dependencies: CoreDependencies, receiptId: string): void {
  const { document } = queueOfflineDocument(dependencies, getReceiptDraft(dependencies.database, receiptId));
  assignFiscalNumber(dependencies, receiptId, document, document.offline.fiscalNo);
}

export function beginOfflineSession(
  dependencies: CoreDependencies,
  shift: DocumentDraft['shift'],
  startTime: number,
): void {
  const { database } = dependencies;
  const { offlineCredentials } = selectCashRegister(database, shift.profileId);
  if (!offlineCredentials) {
    throw new AppError('register.errors.offlineBarred', 'beginOfflineSession: the server issued no offline seed');
  }
  updateCashRegister(database, shift.profileId, { offlineSession: { ...offlineCredentials, startTime, nextIndex: 1 } });
  queueOfflineDocument(dependencies, { shift, issueTime: startTime, body: { kind: 'offlineBegin' } });
}

export function endOfflineSession(
  { database }: CoreDependencies,
  profileId: string,
  endTime: number,
  { nextLocalNumber, offlineCredentials }: Pick<CashRegister, 'nextLocalNumber' | 'offlineCredentials'>,
): void {
  for (const entry of selectOutboxEntries(database, profileId)) deleteOutboxEntry(database, entry);
  updateCashRegister(database, profileId, {
    nextLocalNumber,
    offlineCredentials,
    offlineSession: null,
    offlineUsage: getOfflineUsage(selectCashRegister(database, profileId), endTime),
    lastDocumentTime: endTime,
  });
}

export function confirmOfflineEntries({ database }: CoreDependencies, entries: readonly OutboxEntry[]): void {
  for (const entry of entries) {
    deleteOutboxEntry(database, entry);
    if (entry.receiptId && entry.document.offline) updateReceipt(database, entry.receiptId, { status: 'fiscal' });
  }
}

/**
 * The last resort when the server will not take the queued local numbers: issues the receipts of `entries` again in a
 * new session that starts at the server's number. They keep their times and get new fiscal numbers.
 */
export function reissueOfflineReceipts(
  dependencies: CoreDependencies,
  entries: readonly OutboxEntry[],
  state: RegisterState,
): void {
  const shift = selectShift(dependencies.database, entries[0].shiftId);
  const { issueTime } = entries[0].document;
  endOfflineSession(dependencies, shift.profileId, issueTime, state);
  beginOfflineSession(dependencies, shift, issueTime);

  // Another device may have closed the shift or opened a new one.
  const openingFiscalNo =
    state.openShift?.openingFiscalNo ??
    queueOfflineDocument(dependencies, { shift, issueTime, body: { kind: 'openShift' } }).document.offline.fiscalNo;
  updateShift(dependencies.database, shift.id, { openingFiscalNo });
  for (const { receiptId } of entries) if (receiptId) queueOfflineReceipt(dependencies, receiptId);
}
