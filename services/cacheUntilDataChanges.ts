import type { DataChanges } from './dataChanges';
import type { CoreDependencies } from './dependencies';

/** Wraps a costly per-profile query, so that the screens and services that need it share one run per change. */
export function cacheUntilDataChanges<Result>(query: (dependencies: CoreDependencies, profileId: string) => Result) {
  const caches = new WeakMap<DataChanges, { version: number; results: Map<string, Result> }>();

  return (dependencies: CoreDependencies, profileId: string): Result => {
    const version = dependencies.dataChanges.getVersion();
    const cache = caches.get(dependencies.dataChanges);
    const results = cache?.version === version ? cache.results : new Map<string, Result>();
    const result = results.get(profileId) ?? query(dependencies, profileId);
    caches.set(dependencies.dataChanges, { version, results: results.set(profileId, result) });
    return result;
  };
}
