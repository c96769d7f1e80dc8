import { shiftDays, type DateRange, type IsoDate } from '../dates';
import { isEmployedIn } from '../payroll/employment';
import { getYearRange, listMonthRanges, listQuarterRanges } from '../periods';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { DeadlineRule } from './deadlines';
import type { ReturnKind } from './kinds';
import { buildObligation } from './obligation';
import type { RuleYear } from './ruleYears';
import type { CalculatedObligation, TaxInput } from './types';

function buildReturn(kind: ReturnKind, ruleYear: RuleYear, period: DateRange, deadlineRule: DeadlineRule) {
  return buildObligation({
    kind,
    period,
    deadlineRule,
    amountMinor: 0,
    calcTrace: { formula: 'return', ruleYear: ruleYear.year, legalReference: ruleYear.legalReferences[kind] },
  });
}

function precedesHigherGroup({ regDate, taxRegimes }: TaxInput, { endDate }: DateRange): boolean {
  const getGroup = (date: IsoDate) => getTaxRegime(taxRegimes, date).group;
  return regDate <= endDate && getGroup(endDate) < getGroup(shiftDays(endDate, 1));
}

/**
 * A quarter has a declaration when it has a single tax on income, or is the last before a move to a higher group.
 * Without one for Q4, the annual one closes the year.
 */
export function calculateDeclarations(input: TaxInput, incomeTaxes: CalculatedObligation[]): CalculatedObligation[] {
  const { ruleYear } = input;
  const year = getYearRange(ruleYear.year);
  const hasIncomeTax = ({ endDate }: DateRange) =>
    incomeTaxes.some(({ kind, periodEnd }) => kind === 'singleTax' && periodEnd === endDate);
  const quarterlyDeclarations = listQuarterRanges(ruleYear.year)
    .filter((period) => hasIncomeTax(period) || precedesHigherGroup(input, period))
    .map((period) => buildReturn('declaration', ruleYear, period, 'quarterlyReturn'));

  if (quarterlyDeclarations.some(({ periodEnd }) => periodEnd === year.endDate)) return quarterlyDeclarations;
  return [...quarterlyDeclarations, buildReturn('declaration', ruleYear, year, 'annualReturn')];
}

export function calculateEmployerReturns(input: TaxInput): CalculatedObligation[] {
  const { regDate, hasEmployees, employees = [], ruleYear } = input;
  const isMonthly = ruleYear.employerReturnPeriod === 'month';
  const periods = isMonthly ? listMonthRanges(ruleYear.year) : listQuarterRanges(ruleYear.year);
  return periods
    .filter((period) => period.endDate >= regDate)
    .filter((period) => hasEmployees || employees.some((employee) => isEmployedIn(employee, period)))
    .map((period) => buildReturn('employerReturn', ruleYear, period, isMonthly ? 'monthlyReturn' : 'quarterlyReturn'));
}
