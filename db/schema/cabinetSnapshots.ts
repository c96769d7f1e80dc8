import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PayerCard, TaxAccount } from '@/domain/cabinet/types';
import { createProfileIdColumn } from './profiles';

/** The last successful read of the tax cabinet. */
export const cabinetSnapshots = sqliteTable('cabinet_snapshots', {
  profileId: createProfileIdColumn().primaryKey(),
  fetchedAt: integer('fetched_at', { mode: 'timestamp_ms' }).notNull(),
  items: text('items', { mode: 'json' }).$type<TaxAccount[]>().notNull(),
  payerCard: text('payer_card', { mode: 'json' }).$type<PayerCard>().notNull(),
});
