import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { BankProvider } from '@/domain/banks/types';
import type { AppError } from '@/domain/errors';
import { createProfileIdColumn } from './profiles';

/** One credential at one bank. The credential itself is in the secure store, as `tok_<id>`. */
export const bankConnections = sqliteTable('bank_connections', {
  id: text('id').primaryKey(),
  profileId: createProfileIdColumn(),
  provider: text('provider').$type<BankProvider>().notNull(),
  /** The account holder as the bank names them. */
  ownerName: text('owner_name').notNull(),
  /** The holder's personal accounts. They identify own transfers; their rows are never read. */
  personalIbans: text('personal_ibans', { mode: 'json' }).$type<string[]>().notNull(),
  /** The credential is gone and the rows were kept. Their classes still depend on the holder's IBANs. */
  isDisconnected: integer('is_disconnected', { mode: 'boolean' }).notNull().default(false),
  status: text('status', { enum: ['ok', 'error', 'revoked'] })
    .notNull()
    .default('ok'),
  errorCode: text('error_code').$type<AppError['code']>(),
  failureCount: integer('failure_count').notNull().default(0),
  retryAt: integer('retry_at', { mode: 'timestamp_ms' }),
  /** Stored so that the bank's rate limit is kept across a restart. */
  nextRequestAt: integer('next_request_at', { mode: 'timestamp_ms' }),
  /** Null when the account list must be read again. */
  accountsLoadedAt: integer('accounts_loaded_at', { mode: 'timestamp_ms' }),
});
