import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { sumBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { isVisibleTransaction } from './visibleTransactions';

export interface DailyRowCount {
  date: IsoDate;
  rowCount: number;
}

/** Counts the income rows that are not in the totals yet. */
export function selectMissingRateCounts(database: Database, profileId: string): DailyRowCount[] {
  return database
    .select({ date: transactions.date, rowCount: sql<number>`sum(${transactions.taxableMinor} is null)` })
    .from(transactions)
    .where(and(isVisibleTransaction(profileId), isNull(transactions.amountUahMinor)))
    .groupBy(transactions.date)
    .all();
}

export function selectUnreviewedCounts(database: Database, profileId: string): DailyRowCount[] {
  return database
    .select({ date: transactions.date, rowCount: count() })
    .from(transactions)
    .where(and(isVisibleTransaction(profileId), eq(transactions.needsReview, true)))
    .groupBy(transactions.date)
    .all();
}

export function countUnreviewedRows(database: Database, profileId: string): number {
  return sumBy(selectUnreviewedCounts(database, profileId), ({ rowCount }) => rowCount);
}
