import type { Database } from '@/db/database';
import { upsertPayrollMonth } from '@/db/payrollMonths';
import { upsertWage } from '@/db/wages';
import type { IsoDate } from '@/domain/dates';
import { calculatePayroll } from '@/domain/payroll/calculatePayroll';
import { areSameTerms } from '@/domain/payroll/employment';
import type { PayrollValues } from '@/domain/payroll/forms';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { isMonthReported } from '../filings/returns';
import { writeProfileData } from '../profiles/writeProfileData';
import { getPayroll, settleChangedPayroll, type Payroll } from './payrolls';

function applyPayrollValues(
  dependencies: CoreDependencies,
  profileId: string,
  monthStart: IsoDate,
  values: PayrollValues,
): Payroll {
  const payroll = getPayroll(dependencies, profileId, monthStart);
  const isMarkRemoved = payroll.areTaxesPaid && !values.areTaxesPaid;
  const resetsTerms = isMarkRemoved && !isMonthReported(dependencies, profileId, monthStart);
  const wages = payroll.employees.flatMap((employee) => {
    const entry = values.wages.find(({ employeeId }) => employeeId === employee.id);
    const savedWage = payroll.wages.find((wage) => wage.employee.id === employee.id);
    const terms = savedWage && !resetsTerms ? savedWage.terms : employee.terms;
    return entry ? { employee, grossMinor: entry.grossMinor, terms } : [];
  });
  return {
    ...payroll,
    ...calculatePayroll({ ...values, period: payroll.period, wages }, payroll.ruleYear),
    isComplete: wages.length === payroll.employees.length,
  };
}

/** The month as it would be with `values` saved. */
export function previewPayroll(
  dependencies: CoreDependencies,
  profileId: string,
  monthStart: IsoDate,
  values: PayrollValues,
): Payroll {
  return settleChangedPayroll(dependencies, profileId, applyPayrollValues(dependencies, profileId, monthStart, values));
}

export function storePayroll(database: Database, profileId: string, payroll: Payroll): void {
  const { period, paymentDate, areTaxesPaid, wages } = payroll;
  const monthKey = { profileId, monthStart: period.startDate };
  upsertPayrollMonth(database, { ...monthKey, paymentDate, areTaxesPaid });
  for (const { employee, grossMinor, terms } of wages) {
    const keepsTerms = areTaxesPaid || !areSameTerms(terms, employee.terms);
    upsertWage(database, { ...monthKey, employeeId: employee.id, grossMinor, terms: keepsTerms ? terms : null });
  }
}

export function savePayroll(
  dependencies: AppDependencies,
  profileId: string,
  monthStart: IsoDate,
  values: PayrollValues,
): void {
  const payroll = applyPayrollValues(dependencies, profileId, monthStart, values);
  writeProfileData(dependencies, profileId, (database) => storePayroll(database, profileId, payroll));
}
