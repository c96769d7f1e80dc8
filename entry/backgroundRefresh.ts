import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { logError } from '@/platform/logError';
import { refreshInBackground } from '@/services/refreshInBackground';
import { loadProductionDependencies } from './productionDependencies';

const TASK_NAME = 'refresh-statements';
/** A lower bound: the system chooses when the task runs, if at all. */
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

// Defined at module scope, because the system starts the task without rendering the app.
TaskManager.defineTask(TASK_NAME, async () => {
  try {
    await refreshInBackground(await loadProductionDependencies());
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    logError(error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(logError);
