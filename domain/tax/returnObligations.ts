import type { DateRange } from '../dates';
import { getYearRange, listMonthRanges, listQuarterRanges } from '../periods';
import type { DeadlineRule } from './deadlines';
import type { ReturnKind } from './kinds';
import { buildObligation, getObligationPeriod } from './obligation';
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

/** Each quarter with a single tax on income has a declaration. Without one for Q4, the annual one closes the year. */
export function calculateDeclarations(
  { ruleYear }: TaxInput,
  incomeTaxes: CalculatedObligation[],
): CalculatedObligation[] {
  const year = getYearRange(ruleYear.year);
  const quarterlyDeclarations = incomeTaxes
    .filter((tax) => tax.kind === 'singleTax')
    .map((tax) => buildReturn('declaration', ruleYear, getObligationPeriod(tax), 'quarterlyReturn'));

  if (quarterlyDeclarations.some(({ periodEnd }) => periodEnd === year.endDate)) return quarterlyDeclarations;
  return [...quarterlyDeclarations, buildReturn('declaration', ruleYear, year, 'annualReturn')];
}

export function calculateEmployerReturns({ regDate, hasEmployees, ruleYear }: TaxInput): CalculatedObligation[] {
  if (!hasEmployees) return [];
  const isMonthly = ruleYear.employerReturnPeriod === 'month';
  const periods = isMonthly ? listMonthRanges(ruleYear.year) : listQuarterRanges(ruleYear.year);
  return periods
    .filter((period) => period.endDate >= regDate)
    .map((period) => buildReturn('employerReturn', ruleYear, period, isMonthly ? 'monthlyReturn' : 'quarterlyReturn'));
}
