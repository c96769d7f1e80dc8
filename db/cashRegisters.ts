import { eq } from 'drizzle-orm';
import type { CashRegister } from '@/domain/register/types';
import type { Database } from './database';
import { cashRegisters } from './schema/cashRegisters';

export function findCashRegister(database: Database, profileId: string): CashRegister | undefined {
  return database.select().from(cashRegisters).where(eq(cashRegisters.profileId, profileId)).all().at(0);
}

export function selectCashRegister(database: Database, profileId: string): CashRegister {
  const register = findCashRegister(database, profileId);
  if (!register) throw new Error(`selectCashRegister: profileId=${profileId} has no register`);
  return register;
}

export function replaceCashRegister(database: Database, register: typeof cashRegisters.$inferInsert): void {
  database.delete(cashRegisters).where(eq(cashRegisters.profileId, register.profileId)).run();
  database.insert(cashRegisters).values(register).run();
}

export function updateCashRegister(database: Database, profileId: string, changes: Partial<CashRegister>): void {
  database.update(cashRegisters).set(changes).where(eq(cashRegisters.profileId, profileId)).run();
}
