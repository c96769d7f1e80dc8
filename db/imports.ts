import { and, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { toJsonTable } from './jsonTable';
import { importDuplicates } from './schema/importDuplicates';
import { imports, importSources } from './schema/imports';
import { sources } from './schema/sources';
import { transactions } from './schema/transactions';

export type StoredImport = typeof imports.$inferSelect;

/** Returns the import's id. */
export function insertPendingImport(
  database: Database,
  values: Omit<StoredImport, 'id' | 'status'>,
  sourceIds: string[],
): number {
  const [{ id }] = database
    .insert(imports)
    .values({ ...values, status: 'pending' })
    .returning()
    .all();
  for (const sourceId of sourceIds) database.insert(importSources).values({ importId: id, sourceId }).run();
  return id;
}

export function activateImport(database: Database, importId: number): void {
  const updatedRows = database
    .update(imports)
    .set({ status: 'active' })
    .where(eq(imports.id, importId))
    .returning()
    .all();
  if (updatedRows.length === 0) throw new Error(`activateImport: importId=${importId} was deleted while pending`);
}

/** Their rows are deleted by cascade. */
export function deleteImportsInProgress(database: Database): void {
  database.delete(imports).where(eq(imports.status, 'pending')).run();
}

/** Newest first. */
export function selectActiveImports(database: Database, profileId: string): StoredImport[] {
  return database
    .select()
    .from(imports)
    .where(and(eq(imports.profileId, profileId), eq(imports.status, 'active')))
    .orderBy(desc(imports.id))
    .all();
}

export function selectImportSourceNames(database: Database, importId: number): string[] {
  return database
    .select({ name: sources.name })
    .from(importSources)
    .innerJoin(sources, eq(sources.id, importSources.sourceId))
    .where(eq(importSources.importId, importId))
    .all()
    .map(({ name }) => name);
}

export function insertDuplicateLinks(database: Database, importId: number, transactionIds: readonly number[]): void {
  database.run(
    sql`insert or ignore into ${importDuplicates} (import_id, transaction_id) select ${importId}, value from ${toJsonTable(transactionIds)}`,
  );
}

export function moveDuplicateLinks(database: Database, fromTransactionId: number, toTransactionId: number): void {
  database.run(
    sql`update or ignore ${importDuplicates} set transaction_id = ${toTransactionId} where transaction_id = ${fromTransactionId}`,
  );
}

/** The earliest import, other than its owner, that also supplied the row. */
const NEXT_OWNER_ID = sql`(
  select min(links.import_id) from ${importDuplicates} links
  where links.transaction_id = ${transactions}.id and links.import_id is not ${transactions}.import_id
)`;

/** The rows that no other import and no bank supplied. */
export function countExclusiveRows(database: Database, importId: number): number {
  const [[rowCount]] = database.values<[number]>(
    sql`select count(*) from ${transactions} where import_id = ${importId} and ${NEXT_OWNER_ID} is null`,
  );
  return rowCount;
}

/** Deletes the rows that match `isOwned`, except those that another import also supplied, which pass to it. */
function releaseRows(database: Database, isOwned: SQL | undefined): void {
  database
    .delete(transactions)
    .where(and(isOwned, isNull(NEXT_OWNER_ID)))
    .run();
  database.update(transactions).set({ importId: NEXT_OWNER_ID }).where(isOwned).run();
}

export function deleteImport(database: Database, profileId: string, importId: number): void {
  const isTarget = and(eq(imports.id, importId), eq(imports.profileId, profileId));
  releaseRows(
    database,
    inArray(transactions.importId, database.select({ id: imports.id }).from(imports).where(isTarget)),
  );
  database.delete(imports).where(isTarget).run();
}

export function releaseBankRows(database: Database, sourceId: string): void {
  releaseRows(database, and(eq(transactions.sourceId, sourceId), isNull(transactions.importId)));
}
