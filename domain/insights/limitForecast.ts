import { countDaysBetween, isDateInRange, shiftDays, type IsoDate } from '../dates';
import { multiplyAmount } from '../money';
import { getYearRange } from '../periods';
import { getLimitLevel, type LimitLevel, type LimitUsage } from '../tax/incomeLimit';
import type { DailyIncome } from '../tax/types';

export interface LimitForecast {
  usage: LimitUsage;
  /** Includes today. In the year of registration, both counts start on the registration date. */
  elapsedDayCount: number;
  yearDayCount: number;
  isYearOver: boolean;
  forecastMinor: number;
  forecastLevel: LimitLevel;
  /** The income that still fits within the limit. */
  remainingMinor: number;
  /** `remainingMinor` spread over the days after today, rounded down. */
  dailyAllowanceMinor: number;
  /** The day on which income reached the limit, or will at this pace. Undefined when that is not in this year. */
  limitDate: IsoDate | undefined;
  /** The year's income up to each day that has any. */
  runningTotals: DailyIncome[];
}

function listRunningTotals(dailyIncomes: readonly DailyIncome[]): DailyIncome[] {
  let totalMinor = 0;
  return dailyIncomes.map(({ date, amountMinor }) => {
    totalMinor += amountMinor;
    return { date, amountMinor: totalMinor };
  });
}

/** `dailyIncomes` are in date order. */
export function calculateLimitForecast(usage: LimitUsage, dailyIncomes: readonly DailyIncome[]): LimitForecast {
  const { year, range, usedMinor, limitMinor } = usage;
  const elapsedDayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const yearDayCount = countDaysBetween(range.startDate, getYearRange(year).endDate) + 1;
  const forecastMinor = multiplyAmount(usedMinor, yearDayCount, elapsedDayCount);
  const remainingDayCount = yearDayCount - elapsedDayCount;
  const remainingMinor = Math.max(limitMinor - usedMinor, 0);
  const runningTotals = listRunningTotals(dailyIncomes.filter(({ date }) => isDateInRange(date, range)));

  function findLimitDate(): IsoDate | undefined {
    if (usedMinor >= limitMinor) return runningTotals.find(({ amountMinor }) => amountMinor >= limitMinor)?.date;
    if (usedMinor * yearDayCount < limitMinor * elapsedDayCount) return undefined;
    return shiftDays(range.startDate, Math.ceil((limitMinor * elapsedDayCount) / usedMinor) - 1);
  }

  return {
    usage,
    elapsedDayCount,
    yearDayCount,
    forecastMinor,
    runningTotals,
    remainingMinor,
    isYearOver: remainingDayCount === 0,
    forecastLevel: getLimitLevel(forecastMinor, limitMinor),
    dailyAllowanceMinor: remainingDayCount > 0 ? Math.floor(remainingMinor / remainingDayCount) : 0,
    limitDate: findLimitDate(),
  };
}
