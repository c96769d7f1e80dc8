import { and, eq, gt, inArray, or } from 'drizzle-orm';
import { sortBy } from '@/domain/collections';
import { HOME_CURRENCY } from '@/domain/money';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { isVisibleTransaction } from './visibleTransactions';

/** Tax payments, and the credits that may return one, in date order. Taxes are paid only in hryvnias. */
export function selectTaxTransferRows(database: Database, profileId: string) {
  const { id, date, amountMinor, currency, klass } = transactions;
  const { counterparty, counterpartyIban, counterpartyTaxId, description, budgetCode } = transactions;
  const rows = database
    .select({
      id,
      date,
      amountMinor,
      klass,
      counterparty,
      counterpartyIban,
      counterpartyTaxId,
      description,
      budgetCode,
    })
    .from(transactions)
    .where(
      and(
        isVisibleTransaction(profileId),
        inArray(klass, ['taxPayment', 'refund']),
        or(eq(klass, 'taxPayment'), gt(amountMinor, 0)),
        eq(currency, HOME_CURRENCY),
      ),
    )
    .all();
  // With ORDER BY, SQLite would scan the date index instead of seeking the class index.
  return sortBy(
    rows,
    (row) => row.date,
    (row) => row.id,
  );
}

export type TaxTransferRow = ReturnType<typeof selectTaxTransferRows>[number];
