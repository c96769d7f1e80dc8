import { createMonobankProvider } from '@/api/banks/monobank/provider';
import { createNovaPayProvider } from '@/api/banks/novapay/provider';
import { createPrivatBankProvider } from '@/api/banks/privatbank/provider';
import type { Fetch } from '@/api/http';
import type { BankDependencies } from '@/services/banks/dependencies';
import type { CoreDependencies } from '@/services/dependencies';
import { createKeyedMutex } from '@/utils/keyedMutex';

export function createBankDependencies({ clock, random }: CoreDependencies, fetch: Fetch): BankDependencies {
  return {
    statementProviders: {
      monobank: createMonobankProvider(fetch, clock),
      privatbank: createPrivatBankProvider(fetch, clock),
      novapay: createNovaPayProvider(fetch, clock, random),
    },
    bankSyncMutex: createKeyedMutex(),
    bankWriteMutex: createKeyedMutex(),
    unsavedCredentials: new Map(),
  };
}
