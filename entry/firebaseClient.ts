import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createAccountClient } from '@/api/firebase/accountClient';
import { createFirebaseConnection } from '@/api/firebase/connection';
import type { AccountClient } from '@/services/account/dependencies';
import type { KeyValueStore } from '@/services/device';

let client: AccountClient | undefined;

/** Firebase Auth can be initialized only once in a process. */
export function getFirebaseClient(options: FirebaseOptions, storage: KeyValueStore): AccountClient {
  client ??= createAccountClient(createFirebaseConnection(options, getReactNativePersistence(storage)));
  return client;
}
