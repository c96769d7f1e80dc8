import { eq, type SQL } from 'drizzle-orm';
import { transactions } from './schema/transactions';

/** The condition that every query over a profile's transactions starts from. */
export function isVisibleTransaction(profileId: string): SQL {
  return eq(transactions.profileId, profileId);
}
