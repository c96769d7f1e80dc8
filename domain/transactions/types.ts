import type { DateRange, IsoDate } from '../dates';

export const TRANSACTION_CLASSES = [
  'income',
  'ownTransfer',
  'exchange',
  'refund',
  'loan',
  'expense',
  'taxPayment',
  'nonTaxable',
] as const;

export type TransactionClass = (typeof TRANSACTION_CLASSES)[number];

/** One operation as a bank or a statement file reports it. */
export interface StatementRow {
  date: IsoDate;
  /** Signed, in the account currency: a credit is positive. */
  amountMinor: number;
  currency: string;
  counterparty: string;
  description: string;
  counterpartyTaxId?: string;
  counterpartyIban?: string;
  /** The owner's account that the row belongs to. */
  accountIban?: string;
  /** Merchant category code of a card payment. */
  mcc?: number;
  /** Budget classification code, where the bank reports it apart from the description. */
  budgetCode?: string;
}

/** Every present field must match. */
export interface TransactionFilter {
  range?: DateRange;
  klass?: TransactionClass;
  category?: string;
  /** Rows that change taxable income, or will once their exchange rate is known. */
  affectsIncome?: boolean;
  hasMissingRate?: boolean;
  needsReview?: boolean;
  searchText?: string;
}
