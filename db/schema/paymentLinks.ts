import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createProfileIdColumn } from './profiles';
import { transactions } from './transactions';

/** The user's corrections to automatic payment matching. */
export const paymentLinks = sqliteTable('payment_links', {
  transactionId: integer('transaction_id')
    .primaryKey()
    .references(() => transactions.id, { onDelete: 'cascade' }),
  profileId: createProfileIdColumn(),
  /** Null for an unlinked payment, which settles nothing. */
  obligationId: text('obligation_id'),
});
