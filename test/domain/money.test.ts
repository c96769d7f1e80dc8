import {
  applyPercent,
  divideRounded,
  multiplyAmount,
  parseAmountInput,
  parseDecimalString,
  toDecimalString,
} from '@/domain/money';

it.each([
  [5, 2, 3],
  [-5, 2, -3],
  [4, 3, 1],
  [-4, 3, -1],
  [0, 7, 0],
])('rounds %i / %i half away from zero', (numerator, denominator, expected) => {
  expect(divideRounded(numerator, denominator)).toBe(expected);
});

it('multiplies by a decimal rate without floating-point error', () => {
  expect(multiplyAmount(100, '1.005')).toBe(101);
});

it('applies a fractional percentage', () => {
  expect(applyPercent(8_647_00, 8.41)).toBe(727_21);
});

it.each([
  [5, '0.05'],
  [-123450, '-1234.50'],
  [0, '0.00'],
])('writes %i as %s', (amountMinor, expected) => {
  expect(toDecimalString(amountMinor)).toBe(expected);
});

it.each([
  ['1 234,5', 1_234_50],
  ['19.99', 19_99],
  ['5\u00a0707,02 ₴', 5_707_02],
  ['100 грн.', 100_00],
  [',5', 50],
  ['7,', 7_00],
])('reads the typed amount "%s"', (text, expected) => {
  expect(parseAmountInput(text)).toBe(expected);
});

it.each(['', ',', '1,234', '1.234,50', '-5', '1e3', '1234567890123'])('rejects the typed amount "%s"', (text) => {
  expect(parseAmountInput(text)).toBeUndefined();
});

it.each([
  ['-1234.5', -1_234_50],
  ['1.005', 1_01],
  ['-0.00', 0],
])('reads the decimal string %s as %i minor units', (decimal, expectedMinor) => {
  expect(parseDecimalString(decimal)).toBe(expectedMinor);
});
