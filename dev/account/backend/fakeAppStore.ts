import { millisecondsInDay } from 'date-fns/constants';
import jwt from 'jsonwebtoken';
import appConfig from '@/app.json';
import type { FakeSubscription, FakeSubscriptionStatus } from '../fakeSubscription';
import { createAppStoreSigner, generatePemKeyPair } from './appStoreSigner';
import type { FakeStore } from './fakeStore';
import type { Route } from './jsonServer';

const BUNDLE_ID = appConfig.expo.ios.bundleIdentifier;
const APP_ID = 1234567890;

/** Apple lists no purchase while it is pending. */
const STATUS_CODES: Partial<Record<FakeSubscriptionStatus, number>> = {
  trial: 1,
  active: 1,
  cancelled: 1,
  expired: 2,
  onHold: 3,
  gracePeriod: 4,
  refunded: 5,
};

const GRACE_PERIOD_MS = 16 * millisecondsInDay;

function getEnvironment({ transactionOverrides }: FakeSubscription): string {
  return transactionOverrides?.environment ?? 'Production';
}

export function createFakeAppStore(subscriptions: Map<string, FakeSubscription>): FakeStore {
  const { rootCertificate, signPayload } = createAppStoreSigner();
  const apiKey = generatePemKeyPair();

  const signTransaction = (subscription: FakeSubscription) =>
    signPayload({
      bundleId: BUNDLE_ID,
      environment: getEnvironment(subscription),
      type: 'Auto-Renewable Subscription',
      productId: subscription.productId,
      transactionId: subscription.id,
      originalTransactionId: subscription.id,
      appAccountToken: subscription.accountToken,
      expiresDate: Date.parse(subscription.expiresAt),
      offerDiscountType: subscription.status === 'trial' ? 'FREE_TRIAL' : undefined,
      revocationDate: subscription.status === 'refunded' ? Date.now() : undefined,
      ...subscription.transactionOverrides,
    });

  const describeStatus = (subscription: FakeSubscription) => ({
    status: STATUS_CODES[subscription.status],
    originalTransactionId: subscription.id,
    signedTransactionInfo: signTransaction(subscription),
    signedRenewalInfo: signPayload({
      environment: getEnvironment(subscription),
      autoRenewStatus: subscription.status === 'cancelled' ? 0 : 1,
      gracePeriodExpiresDate:
        subscription.status === 'gracePeriod' ? Date.parse(subscription.expiresAt) + GRACE_PERIOD_MS : undefined,
    }),
  });

  const statusRoute: Route = {
    pattern: /^GET \/app-store\/(\w+)\/inApps\/v1\/subscriptions\/([\w-]+)$/,
    handleRequest({ parameters: [environment, id], bearerToken }) {
      jwt.verify(bearerToken, apiKey.publicKey, { audience: 'appstoreconnect-v1' });
      const subscription = subscriptions.get(id);
      if (!subscription || subscription.status === 'pending' || getEnvironment(subscription) !== environment) {
        return { status: 404, body: { errorCode: 4040010, errorMessage: 'Transaction id not found.' } };
      }
      return {
        body: { environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [describeStatus(subscription)] }] },
      };
    },
  };

  return {
    routes: [statusRoute],
    createReceipt: signTransaction,
    notificationFunctionName: 'handleAppStoreNotification',
    createNotification(subscription) {
      const app = { bundleId: BUNDLE_ID, appAppleId: APP_ID, environment: getEnvironment(subscription) };
      return { signedPayload: signPayload({ version: '2.0', data: { ...app, ...describeStatus(subscription) } }) };
    },
    getSettings: (serverUrl) => ({
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APP_ID: String(APP_ID),
      APP_STORE_KEY_ID: 'FAKEKEY',
      APP_STORE_ISSUER_ID: 'fake-issuer',
      APP_STORE_PRIVATE_KEY: apiKey.privateKey,
      APP_STORE_ROOT_CERTIFICATES: rootCertificate,
      APP_STORE_REVOCATION_CHECKS: 'false',
      APP_STORE_API_URL: `${serverUrl}/app-store/Production`,
      APP_STORE_SANDBOX_API_URL: `${serverUrl}/app-store/Sandbox`,
    }),
  };
}
