import { groupBy, sortBy, sumBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import type { CoreDependencies } from '../dependencies';
import { listDuePayrollTaxes } from './payrolls';

/** The unpaid taxes on one month's wages that share a due date. */
export interface PayrollPayment {
  monthStart: IsoDate;
  amountMinor: number;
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
      amountMinor: sumBy(taxes, (tax) => tax.remainingMinor),
    };
  });
}
