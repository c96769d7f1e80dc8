import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { FREE_ENTITLEMENT, type Entitlement } from '../../../domain/account/contract';
import { RefusalError } from '../requests';
import { getCollections, getPurchaseReference, type PurchaseRecord } from './records';
import type { SubscriptionState } from './types';

function getLatestEntitlement(records: PurchaseRecord[]): Entitlement {
  const entitlements = records
    .map(({ entitlement }) => entitlement)
    .filter((entitlement) => entitlement.tier !== 'free');
  return (
    entitlements.sort((left, right) => Date.parse(left.until) - Date.parse(right.until)).at(-1) ?? FREE_ENTITLEMENT
  );
}

async function findTokenOwner(transaction: Transaction, accountToken?: string): Promise<string | undefined> {
  if (!accountToken) return undefined;
  const query = getCollections().accountTokens.where('accountToken', '==', accountToken.toLowerCase());
  return (await transaction.get(query)).docs.at(0)?.id;
}

/** Writes `changedRecords`, keyed by document ID, and derives the entitlement of each of `uids` from its purchases. */
async function writePurchases(transaction: Transaction, changedRecords: Map<string, PurchaseRecord>, uids: string[]) {
  const { entitlements, purchases } = getCollections();
  const { docs } = await transaction.get(purchases.where('uid', 'in', uids));
  const unchangedRecords = docs.filter(({ id }) => !changedRecords.has(id)).map((snapshot) => snapshot.data());
  const records = [...unchangedRecords, ...changedRecords.values()];

  for (const [id, record] of changedRecords) transaction.set(purchases.doc(id), record);
  for (const uid of uids) {
    transaction.set(entitlements.doc(uid), getLatestEntitlement(records.filter((record) => record.uid === uid)));
  }
}

/**
 * Records `state` for its one owner: the user whose account token it carries, else the user who already holds it or
 * the purchase that it replaces. A purchase without an owner, as after an account is deleted, goes to `claimantUid`.
 * Resolves to false when it has neither.
 */
export function saveSubscriptionState(state: SubscriptionState, claimantUid?: string): Promise<boolean> {
  const { store, purchaseId, replacedPurchaseId, entitlement, readTime } = state;
  const reference = getPurchaseReference(store, purchaseId);
  const replacedReference = replacedPurchaseId ? getPurchaseReference(store, replacedPurchaseId) : undefined;

  return getFirestore().runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    const replacedRecord = replacedReference && (await transaction.get(replacedReference)).data();
    const tokenOwnerUid = await findTokenOwner(transaction, state.accountToken);
    const uid = tokenOwnerUid ?? record?.uid ?? replacedRecord?.uid ?? claimantUid;
    if (!uid) return false;
    if (claimantUid && claimantUid !== uid) {
      throw new RefusalError('foreignPurchase', `The purchase belongs to another uid (store=${store})`);
    }
    // A slow call must not undo a refund that a later call has already recorded.
    if (record && (record.isReplaced || record.readTime > readTime)) return true;

    const changedRecords = new Map<string, PurchaseRecord>([[reference.id, { uid, entitlement, readTime }]]);
    if (replacedReference) {
      changedRecords.set(replacedReference.id, { uid, entitlement: FREE_ENTITLEMENT, readTime, isReplaced: true });
    }
    const affectedUids = new Set([uid, record?.uid ?? uid, replacedRecord?.uid ?? uid]);
    await writePurchases(transaction, changedRecords, [...affectedUids]);
    return true;
  });
}
