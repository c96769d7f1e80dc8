import { selectOwnerIbans } from '@/db/bankConnections';
import { selectCounterpartyRules } from '@/db/counterpartyRules';
import type { Database } from '@/db/database';
import { selectProfile } from '@/db/profiles';
import { selectSources } from '@/db/sources';
import { hasCashIncome } from '@/db/transactions';
import { groupBy } from '@/domain/collections';
import type { DerivationContext } from '@/domain/transactions/deriveTransaction';
import { listCashSourceIds } from './cashSources';

export function listOwnIbans(database: Database, profileId: string): string[] {
  const sourceIbans = selectSources(database, profileId).flatMap((source) => source.iban ?? []);
  return [...new Set([...sourceIbans, ...selectOwnerIbans(database, profileId)])];
}

export function loadDerivationContext(database: Database, profileId: string): DerivationContext {
  const { name, taxId, taxRegimes } = selectProfile(database, profileId);
  return {
    owner: { name, taxId, ibans: listOwnIbans(database, profileId) },
    taxRegimes,
    counterpartyRules: groupBy(selectCounterpartyRules(database, profileId), (rule) => rule.counterpartyKey),
    recordsCashIncome: hasCashIncome(database, listCashSourceIds(profileId)),
  };
}
