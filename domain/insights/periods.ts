import { getEarlierDate, getMonth, getYear, shiftMonths, type DateRange, type IsoDate } from '../dates';
import { getMonthRange, getQuarter, getQuarterRange, getYearRange } from '../periods';

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A whole calendar month, quarter or year. */
export interface Period extends DateRange {
  unit: PeriodUnit;
}

const MONTH_COUNTS: Record<PeriodUnit, number> = { month: 1, quarter: 3, year: 12 };

/** The period that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: IsoDate): Period {
  if (unit === 'month') return { unit, ...getMonthRange(getYear(date), getMonth(date)) };
  if (unit === 'quarter') return { unit, ...getQuarterRange(getQuarter(date)) };
  return { unit, ...getYearRange(getYear(date)) };
}

export function shiftPeriod({ unit, startDate }: Period, periodCount: number): Period {
  return getPeriod(unit, shiftMonths(startDate, periodCount * MONTH_COUNTS[unit]));
}

/** The periods that share a day with `range`, in date order. */
export function listPeriods(unit: PeriodUnit, range: DateRange): Period[] {
  const periods: Period[] = [];
  let period = getPeriod(unit, range.startDate);
  while (period.startDate <= range.endDate) {
    periods.push(period);
    period = shiftPeriod(period, 1);
  }
  return periods;
}

export function getElapsedRange({ startDate, endDate }: DateRange, lastDate: IsoDate): DateRange {
  return { startDate, endDate: getEarlierDate(endDate, lastDate) };
}

/** The previous period. While `period` is running, it is cut at the same point: 1-12 May against 1-12 April. */
export function getComparisonRange(period: Period, today: IsoDate): DateRange {
  const { startDate, endDate } = shiftPeriod(period, -1);
  return { startDate, endDate: today < period.endDate ? shiftMonths(today, -MONTH_COUNTS[period.unit]) : endDate };
}
