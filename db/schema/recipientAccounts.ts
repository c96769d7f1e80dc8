import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecipientAccount } from '@/domain/payments/types';
import type { TaxKind } from '@/domain/tax/kinds';
import { createProfileIdColumn } from './profiles';

/** Accounts from the cabinet or the user. Those learned from past payments are derived, not stored. */
export const recipientAccounts = sqliteTable(
  'recipient_accounts',
  {
    profileId: createProfileIdColumn(),
    kind: text('kind').$type<TaxKind>().notNull(),
    origin: text('origin').$type<RecipientAccount['origin']>().notNull(),
    date: text('date').notNull(),
    iban: text('iban').notNull(),
    recipientName: text('recipient_name').notNull(),
    recipientCode: text('recipient_code').notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.kind] })],
);
