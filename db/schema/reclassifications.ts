import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createProfileIdColumn } from './profiles';

/** Unfinished passes over stored rows. A pass runs in batches, so one that was interrupted is repeated at launch. */
export const reclassifications = sqliteTable('reclassifications', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  profileId: createProfileIdColumn(),
  /** Null for a pass over all rows of the profile. */
  counterpartyKey: text('counterparty_key'),
});
