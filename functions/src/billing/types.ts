import type { Entitlement, StoreName } from '../../../domain/account/contract';

/** A subscription as its store reports it now. */
export interface SubscriptionState {
  store: StoreName;
  /** Apple's `originalTransactionId` or Google's purchase token. */
  purchaseId: string;
  entitlement: Entitlement;
  /** When the store was asked, in epoch milliseconds. */
  readTime: number;
  accountToken?: string;
  /** An earlier purchase that this one replaces. */
  replacedPurchaseId?: string;
}

/** The receipt or notification is not this app's, or not the store's. Trying again cannot help. */
export class InvalidReceiptError extends Error {}
