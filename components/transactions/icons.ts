import type { ExpenseCategory } from '@/domain/transactions/expenseCategories';
import type { TransactionClass } from '@/domain/transactions/types';
import type { IconName } from '../ui/Icon';

export const CLASS_ICONS: Record<TransactionClass, IconName> = {
  income: 'arrow-down-left',
  ownTransfer: 'repeat',
  exchange: 'dollar-sign',
  refund: 'corner-up-left',
  loan: 'clock',
  expense: 'arrow-up-right',
  taxPayment: 'percent',
  nonTaxable: 'gift',
};

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  goods: 'package',
  services: 'briefcase',
  rent: 'home',
  salary: 'users',
  software: 'cloud',
  equipment: 'monitor',
  marketing: 'target',
  transport: 'truck',
  utilities: 'zap',
  communication: 'wifi',
  bankFees: 'credit-card',
  education: 'book-open',
  food: 'coffee',
  other: 'arrow-up-right',
};
