import { groupBy, sortBy, sumBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import { findMissingMonthStart, getMinRemainder } from '@/domain/payroll/calculatePayroll';
import type { CoreDependencies } from '../dependencies';
import { listDuePayrollTaxes } from './payrolls';

/** The unpaid taxes on one month's wages that share a due date. */
export interface PayrollPayment {
  monthStart: IsoDate;
  amountMinor: number;
  /** The month that must be entered before the amount is known. `amountMinor` is then a minimum. */
  missingMonthStart?: IsoDate;
  dueDate: IsoDate;
  safePaymentDate: IsoDate;
}

export function listPayrollPayments(dependencies: CoreDependencies, profileId: string): PayrollPayment[] {
  const groups = groupBy(
    listDuePayrollTaxes(dependencies, profileId),
    ({ period, dueDate }) => period.startDate + dueDate,
  );
  return [...groups.values()].map((taxes) => {
    const [{ period, dueDate, safePaymentDate }] = sortBy(taxes, (tax) => tax.safePaymentDate);
    return {
      monthStart: period.startDate,
      dueDate,
      safePaymentDate,
      amountMinor: sumBy(taxes, getMinRemainder),
      missingMonthStart: findMissingMonthStart(taxes),
    };
  });
}
