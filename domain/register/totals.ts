import { groupBy, sortBy, sumBy } from '../collections';
import { multiplyAmount } from '../money';
import { sumItemCosts } from './receipts';
import {
  PAYMENT_METHODS,
  VAT_PERCENTS,
  type ReceiptContent,
  type ReceiptItem,
  type ReceiptKind,
  type ShiftTotals,
  type TurnoverTotals,
  type VatPercent,
  type VatTotal,
} from './types';

export const PAYMENT_FORMS = { cash: { code: 0, name: 'ГОТІВКА' }, card: { code: 1, name: 'КАРТКА' } };

/** Each document declares the rate that its letters stand for. */
export const VAT_LETTERS: Record<VatPercent, string> = { 20: 'А', 14: 'Б', 7: 'В', 0: 'Г' };

/** The VAT included in the item costs, rounded once for each rate. */
export function calculateVatTotals(items: readonly ReceiptItem[]): VatTotal[] {
  return VAT_PERCENTS.flatMap((percent) => {
    const taxedItems = items.filter((item) => item.vatPercent === percent);
    if (taxedItems.length === 0) return [];
    const turnoverMinor = sumItemCosts(taxedItems);
    const vatMinor = multiplyAmount(turnoverMinor, percent, 100 + percent);
    return { type: 0, name: 'ПДВ', letter: VAT_LETTERS[percent], percent, turnoverMinor, vatMinor };
  });
}

function sumTotals(receipts: readonly ReceiptContent[]): number {
  return sumBy(receipts, (receipt) => receipt.totalMinor);
}

function sumVatTotals(receipts: readonly ReceiptContent[]): VatTotal[] {
  const vatTotals = receipts.flatMap(({ items }) => calculateVatTotals(items));
  const groups = [...groupBy(vatTotals, ({ letter }) => letter).values()];
  return sortBy(groups, ([{ letter }]) => letter).map((group) => ({
    ...group[0],
    turnoverMinor: sumBy(group, ({ turnoverMinor }) => turnoverMinor),
    vatMinor: sumBy(group, ({ vatMinor }) => vatMinor),
  }));
}

function calculateTurnover(receipts: readonly ReceiptContent[]): TurnoverTotals {
  const payments = PAYMENT_METHODS.map((method) => ({
    ...PAYMENT_FORMS[method],
    amountMinor: sumTotals(receipts.filter(({ payment }) => payment === method)),
  }));
  return {
    receiptCount: receipts.length,
    totalMinor: sumTotals(receipts),
    roundingMinor: sumBy(receipts, ({ items, totalMinor }) => sumItemCosts(items) - totalMinor),
    payments: payments.filter(({ amountMinor }) => amountMinor > 0),
    vatTotals: sumVatTotals(receipts),
  };
}

export function calculateShiftTotals(receipts: readonly ReceiptContent[]): ShiftTotals {
  const filterByKind = (kind: ReceiptKind) => receipts.filter((receipt) => receipt.kind === kind);
  return {
    sales: calculateTurnover(filterByKind('sale')),
    refunds: calculateTurnover(filterByKind('refund')),
    depositMinor: sumTotals(filterByKind('deposit')),
    withdrawalMinor: sumTotals(filterByKind('withdrawal')),
  };
}

export function getCashTurnover({ payments }: TurnoverTotals): number {
  return sumBy(payments, ({ code, amountMinor }) => (code === PAYMENT_FORMS.cash.code ? amountMinor : 0));
}

/** Sales minus refunds. */
export function getNetTakings({ sales, refunds }: ShiftTotals): number {
  return sales.totalMinor - refunds.totalMinor;
}

export function getCashBalance(openingCashMinor: number, totals: ShiftTotals): number {
  const { sales, refunds, depositMinor, withdrawalMinor } = totals;
  return openingCashMinor + getCashTurnover(sales) - getCashTurnover(refunds) + depositMinor - withdrawalMinor;
}
