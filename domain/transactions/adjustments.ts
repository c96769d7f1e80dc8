import { createPhrasePattern, LETTERS } from '../classification/phrasePatterns';
import type { RowText } from '../classification/readRowText';
import { SETTLEMENT_PHRASES } from '../classification/vocabulary';
import { multiplyAmount } from '../money';
import { parseAmountText } from '../statements/parseAmountText';

const BASIS_POINTS_IN_WHOLE = 10_000;
export const MAX_VAT_PERCENT = 20;

/** An invoice rounds VAT on each line, so its total can exceed the rate applied to the sum. */
const VAT_TOLERANCE_MINOR = 100;

const WORD_START = `(?<![${LETTERS}])`;
const WORD_ENDING = `[${LETTERS}]*`;
const PUNCTUATION = '[ .,:=()–—-]{0,6}';
const PERCENT = '(\\d{1,2}(?:[.,]\\d{1,2})?) ?%';
/** Not the start of a date, a percentage or a longer number. */
const AMOUNT = '((?:\\d{1,3}(?: \\d{3})+|\\d+)(?:[.,]\\d{1,2})?)(?![.,/]?\\d| ?%)';
const QUALIFIERS = `(?:(?:бан|bank|еквайр|станов|склада|утрим|сум|розмір|грн|uah|[ву] )${WORD_ENDING}${PUNCTUATION}){0,4}`;

const FEE_WORD = `(?:(?:коміс|комисс|винагор|утрима|komis|commission)${WORD_ENDING}|ком|kom|fee)`;
const VAT_WORD = `(?:пдв|ндс|vat|подат${WORD_ENDING} на додану вартість)`;

const FEE_PATTERN = new RegExp(
  `${WORD_START}${FEE_WORD}${PUNCTUATION}${QUALIFIERS}(?:${PERCENT}${PUNCTUATION})?${AMOUNT}`,
);
const GROSS_PATTERN = new RegExp(`${WORD_START}(?:загалом|всього|сум[ауі]|gross)${PUNCTUATION}${AMOUNT}`);
const VAT_PATTERN = new RegExp(
  `${WORD_START}(?<!без )${VAT_WORD}${PUNCTUATION}(?:${PERCENT}${PUNCTUATION})?${QUALIFIERS}(?:${AMOUNT})?`,
  'g',
);

const NET_SETTLEMENT_PATTERN = createPhrasePattern([
  ...SETTLEMENT_PHRASES,
  'утриман[оа]|за (вирахуванням|мінусом)|ком(ісі*)? бан*',
]);
const NO_FEE_PATTERN = createPhrasePattern(['без (коміс*|комисс*)']);
const NO_VAT_PATTERN = createPhrasePattern(['(без|no|without) (податку )?(пдв|ндс|vat)|(пдв|ндс) не|не є платник*']);

function toBasisPoints(percent: string | number): number {
  return multiplyAmount(100, percent);
}

function calculateIncludedVat(grossMinor: number, vatPercent: string | number): number {
  const basisPoints = toBasisPoints(vatPercent);
  return multiplyAmount(grossMinor, basisPoints, BASIS_POINTS_IN_WHOLE + basisPoints);
}

function calculateWithheldFee(netMinor: number, feePercent: string): number {
  const basisPoints = toBasisPoints(feePercent);
  return multiplyAmount(netMinor, basisPoints, BASIS_POINTS_IN_WHOLE - basisPoints);
}

function findStatedFee(netMinor: number, description: string): number | undefined {
  const statedFeeMinor = parseAmountText(FEE_PATTERN.exec(description)?.[2] ?? '');
  if (statedFeeMinor !== undefined) return statedFeeMinor < netMinor ? statedFeeMinor : undefined;
  const grossMinor = parseAmountText(GROSS_PATTERN.exec(description)?.[1] ?? '') ?? 0;
  if (grossMinor > netMinor && grossMinor < 2 * netMinor) return grossMinor - netMinor;
  return NO_FEE_PATTERN.test(description) ? 0 : undefined;
}

/**
 * The fee withheld from a receipt of `netMinor`, in the same currency: the stated one, else `feePercent` of the gross
 * amount. Undefined when the row is a settlement whose fee is unknown.
 */
export function findFee(netMinor: number, text: RowText, feePercent?: string | null): number | undefined {
  const isSettlement = text.party.isPaymentProcessor || NET_SETTLEMENT_PATTERN.test(text.description);
  const statedFeeMinor = isSettlement ? findStatedFee(netMinor, text.description) : undefined;
  if (statedFeeMinor !== undefined) return statedFeeMinor;
  if (feePercent) return calculateWithheldFee(netMinor, feePercent);
  return isSettlement ? undefined : 0;
}

/** The VAT within `grossMinor`, in the same currency: the stated one, else at `vatPercent`. Undefined when unknown. */
export function findVat(grossMinor: number, { description }: RowText, vatPercent?: string | null): number | undefined {
  const maxVatMinor = calculateIncludedVat(grossMinor, MAX_VAT_PERCENT) + VAT_TOLERANCE_MINOR;
  for (const [, percentText, amountText] of description.matchAll(VAT_PATTERN)) {
    // A part payment can quote the VAT of the whole invoice, which the upper bound rejects.
    const candidates = [
      amountText ? parseAmountText(amountText) : undefined,
      percentText ? calculateIncludedVat(grossMinor, percentText.replace(',', '.')) : undefined,
    ];
    const vatMinor = candidates.find((candidate) => candidate !== undefined && candidate <= maxVatMinor);
    if (vatMinor !== undefined) return vatMinor;
  }
  if (NO_VAT_PATTERN.test(description)) return 0;
  return vatPercent ? calculateIncludedVat(grossMinor, vatPercent) : undefined;
}
