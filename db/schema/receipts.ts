import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Receipt } from '@/domain/register/types';
import { createProfileIdColumn } from './profiles';
import { shifts } from './shifts';

export const receipts = sqliteTable(
  'receipts',
  {
    id: text('id').primaryKey(),
    profileId: createProfileIdColumn(),
    shiftId: text('shift_id')
      .notNull()
      .references(() => shifts.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<Receipt['kind']>().notNull(),
    items: text('items', { mode: 'json' }).$type<Receipt['items']>().notNull(),
    payment: text('payment').$type<Receipt['payment']>().notNull(),
    totalMinor: integer('total_minor').notNull(),
    roundingStepMinor: integer('rounding_step_minor').$type<Receipt['roundingStepMinor']>().notNull(),
    providedMinor: integer('provided_minor'),
    refundOf: text('refund_of'),
    status: text('status').$type<Receipt['status']>().notNull(),
    issuedAt: integer('issued_at', { mode: 'timestamp_ms' }).notNull(),
    fiscalNo: text('fiscal_no'),
    replacedFiscalNos: text('replaced_fiscal_nos', { mode: 'json' }).$type<string[]>().notNull().default([]),
    isIssuedOffline: integer('is_issued_offline', { mode: 'boolean' }).notNull().default(false),
    previousHash: text('previous_hash'),
  },
  (table) => [index('receipts_shift').on(table.shiftId), index('receipts_refund_of').on(table.refundOf)],
);
