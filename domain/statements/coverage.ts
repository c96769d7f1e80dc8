import { z } from 'zod';
import { getEarlierDate, getLaterDate, getMonth, getYear, type DateRange, type IsoDate } from '../dates';
import { dateField, withErrorCode } from '../formFields';
import { getMonthRange } from '../periods';
import { getRowRange } from './accounts';
import type { ParsedStatement } from './types';

/**
 * The period in the file's title, or else the whole months of its rows, since statements are ordered by month.
 * It includes every row, and otherwise ends no later than `today`. `rows` must not be empty.
 */
export function proposeCoverage(
  { rows, statedRange }: Pick<ParsedStatement, 'rows' | 'statedRange'>,
  today: IsoDate,
): DateRange {
  const rowRange = getRowRange(rows);
  const getMonthOf = (date: IsoDate) => getMonthRange(getYear(date), getMonth(date));
  const { startDate } = statedRange ?? getMonthOf(rowRange.startDate);
  const { endDate } = statedRange ?? getMonthOf(rowRange.endDate);
  return {
    startDate: getEarlierDate(startDate, rowRange.startDate),
    endDate: getLaterDate(getEarlierDate(endDate, today), rowRange.endDate),
  };
}

export function createCoverageSchema(rowRange: DateRange, today: IsoDate) {
  return z.object({
    startDate: dateField.refine(
      (date) => date <= rowRange.startDate,
      withErrorCode('imports.errors.coverageStartsLate'),
    ),
    endDate: dateField
      .refine((date) => date >= rowRange.endDate, withErrorCode('imports.errors.coverageEndsEarly'))
      .refine((date) => date <= getLaterDate(today, rowRange.endDate), withErrorCode('common.errors.futureDate')),
  });
}
