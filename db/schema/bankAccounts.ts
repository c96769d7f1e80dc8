import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { AccountSyncState } from '@/domain/banks/types';
import { bankConnections } from './bankConnections';
import { sources } from './sources';

/** A business account that a connection's credential can read. */
export const bankAccounts = sqliteTable(
  'bank_accounts',
  {
    id: text('id').primaryKey(),
    connectionId: text('connection_id')
      .notNull()
      .references(() => bankConnections.id, { onDelete: 'cascade' }),
    /** The bank's identifier for statement requests. */
    accountId: text('account_id').notNull(),
    iban: text('iban').notNull(),
    currency: text('currency').notNull(),
    /** Null while the account is not chosen for import. */
    sourceId: text('source_id').references(() => sources.id, { onDelete: 'set null' }),
    /** False when the bank no longer lists the account or refuses its statement. */
    isAvailable: integer('is_available', { mode: 'boolean' }).notNull().default(true),
    syncState: text('sync_state', { mode: 'json' }).$type<AccountSyncState>().notNull(),
    /** When the newest rows were last read. */
    lastSyncAt: integer('last_sync_at', { mode: 'timestamp_ms' }),
  },
  // PrivatBank uses one IBAN for several currencies.
  (table) => [uniqueIndex('bank_accounts_iban').on(table.connectionId, table.iban, table.currency)],
);
