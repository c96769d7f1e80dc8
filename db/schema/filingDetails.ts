import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { FilingDetails } from '@/domain/filings/detailsForm';
import { createProfileIdColumn } from './profiles';

export const filingDetails = sqliteTable('filing_details', {
  profileId: createProfileIdColumn().primaryKey(),
  details: text('details', { mode: 'json' }).$type<FilingDetails>().notNull(),
});
