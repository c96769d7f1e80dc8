import { getTestCredential } from '@/dev/cabinet/testCertificates';
import { buildTestContainer } from '@/dev/cabinet/testContainers';
import { getTestCredentials, TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { FREELANCER, SHOP_OWNER } from '@/dev/demo/profiles';
import { completeImport, importCertificateFile, importKeyFile } from '@/services/signature/keyImport';
import { pickKeyFile } from '@/services/signature/pickKeyFile';
import { getKeyStatus } from '@/services/signature/signatureKey';
import { createTestEnvironment } from '../../support/environment';

const ownCredentials = getTestCredentials(FREELANCER);

function importContainer(
  { dependencies, profile },
  { format = 'jks', credentials = ownCredentials, password = TEST_KEY_PASSWORD, cancelStage = undefined } = {},
) {
  const { bytes } = buildTestContainer(format, credentials, { iterationCount: 100 });
  const controller = new AbortController();
  const onProgress = ({ stage }) => stage === cancelStage && controller.abort();
  return importKeyFile(dependencies, profile.id, { bytes, password }, { signal: controller.signal, onProgress });
}

const getStatus = ({ dependencies, profile }) => getKeyStatus(dependencies, profile.id);

it('imports a container that has its certificates without any request', async () => {
  const environment = await createTestEnvironment();

  await importContainer(environment);

  expect(getStatus(environment)).toMatchObject({
    state: 'valid',
    ownerName: 'Тестенко Сергій Іванович',
    canFile: true,
  });
  expect(environment.network.requests).toEqual([]);
});

it.each([
  ['Kupyna', FREELANCER],
  ['GOST', SHOP_OWNER],
])('gets the certificates from an issuer that indexes by %s', async (_name, owner) => {
  const environment = await createTestEnvironment(owner);

  await importContainer(environment, { format: 'key6', credentials: getTestCredentials(owner) });

  expect(getStatus(environment)).toMatchObject({ state: 'valid', canFile: true });
});

it("prefers the issuer's renewed certificate to an expired one in the container", async () => {
  const environment = await createTestEnvironment();

  const { privateKey, certificate } = ownCredentials.signing;
  const signing = getTestCredential({
    ...FREELANCER,
    privateKey,
    purpose: 'signing',
    hashName: 'gost',
    validFrom: certificate.validFrom,
    validTo: new Date('2026-01-31'),
  });

  await importContainer(environment, { credentials: { signing } });

  expect(getStatus(environment).validTo).toEqual(new Date('2028-03-15T21:59:59Z'));
});

it('skips a seal that precedes the personal key', async () => {
  const environment = await createTestEnvironment();
  const { validFrom, validTo } = ownCredentials.signing.certificate;
  const seal = getTestCredential({ name: 'Печатка', purpose: 'signing', hashName: 'gost', validFrom, validTo });

  await importContainer(environment, { credentials: { signing: seal, agreement: ownCredentials.signing } });

  expect(getStatus(environment)).toMatchObject({ ownerName: 'Тестенко Сергій Іванович', canFile: false });
});

it.each([
  ['wrongPassword', { password: 'wrong' }],
  ['foreignKey', { credentials: getTestCredentials(SHOP_OWNER) }],
  ['keyExpired', { credentials: getTestCredentials(FREELANCER, { validToDate: '2026-01-31' }) }],
])('fails with %s and keeps the current key', async (errorName, options) => {
  const environment = await createTestEnvironment();
  await environment.cabinet.installTestKey(environment.profile.id);
  environment.network.setOffline(true);

  await expect(importContainer(environment, options)).rejects.toMatchObject({ code: `cabinet.errors.${errorName}` });
  expect(getStatus(environment)).toMatchObject({ state: 'valid', ownerTaxId: '9900000114' });
});

it('refuses a certificate that is not valid yet', async () => {
  const environment = await createTestEnvironment({ date: '2024-11-30' });

  await expect(importContainer(environment)).rejects.toMatchObject({ code: 'cabinet.errors.keyNotYetValid' });
});

it.each(['decrypting', 'checking', 'fetchingCertificates'])(
  'saves nothing when cancelled while %s',
  async (cancelStage) => {
    const environment = await createTestEnvironment();

    expect(await importContainer(environment, { format: 'gostPfx', cancelStage })).toEqual({ status: 'cancelled' });
    expect(getStatus(environment)).toEqual({ state: 'absent' });
  },
);

it('refuses a file that is far too large for a key', async () => {
  const { dependencies, phone } = await createTestEnvironment();
  phone.fileToPick = { name: 'scan.pdf', bytes: new Uint8Array(300_000) };

  await expect(pickKeyFile(dependencies)).rejects.toMatchObject({ code: 'cabinet.errors.fileTooLarge' });
});

describe('when no issuer answers', () => {
  async function openOffline() {
    const environment = await createTestEnvironment();
    environment.network.setOffline(true);
    return { ...environment, pending: await importContainer(environment, { format: 'key6' }) };
  }

  it('takes the two certificates from files, one at a time', async () => {
    const { pending, ...environment } = await openOffline();

    const next = await importCertificateFile(
      environment.dependencies,
      pending.openedKey,
      ownCredentials.signing.certificate.der,
    );
    await importCertificateFile(environment.dependencies, next.openedKey, ownCredentials.agreement.certificate.der);

    expect([pending.missingCertificate, next.missingCertificate]).toEqual(['signing', 'agreement']);
    expect(getStatus(environment)).toMatchObject({ state: 'valid', canFile: true });
  });

  it('can save the key for signing only', async () => {
    const { pending, ...environment } = await openOffline();

    const next = await importCertificateFile(
      environment.dependencies,
      pending.openedKey,
      ownCredentials.signing.certificate.der,
    );
    await completeImport(environment.dependencies, next.openedKey, { isSigningOnly: true });

    expect(getStatus(environment)).toMatchObject({ state: 'valid', canFile: false });
  });

  it.each([
    ['certificateMismatch', getTestCredentials(SHOP_OWNER).signing.certificate.der],
    ['notCertificate', new Uint8Array(10)],
  ])('refuses a file with %s', async (errorName, bytes) => {
    const { dependencies, pending } = await openOffline();

    await expect(importCertificateFile(dependencies, pending.openedKey, bytes)).rejects.toMatchObject({
      code: `cabinet.errors.${errorName}`,
    });
  });
});
