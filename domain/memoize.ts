const MAX_ENTRY_COUNT = 10_000;

/** Caches the results of the pure `compute`. A statement repeats the same few names and dates thousands of times. */
export function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const entries = new Map<Key, { result: Result }>();

  return (key) => {
    const entry = entries.get(key);
    if (entry) return entry.result;
    if (entries.size >= MAX_ENTRY_COUNT) entries.clear();
    const result = compute(key);
    entries.set(key, { result });
    return result;
  };
}
