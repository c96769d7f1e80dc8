import type { Database } from '@/db/database';

const lastOperations = new WeakMap<Database, Promise<unknown>>();

/**
 * Queues `operation` behind the pipeline's other writes. They yield between finding duplicates and storing rows, so a
 * file and a bank page that ran side by side would each store the same payment.
 */
export function runExclusively<Result>(database: Database, operation: () => Result | Promise<Result>): Promise<Result> {
  const result = (lastOperations.get(database) ?? Promise.resolve()).then(operation, operation);
  lastOperations.set(database, result);
  return result;
}
