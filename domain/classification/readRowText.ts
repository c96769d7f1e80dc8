import { foldText, replaceLatinHomoglyphs } from '../text';
import { parsePartyName, type PartyName } from './parsePartyName';
import type { ClassifiableRow } from './types';

/** A card statement can name the payer in its caption alone. */
export const SENDER_CAPTION_PATTERN = /^(?:(?:В[іi]д|В[ІI]Д|От|From): |Від [А-ЯІЇЄҐ]).+/;
/** What remains of such a caption, before the payer's comment, once the name is removed. */
const SENDER_PREFIX_PATTERN = /^від: \.[. ]*/;

/** After a number, the sign is a percentage. */
const INTEREST_SIGN_PATTERN = /%(?<!\d ?%)%?/;
const CYRILLIC_PATTERN = /[а-я]/;
/** `foldText` keeps a word without any Cyrillic letter, such as `KAPTKY`. With `i`, this would match `iPay`. */
const HOMOGLYPH_WORD_PATTERN = /\b[abcehkmoptxy]{2,}\b/g;
const EXPENDITURE_CODE_PATTERN = /(?<!\d)(?:22|31)\d\d;/;
/** Most purposes have none of the characters that the patterns above need. */
const SIGN_OR_LATIN_PATTERN = /[%$€£;a-z]/;

function normalizePurpose(description: string): string {
  if (!SIGN_OR_LATIN_PATTERN.test(description)) return description;
  // Phrases consist of words, so the signs for interest and currency, and an expenditure code, are spelled out.
  const purpose = description
    .replace(INTEREST_SIGN_PATTERN, ' відсотки ')
    .replace(/[$€£]/, ' валюти ')
    .replace(EXPENDITURE_CODE_PATTERN, ' кекв ');
  return CYRILLIC_PATTERN.test(purpose) ? purpose.replace(HOMOGLYPH_WORD_PATTERN, replaceLatinHomoglyphs) : purpose;
}

/** Where the whole caption stands for the counterparty, only a merchant's Latin name can be told from the rest. */
function listCaptionNameWords({ foldedText, words }: PartyName): string[] {
  return CYRILLIC_PATTERN.test(foldedText) ? words.filter((word) => !CYRILLIC_PATTERN.test(word)) : [];
}

/** A row's text, folded once for all the rules that read it. */
export interface RowText {
  party: PartyName;
  description: string;
  /** The words of `party` that name the counterparty, as opposed to describing the payment. */
  nameWords: string[];
  /** The text that says what the payment is for. A company's name is never part of it. */
  purpose: string;
  /** The row has a single text, as card statements do, and names no separate counterparty. */
  isCaption: boolean;
}

export function readRowText(row: Pick<ClassifiableRow, 'counterparty' | 'description'>): RowText {
  const party = parsePartyName(row.counterparty || (SENDER_CAPTION_PATTERN.exec(row.description)?.[0] ?? ''));
  const description = foldText(row.description);
  const isCaption = !party.isCompany && (!description || description.startsWith(party.foldedText));
  // A bank can put the start of its caption in the counterparty field, so a caption keeps that text.
  const purpose = isCaption
    ? description || party.foldedText
    : description.replace(party.foldedText, '.').replace(SENDER_PREFIX_PATTERN, '');
  const nameWords = purpose === party.foldedText ? listCaptionNameWords(party) : party.words;
  return { party, description, nameWords, purpose: normalizePurpose(purpose), isCaption };
}
