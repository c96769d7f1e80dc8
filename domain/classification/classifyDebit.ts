import { isTreasuryIban } from '../payments/getBudgetCode';
import { getAccountKind } from './accountKinds';
import { findSubject, type Subject } from './findSubject';
import { hasTaxCounterparty } from './hasTaxCounterparty';
import { identifyOwner, isOwnAccount } from './identifyOwner';
import { isExchange } from './isExchange';
import { createPhraseFinder, createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';
import { FEE_PHRASES } from './vocabulary/banks';
import { LENDER_PHRASES, LOAN_PHRASES } from './vocabulary/loan';
import { OWN_FUNDS_PHRASES } from './vocabulary/ownTransfer';
import { CUSTOMER_REFUND_PHRASES, REFUND } from './vocabulary/refund';

const OWN_FUNDS_PATTERN = createPhrasePattern(OWN_FUNDS_PHRASES);
const LENDER_PATTERN = createPhrasePattern([...LENDER_PHRASES, 'кредит']);
const REFUND_PATTERN = createPhrasePattern([REFUND]);
/** Skips the goods, an order or an acquirer's marks, which can precede the words for a loan or a refund. */
const findDebitSubject = createPhraseFinder({
  loan: LOAN_PHRASES,
  refund: CUSTOMER_REFUND_PHRASES,
  charge: [...FEE_PHRASES, '[ос]плата|послуг*|страхуван*|обслуговуван*|доставк*|довідк*'],
});

function isLoan(row: ClassifiableRow, { party, purpose }: RowText, subject: Subject | undefined): boolean {
  if (!subject) return getAccountKind(row.counterpartyIban) === 'businessLoan';
  if (subject.kind === 'topic') return false;
  if (party.isBank || LENDER_PATTERN.test(party.foldedText)) return findDebitSubject(purpose)?.kind === 'loan';
  return subject.kind === 'loan' && !party.isCompany;
}

function isRefund({ party, purpose }: RowText, subject: Subject | undefined): boolean {
  if (subject?.kind === 'refund' && (subject.isLeading || !party.isCompany)) return true;
  const match = findDebitSubject(purpose);
  // An acquirer debits either its fee or a customer's refund.
  return match ? match.kind === 'refund' : (party.isPaymentProcessor || party.isBank) && REFUND_PATTERN.test(purpose);
}

function findDebitClass(
  row: ClassifiableRow,
  text: RowText,
  { owner }: ClassificationContext,
): Omit<Classification, 'needsReview'> {
  if (hasTaxCounterparty(row)) return { klass: 'taxPayment', reason: 'taxRecipient' };

  const subject = findSubject(row, text);
  const ownerEvidence = identifyOwner(row, text.party, owner);
  // A Treasury account can have any name, even the owner's (a VAT payer's electronic account), or belong to a seller.
  if (isTreasuryIban(row.counterpartyIban ?? '') && (ownerEvidence || subject?.kind !== 'sale')) {
    return { klass: 'taxPayment', reason: 'taxRecipient' };
  }
  if (isExchange(row, text, subject, ownerEvidence)) return { klass: 'exchange', reason: 'exchangeWording' };
  // A bank books a loan on an account in the borrower's own name.
  if (subject?.kind === 'loan' && subject.isLeading && !isOwnAccount(row, ownerEvidence)) {
    return { klass: 'loan', reason: 'loanWording' };
  }
  if (ownerEvidence && ownerEvidence !== 'possibleNamesake') return { klass: 'ownTransfer', reason: ownerEvidence };

  const mayBeOwner = text.isCaption || text.party.isBank || ownerEvidence === 'possibleNamesake';
  const isUnidentified = !text.party.isCompany && !row.counterpartyTaxId && !row.counterpartyIban;
  const namesOwnAccount = subject?.kind === 'ownAccount' && (mayBeOwner || isUnidentified);
  if (namesOwnAccount || (mayBeOwner && !subject && OWN_FUNDS_PATTERN.test(text.purpose))) {
    return { klass: 'ownTransfer', reason: 'ownAccountWording' };
  }
  if (isLoan(row, text, subject)) return { klass: 'loan', reason: 'loanWording' };
  if (isRefund(text, subject)) return { klass: 'refund', reason: 'refundWording' };
  return { klass: 'expense', reason: 'defaultDebit' };
}

/** No debit needs review for its class: only a refund that is matched to a receipt changes income. */
export function classifyDebit(row: ClassifiableRow, text: RowText, context: ClassificationContext): Classification {
  const { klass, reason } = findDebitClass(row, text, context);
  return { klass, reason, needsReview: false };
}
