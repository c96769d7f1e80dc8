import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { TaxTotals } from '@/domain/filings/types';
import type { QuarterNumber } from '@/domain/periods';
import { createProfileIdColumn } from './profiles';

/** Rows 12 and 23 of a filed declaration, as the user typed them or the cabinet's copy states them. */
export const externalTotals = sqliteTable(
  'external_totals',
  {
    profileId: createProfileIdColumn(),
    year: integer('year').notNull(),
    quarter: integer('quarter').$type<QuarterNumber>().notNull(),
    origin: text('origin', { enum: ['manual', 'cabinet'] }).notNull(),
    singleTaxMinor: integer('single_tax_minor').notNull(),
    militaryMinor: integer('military_minor').notNull(),
    /** Rows 13 and 24, where known. */
    quotedTotals: text('quoted_totals', { mode: 'json' }).$type<TaxTotals>(),
    /** Rows 12 and 23 before the first recorded correction. */
    originalTotals: text('original_totals', { mode: 'json' }).$type<TaxTotals>(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.year, table.quarter] })],
);
