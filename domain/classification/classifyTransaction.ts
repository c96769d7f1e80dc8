import { getAccountKind } from './accountKinds';
import { classifyCredit } from './classifyCredit';
import { classifyDebit } from './classifyDebit';
import { readRowText, type RowText } from './readRowText';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';

/** A client can carry over the balance of an advance in the same words, but without the bank's `#`. */
function isCarriedBalance({ description, party }: RowText): boolean {
  if (description.startsWith('#перенесення залишку')) return true;
  return description.startsWith('перенесення залишку') && (party.isBank || !party.foldedText);
}

/** Decides a row's class from its own fields and `context`. A caller that has read the row's `text` may pass it. */
export function classifyTransaction(
  row: ClassifiableRow,
  context: ClassificationContext,
  text = readRowText(row),
): Classification {
  if (getAccountKind(row.accountIban) === 'distribution') {
    return { klass: 'ownTransfer', reason: 'distributionAccount', needsReview: false };
  }
  if (isCarriedBalance(text)) {
    return { klass: 'ownTransfer', reason: 'carriedBalance', needsReview: false };
  }
  return row.amountMinor > 0 ? classifyCredit(row, text, context) : classifyDebit(row, text, context);
}
