import { and, eq } from 'drizzle-orm';
import type { Quarter } from '@/domain/periods';
import type { Database } from './database';
import { externalTotals } from './schema/externalTotals';

export function selectExternalTotals(database: Database, profileId: string) {
  const { year, quarter, origin, singleTaxMinor, militaryMinor, quotedTotals, originalTotals } = externalTotals;
  return database
    .select({ year, quarter, origin, singleTaxMinor, militaryMinor, quotedTotals, originalTotals })
    .from(externalTotals)
    .where(eq(externalTotals.profileId, profileId))
    .all();
}

export function upsertExternalTotals(database: Database, totals: typeof externalTotals.$inferInsert): void {
  const { profileId, year, quarter } = externalTotals;
  database
    .insert(externalTotals)
    .values(totals)
    .onConflictDoUpdate({ target: [profileId, year, quarter], set: totals })
    .run();
}

export function deleteExternalTotals(database: Database, profileId: string, { year, quarter }: Quarter): void {
  database
    .delete(externalTotals)
    .where(
      and(eq(externalTotals.profileId, profileId), eq(externalTotals.year, year), eq(externalTotals.quarter, quarter)),
    )
    .run();
}
