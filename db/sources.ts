import { and, eq, notExists, sql } from 'drizzle-orm';
import type { Database } from './database';
import { importSources } from './schema/imports';
import { sources } from './schema/sources';
import { transactions } from './schema/transactions';

export type Source = typeof sources.$inferSelect;

/** In order of creation. */
export function selectSources(database: Database, profileId: string): Source[] {
  return database
    .select()
    .from(sources)
    .where(eq(sources.profileId, profileId))
    .orderBy(sql`rowid`)
    .all();
}

/** Does nothing when `source.id` exists. */
export function insertSource(database: Database, source: Source): void {
  database.insert(sources).values(source).onConflictDoNothing().run();
}

export function updateSource(
  database: Database,
  sourceId: string,
  changes: Partial<Pick<Source, 'provider' | 'name'>>,
): Source {
  return database.update(sources).set(changes).where(eq(sources.id, sourceId)).returning().all()[0];
}

/** Deletes the file accounts that have neither a row nor an import. */
export function deleteUnusedFileSources(database: Database): void {
  database
    .delete(sources)
    .where(
      and(
        eq(sources.provider, 'file'),
        notExists(database.select().from(importSources).where(eq(importSources.sourceId, sources.id))),
        notExists(
          database.select({ id: transactions.id }).from(transactions).where(eq(transactions.sourceId, sources.id)),
        ),
      ),
    )
    .run();
}

/** Moves the rows and imports of one account to another, and deletes it. */
export function mergeSources(database: Database, fromSourceId: string, toSourceId: string): void {
  database.update(transactions).set({ sourceId: toSourceId }).where(eq(transactions.sourceId, fromSourceId)).run();
  for (const { importId } of database
    .select()
    .from(importSources)
    .where(eq(importSources.sourceId, fromSourceId))
    .all()) {
    database.insert(importSources).values({ importId, sourceId: toSourceId }).onConflictDoNothing().run();
  }
  database.delete(sources).where(eq(sources.id, fromSourceId)).run();
}
