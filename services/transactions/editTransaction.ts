import type { Database } from '@/db/database';
import { selectTransaction, updateTransaction } from '@/db/transactions';
import { AppError } from '@/domain/errors';
import { CLASSES_BY_DIRECTION, getDirection } from '@/domain/transactions/directions';
import type { ExpenseCategory } from '@/domain/transactions/expenseCategories';
import type { Transaction, TransactionClass } from '@/domain/transactions/types';
import { trackEvent } from '../analytics/trackEvent';
import type { AppDependencies } from '../dependencies';
import { writeProfileData } from '../profiles/writeProfileData';
import { rederiveTransactions } from './reconcileTransactions';

export type TransactionRef = Pick<Transaction, 'id' | 'profileId'>;

/** A sync or an undone import can remove a row while its screen is open. */
export function requireTransaction(database: Database, { id, profileId }: TransactionRef): Transaction {
  const transaction = selectTransaction(database, profileId, id);
  if (!transaction) throw new AppError('transactions.errors.notFound', `requireTransaction: no row with id=${id}`);
  return transaction;
}

/** Applies `getChanges` to the stored row, then updates everything that is derived from it. */
export function editTransaction(
  dependencies: AppDependencies,
  ref: TransactionRef,
  getChanges: (stored: Transaction) => Partial<Transaction>,
): void {
  writeProfileData(dependencies, ref.profileId, (database) => {
    updateTransaction(database, ref.id, getChanges(requireTransaction(database, ref)));
    rederiveTransactions(database, ref.profileId, [ref.id]);
  });
}

/** Setting the class that the row already has confirms it and ends its review. */
export function setTransactionClass(dependencies: AppDependencies, ref: TransactionRef, klass: TransactionClass): void {
  editTransaction(dependencies, ref, (stored) => {
    const direction = getDirection(stored);
    if (!CLASSES_BY_DIRECTION[direction].includes(klass)) {
      throw new RangeError(`setTransactionClass: klass=${klass} is not valid for a ${direction}`);
    }
    if (klass === stored.klass) return { klassManual: true };
    return { klass, klassManual: true, categoryManual: false, manualTaxableMinor: null };
  });
  trackEvent(dependencies, 'transactionClassified');
}

export function resetTransactionClass(dependencies: AppDependencies, ref: TransactionRef): void {
  editTransaction(dependencies, ref, () => ({ klassManual: false, manualTaxableMinor: null }));
}

export function setExpenseCategory(
  dependencies: AppDependencies,
  ref: TransactionRef,
  category: ExpenseCategory,
): void {
  editTransaction(dependencies, ref, () => ({ category, categoryManual: true }));
}

/** `amountMinor` is unsigned: the income of a receipt, or the deduction of a refund. Typing it confirms the class. */
export function setTaxableAmount(dependencies: AppDependencies, ref: TransactionRef, amountMinor: number): void {
  editTransaction(dependencies, ref, (stored) => ({
    klassManual: true,
    manualTaxableMinor: getDirection(stored) === 'credit' ? amountMinor : -amountMinor,
  }));
}

export function resetTaxableAmount(dependencies: AppDependencies, ref: TransactionRef): void {
  editTransaction(dependencies, ref, () => ({ manualTaxableMinor: null }));
}

export function setManualRate(dependencies: AppDependencies, ref: TransactionRef, rate: string): void {
  editTransaction(dependencies, ref, () => ({ rateUsed: rate, rateDate: null }));
}
