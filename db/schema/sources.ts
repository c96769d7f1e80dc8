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
  coverageStartDate: text('coverage_start_date'),
  coverageEndDate: text('coverage_end_date'),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
});
