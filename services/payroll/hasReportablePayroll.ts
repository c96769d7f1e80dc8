import { findUncoveredRanges } from '@/domain/dateRanges';
import { isDateInRange, type DateRange } from '@/domain/dates';
import { isReportedAsPaid } from '@/domain/filings/employerAnnexes';
import type { TaxTransfer } from '@/domain/payments/types';
import { isHiredOrDismissedIn } from '@/domain/payroll/employment';
import { isPayrollPayment } from '@/domain/payroll/settlePayrolls';
import type { CoreDependencies } from '../dependencies';
import { getTaxTransfers } from '../payments/getTaxTransfers';
import { listPayrolls, listPeriodPayrolls, type Payroll } from './payrolls';

function mayNeedReport({ isComplete, grossMinor, employees, period }: Payroll): boolean {
  return !isComplete || grossMinor > 0 || employees.some((employee) => isHiredOrDismissedIn(employee, period));
}

function isPaidOutLateIn(payroll: Payroll, period: DateRange): boolean {
  const { grossMinor, paymentDate } = payroll;
  if (grossMinor === 0 || paymentDate === null) return false;
  return isDateInRange(paymentDate, period) && !isReportedAsPaid(payroll, period.endDate);
}

function isPayrollPaymentFor(payment: TaxTransfer, period: DateRange): boolean {
  if (!isPayrollPayment(payment) || !payment.period) return false;
  return findUncoveredRanges(payment.period, [period]).length === 0;
}

/** Whether `period` has an accrued or missing wage, a staff change, a late payment of earlier wages or a payroll tax. */
export function hasReportablePayroll(dependencies: CoreDependencies, profileId: string, period: DateRange): boolean {
  return (
    listPeriodPayrolls(dependencies, profileId, period).some(mayNeedReport) ||
    listPayrolls(dependencies, profileId).some((payroll) => isPaidOutLateIn(payroll, period)) ||
    getTaxTransfers(dependencies, profileId).payments.some((payment) => isPayrollPaymentFor(payment, period))
  );
}
