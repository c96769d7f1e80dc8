import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Filing } from '@/domain/filings/types';
import { createProfileIdColumn } from './profiles';

/** One row for each return that the user has generated. A rejected return reuses its row when it is sent again. */
export const filings = sqliteTable(
  'filings',
  {
    profileId: createProfileIdColumn(),
    obligationId: text('obligation_id').notNull(),
    type: text('type').$type<Filing['type']>().notNull(),
    period: text('period', { mode: 'json' }).$type<Filing['period']>().notNull(),
    status: text('status').$type<Filing['status']>().notNull(),
    options: text('options', { mode: 'json' }).$type<Filing['options']>().notNull(),
    files: text('files', { mode: 'json' }).$type<Filing['files']>().notNull(),
    totals: text('totals', { mode: 'json' }).$type<Filing['totals']>(),
    isExternal: integer('is_external', { mode: 'boolean' }).notNull().default(false),
    resendCount: integer('resend_count').notNull().default(0),
    submittedAt: integer('submitted_at', { mode: 'timestamp_ms' }),
    submissionId: text('submission_id'),
    firstSearchedAt: integer('first_searched_at', { mode: 'timestamp_ms' }),
    lastSearchedAt: integer('last_searched_at', { mode: 'timestamp_ms' }),
    receipts: text('receipts', { mode: 'json' }).$type<Filing['receipts']>().notNull(),
    registrationNumber: text('registration_number'),
    rejection: text('rejection', { mode: 'json' }).$type<Filing['rejection']>(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.obligationId] })],
);
