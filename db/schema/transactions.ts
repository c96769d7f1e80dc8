import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { ClassificationReason } from '@/domain/classification/types';
import type { ExpenseCategory } from '@/domain/transactions/expenseCategories';
import type { AmountIssue, TransactionClass } from '@/domain/transactions/types';
import { imports } from './imports';
import { createProfileIdColumn } from './profiles';
import { sources } from './sources';

/**
 * True where `external_id` came from a bank or a cash source, even if an import has since become the row's owner.
 * A query needs this condition to use the index of external ids.
 */
export const HAS_SOURCE_ASSIGNED_ID = sql`external_id NOT GLOB 'file:*'`;

/** `Transaction` in the domain documents the columns. */
export const transactions = sqliteTable(
  'transactions',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    profileId: createProfileIdColumn(),
    sourceId: text('source_id')
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
    externalId: text('external_id').notNull(),
    /** Null for a row that came from no file. */
    importId: integer('import_id').references(() => imports.id, { onDelete: 'cascade' }),

    // Facts.
    date: text('date').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    currency: text('currency').notNull(),
    counterparty: text('counterparty').notNull(),
    counterpartyTaxId: text('counterparty_tax_id'),
    counterpartyIban: text('counterparty_iban'),
    accountIban: text('account_iban'),
    description: text('description').notNull(),
    mcc: integer('mcc'),
    budgetCode: text('budget_code'),
    isCash: integer('is_cash', { mode: 'boolean' }).notNull().default(false),
    rateUsed: text('rate_used'),
    rateDate: text('rate_date'),

    // The user's choices.
    klassManual: integer('klass_manual', { mode: 'boolean' }).notNull().default(false),
    categoryManual: integer('category_manual', { mode: 'boolean' }).notNull().default(false),
    manualTaxableMinor: integer('manual_taxable_minor'),

    // Results of `deriveTransaction`, stored so that totals and filters run in SQL.
    klass: text('klass').$type<TransactionClass>().notNull(),
    reason: text('reason').$type<ClassificationReason>().notNull(),
    needsReview: integer('needs_review', { mode: 'boolean' }).notNull().default(false),
    isCashDeposit: integer('is_cash_deposit', { mode: 'boolean' }).notNull().default(false),
    category: text('category').$type<ExpenseCategory>(),
    amountUahMinor: integer('amount_uah_minor'),
    feeMinor: integer('fee_minor').notNull().default(0),
    vatMinor: integer('vat_minor').notNull().default(0),
    taxableMinor: integer('taxable_minor'),
    amountIssue: text('amount_issue').$type<AmountIssue>(),
    matchedTransactionId: integer('matched_transaction_id'),
    counterpartyKey: text('counterparty_key'),
  },
  (table) => [
    // Only banks and cash sources look rows up by id. A file's duplicates are found by date and amount.
    uniqueIndex('transactions_external_id').on(table.sourceId, table.externalId).where(HAS_SOURCE_ASSIGNED_ID),
    index('transactions_import')
      .on(table.importId)
      .where(sql`import_id IS NOT NULL`),
    // Orders the list, and covers the totals by day, month, class and category.
    index('transactions_totals').on(
      table.profileId,
      table.date,
      table.taxableMinor,
      table.amountUahMinor,
      table.klass,
      table.category,
      table.isCash,
      table.feeMinor,
    ),
    index('transactions_counterparty').on(table.profileId, table.counterpartyKey, table.amountMinor),
    // The remaining indexes hold few rows, so they add little to an import.
    index('transactions_tax_and_refund')
      .on(table.profileId, table.klass, table.date)
      .where(sql`klass = 'taxPayment' OR klass = 'refund'`),
    index('transactions_unreviewed')
      .on(table.profileId, table.needsReview, table.date)
      .where(sql`needs_review = 1`),
    index('transactions_missing_rate')
      .on(table.profileId, table.amountUahMinor, table.date, table.taxableMinor)
      .where(sql`amount_uah_minor IS NULL`),
    index('transactions_cash_deposit')
      .on(table.profileId, table.isCashDeposit)
      .where(sql`is_cash_deposit = 1`),
    index('transactions_matched')
      .on(table.profileId, table.matchedTransactionId)
      .where(sql`matched_transaction_id IS NOT NULL`),
  ],
);
