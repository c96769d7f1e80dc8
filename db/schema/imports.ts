import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createProfileIdColumn } from './profiles';
import { sources } from './sources';

/** One imported statement file. Its rows stay hidden while `status` is `pending`. */
export const imports = sqliteTable('imports', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  profileId: createProfileIdColumn(),
  status: text('status', { enum: ['pending', 'active'] }).notNull(),
  fileName: text('file_name').notNull(),
  rowCount: integer('row_count').notNull(),
  coverageStartDate: text('coverage_start_date').notNull(),
  coverageEndDate: text('coverage_end_date').notNull(),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
});

/** The accounts that an import covers. One file can hold several. */
export const importSources = sqliteTable(
  'import_sources',
  {
    importId: integer('import_id')
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    sourceId: text('source_id')
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.importId, table.sourceId] })],
);
