import { sql, type SQL } from 'drizzle-orm';

/** A table with one `value` per item. It takes one bound parameter, and each parameter costs a call into the driver. */
export function toJsonTable(items: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(items)})`;
}
