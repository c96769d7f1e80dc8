import { calculateObligations } from '@/domain/tax/calculateObligations';
import { RULE_YEARS, type RuleYear } from '@/domain/tax/ruleYears';
import type { TaxInput } from '@/domain/tax/types';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import type { CoreDependencies } from '../dependencies';
import { getFiledTotals } from '../filings/getFiledTotals';
import { getDailyIncomes, getEmployees, getProfile } from '../profiles/profileFacts';

export function getTaxInput(dependencies: CoreDependencies, profileId: string, ruleYear: RuleYear): TaxInput {
  const { regDate, hasEmployees, taxRegimes } = getProfile(dependencies, profileId);
  return {
    regDate,
    hasEmployees,
    employees: getEmployees(dependencies, profileId),
    taxRegimes,
    ruleYear,
    dailyIncomes: getDailyIncomes(dependencies, profileId),
    filedTotals: getFiledTotals(dependencies, profileId, ruleYear.year),
  };
}

/** The obligations of every rule year, before payments. */
export const getCalculatedObligations = cacheUntilDataChanges((dependencies, profileId) =>
  RULE_YEARS.flatMap((ruleYear) => calculateObligations(getTaxInput(dependencies, profileId, ruleYear))),
);
