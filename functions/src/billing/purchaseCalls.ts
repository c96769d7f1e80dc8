import { onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { FREE_ENTITLEMENT, storeReceiptSchema } from '../../../domain/account/contract';
import { parseRequestData, RefusalError, requireUid } from '../requests';
import { appStorePrivateKey } from '../secrets';
import { syncAppStorePurchase } from './appStore';
import { syncPlayPurchase } from './googlePlay';
import { getCollections, getOrCreateAccountToken } from './records';
import { InvalidReceiptError } from './types';

export const getAccountToken = onCall(async (request) => ({
  accountToken: await getOrCreateAccountToken(await requireUid(request)),
}));

export const verifyPurchase = onCall({ secrets: [appStorePrivateKey] }, async (request) => {
  const uid = await requireUid(request);
  const { store, receipt } = parseRequestData(storeReceiptSchema, request.data);
  const syncPurchase = store === 'appStore' ? syncAppStorePurchase : syncPlayPurchase;

  try {
    await syncPurchase(receipt, uid);
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    if (error instanceof InvalidReceiptError) throw new RefusalError('invalidReceipt', error.message);
    logger.error(`verifyPurchase: verification failed (store=${store})`, error);
    throw new RefusalError('verificationDelayed', `Verification did not complete (store=${store})`);
  }
  return (await getCollections().entitlements.doc(uid).get()).data() ?? FREE_ENTITLEMENT;
});
