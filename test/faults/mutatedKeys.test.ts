import { createCertificateAuthorityClient } from '@/api/certificateAuthorityClient';
import { answerCertificateLookup, answerTimestampRequest } from '@/dev/cabinet/fakeAuthority';
import { ISSUER_HOST } from '@/dev/cabinet/hosts';
import { buildTestContainer, CONTAINER_FORMATS, runToCompletion } from '@/dev/cabinet/testContainers';
import { getTestCredentials, TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { FREELANCER } from '@/dev/demo/profiles';
import { createReply } from '@/dev/replies';
import { areBytesEqual, decodeHex } from '@/domain/bytes';
import { parseCertificateFile } from '@/domain/signature/certificate';
import { encodeLookupRequest } from '@/domain/signature/certificateLookup';
import { openContainer } from '@/domain/signature/containers/openContainer';
import { computePublicKey, deriveSharedSecret } from '@/domain/signature/curve';
import { computeGostHash } from '@/domain/signature/gost';
import { matchCertificates, selectCredentials } from '@/domain/signature/selectCredentials';
import { readSignedContent } from '@/domain/signature/signedData';
import { encodeTimestampRequest } from '@/domain/signature/timestamp';
import { createKeyEnvironment } from '../support/cabinet';
import { mockCurveOperations, seedTestKeys } from '../support/cryptography';
import { createMutations, listOutcomes, recordReplies } from '../support/mutations';
import { FAST_SIGNER } from '../support/register';
import { describeError } from '../support/secrets';

const NOW = new Date('2026-10-12');
const REFUSED_OR_VALID = ['refused', 'valid'];

let credentials;
let ownKeys;
let ownCertificates;

const toKeyPair = (privateKey) => ({ privateKey, publicKey: computePublicKey(privateKey) });

/** What an import saves. Undefined when it asks for a certificate. */
function selectKey(privateKeys, certificates) {
  return selectCredentials(matchCertificates(privateKeys.map(toKeyPair), certificates), FREELANCER.taxId, NOW);
}

const isOwnKeyOrNone = (selection) => !selection || selection.signing.privateKey.scalarHex === ownKeys[0].scalarHex;

function createIssuerClient(bytes) {
  return createCertificateAuthorityClient(async (url) =>
    url.includes(ISSUER_HOST) ? createReply(200, bytes) : Promise.reject(),
  );
}

beforeAll(() => {
  mockCurveOperations();
  // Its 10,000 rounds read nothing from the file.
  jest
    .spyOn(require('@/domain/signature/containers/keyDerivation'), 'deriveLegacyKey')
    .mockImplementation(function* (password) {
      return computeGostHash(password);
    });
  credentials = getTestCredentials(FREELANCER);
  ownKeys = Object.values(credentials).map(({ privateKey }) => privateKey);
  ownCertificates = Object.values(credentials).map(({ certificate }) => certificate);
});

beforeEach(seedTestKeys);

it.each(Object.keys(CONTAINER_FORMATS))(
  'opens a mutated %s container, or refuses it without a secret',
  async (format) => {
    const { bytes } = buildTestContainer(format, credentials, { iterationCount: 1 });
    const secrets = [TEST_KEY_PASSWORD, ...ownKeys.map(({ scalarHex }) => scalarHex.slice(0, 16))];
    function openKeyFile(file) {
      try {
        const { privateKeys, certificates } = runToCompletion(openContainer(file, TEST_KEY_PASSWORD));
        return selectKey(privateKeys, certificates.length > 0 ? certificates : ownCertificates);
      } catch (error) {
        expect(secrets.filter((secret) => describeError(error).includes(secret))).toEqual([]);
        throw error;
      }
    }

    expect(await listOutcomes(createMutations(bytes, 150), openKeyFile, isOwnKeyOrNone)).toEqual(REFUSED_OR_VALID);
  },
);

it('reads or refuses a mutated certificate file', async () => {
  const readCertificate = (file) => selectKey(ownKeys, parseCertificateFile(file));

  expect(await listOutcomes(createMutations(ownCertificates[0].der, 500), readCertificate)).toEqual(REFUSED_OR_VALID);
});

it('skips what it cannot read in the issuer’s list of certificates', async () => {
  const reply = answerCertificateLookup(
    encodeLookupRequest(ownCertificates.map(({ subjectKeyId }) => decodeHex(subjectKeyId))),
  );
  const fetchCertificates = (bytes) => createIssuerClient(bytes).fetchCertificates([ownCertificates[0].publicKey]);

  expect(await fetchCertificates(reply)).toHaveLength(2);
  expect(await listOutcomes(createMutations(reply, 200), fetchCertificates)).toEqual(['valid']);
});

it('drops a time stamp whose content is damaged', async () => {
  const data = Uint8Array.of(7);
  const reply = answerTimestampRequest(encodeTimestampRequest(data, 'gost'), NOW, false);
  const fetchToken = (bytes) => createIssuerClient(bytes).fetchTimestampToken(`http://${ISSUER_HOST}`, data, 'gost');
  const content = readSignedContent(await fetchToken(reply));
  const isIntactOrNone = (token) => !token || areBytesEqual(readSignedContent(token), content);

  expect(await listOutcomes(createMutations(reply, 500), fetchToken, isIntactOrNone)).toEqual(['valid']);
});

it('encrypts to a mutated certificate of the cabinet, or refuses it', async () => {
  // Only the real key agreement finds that a point is not on the curve.
  jest.mocked(deriveSharedSecret).mockRestore();
  const environment = await createKeyEnvironment();
  const { bytes, replayCall } = await recordReplies(environment, () =>
    environment.client.fetchReceipts(environment.signer, '7'),
  );
  Object.assign(environment.signer, FAST_SIGNER);

  expect(await listOutcomes(createMutations(bytes, 200), replayCall)).toEqual(REFUSED_OR_VALID);
});
