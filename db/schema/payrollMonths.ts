import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createProfileIdColumn } from './profiles';

export const payrollMonths = sqliteTable(
  'payroll_months',
  {
    profileId: createProfileIdColumn(),
    monthStart: text('month_start').notNull(),
    paymentDate: text('payment_date'),
    areTaxesPaid: integer('are_taxes_paid', { mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.monthStart] })],
);
