import { isWeekendDate, shiftDays, type IsoDate } from '../dates';
import type { FxRate } from './fxRate';

/** Friday for a Saturday or Sunday; otherwise `date`. The NBU publishes a rate for every weekday, holidays included. */
export function getRateDate(date: IsoDate): IsoDate {
  return isWeekendDate(date) ? getRateDate(shiftDays(date, -1)) : date;
}

/**
 * The rate in force on `date`, dated by the day on which it took effect. Only a weekend may use an earlier day's rate:
 * for a weekday that would be a stale rate, so the result is undefined.
 */
export function resolveRate(
  currency: string,
  date: IsoDate,
  findRate: (date: IsoDate) => string | undefined,
): FxRate | undefined {
  const rateDate = getRateDate(date);
  const exactRate = findRate(date);
  const weekdayRate = rateDate === date ? exactRate : findRate(rateDate);
  // A rate that is set monthly can change on a Saturday.
  if (exactRate && weekdayRate && Number(exactRate) !== Number(weekdayRate)) return { currency, date, rate: exactRate };
  const rate = exactRate ?? weekdayRate;
  return rate ? { currency, date: rateDate, rate } : undefined;
}
