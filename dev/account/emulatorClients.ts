import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createAccountClient } from '@/api/firebase/accountClient';
import { createFirebaseConnection, type FirebaseConnection } from '@/api/firebase/connection';
import { createUsageClient } from '@/api/firebase/usageClient';
import type { DevContext } from '../devContext';
import {
  AUTH_EMULATOR_URL,
  EMULATOR_API_KEY,
  EMULATOR_PROJECT_ID,
  EMULATORS,
  FUNCTIONS_EMULATOR_URL,
} from './emulators';
import type { FakeSubscription } from './fakeSubscription';
import { postJson } from './postJson';
import { createStoreBillingStandIn } from './storeBillingStandIn';

export function connectToEmulators(persistence: Persistence, appName?: string): FirebaseConnection {
  const options = { apiKey: EMULATOR_API_KEY, projectId: EMULATOR_PROJECT_ID };
  const connection = createFirebaseConnection(options, persistence, appName);
  connectAuthEmulator(connection.auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, EMULATORS.firestore.host, EMULATORS.firestore.port);
  connectFunctionsEmulator(connection.functions, EMULATORS.functions.host, EMULATORS.functions.port);
  return connection;
}

export async function publishToFakeStore(backendUrl: string, subscription: FakeSubscription): Promise<string> {
  const response = await postJson(`${backendUrl}/control/subscriptions`, subscription);
  if (!response.ok) throw new Error(`publishToFakeStore: status=${response.status}, ${await response.text()}`);
  return (await response.json()).receipt;
}

/** The real Firebase clients over the emulators, and a phone whose purchases reach the fake store at `backendUrl`. */
export function createEmulatorClients(context: DevContext, connection: FirebaseConnection, backendUrl: string) {
  const client = createAccountClient(connection);
  return {
    getAccountClient: () => client,
    usageClient: createUsageClient((url, request) => fetch(url, request), FUNCTIONS_EMULATOR_URL),
    storeBilling: createStoreBillingStandIn(context, (subscription) => publishToFakeStore(backendUrl, subscription)),
  };
}
