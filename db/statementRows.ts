import { and, between, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import type { Database } from './database';
import { toJsonTable } from './jsonTable';
import { transactions } from './schema/transactions';
import type { NewTransaction } from './transactions';

export type StoredRow = typeof transactions.$inferSelect;

const { id: _idColumn, ...INSERTED_COLUMNS } = getTableColumns(transactions);

/** One statement for all `rows`, several times faster than drizzle's parameter per value. */
export function insertRows(database: Database, rows: readonly NewTransaction[]): void {
  const fields = (Object.keys(INSERTED_COLUMNS) as (keyof NewTransaction)[]).filter((field) =>
    rows.some((row) => row[field] !== undefined && row[field] !== null),
  );
  if (fields.length === 0) return;
  const columnNames = fields.map((field) => sql.identifier(INSERTED_COLUMNS[field].name));
  const columnValues = fields.map((_, index) => `value ->> ${index}`).join(', ');
  const tuples = rows.map((row) => fields.map((field) => row[field] ?? INSERTED_COLUMNS[field].default));
  database.run(
    sql`insert into ${transactions} ${columnNames} select ${sql.raw(columnValues)} from ${toJsonTable(tuples)}`,
  );
}

/** The fields that duplicate detection compares, in order of insertion. `importId` is null for a bank's row. */
export function selectComparableRows(
  database: Database,
  {
    profileId,
    sourceIds,
    range,
    limit = -1,
  }: { profileId: string; sourceIds: string[]; range: DateRange; limit?: number },
) {
  const { id, importId, date, amountMinor, currency, counterparty, counterpartyTaxId } = transactions;
  return database
    .select({ id, importId, date, amountMinor, currency, counterparty, counterpartyTaxId })
    .from(transactions)
    .where(
      and(
        eq(transactions.profileId, profileId),
        between(date, range.startDate, range.endDate),
        // The unary plus keeps the planner on the date index.
        inArray(sql`+${transactions.sourceId}`, sourceIds),
      ),
    )
    .orderBy(date, id)
    .limit(limit)
    .all();
}

export function selectRowsByExternalId(
  database: Database,
  sourceId: string,
  externalIds: readonly string[],
): StoredRow[] {
  return database
    .select()
    .from(transactions)
    .where(
      and(
        eq(transactions.sourceId, sourceId),
        sql`${transactions.externalId} in (select value from ${toJsonTable(externalIds)})`,
      ),
    )
    .all();
}

export function selectRow(database: Database, id: number): StoredRow {
  return database.select().from(transactions).where(eq(transactions.id, id)).all()[0];
}
