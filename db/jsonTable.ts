import { sql, type SQL } from 'drizzle-orm';

/** A table with one `value` per item. It takes one bound parameter, and each parameter costs a call into the driver. */
export function toJsonTable(items: readonly unknown[]): SQL {
  // A driver copies bytes as they are, but may encode a string one character at a time.
  return sql`json_each(cast(${new TextEncoder().encode(JSON.stringify(items))} as text))`;
}
