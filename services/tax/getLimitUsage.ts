import { getEarlierDate } from '@/domain/dates';
import { getYearRange } from '@/domain/periods';
import { calculateLimitUsage, type LimitUsage } from '@/domain/tax/incomeLimit';
import { getRuleYear } from '@/domain/tax/ruleYears';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getTaxInput } from './taxInputs';

/** Undefined for a year without rules. */
export function getLimitUsage(dependencies: CoreDependencies, profileId: string, year: number): LimitUsage | undefined {
  const ruleYear = getRuleYear(year);
  const date = getEarlierDate(getToday(dependencies), getYearRange(year).endDate);
  return ruleYear && calculateLimitUsage(getTaxInput(dependencies, profileId, ruleYear), date);
}
