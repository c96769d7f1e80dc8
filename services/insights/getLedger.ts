import { selectForeignAmounts, selectLedgerDays } from '@/db/ledgerTotals';
import { selectProfile } from '@/db/profiles';
import { groupBy } from '@/domain/collections';
import { intersectRanges } from '@/domain/dateRanges';
import { getLaterDate, type DateRange } from '@/domain/dates';
import { buildLedger, getTotalsRange, type Ledger } from '@/domain/insights/ledger';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getDailyIncomes } from '../profiles/profileFacts';

/** Undefined when all of `requestedRange` precedes registration or lies in the future. */
export function getLedger(
  dependencies: CoreDependencies,
  profileId: string,
  requestedRange: DateRange,
): Ledger | undefined {
  const { database } = dependencies;
  const { regDate } = selectProfile(database, profileId);
  const today = getToday(dependencies);
  // The tax base includes a row that is dated after today, so the ledger does too.
  const lastDate = getLaterDate(today, getDailyIncomes(dependencies, profileId).at(-1)?.date ?? today);
  const range = intersectRanges(requestedRange, { startDate: regDate, endDate: lastDate });
  if (!range) return undefined;

  const yearStartDate = getLaterDate(getTotalsRange(range).startDate, regDate);
  const foreignAmountsByDate = groupBy(selectForeignAmounts(database, profileId, range), ({ date }) => date);
  const days = selectLedgerDays(database, profileId, { ...range, startDate: yearStartDate });
  return buildLedger(
    range,
    days.map((day) => ({ ...day, foreignAmounts: foreignAmountsByDate.get(day.date) ?? [] })),
  );
}
