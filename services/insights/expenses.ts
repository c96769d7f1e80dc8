import {
  selectDailyExpenses,
  selectDailyWithheldFees,
  selectRefundRows,
  selectWithheldFeeRows,
} from '@/db/expenseTotals';
import { selectProfile } from '@/db/profiles';
import { selectTransaction } from '@/db/transactions';
import { sortBy, sumBy } from '@/domain/collections';
import { isDateInRange, type DateRange } from '@/domain/dates';
import { listRefundExpenses, listTaxExpenses, type DerivedExpenseGroup } from '@/domain/insights/expenses';
import type { Transaction } from '@/domain/transactions/types';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import type { CoreDependencies } from '../dependencies';
import { getTaxTransfers } from '../payments/getTaxTransfers';

/** Every cost of the business from its registration on, apart from the proprietor's own taxes. */
export const getExpenseEntries = cacheUntilDataChanges((dependencies, profileId) => {
  const { database } = dependencies;
  const { regDate } = selectProfile(database, profileId);
  return [
    ...selectDailyExpenses(database, profileId),
    ...selectDailyWithheldFees(database, profileId),
    ...listRefundExpenses(selectRefundRows(database, profileId)),
    ...listTaxExpenses(getTaxTransfers(dependencies, profileId)),
  ].filter(({ date }) => date >= regDate);
});

/** The total of `group` in `range`, and the newest rows behind it. */
export function getDerivedExpenses(
  dependencies: CoreDependencies,
  profileId: string,
  { group, range }: { group: DerivedExpenseGroup; range: DateRange },
  rowLimit: number,
): { totalMinor: number; rows: (Transaction & { withheldFeeMinor?: number })[] } {
  const { database } = dependencies;
  const entries = getExpenseEntries(dependencies, profileId).filter(
    (entry) => entry.group === group && isDateInRange(entry.date, range),
  );
  const totalMinor = sumBy(entries, (entry) => entry.amountMinor);
  if (group === 'withheldFees')
    return { totalMinor, rows: selectWithheldFeeRows(database, profileId, range, rowLimit) };

  const transactionIds = sortBy(entries, ({ date }) => date).flatMap(({ transactionId }) => transactionId ?? []);
  const latestIds = transactionIds.reverse().slice(0, rowLimit);
  return { totalMinor, rows: latestIds.flatMap((id) => selectTransaction(database, profileId, id) ?? []) };
}
