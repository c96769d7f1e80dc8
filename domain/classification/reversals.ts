import { groupBy } from '../collections';
import { countDaysBetween } from '../dates';
import { sortForMatching } from '../transactions/sortForMatching';
import type { TransactionFacts } from '../transactions/types';
import { getCounterpartyKey } from './getCounterpartyKey';
import type { ClassifiableRow } from './types';

/** After this many days an equal amount is more likely a coincidence than a reversal. */
const MAX_REVERSAL_DAY_COUNT = 90;

export function isReversal(credit: ClassifiableRow, debit: TransactionFacts): boolean {
  if (credit.amountMinor <= 0 || credit.amountMinor !== -debit.amountMinor) return false;
  if (credit.currency !== debit.currency || !credit.date || credit.date < debit.date) return false;
  const counterpartyKey = getCounterpartyKey(credit);
  return (
    counterpartyKey !== null &&
    counterpartyKey === getCounterpartyKey(debit) &&
    countDaysBetween(debit.date, credit.date) <= MAX_REVERSAL_DAY_COUNT
  );
}

/** Maps each credit to the latest earlier debit that it reverses. A debit is reversed at most once. */
export function matchReversals<Row extends TransactionFacts & { id: number }>(rows: readonly Row[]) {
  const debitsByCredit = new Map<Row, Row>();
  const groups = groupBy(
    sortForMatching(rows),
    (row) => `${getCounterpartyKey(row)}|${row.currency}|${Math.abs(row.amountMinor)}`,
  );

  for (const group of groups.values()) {
    const openDebits: Row[] = [];
    for (const row of group) {
      const latestDebit = openDebits.at(-1);
      if (row.amountMinor < 0) {
        openDebits.push(row);
      } else if (latestDebit && isReversal(row, latestDebit)) {
        debitsByCredit.set(row, latestDebit);
        openDebits.pop();
      }
    }
  }
  return debitsByCredit;
}
