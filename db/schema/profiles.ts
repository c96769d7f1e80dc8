import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { TaxRegime } from '@/domain/profiles/types';

export const profiles = sqliteTable('profiles', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  taxId: text('tax_id').notNull(),
  regDate: text('reg_date').notNull(),
  hasEmployees: integer('has_employees', { mode: 'boolean' }).notNull(),
  taxOfficeCode: text('tax_office_code').notNull(),
  taxRegimes: text('tax_regimes', { mode: 'json' }).$type<TaxRegime[]>().notNull(),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
});

/** The owner column of every table that holds a proprietor's data. Deleting the profile deletes the rows. */
export function createProfileIdColumn() {
  return text('profile_id')
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });
}
