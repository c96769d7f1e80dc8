import appConfig from '@/app.json';
import type { FakeSubscription, FakeSubscriptionStatus } from '../fakeSubscription';
import type { FakeStore } from './fakeStore';
import type { Reply, Route } from './jsonServer';

const PACKAGE_NAME = appConfig.expo.android.package;
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const ACCESS_TOKEN = 'fake-access-token';

const STATES: Record<FakeSubscriptionStatus, string> = {
  pending: 'PENDING',
  trial: 'ACTIVE',
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

/** The one kind of Google credentials whose token endpoint is a setting, so that no request leaves the machine. */
export function createPlayCredentials(serverUrl: string) {
  return {
    type: 'external_account',
    audience: 'fake-google-play',
    subject_token_type: 'urn:ietf:params:oauth:token-type:jwt',
    token_url: `${serverUrl}/oauth/token`,
    credential_source: { url: `${serverUrl}/oauth/token` },
  };
}

export function createFakeGooglePlay(
  subscriptions: Map<string, FakeSubscription>,
  acknowledgedIds: string[],
): FakeStore {
  function describePurchase({
    id,
    status,
    productId,
    expiresAt,
    accountToken,
    purchaseOverrides,
  }: FakeSubscription): Reply {
    const offerPhase = status === 'trial' ? { freeTrial: {} } : { basePrice: {} };
    const body = {
      subscriptionState: `SUBSCRIPTION_STATE_${STATES[status]}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgedIds.includes(id) ? 'ACKNOWLEDGED' : 'PENDING'}`,
      externalAccountIdentifiers: accountToken ? { obfuscatedExternalAccountId: accountToken } : undefined,
      lineItems: [{ productId, expiryTime: expiresAt, offerPhase }],
      ...purchaseOverrides,
    };
    return { body };
  }

  function acknowledgePurchase({ id }: FakeSubscription): Reply {
    acknowledgedIds.push(id);
    return {};
  }

  function createPurchaseRoute(pattern: string, handlePurchase: (subscription: FakeSubscription) => Reply): Route {
    return {
      pattern: new RegExp(`^${pattern}$`),
      handleRequest({ parameters: [token], bearerToken }) {
        if (bearerToken !== ACCESS_TOKEN) return { status: 401 };
        const subscription = subscriptions.get(token);
        return subscription?.store === 'googlePlay' ? handlePurchase(subscription) : { status: 400 };
      },
    };
  }

  return {
    routes: [
      {
        pattern: /^\w+ \/oauth\/token$/,
        handleRequest: () => ({ body: { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 } }),
      },
      createPurchaseRoute(`GET ${PURCHASES_PATH}/subscriptionsv2/tokens/(.+)`, describePurchase),
      createPurchaseRoute(`POST ${PURCHASES_PATH}/subscriptions/\\w+/tokens/(.+):acknowledge`, acknowledgePurchase),
    ],
    createReceipt: ({ id }) => id,
    notificationFunctionName: 'handlePlayNotification',
    createNotification({ id, status }) {
      const kind = status === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
      const notification = { version: '1.0', packageName: PACKAGE_NAME, [kind]: { purchaseToken: id } };
      return { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } };
    },
    getSettings: (serverUrl) => ({ PLAY_PACKAGE_NAME: PACKAGE_NAME, PLAY_API_URL: serverUrl }),
  };
}
