import type { CoreDependencies } from '../dependencies';
import { getSources } from './profileFacts';

export function hasSources(dependencies: CoreDependencies, profileId: string): boolean {
  return getSources(dependencies, profileId).length > 0;
}
