import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { reclassifications } from './schema/reclassifications';

export type Reclassification = typeof reclassifications.$inferSelect;

export function selectReclassifications(database: Database): Reclassification[] {
  return database.select().from(reclassifications).all();
}

export function insertReclassification(
  database: Database,
  profileId: string,
  counterpartyKey?: string,
): Reclassification {
  return database.insert(reclassifications).values({ profileId, counterpartyKey }).returning().all()[0];
}

export function deleteReclassification(database: Database, reclassificationId: number): void {
  database.delete(reclassifications).where(eq(reclassifications.id, reclassificationId)).run();
}
