import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Direction } from '@/domain/transactions/directions';
import type { ExpenseCategory } from '@/domain/transactions/expenseCategories';
import type { TransactionClass } from '@/domain/transactions/types';
import { createProfileIdColumn } from './profiles';

export const counterpartyRules = sqliteTable(
  'counterparty_rules',
  {
    profileId: createProfileIdColumn(),
    counterpartyKey: text('counterparty_key').notNull(),
    direction: text('direction').$type<Direction>().notNull(),
    klass: text('klass').$type<TransactionClass>(),
    category: text('category').$type<ExpenseCategory>(),
    feePercent: text('fee_percent'),
    vatPercent: text('vat_percent'),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.counterpartyKey, table.direction] })],
);
