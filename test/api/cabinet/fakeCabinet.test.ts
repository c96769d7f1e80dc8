import { getTaxServiceCredential } from '@/dev/cabinet/testKeys';
import { concatBytes, encodeBase64, encodeUtf8 } from '@/domain/bytes';
import { encodeTransportBlock, encodeTransportHeader, sealSignedData } from '@/domain/cabinet/transport';
import { buildReportFile, createKeyEnvironment } from '../../support/cabinet';

// The client's tests mean something only if the fake refuses what the live service is known to refuse.

const FILE = buildReportFile();
const REPORT_URL = 'https://cabinet.tax.gov.ua/cabinet/public/api/exchange/report';
const recipient = getTaxServiceCredential({ purpose: 'agreement' }).certificate;

function buildBareEnvelope(signer) {
  return signer.envelopeCipher.encryptContent(signer.signContent(FILE.bytes), recipient);
}

function buildWithInnerHeader({ envelopeCipher, signContent }) {
  const plaintext = concatBytes(
    encodeTransportHeader({ STTYPE: '1' }),
    encodeTransportBlock('UA1_SIGN', signContent(FILE.bytes)),
  );
  return concatBytes(
    encodeTransportBlock('CERTCRYPT', envelopeCipher.certificate.der),
    encodeTransportBlock('UA1_CRYPT', envelopeCipher.encryptContent(plaintext, recipient)),
  );
}

function buildWithInvalidSignature(signer) {
  const signedData = signer.signContent(FILE.bytes);
  signedData[signedData.length - 10] ^= 1;
  return sealSignedData(signedData, signer.envelopeCipher, recipient);
}

it.each([
  ['a bare CMS envelope', buildBareEnvelope, 'ERROR_DECRYPT'],
  ['a header inside the envelope', buildWithInnerHeader, 'ERROR_SERTIF'],
  ['an invalid signature', buildWithInvalidSignature, 'ERROR_SERTIF'],
])('refuses %s', async (_name, buildContainer, expectedStatus) => {
  const { network, signer } = await createKeyEnvironment();
  const body = JSON.stringify([{ fname: FILE.fileName, contentBase64: encodeBase64(buildContainer(signer)) }]);

  const reply = await network.fetch(REPORT_URL, { method: 'POST', body });

  expect(JSON.parse(Buffer.from(await reply.arrayBuffer()).toString()).status).toBe(expectedStatus);
});

it('refuses a report body that is not an array', async () => {
  const { network } = await createKeyEnvironment();

  expect((await network.fetch(REPORT_URL, { method: 'POST', body: '{"list":[]}' })).status).toBe(400);
});

it.each([
  ['a Bearer prefix', 'Bearer ', '9900000114'],
  ["another person's tax ID", '', '9900010220'],
])('refuses an authorization with %s', async (_name, prefix, taxId) => {
  const { network, signer } = await createKeyEnvironment();
  const headers = { Authorization: prefix + encodeBase64(signer.signContent(encodeUtf8(taxId))) };

  expect((await network.fetch('https://cabinet.tax.gov.ua/ws/public_api/payer_card', { headers })).status).toBe(401);
});
