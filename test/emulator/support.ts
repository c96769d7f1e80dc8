import { randomUUID } from 'node:crypto';
import * as adminApp from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { createAccountClient } from '@/api/firebase/accountClient';
import { connectToEmulators, createEmulatorClients, publishToFakeStore } from '@/dev/account/emulatorClients';
import { EMULATOR_PROJECT_ID, FUNCTIONS_EMULATOR_URL } from '@/dev/account/emulators';
import { postJson } from '@/dev/account/postJson';

const BACKEND_URL = process.env.DEV_BACKEND_URL;
if (!BACKEND_URL) throw new Error('DEV_BACKEND_URL is not set: run these tests with `npm run test:emulator`');

export const PASSWORD = 'correct-password';
export const EXPIRY = '2030-03-01T10:00:00.000Z';

/** Bypasses the rules, as the functions do. */
export const adminFirestore = getFirestore(adminApp.initializeApp({ projectId: EMULATOR_PROJECT_ID }));

// The SDK logs a warning for each refusal that the tests provoke.
setLogLevel('silent');

beforeEach(async () => {
  const path = `emulator/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents`;
  await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/${path}`, { method: 'DELETE' });
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

afterAll(() => adminFirestore.terminate());

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** The app's client on a phone of its own. */
export function createClient() {
  return createAccountClient(connectToEmulators(inMemoryPersistence, randomUUID()));
}

export async function createSignedInUser() {
  const client = createClient();
  const user = await client.signUp({ email: createEmail(), password: PASSWORD });
  return { ...user, client, accountToken: await client.fetchAccountToken() };
}

/** Replaces the in-memory account stand-ins of `environment` with the real clients. */
export function connectEnvironment(environment) {
  const context = { ...environment, core: environment.dependencies };
  const connection = connectToEmulators(inMemoryPersistence, randomUUID());
  Object.assign(environment.dependencies, createEmulatorClients(context, connection, BACKEND_URL));
}

/** Resolves to the subscription's `id`, its `receipt` for `verifyPurchase`, and `update`, which notifies the server. */
export async function createSubscription(fields) {
  const subscription = {
    id: randomUUID(),
    productId: 'lichba_plus_annual',
    status: 'active',
    expiresAt: EXPIRY,
    ...fields,
  };
  return {
    id: subscription.id,
    receipt: { store: subscription.store, receipt: await publishToFakeStore(BACKEND_URL, subscription) },
    update: (changes) => publishToFakeStore(BACKEND_URL, { ...subscription, ...changes }),
  };
}

/** Calls a callable function signed out, and resolves to the body of its reply. */
export async function callFunction(name, data, headers = {}) {
  return (await postJson(`${FUNCTIONS_EMULATOR_URL}/${name}`, { data }, headers)).json();
}

export async function listAcknowledgedIds() {
  return (await fetch(`${BACKEND_URL}/control/acknowledgements`)).json();
}

export async function listMailTexts(email) {
  const messages = await (await fetch(`${BACKEND_URL}/control/mail`)).json();
  return messages.filter(({ recipient }) => recipient === email).map(({ text }) => text);
}

export async function readLatestCode(email) {
  return (await listMailTexts(email)).at(-1).match(/\d{6}/)[0];
}

export async function listDocuments(collectionName) {
  const { docs } = await adminFirestore.collection(collectionName).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Resolves to each attempt's error code, or to `fulfilled`, sorted. */
export async function listOutcomes(attempts) {
  const results = await Promise.allSettled(attempts);
  return results.map((result) => (result.status === 'rejected' ? result.reason.code : result.status)).sort();
}
