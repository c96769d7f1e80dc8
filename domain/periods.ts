import { buildIsoDate, getMonth, getYear, shiftDays, shiftMonths, type DateRange, type IsoDate } from './dates';

export type QuarterNumber = 1 | 2 | 3 | 4;

export interface Quarter {
  year: number;
  quarter: QuarterNumber;
}

export const QUARTER_NUMBERS: readonly QuarterNumber[] = [1, 2, 3, 4];

function buildRange(startDate: IsoDate, monthCount: number): DateRange {
  return { startDate, endDate: shiftDays(shiftMonths(startDate, monthCount), -1) };
}

export function getQuarter(date: IsoDate): Quarter {
  return { year: getYear(date), quarter: QUARTER_NUMBERS[Math.floor((getMonth(date) - 1) / 3)] };
}

/** `month` is 1 to 12. */
export function getMonthRange(year: number, month: number): DateRange {
  return buildRange(buildIsoDate(year, month, 1), 1);
}

export function getQuarterRange({ year, quarter }: Quarter): DateRange {
  return buildRange(buildIsoDate(year, quarter * 3 - 2, 1), 3);
}

export function getYearRange(year: number): DateRange {
  return buildRange(buildIsoDate(year, 1, 1), 12);
}

export function listMonthRanges(year: number): DateRange[] {
  return Array.from({ length: 12 }, (_, index) => getMonthRange(year, index + 1));
}

export function listQuarterRanges(year: number): DateRange[] {
  return QUARTER_NUMBERS.map((quarter) => getQuarterRange({ year, quarter }));
}

export function shiftQuarters(quarter: Quarter, quarterCount: number): Quarter {
  return getQuarter(shiftMonths(getQuarterRange(quarter).startDate, quarterCount * 3));
}

export function isSameQuarter(left: Quarter, right: Quarter): boolean {
  return left.year === right.year && left.quarter === right.quarter;
}
