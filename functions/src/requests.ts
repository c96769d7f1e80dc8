import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import { z } from 'zod';
import type { RefusalReason } from '../../domain/account/contract';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  wrongCode: 'permission-denied',
  expiredCode: 'permission-denied',
  tooManyRequests: 'resource-exhausted',
  mailNotSent: 'unavailable',
  invalidReceipt: 'invalid-argument',
  foreignPurchase: 'permission-denied',
  verificationDelayed: 'unavailable',
};

const ENDED_SESSION_CODES = ['auth/id-token-revoked', 'auth/user-disabled', 'auth/user-not-found'];

/** An error whose `reason` the app translates for the user. */
export class RefusalError extends HttpsError {
  constructor(reason: RefusalReason, message: string) {
    super(ERROR_CODES[reason], message, { reason });
  }
}

export function parseRequestData<Data>(schema: z.ZodType<Data>, data: unknown): Data {
  const result = schema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

/** A callable accepts an ID token for up to an hour after its user is deleted or revoked, so this checks again. */
export async function requireUid({ auth }: CallableRequest): Promise<string> {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  try {
    return (await getAuth().verifyIdToken(auth.rawToken, true)).uid;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && ENDED_SESSION_CODES.includes(error.code))) throw error;
    throw new HttpsError('unauthenticated', `The ID token is no longer valid (code=${error.code})`);
  }
}
