import { selectSecretKeys } from '@/db/secretKeys';
import { loadSigner } from '@/services/signature/signatureKey';
import { createConnectedEnvironment, getConnection, syncNow } from '../support/banks';
import { createKeyEnvironment } from '../support/cabinet';
import { mockCurveOperations } from '../support/cryptography';

beforeAll(mockCurveOperations);

/** `JSON.parse` would quote the text around the missing quote. */
async function damageSecret({ dependencies: { database, secureStore }, profile }) {
  const [key] = selectSecretKeys(database, profile.id);
  await secureStore.setItem(key, (await secureStore.getItem(key)).replace('"test-', 'test-'));
}

it('asks for the key again when its secure store item is damaged', async () => {
  const environment = await createKeyEnvironment();
  await damageSecret(environment);

  await expect(loadSigner(environment.dependencies, environment.profile.id)).rejects.toMatchObject({
    code: 'cabinet.errors.keyUnreadable',
    cause: undefined,
  });
});

it('asks for NovaPay’s credential again when its secure store item is damaged', async () => {
  const environment = await createConnectedEnvironment('novapay');
  await damageSecret(environment);

  await syncNow(environment);

  expect(getConnection(environment).status).toBe('revoked');
});
