import { selectEmployees } from '@/db/employees';
import { selectPayrollMonths, upsertPayrollMonth } from '@/db/payrollMonths';
import { selectWages, upsertWage } from '@/db/wages';
import { sortBy } from '@/domain/collections';
import { isDateInRange, type DateRange, type IsoDate } from '@/domain/dates';
import { calculatePayroll } from '@/domain/payroll/calculatePayroll';
import { isEmployedIn } from '@/domain/payroll/employment';
import type { PayrollValues } from '@/domain/payroll/forms';
import type { CalculatedPayroll, Employee, PayrollTax } from '@/domain/payroll/types';
import { listMonthRanges } from '@/domain/periods';
import { RULE_YEARS, type RuleYear } from '@/domain/tax/ruleYears';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { writeProfileData } from '../profiles/writeProfileData';

export interface Payroll extends CalculatedPayroll {
  ruleYear: RuleYear;
  /** Everyone who was employed in the month. `wages` has only those whose wage was entered. */
  employees: Employee[];
  isComplete: boolean;
}

/** Every month of the rule years in which somebody was employed, in date order. */
export const listPayrolls = cacheUntilDataChanges(({ database }, profileId): Payroll[] => {
  const allEmployees = selectEmployees(database, profileId);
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

export function listPeriodPayrolls(dependencies: CoreDependencies, profileId: string, period: DateRange): Payroll[] {
  return listPayrolls(dependencies, profileId).filter((payroll) => isDateInRange(payroll.period.startDate, period));
}

/** The taxes on entered wages that the user has not marked as paid, by due date. */
export function listDuePayrollTaxes(dependencies: CoreDependencies, profileId: string): PayrollTax[] {
  const unpaidPayrolls = listPayrolls(dependencies, profileId).filter((payroll) => !payroll.areTaxesPaid);
  const taxes = unpaidPayrolls.flatMap((payroll) => payroll.taxes).filter((tax) => tax.amountMinor > 0);
  return sortBy(taxes, (tax) => tax.dueDate);
}

/** `payroll` as it would be with `values` saved. */
export function applyPayrollValues(payroll: Payroll, values: PayrollValues): CalculatedPayroll {
  const wages = payroll.employees.flatMap((employee) => {
    const entry = values.wages.find(({ employeeId }) => employeeId === employee.id);
    const savedWage = payroll.wages.find((wage) => wage.employee.id === employee.id);
    const terms = values.areTaxesPaid && savedWage ? savedWage.terms : employee.terms;
    return entry ? { employee, grossMinor: entry.grossMinor, terms } : [];
  });
  return calculatePayroll({ ...values, period: payroll.period, wages }, payroll.ruleYear);
}

export function getPayroll(dependencies: CoreDependencies, profileId: string, monthStart: IsoDate): Payroll {
  const payroll = listPayrolls(dependencies, profileId).find(({ period }) => period.startDate === monthStart);
  if (!payroll) throw new Error(`getPayroll: nobody is employed in the month with monthStart=${monthStart}`);
  return payroll;
}

export function savePayroll(
  dependencies: AppDependencies,
  profileId: string,
  monthStart: IsoDate,
  values: PayrollValues,
): void {
  const { paymentDate, areTaxesPaid, wages } = applyPayrollValues(
    getPayroll(dependencies, profileId, monthStart),
    values,
  );
  writeProfileData(dependencies, profileId, (database) => {
    upsertPayrollMonth(database, { profileId, monthStart, paymentDate, areTaxesPaid });
    for (const { employee, grossMinor, terms } of wages) {
      upsertWage(database, {
        profileId,
        monthStart,
        employeeId: employee.id,
        grossMinor,
        terms: areTaxesPaid ? terms : null,
      });
    }
  });
}
