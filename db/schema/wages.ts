import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EmploymentTerms } from '@/domain/payroll/types';
import { employees } from './employees';
import { createProfileIdColumn } from './profiles';

export const wages = sqliteTable(
  'wages',
  {
    profileId: createProfileIdColumn(),
    employeeId: text('employee_id')
      .notNull()
      .references(() => employees.id, { onDelete: 'cascade' }),
    monthStart: text('month_start').notNull(),
    grossMinor: integer('gross_minor').notNull(),
    /** Stored once the month's taxes are paid or reported, so that a later change of terms does not rewrite it. */
    terms: text('terms', { mode: 'json' }).$type<EmploymentTerms>(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.monthStart] })],
);
