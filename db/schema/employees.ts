import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Employee } from '@/domain/payroll/types';
import { createProfileIdColumn } from './profiles';

/** One row for each period of employment: a person who is hired again gets a new row. */
export const employees = sqliteTable('employees', {
  id: text('id').primaryKey(),
  profileId: createProfileIdColumn(),
  lastName: text('last_name').notNull(),
  firstName: text('first_name').notNull(),
  patronymic: text('patronymic').notNull(),
  taxId: text('tax_id').notNull(),
  sex: text('sex').$type<Employee['sex']>().notNull(),
  isCitizen: integer('is_citizen', { mode: 'boolean' }).notNull(),
  hireDate: text('hire_date').notNull(),
  dismissalDate: text('dismissal_date'),
  salaryMinor: integer('salary_minor').notNull(),
  terms: text('terms', { mode: 'json' }).$type<Employee['terms']>().notNull(),
});
