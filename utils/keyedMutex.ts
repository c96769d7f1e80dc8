export interface KeyedMutex<Key = string> {
  /** Starts `task` once every earlier task with the same `key` has settled. */
  runExclusive<Result>(key: Key, task: () => Result | Promise<Result>): Promise<Result>;
  isLocked(key: Key): boolean;
}

export function createKeyedMutex<Key = string>(): KeyedMutex<Key> {
  const lastTasks = new Map<Key, Promise<unknown>>();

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
