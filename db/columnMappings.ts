import { and, eq } from 'drizzle-orm';
import type { ColumnMapping } from '@/domain/statements/types';
import { foldText } from '@/domain/text';
import type { Database } from './database';
import { columnMappings } from './schema/columnMappings';

function getHeaderKey(headers: string[]): string {
  return foldText(headers.join(';'));
}

export function selectColumnMapping(
  database: Database,
  profileId: string,
  headers: string[],
): ColumnMapping | undefined {
  return database
    .select()
    .from(columnMappings)
    .where(and(eq(columnMappings.profileId, profileId), eq(columnMappings.headerKey, getHeaderKey(headers))))
    .all()
    .at(0)?.mapping;
}

export function upsertColumnMapping(
  database: Database,
  profileId: string,
  headers: string[],
  mapping: ColumnMapping,
): void {
  database
    .insert(columnMappings)
    .values({ profileId, headerKey: getHeaderKey(headers), mapping })
    .onConflictDoUpdate({ target: [columnMappings.profileId, columnMappings.headerKey], set: { mapping } })
    .run();
}
