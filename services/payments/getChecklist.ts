import { buildChecklist, type Checklist } from '@/domain/payments/checklist';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { hasSources } from '../profiles/hasSources';
import { getObligations } from './getObligations';

/** Undefined until the profile has a source of transactions, since nothing could tick an item. */
export function getChecklist(dependencies: CoreDependencies, profileId: string): Checklist | undefined {
  if (!hasSources(dependencies, profileId)) return undefined;
  return buildChecklist(getObligations(dependencies, profileId), getToday(dependencies));
}
