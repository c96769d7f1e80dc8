import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Shift } from '@/domain/register/types';
import type { Database } from './database';
import { shifts } from './schema/shifts';

function queryNewestFirst(database: Database, ...conditions: SQL[]) {
  return database
    .select()
    .from(shifts)
    .where(and(...conditions))
    .orderBy(sql`rowid desc`);
}

/** Newest first. */
export function selectShifts(database: Database, profileId: string, limit: number): Shift[] {
  return queryNewestFirst(database, eq(shifts.profileId, profileId)).limit(limit).all();
}

export function selectShift(database: Database, shiftId: string): Shift {
  const [shift] = queryNewestFirst(database, eq(shifts.id, shiftId)).all();
  if (!shift) throw new Error(`selectShift: no shift with shiftId=${shiftId}`);
  return shift;
}

export function findOpenShift(database: Database, profileId: string): Shift | undefined {
  return queryNewestFirst(database, eq(shifts.profileId, profileId), eq(shifts.status, 'open')).all().at(0);
}

/** The latest shift of the same register and mode. */
export function findPreviousShift(
  database: Database,
  { profileId, register, isTest }: Pick<Shift, 'profileId' | 'register' | 'isTest'>,
): Shift | undefined {
  const isSameRegister = sql`${shifts.register} ->> 'fiscalNumber' = ${register.fiscalNumber}`;
  const query = queryNewestFirst(database, eq(shifts.profileId, profileId), eq(shifts.isTest, isTest), isSameRegister);
  return query.limit(1).all().at(0);
}

export function insertShift(database: Database, shift: typeof shifts.$inferInsert): void {
  database.insert(shifts).values(shift).run();
}

export function updateShift(database: Database, shiftId: string, changes: Partial<Shift>): void {
  database.update(shifts).set(changes).where(eq(shifts.id, shiftId)).run();
}
