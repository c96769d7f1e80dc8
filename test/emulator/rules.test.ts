import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, setLogLevel, updateDoc } from 'firebase/firestore';
import { EMULATOR_PROJECT_ID } from '@/dev/account/emulators';

const SERVER_COLLECTIONS = ['accountTokens', 'purchases', 'signInCodes', 'sendQuotas', 'usageCounters', 'unknown'];
const ROLES = ['owner', 'otherUser', 'signedOut'];
const RECORD = { uid: 'owner', tier: 'paid', until: '2030-01-01T00:00:00.000Z' };

let testEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(() => testEnvironment.clearFirestore());

afterAll(() => testEnvironment.cleanup());

/** Tries every operation as `role` on the owner's document in `collectionName`. */
async function listAllowedOperations(role, collectionName) {
  const context =
    role === 'signedOut' ? testEnvironment.unauthenticatedContext() : testEnvironment.authenticatedContext(role);
  const firestore = context.firestore();
  const reference = doc(firestore, collectionName, 'owner');
  const allowedOperations = [];
  const tryOperation = (name, request) =>
    request.then(
      () => allowedOperations.push(name),
      (error) => expect(error.code).toBe('permission-denied'),
    );

  await tryOperation('create', setDoc(reference, RECORD));
  await testEnvironment.withSecurityRulesDisabled((admin) => setDoc(doc(admin.firestore(), reference.path), RECORD));
  await tryOperation('get', getDoc(reference));
  await tryOperation('list', getDocs(collection(firestore, collectionName)));
  await tryOperation('update', updateDoc(reference, { until: '2099-01-01T00:00:00.000Z' }));
  await tryOperation('delete', deleteDoc(reference));
  return allowedOperations;
}

it('lets the owner read an entitlement and do nothing else with it', async () => {
  expect(await listAllowedOperations('owner', 'entitlements')).toEqual(['get']);
});

it.each(['otherUser', 'signedOut'])('denies %s every operation on an entitlement', async (role) => {
  expect(await listAllowedOperations(role, 'entitlements')).toEqual([]);
});

describe.each([...SERVER_COLLECTIONS, 'entitlements/owner/nested'])('%s', (collectionName) => {
  it.each(ROLES)('denies %s every operation', async (role) => {
    expect(await listAllowedOperations(role, collectionName)).toEqual([]);
  });
});
