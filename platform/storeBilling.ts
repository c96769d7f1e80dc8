import { Platform } from 'react-native';
import { SUBSCRIPTION_PRODUCT_ID } from '@/domain/account/contract';
import { AppError } from '@/domain/errors';
import { storeBillingModule } from '@/modules/store-billing';
import type { StoreBilling } from '@/services/account/dependencies';

const APP_STORE = { store: 'appStore', managementUrl: 'https://apps.apple.com/account/subscriptions' } as const;
const GOOGLE_PLAY = {
  store: 'googlePlay',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
} as const;

function throwStoreError(cause: unknown): never {
  const message = `storeBilling: native call failed (productId=${SUBSCRIPTION_PRODUCT_ID})`;
  throw new AppError('account.errors.storeUnavailable', message, { cause });
}

export const storeBilling: StoreBilling = {
  ...(Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY),
  getSubscriptionOffer: () => storeBillingModule.getSubscriptionOffer(SUBSCRIPTION_PRODUCT_ID).catch(throwStoreError),
  purchaseSubscription: (accountToken) =>
    storeBillingModule.purchaseSubscription(SUBSCRIPTION_PRODUCT_ID, accountToken).catch(throwStoreError),
  getActivePurchases: () => storeBillingModule.getActivePurchases(SUBSCRIPTION_PRODUCT_ID).catch(throwStoreError),
  restorePurchases: () => storeBillingModule.restorePurchases(SUBSCRIPTION_PRODUCT_ID).catch(throwStoreError),
  finishPurchase: async (purchaseId) => storeBillingModule.finishPurchase?.(purchaseId).catch(throwStoreError),
  subscribeToPurchases(listener) {
    const subscription = storeBillingModule.addListener('onPurchaseUpdated', listener);
    return () => subscription.remove();
  },
};
