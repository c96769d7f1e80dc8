import { upsertWage } from '@/db/wages';
import { listUnpaidTaxes } from '@/domain/payroll/calculatePayroll';
import { areSameTerms } from '@/domain/payroll/employment';
import type { Employee } from '@/domain/payroll/types';
import type { CoreDependencies } from '../dependencies';
import { isMonthReported } from '../filings/returns';
import { storePayroll } from './editPayroll';
import { listPayrolls } from './payrolls';

/** Stores the present terms in each paid or reported month that the new terms of `employee` would recalculate. */
export function preserveTerms(dependencies: CoreDependencies, profileId: string, employee: Employee): void {
  const { database } = dependencies;
  for (const payroll of listPayrolls(dependencies, profileId)) {
    const wage = payroll.wages.find((candidate) => candidate.employee.id === employee.id);
    if (!wage || areSameTerms(wage.terms, employee.terms)) continue;
    const monthStart = payroll.period.startDate;

    if (payroll.isComplete && listUnpaidTaxes(payroll).length === 0) {
      storePayroll(database, profileId, { ...payroll, areTaxesPaid: true });
    } else if (isMonthReported(dependencies, profileId, monthStart)) {
      const { grossMinor, terms } = wage;
      upsertWage(database, { profileId, monthStart, employeeId: employee.id, grossMinor, terms });
    }
  }
}
