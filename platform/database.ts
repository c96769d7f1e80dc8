import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '@/db/database';
import { encodeHex } from '@/domain/bytes';
import { AppError } from '@/domain/errors';
import { storageProtectionModule } from '@/modules/storage-protection';
import { random } from './random';
import { listSecureStoreKeys, secureStore } from './secureStore';

const DATABASE_NAME = 'lichba.db';
const KEY_NAME = 'database_key';
const KEY_BYTE_COUNT = 32;
/** The messages of SQLITE_NOTADB, which a wrong key causes too, and SQLITE_CORRUPT. */
const UNREADABLE_FILE_PATTERN = /file is not a database|malformed/;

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

function setKey(connection: SQLiteDatabase, hexKey: string): void {
  try {
    connection.execSync(`PRAGMA key = "x'${hexKey}'"`);
  } catch {
    // The cause is dropped, because an SQL error can quote its statement.
    throw new Error('setKey: PRAGMA key failed');
  }
  // Plain SQLite ignores the key and would store everything unencrypted.
  if (!connection.getFirstSync('PRAGMA cipher_version')) {
    throw new Error('setKey: expo-sqlite was built without useSQLCipher');
  }
}

/** The first read, which is when a wrong key or a damaged file shows. */
function hasTables(connection: SQLiteDatabase): boolean {
  try {
    return connection.getFirstSync('SELECT name FROM sqlite_master') !== null;
  } catch (cause) {
    // The user may erase an unreadable file, so a full disk or a lock must not be reported as one.
    if (!UNREADABLE_FILE_PATTERN.test(String(cause))) throw cause;
    throw new AppError('common.errors.databaseUnreadable', `hasTables: cannot read ${DATABASE_NAME}`, { cause });
  }
}

/** Removes the tokens and signature keys of a database that is gone. The iOS keychain outlives the app's removal. */
async function removePreviousSecrets(): Promise<void> {
  for (const key of await listSecureStoreKeys()) {
    if (key !== KEY_NAME) await secureStore.removeItem(key);
  }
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
  storageProtectionModule?.excludeFromBackup(directory.uri);

  const hexKey = await loadOrCreateKey();
  const connection = openDatabaseSync(DATABASE_NAME);
  try {
    setKey(connection, hexKey);
    if (!hasTables(connection)) await removePreviousSecrets();
    connection.execSync('PRAGMA journal_mode = WAL');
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
