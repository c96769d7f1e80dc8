import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Shift } from '@/domain/register/types';
import { createProfileIdColumn } from './profiles';

export const shifts = sqliteTable(
  'shifts',
  {
    id: text('id').primaryKey(),
    profileId: createProfileIdColumn(),
    register: text('register', { mode: 'json' }).$type<Shift['register']>().notNull(),
    isTest: integer('is_test', { mode: 'boolean' }).notNull(),
    status: text('status').$type<Shift['status']>().notNull(),
    openedAt: integer('opened_at', { mode: 'timestamp_ms' }).notNull(),
    closedAt: integer('closed_at', { mode: 'timestamp_ms' }),
    openingFiscalNo: text('opening_fiscal_no').notNull(),
    openingCashMinor: integer('opening_cash_minor').notNull(),
    zNumber: text('z_number'),
    zTotals: text('z_totals', { mode: 'json' }).$type<Shift['zTotals']>(),
  },
  (table) => [index('shifts_status').on(table.profileId, table.status)],
);
