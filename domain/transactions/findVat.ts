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
} from './statedAmounts';

export const MAX_VAT_PERCENT = 20;

/** An invoice rounds VAT on each line, so its total can exceed the rate applied to the sum. */
const VAT_TOLERANCE_MINOR = 100;

const VAT_LABEL_PATTERN = createPhrasePattern(['(?<!без\\s)(пдв|ндс|vat|подат* на додану вартість)']);
const VAT_VALUE_PATTERN = new RegExp(`^${PUNCTUATION}(?:${PERCENT}${PUNCTUATION})?${QUALIFIERS}(?:${AMOUNT}(?! ?шт))?`);
/** A legal rate with neither a percent sign nor a currency, as in `в т.ч. ПДВ 20`. */
const BARE_RATE_PATTERN = /^ ?(?:20|14|7)(?![ .,-]?\d| ?%| ?грн)/;
const NO_VAT_PATTERN = createPhrasePattern(['(без|no|without) (податку )?(пдв|ндс|vat)|(пдв|ндс) не|не є платник*']);

function calculateIncludedVat(grossMinor: number, vatPercent: string | number): number {
  const basisPoints = toBasisPoints(vatPercent);
  return multiplyAmount(grossMinor, basisPoints, BASIS_POINTS_IN_WHOLE + basisPoints);
}

/** Reads the amount or the rate at the start of `valueText`, which follows a VAT label. */
function readVatValue(grossMinor: number, valueText: string): number | undefined {
  const [, percentText, amountText] = VAT_VALUE_PATTERN.exec(valueText.replace(BARE_RATE_PATTERN, '$&%')) ?? [];
  // A part payment can quote the VAT of the whole invoice, which the upper bound rejects.
  const maxVatMinor = calculateIncludedVat(grossMinor, MAX_VAT_PERCENT) + VAT_TOLERANCE_MINOR;
  const candidates = [
    parseStatedAmount(amountText),
    percentText ? calculateIncludedVat(grossMinor, percentText) : undefined,
  ];
  return candidates.find((candidate) => candidate !== undefined && candidate <= maxVatMinor);
}

function findStatedVat(grossMinor: number, description: string): number | undefined {
  let label = VAT_LABEL_PATTERN.find(description);
  while (label) {
    const vatMinor = readVatValue(grossMinor, description.slice(label.endIndex));
    if (vatMinor !== undefined) return vatMinor;
    label = VAT_LABEL_PATTERN.find(description, label.endIndex);
  }
  return NO_VAT_PATTERN.test(description) ? 0 : undefined;
}

/** The VAT within `grossMinor`, in the same currency: the stated one, else at `vatPercent`. Undefined when unknown. */
export function findVat(grossMinor: number, text: RowText, vatPercent?: string | null): number | undefined {
  // An acquirer does not know the VAT of the sales. Its «без ПДВ» or «у т.ч. ПДВ» describes its own service.
  const statedVatMinor = isSettlement(text) ? undefined : findStatedVat(grossMinor, text.description);
  return statedVatMinor ?? (vatPercent ? calculateIncludedVat(grossMinor, vatPercent) : undefined);
}
