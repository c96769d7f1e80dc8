import { z } from 'zod';
import type { ErrorCode } from '@/locales/types';
import { parseDateInput } from './dates';
import { parseAmountInput } from './money';

/** A form schema's messages are error codes, which `FormField` translates. */
export function withErrorCode(code: ErrorCode): { message: string } {
  return { message: code };
}

/** A text field whose value is `parse(text)`; undefined from `parse` fails with `code`. */
export function createParsedField<Value>(parse: (text: string) => Value | undefined, code: ErrorCode) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', ...withErrorCode(text.trim() ? code : 'common.errors.required') });
    return z.NEVER;
  });
}

export const requiredTextField = z.string().trim().min(1, withErrorCode('common.errors.required'));

export const dateField = createParsedField(parseDateInput, 'common.errors.invalidDate');

/** Yields minor units; zero is allowed. */
export const amountField = createParsedField(parseAmountInput, 'common.errors.invalidAmount');

export const positiveAmountField = amountField.refine(
  (amountMinor) => amountMinor > 0,
  withErrorCode('common.errors.zeroAmount'),
);
