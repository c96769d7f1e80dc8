import { HOME_CURRENCY } from '../money';
import { getAccountKind } from './accountKinds';
import type { Subject } from './findSubject';
import type { OwnerEvidence } from './identifyOwner';
import { createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import type { ClassifiableRow } from './types';
import { EXCHANGE_WORDS } from './vocabulary';

const ACTION_PATTERN = createPhrasePattern(EXCHANGE_WORDS.actions);
const CURRENCY_PATTERN = createPhrasePattern(EXCHANGE_WORDS.currencies);

/** Only a bank exchanges currency, so the same words from any other counterparty describe something else. */
export function isExchange(
  row: ClassifiableRow,
  { party, purpose, isCaption }: RowText,
  subject: Subject | undefined,
  ownerEvidence: OwnerEvidence | undefined,
): boolean {
  if (subject) {
    if (subject.kind !== 'exchange') return false;
    const isFromBankAccount = getAccountKind(row.counterpartyIban) === 'bankInternal';
    return party.isBank || isFromBankAccount || ownerEvidence !== undefined || (isCaption && subject.isLeading);
  }
  // A SWIFT receipt can name a correspondent bank as its payer and mention both a sale and a currency.
  const isForeignCredit = row.currency !== HOME_CURRENCY && row.amountMinor > 0;
  if (isForeignCredit || !(party.isBank || ownerEvidence)) return false;
  return ACTION_PATTERN.test(purpose) && CURRENCY_PATTERN.test(purpose);
}
