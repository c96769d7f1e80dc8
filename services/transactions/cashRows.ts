import type { Database } from '@/db/database';
import { insertSource, selectSources } from '@/db/sources';
import { selectRowsByExternalId } from '@/db/statementRows';
import { insertTransaction, updateTransaction } from '@/db/transactions';
import { HOME_CURRENCY } from '@/domain/money';
import { deriveTransaction } from '@/domain/transactions/deriveTransaction';
import type { Transaction } from '@/domain/transactions/types';
import type { Clock } from '../device';
import { getCashSourceId, type CashProvider } from './cashSources';
import { loadDerivationContext } from './loadDerivationContext';
import { rederiveTransactions } from './reconcileTransactions';

/** `database` may be an open write transaction. */
interface CashDependencies {
  database: Database;
  clock: Clock;
}

type CashFacts = Pick<Transaction, 'externalId' | 'date' | 'amountMinor' | 'description'>;

export function insertCashRow(
  { database, clock }: CashDependencies,
  profileId: string,
  provider: CashProvider,
  fields: CashFacts & Partial<Transaction>,
): void {
  const sourceId = getCashSourceId(profileId, provider);
  const currency = HOME_CURRENCY;
  if (selectSources(database, profileId).every((source) => source.id !== sourceId)) {
    // Screens name a cash source by its provider, in the current language.
    insertSource(database, {
      id: sourceId,
      profileId,
      provider,
      currency,
      name: '',
      iban: null,
      createdAt: clock.getNow(),
    });
  }
  const row = { ...fields, profileId, sourceId, currency, counterparty: '', isCash: true };
  const derivedFields = deriveTransaction(row, loadDerivationContext(database, profileId), { rate: null });
  const id = insertTransaction(database, { ...row, ...derivedFields });
  rederiveTransactions(database, profileId, [id]);
}

interface RegisterCashRow extends CashFacts {
  /** For a refund, whose `amountMinor` is negative: the `externalId` of the sale that it returns. */
  saleExternalId?: string;
}

/**
 * Records a cash sale or refund of the register, inside the caller's write transaction. A repeated `externalId`
 * updates the description alone. A refund reduces income only in the reporting period of its sale.
 */
export function recordRegisterCash(
  dependencies: CashDependencies,
  profileId: string,
  { saleExternalId, ...facts }: RegisterCashRow,
): void {
  const { database } = dependencies;
  const [storedRow] = selectRowsByExternalId(database, getCashSourceId(profileId, 'register'), [facts.externalId]);
  if (storedRow) return updateTransaction(database, storedRow.id, { description: facts.description });
  const counterpartyKey = `receipt:${saleExternalId ?? facts.externalId}`;
  insertCashRow(dependencies, profileId, 'register', { ...facts, counterpartyKey });
}
