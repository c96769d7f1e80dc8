import type { StatementPage } from '@/domain/banks/types';
import type { DateRange } from '@/domain/dates';

/** Where a session reads its credential, and writes the new one that a bank issues in its place. */
export interface CredentialStore {
  readCredential(): Promise<string>;
  saveCredential(credential: string): Promise<void>;
}

export interface BusinessAccount {
  /** The bank's identifier for statement requests. */
  accountId: string;
  iban: string;
  currency: string;
}

export interface AccountList {
  ownerName: string;
  accounts: BusinessAccount[];
  personalIbans: string[];
}

/**
 * Read calls only, one at a time. Failures are `AppError`s. Only `banks.errors.credentialRefused` and
 * `banks.errors.accessRestricted` mean that the credential no longer works; every other one is temporary.
 */
export interface BankSession {
  fetchAccounts(ownerTaxId: string): Promise<AccountList>;
  /** `range` is at most 31 days long and does not end after today. */
  fetchTransactions(account: BusinessAccount, range: DateRange, cursor?: string): Promise<StatementPage>;
}

export interface StatementProvider {
  /** The pause that the bank requires between two calls of `fetchTransactions` with one credential. */
  requestIntervalMs: number;
  /** Each sign-in replaces the credential, so a sign-in that the system interrupts ends access. */
  hasSingleUseCredential: boolean;
  openSession(credentialStore: CredentialStore): BankSession;
}
