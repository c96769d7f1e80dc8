import { sumBy } from '@/domain/collections';
import { getDailyIncomes } from '@/services/profiles/profileFacts';
import { listLatestTransactions } from '@/services/transactions/listTransactions';

/** Newest first. */
export function readTransactions({ dependencies, profile }, filter = {}) {
  return listLatestTransactions(dependencies, profile.id, filter, 10_000);
}

export function readTransaction(environment, searchText = '') {
  return readTransactions(environment, { searchText })[0];
}

export function readTotalIncome({ dependencies, profile }) {
  return sumBy(getDailyIncomes(dependencies, profile.id), (income) => income.amountMinor);
}
