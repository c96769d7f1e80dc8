import { intersectRanges } from '@/domain/dateRanges';
import { getLaterDate, getMonth, getYear, isDateInRange, shiftDays, type DateRange } from '@/domain/dates';
import { isOpen } from '@/domain/payments/checklist';
import type { Obligation } from '@/domain/payments/types';
import { getMonthRange, getQuarter, getQuarterRange, shiftQuarters, type Quarter } from '@/domain/periods';
import { getTaxRegime } from '@/domain/profiles/getTaxRegime';
import { getRuleYear, RULE_YEARS_RANGE } from '@/domain/tax/ruleYears';
import { sumIncome } from '@/domain/tax/yearToDateTotals';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getObligations } from '../payments/getObligations';
import { getDailyIncomes, getProfile } from '../profiles/profileFacts';

export interface QuarterChoices {
  /** Newest first. */
  quarters: Quarter[];
  /** The quarters that have something to pay or file now. */
  openQuarters: Quarter[];
  defaultQuarter: Quarter;
}

function filterByQuarter(obligations: Obligation[], quarter: Quarter): Obligation[] {
  const range = getQuarterRange(quarter);
  return obligations.filter(({ periodEnd }) => isDateInRange(periodEnd, range));
}

export function getQuarterChoices(dependencies: CoreDependencies, profileId: string): QuarterChoices {
  const today = getToday(dependencies);
  const { regDate, taxRegimes } = getProfile(dependencies, profileId);
  const earliestDate = getLaterDate(regDate, RULE_YEARS_RANGE.startDate);

  const quarters = [getQuarter(today)];
  while (getQuarterRange(quarters[quarters.length - 1]).startDate > earliestDate)
    quarters.push(shiftQuarters(quarters[0], -quarters.length));

  const openObligations = getObligations(dependencies, profileId).filter((obligation) => isOpen(obligation, today));
  const openQuarters = quarters.filter((quarter) => filterByQuarter(openObligations, quarter).length > 0);

  // Groups 1-2 pay within the running quarter; group 3 settles the quarter that has just ended.
  const [currentQuarter, previousQuarter] = quarters;
  const paysAdvances = getTaxRegime(taxRegimes, today).group !== 3 && getRuleYear(currentQuarter.year) !== undefined;
  return {
    quarters,
    openQuarters,
    defaultQuarter: !paysAdvances && openQuarters.includes(previousQuarter) ? previousQuarter : currentQuarter,
  };
}

export interface QuarterSummary {
  obligations: Obligation[];
  incomeMinor: number;
  /** Income that is dated before registration and enters no calculation. */
  beforeRegistrationMinor: number;
  /** Income of a group 1-2 proprietor's registration month, which the single tax does not cover. */
  generalSystemMinor: number;
}

export function getQuarterSummary(dependencies: CoreDependencies, profileId: string, quarter: Quarter): QuarterSummary {
  const { regDate, taxRegimes } = getProfile(dependencies, profileId);
  const range = getQuarterRange(quarter);

  function sumQuarterIncome(bounds: Partial<DateRange>): number {
    const boundedRange = intersectRanges(range, { ...range, ...bounds });
    return boundedRange ? sumIncome(getDailyIncomes(dependencies, profileId), boundedRange) : 0;
  }

  const registrationMonth = { ...getMonthRange(getYear(regDate), getMonth(regDate)), startDate: regDate };
  return {
    obligations: filterByQuarter(getObligations(dependencies, profileId), quarter),
    incomeMinor: sumQuarterIncome({ startDate: regDate }),
    beforeRegistrationMinor: sumQuarterIncome({ endDate: shiftDays(regDate, -1) }),
    generalSystemMinor: taxRegimes[0].group === 3 ? 0 : sumQuarterIncome(registrationMonth),
  };
}
