import fc from 'fast-check';
import { parseAmountCell, parseTaxIdCell } from '@/domain/statements/cells';
import { parseAmountText } from '@/domain/statements/parseAmountText';
import { parseDateCell } from '@/domain/statements/parseDateCell';
import { formatSignedMoney } from '@/utils/format';

describe('amounts', () => {
  it.each([
    ['25000,00', 25_000_00],
    ['-100 000.00', -100_000_00],
    ['+1\u00a0234,5', 1_234_50],
    ['−19.99', -19_99],
    ['1,234.56', 1_234_56],
    ['1.234,56', 1_234_56],
    ["1'234.56", 1_234_56],
    ['1,234,567', 1_234_567_00],
    ['(350.00)', -350_00],
    ['350,00-', -350_00],
    ['-$1,200.00', -1_200_00],
    ['12,50 грн.', 12_50],
    ['1500.0000', 1_500_00],
    ['.5', 50],
    ['-0.00', 0],
  ])('reads %s as %d', (text, expected) => {
    expect(parseAmountText(text)).toBe(expected);
  });

  it.each(['', '-', 'грн', '12,34,5', '1 23', '0.005', '1.2E+07', '05.01.2026', '26009999000007', '1.500'])(
    'refuses "%s"',
    (text) => {
      expect(parseAmountText(text)).toBeUndefined();
    },
  );

  it('reads 1.500 by the given decimal separator', () => {
    expect([parseAmountText('1.500', ','), parseAmountText('1.500', '.')]).toEqual([1_500_00, 1_50]);
  });

  it('reads any amount back exactly, from text and from a numeric cell', () => {
    fc.assert(
      fc.property(fc.integer({ min: -99_999_999_999, max: 99_999_999_999 }), (amountMinor) => {
        expect([parseAmountCell(formatSignedMoney(amountMinor)), parseAmountCell(amountMinor / 100)]).toEqual([
          amountMinor,
          amountMinor,
        ]);
      }),
      { seed: 1 },
    );
  });
});

it.each([32129, '32129.0', '32 129', '00032129'])('reads the company code %s', (cell) => {
  expect(parseTaxIdCell(cell)).toBe('00032129');
});

describe('dates', () => {
  it.each([
    '05.03.2026',
    '5.3.26 10:15',
    '05.03.2026р.',
    '2026-03-05',
    '2026.03.05',
    '2026/3/5',
    '20260305',
    '2026-03-05T23:59:59',
    '5 березня 2026 р.',
    '05 марта 2026',
    '05-Mar-26',
    'March 5, 2026',
    46086,
    46086.9993,
  ])('reads %s', (cell) => {
    expect(parseDateCell(cell)).toBe('2026-03-05');
  });

  it('moves an instant in UTC to its Kyiv date', () => {
    expect(parseDateCell('2026-03-31T22:30:00Z')).toBe('2026-04-01');
  });

  it.each(['0001-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
    'refuses the placeholder %s',
    (cell) => {
      expect(parseDateCell(cell)).toBeUndefined();
    },
  );

  it.each(['31.02.2026', '05.03.0226', '05.03.20261', '05/03/2026', 'Разом', 12])('refuses %s', (cell) => {
    expect(parseDateCell(cell)).toBeUndefined();
  });
});
