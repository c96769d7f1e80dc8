import { selectSources } from '@/db/sources';
import { buildChecklist, type Checklist } from '@/domain/payments/checklist';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getObligations } from './getObligations';

/** Undefined until the profile has a source of transactions, since nothing could tick an item. */
export function getChecklist(dependencies: CoreDependencies, profileId: string): Checklist | undefined {
  if (selectSources(dependencies.database, profileId).length === 0) return undefined;
  return buildChecklist(getObligations(dependencies, profileId), getToday(dependencies));
}
