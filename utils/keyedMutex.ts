export interface KeyedMutex {
  /** Starts `task` once every earlier task with the same `key` has settled. */
  runExclusive<Result>(key: string, task: () => Result | Promise<Result>): Promise<Result>;
  isLocked(key: string): boolean;
}

export function createKeyedMutex(): KeyedMutex {
  const lastTasks = new Map<string, Promise<unknown>>();

  return {
    async runExclusive(key, task) {
      const result = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
      lastTasks.set(key, result);
      try {
        return await result;
      } finally {
        if (lastTasks.get(key) === result) lastTasks.delete(key);
      }
    },
    isLocked: (key) => lastTasks.has(key),
  };
}
