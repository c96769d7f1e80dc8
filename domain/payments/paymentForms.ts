import { z } from 'zod';
import type { IsoDate } from '../dates';
import { dateField, positiveAmountField, withErrorCode } from '../formFields';

/** The highest amount that the payment QR code can hold. */
const MAX_AMOUNT_MINOR = 999_999_999_99;

export const paymentSchema = z.object({
  amountMinor: positiveAmountField.refine(
    (amountMinor) => amountMinor <= MAX_AMOUNT_MINOR,
    withErrorCode('payments.errors.amountTooLarge'),
  ),
});

export function createMarkSchema(today: IsoDate) {
  return z.object({ date: dateField.refine((date) => date <= today, withErrorCode('common.errors.futureDate')) });
}
