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
  let entries = new Map<Key, Result>();

  return (key) => {
    const cachedResult = entries.get(key);
    if (cachedResult !== undefined || entries.has(key)) return cachedResult as Result;
    // After `clear()`, V8 would keep the old entries until a full garbage collection.
    if (entries.size >= MAX_ENTRY_COUNT) entries = new Map();
    const result = compute(key);
    entries.set(key, result);
    return result;
  };
}

/** Like `memoize`, for large results: one is kept only once its key recurs. A shop's payers seldom do. */
export function memoizeRecurring<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const getEntry = memoize<Key, { callCount: number; result?: Result }>(() => ({ callCount: 0, result: undefined }));

  return memoizeLatest((key) => {
    const entry = getEntry(key);
    entry.callCount += 1;
    return entry.callCount === 1 ? compute(key) : (entry.result ??= compute(key));
  });
}
