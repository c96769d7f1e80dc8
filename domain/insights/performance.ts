import { sumBy } from '../collections';
import { getYear, type DateRange } from '../dates';
import { divideRounded } from '../money';
import type { CalculatedObligation, DailyIncome, TaxInput } from '../tax/types';
import { sumIncome } from '../tax/yearToDateTotals';
import { sumExpensesByGroup, type ExpenseEntry, type ExpenseTotal } from './expenses';
import { listTaxAccruals, type TaxAccrual } from './taxAccruals';

/** Nothing in it is dated before registration. */
export interface PerformanceInput {
  dailyIncomes: readonly DailyIncome[];
  expenseEntries: readonly ExpenseEntry[];
  obligations: readonly CalculatedObligation[];
  /** One for each rule year. */
  taxInputs: readonly TaxInput[];
}

/** Minor units, except for `burden`. */
export interface Figures {
  income: number;
  expenses: number;
  /** Undefined for a year without rules. */
  taxes: number | undefined;
  /** Before taxes when `taxes` is undefined. */
  profit: number;
  /** Taxes as a percentage of income. Undefined unless income is positive. */
  burden: number | undefined;
}

export type FigureName = keyof Figures;

export interface Performance {
  range: DateRange;
  figures: Figures;
  expenseTotals: ExpenseTotal[];
  taxAccruals: TaxAccrual[];
}

export interface FigureChange {
  unit: 'percent' | 'percentagePoints' | 'minorUnits';
  value: number;
}

/** To one decimal place. `wholeMinor` must be positive. */
export function calculatePercent(partMinor: number, wholeMinor: number): number {
  return divideRounded(BigInt(partMinor) * 1000n, wholeMinor) / 10;
}

/** `range` starts on the first of a month and lies within one year. */
export function calculatePerformance(input: PerformanceInput, range: DateRange): Performance {
  const taxInput = input.taxInputs.find(({ ruleYear }) => ruleYear.year === getYear(range.startDate));
  const taxAccruals = taxInput ? listTaxAccruals(taxInput, input.obligations, range) : [];
  const expenseTotals = sumExpensesByGroup(input.expenseEntries, range);

  const income = sumIncome(input.dailyIncomes, range);
  const expenses = sumBy(expenseTotals, (total) => total.amountMinor);
  const taxes = taxInput && sumBy(taxAccruals, (accrual) => accrual.amountMinor);
  const profit = income - expenses - (taxes ?? 0);
  const burden = taxes !== undefined && income > 0 ? calculatePercent(taxes, income) : undefined;
  return { range, expenseTotals, taxAccruals, figures: { income, expenses, taxes, profit, burden } };
}

/** A percentage of zero or across a loss means nothing, so such a change is an amount. */
export function calculateChange(name: FigureName, current: Figures, previous?: Figures): FigureChange | undefined {
  const currentValue = current[name];
  const previousValue = previous?.[name];
  if (currentValue === undefined || previousValue === undefined) return undefined;
  // Profit before taxes is not comparable with profit after them.
  if (name === 'profit' && current.taxes === undefined && previous?.taxes !== undefined) return undefined;

  const difference = currentValue - previousValue;
  if (name === 'burden') return { unit: 'percentagePoints', value: Number(difference.toFixed(1)) };
  if (previousValue <= 0 || currentValue < 0) return { unit: 'minorUnits', value: difference };
  return { unit: 'percent', value: calculatePercent(difference, previousValue) };
}
