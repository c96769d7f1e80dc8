import { eq } from 'drizzle-orm';
import type { SourceCoverage } from '@/domain/tax/statementGaps';
import type { Database } from './database';
import { sources } from './schema/sources';

export function selectCoverage(database: Database, profileId: string): SourceCoverage[] {
  const rows = database.select().from(sources).where(eq(sources.profileId, profileId)).all();
  return rows.flatMap(({ id, name, coverageStartDate: startDate, coverageEndDate: endDate }) =>
    startDate && endDate ? { sourceId: id, sourceName: name, startDate, endDate } : [],
  );
}
