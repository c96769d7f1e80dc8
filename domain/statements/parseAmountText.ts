export type DecimalSeparator = '.' | ',';

/** Keeps every amount, and any realistic sum of amounts, a safe integer. */
const MAX_INTEGER_DIGIT_COUNT = 11;

const PLAIN_AMOUNT_PATTERN = /^(-?)(\d+)(?:[.,](\d{1,2}))?$/;
const CURRENCY_PATTERN = /грн\.?|uah|usd|eur|gbp|pln|chf|[₴$€£]/i;
const SIGN_PATTERN = /^(?:\((.+)\)|-(.+)|(.+)-|\+?(.+))$/;

/** Each captures the integer part with its grouping, and the fraction without surplus zeros. */
const UNSIGNED_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[ ',]\d{3})+)(?:\.(\d{1,2})0*)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[ '.]\d{3})+)(?:,(\d{1,2})0*)?$/,
};

function toMinorUnits(isNegative: boolean, integerDigits: string, fractionDigits = ''): number | undefined {
  if (Number(integerDigits) >= 10 ** MAX_INTEGER_DIGIT_COUNT) return undefined;
  const amountMinor = Number(integerDigits + fractionDigits.padEnd(2, '0'));
  return isNegative && amountMinor > 0 ? -amountMinor : amountMinor;
}

function parseFormattedAmount(text: string, decimalSeparator: DecimalSeparator): number | undefined {
  const normalizedText = text
    .replace(CURRENCY_PATTERN, '')
    .replace(/[−–—]/g, '-')
    .replace(/[’ʼ]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  const signMatch = SIGN_PATTERN.exec(normalizedText);
  if (!signMatch) return undefined;
  const negativeText: string | undefined = signMatch[1] ?? signMatch[2] ?? signMatch[3];
  const match = UNSIGNED_PATTERNS[decimalSeparator].exec((negativeText ?? signMatch[4]).trim());
  if (!match?.[0]) return undefined;
  return toMinorUnits(negativeText !== undefined, match[1].replace(/\D/g, ''), match[2]);
}

/**
 * Reads a signed amount as banks and spreadsheets spell it (`-1 234,50`, `(1,234.50)`, `12 грн`) into minor units,
 * without floating point. Returns undefined for other text, for a fraction of a minor unit, and for text such as
 * `1.500` whose value depends on a `decimalSeparator` that was not given.
 */
export function parseAmountText(text: string, decimalSeparator?: DecimalSeparator): number | undefined {
  const plainMatch = PLAIN_AMOUNT_PATTERN.exec(text);
  if (plainMatch) return toMinorUnits(plainMatch[1] === '-', plainMatch[2], plainMatch[3]);
  if (isAmbiguousAmount(text)) return decimalSeparator && parseFormattedAmount(text, decimalSeparator);
  return parseFormattedAmount(text, '.') ?? parseFormattedAmount(text, ',');
}

/** Whether the only separator of `text` could equally be a decimal or a thousands separator. */
export function isAmbiguousAmount(text: string): boolean {
  return /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/.test(text);
}

/** The separator that `text` proves to be the decimal one. */
export function findDecimalSeparator(text: string): DecimalSeparator | undefined {
  const separator = /\d([.,])\d{1,2}\D*$/.exec(text)?.[1];
  return separator === '.' || separator === ',' ? separator : undefined;
}
