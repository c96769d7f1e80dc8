import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { sources } from './schema/sources';

export type Source = typeof sources.$inferSelect;

export function selectSources(database: Database, profileId: string): Source[] {
  return database.select().from(sources).where(eq(sources.profileId, profileId)).all();
}
