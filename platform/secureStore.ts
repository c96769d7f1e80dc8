import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '@/services/device';
import { createKeyedMutex } from '@/utils/keyedMutex';
import { logError } from './logError';

// Never copied to another device or a backup, and readable by background work once the phone has been unlocked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the keys of all other items, which expo-secure-store cannot list. */
const INDEX_KEY = 'stored_keys';

const mutex = createKeyedMutex();

export async function listSecureStoreKeys(): Promise<string[]> {
  return JSON.parse((await SecureStore.getItemAsync(INDEX_KEY, OPTIONS)) ?? '[]') as string[];
}

function saveIndex(keys: string[]): Promise<void> {
  return SecureStore.setItemAsync(INDEX_KEY, JSON.stringify(keys), OPTIONS);
}

async function addToIndex(key: string): Promise<void> {
  const storedKeys = await listSecureStoreKeys();
  if (!storedKeys.includes(key)) await saveIndex([...storedKeys, key]);
}

export const secureStore: KeyValueStore = {
  getItem: (key) =>
    mutex.runExclusive(INDEX_KEY, async () => {
      const value = await SecureStore.getItemAsync(key, OPTIONS);
      // The index lacks the items that release 1.0.0 stored.
      if (value !== null) await addToIndex(key).catch(logError);
      return value;
    }),

  setItem: (key, value) =>
    mutex.runExclusive(INDEX_KEY, async () => {
      await addToIndex(key);
      await SecureStore.setItemAsync(key, value, OPTIONS);
    }),

  removeItem: (key) =>
    mutex.runExclusive(INDEX_KEY, async () => {
      await SecureStore.deleteItemAsync(key, OPTIONS);
      await saveIndex((await listSecureStoreKeys()).filter((storedKey) => storedKey !== key));
    }),
};
