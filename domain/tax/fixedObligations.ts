import { isDateInRange, type DateRange } from '../dates';
import { listMonthRanges, listQuarterRanges } from '../periods';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { TaxRegime } from '../profiles/types';
import { buildObligation, buildRateLine } from './obligation';
import { getMaxLocalRate, type RuleYear } from './ruleYears';
import type { CalculatedObligation, FixedTrace, RateLine, TaxInput } from './types';

function buildFixedTrace(ruleYear: RuleYear, legalReference: string, line: RateLine, monthCount = 1): FixedTrace {
  return {
    formula: 'fixed',
    ruleYear: ruleYear.year,
    legalReference: `${legalReference}; ${ruleYear.legalReferences.minWageAndSubsistence}`,
    line,
    monthCount,
  };
}

function buildSingleTaxAdvance(ruleYear: RuleYear, period: DateRange, group: 1 | 2, localRatePercent?: number) {
  const maxRatePercent = getMaxLocalRate(ruleYear, group);
  const ratePercent = Math.min(localRatePercent ?? maxRatePercent, maxRatePercent);
  const base = group === 1 ? 'subsistenceMin' : 'minWage';
  const line = buildRateLine(base, ruleYear[base], ratePercent);
  return buildObligation({
    kind: 'singleTax',
    period,
    deadlineRule: 'monthlyAdvance',
    amountMinor: line.resultMinor,
    calcTrace: {
      ...buildFixedTrace(ruleYear, ruleYear.legalReferences.fixedSingleTax, line),
      rateOrigin: ratePercent === localRatePercent ? 'localCouncil' : 'legalMaximum',
    },
  });
}

function buildMilitaryAdvance(ruleYear: RuleYear, period: DateRange) {
  const line = buildRateLine('minWage', ruleYear.minWage, ruleYear.militaryFixedPct);
  return buildObligation({
    kind: 'military',
    period,
    deadlineRule: 'monthlyAdvance',
    amountMinor: ruleYear.militaryFixed,
    calcTrace: buildFixedTrace(ruleYear, ruleYear.legalReferences.military, line),
  });
}

/** The single tax and military levy that `regime` owes for the month `period`. Group 3 owes none. */
export function buildAdvances(ruleYear: RuleYear, period: DateRange, regime: TaxRegime): CalculatedObligation[] {
  const { group, localRatePercent } = regime;
  if (group === 3) return [];
  return [buildSingleTaxAdvance(ruleYear, period, group, localRatePercent), buildMilitaryAdvance(ruleYear, period)];
}

/** The monthly advances of groups 1-2. They start in the month after registration. */
export function calculateAdvances({ regDate, taxRegimes, ruleYear }: TaxInput): CalculatedObligation[] {
  return listMonthRanges(ruleYear.year)
    .filter(({ startDate }) => startDate > regDate)
    .flatMap((period) => buildAdvances(ruleYear, period, getTaxRegime(taxRegimes, period.startDate)));
}

/** The months that owe ЄСВ, each with its base and amount. The registration month counts in full. */
export function listEsvMonths({ regDate, ruleYear }: TaxInput): { period: DateRange; line: RateLine }[] {
  const line = buildRateLine('minWage', ruleYear.minWage, ruleYear.esvPct);
  return listMonthRanges(ruleYear.year)
    .filter((period) => period.endDate >= regDate)
    .map((period) => ({ period, line }));
}

export function calculateEsv(input: TaxInput): CalculatedObligation[] {
  const { ruleYear } = input;
  const esvMonths = listEsvMonths(input);
  return listQuarterRanges(ruleYear.year).flatMap((period) => {
    const months = esvMonths.filter((month) => isDateInRange(month.period.startDate, period));
    if (months.length === 0) return [];
    const [{ line }] = months;
    return buildObligation({
      kind: 'esv',
      period,
      deadlineRule: 'esv',
      amountMinor: line.resultMinor * months.length,
      calcTrace: buildFixedTrace(ruleYear, ruleYear.legalReferences.esv, line, months.length),
    });
  });
}
