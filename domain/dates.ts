import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { memoize } from './memoize';

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Older Android versions reject the current name, `Europe/Kyiv`. */
const KYIV_TIME_ZONE = 'Europe/Kiev';

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isExists(getYear(text), getMonth(text) - 1, Number(text.slice(8)));
}

/** The calendar date of `localDate` in the phone's time zone. */
export function toIsoDate(localDate: Date): IsoDate {
  return formatISO(localDate, { representation: 'date' });
}

/** `month` is 1 to 12. The result is not validated; see `isIsoDate`. */
export function buildIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** The instant at which Kyiv's clocks show `time` (`HH:mm:ss`) on `date`. */
export function getKyivInstant(date: IsoDate, time = '00:00:00'): Date {
  return fromZonedTime(`${date}T${time}`, KYIV_TIME_ZONE);
}

// A time zone conversion goes through Intl, which is slow on a phone.
const getOffsetAtNoon = memoize((dayIndex: number): number => {
  const utcNoon = new Date((dayIndex + 0.5) * millisecondsInDay);
  return utcNoon.getTime() - getKyivInstant(utcNoon.toISOString().slice(0, 10), '12:00:00').getTime();
});

/** Returns the form `2026-07-01T12:30:00+03:00`. */
export function toKyivTimestamp(time: Date | number): string {
  // Kyiv's offset is a whole number of hours, and changes at 01:00 UTC.
  const offsetMs = getOffsetAtNoon(Math.floor((Number(time) - millisecondsInHour) / millisecondsInDay));
  return `${new Date(Number(time) + offsetMs).toISOString().slice(0, 19)}+0${offsetMs / millisecondsInHour}:00`;
}

export function getKyivDate(instant: Date): IsoDate {
  return toKyivTimestamp(instant).slice(0, 10);
}

/**
 * `pattern` takes `yyyy`, `MM`, `dd`, `HH`, `mm` and `ss`. The `formatInTimeZone` of date-fns-tz builds a local `Date`,
 * and so moves a time that the phone's own time zone skips in spring.
 */
export function formatKyivTime(time: Date | number, pattern: string): string {
  const [yyyy, MM, dd, HH, mm, ss] = toKyivTimestamp(time).split(/\D/);
  const fields: Record<string, string> = { yyyy, MM, dd, HH, mm, ss };
  return pattern.replace(/([a-zA-Z])\1*/g, (token) => {
    if (!fields[token]) throw new Error(`formatKyivTime: unsupported token=${token} in pattern="${pattern}"`);
    return fields[token];
  });
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 to 12. */
export function getMonth(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/**
 * Every recalculation of obligations shifts the same period bounds and deadlines, so the results are cached.
 * A local `Date` must not be: it names another day once the phone changes its time zone.
 */
function createDateShifter(addUnits: (localDate: Date, count: number) => Date) {
  return memoize((count: number) => memoize((date: IsoDate) => toIsoDate(addUnits(parseISO(date), count))));
}

const getDayShifter = createDateShifter(addDays);
const getMonthShifter = createDateShifter(addMonths);

export function shiftDays(date: IsoDate, dayCount: number): IsoDate {
  return getDayShifter(dayCount)(date);
}

export function shiftMonths(date: IsoDate, monthCount: number): IsoDate {
  return getMonthShifter(monthCount)(date);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function isWeekendDate(date: IsoDate): boolean {
  return isWeekend(parseISO(date));
}

export function getEarlierDate(left: IsoDate, right: IsoDate): IsoDate {
  return left < right ? left : right;
}

export function getLaterDate(left: IsoDate, right: IsoDate): IsoDate {
  return left > right ? left : right;
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

/** Reads a date typed into a form: `DD.MM.YYYY` with any separator or none, or a pasted `YYYY-MM-DD`. */
export function parseDateInput(text: string): IsoDate | undefined {
  const trimmedText = text.trim();
  const match = /^(\d{1,2})\D+(\d{1,2})\D+(\d{4})$/.exec(trimmedText) ?? /^(\d{2})(\d{2})(\d{4})$/.exec(trimmedText);
  const date = match ? buildIsoDate(Number(match[3]), Number(match[2]), Number(match[1])) : trimmedText;
  return isIsoDate(date) ? date : undefined;
}
