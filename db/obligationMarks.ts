import { and, eq } from 'drizzle-orm';
import type { ObligationMark } from '@/domain/payments/types';
import type { Database } from './database';
import { obligationMarks } from './schema/obligationMarks';

export function selectObligationMarks(database: Database, profileId: string): ObligationMark[] {
  return database.select().from(obligationMarks).where(eq(obligationMarks.profileId, profileId)).all();
}

export function upsertObligationMark(database: Database, profileId: string, mark: ObligationMark): void {
  database
    .insert(obligationMarks)
    .values({ ...mark, profileId })
    .onConflictDoUpdate({ target: [obligationMarks.profileId, obligationMarks.obligationId], set: mark })
    .run();
}

export function deleteManualMark(database: Database, profileId: string, obligationId: string): void {
  database
    .delete(obligationMarks)
    .where(
      and(
        eq(obligationMarks.profileId, profileId),
        eq(obligationMarks.obligationId, obligationId),
        eq(obligationMarks.origin, 'manual'),
      ),
    )
    .run();
}
