import { z } from 'zod';
import type { ErrorCode } from '@/locales/types';
import type { IsoDate } from '../dates';
import { createParsedField, dateField, positiveAmountField, withErrorCode } from '../formFields';
import { parseDecimalInput } from '../money';
import { EXPENSE_CATEGORIES } from './expenseCategories';
import { MAX_VAT_PERCENT } from './findVat';

export const MAX_DESCRIPTION_LENGTH = 200;

const MAX_FEE_PERCENT = 50;

/** No currency costs this many hryvnias, so a larger rate is a lost decimal separator. */
const MAX_RATE = 300;
const MAX_RATE_FRACTION_DIGITS = 7;

export function createManualEntrySchema(regDate: IsoDate, today: IsoDate) {
  return z.object({
    klass: z.enum(['income', 'expense']),
    amountMinor: positiveAmountField,
    date: dateField
      .refine((date) => date <= today, withErrorCode('common.errors.futureDate'))
      .refine((date) => date >= regDate, withErrorCode('transactions.errors.beforeRegistration')),
    category: z.enum(EXPENSE_CATEGORIES),
    description: z.string().trim(),
  });
}

/** `amountMinor` is positive for both classes; `category` applies to an expense only. */
export type ManualEntry = z.output<ReturnType<typeof createManualEntrySchema>>;

export const rateField = createParsedField((text) => {
  const rate = parseDecimalInput(text, MAX_RATE_FRACTION_DIGITS);
  return Number(rate) > 0 && Number(rate) < MAX_RATE ? rate : undefined;
}, 'transactions.errors.invalidRate');

function createPercentField(maxPercent: number, code: ErrorCode) {
  return createParsedField((text) => {
    const percent = parseDecimalInput(text.replace('%', ''), 2);
    return Number(percent) <= maxPercent ? percent : undefined;
  }, code);
}

export const PERCENT_FIELDS = {
  feePercent: createPercentField(MAX_FEE_PERCENT, 'transactions.errors.invalidFeePercent'),
  vatPercent: createPercentField(MAX_VAT_PERCENT, 'transactions.errors.invalidVatPercent'),
};
