import { and, countDistinct, desc, eq, lt } from 'drizzle-orm';
import type { OutboxEntry } from '@/domain/register/documents';
import type { Database } from './database';
import { fiscalOutbox } from './schema/fiscalOutbox';

/** In the order of their local numbers; all of them without a `limit`. */
export function selectOutboxEntries(database: Database, profileId: string, limit = -1): OutboxEntry[] {
  return database
    .select()
    .from(fiscalOutbox)
    .where(eq(fiscalOutbox.profileId, profileId))
    .orderBy(fiscalOutbox.localNumber)
    .limit(limit)
    .all();
}

export function findOutboxEntryBefore(
  database: Database,
  profileId: string,
  localNumber: number,
): OutboxEntry | undefined {
  return database
    .select()
    .from(fiscalOutbox)
    .where(and(eq(fiscalOutbox.profileId, profileId), lt(fiscalOutbox.localNumber, localNumber)))
    .orderBy(desc(fiscalOutbox.localNumber))
    .limit(1)
    .all()
    .at(0);
}

export function countOutboxReceipts(database: Database, profileId: string): number {
  const [{ receiptCount }] = database
    .select({ receiptCount: countDistinct(fiscalOutbox.receiptId) })
    .from(fiscalOutbox)
    .where(eq(fiscalOutbox.profileId, profileId))
    .all();
  return receiptCount;
}

/** Replaces the entry that has the same local number. */
export function upsertOutboxEntry(database: Database, entry: OutboxEntry): void {
  const row = { ...entry, localNumber: entry.document.localNumber };
  database
    .insert(fiscalOutbox)
    .values(row)
    .onConflictDoUpdate({ target: [fiscalOutbox.profileId, fiscalOutbox.localNumber], set: row })
    .run();
}

export function deleteOutboxEntry(database: Database, { profileId, document }: OutboxEntry): void {
  database
    .delete(fiscalOutbox)
    .where(and(eq(fiscalOutbox.profileId, profileId), eq(fiscalOutbox.localNumber, document.localNumber)))
    .run();
}
