import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { refusalSchema } from '@/domain/account/contract';
import { AppError } from '@/domain/errors';
import type { ErrorCode } from '@/locales/types';

const ERROR_CODES: Record<string, ErrorCode> = {
  // One message for all three, so that it does not say whether the address has an account.
  'auth/invalid-credential': 'account.errors.wrongCredentials',
  'auth/user-not-found': 'account.errors.wrongCredentials',
  'auth/wrong-password': 'account.errors.wrongCredentials',
  'auth/email-already-in-use': 'account.errors.signUpRefused',
  'auth/invalid-email': 'account.errors.invalidEmail',
  'auth/weak-password': 'account.errors.weakPassword',
  'auth/password-does-not-meet-requirements': 'account.errors.weakPassword',
  'auth/too-many-requests': 'account.errors.tooManyRequests',
  'auth/user-disabled': 'account.errors.accountDisabled',
  'auth/user-token-expired': 'account.errors.sessionEnded',
  'auth/invalid-user-token': 'account.errors.sessionEnded',
  'functions/unauthenticated': 'account.errors.sessionEnded',
};

function getErrorCode(error: FirebaseError): ErrorCode {
  const refusal = error instanceof FunctionsError ? refusalSchema.safeParse(error.details).data : undefined;
  if (refusal) return `account.errors.${refusal.reason}`;
  // The Functions and Firestore SDKs report a lost connection and a server fault with the same codes.
  return ERROR_CODES[error.code] ?? 'account.errors.unreachable';
}

export function hasFirebaseCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseError && error.code === code;
}

/** Rethrows an SDK's error as an `AppError`, and any other error unchanged. */
export function throwAppError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  throw new AppError(getErrorCode(error), `Firebase request failed (code=${error.code})`, { cause: error });
}
