import { sortBy } from '../collections';
import type { DailyIncome } from '../tax/types';
import type { Transaction } from './types';

/**
 * The cash deposits that bank money which `cashIncomes` already count. A deposit is covered when the cash recorded up
 * to its date, less earlier deposits, reaches its amount.
 */
export function findCoveredDeposits(deposits: readonly Transaction[], cashIncomes: readonly DailyIncome[]) {
  const isConfirmedIncome = ({ klass, klassManual }: Transaction) => klassManual && klass === 'income';
  const sortedDeposits = sortBy(
    deposits.filter((deposit) => !isConfirmedIncome(deposit)),
    (deposit) => deposit.externalId,
  );
  // The sort is stable, so a day's income precedes its deposits.
  const movements = sortBy<DailyIncome | Transaction>([...cashIncomes, ...sortedDeposits], ({ date }) => date);
  const coveredDeposits = new Set<Transaction>();
  let cashMinor = 0;

  for (const movement of movements) {
    if ('id' in movement) {
      if (movement.amountMinor <= cashMinor) coveredDeposits.add(movement);
      cashMinor = Math.max(0, cashMinor - movement.amountMinor);
    } else {
      cashMinor += movement.amountMinor;
    }
  }
  return coveredDeposits;
}
