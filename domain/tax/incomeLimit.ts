import type { DateRange, IsoDate } from '../dates';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { TaxGroup } from '../profiles/types';
import type { TaxInput } from './types';
import { calculateYearToDateTotals } from './yearToDateTotals';

const LIMIT_WARNING_PERCENT = 90;

export type LimitLevel = 'normal' | 'warning' | 'exceeded';

export interface LimitUsage {
  year: number;
  group: TaxGroup;
  range: DateRange;
  usedMinor: number;
  limitMinor: number;
  level: LimitLevel;
  excessRate: number;
}

/** Income equal to the limit is allowed. */
export function getLimitLevel(usedMinor: number, limitMinor: number): LimitLevel {
  if (usedMinor > limitMinor) return 'exceeded';
  return usedMinor * 100 >= limitMinor * LIMIT_WARNING_PERCENT ? 'warning' : 'normal';
}

/** The year's income up to `date` against the limit of the group in force on that date. */
export function calculateLimitUsage(input: TaxInput, date: IsoDate): LimitUsage {
  const { year, limits, excessRate } = input.ruleYear;
  const { group } = getTaxRegime(input.taxRegimes, date);
  const { range, incomeMinor: usedMinor } = calculateYearToDateTotals(input, date);
  return {
    year,
    excessRate,
    group,
    range,
    usedMinor,
    limitMinor: limits[group],
    level: getLimitLevel(usedMinor, limits[group]),
  };
}
