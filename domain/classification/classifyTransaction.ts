import { getAccountKind } from './accountKinds';
import { classifyCredit } from './classifyCredit';
import { classifyDebit } from './classifyDebit';
import { readRowText } from './readRowText';
import type { ClassifiableRow, Classification, ClassificationContext } from './types';

/** A client can start a longer purpose with the same words, but not with the bank's `#`. */
const CARRIED_BALANCE_PATTERN = /^(?:#перенесення залишку|перенесення залишку$)/;

/** Decides a row's class from its own fields and `context`. A caller that has read the row's `text` may pass it. */
export function classifyTransaction(
  row: ClassifiableRow,
  context: ClassificationContext,
  text = readRowText(row),
): Classification {
  if (getAccountKind(row.accountIban) === 'distribution') {
    return { klass: 'ownTransfer', reason: 'distributionAccount', needsReview: false };
  }
  if (CARRIED_BALANCE_PATTERN.test(text.description)) {
    return { klass: 'ownTransfer', reason: 'carriedBalance', needsReview: false };
  }
  return row.amountMinor > 0 ? classifyCredit(row, text, context) : classifyDebit(row, text, context);
}
