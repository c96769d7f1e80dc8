import { createHash, randomUUID } from 'node:crypto';
import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';
import type { Entitlement, StoreName } from '../../../domain/account/contract';

export interface PurchaseRecord {
  uid: string;
  entitlement: Entitlement;
  readTime: number;
  isReplaced?: boolean;
}

export function getCollections() {
  const firestore = getFirestore();
  return {
    entitlements: firestore.collection('entitlements') as CollectionReference<Entitlement>,
    accountTokens: firestore.collection('accountTokens') as CollectionReference<{ accountToken: string }>,
    purchases: firestore.collection('purchases') as CollectionReference<PurchaseRecord>,
  };
}

/** `purchaseId` is hashed, because Google sets no limit on a token's length. */
export function getPurchaseReference(store: StoreName, purchaseId: string) {
  return getCollections().purchases.doc(`${store}-${createHash('sha256').update(purchaseId).digest('hex')}`);
}

/** Apple requires a UUID on a purchase, and a Firebase uid is not one. */
export function getOrCreateAccountToken(uid: string): Promise<string> {
  const reference = getCollections().accountTokens.doc(uid);

  return getFirestore().runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    if (record) return record.accountToken;
    const accountToken = randomUUID();
    transaction.create(reference, { accountToken });
    return accountToken;
  });
}

export function deleteBillingRecords(uid: string): Promise<void> {
  const { entitlements, accountTokens, purchases } = getCollections();

  return getFirestore().runTransaction(async (transaction) => {
    const { docs } = await transaction.get(purchases.where('uid', '==', uid));
    for (const { ref } of docs) transaction.delete(ref);
    transaction.delete(accountTokens.doc(uid)).delete(entitlements.doc(uid));
  });
}
