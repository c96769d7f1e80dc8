import { memoize } from '../memoize';
import { isValidTaxId } from '../identifiers';
import { parsePartyName } from './parsePartyName';
import type { ClassifiableRow } from './types';

const isPersonalTaxId = memoize(isValidTaxId);

/** Equal for spellings that differ only in case, quotes, legal form or word order. Empty for an empty name. */
const getNameKey = memoize((name: string) => {
  const { words, foldedText } = parsePartyName(name);
  // `foldText` keeps a Latin `i` that stands alone, as in `Зразок i партнери`.
  const sortedWords = words.map((word) => (word === 'i' ? 'і' : word)).sort();
  return [...sortedWords, ...(foldedText.match(/\d+/g) ?? [])].join(' ');
});

/**
 * Identifies a counterparty across rows; null when the row names none. A company goes by its name and not its code,
 * because a bank posts acquiring, currency sales and fees under one code.
 */
export function getCounterpartyKey({ counterparty, counterpartyTaxId, counterpartyIban }: ClassifiableRow) {
  if (counterpartyTaxId && isPersonalTaxId(counterpartyTaxId)) return counterpartyTaxId;
  return getNameKey(counterparty) || counterpartyIban || null;
}
