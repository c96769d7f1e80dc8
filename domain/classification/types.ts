import type { IsoDate } from '../dates';
import type { TransactionClass, TransactionFacts } from '../transactions/types';

/** The evidence that decided a row's class. Each has a sentence under `transactions.reasons`. */
export type ClassificationReason =
  | 'manual'
  | 'counterpartyRule'
  | 'cashEntry'
  | 'registerReceipt'
  | 'distributionAccount'
  | 'fromDistributionAccount'
  | 'carriedBalance'
  | 'ownIban'
  | 'ownTaxId'
  | 'ownName'
  | 'ownInitials'
  | 'ownAccountWording'
  | 'possibleNamesake'
  | 'revenueUnderOwnName'
  | 'foreignCreditUnderOwnName'
  | 'exchangeWording'
  | 'matchingDebit'
  | 'matchingDebitWithSaleWording'
  | 'refundWording'
  | 'treasuryRefund'
  | 'loanWording'
  | 'nonTaxableWording'
  | 'taxRecipient'
  | 'cashDeposit'
  | 'recordedCashDeposit'
  | 'partlyRecordedCashDeposit'
  | 'ambiguousWording'
  | 'defaultCredit'
  | 'defaultDebit';

export interface Classification {
  klass: TransactionClass;
  reason: ClassificationReason;
  /** The evidence is weak, and a wrong class would change taxable income. */
  needsReview: boolean;
}

/** Without `date`, the row is not compared with history. */
export type ClassifiableRow = Omit<TransactionFacts, 'date'> & { date?: IsoDate };

export interface Owner {
  name: string;
  taxId: string;
  ibans: readonly string[];
}

export interface ClassificationContext {
  owner: Owner;
  /** Other rows of the profile, among which a credit may find the debit that it reverses. */
  history?: readonly TransactionFacts[];
  /** Cash income is entered by hand or comes from the register, so a cash deposit may be counted already. */
  recordsCashIncome?: boolean;
}
