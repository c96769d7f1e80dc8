import { selectPayrollMonths } from '@/db/payrollMonths';
import { selectWages } from '@/db/wages';
import { sortBy } from '@/domain/collections';
import { isDateInRange, type DateRange, type IsoDate } from '@/domain/dates';
import { calculatePayroll, listUnpaidTaxes } from '@/domain/payroll/calculatePayroll';
import { isEmployedIn } from '@/domain/payroll/employment';
import { settlePayrolls } from '@/domain/payroll/settlePayrolls';
import type { CalculatedPayroll, Employee, PayrollTax } from '@/domain/payroll/types';
import { listMonthRanges } from '@/domain/periods';
import { RULE_YEARS, type RuleYear } from '@/domain/tax/ruleYears';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import type { CoreDependencies } from '../dependencies';
import { getPaymentCoverage } from '../payments/getPaymentCoverage';
import { getTaxTransfers } from '../payments/getTaxTransfers';
import { getEmployees } from '../profiles/profileFacts';

export interface Payroll extends CalculatedPayroll {
  ruleYear: RuleYear;
  /** Everyone who was employed in the month. `wages` has only those whose wage was entered. */
  employees: Employee[];
  isComplete: boolean;
}

const listUnsettledPayrolls = cacheUntilDataChanges((dependencies, profileId): Payroll[] => {
  const { database } = dependencies;
  const allEmployees = getEmployees(dependencies, profileId);
  if (allEmployees.length === 0) return [];
  const months = new Map(selectPayrollMonths(database, profileId).map((month) => [month.monthStart, month]));
  const wageRows = new Map(selectWages(database, profileId).map((wage) => [wage.monthStart + wage.employeeId, wage]));

  function buildPayroll(period: DateRange, ruleYear: RuleYear): Payroll {
    const employees = allEmployees.filter((employee) => isEmployedIn(employee, period));
    const wages = employees.flatMap((employee) => {
      const row = wageRows.get(period.startDate + employee.id);
      return row ? { employee, grossMinor: row.grossMinor, terms: row.terms ?? employee.terms } : [];
    });
    const { paymentDate = null, areTaxesPaid = false } = months.get(period.startDate) ?? {};
    const payroll = calculatePayroll({ period, paymentDate, areTaxesPaid, wages }, ruleYear);
    return { ...payroll, ruleYear, employees, isComplete: wages.length === employees.length };
  }

  return RULE_YEARS.flatMap((ruleYear) =>
    listMonthRanges(ruleYear.year).map((period) => buildPayroll(period, ruleYear)),
  ).filter((payroll) => payroll.employees.length > 0);
});

function applyPayments(dependencies: CoreDependencies, profileId: string, payrolls: Payroll[]): Payroll[] {
  const { payments } = getTaxTransfers(dependencies, profileId);
  return settlePayrolls(payrolls, payments, getPaymentCoverage(dependencies, profileId));
}

/** Every month of the rule years in which somebody was employed, in date order, with statement payments applied. */
export const listPayrolls = cacheUntilDataChanges((dependencies, profileId) =>
  applyPayments(dependencies, profileId, listUnsettledPayrolls(dependencies, profileId)),
);

export function listPeriodPayrolls(dependencies: CoreDependencies, profileId: string, period: DateRange): Payroll[] {
  return listPayrolls(dependencies, profileId).filter((payroll) => isDateInRange(payroll.period.startDate, period));
}

/** The taxes on entered wages that neither a statement nor the user's mark settles, by due date. */
export function listDuePayrollTaxes(dependencies: CoreDependencies, profileId: string): PayrollTax[] {
  return sortBy(listPayrolls(dependencies, profileId).flatMap(listUnpaidTaxes), (tax) => tax.dueDate);
}

function getMonthPayroll(payrolls: Payroll[], monthStart: IsoDate): Payroll {
  const payroll = payrolls.find(({ period }) => period.startDate === monthStart);
  if (!payroll) throw new Error(`getMonthPayroll: nobody is employed in the month with monthStart=${monthStart}`);
  return payroll;
}

export function getPayroll(dependencies: CoreDependencies, profileId: string, monthStart: IsoDate): Payroll {
  return getMonthPayroll(listPayrolls(dependencies, profileId), monthStart);
}

/** Applies statement payments to `changedPayroll` as if it replaced the stored month. */
export function settleChangedPayroll(
  dependencies: CoreDependencies,
  profileId: string,
  changedPayroll: Payroll,
): Payroll {
  const monthStart = changedPayroll.period.startDate;
  const payrolls = listUnsettledPayrolls(dependencies, profileId).map((payroll) =>
    payroll.period.startDate === monthStart ? changedPayroll : payroll,
  );
  return getMonthPayroll(applyPayments(dependencies, profileId, payrolls), monthStart);
}
