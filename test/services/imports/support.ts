import { selectCoverage } from '@/db/coverage';
import { transactions } from '@/db/schema/transactions';
import { isVisibleTransaction } from '@/db/visibleTransactions';

export const ACCOUNT_IBAN = 'UA373052990000026009999000001';

export function listVisibleRows({ dependencies, profile }) {
  return dependencies.database
    .select()
    .from(transactions)
    .where(isVisibleTransaction(profile.id))
    .orderBy(transactions.id)
    .all();
}

export function listAmounts(environment) {
  return listVisibleRows(environment).map((row) => row.amountMinor);
}

export function listCoveredRanges({ dependencies, profile }) {
  return selectCoverage(dependencies.database, profile.id).map(({ startDate, endDate }) => [startDate, endDate]);
}
