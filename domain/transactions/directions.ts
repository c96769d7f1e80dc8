import type { TransactionClass } from './types';

export type Direction = 'credit' | 'debit';

/** The classes that a row of each direction can have, the usual one first. */
export const CLASSES_BY_DIRECTION: Record<Direction, readonly TransactionClass[]> = {
  credit: ['income', 'ownTransfer', 'exchange', 'refund', 'loan', 'nonTaxable'],
  debit: ['expense', 'ownTransfer', 'exchange', 'refund', 'loan', 'taxPayment'],
};

export function getDirection({ amountMinor }: { amountMinor: number }): Direction {
  return amountMinor > 0 ? 'credit' : 'debit';
}

/** True for income and for a refund to a client, the two kinds of row that have a taxable amount. */
export function canAffectIncome({ klass, amountMinor }: { klass: TransactionClass; amountMinor: number }): boolean {
  return klass === 'income' || (klass === 'refund' && amountMinor < 0);
}
