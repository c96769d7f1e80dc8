import { calculateLimitForecast, type LimitForecast } from '@/domain/insights/limitForecast';
import type { CoreDependencies } from '../dependencies';
import { getLimitUsage } from '../tax/getLimitUsage';
import { getDailyIncomes } from '../profiles/profileFacts';

/** Undefined for a year that has no rules, has not begun, or ended before registration. */
export function getLimitForecast(
  dependencies: CoreDependencies,
  profileId: string,
  year: number,
): LimitForecast | undefined {
  const usage = getLimitUsage(dependencies, profileId, year);
  if (!usage || usage.range.endDate < usage.range.startDate) return undefined;
  return calculateLimitForecast(usage, getDailyIncomes(dependencies, profileId));
}
