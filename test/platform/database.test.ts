import { sql } from 'drizzle-orm';
import { openEncryptedDatabase } from '@/platform/database';
import { secureStore } from '@/platform/secureStore';
import { nativeState, resetNativeState } from './nativeModules';

jest.mock('expo-sqlite', () => require('./nativeModules').sqlite);
jest.mock('expo-secure-store', () => require('./nativeModules').secureStore);
jest.mock('expo-file-system', () => require('./nativeModules').fileSystem);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@/modules/storage-protection', () => require('./nativeModules').storageProtection);

let database;

beforeEach(async () => {
  await resetNativeState();
  database = await openEncryptedDatabase();
});

it('keeps a 256-bit key on this device only', () => {
  expect(nativeState.secrets.get('database_key')).toEqual({
    value: expect.stringMatching(/^[\da-f]{64}$/),
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('encrypts the file with the stored key', () => {
  expect(nativeState.fileKey).toBe(`PRAGMA key = "x'${nativeState.secrets.get('database_key').value}'"`);
});

it('excludes the database directory from backups', () => {
  expect(nativeState.backupExclusions).toEqual(['documents/SQLite']);
});

it('creates no new key for an existing file whose key is missing', async () => {
  nativeState.secrets.clear();

  await expect(openEncryptedDatabase()).rejects.toMatchObject({ code: 'common.errors.databaseKeyMissing' });
  expect(nativeState.secrets.size).toBe(0);
});

it('reports a file that the key does not open', async () => {
  nativeState.fileKey = 'another key';

  await expect(openEncryptedDatabase()).rejects.toMatchObject({ code: 'common.errors.databaseUnreadable' });
});

it.each(['database or disk is full', 'disk I/O error', 'database is locked'])(
  'does not report "%s" as an unreadable file',
  async (message) => {
    nativeState.readError = new Error(message);

    await expect(openEncryptedDatabase()).rejects.toBe(nativeState.readError);
  },
);

it('removes the secrets that an earlier installation left', async () => {
  await Promise.all([secureStore.setItem('tok_1', 'token'), secureStore.setItem('kep_1', 'key')]);

  await openEncryptedDatabase();

  expect([...nativeState.secrets.keys()]).toEqual(['stored_keys', 'database_key']);
});

it('removes an unindexed secret that the earlier installation had read', async () => {
  nativeState.secrets.set('tok_1', { value: 'token' });
  await secureStore.getItem('tok_1');

  await openEncryptedDatabase();

  expect(nativeState.secrets.has('tok_1')).toBe(false);
});

it('keeps the secrets of a database that has tables', async () => {
  database.run(sql`CREATE TABLE profiles (id)`);
  await secureStore.setItem('tok_1', 'token');

  await openEncryptedDatabase();

  expect(await secureStore.getItem('tok_1')).toBe('token');
});

it('finalizes the statement of each query', async () => {
  database.all(sql`SELECT 1`);
  await Promise.resolve();

  expect(nativeState.openStatementCount).toBe(0);
});
