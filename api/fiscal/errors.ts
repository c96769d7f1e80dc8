import { AppError, type ErrorParams } from '@/domain/errors';
import { decodeText } from '@/domain/statements/decodeText';
import type { ErrorCode } from '@/locales/types';
import type { HttpResponse } from '../http';

const MAX_REASON_LENGTH = 300;

const ERROR_CODES_BY_SERVER_CODE: Record<number, ErrorCode> = {
  1: 'register.errors.registerUnknown',
  2: 'register.errors.accessDenied',
  3: 'register.errors.accessDenied',
  4: 'register.errors.stateConflict',
  5: 'register.errors.stateConflict',
  6: 'register.errors.stateConflict',
  7: 'register.errors.stateConflict',
  8: 'register.errors.stateConflict',
  // Concerns only commands, such as one that arrived after its timeout, so it must not stop a sale.
  11: 'register.errors.serverUnavailable',
  // The server cannot reach the key issuer's OCSP service, which is an outage and no verdict on the document.
  12: 'register.errors.serverUnavailable',
};

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  400: 'register.errors.rejected',
  401: 'register.errors.accessDenied',
  404: 'register.errors.registerUnknown',
  416: 'register.errors.rejected',
};

function createError(code: ErrorCode, message: string, reason: string, params?: ErrorParams): AppError {
  return new AppError(code, `fiscal server: ${message}`, {
    params: { ...params, reason: reason.trim().slice(0, MAX_REASON_LENGTH) },
  });
}

export function createServerError(serverCode: number, description: string): AppError {
  const code = ERROR_CODES_BY_SERVER_CODE[serverCode] ?? 'register.errors.rejected';
  return createError(code, `errorCode=${serverCode}`, description, { serverCode });
}

/** An unlisted status may come from a proxy, so it leaves the outcome unknown. */
export function createHttpError({ status, bytes }: HttpResponse): AppError {
  const text = decodeText(bytes);
  const match = status < 500 && /^Код помилки: (\d+) \w*([^]*)/.exec(text);
  if (match) return createServerError(Number(match[1]), match[2]);
  return createError(ERROR_CODES_BY_STATUS[status] ?? 'register.errors.serverUnavailable', `status=${status}`, text);
}

/** A reply that cannot be read says nothing about the document, so it counts as no reply. */
export function readReply<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (cause) {
    throw new AppError('register.errors.serverUnavailable', 'fiscal server: malformed reply', { cause });
  }
}
