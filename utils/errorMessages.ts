import type { TFunction } from 'i18next';
import { AppError, type ErrorParams } from '@/domain/errors';
import type { ErrorCode } from '@/locales/types';

export function translateErrorCode(t: TFunction, code: ErrorCode, params: ErrorParams = {}): string {
  // The parameters depend on the code, which i18next's types cannot express for a union of keys.
  const translate = t as (key: ErrorCode, params: ErrorParams) => string;
  return translate(code, params);
}

function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && (/disk is full/i.test(error.message) || isStorageFullError(error.cause));
}

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  return isStorageFullError(error) ? 'common.errors.storageFull' : 'common.errors.unexpected';
}

/** The text that the user sees for any thrown value. Exception text never reaches the screen. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  return translateErrorCode(t, getErrorCode(error), error instanceof AppError ? error.params : {});
}
