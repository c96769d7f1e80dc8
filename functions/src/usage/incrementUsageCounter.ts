import { randomInt } from 'node:crypto';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { UsageEventName } from '../../../domain/account/usageEvents';

/** Writes to one document queue up, so a day's count is the sum of this many documents. */
const SHARD_COUNT = 16;

export async function incrementUsageCounter(name: UsageEventName): Promise<void> {
  const [date] = new Date().toISOString().split('T');
  await getFirestore()
    .doc(`usageCounters/${date}-${randomInt(SHARD_COUNT)}`)
    .set({ date, [name]: FieldValue.increment(1) }, { merge: true });
}
