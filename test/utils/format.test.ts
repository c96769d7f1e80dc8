import { createDateFormats, formatMoney } from '@/utils/format';

const withPlainSpaces = (text) => text.replaceAll('\u00a0', ' ');

it.each([
  [12_345_678_90, 'UAH', '12 345 678,90 ₴'],
  [-100_000_05, 'USD', '−100 000,05 $'],
  [0, 'PLN', '0,00 PLN'],
])('formats %i %s', (amountMinor, currency, expected) => {
  expect(withPlainSpaces(formatMoney(amountMinor, currency))).toBe(expected);
});

it.each([
  ['2026-10-01', '2026-10-31', 'жовтень 2026'],
  ['2026-10-01', '2026-12-31', 'IV квартал 2026'],
  ['2026-01-01', '2026-12-31', '2026 рік'],
  ['2026-01-01', '2026-09-30', '01.01.2026 – 30.09.2026'],
])('names the period from %s to %s', (startDate, endDate, expected) => {
  expect(withPlainSpaces(createDateFormats('uk').formatPeriod({ startDate, endDate }))).toBe(expected);
});
