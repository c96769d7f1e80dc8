import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { FREE_ENTITLEMENT, SUBSCRIPTION_PRODUCT_ID, type Entitlement } from '../../../domain/account/contract';
import { getSettings } from '../settings';
import { saveSubscriptionState } from './saveSubscriptionState';
import { InvalidReceiptError, type SubscriptionState } from './types';

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

const TIMEOUT_MS = 10_000;
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Malformed, unknown, and expired too long ago. */
const INVALID_TOKEN_STATUSES: unknown[] = [400, 404, 410];

/** Cancelling stops renewal, not access. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

function createPurchasesApi() {
  const settings = getSettings();
  return androidpublisher({
    version: 'v3',
    rootUrl: settings.PLAY_API_URL,
    timeout: TIMEOUT_MS,
    params: { packageName: settings.PLAY_PACKAGE_NAME },
    auth: new auth.GoogleAuth({ keyFile: settings.PLAY_CREDENTIALS_FILE, scopes: OAUTH_SCOPE }),
  }).purchases;
}

function throwLookupError(error: unknown): never {
  if (!(error instanceof Error && 'status' in error && INVALID_TOKEN_STATUSES.includes(error.status))) throw error;
  throw new InvalidReceiptError(`Google Play refused the purchase token (status=${error.status})`);
}

function toEntitlement({ subscriptionState, lineItems = [] }: PlayPurchase): Entitlement {
  const lineItem = lineItems.find(({ productId }) => productId === SUBSCRIPTION_PRODUCT_ID);
  if (!lineItem) throw new InvalidReceiptError(`No line item has productId=${SUBSCRIPTION_PRODUCT_ID}`);
  if (!ENTITLED_STATES.includes(subscriptionState ?? '') || !lineItem.expiryTime) return FREE_ENTITLEMENT;
  return {
    tier: lineItem.offerPhase?.freeTrial ? 'trial' : 'paid',
    until: new Date(lineItem.expiryTime).toISOString(),
  };
}

function toSubscriptionState(token: string, purchase: PlayPurchase, readTime: number): SubscriptionState {
  // A subscription renewed in the Play Store after it expired names its owner only through the expired one.
  const { expiredExternalAccountIdentifiers, expiredPurchaseToken } = purchase.outOfAppPurchaseContext ?? {};
  const identifiers = purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
  return {
    store: 'googlePlay',
    purchaseId: token,
    entitlement: toEntitlement(purchase),
    readTime,
    accountToken: identifiers?.obfuscatedExternalAccountId ?? undefined,
    replacedPurchaseId: purchase.linkedPurchaseToken ?? expiredPurchaseToken ?? undefined,
  };
}

export async function syncPlayPurchase(token: string, claimantUid?: string): Promise<void> {
  const purchasesApi = createPurchasesApi();
  const readTime = Date.now();
  const { data: purchase } = await purchasesApi.subscriptionsv2.get({ token }).catch(throwLookupError);
  const state = toSubscriptionState(token, purchase, readTime);
  const isGranted = (await saveSubscriptionState(state, claimantUid)) && state.entitlement.tier !== 'free';

  // Google refunds a purchase that is not acknowledged within three days.
  if (isGranted && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
    await purchasesApi.subscriptions.acknowledge({ token, subscriptionId: SUBSCRIPTION_PRODUCT_ID, requestBody: {} });
  }
}
