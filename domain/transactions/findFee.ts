import { createPhraseFinder, createPhrasePattern, createUncachedPhraseFinder } from '../classification/phrasePatterns';
import type { RowText } from '../classification/readRowText';
import { SETTLEMENT_PHRASES } from '../classification/vocabulary/income';
import { sumBy } from '../collections';
import { multiplyAmount } from '../money';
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

const FEE_WORD = `(?:(?:коміс|комисс|винагор|утрима|komis|commission)${WORD_ENDING}|ком|kom|fees?|charges|chgs)`;
const FEE_LABEL = `${WORD_START}${FEE_WORD}${PUNCTUATION}${QUALIFIERS}`;

// A fee after «у т.ч.» is a part of the one before it.
const FEE_AMOUNT_PATTERN = new RegExp(`(?<!т\\. ?ч\\. )${FEE_LABEL}(?:${PERCENT}${PUNCTUATION})?${AMOUNT}`, 'g');
const FEE_PERCENT_PATTERN = new RegExp(`${FEE_LABEL}${PERCENT}`);
const GROSS_PATTERN = new RegExp(`${WORD_START}(?:загалом|всього|сум[ауі]|gross)${PUNCTUATION}${AMOUNT}`);

const NET_PAYMENT_PHRASES = [
  ...SETTLEMENT_PHRASES,
  'утриман[оа]|за (вирахуванням|мінусом)(?! (аванс|передо?плат))|ком(ісі*)? бан*|less (bank )?(fees?|charges)|chgs',
];
const findSettlement = createPhraseFinder({ settlement: NET_PAYMENT_PHRASES });
const findSettlementUncached = createUncachedPhraseFinder({ settlement: NET_PAYMENT_PHRASES });
/** A client who pays for work on a payment system names that system too. */
const INTEGRATION_WORK_PATTERN = createPhrasePattern(['за (налаштуван*|інтеграці*|підключен*|розробк*)']);
const NO_FEE_PATTERN = createPhrasePattern(['без (коміс*|комисс*)']);

/** Whether the row comes from an intermediary that passes on customers' money less its fee. */
export function isSettlement({ party, description, purpose }: RowText): boolean {
  if (party.isPaymentProcessor) return true;
  // A description that differs from the purpose usually holds the payer's name.
  const findPhrase = description === purpose ? findSettlement : findSettlementUncached;
  if (findPhrase(description)) return !INTEGRATION_WORK_PATTERN.test(description);
  const isFinancialInstitution = party.isBank || party.words.includes('фк');
  return isFinancialInstitution && description.search(FEE_AMOUNT_PATTERN) >= 0;
}

function calculateWithheldFee(netMinor: number, feePercent: string): number {
  const basisPoints = toBasisPoints(feePercent);
  return multiplyAmount(netMinor, basisPoints, BASIS_POINTS_IN_WHOLE - basisPoints);
}

/** Reads the fee amounts, else the gross amount, else the fee's percentage. */
function findStatedFee(netMinor: number, description: string): number | undefined {
  const feeMatches = [...description.matchAll(FEE_AMOUNT_PATTERN)];
  const feeMinor = sumBy(feeMatches, ([, , amountText]) => parseStatedAmount(amountText) ?? 0);
  if (feeMatches.length > 0 && feeMinor < netMinor) return feeMinor;

  const grossMinor = parseStatedAmount(GROSS_PATTERN.exec(description)?.[1]) ?? 0;
  if (grossMinor > netMinor && grossMinor < 2 * netMinor) return grossMinor - netMinor;

  const feePercent = FEE_PERCENT_PATTERN.exec(description)?.[1];
  if (feePercent) return calculateWithheldFee(netMinor, feePercent);
  return NO_FEE_PATTERN.test(description) ? 0 : undefined;
}

/**
 * The fee withheld from a receipt of `netMinor`, in the same currency: the stated one, else `feePercent` of the gross
 * amount. Undefined when the row is a settlement whose fee is unknown.
 */
export function findFee(netMinor: number, text: RowText, feePercent?: string | null): number | undefined {
  const isFeeLikely = isSettlement(text);
  const statedFeeMinor = isFeeLikely ? findStatedFee(netMinor, text.description) : undefined;
  if (statedFeeMinor !== undefined) return statedFeeMinor;
  if (feePercent) return calculateWithheldFee(netMinor, feePercent);
  return isFeeLikely ? undefined : 0;
}
