import { HOME_CURRENCY } from '../money';
import { getAccountKind } from './accountKinds';
import type { Subject } from './findSubject';
import type { OwnerEvidence } from './identifyOwner';
import { createPhrasePattern } from './phrasePatterns';
import type { RowText } from './readRowText';
import type { ClassifiableRow } from './types';
import { EXCHANGE_ACCOUNT_PHRASES, EXCHANGE_WORDS } from './vocabulary';

const ACCOUNT_PATTERN = createPhrasePattern(EXCHANGE_ACCOUNT_PHRASES);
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
  const isForeign = row.currency !== HOME_CURRENCY;
  if ((isForeign && row.amountMinor > 0) || !(party.isBank || ownerEvidence)) return false;
  if (!party.isCompany && ACCOUNT_PATTERN.test(party.foldedText)) return true;
  return ACTION_PATTERN.test(purpose) && (isForeign || CURRENCY_PATTERN.test(purpose));
}
