import { isTreasuryIban } from '../payments/getBudgetCode';
import { getAccountKind } from './accountKinds';
import { findSubject } from './findSubject';
import { hasTaxCounterparty } from './hasTaxCounterparty';
import { identifyOwner, isOwnAccount } from './identifyOwner';
import { isExchange } from './isExchange';
import { createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';
import { OWN_FUNDS_PHRASES } from './vocabulary/ownTransfer';

const OWN_FUNDS_PATTERN = createPhrasePattern(OWN_FUNDS_PHRASES);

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
  if (mayBeOwner && (subject ? subject.kind === 'ownAccount' : OWN_FUNDS_PATTERN.test(text.purpose))) {
    return { klass: 'ownTransfer', reason: 'ownAccountWording' };
  }
  const isLoan = subject ? subject.kind === 'loan' : getAccountKind(row.counterpartyIban) === 'businessLoan';
  if (isLoan && text.party.isBank) return { klass: 'loan', reason: 'loanWording' };
  if (subject?.kind === 'refund' && (subject.isLeading || !text.party.isCompany)) {
    return { klass: 'refund', reason: 'refundWording' };
  }
  return { klass: 'expense', reason: 'defaultDebit' };
}

/** No debit needs review for its class: only a refund that is matched to a receipt changes income. */
export function classifyDebit(row: ClassifiableRow, text: RowText, context: ClassificationContext): Classification {
  const { klass, reason } = findDebitClass(row, text, context);
  return { klass, reason, needsReview: false };
}
