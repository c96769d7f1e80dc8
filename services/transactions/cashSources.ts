import type { Database } from '@/db/database';
import { hasIncomeInSources } from '@/db/transactions';

const CASH_PROVIDERS = ['manual', 'register'] as const;

export type CashProvider = (typeof CASH_PROVIDERS)[number];

/** A profile has at most one source for each cash provider. */
export function getCashSourceId(profileId: string, provider: CashProvider): string {
  return `${provider}:${profileId}`;
}

export function hasCashIncome(database: Database, profileId: string): boolean {
  const sourceIds = CASH_PROVIDERS.map((provider) => getCashSourceId(profileId, provider));
  return hasIncomeInSources(database, sourceIds);
}
