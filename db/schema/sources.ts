import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createProfileIdColumn } from './profiles';

/** An account that transactions come from: a connected bank account, an account known from files, or cash. */
export const sources = sqliteTable('sources', {
  id: text('id').primaryKey(),
  profileId: createProfileIdColumn(),
  provider: text('provider', { enum: ['monobank', 'privatbank', 'novapay', 'file', 'manual', 'register'] }).notNull(),
  name: text('name').notNull(),
  iban: text('iban'),
  currency: text('currency').notNull(),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
});

/** The dates that a bank has supplied for an account. A backfill in progress can leave several separate ranges. */
export const bankCoverage = sqliteTable('bank_coverage', {
  sourceId: text('source_id')
    .notNull()
    .references(() => sources.id, { onDelete: 'cascade' }),
  coverageStartDate: text('coverage_start_date').notNull(),
  coverageEndDate: text('coverage_end_date').notNull(),
});
