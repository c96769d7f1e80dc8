import { and, eq, gt, type SQL } from 'drizzle-orm';
import { HOME_CURRENCY } from '@/domain/money';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { isVisibleTransaction } from './visibleTransactions';

/** Taxes are paid only in hryvnias. */
function selectRows(database: Database, profileId: string, ...conditions: SQL[]) {
  const { id, date, amountMinor, counterparty, counterpartyIban, counterpartyTaxId, description, budgetCode } =
    transactions;
  return database
    .select({ id, date, amountMinor, counterparty, counterpartyIban, counterpartyTaxId, description, budgetCode })
    .from(transactions)
    .where(and(isVisibleTransaction(profileId), eq(transactions.currency, HOME_CURRENCY), ...conditions))
    .all();
}

export type TaxTransferRow = ReturnType<typeof selectRows>[number];

export function selectTaxPaymentRows(database: Database, profileId: string): TaxTransferRow[] {
  return selectRows(database, profileId, eq(transactions.klass, 'taxPayment'));
}

export function selectIncomingRefundRows(database: Database, profileId: string): TaxTransferRow[] {
  return selectRows(database, profileId, eq(transactions.klass, 'refund'), gt(transactions.amountMinor, 0));
}
