import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { secretKeys } from './schema/secretKeys';

export function selectSecretKeys(database: Database, profileId: string): string[] {
  const rows = database.select().from(secretKeys).where(eq(secretKeys.profileId, profileId)).all();
  return rows.map((row) => row.key);
}

export function insertSecretKey(database: Database, profileId: string, key: string): void {
  database.insert(secretKeys).values({ key, profileId }).onConflictDoNothing().run();
}

export function deleteSecretKey(database: Database, key: string): void {
  database.delete(secretKeys).where(eq(secretKeys.key, key)).run();
}
