import { countUnreviewedRows } from '@/db/incomeTotals';
import { selectFilterTotals, selectLatestTransactions, selectMonthTotals } from '@/db/transactionList';
import { groupBy, sortBy } from '@/domain/collections';
import type { Transaction, TransactionFilter } from '@/domain/transactions/types';
import type { CoreDependencies } from '../dependencies';

export type MonthTotals = ReturnType<typeof selectMonthTotals>[number];

export interface TransactionMonths {
  /** Newest first. The totals cover the whole month even where `rowLimit` cuts its rows. */
  months: { totals: MonthTotals; rows: Transaction[] }[];
  hasMore: boolean;
}

const getMonthKey = ({ date }: Transaction) => date.slice(0, 'YYYY-MM'.length);

export function listLatestTransactions(
  { database }: CoreDependencies,
  profileId: string,
  filter: TransactionFilter,
  rowLimit: number,
): Transaction[] {
  return selectLatestTransactions(database, profileId, filter, rowLimit);
}

export function listTransactionsByMonth(
  { database }: CoreDependencies,
  profileId: string,
  filter: TransactionFilter,
  rowLimit: number,
): TransactionMonths {
  const rows = selectLatestTransactions(database, profileId, filter, rowLimit);
  const oldestRow = rows.at(-1);
  if (!oldestRow) return { months: [], hasMore: false };

  const rowsByMonth = groupBy(rows, getMonthKey);
  const monthTotals = selectMonthTotals(database, profileId, filter, `${getMonthKey(oldestRow)}-01`);
  const months = sortBy(monthTotals, ({ month }) => month)
    .reverse()
    .map((totals) => ({ totals, rows: rowsByMonth.get(totals.month) ?? [] }));
  return { months, hasMore: rows.length === rowLimit };
}

export function getFilterTotals({ database }: CoreDependencies, profileId: string, filter: TransactionFilter) {
  return selectFilterTotals(database, profileId, filter);
}

export function hasTransactions({ database }: CoreDependencies, profileId: string): boolean {
  return selectLatestTransactions(database, profileId, {}, 1).length > 0;
}

export function countUnreviewedTransactions({ database }: CoreDependencies, profileId: string): number {
  return countUnreviewedRows(database, profileId);
}
