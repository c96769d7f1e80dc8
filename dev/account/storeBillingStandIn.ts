import { addMonths } from 'date-fns/addMonths';
import { SUBSCRIPTION_PRODUCT_ID } from '@/domain/account/contract';
import { AppError } from '@/domain/errors';
import type { StoreBilling, StorePurchase } from '@/services/account/dependencies';
import type { DevContext } from '../devContext';
import {
  isSubscriptionActive,
  type FakeSubscription,
  type FakeSubscriptionStatus,
  type PublishSubscription,
} from './fakeSubscription';

export const PAYMENT_RESULTS = ['purchased', 'pending', 'cancelled'] as const;

type PaymentResult = (typeof PAYMENT_RESULTS)[number];
type OwnedSubscription = FakeSubscription & StorePurchase;

export interface StoreBillingStandIn extends StoreBilling {
  getSubscription(): OwnedSubscription | undefined;
  /** Changes the subscription as the store would. `active` adds a paid year. */
  changeStatus(status: FakeSubscriptionStatus): Promise<void>;
  getPaymentResult(): PaymentResult;
  /** Sets how the store's payment sheet ends. */
  setPaymentResult(result: PaymentResult): void;
}

const SUBSCRIPTION_KEY = 'account.phoneSubscription';
const PAYMENT_RESULT_KEY = 'account.paymentResult';
const SAMPLE_PRICE = '799,00\u00a0₴';

export function createStoreBillingStandIn(
  { core, network, storage }: DevContext,
  publishSubscription: PublishSubscription,
): StoreBillingStandIn {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const getSubscription = () => storage.readValue<OwnedSubscription | undefined>(SUBSCRIPTION_KEY, undefined);
  const getPaymentResult = () => storage.readValue<PaymentResult>(PAYMENT_RESULT_KEY, 'purchased');

  function assertOnline() {
    if (network.isOffline()) throw new AppError('account.errors.storeUnavailable', 'store stand-in: offline');
  }

  async function saveSubscription(subscription: FakeSubscription): Promise<OwnedSubscription> {
    const purchase = { ...subscription, receipt: await publishSubscription(subscription), isFinished: false };
    storage.writeValue(SUBSCRIPTION_KEY, purchase);
    return purchase;
  }

  async function getActivePurchases() {
    const subscription = getSubscription();
    if (!subscription || !isSubscriptionActive(subscription)) return [];
    return new Date(subscription.expiresAt) > core.clock.getNow() ? [subscription] : [];
  }

  return {
    store: 'appStore',
    managementUrl: 'https://store.example/subscriptions',
    getSubscription,
    getPaymentResult,
    getActivePurchases,
    restorePurchases: getActivePurchases,
    setPaymentResult: (result) => storage.writeValue(PAYMENT_RESULT_KEY, result),
    finishPurchase: async () => storage.writeValue(SUBSCRIPTION_KEY, { ...getSubscription(), isFinished: true }),
    async getSubscriptionOffer() {
      assertOnline();
      return { displayPrice: SAMPLE_PRICE, hasFreeTrial: !getSubscription() };
    },
    async purchaseSubscription(accountToken) {
      assertOnline();
      if ((await getActivePurchases()).length > 0) return { status: 'alreadyOwned' };
      const result = getPaymentResult();
      if (result === 'cancelled') return { status: result };

      const status = getSubscription() ? 'active' : 'trial';
      const purchase = await saveSubscription({
        id: core.random.createId(),
        store: 'appStore',
        productId: SUBSCRIPTION_PRODUCT_ID,
        status: result === 'pending' ? result : status,
        expiresAt: addMonths(core.clock.getNow(), status === 'trial' ? 1 : 12).toISOString(),
        accountToken,
      });
      return result === 'pending' ? { status: result } : { status: result, purchase };
    },
    async changeStatus(status) {
      const subscription = getSubscription();
      if (!subscription) throw new Error(`changeStatus: no subscription to set to status=${status}`);
      const expiresAt = addMonths(subscription.expiresAt, status === 'active' ? 12 : 0).toISOString();
      const purchase = await saveSubscription({ ...subscription, status, expiresAt });
      // The stores report a payment to the phone, but not an expiry.
      if (status === 'active') listeners.forEach((listener) => listener(purchase));
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
