import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '@/db/database';
import { encodeHex } from '@/domain/bytes';
import { AppError } from '@/domain/errors';
import { excludeFromBackup } from '@/modules/backup-exclusion';
import { random } from './random';
import { secureStore } from './secureStore';

const DATABASE_NAME = 'lichba.db';
const KEY_NAME = 'database_key';
const KEY_BYTE_COUNT = 32;

/** expo-sqlite's default directory on both platforms. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

async function loadOrCreateKey(): Promise<string> {
  const storedKey = await secureStore.getItem(KEY_NAME);
  if (storedKey) return storedKey;
  if (new File(getDatabaseDirectory(), DATABASE_NAME).exists) {
    throw new AppError('common.errors.databaseKeyMissing', `loadOrCreateKey: ${DATABASE_NAME} exists without its key`);
  }
  const key = encodeHex(random.getRandomBytes(KEY_BYTE_COUNT));
  await secureStore.setItem(KEY_NAME, key);
  return key;
}

function unlockConnection(connection: SQLiteDatabase, hexKey: string): void {
  connection.execSync(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores the key and would store everything unencrypted.
  if (!connection.getFirstSync('PRAGMA cipher_version')) {
    throw new Error('unlockConnection: expo-sqlite was built without useSQLCipher');
  }
  try {
    // A wrong key or a damaged file shows only on the first read.
    connection.getFirstSync('SELECT count(*) FROM sqlite_master');
  } catch (cause) {
    throw new AppError('common.errors.databaseUnreadable', `unlockConnection: cannot read ${DATABASE_NAME}`, { cause });
  }
  connection.execSync('PRAGMA journal_mode = WAL');
}

/**
 * drizzle's driver prepares a statement for each query and never finalizes it, so each would keep its native memory
 * and bound values. No code holds a statement across an `await`, so all are finalized when the current task ends.
 */
function withStatementCleanup(connection: SQLiteDatabase): SQLiteDatabase {
  return Object.assign(Object.create(connection), {
    prepareSync(source: string) {
      const statement = connection.prepareSync(source);
      // Finalizing repeats the error of a failed statement, which its caller has already received.
      void Promise.resolve()
        .then(() => statement.finalizeSync())
        .catch(() => {});
      return statement;
    },
  });
}

export async function openEncryptedDatabase(): Promise<Database> {
  const directory = getDatabaseDirectory();
  directory.create({ idempotent: true });
  excludeFromBackup(directory.uri);

  const hexKey = await loadOrCreateKey();
  const connection = openDatabaseSync(DATABASE_NAME);
  try {
    unlockConnection(connection, hexKey);
  } catch (error) {
    connection.closeSync();
    throw error;
  }
  return drizzle(withStatementCleanup(connection));
}

export async function eraseEncryptedDatabase(): Promise<void> {
  getDatabaseDirectory().delete();
  await secureStore.removeItem(KEY_NAME);
}
