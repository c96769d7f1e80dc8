import type { Database } from '@/db/database';
import { createKeyedMutex } from '@/utils/keyedMutex';

const mutex = createKeyedMutex<Database>();

/**
 * Queues `operation` behind the pipeline's other writes. They yield between finding duplicates and storing rows, so a
 * file and a bank page that ran side by side would each store the same payment.
 */
export function runExclusively<Result>(database: Database, operation: () => Result | Promise<Result>): Promise<Result> {
  return mutex.runExclusive(database, operation);
}
