import { and, between, count, desc, eq, isNull, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { DateRange, IsoDate } from '@/domain/dates';
import type { Transaction, TransactionFilter } from '@/domain/transactions/types';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { matchesSearch } from './transactionSearch';
import { isVisibleTransaction } from './visibleTransactions';

export function matchesFilter(profileId: string, filter: TransactionFilter): SQL | undefined {
  const { date, klass, category, isCash, taxableMinor, amountUahMinor, needsReview } = transactions;
  return and(
    isVisibleTransaction(profileId),
    filter.range && between(date, filter.range.startDate, filter.range.endDate),
    filter.klass && eq(klass, filter.klass),
    filter.category && eq(category, filter.category),
    filter.isCash === undefined ? undefined : eq(isCash, filter.isCash),
    filter.affectsIncome ? or(ne(taxableMinor, 0), isNull(taxableMinor)) : undefined,
    filter.hasMissingRate ? isNull(amountUahMinor) : undefined,
    filter.needsReview ? eq(needsReview, true) : undefined,
    matchesSearch(filter.searchText ?? ''),
  );
}

function sumValues(value: SQLWrapper, condition: SQL = sql`1`): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${condition}), 0)`;
}

/** Newest first. */
export function selectLatestTransactions(
  database: Database,
  profileId: string,
  filter: TransactionFilter,
  rowLimit: number,
): Transaction[] {
  return database
    .select()
    .from(transactions)
    .where(matchesFilter(profileId, filter))
    .orderBy(desc(transactions.date), desc(transactions.id))
    .limit(rowLimit)
    .all();
}

/** The date of the row that `offset` newer rows of `range` precede. Undefined when `range` has no more rows. */
export function selectDateAtOffset(
  database: Database,
  profileId: string,
  range: DateRange,
  offset: number,
): IsoDate | undefined {
  return database
    .select({ date: transactions.date })
    .from(transactions)
    .where(matchesFilter(profileId, { range }))
    .orderBy(desc(transactions.date))
    .limit(1)
    .offset(offset)
    .all()
    .at(0)?.date;
}

/** Hryvnia totals of the matching rows. Unlike `selectFilterTotals`, it reads only indexed columns. */
export function selectMonthTotals(database: Database, profileId: string, filter: TransactionFilter) {
  const { klass, taxableMinor, amountUahMinor } = transactions;
  const [totals] = database
    .select({
      taxableMinor: sumValues(taxableMinor),
      expenseMinor: sumValues(sql`-${amountUahMinor}`, eq(klass, 'expense')),
      creditMinor: sumValues(amountUahMinor, sql`${amountUahMinor} > 0`),
      debitMinor: sumValues(sql`-${amountUahMinor}`, sql`${amountUahMinor} < 0`),
      missingRateCount: sumValues(isNull(amountUahMinor)),
    })
    .from(transactions)
    .where(matchesFilter(profileId, filter))
    .all();
  return totals;
}

export function selectFilterTotals(database: Database, profileId: string, filter: TransactionFilter) {
  const { taxableMinor, amountUahMinor, feeMinor, vatMinor, manualTaxableMinor, klass, isCashDeposit } = transactions;
  const [totals] = database
    .select({
      rowCount: count(),
      taxableMinor: sumValues(taxableMinor),
      expenseMinor: sumValues(sql`-${amountUahMinor}`, eq(klass, 'expense')),
      feeMinor: sumValues(feeMinor),
      vatMinor: sumValues(vatMinor),
      coveredMinor: sumValues(
        sql`${amountUahMinor} + ${feeMinor} - ${vatMinor} - ${taxableMinor}`,
        and(eq(isCashDeposit, true), eq(klass, 'income'), isNull(manualTaxableMinor)),
      ),
      refundMinor: sumValues(taxableMinor, eq(klass, 'refund')),
      manualChangeMinor: sumValues(sql`${manualTaxableMinor} - ${amountUahMinor}`, eq(klass, 'income')),
      missingRateCount: sumValues(isNull(amountUahMinor)),
    })
    .from(transactions)
    .where(matchesFilter(profileId, filter))
    .all();
  return totals;
}
