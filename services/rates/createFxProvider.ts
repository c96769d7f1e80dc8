import type { Database } from '@/db/database';
import { insertFxRates, selectFxRates } from '@/db/fxRates';
import { getEarlierDate, getLaterDate, getYear, type DateRange, type IsoDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import { findTableRate, type RateTable } from '@/domain/rates/rateTable';
import { getRateDate, resolveRate } from '@/domain/rates/resolveRate';
import type { FxProvider, RateClient } from './dependencies';

interface LoadedRates {
  ratesByDate: Map<IsoDate, string>;
  /** Set when the NBU could not be asked for the dates that the cache lacks. */
  error?: AppError;
}

/** Spans the non-empty `dates`, and the Friday before them if the first is on a weekend. */
function getSpanningRange(dates: readonly IsoDate[]): DateRange {
  return { startDate: getRateDate(dates.reduce(getEarlierDate)), endDate: dates.reduce(getLaterDate) };
}

/** Reads the bundled table, then the database cache, and asks the NBU only for the dates that both lack. */
export function createFxProvider(database: Database, client: RateClient, loadTable: () => RateTable): FxProvider {
  const openBatches = new Map<string, { dates: IsoDate[]; result: Promise<LoadedRates> }>();

  async function loadRates(currency: string, dates: readonly IsoDate[]): Promise<LoadedRates> {
    const cachedRates = selectFxRates(database, currency, getSpanningRange(dates));
    const ratesByDate = new Map(cachedRates.map(({ date, rate }) => [date, rate]));
    const unknownDates = dates.filter((date) => !ratesByDate.has(date));
    if (unknownDates.length === 0) return { ratesByDate };

    try {
      const fetchedRates = await client.fetchRates(getSpanningRange(unknownDates), currency);
      insertFxRates(database, fetchedRates);
      for (const { date, rate } of fetchedRates) ratesByDate.set(date, rate);
      return { ratesByDate };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return { ratesByDate, error };
    }
  }

  /** Collects dates until the next microtask. One batch a year bounds a reply, however far apart the dates are. */
  function loadInBatch(currency: string, date: IsoDate): Promise<LoadedRates> {
    const batchKey = `${currency}:${getYear(date)}`;
    const openBatch = openBatches.get(batchKey);
    if (openBatch) {
      openBatch.dates.push(date);
      return openBatch.result;
    }

    const dates = [date];
    const result = Promise.resolve().then(() => {
      openBatches.delete(batchKey);
      return loadRates(currency, dates);
    });
    openBatches.set(batchKey, { dates, result });
    return result;
  }

  return {
    async getRate(currency, date) {
      const findBundledRate = (rateDate: IsoDate) => findTableRate(loadTable(), currency, rateDate);
      if (findBundledRate(date)) return resolveRate(currency, date, findBundledRate);

      const { ratesByDate, error } = await loadInBatch(currency, date);
      const fxRate = resolveRate(currency, date, (rateDate) => findBundledRate(rateDate) ?? ratesByDate.get(rateDate));
      if (!fxRate && error) throw error;
      return fxRate;
    },
  };
}
