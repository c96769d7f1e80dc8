export const EXPENSE_CATEGORIES = [
  'goods',
  'services',
  'rent',
  'salary',
  'software',
  'equipment',
  'marketing',
  'transport',
  'utilities',
  'communication',
  'bankFees',
  'education',
  'food',
  'other',
] as const;

export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
