import type { Database } from '@/db/database';
import { insertFxRates, selectFxRates } from '@/db/fxRates';
import { groupBy } from '@/domain/collections';
import { getEarlierDate, getLaterDate, getYear, type DateRange, type IsoDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { findTableRate, type RateTable } from '@/domain/rates/rateTable';
import { getRateDate, resolveRate } from '@/domain/rates/resolveRate';
import type { FxProvider, RateClient, RateLookup } from './dependencies';

/** Spans the non-empty `dates`, and the Friday before them if the first is on a weekend. */
function getSpanningRange(dates: readonly IsoDate[]): DateRange {
  return { startDate: getRateDate(dates.reduce(getEarlierDate)), endDate: dates.reduce(getLaterDate) };
}

/** Reads the bundled table, then the database cache, and asks the NBU only for the dates that both lack. */
export function createFxProvider(database: Database, client: RateClient, loadTable: () => RateTable): FxProvider {
  return {
    async getRates(currency, dates) {
      const lookup: RateLookup = { rates: new Map() };
      if (dates.length === 0) return lookup;

      const storedRates = selectFxRates(database, currency, getSpanningRange(dates));
      const cachedRates = new Map(storedRates.map(({ date, rate }) => [date, rate]));
      const findRate = (date: IsoDate) => findTableRate(loadTable(), currency, date) ?? cachedRates.get(date);
      const unknownDates = dates.filter((date) => findRate(date) === undefined);

      try {
        // One request a year bounds the size of a reply, however far apart the dates are.
        for (const datesOfYear of groupBy(unknownDates, getYear).values()) {
          const fetchedRates = await client.fetchRates(getSpanningRange(datesOfYear), currency);
          insertFxRates(database, fetchedRates);
          for (const { date, rate } of fetchedRates) cachedRates.set(date, rate);
        }
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        lookup.error = error;
      }

      for (const date of dates) {
        const fxRate = resolveRate(currency, date, findRate);
        if (fxRate) lookup.rates.set(date, fxRate);
      }
      return lookup;
    },
  };
}
