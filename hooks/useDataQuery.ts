import { useMemo, useSyncExternalStore } from 'react';
import type { AppDependencies } from '@/services/dependencies';
import { useDependencies } from './useDependencies';

/** A number that increases with every change to stored data. */
export function useDataVersion(): number {
  const { dataChanges } = useDependencies();
  return useSyncExternalStore(dataChanges.subscribe, dataChanges.getVersion);
}

/**
 * Returns `query(dependencies, ...args)` and runs it again when stored data or `args` change.
 * `query` is a module-level service function; `args` are compared by their JSON.
 */
export function useDataQuery<Args extends unknown[], Result>(
  query: (dependencies: AppDependencies, ...args: Args) => Result,
  ...args: Args
): Result {
  const dependencies = useDependencies();
  const dataVersion = useDataVersion();
  const serializedArgs = JSON.stringify(args);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- serializedArgs stands for args; dataVersion invalidates.
  return useMemo(() => query(dependencies, ...args), [query, dependencies, dataVersion, serializedArgs]);
}
