const MAX_ENTRY_COUNT = 2000;

/** Caches the results of the pure `compute`. A statement repeats the same few names thousands of times. */
export function memoizeByText<Result extends NonNullable<unknown>>(compute: (text: string) => Result) {
  const results = new Map<string, Result>();

  return (text: string): Result => {
    const cachedResult = results.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (results.size >= MAX_ENTRY_COUNT) results.clear();
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
