import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import type { Database } from '@/db/database';
import { createNotifierStandIn } from '../device/notifier';
import { createEnvironment } from '../environment';
import { createMemoryStorage, type DevStorage } from '../storage';
import { createNodeDevice } from './device';

export async function openMemoryDatabase(bytes?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(bytes);
  // sql.js emulates files in memory and copies each as it grows, so it gets none besides the database.
  connection.run('PRAGMA temp_store = MEMORY; PRAGMA journal_mode = MEMORY');
  return drizzle(connection);
}

/** The app's services under Node. Passing the `database` and `storage` of an earlier one simulates a restart. */
export async function createNodeEnvironment(options: { database?: Database; storage?: DevStorage } = {}) {
  const { database = await openMemoryDatabase(), storage = createMemoryStorage() } = options;
  const { device, phone } = createNodeDevice(storage);
  const notifier = createNotifierStandIn(storage, device.clock);
  return { ...(await createEnvironment({ database, device, notifier, storage })), notifier, phone };
}

export type NodeEnvironment = Awaited<ReturnType<typeof createNodeEnvironment>>;
