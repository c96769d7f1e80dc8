import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { payrollMonths } from './schema/payrollMonths';

export function selectPayrollMonths(database: Database, profileId: string) {
  return database.select().from(payrollMonths).where(eq(payrollMonths.profileId, profileId)).all();
}

export function upsertPayrollMonth(database: Database, month: typeof payrollMonths.$inferSelect): void {
  database
    .insert(payrollMonths)
    .values(month)
    .onConflictDoUpdate({ target: [payrollMonths.profileId, payrollMonths.monthStart], set: month })
    .run();
}
