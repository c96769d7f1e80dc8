import { and, between, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { DateRange, IsoDate } from '@/domain/dates';
import { createRowPacker } from './createRowPacker';
import { addDailyIncomes } from './dailyIncomes';
import type { Database } from './database';
import { isInList, toTupleTable } from './jsonTable';
import { HAS_SOURCE_ASSIGNED_ID, transactions } from './schema/transactions';
import type { NewTransaction } from './transactions';

export type StoredRow = typeof transactions.$inferSelect;

const { id: _idColumn, ...INSERTED_COLUMNS } = getTableColumns(transactions);
const INSERTED_FIELDS = Object.keys(INSERTED_COLUMNS) as (keyof NewTransaction)[];

type InsertedRow = Required<NewTransaction>;
type RowPacker = ReturnType<typeof createRowPacker<InsertedRow>>;

/**
 * Passing values to the driver costs more than storing them, so a value that all rows share is bound once and the
 * others go as one JSON document.
 */
function insertPackedRows(database: Database, { firstRow, variedFields, tuples }: RowPacker): void {
  const columnNames = INSERTED_FIELDS.map((field) => sql.identifier(INSERTED_COLUMNS[field].name));
  const columnValues = INSERTED_FIELDS.map((field) =>
    variedFields.includes(field)
      ? sql.raw(`tuple ->> '$[${variedFields.indexOf(field)}]'`)
      : sql.param(firstRow[field], INSERTED_COLUMNS[field]),
  );
  // With every column in the table's order, `id` included, SQLite builds a row without copying its values.
  database.run(sql`
    insert into ${transactions} (id, ${sql.join(columnNames, sql`, `)})
    select null, ${sql.join(columnValues, sql`, `)}
    from ${toTupleTable(tuples)}
  `);
}

/** Inserts `rows` of one profile. Call it in a transaction. It reads each row once, so `rows` can be computed on demand. */
export function insertRows(database: Database, rows: Iterable<InsertedRow>): void {
  const incomesByDate = new Map<IsoDate, number>();
  let packer: RowPacker | undefined;
  for (const row of rows) {
    packer ??= createRowPacker(row, INSERTED_FIELDS);
    packer.addRow(row);
    incomesByDate.set(row.date, (incomesByDate.get(row.date) ?? 0) + (row.taxableMinor ?? 0));
  }
  if (!packer) return;
  insertPackedRows(database, packer);
  addDailyIncomes(database, packer.firstRow.profileId, [...incomesByDate]);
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
  const { id, importId, date, amountMinor, currency, counterparty, counterpartyTaxId, counterpartyIban, description } =
    transactions;
  return database
    .select({
      id,
      importId,
      date,
      amountMinor,
      currency,
      counterparty,
      counterpartyTaxId,
      counterpartyIban,
      description,
    })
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
      and(eq(transactions.sourceId, sourceId), HAS_SOURCE_ASSIGNED_ID, isInList(transactions.externalId, externalIds)),
    )
    .all();
}

export function selectRow(database: Database, id: number): StoredRow {
  return database.select().from(transactions).where(eq(transactions.id, id)).all()[0];
}
