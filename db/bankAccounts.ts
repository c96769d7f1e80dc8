import { eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { bankAccounts } from './schema/bankAccounts';

export type BankAccount = typeof bankAccounts.$inferSelect;

/** In order of creation. */
export function selectBankAccounts(database: Database, connectionId: string): BankAccount[] {
  return database
    .select()
    .from(bankAccounts)
    .where(eq(bankAccounts.connectionId, connectionId))
    .orderBy(sql`rowid`)
    .all();
}

export function insertBankAccount(database: Database, account: typeof bankAccounts.$inferInsert): BankAccount {
  return database.insert(bankAccounts).values(account).returning().all()[0];
}

export function updateBankAccount(
  database: Database,
  id: string,
  changes: Partial<Omit<BankAccount, 'id' | 'connectionId'>>,
): void {
  database.update(bankAccounts).set(changes).where(eq(bankAccounts.id, id)).run();
}
