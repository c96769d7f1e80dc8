import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { buildIsoDate, getKyivDate, isIsoDate, shiftDays, type IsoDate } from '../dates';
import { foldText } from '../text';
import type { Cell, DateOrder } from './types';

const YEAR_FIRST_PATTERN = /^(\d{4})[-./](\d{1,2})[-./](\d{1,2})(?=$|[\sT,])/;
const YEAR_LAST_PATTERN = /^(?:\d\d:[\d:]+,? )?(\d{1,2})([-./])(\d{1,2})\2(\d{4}|\d{2})(?=$|[\sT,рг])/;
const COMPACT_PATTERN = /^(20\d{2})(\d{2})(\d{2})(?:T?\d{6})?$/;
const DAY_MONTH_NAME_PATTERN = /^(\d{1,2})[\s.-]*([a-zа-яіїє]{3,9})[\s.,-]+(\d{4}|\d{2})(?=$|[\s,рг])/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,9})\.? (\d{1,2}),? (\d{4})(?=$|[\s,])/;
const INSTANT_PATTERN = /^20\d{2}-\d{2}-\d{2}[T ]\d{2}:\d{2}(:[\d.]+)? ?(Z|UTC|[+-]\d{2}(:?\d{2})?)$/;
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;

/** Ukrainian, Russian and English. */
const MONTH_PATTERNS = [
  /^(січ|янв|jan)/,
  /^(лют|фев|feb)/,
  /^(бер|мар|mar)/,
  /^(кві|апр|apr)/,
  /^(тра|ма[йя]|may)/,
  /^(чер|июн|jun)/,
  /^(лип|июл|jul)/,
  /^(сер|авг|aug)/,
  /^(вер|сен|sep)/,
  /^(жов|окт|oct)/,
  /^(лис|ноя|nov)/,
  /^(гру|дек|dec)/,
];

/** A year outside this century is a typing error or a number that is no date. */
function buildValidDate(yearText: string, month: string | number, day: string): IsoDate | undefined {
  const date = buildIsoDate(Number(yearText.padStart(4, '20')), Number(month), Number(day));
  return date.startsWith('20') && isIsoDate(date) ? date : undefined;
}

function parseMonthName(name: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

function parseNamedMonthDate(text: string): IsoDate | undefined {
  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return buildValidDate(dayFirst[3], parseMonthName(dayFirst[2]), dayFirst[1]);
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  return monthFirst ? buildValidDate(monthFirst[3], parseMonthName(monthFirst[1]), monthFirst[2]) : undefined;
}

/** Arithmetic, since a conversion through local time moves midnight to the previous day. */
function parseDateSerial(text: string, isDate1904: boolean): IsoDate | undefined {
  const date = shiftDays(isDate1904 ? '1904-01-01' : '1899-12-30', Number.parseInt(text, 10));
  return date.startsWith('20') ? date : undefined;
}

function parseYearLastDate([, first, separator, second, year]: string[], dateOrder?: DateOrder): IsoDate | undefined {
  // Dotted dates are day-first by convention; `01/02/2026` has two common readings.
  if (!dateOrder && separator !== '.' && Number(first) !== Number(second)) return undefined;
  return dateOrder === 'monthFirst' ? buildValidDate(year, first, second) : buildValidDate(year, second, first);
}

/** Reads a date with an optional time. Undefined for other content, and where the date needs a `dateOrder`. */
export function parseDateCell(cell: Cell, dateOrder?: DateOrder, isDate1904 = false): IsoDate | undefined {
  const text = String(cell);
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) return parseYearLastDate(yearLast, dateOrder);
  if (INSTANT_PATTERN.test(text)) {
    const instant = parseISO(text.replace(/ ?UTC$/, 'Z').replace(/ (?=[Z+-])/, ''));
    return isValid(instant) ? getKyivDate(instant) : undefined;
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildValidDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  return SERIAL_PATTERN.test(text) ? parseDateSerial(text, isDate1904) : parseNamedMonthDate(foldText(text));
}

/** Drops a local time, which does not affect the date, so that all cells of one day are equal. */
export function stripLocalTime(cell: Cell): string {
  return typeof cell === 'number' ? String(Math.floor(cell)) : cell.replace(/[ T]\d\d:\d\d(:\d\d)?$/, '');
}

/** The order that `cell` proves by a part above 12. */
export function findDateOrder(cell: Cell): DateOrder | undefined {
  const match = YEAR_LAST_PATTERN.exec(String(cell));
  if (!match) return undefined;
  if (Number(match[1]) > 12) return 'dayFirst';
  return Number(match[3]) > 12 && match[2] !== '.' ? 'monthFirst' : undefined;
}
