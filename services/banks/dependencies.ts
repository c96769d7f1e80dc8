import type { BankProvider } from '@/domain/banks/types';
import type { KeyedMutex } from '@/utils/keyedMutex';
import type { StatementProvider } from './statementProvider';

export interface BankDependencies {
  statementProviders: Record<BankProvider, StatementProvider>;
  /** Held by connection id for a whole sync, so that one credential is never used by two at once. */
  bankSyncMutex: KeyedMutex;
  /** Held by connection id while a page is stored, so that a disconnect cannot be followed by new rows. */
  bankWriteMutex: KeyedMutex;
  /** Replacements that the secure store failed to save, by the credential that the bank has voided. */
  unsavedCredentials: Map<string | null, string>;
}
