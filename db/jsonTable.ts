import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A table with one `value` per item. It takes one bound parameter, and each parameter costs a call into the driver. */
export function toJsonTable(items: readonly unknown[]): SQL {
  // A driver copies bytes as they are, but may encode a string one character at a time.
  return sql`json_each(cast(${new TextEncoder().encode(JSON.stringify(items))} as text))`;
}

/** drizzle's `inArray` for a long list. */
export function isInList(value: SQLWrapper, items: readonly unknown[]): SQL {
  return sql`${value} in (select value from ${toJsonTable(items)})`;
}
