import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ColumnMapping } from '@/domain/statements/types';
import { createProfileIdColumn } from './profiles';

/** The mapping that the user last chose for files with the same header row. */
export const columnMappings = sqliteTable(
  'column_mappings',
  {
    profileId: createProfileIdColumn(),
    headerKey: text('header_key').notNull(),
    mapping: text('mapping', { mode: 'json' }).$type<ColumnMapping>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.headerKey] })],
);
