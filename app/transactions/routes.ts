import type { TransactionFilter } from '@/domain/transactions/types';
import type { ScreenRegistry } from '../navigation/screenRegistry';
import { ManualEntryScreen } from './ManualEntryScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';
import { TransactionListScreen } from './TransactionListScreen';
import { TransactionScreen } from './TransactionScreen';

export type TransactionRoutes = {
  /** A fixed selection of rows, such as those behind an amount. */
  TransactionList: { title: string; filter: TransactionFilter };
  Transaction: { transactionId: number };
  ReviewQueue: undefined;
  /** Adds a row by hand, or edits the one named by `transactionId`. */
  ManualEntry: { klass: 'income' | 'expense'; transactionId?: number };
};

export const transactionScreens: ScreenRegistry<TransactionRoutes> = {
  TransactionList: { component: TransactionListScreen },
  Transaction: { component: TransactionScreen },
  ReviewQueue: { component: ReviewQueueScreen },
  ManualEntry: { component: ManualEntryScreen },
};
