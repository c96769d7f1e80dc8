import { selectProfile } from '@/db/profiles';
import { intersectRanges } from '@/domain/dateRanges';
import { getEarlierDate, getLaterDate, shiftMonths, type DateRange } from '@/domain/dates';
import { calculatePerformance, type Performance, type PerformanceInput } from '@/domain/insights/performance';
import { getComparisonRange, getElapsedRange, listPeriods, type Period } from '@/domain/insights/periods';
import { RULE_YEARS, RULE_YEARS_RANGE } from '@/domain/tax/ruleYears';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getDailyIncomes } from '../profiles/profileFacts';
import { hasUnrecordedDays } from '../tax/getIncomeCompleteness';
import { getCalculatedObligations, getTaxInput } from '../tax/taxInputs';
import { getExpenseEntries } from './expenses';

interface ChartMonth {
  month: Period;
  /** Undefined for a month that has not begun or precedes registration. */
  performance: Performance | undefined;
}

export interface PerformanceReport {
  current: Performance;
  /** Undefined when the previous period precedes registration or the first rule year, or nothing is known of it. */
  previous: Performance | undefined;
  isPreviousIncomplete: boolean;
  /** The dates of the rows behind `current`. */
  rowRange: DateRange;
  chartMonths: ChartMonth[];
}

const SHORT_CHART_MONTH_COUNT = 6;

const getPerformanceInput = cacheUntilDataChanges((dependencies, profileId): PerformanceInput => {
  const { regDate } = selectProfile(dependencies.database, profileId);
  return {
    dailyIncomes: getDailyIncomes(dependencies, profileId).filter(({ date }) => date >= regDate),
    expenseEntries: getExpenseEntries(dependencies, profileId),
    obligations: getCalculatedObligations(dependencies, profileId),
    taxInputs: RULE_YEARS.map((ruleYear) => getTaxInput(dependencies, profileId, ruleYear)),
  };
});

/** From registration or the first rule year, whichever is later, to today. */
export function getReportableRange(dependencies: CoreDependencies, profileId: string): DateRange {
  const { regDate } = selectProfile(dependencies.database, profileId);
  return { startDate: getLaterDate(regDate, RULE_YEARS_RANGE.startDate), endDate: getToday(dependencies) };
}

/** A year shows its own months; a shorter period shows the half-year that leads up to it. */
function getChartRange(period: Period, reportableRange: DateRange): DateRange {
  if (period.unit === 'year') return period;
  const lastDate = getEarlierDate(period.endDate, reportableRange.endDate);
  const startDate = getLaterDate(shiftMonths(lastDate, 1 - SHORT_CHART_MONTH_COUNT), reportableRange.startDate);
  return { startDate, endDate: shiftMonths(startDate, SHORT_CHART_MONTH_COUNT - 1) };
}

export function getPerformanceReport(
  dependencies: CoreDependencies,
  profileId: string,
  period: Period,
): PerformanceReport {
  const input = getPerformanceInput(dependencies, profileId);
  const reportableRange = getReportableRange(dependencies, profileId);
  const today = getToday(dependencies);
  const range = getElapsedRange(period, today);

  function calculateIfReportable(otherRange: DateRange): Performance | undefined {
    const isReportable = intersectRanges(otherRange, reportableRange) !== undefined;
    return isReportable ? calculatePerformance(input, getElapsedRange(otherRange, today)) : undefined;
  }

  const comparisonRange = getComparisonRange(period, today);
  const previous = calculateIfReportable(comparisonRange);
  const isPreviousIncomplete = hasUnrecordedDays(dependencies, profileId, comparisonRange);
  const isPreviousEmpty = previous?.figures.income === 0 && previous.figures.expenses === 0;

  return {
    current: calculatePerformance(input, range),
    previous: isPreviousIncomplete && isPreviousEmpty ? undefined : previous,
    isPreviousIncomplete,
    rowRange: intersectRanges(range, reportableRange) ?? range,
    chartMonths: listPeriods('month', getChartRange(period, reportableRange)).map((month) => ({
      month,
      performance: calculateIfReportable(month),
    })),
  };
}
