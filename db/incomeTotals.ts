import { and, count, eq, isNull, ne, sql } from 'drizzle-orm';
import { sumBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import type { DailyIncome } from '@/domain/tax/types';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { isVisibleTransaction } from './visibleTransactions';

export function selectDailyIncomes(database: Database, profileId: string): DailyIncome[] {
  const amountMinor = sql<number>`sum(${transactions.taxableMinor})`;
  return database
    .select({ date: transactions.date, amountMinor })
    .from(transactions)
    .where(and(ne(transactions.taxableMinor, 0), isVisibleTransaction(profileId)))
    .groupBy(transactions.date)
    .having(sql`${amountMinor} <> 0`)
    .all();
}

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
