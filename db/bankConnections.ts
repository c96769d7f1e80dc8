import { eq, sql } from 'drizzle-orm';
import { selectBankAccounts } from './bankAccounts';
import type { Database } from './database';
import { bankConnections } from './schema/bankConnections';

export type BankConnection = typeof bankConnections.$inferSelect;

/** In order of creation, disconnected ones included; those of all profiles when `profileId` is omitted. */
export function selectStoredConnections(database: Database, profileId?: string): BankConnection[] {
  return database
    .select()
    .from(bankConnections)
    .where(profileId === undefined ? undefined : eq(bankConnections.profileId, profileId))
    .orderBy(sql`rowid`)
    .all();
}

/** `selectStoredConnections` without the disconnected ones. */
export function selectBankConnections(database: Database, profileId?: string): BankConnection[] {
  return selectStoredConnections(database, profileId).filter((connection) => !connection.isDisconnected);
}

export function selectBankConnection(database: Database, connectionId: string): BankConnection | undefined {
  return selectBankConnections(database).find(({ id }) => id === connectionId);
}

/** Every IBAN that a bank has listed for the profile's owner, whether or not its rows are imported. */
export function selectOwnerIbans(database: Database, profileId: string): string[] {
  return selectStoredConnections(database, profileId).flatMap((connection) => [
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
