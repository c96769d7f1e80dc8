import { z } from 'zod';
import type { BankProvider } from '@/domain/banks/types';
import { parseDateInput } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { parseJson } from '@/domain/json';
import { parseCurrencyCell } from '@/domain/statements/currencies';
import { decodeText } from '@/domain/statements/decodeText';
import { parseAmountText } from '@/domain/statements/parseAmountText';

/** `DD.MM.YYYY`, with or without a time after it. */
export const dottedDateSchema = z
  .string()
  .transform((text) => parseDateInput(text.split(' ')[0]))
  .pipe(z.string());

/** A decimal string in major units, read as minor units. */
export const decimalAmountSchema = z
  .string()
  .transform((text) => parseAmountText(text, '.'))
  .pipe(z.number());

/** An ISO 4217 code as letters. An unknown number is kept, so that its rows are flagged as having no exchange rate. */
export const currencySchema = z
  .union([z.string().trim().min(1), z.number()])
  .transform((code) => parseCurrencyCell(code) ?? String(code));

/** Banks send an absent value as an empty string, null or nothing. */
export const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() || undefined);

/** Undefined when the body is not JSON, such as a gateway's error page. */
export function decodeJson(bytes: Uint8Array): unknown {
  return parseJson(decodeText(bytes));
}

export function createUnexpectedReplyError(provider: BankProvider, detail: string): AppError {
  return new AppError('banks.errors.unexpectedReply', `${provider}: unexpected reply (${detail})`);
}

/** One unreadable row fails the whole reply, since skipping it could lose income unnoticed. */
export function parseReply<Reply>(provider: BankProvider, schema: z.ZodType<Reply>, body: unknown): Reply {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw createUnexpectedReplyError(provider, `invalid value at path="${result.error.issues[0].path.join('.')}"`);
}

/** The temporary failure for an HTTP `status` that has no meaning specific to the provider. */
export function createStatusError(provider: BankProvider, status: number): AppError {
  if (status === 429) return new AppError('banks.errors.rateLimited', `${provider}: status=429`);
  if (status >= 500) return new AppError('banks.errors.unavailable', `${provider}: status=${status}`);
  return createUnexpectedReplyError(provider, `status=${status}`);
}
