import { and, eq, inArray } from 'drizzle-orm';
import type { Filing, FilingKey } from '@/domain/filings/types';
import type { Database } from './database';
import { filings } from './schema/filings';

function matchesKey({ profileId, obligationId }: FilingKey) {
  return and(eq(filings.profileId, profileId), eq(filings.obligationId, obligationId));
}

export function selectFiling(database: Database, key: FilingKey): Filing | undefined {
  return database.select().from(filings).where(matchesKey(key)).all().at(0);
}

/** The profile's filings without their files. */
export function selectFilingSummaries(database: Database, profileId: string) {
  const { obligationId, type, period, status, totals, isExternal } = filings;
  return database
    .select({ obligationId, type, period, status, totals, isExternal })
    .from(filings)
    .where(eq(filings.profileId, profileId))
    .all();
}

/** The filings of all profiles that await a final receipt. */
export function selectPendingFilingKeys(database: Database): FilingKey[] {
  return database
    .select({ profileId: filings.profileId, obligationId: filings.obligationId })
    .from(filings)
    .where(inArray(filings.status, ['signed', 'sent']))
    .all();
}

export function insertFilingIfAbsent(database: Database, filing: typeof filings.$inferInsert): void {
  database.insert(filings).values(filing).onConflictDoNothing().run();
}

export function updateFiling(
  database: Database,
  key: FilingKey,
  changes: Partial<Omit<Filing, keyof FilingKey>>,
): void {
  database.update(filings).set(changes).where(matchesKey(key)).run();
}
