import { HOME_CURRENCY } from '../money';
import { isTreasuryIban } from '../payments/getBudgetCode';
import { foldText } from '../text';
import { getAccountKind } from './accountKinds';
import { findSubject, type Subject } from './findSubject';
import { hasTaxCounterparty } from './hasTaxCounterparty';
import { identifyOwner, isOwnAccount, type OwnerEvidence } from './identifyOwner';
import { isExchange } from './isExchange';
import { createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import { isReversal } from './reversals';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';
import {
  AMBIGUOUS_PHRASES,
  CANCELLATION_CAPTION_PHRASES,
  CASH_DEPOSIT_PHRASES,
  CREDIT_PURCHASE_PHRASES,
  EXCHANGE_WORDS,
  EXPLAINED_REFUND_PHRASES,
  FOREIGN_RECEIPT_PHRASES,
  GOAL_PHRASES,
  INTEREST_PHRASES,
  OWN_SALE_PHRASES,
  PURCHASE_OBJECT_PHRASES,
  SALE_PHRASES,
  TAX_REFUND_PHRASES,
  TRADE_PHRASES,
} from './vocabulary';

const AMBIGUOUS_PATTERN = createPhrasePattern(AMBIGUOUS_PHRASES);
const CANCELLATION_CAPTION_PATTERN = createPhrasePattern(CANCELLATION_CAPTION_PHRASES);
const CASH_DEPOSIT_PATTERN = createPhrasePattern(CASH_DEPOSIT_PHRASES);
const CREDIT_PURCHASE_PATTERN = createPhrasePattern(CREDIT_PURCHASE_PHRASES);
const EXCHANGE_DETAIL_PATTERN = createPhrasePattern(EXCHANGE_WORDS.details);
const EXPLAINED_REFUND_PATTERN = createPhrasePattern(EXPLAINED_REFUND_PHRASES);
const FOREIGN_RECEIPT_PATTERN = createPhrasePattern(FOREIGN_RECEIPT_PHRASES);
const GOAL_PATTERN = createPhrasePattern(GOAL_PHRASES);
const INTEREST_PATTERN = createPhrasePattern(INTEREST_PHRASES);
const OWN_SALE_PATTERN = createPhrasePattern(OWN_SALE_PHRASES);
const PURCHASE_OBJECT_PATTERN = createPhrasePattern(PURCHASE_OBJECT_PHRASES);
const SALE_PATTERN = createPhrasePattern(SALE_PHRASES);
const TAX_REFUND_PATTERN = createPhrasePattern(TAX_REFUND_PHRASES);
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

const classifyTreasuryRefund: CreditRule = ({ row, text, subject }) => {
  // The tax service and the Treasury also buy goods and services.
  if (subject?.kind === 'sale') return undefined;
  // The purpose is left out: an accountant's clients name taxes in theirs.
  if (!hasTaxCounterparty(row, '')) return undefined;
  if (text.description && !isTreasuryIban(row.counterpartyIban ?? '') && !TAX_REFUND_PATTERN.test(text.purpose)) {
    return { klass: 'income', reason: 'ambiguousWording', needsReview: true };
  }
  return { klass: 'refund', reason: 'treasuryRefund', needsReview: subject?.kind !== 'refund' };
};

const classifyExchange: CreditRule = ({ row, text, subject, ownerEvidence }) => {
  if (isExchange(row, text, subject, ownerEvidence)) {
    const needsReview = subject?.kind === 'exchange' && !subject.isLeading;
    return { klass: 'exchange', reason: 'exchangeWording', needsReview };
  }
  if (subject?.kind !== 'exchange' || !subject.isLeading || row.currency !== HOME_CURRENCY) return undefined;
  // A counterparty that is no company may be one of the bank's internal accounts, which have arbitrary names.
  const mayBeBank = !text.party.isCompany && getAccountKind(row.counterpartyIban) !== 'client';
  if (!mayBeBank || !EXCHANGE_DETAIL_PATTERN.test(text.purpose)) return undefined;
  return { klass: 'exchange', reason: 'exchangeWording', needsReview: true };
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
  if (isOwnAccount(row, ownerEvidence)) {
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
  if (TRADE_PATTERN.test(text.purpose) || PURCHASE_OBJECT_PATTERN.test(text.purpose)) return undefined;
  return { klass: 'ownTransfer', reason: 'ownAccountWording', needsReview: false };
};

const classifyLoan: CreditRule = ({ text: { purpose }, subject }) => {
  if (subject?.kind !== 'loan' || !subject.isLeading || CREDIT_PURCHASE_PATTERN.test(purpose)) return undefined;
  // A lender that pays for goods which a customer bought on credit cites the customer's credit contract. In any other
  // loan, the goods that it will be spent on are no sale.
  const isGoalIgnored = !purpose.includes('кред');
  if (TRADE_PATTERN.test(isGoalIgnored ? purpose.slice(0, GOAL_PATTERN.find(purpose)?.index) : purpose))
    return undefined;
  const needsReview = PURCHASE_OBJECT_PATTERN.test(purpose) || TRADE_PATTERN.test(purpose);
  return { klass: 'loan', reason: 'loanWording', needsReview };
};

const classifyNonTaxable: CreditRule = ({ text, subject }) => {
  if (subject?.kind !== 'nonTaxable' || !(subject.isLeading || text.party.isBank)) return undefined;
  if (TRADE_PATTERN.test(text.purpose)) return undefined;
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

/** A client can type the same word, but only a bank's caption repeats the counterparty's name. */
const classifyCancellationCaption: CreditRule = ({ row, text, subject }) => {
  if (subject?.kind !== 'refund' || CANCELLATION_CAPTION_PATTERN.find(text.purpose)?.index !== 0) return undefined;
  const namesSale = SALE_PATTERN.test(text.purpose);
  if (text.description.includes(text.party.foldedText)) {
    return { klass: 'refund', reason: 'refundWording', needsReview: namesSale || !text.description.includes(' ') };
  }
  if (AMBIGUOUS_PATTERN.test(text.purpose)) return undefined;
  return namesSale || getAccountKind(row.counterpartyIban) === 'client'
    ? { klass: 'income', reason: 'ambiguousWording', needsReview: true }
    : { klass: 'refund', reason: 'refundWording', needsReview: true };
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
  classifyLoan,
  classifyNonTaxable,
  classifyReversal,
  classifyCancellationCaption,
  classifyRefundWording,
  classifyDoubtfulIncome,
];

/** A credit that no rule claims is income: understated income is fined, while overstated income can be corrected. */
export function classifyCredit(row: ClassifiableRow, text: RowText, context: ClassificationContext): Classification {
  const subject = findSubject(row, text);
  const credit = { row, text, context, subject, ownerEvidence: identifyOwner(row, text.party, context.owner) };
  for (const applyRule of CREDIT_RULES) {
    const classification = applyRule(credit);
    if (classification) return classification;
  }
  return { klass: 'income', reason: 'defaultCredit', needsReview: false };
}
