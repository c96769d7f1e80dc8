import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { RefusalError } from '../requests';
import { computeHash } from './computeHash';

export interface CodeRequester {
  email: string;
  ipAddress: string;
}

const HOUR_MS = 3_600_000;

const QUOTAS = [
  { name: 'emailHourly', subject: 'email', windowMs: HOUR_MS, maxSendCount: 5 },
  { name: 'emailDaily', subject: 'email', windowMs: 24 * HOUR_MS, maxSendCount: 10 },
  // Higher, because a mobile operator puts many phones behind one address.
  { name: 'ipHourly', subject: 'ipAddress', windowMs: HOUR_MS, maxSendCount: 30 },
] as const;

/** Counts one message against every quota, or throws if one is used up. It must be the transaction's last read. */
export async function consumeSendQuotas(transaction: Transaction, requester: CodeRequester): Promise<void> {
  const now = Date.now();
  const references = QUOTAS.map(({ name, subject }) =>
    getFirestore().doc(`sendQuotas/${name}-${computeHash(requester[subject])}`),
  );
  const snapshots = await transaction.getAll(...references);

  for (const [index, { name, windowMs, maxSendCount }] of QUOTAS.entries()) {
    const sendTimes: number[] = snapshots[index].get('sendTimes') ?? [];
    const recentTimes = sendTimes.filter((time) => time > now - windowMs);
    if (recentTimes.length >= maxSendCount) {
      throw new RefusalError('tooManyRequests', `Quota ${name} is used up (maxSendCount=${maxSendCount})`);
    }
    transaction.set(references[index], {
      sendTimes: [...recentTimes, now],
      expiresAt: Timestamp.fromMillis(now + windowMs),
    });
  }
}
