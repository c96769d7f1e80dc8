import { selectSources } from '@/db/sources';
import type { CoreDependencies } from '../dependencies';

export function hasSources({ database }: CoreDependencies, profileId: string): boolean {
  return selectSources(database, profileId).length > 0;
}
