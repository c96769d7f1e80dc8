import type { ErrorCode } from '@/locales/types';

export type ErrorParams = Record<string, string | number>;

/**
 * A failure that the user can understand and act on. `message` is for developers. The user sees the
 * translation of `code` (`'<area>.errors.<name>'`) with `params` interpolated. Neither may hold a secret.
 */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, message: string, options: { params?: ErrorParams; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.params = options.params ?? {};
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
