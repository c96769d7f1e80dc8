import { findSubject } from './findSubject';
import { identifyOwner } from './identifyOwner';
import type { RowText } from './readRowText';
import { hasTaxCounterparty } from './hasTaxCounterparty';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';

function findDebitClass(
  row: ClassifiableRow,
  text: RowText,
  { owner }: ClassificationContext,
): Omit<Classification, 'needsReview'> {
  if (hasTaxCounterparty(row)) return { klass: 'taxPayment', reason: 'taxRecipient' };

  const subject = findSubject(row, text.purpose);
  if (subject?.kind === 'exchange') return { klass: 'exchange', reason: 'exchangeWording' };
  // A bank books a loan on an account in the borrower's own name.
  if (subject?.kind === 'loan' && subject.isLeading) return { klass: 'loan', reason: 'loanWording' };

  const ownerEvidence = identifyOwner(row, text.party, owner);
  if (ownerEvidence && ownerEvidence !== 'possibleNamesake') return { klass: 'ownTransfer', reason: ownerEvidence };

  if (subject?.kind === 'ownAccount' && (text.isCaption || text.party.isBank)) {
    return { klass: 'ownTransfer', reason: 'ownAccountWording' };
  }
  if (subject?.kind === 'loan') return { klass: 'loan', reason: 'loanWording' };
  if (subject?.kind === 'refund') return { klass: 'refund', reason: 'refundWording' };
  return { klass: 'expense', reason: 'defaultDebit' };
}

/** No debit needs review for its class: only a refund that is matched to a receipt changes income. */
export function classifyDebit(row: ClassifiableRow, text: RowText, context: ClassificationContext): Classification {
  const { klass, reason } = findDebitClass(row, text, context);
  return { klass, reason, needsReview: false };
}
