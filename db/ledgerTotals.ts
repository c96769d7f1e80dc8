import { and, eq, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { DateRange, IsoDate } from '@/domain/dates';
import type { ForeignAmount, LedgerAmounts } from '@/domain/insights/ledger';
import { HOME_CURRENCY } from '@/domain/money';
import type { Database } from './database';
import { transactions } from './schema/transactions';
import { matchesFilter } from './transactionList';

const { date, klass, isCash, currency, rateUsed, amountMinor, taxableMinor, counterparty } = transactions;

function sumTaxable(condition: SQL | undefined): SQL<number> {
  return sql`coalesce(sum(${taxableMinor}) filter (where ${condition}), 0)`;
}

/** In date order. A day whose only receipt has no exchange rate is listed with zeros. */
export function selectLedgerDays(
  database: Database,
  profileId: string,
  range: DateRange,
): (LedgerAmounts & { date: IsoDate })[] {
  return database
    .select({
      date,
      cashMinor: sumTaxable(and(eq(klass, 'income'), eq(isCash, true))),
      nonCashMinor: sumTaxable(and(eq(klass, 'income'), eq(isCash, false))),
      refundMinor: sumTaxable(eq(klass, 'refund')),
      totalMinor: sql<number>`coalesce(sum(${taxableMinor}), 0)`,
    })
    .from(transactions)
    .where(matchesFilter(profileId, { range, affectsIncome: true }))
    .groupBy(date)
    .orderBy(date)
    .all();
}

export function selectForeignAmounts(database: Database, profileId: string, range: DateRange): ForeignAmount[] {
  return database
    .select({ date, currency, rate: rateUsed, amountMinor: sql<number>`sum(${amountMinor})` })
    .from(transactions)
    .where(and(matchesFilter(profileId, { range, klass: 'income', affectsIncome: true }), ne(currency, HOME_CURRENCY)))
    .groupBy(date, currency, rateUsed)
    .all();
}

/** Up to `nameLimit` counterparties of each day's income, largest first. `nameCount` counts all of that day. */
export function selectMainCounterparties(database: Database, profileId: string, range: DateRange, nameLimit: number) {
  const ranked = database
    .select({
      date,
      name: counterparty,
      rank: sql`row_number() over (partition by ${date} order by sum(${taxableMinor}) desc, ${counterparty})`.as(
        'rank',
      ),
      nameCount: sql<number>`count(*) over (partition by ${date})`.as('name_count'),
    })
    .from(transactions)
    .where(and(matchesFilter(profileId, { range, affectsIncome: true }), ne(counterparty, '')))
    .groupBy(date, counterparty)
    .as('ranked');
  return database
    .select({ date: ranked.date, name: ranked.name, nameCount: ranked.nameCount })
    .from(ranked)
    .where(lte(ranked.rank, nameLimit))
    .orderBy(ranked.date, sql`${ranked.rank}`)
    .all();
}
