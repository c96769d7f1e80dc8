import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createProfileIdColumn } from './profiles';

/**
 * The sum of `transactions.taxable_minor` by day, so that the tax engine reads days instead of rows. Triggers apply
 * updates and deletions. Inserts call `addDailyIncomes`, because a trigger makes SQLite copy each inserted row twice.
 */
export const dailyIncomes = sqliteTable(
  'daily_incomes',
  {
    profileId: createProfileIdColumn(),
    date: text('date').notNull(),
    amountMinor: integer('amount_minor').notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.date] })],
);
