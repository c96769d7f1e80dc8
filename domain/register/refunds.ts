import { sumBy } from '../collections';
import { AppError } from '../errors';
import { addQuantities, assertTotalInRange, calculateCost, roundCash, sumItemCosts } from './receipts';
import type { ReceiptContent, ReceiptItem } from './types';

function listRefundedItems(refunds: readonly ReceiptContent[], saleItemIndex: number): ReceiptItem[] {
  return refunds.flatMap(({ items }) => items.filter((item) => item.saleItemIndex === saleItemIndex));
}

/** The quantity of each item of `sale` that `refunds` have not returned. */
export function getRefundableQuantities(sale: ReceiptContent, refunds: readonly ReceiptContent[]): number[] {
  return sale.items.map((item, index) =>
    addQuantities(item.qty, -sumBy(listRefundedItems(refunds, index), ({ qty }) => qty)),
  );
}

/**
 * Prices a refund of `quantities`, which is parallel to the sale's items. Each amount is the rounded cumulative amount
 * minus the earlier refunds, so that partial refunds add up to exactly what the customer paid.
 */
export function calculateRefund(
  sale: ReceiptContent,
  earlierRefunds: readonly ReceiptContent[],
  quantities: readonly number[],
): ReceiptContent {
  const items = sale.items.flatMap((item, saleItemIndex) => {
    const qty = quantities[saleItemIndex];
    if (!qty) return [];
    const refundedItems = listRefundedItems(earlierRefunds, saleItemIndex);
    const refundedQty = sumBy(refundedItems, (refundedItem) => refundedItem.qty);
    const cumulativeCostMinor = calculateCost({ ...item, qty: addQuantities(refundedQty, qty) });
    return { ...item, qty, costMinor: cumulativeCostMinor - sumItemCosts(refundedItems), saleItemIndex };
  });
  const { payment, roundingStepMinor } = sale;
  const cumulativeItems = [...earlierRefunds.flatMap((refund) => refund.items), ...items];
  const refundedMinor = sumBy(earlierRefunds, (refund) => refund.totalMinor);
  const totalMinor = roundCash(sumItemCosts(cumulativeItems), roundingStepMinor) - refundedMinor;
  return { kind: 'refund', items, payment, totalMinor, roundingStepMinor, providedMinor: null };
}

/** `calculateRefund`, refusing an empty refund and one of more than was sold. */
export function buildRefund(
  sale: ReceiptContent,
  earlierRefunds: readonly ReceiptContent[],
  quantities: readonly number[],
): ReceiptContent {
  const limits = getRefundableQuantities(sale, earlierRefunds);
  if (!quantities.every((qty, index) => qty >= 0 && qty <= limits[index])) {
    throw new AppError(
      'register.errors.refundTooLarge',
      `buildRefund: quantities=[${quantities}] are outside the refundable [${limits}]`,
    );
  }
  const refund = calculateRefund(sale, earlierRefunds, quantities);
  assertTotalInRange(refund.totalMinor);
  return refund;
}
