import { createPhrasePattern } from '../classification/phrasePatterns';
import type { RowText } from '../classification/readRowText';
import { multiplyAmount } from '../money';
import { isSettlement } from './findFee';
import {
  AMOUNT,
  BASIS_POINTS_IN_WHOLE,
  parseStatedAmount,
  PERCENT,
  PUNCTUATION,
  QUALIFIERS,
  toBasisPoints,
  WORD_ENDING,
  WORD_START,
} from './statedAmounts';

export const MAX_VAT_PERCENT = 20;

/** An invoice rounds VAT on each line, so its total can exceed the rate applied to the sum. */
const VAT_TOLERANCE_MINOR = 100;

const VAT_WORD = `(?:пдв|ндс|vat|подат${WORD_ENDING} на додану вартість)`;
const VAT_PATTERN = new RegExp(
  `${WORD_START}(?<!без )${VAT_WORD}${PUNCTUATION}(?:${PERCENT}${PUNCTUATION})?${QUALIFIERS}(?:${AMOUNT}(?! ?шт))?`,
  'g',
);
/** A legal rate with neither a percent sign nor a currency, as in `в т.ч. ПДВ 20`. */
const BARE_RATE_PATTERN = /(?:пдв|ндс) ?(?:20|14|7)(?![ .,-]?\d| ?%| ?грн)/;
const NO_VAT_PATTERN = createPhrasePattern(['(без|no|without) (податку )?(пдв|ндс|vat)|(пдв|ндс) не|не є платник*']);

function calculateIncludedVat(grossMinor: number, vatPercent: string | number): number {
  const basisPoints = toBasisPoints(vatPercent);
  return multiplyAmount(grossMinor, basisPoints, BASIS_POINTS_IN_WHOLE + basisPoints);
}

function findStatedVat(grossMinor: number, description: string): number | undefined {
  const maxVatMinor = calculateIncludedVat(grossMinor, MAX_VAT_PERCENT) + VAT_TOLERANCE_MINOR;
  for (const [, percentText, amountText] of description.replace(BARE_RATE_PATTERN, '$&%').matchAll(VAT_PATTERN)) {
    // A part payment can quote the VAT of the whole invoice, which the upper bound rejects.
    const candidates = [
      parseStatedAmount(amountText),
      percentText ? calculateIncludedVat(grossMinor, percentText) : undefined,
    ];
    const vatMinor = candidates.find((candidate) => candidate !== undefined && candidate <= maxVatMinor);
    if (vatMinor !== undefined) return vatMinor;
  }
  return NO_VAT_PATTERN.test(description) ? 0 : undefined;
}

/** The VAT within `grossMinor`, in the same currency: the stated one, else at `vatPercent`. Undefined when unknown. */
export function findVat(grossMinor: number, text: RowText, vatPercent?: string | null): number | undefined {
  // An acquirer does not know the VAT of the sales. Its «без ПДВ» or «у т.ч. ПДВ» describes its own service.
  const statedVatMinor = isSettlement(text) ? undefined : findStatedVat(grossMinor, text.description);
  return statedVatMinor ?? (vatPercent ? calculateIncludedVat(grossMinor, vatPercent) : undefined);
}
