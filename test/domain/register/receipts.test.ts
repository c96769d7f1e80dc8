import fc from 'fast-check';
import { sumBy } from '@/domain/collections';
import { cartItemSchema } from '@/domain/register/forms';
import { addCartItem, buildSale, roundCash, suggestCashAmounts } from '@/domain/register/receipts';
import { buildRefund, calculateRefund, getRefundableQuantities } from '@/domain/register/refunds';
import { calculateVatTotals } from '@/domain/register/totals';

const COFFEE = { name: 'Кава', unit: 'шт', qty: 2, priceMinor: 55_00, vatPercent: null };
const COOKIES = { name: 'Печиво', unit: 'кг', qty: 0.33, priceMinor: 186_00, vatPercent: null };

function buildCashSale(overrides = {}) {
  return buildSale({ items: [COFFEE, COOKIES], payment: 'cash', ...overrides }, 50);
}

describe('cash rounding', () => {
  it.each([
    [12_24, 50, 12_00],
    [12_25, 50, 12_50],
    [12_74, 50, 12_50],
    [12_75, 50, 13_00],
    [12_54, 10, 12_50],
    [12_55, 10, 12_60],
    [12_57, 1, 12_57],
  ])('rounds %i at step %i to %i', (amountMinor, stepMinor, expected) => {
    expect(roundCash(amountMinor, stepMinor)).toBe(expected);
  });

  it('never rounds a sale to zero', () => {
    expect(roundCash(24, 50)).toBe(24);
  });
});

describe('a sale', () => {
  it('rounds a cash total and keeps the cash handed over', () => {
    expect(buildCashSale({ providedMinor: 200_00 })).toMatchObject({ totalMinor: 171_50, providedMinor: 200_00 });
  });

  it('neither rounds a card total nor gives change', () => {
    expect(buildCashSale({ payment: 'card', providedMinor: 200_00 })).toMatchObject({
      totalMinor: 171_38,
      providedMinor: null,
    });
  });

  it.each([
    ['too little cash', { providedMinor: 171_38 }, 'register.errors.underpaid'],
    ['no items', { items: [] }, 'common.errors.zeroAmount'],
    ['101 items', { items: Array(101).fill(COFFEE) }, 'register.errors.tooManyItems'],
    ['a total of 100 million', { items: [{ ...COFFEE, priceMinor: 50_000_000_00 }] }, 'register.errors.amountTooLarge'],
  ])('refuses %s', (_name, overrides, code) => {
    expect(() => buildCashSale(overrides)).toThrow(expect.objectContaining({ code }));
  });

  it('takes VAT out of the price, once for each rate', () => {
    const items = [20, 20, 7, null].map((vatPercent) => ({ vatPercent, costMinor: 50_00 }));

    expect(calculateVatTotals(items)).toMatchObject([
      { letter: 'А', percent: 20, turnoverMinor: 100_00, vatMinor: 16_67 },
      { letter: 'В', percent: 7, turnoverMinor: 50_00, vatMinor: 3_27 },
    ]);
  });

  it('adds fractional quantities of one product exactly', () => {
    expect(addCartItem([{ ...COOKIES, qty: 0.1 }], { ...COOKIES, qty: 0.2 })).toEqual([{ ...COOKIES, qty: 0.3 }]);
  });

  it('keeps a product at another price on its own line', () => {
    expect(addCartItem([COFFEE], { ...COFFEE, priceMinor: 60_00 })).toHaveLength(2);
  });

  it('suggests the banknotes above the total', () => {
    expect(suggestCashAmounts(171_50)).toEqual([200_00, 500_00, 1000_00]);
  });
});

describe('a refund', () => {
  it('returns the rounded amount that the customer paid', () => {
    expect(buildRefund(buildCashSale(), [], [2, 0.33]).totalMinor).toBe(171_50);
  });

  it('leaves the rest of a partly refunded item', () => {
    const sale = buildCashSale();

    expect(getRefundableQuantities(sale, [buildRefund(sale, [], [1, 0.1])])).toEqual([1, 0.23]);
  });

  it.each([[[3, 0]], [[0, 0.331]], [[-1, 0.33]], [[1, 0, 1]], [[NaN, 0]]])('refuses quantities %j', (quantities) => {
    expect(() => buildRefund(buildCashSale(), [], quantities)).toThrow(
      expect.objectContaining({ code: 'register.errors.refundTooLarge' }),
    );
  });

  it('adds up to exactly the sale however it is split', () => {
    const partsArbitrary = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 });
    const property = fc.property(partsArbitrary, fc.integer({ min: 10_00, max: 999_99 }), (parts, priceMinor) => {
      const sale = buildCashSale({ items: [{ ...COOKIES, priceMinor, qty: sumBy(parts, Number) / 1000 }] });
      const refunds = [];
      for (const part of parts) refunds.push(calculateRefund(sale, refunds, [part / 1000]));

      expect(sumBy(refunds, (refund) => Math.abs(refund.totalMinor))).toBe(sale.totalMinor);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('the item form', () => {
  const values = { name: ' Печиво ', price: '1 186,5', qty: '0,33', unit: 'кг', vatPercent: null };

  it('reads a decimal comma and spaces', () => {
    expect(cartItemSchema.parse(values)).toEqual({ ...COOKIES, priceMinor: 1186_50 });
  });

  it.each([
    [{ name: 'Кава ☕' }, 'register.errors.unsupportedCharacters'],
    [{ qty: '0' }, 'register.errors.invalidQuantity'],
    [{ qty: '0,0001' }, 'register.errors.invalidQuantity'],
    [{ price: '0,01', qty: '0,001' }, 'common.errors.zeroAmount'],
  ])('refuses %j', (overrides, code) => {
    expect(cartItemSchema.safeParse({ ...values, ...overrides }).error.issues).toMatchObject([{ message: code }]);
  });
});
