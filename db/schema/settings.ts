import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Settings of the phone, shared by all profiles. */
export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});
