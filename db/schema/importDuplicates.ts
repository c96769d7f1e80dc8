import { index, integer, primaryKey, sqliteTable } from 'drizzle-orm/sqlite-core';
import { imports } from './imports';
import { transactions } from './transactions';

/** Rows that an import supplied but that another import or a bank owns. They pass to it when the owner is removed. */
export const importDuplicates = sqliteTable(
  'import_duplicates',
  {
    importId: integer('import_id')
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    transactionId: integer('transaction_id')
      .notNull()
      .references(() => transactions.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.transactionId] }),
    index('import_duplicates_transaction').on(table.transactionId),
  ],
);
