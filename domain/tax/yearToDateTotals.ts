import { sortBy, sumBy } from '../collections';
import { intersectRanges } from '../dateRanges';
import { buildIsoDate, getLaterDate, isDateInRange, shiftDays, type DateRange, type IsoDate } from '../dates';
import type { TaxGroup, TaxRegime } from '../profiles/types';
import { buildRateLine } from './obligation';
import type { DailyIncome, RateLine, TaxInput } from './types';

interface RegimeIncome {
  regime: TaxRegime;
  range: DateRange;
  withinLimitMinor: number;
  excessMinor: number;
}

/** The figures of a declaration that covers the start of the year up to some date. */
export interface YearToDateTotals {
  range: DateRange;
  /** All income, under any group. */
  incomeMinor: number;
  incomeByGroup: Record<TaxGroup, { withinLimitMinor: number; excessMinor: number }>;
  /** The parts of `range` that were spent in group 3. */
  group3Ranges: DateRange[];
  /** Group 3 single tax within the limit, without VAT registration. */
  standardTax: RateLine;
  /** Group 3 single tax within the limit, as a VAT payer. */
  vatPayerTax: RateLine;
  /** Single tax on income above the limit of any group. */
  excessTax: RateLine;
  /** Military levy on all group 3 income. */
  military: RateLine;
}

export function sumIncome(dailyIncomes: readonly DailyIncome[], range: DateRange): number {
  return sumBy(dailyIncomes, ({ date, amountMinor }) => (isDateInRange(date, range) ? amountMinor : 0));
}

/** Splits the income of `yearRange` by regime. Each regime's limit applies to the whole year's running total. */
function splitIncomeByRegime({ taxRegimes, dailyIncomes, ruleYear }: TaxInput, yearRange: DateRange): RegimeIncome[] {
  const regimes = sortBy(taxRegimes, (regime) => regime.startDate);
  const regimeIncomes: RegimeIncome[] = [];
  let runningTotalMinor = 0;

  for (const [index, regime] of regimes.entries()) {
    const nextRegime = regimes.at(index + 1);
    const range = intersectRanges(yearRange, {
      startDate: index === 0 ? yearRange.startDate : regime.startDate,
      endDate: nextRegime ? shiftDays(nextRegime.startDate, -1) : yearRange.endDate,
    });
    if (!range) continue;

    const getExcess = (totalMinor: number) => Math.max(0, totalMinor - ruleYear.limits[regime.group]);
    const incomeMinor = sumIncome(dailyIncomes, range);
    const excessMinor = getExcess(runningTotalMinor + incomeMinor) - getExcess(runningTotalMinor);
    regimeIncomes.push({ regime, range, withinLimitMinor: incomeMinor - excessMinor, excessMinor });
    runningTotalMinor += incomeMinor;
  }
  return regimeIncomes;
}

export function calculateYearToDateTotals(input: TaxInput, endDate: IsoDate): YearToDateTotals {
  const { regDate, ruleYear } = input;
  const range = { startDate: getLaterDate(buildIsoDate(ruleYear.year, 1, 1), regDate), endDate };
  const regimeIncomes = splitIncomeByRegime(input, range);

  function sumRegimes(isIncluded: (regime: TaxRegime) => boolean) {
    const included = regimeIncomes.filter(({ regime }) => isIncluded(regime));
    return {
      withinLimitMinor: sumBy(included, (income) => income.withinLimitMinor),
      excessMinor: sumBy(included, (income) => income.excessMinor),
    };
  }

  const sumGroup = (group: TaxGroup) => sumRegimes((regime) => regime.group === group);
  const total = sumRegimes(() => true);
  const group3 = sumGroup(3);
  const vatPayerMinor = sumRegimes((regime) => regime.group === 3 && regime.vatPayer).withinLimitMinor;

  return {
    range,
    incomeMinor: total.withinLimitMinor + total.excessMinor,
    incomeByGroup: { 1: sumGroup(1), 2: sumGroup(2), 3: group3 },
    group3Ranges: regimeIncomes.filter(({ regime }) => regime.group === 3).map((income) => income.range),
    standardTax: buildRateLine('income', group3.withinLimitMinor - vatPayerMinor, ruleYear.group3Rate),
    vatPayerTax: buildRateLine('income', vatPayerMinor, ruleYear.group3VatRate),
    excessTax: buildRateLine('excessIncome', total.excessMinor, ruleYear.excessRate),
    military: buildRateLine('income', group3.withinLimitMinor + group3.excessMinor, ruleYear.militaryPct),
  };
}
