import type { DataChanges } from '../dataChanges';
import type { CoreDependencies } from '../dependencies';

/** Returns a function that runs the tasks of one profile one after another. */
function createProfileMutex() {
  const lastTasksByApp = new WeakMap<DataChanges, Map<string, Promise<unknown>>>();

  return <Result>({ dataChanges }: CoreDependencies, profileId: string, task: () => Promise<Result>) => {
    const lastTasks = lastTasksByApp.get(dataChanges) ?? new Map<string, Promise<unknown>>();
    const result = (lastTasks.get(profileId) ?? Promise.resolve()).then(task, task);
    lastTasksByApp.set(dataChanges, lastTasks.set(profileId, result));
    return result;
  };
}

/** Held while local numbers are assigned or compared with the server's. */
export const withNumberingLock = createProfileMutex();

/** Held for a whole upload, which takes the numbering lock only briefly so that sales can continue. Acquire it first. */
export const withUploadLock = createProfileMutex();
