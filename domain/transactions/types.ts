import type { ClassificationReason } from '../classification/types';
import type { DateRange, IsoDate } from '../dates';
import type { ExpenseCategory } from './expenseCategories';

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

/** A `StatementRow`, either as it arrived or as the database returns it, with null for an absent field. */
export type TransactionFacts = {
  [Field in keyof StatementRow]: undefined extends StatementRow[Field]
    ? StatementRow[Field] | null
    : StatementRow[Field];
};

/** Why a row's taxable amount may be wrong, or needs action outside the app. */
export type AmountIssue = 'feeNotStated' | 'vatNotStated' | 'refundUnmatched' | 'refundOfEarlierPeriod';

/** What the user set on one row. Nothing automatic overwrites it. */
interface ManualChoices {
  klassManual: boolean;
  categoryManual: boolean;
  manualTaxableMinor: number | null;
}

/** The stored results of `deriveTransaction`. Amounts are in hryvnia minor units. */
export interface DerivedFields {
  counterpartyKey: string | null;
  klass: TransactionClass;
  reason: ClassificationReason;
  needsReview: boolean;
  /** Cash was paid into the account, whatever class the row has. */
  isCashDeposit: boolean;
  /** Set for every expense, and for no other class unless the user chose it. */
  category: ExpenseCategory | null;
  /** Signed. Null while the exchange rate is missing. */
  amountUahMinor: number | null;
  /** The acquiring fee that was added back to income. */
  feeMinor: number;
  /** The VAT that was taken out of income. */
  vatMinor: number;
  /**
   * What the row adds to taxable income: negative for a deductible refund to a client, 0 for a row that is not
   * income, and null for income whose exchange rate is missing. Income is the sum of this field.
   */
  taxableMinor: number | null;
  amountIssue: AmountIssue | null;
  /** The debit that this credit reverses, or the receipt that this refund returns. */
  matchedTransactionId: number | null;
}

export interface Transaction extends Required<TransactionFacts>, ManualChoices, DerivedFields {
  id: number;
  profileId: string;
  sourceId: string;
  /** The id that a bank or a cash source gave the row. A file gives none, so its rows share one that names the import. */
  externalId: string;
  /** The money did not pass through a bank account: the row was entered by hand or by the register. */
  isCash: boolean;
  rateUsed: string | null;
  /** The day whose official rate is `rateUsed`. Null when the user typed the rate. */
  rateDate: IsoDate | null;
}

/** A new statement row, or a stored one with the user's choices. */
export type DerivableRow = TransactionFacts & Partial<Transaction>;

/** Every present field must match. */
export interface TransactionFilter {
  range?: DateRange;
  klass?: TransactionClass;
  category?: ExpenseCategory;
  isCash?: boolean;
  /** Rows that change taxable income, or will once their exchange rate is known. */
  affectsIncome?: boolean;
  hasMissingRate?: boolean;
  needsReview?: boolean;
  searchText?: string;
}
