import { sql, type SQL } from 'drizzle-orm';
import { imports } from './schema/imports';
import { transactions } from './schema/transactions';

const PENDING_ROW_IDS = sql`select id from ${transactions} where import_id in (select id from ${imports} where status = 'pending')`;

/**
 * The condition that every query over a profile's transactions starts from. It hides the rows of an unfinished import
 * by their id, which every index holds, so a query on a covering index stays on it.
 */
export function isVisibleTransaction(profileId: string): SQL {
  return sql`(${transactions.profileId} = ${profileId} and ${transactions.id} not in (${PENDING_ROW_IDS}))`;
}
