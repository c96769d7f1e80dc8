import type { NewTransaction } from '@/db/transactions';
import { deriveTransaction } from '@/domain/transactions/deriveTransaction';
import type { StatementRow } from '@/domain/transactions/types';
import type { AppDependencies } from '../dependencies';
import { loadRowRates } from '../rates/loadRowRates';
import { loadDerivationContext } from './loadDerivationContext';

export type PreparedRow = Required<NewTransaction>;

export type RowPreparer = (
  row: StatementRow,
  origin: Pick<PreparedRow, 'sourceId' | 'externalId' | 'importId'>,
) => PreparedRow;

/**
 * Loads the exchange rates that `rows` need, and returns the synchronous function that makes each of them insertable.
 * A row whose rate cannot be fetched is prepared without one. Call `reconcileTransactions` once the rows are stored.
 */
export async function createRowPreparer(
  dependencies: AppDependencies,
  profileId: string,
  rows: readonly StatementRow[],
): Promise<RowPreparer> {
  const { findRate } = await loadRowRates(dependencies, rows);
  const context = loadDerivationContext(dependencies.database, profileId);

  return (row, { sourceId, externalId, importId }) => {
    const fxRate = findRate(row);
    const rateUsed = fxRate?.rate ?? null;
    const derived = deriveTransaction(row, context, { rate: rateUsed });
    // One literal gives every row the same shape; a spread of `derived` is measurably slower in an import.
    return {
      profileId,
      sourceId,
      externalId,
      importId,
      date: row.date,
      amountMinor: row.amountMinor,
      currency: row.currency,
      counterparty: row.counterparty,
      counterpartyTaxId: row.counterpartyTaxId ?? null,
      counterpartyIban: row.counterpartyIban ?? null,
      accountIban: row.accountIban ?? null,
      description: row.description,
      mcc: row.mcc ?? null,
      budgetCode: row.budgetCode ?? null,
      isCash: false,
      rateUsed,
      rateDate: fxRate?.date ?? null,
      klassManual: false,
      categoryManual: false,
      manualTaxableMinor: null,
      counterpartyKey: derived.counterpartyKey,
      klass: derived.klass,
      reason: derived.reason,
      needsReview: derived.needsReview,
      isCashDeposit: derived.isCashDeposit,
      category: derived.category,
      amountUahMinor: derived.amountUahMinor,
      feeMinor: derived.feeMinor,
      vatMinor: derived.vatMinor,
      taxableMinor: derived.taxableMinor,
      amountIssue: derived.amountIssue,
      matchedTransactionId: derived.matchedTransactionId,
    };
  };
}
