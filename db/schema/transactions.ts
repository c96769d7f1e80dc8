import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { TransactionClass } from '@/domain/transactions/types';
import { createProfileIdColumn } from './profiles';
import { sources } from './sources';

export const transactions = sqliteTable(
  'transactions',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    profileId: createProfileIdColumn(),
    sourceId: text('source_id')
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    externalId: text('external_id').notNull(),
    date: text('date').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    currency: text('currency').notNull(),
    counterparty: text('counterparty').notNull(),
    counterpartyTaxId: text('counterparty_tax_id'),
    counterpartyIban: text('counterparty_iban'),
    description: text('description').notNull(),
    mcc: integer('mcc'),
    budgetCode: text('budget_code'),
    isCash: integer('is_cash', { mode: 'boolean' }).notNull().default(false),
    klass: text('klass').$type<TransactionClass>().notNull(),
    klassManual: integer('klass_manual', { mode: 'boolean' }).notNull().default(false),
    needsReview: integer('needs_review', { mode: 'boolean' }).notNull().default(false),
    category: text('category'),
    rateUsed: text('rate_used'),
    rateDate: text('rate_date'),
    /** Null while the exchange rate is missing. */
    amountUahMinor: integer('amount_uah_minor'),
    /**
     * What the row adds to taxable income: negative for a deductible refund to a client, 0 for a row that is not
     * income, and null for income whose exchange rate is missing. Income is the sum of this column.
     */
    taxableMinor: integer('taxable_minor'),
  },
  (table) => [
    uniqueIndex('transactions_external_id').on(table.sourceId, table.externalId),
    // Covers the daily income totals that every tax amount starts from.
    index('transactions_daily_income').on(table.profileId, table.date, table.taxableMinor),
  ],
);
