import { z } from 'zod';
import { getEarlierDate, getLaterDate, getMonth, getYear, type DateRange, type IsoDate } from '../dates';
import { dateField, withErrorCode } from '../formFields';
import { getMonthRange } from '../periods';
import { getRowRange } from './accounts';
import type { ParsedStatement } from './types';

export function widenRange(range: DateRange, includedRange = range): DateRange {
  return {
    startDate: getEarlierDate(range.startDate, includedRange.startDate),
    endDate: getLaterDate(range.endDate, includedRange.endDate),
  };
}

function getWholeMonths({ startDate, endDate }: DateRange): DateRange {
  return widenRange(
    getMonthRange(getYear(startDate), getMonth(startDate)),
    getMonthRange(getYear(endDate), getMonth(endDate)),
  );
}

/**
 * The period in the file's title, or else the whole months of its rows, since statements are requested by month.
 * It includes every row, and otherwise ends no later than `today`. Undefined for a file with neither.
 */
export function proposeCoverage(
  { rows, statedRange }: Pick<ParsedStatement, 'rows' | 'statedRange'>,
  today: IsoDate,
): DateRange | undefined {
  const rowRange = rows.length > 0 ? getRowRange(rows) : undefined;
  const range = statedRange ?? (rowRange && getWholeMonths(rowRange));
  if (!range || range.startDate > today) return rowRange;
  return widenRange({ ...range, endDate: getEarlierDate(range.endDate, today) }, rowRange);
}

export function createCoverageSchema(rowRange: DateRange | undefined, today: IsoDate) {
  return z
    .object({
      startDate: dateField.refine(
        (date) => !rowRange || date <= rowRange.startDate,
        withErrorCode('imports.errors.coverageStartsLate'),
      ),
      endDate: dateField
        .refine((date) => !rowRange || date >= rowRange.endDate, withErrorCode('imports.errors.coverageEndsEarly'))
        .refine((date) => date <= today || date === rowRange?.endDate, withErrorCode('common.errors.futureDate')),
    })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      ...withErrorCode('imports.errors.coverageReversed'),
      path: ['endDate'],
    });
}
