import { selectSources } from '@/db/sources';
import type { CoreDependencies } from '../dependencies';

/** Whether the profile has only entries made by hand, so that it may have no statement to add. */
export function isCashOnly({ database }: CoreDependencies, profileId: string): boolean {
  const sources = selectSources(database, profileId);
  return sources.length > 0 && sources.every(({ provider }) => provider === 'manual');
}
