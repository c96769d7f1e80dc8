import { getRandomBytes } from '@/dev/cabinet/testCertificates';
import { getTestCredentials } from '@/dev/cabinet/testKeys';
import { answerTimestampRequest } from '@/dev/cabinet/fakeAuthority';
import { FREELANCER } from '@/dev/demo/profiles';
import { decodeUtf8, encodeBase64, encodeUtf8 } from '@/domain/bytes';
import { parseCertificateFile } from '@/domain/signature/certificate';
import { signDigest, verifyDigest } from '@/domain/signature/curve';
import { encodeSequence } from '@/domain/signature/derWriter';
import { computeKupynaHash } from '@/domain/signature/kupyna';
import { createSignature, encodeSignedData, verifySignedData } from '@/domain/signature/signedData';
import { encodeTimestampRequest, readTimestampToken } from '@/domain/signature/timestamp';

const NOW = new Date('2026-10-12T07:00:00Z');
const CONTENT = encodeUtf8('Декларація');

function signContent(hashName = 'kupyna') {
  const credential = getTestCredentials(FREELANCER, { hashName }).signing;
  return createSignature(CONTENT, { credential, signingTime: NOW, getRandomBytes });
}

describe.each(['gost', 'kupyna'])('a %s signature', (hashName) => {
  it('verifies and gives its content and signer', () => {
    const { content, ...result } = verifySignedData(encodeSignedData(signContent(hashName)));

    expect(decodeUtf8(content)).toBe('Декларація');
    expect(result).toMatchObject({
      certificate: { taxId: '9900000114', hashName },
      certificateCount: 1,
      hasTimestamp: false,
    });
  });

  it('fails over changed content', () => {
    const der = encodeSignedData({ ...signContent(hashName), content: encodeUtf8('Інший текст') });

    expect(() => verifySignedData(der)).toThrow('messageDigest does not match');
  });

  it('fails after one bit of its value changes', () => {
    const signature = signContent(hashName);
    signature.value[0] ^= 1;

    expect(() => verifySignedData(encodeSignedData(signature))).toThrow('signature does not match');
  });
});

it('verifies signed attributes that the signer left unsorted', () => {
  const signature = signContent();
  const signedAttributes = [...signature.signedAttributes].reverse();
  const unsortedSet = encodeSequence(...signedAttributes).fill(0x31, 0, 1);
  const value = signDigest(
    getTestCredentials(FREELANCER).signing.privateKey,
    computeKupynaHash(unsortedSet),
    getRandomBytes,
  );

  expect(decodeUtf8(verifySignedData(encodeSignedData({ ...signature, signedAttributes, value })).content)).toBe(
    'Декларація',
  );
});

it('draws a new nonce for each signature', () => {
  expect(signContent().value).not.toEqual(signContent().value);
});

it.each([
  ['signing', 0x01, 64],
  ['signing', 0xff, 64],
  ['agreement', 0x01, 108],
  ['agreement', 0xff, 108],
])('signs with the %s curve when every random byte is %i', (purpose, byte, expectedLength) => {
  const { privateKey, certificate } = getTestCredentials(FREELANCER)[purpose];
  const digest = computeKupynaHash(CONTENT);
  const signature = signDigest(privateKey, digest, (byteCount) => new Uint8Array(byteCount).fill(byte));

  expect(signature).toHaveLength(expectedLength);
  expect(verifyDigest(certificate.publicKey, digest, signature)).toBe(true);
});

it('refuses a time-stamp token for other data', () => {
  const response = answerTimestampRequest(encodeTimestampRequest(encodeUtf8('other'), 'gost'), NOW, false);

  expect(() => readTimestampToken(response, CONTENT, 'gost')).toThrow('messageImprint does not match');
});

it('reads a PEM certificate file', () => {
  const base64Lines = encodeBase64(signContent().certificate.der).replace(/.{64}/g, '$&\r\n');

  expect(
    parseCertificateFile(encodeUtf8(`-----BEGIN CERTIFICATE-----\r\n${base64Lines}\r\n-----END CERTIFICATE-----`)),
  ).toMatchObject([
    {
      ownerName: 'Тестенко Сергій Іванович',
      taxId: '9900000114',
      canSign: true,
      canAgreeKeys: false,
      validTo: new Date('2028-03-15T21:59:59Z'),
    },
  ]);
});
