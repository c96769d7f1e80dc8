import { sumBy } from '../collections';
import { AppError } from '../errors';
import { multiplyAmount } from '../money';
import type {
  CartItem,
  CashMovementKind,
  PaymentMethod,
  Product,
  ReceiptContent,
  ReceiptItem,
  RoundingStep,
} from './types';

/** Keeps the largest signed receipt under the server's 200 KB limit. */
const MAX_ITEM_COUNT = 100;
export const MAX_TOTAL_MINOR = 99_999_999_99;

/** Adds without the binary fraction error of `0.1 + 0.2`. */
export function addQuantities(left: number, right: number): number {
  return Math.round((left + right) * 1000) / 1000;
}

export function calculateCost({ priceMinor, qty }: Pick<CartItem, 'priceMinor' | 'qty'>): number {
  return multiplyAmount(priceMinor, qty);
}

export function sumItemCosts(items: readonly ReceiptItem[]): number {
  return sumBy(items, (item) => item.costMinor);
}

/** Rounds to the nearest step, halves up. An amount that would become zero is left as it is. */
export function roundCash(amountMinor: number, stepMinor: RoundingStep): number {
  return multiplyAmount(amountMinor, 1, stepMinor) * stepMinor || amountMinor;
}

function isSameProduct(left: Product, right: Product): boolean {
  return (['name', 'unit', 'priceMinor', 'vatPercent'] as const).every((key) => left[key] === right[key]);
}

/** Appends `newItem`, or adds its quantity to the line that has the same product. */
export function addCartItem(items: readonly CartItem[], newItem: CartItem): CartItem[] {
  const existingItem = items.find((item) => isSameProduct(item, newItem));
  if (!existingItem) return [...items, newItem];
  return items.map((item) => (item === existingItem ? { ...item, qty: addQuantities(item.qty, newItem.qty) } : item));
}

export function assertTotalInRange(totalMinor: number): void {
  if (totalMinor > 0 && totalMinor <= MAX_TOTAL_MINOR) return;
  throw new AppError(
    totalMinor > 0 ? 'register.errors.amountTooLarge' : 'common.errors.zeroAmount',
    `assertTotalInRange: totalMinor=${totalMinor} is outside 1..${MAX_TOTAL_MINOR}`,
  );
}

export interface SaleInput {
  items: readonly CartItem[];
  payment: PaymentMethod;
  /** Ignored for a card payment. */
  providedMinor?: number;
}

export function buildSale(input: SaleInput, cashRoundingStepMinor: RoundingStep): ReceiptContent {
  const { payment } = input;
  if (input.items.length > MAX_ITEM_COUNT) {
    throw new AppError('register.errors.tooManyItems', `buildSale: itemCount=${input.items.length} is over the limit`, {
      params: { limit: MAX_ITEM_COUNT },
    });
  }
  const items = input.items.map((item) => ({ ...item, costMinor: calculateCost(item) }));
  const roundingStepMinor = payment === 'cash' ? cashRoundingStepMinor : 1;
  const totalMinor = roundCash(sumItemCosts(items), roundingStepMinor);
  assertTotalInRange(totalMinor);

  const paidMinor = payment === 'cash' ? (input.providedMinor ?? totalMinor) : totalMinor;
  if (paidMinor < totalMinor) {
    throw new AppError('register.errors.underpaid', `buildSale: providedMinor=${paidMinor} < totalMinor=${totalMinor}`);
  }
  const providedMinor = paidMinor > totalMinor ? paidMinor : null;
  return { kind: 'sale', items, payment, totalMinor, roundingStepMinor, providedMinor };
}

export function buildCashMovement(kind: CashMovementKind, totalMinor: number): ReceiptContent {
  assertTotalInRange(totalMinor);
  return { kind, items: [], payment: 'cash', totalMinor, roundingStepMinor: 1, providedMinor: null };
}

/** The total with the sign of its effect on the takings. */
export function getSignedTotal({ kind, totalMinor }: ReceiptContent): number {
  return kind === 'sale' || kind === 'deposit' ? totalMinor : -totalMinor;
}

const BANKNOTES_MINOR = [50_00, 100_00, 200_00, 500_00, 1000_00];

/** The round sums that a customer is likely to hand over for `totalMinor`. */
export function suggestCashAmounts(totalMinor: number): number[] {
  const amounts = BANKNOTES_MINOR.map((banknoteMinor) => Math.ceil(totalMinor / banknoteMinor) * banknoteMinor);
  return [...new Set(amounts)].filter((amountMinor) => amountMinor > totalMinor).slice(0, 4);
}
