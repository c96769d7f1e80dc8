import { and, desc, getTableColumns, gt, sql } from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import type { ExpenseEntry } from '@/domain/insights/expenses';
import type { ExpenseCategory } from '@/domain/transactions/expenseCategories';
import type { Transaction } from '@/domain/transactions/types';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { matchesFilter } from './transactionList';

const { id, date, category, amountUahMinor, taxableMinor, feeMinor } = transactions;

/** The stated fee, or what the user added to a receipt by typing a larger taxable amount. */
const WITHHELD_FEE = sql<number>`max(${feeMinor}, ${taxableMinor} - ${amountUahMinor})`;

function hasWithheldFee(profileId: string, range?: DateRange) {
  return and(matchesFilter(profileId, { range, klass: 'income' }), gt(WITHHELD_FEE, 0));
}

export function selectDailyExpenses(database: Database, profileId: string): ExpenseEntry[] {
  return database
    .select({
      date,
      group: sql<ExpenseCategory>`${category}`,
      amountMinor: sql<number>`coalesce(-sum(${amountUahMinor}), 0)`,
    })
    .from(transactions)
    .where(matchesFilter(profileId, { klass: 'expense' }))
    .groupBy(date, category)
    .all();
}

export function selectDailyWithheldFees(database: Database, profileId: string): ExpenseEntry[] {
  return database
    .select({ date, group: sql<'withheldFees'>`'withheldFees'`, amountMinor: sql<number>`sum(${WITHHELD_FEE})` })
    .from(transactions)
    .where(hasWithheldFee(profileId))
    .groupBy(date)
    .all();
}

/** Newest first. */
export function selectWithheldFeeRows(
  database: Database,
  profileId: string,
  range: DateRange,
  rowLimit: number,
): (Transaction & { withheldFeeMinor: number })[] {
  return database
    .select({ ...getTableColumns(transactions), withheldFeeMinor: WITHHELD_FEE })
    .from(transactions)
    .where(hasWithheldFee(profileId, range))
    .orderBy(desc(date), desc(id))
    .limit(rowLimit)
    .all();
}

export function selectRefundRows(database: Database, profileId: string): Transaction[] {
  return database
    .select()
    .from(transactions)
    .where(matchesFilter(profileId, { klass: 'refund' }))
    .all();
}
