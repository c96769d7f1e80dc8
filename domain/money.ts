import { sumBy } from './collections';

export const HOME_CURRENCY = 'UAH';

const DECIMAL_PATTERN = /^(\d+)(?:\.(\d+))?$/;

/** The project's only rounding rule: half away from zero. `denominator` must be positive. */
export function divideRounded(numerator: bigint | number, denominator: bigint | number): number {
  const dividend = BigInt(numerator);
  const divisor = BigInt(denominator);
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

/** Returns `amountMinor × factor ÷ divisor`, computed exactly and rounded once. */
export function multiplyAmount(amountMinor: number, factor: string | number, divisor = 1): number {
  const match = DECIMAL_PATTERN.exec(String(factor));
  if (!match) throw new RangeError(`multiplyAmount: expected a non-negative decimal factor, got "${factor}"`);
  const [, integerDigits, fractionDigits = ''] = match;
  return divideRounded(
    BigInt(amountMinor) * BigInt(integerDigits + fractionDigits),
    BigInt(divisor) * BigInt(`1${'0'.repeat(fractionDigits.length)}`),
  );
}

export function applyPercent(amountMinor: number, percent: string | number): number {
  return multiplyAmount(amountMinor, percent, 100);
}

/** Splits `amountMinor` in proportion to the non-negative integer `weights`. The shares sum to it exactly. */
export function splitAmount(amountMinor: number, weights: readonly number[]): number[] {
  let remainingMinor = amountMinor;
  let remainingWeight = sumBy(weights, (weight) => weight);
  return weights.map((weight) => {
    const shareMinor = weight === 0 ? 0 : multiplyAmount(remainingMinor, weight, remainingWeight);
    remainingMinor -= shareMinor;
    remainingWeight -= weight;
    return shareMinor;
  });
}

/** Formats minor units for protocols and files: `-1234.50`. */
export function toDecimalString(amountMinor: number): string {
  const digits = String(Math.abs(amountMinor)).padStart(3, '0');
  return `${amountMinor < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** The inverse of `toDecimalString`. A fraction of a minor unit is rounded. */
export function parseDecimalString(decimal: string): number {
  return decimal.startsWith('-') ? multiplyAmount(-100, decimal.slice(1)) : multiplyAmount(100, decimal);
}

/** Reads a non-negative number typed into a form (`1 234,5`) as a decimal string (`1234.5`). */
export function parseDecimalInput(text: string, maxFractionDigits: number): string | undefined {
  const match = /^(\d{0,12})(?:[.,](\d*))?$/.exec(text.replace(/\s/g, ''));
  if (!match) return undefined;
  const [, integerDigits, fractionDigits = ''] = match;
  if (integerDigits + fractionDigits === '' || fractionDigits.length > maxFractionDigits) return undefined;
  return fractionDigits ? `${Number(integerDigits)}.${fractionDigits}` : String(Number(integerDigits));
}

/** Reads a non-negative amount typed into a form as minor units. */
export function parseAmountInput(text: string): number | undefined {
  const decimal = parseDecimalInput(text.replace(/₴|грн\.?/i, ''), 2);
  return decimal === undefined ? undefined : parseDecimalString(decimal);
}
