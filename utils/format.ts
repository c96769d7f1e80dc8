import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { uk } from 'date-fns/locale/uk';
import { parseISO } from 'date-fns/parseISO';
import { getMonth, getYear, type DateRange, type IsoDate } from '@/domain/dates';
import { HOME_CURRENCY, toDecimalString } from '@/domain/money';
import { getMonthRange, getQuarter, getQuarterRange, getYearRange, type Quarter } from '@/domain/periods';
import type { Language } from '@/domain/settings';

const NO_BREAK_SPACE = '\u00a0';
const CURRENCY_SYMBOLS: Record<string, string> = { UAH: '₴', USD: '$', EUR: '€', GBP: '£' };
const DATE_LOCALES = { uk, en: enGB };
const ROMAN_QUARTERS = { 1: 'I', 2: 'II', 3: 'III', 4: 'IV' };

/** `-12345.6` becomes `−12 345,6`. Both languages use the spelling of Ukrainian banks. */
export function formatDecimal(decimal: string | number): string {
  const [integerPart, fractionPart] = String(decimal).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE).replace('-', '−');
  return fractionPart ? `${groupedPart},${fractionPart}` : groupedPart;
}

export function formatPercent(percent: string | number): string {
  return `${formatDecimal(percent)}%`;
}

/** `12 345,67 ₴` */
export function formatMoney(amountMinor: number, currency = HOME_CURRENCY): string {
  return `${formatDecimal(toDecimalString(amountMinor))}${NO_BREAK_SPACE}${CURRENCY_SYMBOLS[currency] ?? currency}`;
}

/** As `formatMoney`, with a plus before a positive amount. */
export function formatSignedMoney(amountMinor: number, currency = HOME_CURRENCY): string {
  return `${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, currency)}`;
}

/** The initial text of an amount field: `12345,67`. */
export function formatAmountInput(amountMinor: number): string {
  return toDecimalString(amountMinor).replace('.', ',');
}

/** `19.10.2026` */
export function formatNumericDate(date: IsoDate): string {
  return date.split('-').reverse().join('.');
}

/** `01.07.2026 – 30.09.2026`, or one date for a range of one day. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatNumericDate(startDate);
  return `${formatNumericDate(startDate)}${NO_BREAK_SPACE}– ${formatNumericDate(endDate)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The formats that depend on the language. Screens get them from `useDateFormats`. */
export function createDateFormats(language: Language) {
  const formatByPattern = (date: IsoDate, pattern: string) =>
    format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });

  /** `III квартал 2026` */
  const formatQuarter = ({ year, quarter }: Quarter) =>
    language === 'uk'
      ? `${ROMAN_QUARTERS[quarter]}${NO_BREAK_SPACE}квартал${NO_BREAK_SPACE}${year}`
      : `Q${quarter}${NO_BREAK_SPACE}${year}`;

  /** `жовтень 2026` */
  const formatMonth = (date: IsoDate) => formatByPattern(date, 'LLLL yyyy');

  return {
    formatQuarter,
    formatMonth,
    /** `III кв.` */
    formatShortQuarter: ({ quarter }: Quarter) =>
      language === 'uk' ? `${ROMAN_QUARTERS[quarter]}${NO_BREAK_SPACE}кв.` : `Q${quarter}`,
    /** `жов` */
    formatShortMonth: (date: IsoDate) => formatByPattern(date, 'LLLL').slice(0, 3),
    /** `19 жовтня 2026` */
    formatDate: (date: IsoDate) => formatByPattern(date, `d${NO_BREAK_SPACE}MMMM yyyy`),
    /** `19 жовтня` */
    formatDayMonth: (date: IsoDate) => formatByPattern(date, `d${NO_BREAK_SPACE}MMMM`),
    /** `19.10.2026, 09:05` on the phone's clock. */
    formatDateTime: (instant: Date) => format(instant, 'dd.MM.yyyy, HH:mm'),
    /** `09:05` on the phone's clock. */
    formatTime: (instant: Date) => format(instant, 'HH:mm'),
    /** The name of a whole month, quarter or year; otherwise the dates. */
    formatPeriod(range: DateRange): string {
      const { startDate, endDate } = range;
      const year = getYear(startDate);
      const isSameRange = (other: DateRange) => other.startDate === startDate && other.endDate === endDate;
      if (isSameRange(getMonthRange(year, getMonth(startDate)))) return formatMonth(startDate);
      if (isSameRange(getQuarterRange(getQuarter(startDate)))) return formatQuarter(getQuarter(startDate));
      if (isSameRange(getYearRange(year))) return language === 'uk' ? `${year} рік` : String(year);
      return formatDateRange(range);
    },
  };
}

export type DateFormats = ReturnType<typeof createDateFormats>;
