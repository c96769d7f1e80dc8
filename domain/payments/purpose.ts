import { getMonth, getYear } from '../dates';
import { getQuarter } from '../periods';
import type { TaxKind } from '../tax/kinds';
import type { CalculatedObligation } from '../tax/types';

type Period = Pick<CalculatedObligation, 'periodStart' | 'periodEnd'>;

/** «Код виду сплати» of a tax, levy or ЄСВ (Ministry of Finance order 148 of 2023-03-22). */
export const PAYMENT_TYPE_CODE = '101';

// A purpose line is part of a bank document, so it is Ukrainian whatever the app's language.
const TAX_NAMES: Record<TaxKind, string> = {
  singleTax: 'єдиний податок',
  military: 'військовий збір',
  esv: 'єдиний внесок',
};
const MONTH_NAMES =
  'січень лютий березень квітень травень червень липень серпень вересень жовтень листопад грудень'.split(' ');
const QUARTER_NUMERALS = ['I', 'II', 'III', 'IV'];

/** `грудень 2026 року` or `IV квартал 2026 року` */
export function formatPurposePeriod({ periodStart, periodEnd }: Period): string {
  const month = getMonth(periodStart);
  const name =
    month === getMonth(periodEnd)
      ? MONTH_NAMES[month - 1]
      : `${QUARTER_NUMERALS[getQuarter(periodStart).quarter - 1]} квартал`;
  return `${name} ${getYear(periodStart)} року`;
}

export function buildPurpose(kind: TaxKind, period: Period): string {
  return `${PAYMENT_TYPE_CODE} ${TAX_NAMES[kind]} за ${formatPurposePeriod(period)}`;
}
