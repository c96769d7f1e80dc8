import { eq, sql } from 'drizzle-orm';
import { selectBankAccounts } from './bankAccounts';
import type { Database } from './database';
import { bankConnections } from './schema/bankConnections';

export type BankConnection = typeof bankConnections.$inferSelect;

/** In order of creation; those of all profiles when `profileId` is omitted. */
export function selectBankConnections(database: Database, profileId?: string): BankConnection[] {
  return database
    .select()
    .from(bankConnections)
    .where(profileId === undefined ? undefined : eq(bankConnections.profileId, profileId))
    .orderBy(sql`rowid`)
    .all();
}

export function selectBankConnection(database: Database, connectionId: string): BankConnection | undefined {
  return database.select().from(bankConnections).where(eq(bankConnections.id, connectionId)).all().at(0);
}

/** Every IBAN that a connected bank lists for the profile's owner, whether or not its rows are imported. */
export function selectOwnerIbans(database: Database, profileId: string): string[] {
  return selectBankConnections(database, profileId).flatMap((connection) => [
    ...connection.personalIbans,
    ...selectBankAccounts(database, connection.id).map((account) => account.iban),
  ]);
}

export function insertBankConnection(
  database: Database,
  connection: typeof bankConnections.$inferInsert,
): BankConnection {
  return database.insert(bankConnections).values(connection).returning().all()[0];
}

export function updateBankConnection(
  database: Database,
  connectionId: string,
  changes: Partial<Omit<BankConnection, 'id' | 'profileId' | 'provider'>>,
): void {
  database.update(bankConnections).set(changes).where(eq(bankConnections.id, connectionId)).run();
}

export function deleteBankConnection(database: Database, connectionId: string): void {
  database.delete(bankConnections).where(eq(bankConnections.id, connectionId)).run();
}
