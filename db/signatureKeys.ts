import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { signatureKeys } from './schema/signatureKeys';

export type SignatureKeyRow = typeof signatureKeys.$inferSelect;

export function selectSignatureKey(database: Database, profileId: string): SignatureKeyRow | undefined {
  return database.select().from(signatureKeys).where(eq(signatureKeys.profileId, profileId)).all().at(0);
}

export function upsertSignatureKey(database: Database, row: SignatureKeyRow): void {
  database.insert(signatureKeys).values(row).onConflictDoUpdate({ target: signatureKeys.profileId, set: row }).run();
}

export function deleteSignatureKey(database: Database, profileId: string): void {
  database.delete(signatureKeys).where(eq(signatureKeys.profileId, profileId)).run();
}
