import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createProfileIdColumn } from './profiles';

/** The secure store cannot list its keys, so this table records which ones each profile owns. It holds no secret. */
export const secretKeys = sqliteTable('secret_keys', {
  key: text('key').primaryKey(),
  profileId: createProfileIdColumn(),
});
