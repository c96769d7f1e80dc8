import { isDateInRange, type DateRange } from '@/domain/dates';
import { isReportedAsPaid } from '@/domain/filings/employerAnnexes';
import { isHiredOrDismissedIn } from '@/domain/payroll/employment';
import type { CoreDependencies } from '../dependencies';
import { listPayrolls, listPeriodPayrolls, type Payroll } from './payrolls';

function mayNeedReport({ isComplete, grossMinor, employees, period }: Payroll): boolean {
  return !isComplete || grossMinor > 0 || employees.some((employee) => isHiredOrDismissedIn(employee, period));
}

function isPaidOutLateIn(payroll: Payroll, period: DateRange): boolean {
  const { grossMinor, paymentDate } = payroll;
  if (grossMinor === 0 || paymentDate === null) return false;
  return isDateInRange(paymentDate, period) && !isReportedAsPaid(payroll, period.endDate);
}

/** Whether `period` has an accrued or missing wage, a hire, a dismissal or a late payment of earlier wages. */
export function hasReportablePayroll(dependencies: CoreDependencies, profileId: string, period: DateRange): boolean {
  return (
    listPeriodPayrolls(dependencies, profileId, period).some(mayNeedReport) ||
    listPayrolls(dependencies, profileId).some((payroll) => isPaidOutLateIn(payroll, period))
  );
}
