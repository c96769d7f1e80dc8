import { z } from 'zod';
import { createParsedField, positiveAmountField, requiredTextField, withErrorCode } from '../formFields';
import { parseAmountInput, parseDecimalInput } from '../money';
import { isEncodableText } from '../xml';
import { calculateCost, MAX_TOTAL_MINOR } from './receipts';
import { VAT_PERCENTS } from './types';

export const MAX_ITEM_NAME_LENGTH = 128;
const MAX_QUANTITY = 99_999;

/** Printed on the receipt, so they are Ukrainian in both languages. */
/** Receipts carry the Ukrainian `symbol` in every app language. */
export const UNITS = [
  { name: 'piece', symbol: 'шт' },
  { name: 'kilogram', symbol: 'кг' },
  { name: 'litre', symbol: 'л' },
  { name: 'metre', symbol: 'м' },
  { name: 'hour', symbol: 'год' },
  { name: 'service', symbol: 'посл.' },
] as const;

function parseQuantityInput(text: string): number | undefined {
  const decimal = parseDecimalInput(text, 3);
  return decimal !== undefined && Number(decimal) <= MAX_QUANTITY ? Number(decimal) : undefined;
}

const limitedAmountField = positiveAmountField.refine(
  (amountMinor) => amountMinor <= MAX_TOTAL_MINOR,
  withErrorCode('register.errors.amountTooLarge'),
);

export const cartItemSchema = z
  .object({
    // An invisible character alone would be an empty `NAME`, and one invalid offline receipt blocks the whole upload.
    name: requiredTextField
      .regex(/[0-9a-zа-яґєії]/i, withErrorCode('register.errors.invalidName'))
      .refine(isEncodableText, withErrorCode('register.errors.unsupportedCharacters')),
    price: limitedAmountField,
    qty: createParsedField((text) => parseQuantityInput(text) || undefined, 'register.errors.invalidQuantity'),
    unit: z.string(),
    vatPercent: z.literal(VAT_PERCENTS).nullable(),
  })
  .transform(({ price, ...item }) => ({ ...item, priceMinor: price }))
  .refine((item) => calculateCost(item) > 0, { path: ['qty'], ...withErrorCode('common.errors.zeroAmount') });

export type CartItemValues = z.input<typeof cartItemSchema>;

export const cashMovementSchema = z.object({ amount: limitedAmountField });

/** Reads the cash that the customer hands over. Empty text means the exact amount. */
export function parseProvidedCash(text: string, totalMinor: number) {
  if (text.trim() === '') return {};
  const providedMinor = parseAmountInput(text);
  if (providedMinor === undefined) return { errorCode: 'common.errors.invalidAmount' } as const;
  return providedMinor < totalMinor ? ({ errorCode: 'register.errors.underpaid' } as const) : { providedMinor };
}

/** Reads the quantity to return. Empty text means none. */
export function parseRefundQuantity(text: string, refundableQty: number): number | undefined {
  const qty = text.trim() === '' ? 0 : parseQuantityInput(text);
  return qty !== undefined && qty <= refundableQty ? qty : undefined;
}
