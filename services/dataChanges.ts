/** Tells screens and the reminder scheduler that what they derived from stored data may be stale. */
export interface DataChanges {
  notify(): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  getVersion(): number;
}

export function createDataChanges(): DataChanges {
  const listeners = new Set<() => void>();
  let version = 0;

  return {
    notify() {
      version += 1;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getVersion: () => version,
  };
}
