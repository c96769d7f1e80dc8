/** Logs the error's name and stack frames. The message is left out: a database error quotes the row's values. */
export function logError(error: unknown): void {
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  // eslint-disable-next-line no-console -- the one place that writes to the system log.
  console.error([name, ...frames].join('\n'));
}
