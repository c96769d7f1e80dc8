import {
  Environment,
  OfferDiscountType,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { FREE_ENTITLEMENT, SUBSCRIPTION_PRODUCT_ID, type Entitlement } from '../../../domain/account/contract';
import { AppStoreApiClient, createVerifier, type SignedEnvironment } from './appStoreClients';
import { saveSubscriptionState } from './saveSubscriptionState';
import { InvalidReceiptError, type SubscriptionState } from './types';

/** App Review buys in the sandbox. For any other environment, Apple's library skips the signature check. */
const ENVIRONMENTS: SignedEnvironment[] = [Environment.PRODUCTION, Environment.SANDBOX];

async function verifySignedData<Payload>(decode: (verifier: SignedDataVerifier) => Promise<Payload>) {
  const failures: string[] = [];
  for (const environment of ENVIRONMENTS) {
    try {
      return { environment, payload: await decode(createVerifier(environment)) };
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
      failures.push(`${environment}=${VerificationStatus[error.status]}`);
    }
  }
  throw new InvalidReceiptError(`App Store verification failed (${failures.join(', ')})`);
}

function toEntitlement(
  status: number | undefined,
  { productId, expiresDate, revocationDate, offerDiscountType }: JWSTransactionDecodedPayload,
  { gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): Entitlement {
  if (productId !== SUBSCRIPTION_PRODUCT_ID || revocationDate) return FREE_ENTITLEMENT;
  if (status === Status.ACTIVE && expiresDate) {
    const tier = offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'trial' : 'paid';
    return { tier, until: new Date(expiresDate).toISOString() };
  }
  if (status === Status.BILLING_GRACE_PERIOD && gracePeriodExpiresDate) {
    return { tier: 'paid', until: new Date(gracePeriodExpiresDate).toISOString() };
  }
  return FREE_ENTITLEMENT;
}

async function fetchLastTransaction(environment: SignedEnvironment, purchaseId: string) {
  const { data: groups = [] } = await new AppStoreApiClient(environment).getAllSubscriptionStatuses(purchaseId);
  return groups
    .flatMap(({ lastTransactions = [] }) => lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
}

async function fetchSubscriptionState(environment: SignedEnvironment, purchaseId: string): Promise<SubscriptionState> {
  const readTime = Date.now();
  const { status, signedTransactionInfo, signedRenewalInfo } =
    (await fetchLastTransaction(environment, purchaseId)) ?? {};
  // Not an InvalidReceiptError: Apple signed this purchase, so a later attempt can find it.
  if (!signedTransactionInfo || !signedRenewalInfo) {
    throw new Error(`The App Store returned no status (originalTransactionId=${purchaseId})`);
  }

  const verifier = createVerifier(environment);
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const entitlement = toEntitlement(status, transaction, renewalInfo);
  return { store: 'appStore', purchaseId, entitlement, readTime, accountToken: transaction.appAccountToken };
}

/** A signed transaction still verifies after a refund, so it only identifies the subscription to ask Apple about. */
export async function syncAppStorePurchase(signedTransaction: string, claimantUid?: string): Promise<void> {
  const { environment, payload } = await verifySignedData((verifier) =>
    verifier.verifyAndDecodeTransaction(signedTransaction),
  );
  if (payload.productId !== SUBSCRIPTION_PRODUCT_ID || !payload.originalTransactionId) {
    throw new InvalidReceiptError(`Expected productId=${SUBSCRIPTION_PRODUCT_ID}, got ${payload.productId}`);
  }
  await saveSubscriptionState(await fetchSubscriptionState(environment, payload.originalTransactionId), claimantUid);
}

export async function applyAppStoreNotification(signedPayload: string): Promise<void> {
  const { payload } = await verifySignedData((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
  const signedTransaction = payload.data?.signedTransactionInfo;
  if (signedTransaction) await syncAppStorePurchase(signedTransaction);
}
