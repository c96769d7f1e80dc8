import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { wages } from './schema/wages';

export function selectWages(database: Database, profileId: string) {
  return database.select().from(wages).where(eq(wages.profileId, profileId)).all();
}

export function upsertWage(database: Database, wage: typeof wages.$inferSelect): void {
  database
    .insert(wages)
    .values(wage)
    .onConflictDoUpdate({ target: [wages.employeeId, wages.monthStart], set: wage })
    .run();
}
