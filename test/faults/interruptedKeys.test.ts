import { buildTestContainer } from '@/dev/cabinet/testContainers';
import { getTestCredentials, TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { FREELANCER } from '@/dev/demo/profiles';
import { importKeyFile } from '@/services/signature/keyImport';
import { getKeyStatus, loadSigner, removeSignatureKey } from '@/services/signature/signatureKey';
import { mockCurveOperations } from '../support/cryptography';
import { createTestEnvironment } from '../support/environment';
import {
  expectRecoveryAtEachStep,
  FAULT_NAMES,
  listStoredSecrets,
  STORAGE_FAULT_NAMES,
} from '../support/interruptions';

let keyFile;

beforeAll(() => {
  mockCurveOperations();
  // This format has no certificates, so the import asks the issuers.
  const { bytes } = buildTestContainer('key6', getTestCredentials(FREELANCER), { iterationCount: 1 });
  keyFile = { bytes, password: TEST_KEY_PASSWORD };
});

function importKey({ dependencies, profile }) {
  return importKeyFile(dependencies, profile.id, keyFile, { signal: new AbortController().signal, onProgress() {} });
}

async function createEnvironmentWithKey() {
  const environment = await createTestEnvironment();
  await environment.cabinet.installTestKey(environment.profile.id, { isSigningOnly: true });
  return environment;
}

async function readState(environment) {
  const { state, canFile } = getKeyStatus(environment.dependencies, environment.profile.id);
  return { state, canFile, secretCount: (await listStoredSecrets(environment)).length };
}

it.each(FAULT_NAMES)('replaces a key, always leaving a usable one, after %s at any step', async (faultName) => {
  async function resumeAction(environment) {
    await expect(loadSigner(environment.dependencies, environment.profile.id)).resolves.toBeDefined();
    await importKey(environment);
  }

  expect(
    await expectRecoveryAtEachStep(await createEnvironmentWithKey(), faultName, {
      runAction: importKey,
      resumeAction,
      readState,
    }),
  ).toEqual({ state: 'valid', canFile: true, secretCount: 1 });
});

it.each(STORAGE_FAULT_NAMES)('removes a key after %s at any step', async (faultName) => {
  const runAction = ({ dependencies, profile }) => removeSignatureKey(dependencies, profile.id);

  expect(await expectRecoveryAtEachStep(await createEnvironmentWithKey(), faultName, { runAction, readState })).toEqual(
    {
      state: 'absent',
      secretCount: 0,
    },
  );
});
