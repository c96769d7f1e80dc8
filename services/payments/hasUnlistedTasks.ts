import { isAdvanceOpen } from '@/domain/payments/uncalculatedAdvances';
import type { CoreDependencies } from '../dependencies';
import { listIncomeChanges } from '../filings/incomeChanges';
import { listDuePayrollTaxes } from '../payroll/payrolls';
import { listCurrentAdvances } from './uncalculatedAdvances';

/** Whether something that is not an obligation, and so not in the checklist, is left to pay or to file. */
export function hasUnlistedTasks(dependencies: CoreDependencies, profileId: string): boolean {
  return (
    listCurrentAdvances(dependencies, profileId).some(isAdvanceOpen) ||
    listDuePayrollTaxes(dependencies, profileId).length > 0 ||
    listIncomeChanges(dependencies, profileId).length > 0
  );
}
