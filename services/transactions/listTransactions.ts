import { countUnreviewedRows } from '@/db/rowCounts';
import { selectFilterTotals, selectLatestTransactions } from '@/db/transactionList';
import type { Transaction, TransactionFilter } from '@/domain/transactions/types';
import type { CoreDependencies } from '../dependencies';

export function listLatestTransactions(
  { database }: CoreDependencies,
  profileId: string,
  filter: TransactionFilter,
  rowLimit: number,
): Transaction[] {
  return selectLatestTransactions(database, profileId, filter, rowLimit);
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
