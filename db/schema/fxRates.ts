import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Official rates fetched from the NBU. They are public, so all profiles share them. */
export const fxRates = sqliteTable(
  'fx_rates',
  {
    currency: text('currency').notNull(),
    date: text('date').notNull(),
    rate: text('rate').notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.date] })],
);
