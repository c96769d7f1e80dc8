import { and, eq, sql } from 'drizzle-orm';
import type { Employee } from '@/domain/payroll/types';
import type { Database } from './database';
import { employees } from './schema/employees';

/** In order of creation. */
export function selectEmployees(database: Database, profileId: string): Employee[] {
  return database
    .select()
    .from(employees)
    .where(eq(employees.profileId, profileId))
    .orderBy(sql`rowid`)
    .all();
}

export function upsertEmployee(database: Database, profileId: string, employee: Employee): void {
  database
    .insert(employees)
    .values({ ...employee, profileId })
    .onConflictDoUpdate({ target: employees.id, set: employee, setWhere: eq(employees.profileId, profileId) })
    .run();
}

export function deleteEmployee(database: Database, profileId: string, employeeId: string): void {
  database
    .delete(employees)
    .where(and(eq(employees.profileId, profileId), eq(employees.id, employeeId)))
    .run();
}
