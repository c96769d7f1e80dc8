// Regular expression sources and arithmetic for the amounts and percentages that a folded purpose states.
import { LETTERS } from '../classification/words';
import { memoize } from '../memoize';
import { multiplyAmount } from '../money';
import { parseAmountText } from '../statements/parseAmountText';

export const BASIS_POINTS_IN_WHOLE = 10_000;

export const WORD_START = `(?<![${LETTERS}])`;
export const WORD_ENDING = `[${LETTERS}]*`;
export const PUNCTUATION = '[ .,:=/()–—-]{0,6}';
export const PERCENT = '(\\d{1,2}(?:[.,]\\d{1,2})?) ?%';
/** The words that may stand between a label and its amount, as in `комісія банку становить 13 грн`. */
export const QUALIFIERS = `(?:(?:бан|bank|еквайр|платіжн|систем|за переказ|за операц|станов|склада|утрим|сум|розмір|грн|uah|usd|eur|[ву] )${WORD_ENDING}${PUNCTUATION}){0,4}`;

const FRACTION = '(?:[.,]\\d{1,2}|-\\d{2}| ?грн\\.? ?\\d{2}(?= ?коп))';
/** Not the start of a date, a percentage or a longer number. */
export const AMOUNT = `((?:\\d{1,3}(?: \\d{3})+|\\d+)${FRACTION}?)(?![.,/-]?\\d| ?%)`;

/** Parses a match of `AMOUNT`: `166.67`, `166-67` or `166 грн 67`. */
export function parseStatedAmount(amountText: string | undefined): number | undefined {
  return amountText ? parseAmountText(amountText.replace(/-| ?грн\.? ?/, '.')) : undefined;
}

export const toBasisPoints = memoize((percent: string | number) =>
  multiplyAmount(100, String(percent).replace(',', '.')),
);
