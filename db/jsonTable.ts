import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { splitIntoBatches } from '@/domain/collections';

/** SQLite steps through an array to reach an index, so tuples are nested in short arrays. */
const TUPLE_GROUP_SIZE = 40;

function toJsonText(items: readonly unknown[]): SQL {
  // A driver copies bytes as they are, but may encode a string one character at a time.
  return sql`cast(${new TextEncoder().encode(JSON.stringify(items))} as text)`;
}

/** A table with one `value` per item. It takes one bound parameter, and each parameter costs a call into the driver. */
export function toJsonTable(items: readonly unknown[]): SQL {
  return sql`json_each(${toJsonText(items)})`;
}

/** A table with one `tuple` per item, as JSONB. `json_each` would turn each tuple into text to be parsed again. */
export function toTupleTable(tuples: readonly unknown[][]): SQL {
  const document = sql`jsonb(${toJsonText(splitIntoBatches(tuples, TUPLE_GROUP_SIZE))})`;
  const paths = tuples.map((_, index) => `$[${Math.floor(index / TUPLE_GROUP_SIZE)}][${index % TUPLE_GROUP_SIZE}]`);
  // OFFSET keeps SQLite from flattening the subquery, which would look the tuple up again for every use.
  return sql`(select jsonb_extract(${document}, value) as tuple from ${toJsonTable(paths)} limit -1 offset 0)`;
}

/** drizzle's `inArray` for a long list. */
export function isInList(value: SQLWrapper, items: readonly unknown[]): SQL {
  return sql`${value} in (select value from ${toJsonTable(items)})`;
}
