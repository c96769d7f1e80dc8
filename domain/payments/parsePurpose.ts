import {
  getEarlierDate,
  getLaterDate,
  getMonth,
  getYear,
  parseDateInput,
  type DateRange,
  type IsoDate,
} from '../dates';
import { getMonthRange, getYearRange } from '../periods';
import { foldText } from '../text';
import type { TaxTransfer } from './types';

/** Months that a purpose names, with the index in the text at which the mention ends. */
interface Mention {
  startMonth: number;
  endMonth: number;
  endIndex: number;
}

/** Ukrainian and Russian names in their usual cases and abbreviations. */
const MONTH_NAMES = [
  'січ(?:ень|ня|ні)?|янв(?:ар[ья])?',
  'лют(?:ий|ого|ому)?|фев(?:р|рал[ья])?',
  'бер(?:ез|езень|езня|езні)?|марта?',
  'квіт(?:ень|ня|ні)?|апр(?:ел[ья])?',
  'трав(?:ень|ня|ні)?|ма[йя]',
  'черв(?:ень|ня|ні)?|июн[ья]?',
  'лип(?:ень|ня|ні)?|июл[ья]?',
  'серп(?:ень|ня|ні)?|авг(?:уста?)?',
  'вер(?:ес|есень|есня|есні)?|сент(?:ябр[ья])?',
  'жовт(?:ень|ня|ні)?|окт(?:ябр[ья])?',
  'листоп(?:ад[аіу]?)?|нояб(?:р[ья])?',
  'груд(?:ень|ня|ні)?|дек(?:абр[ья])?',
];
// Roman numerals are typed with Latin and Cyrillic letters alike.
const QUARTER_NAMES = ['1|[iі]|перш[а-я]+', '2|[iі]{2}|друг[а-я]+', '3|[iі]{3}|трет[а-яі]+', '4|[iі1]v|четверт[а-я]+'];

const WORD_START = '(?:^|[^а-яіїєґa-z\\d])';
const ORDINAL_SUFFIX = '(?:-?(?:и?й|го))?';
const QUARTER_LIST_TAIL = `(?:(?: ?[-–,] ?| та | і )(?:${QUARTER_NAMES.join('|')})${ORDINAL_SUFFIX}){0,3}`;

const MENTION_PATTERNS = [
  ...MONTH_NAMES.map((name, index) => ({
    source: `(?:${name})(?![а-яіїєґ])`,
    startMonth: index + 1,
    endMonth: index + 1,
  })),
  ...QUARTER_NAMES.map((name, index) => ({
    source: `(?:(?:${name})${ORDINAL_SUFFIX}(?=${QUARTER_LIST_TAIL}[ .-]?кв(?!іт))|q${index + 1}\\b)`,
    startMonth: index * 3 + 1,
    endMonth: index * 3 + 3,
  })),
  { source: '(?:за|1|[iі]|перше)(?:-?е)? ?півріч', startMonth: 1, endMonth: 6 },
  { source: '(?:2|[iі]{2}|друге)(?:-?е)? ?півріч', startMonth: 7, endMonth: 12 },
  { source: '9 ?міс', startMonth: 1, endMonth: 9 },
].map(({ source, ...months }) => ({ pattern: new RegExp(WORD_START + source), ...months }));

const DATE = '\\b\\d{2}\\.\\d{2}\\.\\d{4}';
const DATE_RANGE_PATTERN = new RegExp(`(${DATE})[ р.]*(?:по|до|[-–]) ?(${DATE})`);
const DOCUMENT_DATE_PATTERN = new RegExp(`${DATE}|від \\d{1,2} \\S+(?: 20\\d{2})?`, 'g');
const NUMERIC_MONTH_PATTERN = /\b(?:(0?[1-9]|1[0-2])[-–])?(0?[1-9]|1[0-2])(?=[./]20\d{2}\b)/g;
const YEAR_PATTERN = /\b20(\d{2})\b|\b(\d{2}) ?р(?![а-нп-я])/;
/** A name can be a month: «ФОП Лютий». */
const PAYER_NAME_PATTERN = /ФОП(?: [А-ЯІЇЄҐ][а-яіїєґ'’]{2,})+/;
const DEBT_PATTERN = /^[*;| ]*140\b|борг|недоїмк/;

/** Without a year, a period that starts more than this many months after the payment is last year's. */
const MAX_MONTHS_AHEAD = 3;

function findYear(text: string): number | undefined {
  const match = YEAR_PATTERN.exec(text);
  return match ? 2000 + Number(match[1] ?? match[2]) : undefined;
}

function inferYear(month: number, paymentDate: IsoDate): number {
  return getYear(paymentDate) + Math.floor((getMonth(paymentDate) + MAX_MONTHS_AHEAD - month) / 12);
}

function findMentions(text: string): Mention[] {
  const namedMentions = MENTION_PATTERNS.flatMap(({ pattern, startMonth, endMonth }) => {
    const match = pattern.exec(text);
    return match ? { startMonth, endMonth, endIndex: match.index + match[0].length } : [];
  });
  const numericMentions = [...text.matchAll(NUMERIC_MONTH_PATTERN)].map((match) => ({
    startMonth: Number(match[1] ?? match[2]),
    endMonth: Number(match[2]),
    endIndex: match.index + match[0].length,
  }));
  return [...namedMentions, ...numericMentions].sort((left, right) => left.endIndex - right.endIndex);
}

function getMentionRange({ startMonth, endMonth }: Mention, year: number): DateRange {
  return { startDate: getMonthRange(year, startMonth).startDate, endDate: getMonthRange(year, endMonth).endDate };
}

function findDateRange(text: string): DateRange | undefined {
  const [startDate, endDate] = DATE_RANGE_PATTERN.exec(text)?.slice(1).map(parseDateInput) ?? [];
  return startDate && endDate && startDate <= endDate ? { startDate, endDate } : undefined;
}

/** The span of all months and quarters in `text`, or else the year that it names. */
function findNamedPeriod(text: string, paymentDate: IsoDate): DateRange | undefined {
  const mentions = findMentions(text);
  const firstYear = findYear(text);
  if (mentions.length === 0) return firstYear === undefined ? undefined : getYearRange(firstYear);

  const first = mentions[0];
  const last = mentions[mentions.length - 1];
  const lastYear = findYear(text.slice(last.endIndex));
  // «грудень-січень» crosses a year end; «лютий та січень» is only out of order.
  const yearOffset = first.startMonth - last.endMonth > 6 ? 1 : 0;
  const startYear =
    findYear(text.slice(first.endIndex, last.endIndex)) ??
    (lastYear === undefined ? (firstYear ?? inferYear(first.startMonth, paymentDate)) : lastYear - yearOffset);
  const firstRange = getMentionRange(first, startYear);
  const lastRange = getMentionRange(last, lastYear ?? startYear + yearOffset);
  return {
    startDate: getEarlierDate(firstRange.startDate, lastRange.startDate),
    endDate: getLaterDate(firstRange.endDate, lastRange.endDate),
  };
}

/** What the purpose line of a tax payment says about the obligations that it pays. */
export function parsePurpose(purpose: string, paymentDate: IsoDate): Pick<TaxTransfer, 'period' | 'isDebtPayment'> {
  const text = foldText(purpose.replace(PAYER_NAME_PATTERN, ''));
  return {
    period: findDateRange(text) ?? findNamedPeriod(text.replace(DOCUMENT_DATE_PATTERN, ' '), paymentDate),
    isDebtPayment: DEBT_PATTERN.test(text),
  };
}
