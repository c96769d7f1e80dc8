import type { FiledTotals } from '@/domain/tax/types';
import type { CoreDependencies } from '../dependencies';

/** The totals of the declarations of `year` that the tax service accepted. */
export function getFiledTotals(_dependencies: CoreDependencies, _profileId: string, _year: number): FiledTotals[] {
  return [];
}
