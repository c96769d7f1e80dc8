import { selectCashRegister, updateCashRegister } from '@/db/cashRegisters';
import { findReceipt, insertReceipt, selectReceipt } from '@/db/receipts';
import { AppError } from '@/domain/errors';
import { getSignedTotal } from '@/domain/register/receipts';
import { getOfflineWindow, getSaleRestriction, getServerTime } from '@/domain/register/timeLimits';
import type { CashRegister, Receipt, ReceiptContent, Shift } from '@/domain/register/types';
import { formatMoney } from '@/utils/format';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { logUnexpectedError } from '../logUnexpectedError';
import { assertProfileWritable, writeData } from '../profiles/writeProfileData';
import { getKeyStatus } from '../signature/signatureKey';
import { openConnection } from './connection';
import { getReceiptDraft } from './documentDrafts';
import { isConnectionFailure } from './fiscalClient';
import { beginOfflineSession, queueOfflineReceipt } from './offlineDocuments';
import { findPendingEntry, resolvePendingEntry, submitDocument } from './onlineDocuments';
import { getShiftCash, requireOpenShift } from './shiftRecords';
import { isRegisterOffline } from './syncRegister';
import { resolveSessionEnd } from './uploadOfflineSession';

export interface ReceiptKey {
  profileId: string;
  /** The idempotency key. The screen creates it once, so a repeated tap or a retry cannot issue a second receipt. */
  receiptId: string;
}

interface ReceiptRequest extends ReceiptKey {
  refundOf?: string;
  /** Runs in the transaction that stores the receipt, so what it checks cannot change in between. */
  buildContent(register: CashRegister, shift: Shift): ReceiptContent;
}

function insertPendingReceipt({ database }: CoreDependencies, request: ReceiptRequest, issueTime: number): void {
  const { profileId, receiptId, refundOf } = request;
  const register = selectCashRegister(database, profileId);
  const shift = requireOpenShift(database, profileId);
  const restriction = getSaleRestriction(register, shift, issueTime);
  if (restriction) {
    throw new AppError(
      `register.errors.${restriction}`,
      `issueReceipt: shiftId=${shift.id}, restriction=${restriction}`,
    );
  }
  const content = request.buildContent(register, shift);
  if (content.payment === 'cash' && getSignedTotal(content) < 0) {
    const cashMinor = getShiftCash(database, shift);
    if (content.totalMinor > cashMinor) {
      const message = `issueReceipt: totalMinor=${content.totalMinor} exceeds cashMinor=${cashMinor}`;
      throw new AppError('register.errors.notEnoughCash', message, { params: { amount: formatMoney(cashMinor) } });
    }
  }

  const owners = { id: receiptId, profileId, shiftId: shift.id, refundOf };
  insertReceipt(database, { ...content, ...owners, status: 'pending', issuedAt: new Date(issueTime) });
  if (register.rejectedReceipt?.id === receiptId) updateCashRegister(database, profileId, { rejectedReceipt: null });
}

async function issueOnline(dependencies: AppDependencies, request: ReceiptRequest): Promise<void> {
  const connection = await openConnection(dependencies, request.profileId);
  await resolvePendingEntry(connection);
  await submitDocument(connection, (issueTime) => {
    insertPendingReceipt(dependencies, request, issueTime);
    return getReceiptDraft(dependencies.database, request.receiptId);
  });
}

/** A pending receipt keeps its local number reserved and is repeated offline; the upload revokes the original. */
function switchToOffline(dependencies: CoreDependencies, register: CashRegister, time: number): void {
  const { database } = dependencies;
  const { profileId } = register;
  const shift = requireOpenShift(database, profileId);
  const pendingEntry = findPendingEntry(database, profileId);
  if (pendingEntry && !pendingEntry.receiptId) {
    const message = `switchToOffline: the pending kind=${pendingEntry.document.body.kind} cannot be revoked`;
    throw new AppError('register.errors.shiftClosing', message);
  }
  if (getOfflineWindow(register, time).remainingMs === 0) {
    throw new AppError('register.errors.offlineLimitReached', 'switchToOffline: remainingMs=0 for this month');
  }
  if (pendingEntry) updateCashRegister(database, profileId, { nextLocalNumber: pendingEntry.document.localNumber + 1 });
  beginOfflineSession(dependencies, shift, time);
  if (pendingEntry?.receiptId) queueOfflineReceipt(dependencies, pendingEntry.receiptId);
}

function issueOffline(dependencies: AppDependencies, request: ReceiptRequest): void {
  const { profileId, receiptId } = request;
  const { state } = getKeyStatus(dependencies, profileId);
  if (state !== 'valid') {
    const code = state === 'absent' ? 'cabinet.errors.keyMissing' : 'cabinet.errors.keyExpired';
    throw new AppError(code, `issueOffline: a key with state=${state} could not sign the receipt later`);
  }
  writeData(dependencies, (database) => {
    const register = selectCashRegister(database, profileId);
    const time = getServerTime(register, dependencies.clock.getNow());
    if (!register.offlineSession) switchToOffline(dependencies, register, time);
    if (findReceipt(database, receiptId)) return;
    insertPendingReceipt(dependencies, request, time);
    queueOfflineReceipt(dependencies, receiptId);
  });
}

async function issueOnlineOrOffline(dependencies: AppDependencies, request: ReceiptRequest): Promise<void> {
  try {
    await resolveSessionEnd(dependencies, request.profileId);
    if (!isRegisterOffline(dependencies, request.profileId)) return await issueOnline(dependencies, request);
  } catch (error) {
    if (!isConnectionFailure(error)) throw error;
  }
  issueOffline(dependencies, request);
}

/**
 * Issues a receipt online, or offline when the server does not answer. An error means that no receipt exists.
 * The result is `pending` when the reply could not be stored, or was lost while offline work is impossible;
 * `syncRegister` completes it.
 */
export function issueReceipt(dependencies: AppDependencies, request: ReceiptRequest): Promise<Receipt> {
  const { database } = dependencies;
  const { profileId, receiptId } = request;

  return dependencies.numberingMutex.runExclusive(profileId, async () => {
    assertProfileWritable(dependencies, profileId);
    try {
      if (!findReceipt(database, receiptId)) await issueOnlineOrOffline(dependencies, request);
    } catch (error) {
      // An error would make the cashier enter the sale again, although the server may have registered it.
      if (!findReceipt(database, receiptId)) throw error;
      logUnexpectedError(dependencies, error);
    }
    return selectReceipt(database, receiptId);
  });
}
