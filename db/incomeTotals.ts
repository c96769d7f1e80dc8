import { and, between, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import type { DailyIncome } from '@/domain/tax/types';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { isVisibleTransaction } from './visibleTransactions';

export function selectDailyIncomes(database: Database, profileId: string): DailyIncome[] {
  const amountMinor = sql<number>`sum(${transactions.taxableMinor})`;
  return database
    .select({ date: transactions.date, amountMinor })
    .from(transactions)
    .where(isVisibleTransaction(profileId))
    .groupBy(transactions.date)
    .having(sql`${amountMinor} <> 0`)
    .all();
}

function countRows(
  database: Database,
  profileId: string,
  range: DateRange | undefined,
  condition: SQL | undefined,
): number {
  const [{ rowCount }] = database
    .select({ rowCount: count() })
    .from(transactions)
    .where(
      and(
        isVisibleTransaction(profileId),
        condition,
        range && between(transactions.date, range.startDate, range.endDate),
      ),
    )
    .all();
  return rowCount;
}

/** Rows that are income but are not in the totals yet. */
export function countMissingRateRows(database: Database, profileId: string, range?: DateRange): number {
  // The first condition selects the partial index.
  return countRows(
    database,
    profileId,
    range,
    and(isNull(transactions.amountUahMinor), isNull(transactions.taxableMinor)),
  );
}

export function countUnreviewedRows(database: Database, profileId: string, range?: DateRange): number {
  return countRows(database, profileId, range, eq(transactions.needsReview, true));
}
