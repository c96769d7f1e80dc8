import { selectSecretKeys } from '@/db/secretKeys';
import { selectSignatureKey } from '@/db/signatureKeys';
import { TIMESTAMP_HOST } from '@/dev/cabinet/hosts';
import { getTestCredentials, TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { FREELANCER, SHOP_OWNER } from '@/dev/demo/profiles';
import { encodeUtf8 } from '@/domain/bytes';
import { verifySignedData } from '@/domain/signature/signedData';
import { updateProfileDetails } from '@/services/profiles/profiles';
import { assertKeyPassword, getKeyStatus, loadSigner, removeSignatureKey } from '@/services/signature/signatureKey';
import { createKeyEnvironment } from '../../support/cabinet';

const CONTENT = encodeUtf8('Чек');

it.each([
  ['2026-10-31', { state: 'valid', remainingDayCount: 31, isExpiringSoon: false }],
  ['2026-11-01', { state: 'valid', remainingDayCount: 30, isExpiringSoon: true }],
  ['2026-12-01', { state: 'valid', remainingDayCount: 0, isExpiringSoon: true }],
  ['2026-12-02', { state: 'expired', isExpiringSoon: false }],
])('evaluates on %s a key that ends on 1 December', async (today, expectedStatus) => {
  const { dependencies, profile, clock } = await createKeyEnvironment({ validToDate: '2026-12-01' });
  clock.setDate(today);

  expect(getKeyStatus(dependencies, profile.id)).toMatchObject(expectedStatus);
});

it('keeps the scalars and the password in the secure store and out of the database', async () => {
  const { dependencies, profile } = await createKeyEnvironment();
  const { signing, agreement } = getTestCredentials(FREELANCER);
  const row = selectSignatureKey(dependencies.database, profile.id);

  for (const secret of [TEST_KEY_PASSWORD, signing.privateKey.scalarHex, agreement.privateKey.scalarHex]) {
    expect(await dependencies.secureStore.getItem(row.fileRef)).toContain(secret);
    expect(JSON.stringify(row)).not.toContain(secret);
  }
});

it.each([
  ['removed', ({ dependencies, profile }) => removeSignatureKey(dependencies, profile.id)],
  ['replaced', ({ cabinet, profile }) => cabinet.installTestKey(profile.id)],
])('erases the secret of a key that is %s', async (_name, changeKey) => {
  const environment = await createKeyEnvironment();
  const [secretKey] = selectSecretKeys(environment.dependencies.database, environment.profile.id);

  await changeKey(environment);

  expect(await environment.dependencies.secureStore.getItem(secretKey)).toBeNull();
});

it.each([
  ['keyMissing', ({ dependencies, profile }) => removeSignatureKey(dependencies, profile.id)],
  ['keyExpired', ({ clock }) => clock.setDate('2028-03-16')],
  ['foreignKey', ({ dependencies, profile }) => updateProfileDetails(dependencies, profile.id, SHOP_OWNER)],
  [
    'keyUnreadable',
    ({ dependencies: { database, secureStore }, profile }) =>
      secureStore.removeItem(selectSecretKeys(database, profile.id)[0]),
  ],
])('refuses to load a signer with %s', async (errorName, injectFault) => {
  const environment = await createKeyEnvironment();
  await injectFault(environment);

  await expect(loadSigner(environment.dependencies, environment.profile.id)).rejects.toMatchObject({
    code: `cabinet.errors.${errorName}`,
  });
});

it('accepts only the stored password', async () => {
  const { dependencies, profile } = await createKeyEnvironment();

  await expect(assertKeyPassword(dependencies, profile.id, TEST_KEY_PASSWORD)).resolves.toBeUndefined();
  await expect(assertKeyPassword(dependencies, profile.id, 'wrong')).rejects.toMatchObject({
    code: 'cabinet.errors.wrongPassword',
  });
});

describe('time stamp', () => {
  it.each([
    ['none', true],
    ['gostOnly', true],
    ['unreachable', false],
  ])('under the authority fault %s is present: %s', async (authorityFault, hasTimestamp) => {
    const { signer, cabinet } = await createKeyEnvironment();
    cabinet.server.updateSettings({ authorityFault });

    expect(verifySignedData(await signer.signWithTimestamp(CONTENT))).toMatchObject({ hasTimestamp });
  });

  it('is skipped when the key is loaded and used offline', async () => {
    const { dependencies, profile, network } = await createKeyEnvironment();
    network.setOffline(true);
    const signer = await loadSigner(dependencies, profile.id);

    expect(verifySignedData(await signer.signWithTimestamp(CONTENT)).hasTimestamp).toBe(false);
  });

  it('waits for a silent service only once in a run', async () => {
    const { signer, network } = await createKeyEnvironment();
    network.addServer(
      TIMESTAMP_HOST,
      (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    jest.useFakeTimers();

    await Promise.all([signer.signWithTimestamp(CONTENT), jest.advanceTimersByTimeAsync(5_000)]);
    await signer.signWithTimestamp(CONTENT);

    jest.useRealTimers();
    expect(network.requests).toHaveLength(1);
  });
});
