import { and, eq, ne } from 'drizzle-orm';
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

export function upsertReturnMark(
  database: Database,
  profileId: string,
  mark: Pick<ObligationMark, 'obligationId' | 'origin' | 'date'>,
): void {
  upsertObligationMark(database, profileId, { ...mark, amountMinor: 0, priorTransactionIds: [] });
}

/** Deletes a mark that the user made. That of an accepted filing stays. */
export function deleteManualMark(database: Database, profileId: string, obligationId: string): void {
  database
    .delete(obligationMarks)
    .where(
      and(
        eq(obligationMarks.profileId, profileId),
        eq(obligationMarks.obligationId, obligationId),
        ne(obligationMarks.origin, 'filing'),
      ),
    )
    .run();
}
