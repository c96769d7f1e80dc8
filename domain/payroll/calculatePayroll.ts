import { sumBy } from '../collections';
import { getEarlierDate, shiftDays, type IsoDate } from '../dates';
import { applyPercent } from '../money';
import { getWorkingDayOnOrAfter, getWorkingDayOnOrBefore } from '../tax/deadlines';
import type { RuleYear } from '../tax/ruleYears';
import { isEmployedThroughout } from './employment';
import {
  PAYROLL_TAX_KINDS,
  type CalculatedPayroll,
  type CalculatedWage,
  type PayrollMonth,
  type PayrollTax,
  type PayrollTaxKind,
  type Wage,
  type WageLine,
} from './types';

/** Days after the month's end within which the tax is due even if wages stay unpaid. */
const DEADLINE_DAY_COUNTS: Record<PayrollTaxKind, number> = { incomeTax: 30, military: 30, esv: 20 };

function buildWageLine(baseMinor: number, ratePercent: number): WageLine {
  return { baseMinor, ratePercent, resultMinor: applyPercent(baseMinor, ratePercent) };
}

function calculateWage(wage: Wage, { period }: PayrollMonth, { minWage, wages: rates }: RuleYear): CalculatedWage {
  const { employee, grossMinor, terms } = wage;
  const incomeTax = buildWageLine(grossMinor, rates.incomeTaxPct);
  const military = buildWageLine(grossMinor, rates.militaryPct);
  const esvPercent = terms.hasDisability ? rates.disabilityEsvPct : rates.esvPct;
  const hasMinimumBase = terms.isPrimaryJob && !terms.hasDisability && isEmployedThroughout(employee, period);
  const hasShortfall = hasMinimumBase && grossMinor > 0 && grossMinor < minWage;

  return {
    ...wage,
    incomeTax,
    military,
    esv: buildWageLine(Math.min(grossMinor, rates.esvMaxBase), esvPercent),
    shortfallEsv: hasShortfall ? buildWageLine(minWage - grossMinor, rates.esvPct) : undefined,
    netMinor: grossMinor - incomeTax.resultMinor - military.resultMinor,
  };
}

/** Each employee's line is rounded first, so that the total equals the sum of the return's rows. */
export function sumPayrollTax(wages: readonly CalculatedWage[], kind: PayrollTaxKind): number {
  const shortfallMinor = kind === 'esv' ? sumBy(wages, (wage) => wage.shortfallEsv?.resultMinor ?? 0) : 0;
  return sumBy(wages, (wage) => wage[kind].resultMinor) + shortfallMinor;
}

function buildPayrollTax(kind: PayrollTaxKind, month: PayrollMonth, amountMinor: number): PayrollTax {
  const { period, paymentDate, areTaxesPaid } = month;
  const nominalDate = shiftDays(period.endDate, DEADLINE_DAY_COUNTS[kind]);
  // Only the ЄСВ deadline is known to move forward from a weekend.
  const latestDate = kind === 'esv' ? getWorkingDayOnOrAfter(nominalDate) : nominalDate;
  const dueDate = getEarlierDate(paymentDate ?? latestDate, latestDate);
  const safePaymentDate = getWorkingDayOnOrBefore(getEarlierDate(dueDate, nominalDate));
  return {
    id: `payroll:${kind}:${period.startDate}`,
    kind,
    period,
    amountMinor,
    paidMinor: 0,
    remainingMinor: areTaxesPaid ? 0 : amountMinor,
    latestDate,
    dueDate,
    safePaymentDate,
  };
}

export function calculatePayroll(month: PayrollMonth, ruleYear: RuleYear): CalculatedPayroll {
  const wages = month.wages.map((wage) => calculateWage(wage, month, ruleYear));
  return {
    ...month,
    wages,
    grossMinor: sumBy(wages, (wage) => wage.grossMinor),
    taxes: PAYROLL_TAX_KINDS.map((kind) => buildPayrollTax(kind, month, sumPayrollTax(wages, kind))),
  };
}

/** The month whose wages or payment date must be entered before the remainder of `taxes` is known. */
export function findMissingMonthStart(taxes: readonly PayrollTax[]): IsoDate | undefined {
  return taxes.find((tax) => tax.uncertainty)?.uncertainty?.missingMonthStart;
}

/** The part of the remainder that is owed whichever month an ambiguous payment is for. */
export function getMinRemainder({ uncertainty, remainingMinor }: PayrollTax): number {
  return uncertainty?.minRemainingMinor ?? remainingMinor;
}

export function listUnpaidTaxes({ taxes }: CalculatedPayroll): PayrollTax[] {
  return taxes.filter(({ remainingMinor }) => remainingMinor > 0);
}
