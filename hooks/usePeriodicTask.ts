import { useEffect } from 'react';
import type { AppDependencies } from '@/services/dependencies';
import { runInBackground } from '@/services/runInBackground';
import { useDependencies } from './useDependencies';

/** Runs the module-level `task` every `intervalMs` while the app is open. Failures go to `runInBackground`. */
export function usePeriodicTask(task: (dependencies: AppDependencies) => Promise<void>, intervalMs: number): void {
  const dependencies = useDependencies();

  useEffect(() => {
    const timer = setInterval(() => runInBackground(dependencies, task(dependencies)), intervalMs);
    return () => clearInterval(timer);
  }, [dependencies, task, intervalMs]);
}
