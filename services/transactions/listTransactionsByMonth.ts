import type { Database } from '@/db/database';
import { selectDateAtOffset, selectLatestTransactions, selectMonthTotals } from '@/db/transactionList';
import { groupBy, sumBy } from '@/domain/collections';
import {
  getEarlierDate,
  getLaterDate,
  getMonth,
  getYear,
  shiftDays,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { getMonthRange } from '@/domain/periods';
import type { Transaction, TransactionFilter } from '@/domain/transactions/types';
import type { CoreDependencies } from '../dependencies';

export type MonthTotals = ReturnType<typeof selectMonthTotals> & { startDate: IsoDate };

interface TransactionMonth {
  /** They cover the whole month even where the row limit cuts `rows`. */
  totals: MonthTotals;
  rows: Transaction[];
}

export interface TransactionMonths {
  /** Newest first. */
  months: TransactionMonth[];
  /** The row limit was reached. */
  hasMore: boolean;
  /** Present while older rows remain to be searched. Its result includes `months`. */
  continueSearch?: () => TransactionMonths;
}

const ALL_DATES: DateRange = { startDate: '0001-01-01', endDate: '9999-12-31' };

/** No index serves a text search, so it reads about this many rows in a step, rounded up to whole months. */
const SEARCH_STEP_ROW_COUNT = 2000;

const getMonthRangeOfDate = (date: IsoDate) => getMonthRange(getYear(date), getMonth(date));
const countRows = (months: TransactionMonth[]) => sumBy(months, ({ rows }) => rows.length);

function listMonths(
  database: Database,
  profileId: string,
  filter: TransactionFilter & { range: DateRange },
  rowLimit: number,
): TransactionMonth[] {
  const latestRows = selectLatestTransactions(database, profileId, filter, rowLimit);
  const rowsByMonth = groupBy(latestRows, ({ date }) => date.slice(0, 'YYYY-MM'.length));

  return [...rowsByMonth.values()].map((rows) => {
    const { startDate, endDate } = getMonthRangeOfDate(rows[0].date);
    const range = {
      startDate: getLaterDate(startDate, filter.range.startDate),
      endDate: getEarlierDate(endDate, filter.range.endDate),
    };
    return { rows, totals: { ...selectMonthTotals(database, profileId, { ...filter, range }), startDate } };
  });
}

/** The newest `rowLimit` rows that match `filter`. A search through many rows returns after its first step. */
export function listTransactionsByMonth(
  { database }: CoreDependencies,
  profileId: string,
  filter: TransactionFilter,
  rowLimit: number,
): TransactionMonths {
  function runStep(newerMonths: TransactionMonth[], range: DateRange): TransactionMonths {
    const stepDate = filter.searchText && selectDateAtOffset(database, profileId, range, SEARCH_STEP_ROW_COUNT);
    const startDate = stepDate
      ? getLaterDate(getMonthRangeOfDate(stepDate).startDate, range.startDate)
      : range.startDate;
    const stepLimit = rowLimit - countRows(newerMonths);
    const months = [
      ...newerMonths,
      ...listMonths(database, profileId, { ...filter, range: { ...range, startDate } }, stepLimit),
    ];
    const hasMore = countRows(months) === rowLimit;
    if (hasMore || startDate === range.startDate) return { months, hasMore };
    return { months, hasMore, continueSearch: () => runStep(months, { ...range, endDate: shiftDays(startDate, -1) }) };
  }

  return runStep([], filter.range ?? ALL_DATES);
}
