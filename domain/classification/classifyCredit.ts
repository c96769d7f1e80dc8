import { HOME_CURRENCY } from '../money';
import { foldText } from '../text';
import { getAccountKind } from './accountKinds';
import { findSubject, type Subject } from './findSubject';
import { hasTaxCounterparty } from './hasTaxCounterparty';
import { identifyOwner, type OwnerEvidence } from './identifyOwner';
import { isExchange } from './isExchange';
import { createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import { isReversal } from './reversals';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';
import {
  AMBIGUOUS_PHRASES,
  CASH_DEPOSIT_PHRASES,
  EXPLAINED_REFUND_PHRASES,
  FOREIGN_RECEIPT_PHRASES,
  INTEREST_PHRASES,
  OWN_SALE_PHRASES,
  PURCHASE_OBJECT_PHRASES,
  REPAYABLE_AID_PHRASES,
  TRADE_PHRASES,
} from './vocabulary';

const AMBIGUOUS_PATTERN = createPhrasePattern(AMBIGUOUS_PHRASES);
const CASH_DEPOSIT_PATTERN = createPhrasePattern(CASH_DEPOSIT_PHRASES);
const EXPLAINED_REFUND_PATTERN = createPhrasePattern(EXPLAINED_REFUND_PHRASES);
const FOREIGN_RECEIPT_PATTERN = createPhrasePattern(FOREIGN_RECEIPT_PHRASES);
const INTEREST_PATTERN = createPhrasePattern(INTEREST_PHRASES);
const OWN_SALE_PATTERN = createPhrasePattern(OWN_SALE_PHRASES);
const PURCHASE_OBJECT_PATTERN = createPhrasePattern(PURCHASE_OBJECT_PHRASES);
const REPAYABLE_AID_PATTERN = createPhrasePattern(REPAYABLE_AID_PHRASES);
const TRADE_PATTERN = createPhrasePattern(TRADE_PHRASES);

interface Credit {
  row: ClassifiableRow;
  text: RowText;
  context: ClassificationContext;
  subject: Subject | undefined;
  ownerEvidence: OwnerEvidence | undefined;
}

type CreditRule = (credit: Credit) => Classification | undefined;

/** The bank often names the owner as the payer of this row, so it precedes the own-transfer rule. */
const classifyDistributedReceipt: CreditRule = ({ row }) => {
  if (row.currency === HOME_CURRENCY || getAccountKind(row.counterpartyIban) !== 'distribution') return undefined;
  return { klass: 'income', reason: 'fromDistributionAccount', needsReview: false };
};

const classifyTreasuryRefund: CreditRule = ({ row, subject }) => {
  // The tax service and the Treasury also buy goods and services.
  if (subject?.kind === 'sale') return undefined;
  // The purpose is left out: an accountant's clients name taxes in theirs.
  if (!hasTaxCounterparty(row, '')) return undefined;
  return { klass: 'refund', reason: 'treasuryRefund', needsReview: subject?.kind !== 'refund' };
};

const classifyExchange: CreditRule = ({ row, text, subject, ownerEvidence }) => {
  const isCertain = isExchange(row, text, subject, ownerEvidence);
  // A counterparty that is no company may be one of the bank's internal accounts, which have arbitrary names.
  const mayBeBank = !text.party.isCompany && getAccountKind(row.counterpartyIban) !== 'client';
  const isLikely = subject?.kind === 'exchange' && subject.isLeading && mayBeBank && row.currency === HOME_CURRENCY;
  return isCertain || isLikely ? { klass: 'exchange', reason: 'exchangeWording', needsReview: !isCertain } : undefined;
};

const classifyCashDeposit: CreditRule = ({ row, text, context, ownerEvidence, subject }) => {
  if (row.currency !== HOME_CURRENCY || ownerEvidence === 'ownIban' || subject?.kind === 'loan') return undefined;
  if (!CASH_DEPOSIT_PATTERN.test(text.purpose)) return undefined;
  const needsReview = Boolean(context.recordsCashIncome) || !TRADE_PATTERN.test(text.purpose);
  return { klass: 'income', reason: 'cashDeposit', needsReview };
};

const classifyOwnTransfer: CreditRule = ({ row, text, subject, ownerEvidence }) => {
  if (!ownerEvidence || ownerEvidence === 'possibleNamesake') return undefined;
  const isFromClientAccount = getAccountKind(row.counterpartyIban) === 'client';
  if (ownerEvidence === 'ownIban' || (ownerEvidence === 'ownTaxId' && isFromClientAccount)) {
    return { klass: 'ownTransfer', reason: ownerEvidence, needsReview: false };
  }
  // Banks post loans, interest, acquiring and SWIFT receipts from internal accounts in the recipient's own name.
  if (subject?.isLeading && (subject.kind === 'loan' || subject.kind === 'nonTaxable')) return undefined;
  const isForeignReceipt = subject?.kind !== 'ownAccount' && FOREIGN_RECEIPT_PATTERN.test(text.purpose);
  if (isForeignReceipt || (subject?.kind === 'sale' && TRADE_PATTERN.test(text.purpose))) {
    return { klass: 'income', reason: 'revenueUnderOwnName', needsReview: true };
  }
  if (row.currency !== HOME_CURRENCY && !isFromClientAccount && subject?.kind !== 'ownAccount') {
    return { klass: 'ownTransfer', reason: 'foreignCreditUnderOwnName', needsReview: true };
  }
  const needsReview = ownerEvidence === 'ownInitials' || subject?.kind === 'sale';
  return { klass: 'ownTransfer', reason: ownerEvidence, needsReview };
};

const classifyOwnAccountCaption: CreditRule = ({ text, subject }) => {
  if (subject?.kind !== 'ownAccount' || !subject.isLeading || !(text.isCaption || text.party.isBank)) return undefined;
  if (TRADE_PATTERN.test(text.purpose)) return undefined;
  return { klass: 'ownTransfer', reason: 'ownAccountWording', needsReview: false };
};

const classifyLoanOrNonTaxable: CreditRule = ({ text, subject }) => {
  if (subject?.kind !== 'loan' && subject?.kind !== 'nonTaxable') return undefined;
  if (!subject.isLeading && !text.party.isBank && !REPAYABLE_AID_PATTERN.test(text.purpose)) return undefined;
  // A bank that pays for goods which a customer bought on credit cites the customer's loan contract.
  if (TRADE_PATTERN.test(text.purpose)) return undefined;
  if (subject.kind === 'loan') {
    const needsReview = !subject.isLeading || PURCHASE_OBJECT_PATTERN.test(text.purpose);
    return { klass: 'loan', reason: 'loanWording', needsReview };
  }
  const isBankInterest = INTEREST_PATTERN.test(text.purpose) && (text.party.isBank || !text.party.isCompany);
  return { klass: 'nonTaxable', reason: 'nonTaxableWording', needsReview: !isBankInterest };
};

const classifyReversal: CreditRule = ({ row, text, context, subject }) => {
  const debit = context.history?.find((earlierRow) => isReversal(row, earlierRow));
  if (!debit) return undefined;
  // A returned payment repeats the debit's purpose; a sale to one's own supplier has a purpose of its own.
  if (subject?.kind === 'sale' && text.description !== foldText(debit.description)) {
    return { klass: 'income', reason: 'matchingDebitWithSaleWording', needsReview: true };
  }
  return { klass: 'refund', reason: 'matchingDebit', needsReview: subject?.kind !== 'refund' };
};

const classifyRefundWording: CreditRule = ({ text, subject }) => {
  if (subject?.kind !== 'refund') return undefined;
  const isExplained = EXPLAINED_REFUND_PATTERN.test(text.purpose);
  if (!subject.isLeading && !(isExplained && text.party.isBank)) return undefined;
  if (!isExplained && OWN_SALE_PATTERN.test(text.purpose)) return undefined;
  return { klass: 'refund', reason: 'refundWording', needsReview: !isExplained };
};

const classifyDoubtfulIncome: CreditRule = ({ text, subject, ownerEvidence }) => {
  if (ownerEvidence) return { klass: 'income', reason: 'possibleNamesake', needsReview: true };
  const isSale = subject?.kind === 'sale' || subject?.kind === 'fee';
  if (isSale && subject.isLeading) return undefined;
  // A bank that credits money without naming a sale is seldom paying for one.
  const isAmbiguous = (!isSale && (subject || text.party.isBank)) || AMBIGUOUS_PATTERN.test(text.purpose);
  return isAmbiguous ? { klass: 'income', reason: 'ambiguousWording', needsReview: true } : undefined;
};

/** Strongest evidence first. */
const CREDIT_RULES = [
  classifyDistributedReceipt,
  classifyTreasuryRefund,
  classifyExchange,
  classifyCashDeposit,
  classifyOwnTransfer,
  classifyOwnAccountCaption,
  classifyLoanOrNonTaxable,
  classifyReversal,
  classifyRefundWording,
  classifyDoubtfulIncome,
];

/** A credit that no rule claims is income: understated income is fined, while overstated income can be corrected. */
export function classifyCredit(row: ClassifiableRow, text: RowText, context: ClassificationContext): Classification {
  const subject = findSubject(row, text.purpose);
  const credit = { row, text, context, subject, ownerEvidence: identifyOwner(row, text.party, context.owner) };
  for (const applyRule of CREDIT_RULES) {
    const classification = applyRule(credit);
    if (classification) return classification;
  }
  return { klass: 'income', reason: 'defaultCredit', needsReview: false };
}
