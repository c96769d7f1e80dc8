import { and, eq, gte, lte } from 'drizzle-orm';
import { getEarlierDate, getLaterDate, shiftDays, type DateRange } from '@/domain/dates';
import type { SourceCoverage } from '@/domain/tax/statementGaps';
import type { Database } from './database';
import { imports, importSources } from './schema/imports';
import { bankCoverage, sources } from './schema/sources';

function getCoverageFields(table: typeof bankCoverage | typeof imports) {
  return {
    sourceId: sources.id,
    sourceName: sources.name,
    startDate: table.coverageStartDate,
    endDate: table.coverageEndDate,
  };
}

/** The ranges that banks and files have supplied. Ranges of one account can overlap. */
export function selectCoverage(database: Database, profileId: string): SourceCoverage[] {
  const bankRanges = database
    .select(getCoverageFields(bankCoverage))
    .from(bankCoverage)
    .innerJoin(sources, eq(sources.id, bankCoverage.sourceId))
    .where(eq(sources.profileId, profileId));
  const fileRanges = database
    .select(getCoverageFields(imports))
    .from(imports)
    .innerJoin(importSources, eq(importSources.importId, imports.id))
    .innerJoin(sources, eq(sources.id, importSources.sourceId))
    .where(and(eq(imports.profileId, profileId), eq(imports.status, 'active')));
  return [...bankRanges.all(), ...fileRanges.all()];
}

/** Adds `range`, merged with the stored ranges that overlap or adjoin it. */
export function extendBankCoverage(database: Database, sourceId: string, range: DateRange): void {
  const mergedRanges = database
    .delete(bankCoverage)
    .where(
      and(
        eq(bankCoverage.sourceId, sourceId),
        lte(bankCoverage.coverageStartDate, shiftDays(range.endDate, 1)),
        gte(bankCoverage.coverageEndDate, shiftDays(range.startDate, -1)),
      ),
    )
    .returning()
    .all();
  const coverageStartDate = mergedRanges
    .map((merged) => merged.coverageStartDate)
    .reduce(getEarlierDate, range.startDate);
  const coverageEndDate = mergedRanges.map((merged) => merged.coverageEndDate).reduce(getLaterDate, range.endDate);
  database.insert(bankCoverage).values({ sourceId, coverageStartDate, coverageEndDate }).run();
}

export function deleteBankCoverage(database: Database, sourceId: string): void {
  database.delete(bankCoverage).where(eq(bankCoverage.sourceId, sourceId)).run();
}
