import { HOME_CURRENCY } from '../money';
import { getAccountKind } from './accountKinds';
import { classifyExchange } from './exchangeRules';
import { classifyLoan } from './loanRules';
import { classifyNonTaxable } from './nonTaxableRules';
import { classifyOwnAccountCaption, classifyOwnTransfer } from './ownTransferRules';
import { createPhrasePattern } from './phrasePatterns';
import { DOUBTFUL_INCOME, readCredit, type CreditRule } from './readCredit';
import type { RowText } from './readRowText';
import {
  classifyCancellationCaption,
  classifyRefundWording,
  classifyReversal,
  classifyTreasuryRefund,
} from './refundRules';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';
import { AMBIGUOUS_PHRASES, CASH_DEPOSIT_PHRASES, TRADE_PHRASES } from './vocabulary/income';

const AMBIGUOUS_PATTERN = createPhrasePattern(AMBIGUOUS_PHRASES);
const CASH_DEPOSIT_PATTERN = createPhrasePattern(CASH_DEPOSIT_PHRASES);
const TRADE_PATTERN = createPhrasePattern(TRADE_PHRASES);

/** The bank often names the owner as the payer of this row, so it precedes the own-transfer rule. */
const classifyDistributedReceipt: CreditRule = ({ row }) => {
  if (row.currency === HOME_CURRENCY || getAccountKind(row.counterpartyIban) !== 'distribution') return undefined;
  return { klass: 'income', reason: 'fromDistributionAccount', needsReview: false };
};

const classifyCashDeposit: CreditRule = ({ row, text, context, ownerEvidence, subject }) => {
  if (row.currency !== HOME_CURRENCY || ownerEvidence === 'ownIban' || subject?.kind === 'loan') return undefined;
  if (!CASH_DEPOSIT_PATTERN.test(text.purpose)) return undefined;
  const needsReview = Boolean(context.recordsCashIncome) || !TRADE_PATTERN.test(text.purpose);
  return { klass: 'income', reason: 'cashDeposit', needsReview };
};

const classifyDoubtfulIncome: CreditRule = ({ text, subject, ownerEvidence }) => {
  if (ownerEvidence === 'possibleNamesake') return { klass: 'income', reason: 'possibleNamesake', needsReview: true };
  if (subject?.kind === 'sale' && subject.isLeading) return undefined;
  const isSale = subject?.kind === 'sale' || subject?.kind === 'fee';
  // A bank that credits money without naming a sale is seldom paying for one.
  const isAmbiguous = (!isSale && (subject || text.party.isBank)) || AMBIGUOUS_PATTERN.test(text.purpose);
  return isAmbiguous ? DOUBTFUL_INCOME : undefined;
};

/** Strongest evidence first. */
const CREDIT_RULES = [
  classifyDistributedReceipt,
  classifyNonTaxable,
  classifyTreasuryRefund,
  classifyExchange,
  classifyCashDeposit,
  classifyOwnTransfer,
  classifyOwnAccountCaption,
  classifyLoan,
  classifyReversal,
  classifyCancellationCaption,
  classifyRefundWording,
  classifyDoubtfulIncome,
];

/** A credit that no rule claims is income: understated income is fined, while overstated income can be corrected. */
export function classifyCredit(row: ClassifiableRow, text: RowText, context: ClassificationContext): Classification {
  const credit = readCredit(row, text, context);
  for (const applyRule of CREDIT_RULES) {
    const classification = applyRule(credit);
    if (classification) return classification;
  }
  return { klass: 'income', reason: 'defaultCredit', needsReview: false };
}
