import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppDependencies } from '@/services/dependencies';
import { runInBackground } from '@/services/runInBackground';
import { useDependencies } from './useDependencies';

/**
 * Runs the module-level `task` at launch and on each return from the background.
 * An `AppError`, such as being offline, is dropped: the task stores any status that the user should see.
 */
export function useForegroundTask(task: (dependencies: AppDependencies) => unknown): void {
  const dependencies = useDependencies();

  useEffect(() => {
    const runTask = () => runInBackground(dependencies, Promise.resolve(dependencies).then(task));

    runTask();
    // iOS mounts the app when it launches the process for a background task.
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && isInBackground) runTask();
      if (state !== 'inactive') isInBackground = state === 'background';
    });
    return () => subscription.remove();
  }, [dependencies, task]);
}
