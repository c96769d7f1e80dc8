import type { StoreName } from '@/domain/account/contract';

export type FakeSubscriptionStatus =
  'pending' | 'trial' | 'active' | 'cancelled' | 'gracePeriod' | 'onHold' | 'expired' | 'refunded';

/** A subscription as a store knows it. */
export interface FakeSubscription {
  id: string;
  store: StoreName;
  productId: string;
  status: FakeSubscriptionStatus;
  expiresAt: string;
  accountToken?: string;
  /** App Store: fields that replace those of the signed transaction. */
  transactionOverrides?: { environment?: string; bundleId?: string };
  /** Google Play: fields added to the purchase resource. */
  purchaseOverrides?: object;
}

/** Creates or updates the subscription in a fake store, and resolves to its receipt. */
export type PublishSubscription = (subscription: FakeSubscription) => Promise<string>;

export function isSubscriptionActive({ status }: FakeSubscription): boolean {
  return ['trial', 'active', 'cancelled', 'gracePeriod'].includes(status);
}
