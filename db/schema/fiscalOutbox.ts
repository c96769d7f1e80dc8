import { customType, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { FiscalDocument } from '@/domain/register/documents';
import { createProfileIdColumn } from './profiles';

// Drizzle's own blob column needs the global Buffer, which Hermes lacks.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** The fiscal documents that the server has not confirmed. A row is written before its document is sent. */
export const fiscalOutbox = sqliteTable(
  'fiscal_outbox',
  {
    profileId: createProfileIdColumn(),
    localNumber: integer('local_number').notNull(),
    shiftId: text('shift_id').notNull(),
    receiptId: text('receipt_id'),
    document: text('document', { mode: 'json' }).$type<FiscalDocument>().notNull(),
    xml: bytes('xml').notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.localNumber] })],
);
