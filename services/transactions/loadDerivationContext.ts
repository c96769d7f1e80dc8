import { selectOwnerIbans } from '@/db/bankConnections';
import { selectCounterpartyRules } from '@/db/counterpartyRules';
import type { Database } from '@/db/database';
import { selectProfile } from '@/db/profiles';
import { selectSources } from '@/db/sources';
import { hasCashIncome } from '@/db/transactions';
import { groupBy } from '@/domain/collections';
import type { DerivationContext } from '@/domain/transactions/deriveTransaction';
import { listCashSourceIds } from './cashSources';

export function loadDerivationContext(database: Database, profileId: string): DerivationContext {
  const { name, taxId, taxRegimes } = selectProfile(database, profileId);
  const sourceIbans = selectSources(database, profileId).flatMap((source) => source.iban ?? []);
  return {
    owner: { name, taxId, ibans: [...new Set([...sourceIbans, ...selectOwnerIbans(database, profileId)])] },
    taxRegimes,
    counterpartyRules: groupBy(selectCounterpartyRules(database, profileId), (rule) => rule.counterpartyKey),
    recordsCashIncome: hasCashIncome(database, listCashSourceIds(profileId)),
  };
}
