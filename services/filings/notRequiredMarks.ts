import { upsertReturnMark } from '@/db/obligationMarks';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { hasReportablePayroll } from '../payroll/hasReportablePayroll';
import { writeProfileData } from '../profiles/writeProfileData';
import type { TaxReturn } from './returns';

/** The app sees no leave pay or payments to contractors, so only the user can say that no employer return is due. */
export function canMarkNotRequired(dependencies: CoreDependencies, { profileId, type, period }: TaxReturn): boolean {
  if (type !== 'employerReturn' || getToday(dependencies) <= period.endDate) return false;
  return !hasReportablePayroll(dependencies, profileId, period);
}

/** Records the user's word that nothing was accrued in the period. It lapses while the payroll says otherwise. */
export function markNotRequired(dependencies: AppDependencies, { profileId, obligationId }: TaxReturn): void {
  writeProfileData(dependencies, profileId, (database) =>
    upsertReturnMark(database, profileId, { obligationId, origin: 'notRequired', date: getToday(dependencies) }),
  );
}
