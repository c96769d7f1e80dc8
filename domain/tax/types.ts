import type { DateRange, IsoDate } from '../dates';
import type { EmployeeDetails } from '../payroll/types';
import type { QuarterNumber } from '../periods';
import type { TaxRegime } from '../profiles/types';
import type { Deadline } from './deadlines';
import type { ObligationKind } from './kinds';
import type { RuleYear } from './ruleYears';

export interface DailyIncome {
  date: IsoDate;
  amountMinor: number;
}

/** The year-to-date tax on income that an accepted declaration states. Monthly advances are not part of it. */
export interface FiledTotals {
  quarter: QuarterNumber;
  singleTaxMinor: number;
  militaryMinor: number;
}

export interface FiledQuarter extends FiledTotals {
  /** What the declaration subtracted in rows 13 and 24, where known. Correcting an earlier one does not change it. */
  quotedTotals?: Omit<FiledTotals, 'quarter'>;
}

export interface TaxInput {
  regDate: IsoDate;
  hasEmployees: boolean;
  /** A period in which one of them was employed has an employer return, even when `hasEmployees` is false. */
  employees?: readonly EmployeeDetails[];
  taxRegimes: readonly TaxRegime[];
  /** In any order. Dates outside the rule year or before `regDate` are ignored. */
  dailyIncomes: readonly DailyIncome[];
  ruleYear: RuleYear;
  filedTotals?: readonly FiledQuarter[];
}

/** `baseMinor × ratePercent`, rounded once. */
export interface RateLine {
  base: 'minWage' | 'subsistenceMin' | 'income' | 'excessIncome';
  baseMinor: number;
  ratePercent: number;
  resultMinor: number;
}

interface TraceSource {
  ruleYear: number;
  legalReference: string;
}

/** A fixed monthly amount, times `monthCount`. */
export interface FixedTrace extends TraceSource {
  formula: 'fixed';
  line: RateLine;
  /** Present for the single tax, whose rate the local council sets. */
  rateOrigin?: 'localCouncil' | 'legalMaximum';
  monthCount: number;
}

/** Year-to-date tax minus what earlier quarters charged. */
export interface CumulativeTrace extends TraceSource {
  formula: 'cumulative';
  /** The dates whose income is in `lines`. */
  incomeRange: DateRange;
  quarterIncomeMinor: number;
  lines: RateLine[];
  yearToDateMinor: number;
  /** Replaces `yearToDateMinor` once the quarter is filed. A difference needs a corrective declaration. */
  filedYearToDateMinor?: number;
  previousMinor: number;
}

interface ReturnTrace extends TraceSource {
  formula: 'return';
}

export type CalcTrace = FixedTrace | CumulativeTrace | ReturnTrace;

/** An obligation before payments and filings are applied. */
export interface CalculatedObligation extends Deadline {
  /** Stable and unique within a profile: `<kind>:<periodStart>:<periodEnd>`. */
  id: string;
  kind: ObligationKind;
  /** Always a whole month, quarter or year, even when registration falls inside it. */
  periodStart: IsoDate;
  periodEnd: IsoDate;
  /** Zero for a return. Negative when the year-to-date tax fell below what earlier quarters charged. */
  amountMinor: number;
  calcTrace: CalcTrace;
}
