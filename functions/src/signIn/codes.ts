import { randomInt } from 'node:crypto';
import { getFirestore, Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../domain/account/contract';
import { computeHash } from './computeHash';
import { consumeSendQuotas, type CodeRequester } from './sendQuotas';

interface CodeRecord {
  codeHash: string;
  failedAttemptCount: number;
  issuedAt: Timestamp;
  expiresAt: Timestamp;
}

const MAX_ATTEMPT_COUNT = 5;
const RESEND_DELAY_SECONDS = 60;

function getCodeReference(email: string) {
  return getFirestore().doc(`signInCodes/${computeHash(email)}`) as DocumentReference<CodeRecord>;
}

async function readActiveCode(transaction: Transaction, email: string): Promise<CodeRecord | undefined> {
  const record = (await transaction.get(getCodeReference(email))).data();
  const isActive = record && record.expiresAt.toMillis() > Date.now() && record.failedAttemptCount < MAX_ATTEMPT_COUNT;
  return isActive ? record : undefined;
}

/** Replaces the address's code. Within the resend delay it keeps the one just sent, and returns no `code`. */
export function issueCode(requester: CodeRequester): Promise<{ code?: string; resendDelaySeconds: number }> {
  const { email } = requester;

  return getFirestore().runTransaction(async (transaction) => {
    const activeCode = await readActiveCode(transaction, email);
    const now = Timestamp.now();
    const remainingSeconds = activeCode ? activeCode.issuedAt.seconds + RESEND_DELAY_SECONDS - now.seconds : 0;
    if (remainingSeconds > 0) return { resendDelaySeconds: remainingSeconds };

    await consumeSendQuotas(transaction, requester);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    transaction.set(getCodeReference(email), {
      codeHash: computeHash(email, code),
      failedAttemptCount: 0,
      issuedAt: now,
      expiresAt: Timestamp.fromMillis(now.toMillis() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
    });
    return { code, resendDelaySeconds: RESEND_DELAY_SECONDS };
  });
}

export async function deleteCode(email: string): Promise<void> {
  await getCodeReference(email).delete();
}

/** A failure is returned, because throwing would roll back the count of attempts. */
export function redeemCode(email: string, code: string): Promise<'accepted' | 'wrongCode' | 'expiredCode'> {
  return getFirestore().runTransaction(async (transaction) => {
    const activeCode = await readActiveCode(transaction, email);
    if (!activeCode) return 'expiredCode';

    if (activeCode.codeHash !== computeHash(email, code)) {
      transaction.update(getCodeReference(email), { failedAttemptCount: activeCode.failedAttemptCount + 1 });
      return 'wrongCode';
    }
    transaction.delete(getCodeReference(email));
    return 'accepted';
  });
}
