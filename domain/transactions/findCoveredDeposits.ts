import { sortBy } from '../collections';
import type { DailyIncome } from '../tax/types';
import { sortForMatching } from './sortForMatching';
import type { Transaction } from './types';

/**
 * Maps each cash deposit to the part of it that `cashIncomes` already count: the cash recorded up to its date, less
 * earlier deposits.
 */
export function findCoveredDeposits(deposits: readonly Transaction[], cashIncomes: readonly DailyIncome[]) {
  const sortedDeposits = sortForMatching(deposits);
  // The sort is stable, so a day's income precedes its deposits.
  const movements = sortBy<DailyIncome | Transaction>([...cashIncomes, ...sortedDeposits], ({ date }) => date);
  const coveredAmounts = new Map<Transaction, number>();
  let cashMinor = 0;

  for (const movement of movements) {
    if (!('id' in movement)) {
      cashMinor += movement.amountMinor;
      continue;
    }
    const coveredMinor = Math.min(movement.amountMinor, cashMinor);
    // By overriding the own transfer, the user said that this is new revenue.
    const isOverridden = coveredMinor === movement.amountMinor && movement.klassManual && movement.klass === 'income';
    if (coveredMinor <= 0 || isOverridden) continue;
    coveredAmounts.set(movement, coveredMinor);
    cashMinor -= coveredMinor;
  }
  return coveredAmounts;
}

/** The part of a stored deposit that was left out of its income because recorded cash covers it. */
export function getCoveredAmount(transaction: Transaction): number {
  const { isCashDeposit, klass, manualTaxableMinor, amountMinor, feeMinor, vatMinor, taxableMinor } = transaction;
  if (!isCashDeposit || klass !== 'income' || manualTaxableMinor !== null || taxableMinor === null) return 0;
  return amountMinor + feeMinor - vatMinor - taxableMinor;
}
