import { groupBy, sortBy } from '../collections';
import { countDaysBetween, type IsoDate } from '../dates';
import { getYearRange } from '../periods';
import { RULE_YEARS } from '../tax/ruleYears';
import type { FxRate } from './fxRate';

/** For each currency, the rates of consecutive days from `startDate`. Null marks a day without a rate. */
export type RateTable = Record<string, { startDate: IsoDate; rates: (string | null)[] } | undefined>;

/** The currencies in which Ukrainian banks commonly open business accounts. A release must bundle them. */
export const REQUIRED_CURRENCIES = ['USD', 'EUR', 'GBP', 'PLN', 'CHF', 'CAD'];

/** The output of `npm run rates:update`. It is loaded on first use, which keeps it out of start-up. */
export function loadBundledRateTable(): RateTable {
  return require('./bundledRates.json') as RateTable;
}

export function buildRateTable(fxRates: readonly FxRate[]): RateTable {
  const table: RateTable = {};
  const sortedRates = sortBy(
    fxRates,
    ({ currency }) => currency,
    ({ date }) => date,
  );
  for (const [currency, series] of groupBy(sortedRates, (fxRate) => fxRate.currency)) {
    const startDate = series[0].date;
    const sparseRates: string[] = [];
    for (const { date, rate } of series) sparseRates[countDaysBetween(startDate, date)] = rate;
    table[currency] = { startDate, rates: Array.from(sparseRates, (rate) => rate ?? null) };
  }
  return table;
}

export function findTableRate(table: RateTable, currency: string, date: IsoDate): string | undefined {
  const series = table[currency];
  return series?.rates[countDaysBetween(series.startDate, date)] ?? undefined;
}

/** Whether `table` has a rate for every required currency on every day of every rule year. */
export function coversRuleYears(table: RateTable): boolean {
  return REQUIRED_CURRENCIES.every((currency) =>
    RULE_YEARS.every(({ year }) => {
      const series = table[currency];
      if (!series) return false;
      const { startDate, endDate } = getYearRange(year);
      const startIndex = countDaysBetween(series.startDate, startDate);
      const endIndex = countDaysBetween(series.startDate, endDate);
      return (
        startIndex >= 0 &&
        endIndex < series.rates.length &&
        !series.rates.slice(startIndex, endIndex + 1).includes(null)
      );
    }),
  );
}
