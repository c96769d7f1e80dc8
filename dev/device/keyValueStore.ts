import type { KeyValueStore } from '@/services/device';
import type { DevStorage } from '../storage';

export function createKeyValueStore(storage: DevStorage, namespace: string): KeyValueStore {
  return {
    getItem: async (key) => storage.readValue(`${namespace}.${key}`, null),
    setItem: async (key, value) => storage.writeValue(`${namespace}.${key}`, value),
    removeItem: async (key) => storage.writeValue(`${namespace}.${key}`, null),
  };
}

/** Refuses the keys that expo-secure-store refuses. It encrypts nothing. */
export function createSecureStoreStandIn(storage: DevStorage): KeyValueStore {
  const store = createKeyValueStore(storage, 'secureStore');
  return {
    ...store,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`secureStore.setItem: invalid key "${key}"`);
      await store.setItem(key, value);
    },
  };
}
