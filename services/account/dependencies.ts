import type { Entitlement, StoreName, StoreReceipt } from '@/domain/account/contract';
import type { UsageEvent } from '@/domain/account/usageEvents';
import type { Language } from '@/domain/settings';

export interface AccountUser {
  uid: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface AccountSession {
  user?: AccountUser;
  entitlement: Entitlement;
}

/** Failures are `AppError`s. `account.errors.sessionEnded` means that the server no longer accepts the user. */
export interface AccountClient {
  getCurrentUser(): Promise<AccountUser | undefined>;
  signUp(credentials: Credentials): Promise<AccountUser>;
  signInWithPassword(credentials: Credentials): Promise<AccountUser>;
  sendPasswordReset(email: string, language: Language): Promise<void>;
  requestSignInCode(email: string, language: Language): Promise<{ resendDelaySeconds: number }>;
  signInWithCode(email: string, code: string): Promise<AccountUser>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** A missing record and a refusal by the rules both resolve to the free tier. */
  fetchEntitlement(uid: string): Promise<Entitlement>;
  /** The UUID that ties a store purchase to the signed-in user. */
  fetchAccountToken(): Promise<string>;
  verifyPurchase(receipt: StoreReceipt): Promise<Entitlement>;
}

export interface SubscriptionOffer {
  /** The yearly price as the store formats it, with its currency. */
  displayPrice: string;
  hasFreeTrial: boolean;
}

export interface StorePurchase {
  id: string;
  receipt: string;
  /** False until the store has been told that the purchase was delivered. */
  isFinished: boolean;
}

type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

export interface StoreBilling {
  store: StoreName;
  /** The store's page where the user cancels or renews. */
  managementUrl: string;
  getSubscriptionOffer(): Promise<SubscriptionOffer>;
  purchaseSubscription(accountToken: string): Promise<PurchaseResult>;
  getActivePurchases(): Promise<StorePurchase[]>;
  /** May ask for the store account's password, so it runs only after a tap. */
  restorePurchases(): Promise<StorePurchase[]>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Reports renewals and delayed payments. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
}

export interface UsageClient {
  sendEvent(event: UsageEvent): Promise<void>;
}

/** The optional members are absent, and `getAccountClient` throws, in a build without Firebase settings. */
export interface AccountDependencies {
  /** Held in memory so that services can check the entitlement synchronously. */
  accountState: { session: AccountSession };
  /** The first call evaluates the Firebase SDK. */
  getAccountClient(): AccountClient;
  storeBilling: StoreBilling;
  usageClient?: UsageClient;
  legalLinks?: { termsUrl: string; privacyUrl: string };
}
