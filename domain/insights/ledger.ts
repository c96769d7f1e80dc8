import { z } from 'zod';
import { sumBy } from '../collections';
import { intersectRanges } from '../dateRanges';
import { isDateInRange, type DateRange, type IsoDate } from '../dates';
import { dateField, withErrorCode } from '../formFields';
import { getElapsedRange, getPeriod, listPeriods, type PeriodUnit } from './periods';

export const LEDGER_PART_FIELDS = ['cashMinor', 'nonCashMinor', 'refundMinor'] as const;
export const LEDGER_AMOUNT_FIELDS = [...LEDGER_PART_FIELDS, 'totalMinor'] as const;

/** Taxable amounts. `refundMinor` is zero or negative, and `totalMinor` is the sum of the other three. */
export type LedgerAmounts = Record<(typeof LEDGER_AMOUNT_FIELDS)[number], number>;

/** A day's receipts in one foreign currency at one rate. */
export interface ForeignAmount {
  date: IsoDate;
  currency: string;
  amountMinor: number;
  /** Null while the rate is missing; the amount is then in no total. */
  rate: string | null;
}

export interface LedgerDay extends LedgerAmounts {
  date: IsoDate;
  foreignAmounts: ForeignAmount[];
}

/** A total, with the days that are listed above it. Only a month has days. */
export interface LedgerSection extends LedgerAmounts {
  kind: PeriodUnit | 'period';
  range: DateRange;
  days: LedgerDay[];
}

export interface Ledger {
  range: DateRange;
  totals: LedgerAmounts;
  sections: LedgerSection[];
}

export const ledgerRangeSchema = z
  .object({ startDate: dateField, endDate: dateField })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    ...withErrorCode('insights.errors.reversedRange'),
  });

/** The dates that a ledger's totals cover: its range, extended back to the start of its first year. */
export function getTotalsRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: getPeriod('year', startDate).startDate, endDate };
}

/**
 * Lists each month of `range`, and after the months of a quarter the totals from the start of that quarter and year.
 * `days` are in date order and cover `getTotalsRange(range)`.
 */
export function buildLedger(range: DateRange, days: readonly LedgerDay[]): Ledger {
  function buildSection(kind: LedgerSection['kind'], sectionRange: DateRange): LedgerSection {
    const sectionDays = days.filter(({ date }) => isDateInRange(date, sectionRange));
    return {
      kind,
      range: sectionRange,
      days: kind === 'month' ? sectionDays : [],
      cashMinor: sumBy(sectionDays, (day) => day.cashMinor),
      nonCashMinor: sumBy(sectionDays, (day) => day.nonCashMinor),
      refundMinor: sumBy(sectionDays, (day) => day.refundMinor),
      totalMinor: sumBy(sectionDays, (day) => day.totalMinor),
    };
  }

  const sections = listPeriods('quarter', range).flatMap((quarter) => {
    const monthRanges = listPeriods('month', quarter).flatMap((month) => intersectRanges(month, range) ?? []);
    const quarterRange = getElapsedRange(quarter, range.endDate);
    return [
      ...monthRanges.map((monthRange) => buildSection('month', monthRange)),
      buildSection('quarter', quarterRange),
      buildSection('year', getElapsedRange(getPeriod('year', quarter.startDate), quarterRange.endDate)),
    ];
  });

  const totals = buildSection('period', range);
  const hasPeriodTotal = sections.some(
    ({ range: { startDate, endDate } }) => startDate === range.startDate && endDate === range.endDate,
  );
  return { range, totals, sections: hasPeriodTotal ? sections : [...sections, totals] };
}
