import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ObligationMark } from '@/domain/payments/types';
import { createProfileIdColumn } from './profiles';

/** Payments and filings that no statement shows. */
export const obligationMarks = sqliteTable(
  'obligation_marks',
  {
    profileId: createProfileIdColumn(),
    obligationId: text('obligation_id').notNull(),
    origin: text('origin').$type<ObligationMark['origin']>().notNull(),
    date: text('date').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    priorTransactionIds: text('prior_transaction_ids', { mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.obligationId] })],
);
