/** Holds the names of a typical statement. Where every name differs, a larger cache only adds garbage. */
const MAX_ENTRY_COUNT = 2000;

/** Caches only the latest result of the pure `compute`. */
export function memoizeLatest<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  let latest: { key: Key; result: Result } | undefined;

  return (key) => {
    if (!latest || latest.key !== key) latest = { key, result: compute(key) };
    return latest.result;
  };
}

/** Caches the results of the pure `compute`. A statement repeats the same few names and dates thousands of times. */
export function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  let entries = new Map<Key, { result: Result }>();

  return (key) => {
    const entry = entries.get(key);
    if (entry) return entry.result;
    // After `clear()`, V8 would keep the old entries until a full garbage collection.
    if (entries.size >= MAX_ENTRY_COUNT) entries = new Map();
    const result = compute(key);
    entries.set(key, { result });
    return result;
  };
}
