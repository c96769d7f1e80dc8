import { sumBy } from '../collections';
import { intersectRanges } from '../dateRanges';
import { getLaterDate, type DateRange } from '../dates';
import { isSameAmount } from '../payments/balance';
import { getQuarterRange, QUARTER_NUMBERS, type QuarterNumber } from '../periods';
import { getTaxRegime } from '../profiles/getTaxRegime';
import { buildObligation } from './obligation';
import type { CalculatedObligation, RateLine, TaxInput } from './types';
import { calculateYearToDateTotals, sumIncome, type YearToDateTotals } from './yearToDateTotals';

interface QuarterTotals {
  quarter: QuarterNumber;
  period: DateRange;
  totals: YearToDateTotals;
  isGroup3: boolean;
}

function listQuarterTotals(input: TaxInput): QuarterTotals[] {
  return QUARTER_NUMBERS.map((quarter) => {
    const period = getQuarterRange({ year: input.ruleYear.year, quarter });
    const totals = calculateYearToDateTotals(input, period.endDate);
    return { quarter, period, totals, isGroup3: totals.group3Ranges.some((range) => intersectRanges(range, period)) };
  });
}

/** The lines that have a base. The current group 3 rate is listed even with no income. */
function listSingleTaxLines(input: TaxInput, { period, totals, isGroup3 }: QuarterTotals): RateLine[] {
  const currentLine = getTaxRegime(input.taxRegimes, period.endDate).vatPayer ? totals.vatPayerTax : totals.standardTax;
  return [totals.standardTax, totals.vatPayerTax, totals.excessTax].filter(
    (line) => line.baseMinor !== 0 || (isGroup3 && line === currentLine),
  );
}

/** Income from before a move to group 3 is part of the base only where it exceeded a limit. */
function getIncomeRange(totals: YearToDateTotals, lines: RateLine[]): DateRange {
  if (lines.some((line) => line.base === 'excessIncome')) return totals.range;
  return { startDate: (totals.group3Ranges.at(0) ?? totals.range).startDate, endDate: totals.range.endDate };
}

/**
 * The difference that corrections have already charged in `taxes`, the quarters of one tax in date order, but that the
 * last one's filed total still lacks. It is negative when a correction lowered the tax.
 */
export function getOmittedCorrection(taxes: readonly CalculatedObligation[]): number {
  const trace = taxes.at(-1)?.calcTrace;
  if (trace?.formula !== 'cumulative' || trace.filedYearToDateMinor === undefined) return 0;
  const correctionMinor = sumBy(taxes, (tax) => tax.amountMinor) - trace.filedYearToDateMinor;
  const undeclaredMinor = trace.yearToDateMinor - trace.filedYearToDateMinor;
  if (Math.sign(correctionMinor) !== Math.sign(undeclaredMinor)) return 0;
  const omittedMinor = Math.abs(correctionMinor) < Math.abs(undeclaredMinor) ? correctionMinor : undeclaredMinor;
  // Another program can round converted receipts differently.
  return isSameAmount(omittedMinor, 0) ? 0 : omittedMinor;
}

function calculateCumulativeTax(
  kind: 'singleTax' | 'military',
  input: TaxInput,
  quarters: QuarterTotals[],
): CalculatedObligation[] {
  const { ruleYear, filedTotals, dailyIncomes, regDate } = input;
  const obligations: CalculatedObligation[] = [];
  let chargedMinor = 0;

  for (const quarterTotals of quarters) {
    const { quarter, period, totals, isGroup3 } = quarterTotals;
    const lines = kind === 'singleTax' ? listSingleTaxLines(input, quarterTotals) : [totals.military];
    const yearToDateMinor = sumBy(lines, (line) => line.resultMinor);
    const filedQuarter = filedTotals?.find((filed) => filed.quarter === quarter);
    const filedYearToDateMinor = filedQuarter?.[`${kind}Minor`];
    const previousMinor = filedQuarter
      ? (filedQuarter.quotedTotals?.[`${kind}Minor`] ?? chargedMinor)
      : chargedMinor + getOmittedCorrection(obligations);
    const amountMinor = (filedYearToDateMinor ?? yearToDateMinor) - previousMinor;
    if (!isGroup3 && amountMinor <= 0) continue;

    obligations.push(
      buildObligation({
        kind,
        period,
        deadlineRule: 'quarterlyTax',
        amountMinor,
        calcTrace: {
          formula: 'cumulative',
          ruleYear: ruleYear.year,
          legalReference: ruleYear.legalReferences[kind === 'singleTax' ? 'incomeSingleTax' : 'military'],
          incomeRange: getIncomeRange(totals, lines),
          quarterIncomeMinor: sumIncome(dailyIncomes, {
            ...period,
            startDate: getLaterDate(period.startDate, regDate),
          }),
          lines,
          yearToDateMinor,
          filedYearToDateMinor,
          previousMinor,
        },
      }),
    );
    chargedMinor = previousMinor + amountMinor;
  }
  return obligations;
}

/** The quarterly taxes on income: single tax and levy of group 3, and any group's tax on income above its limit. */
export function calculateIncomeTaxes(input: TaxInput): CalculatedObligation[] {
  const quarters = listQuarterTotals(input);
  return [
    ...calculateCumulativeTax('singleTax', input, quarters),
    ...calculateCumulativeTax('military', input, quarters),
  ];
}
