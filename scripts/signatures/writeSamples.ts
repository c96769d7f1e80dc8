// Prints one sample a line for VerifySamples.java: its kind, then its fields in hex.
import { answerTimestampRequest } from '@/dev/cabinet/fakeAuthority';
import { getRandomBytes } from '@/dev/cabinet/testCertificates';
import { getTaxServiceCredential, getTestCredentials } from '@/dev/cabinet/testKeys';
import { FREELANCER } from '@/dev/demo/profiles';
import { encodeHex } from '@/domain/bytes';
import { deriveSharedSecret, generatePrivateKey } from '@/domain/signature/curve';
import { HASH_PROFILES } from '@/domain/signature/hashes';
import { encryptKalynaCbc } from '@/domain/signature/kalyna';
import { createKupynaMac } from '@/domain/signature/kupyna';
import { createSignature, encodeSignedData } from '@/domain/signature/signedData';
import { encodeTimestampRequest, readTimestampToken } from '@/domain/signature/timestamp';
import type { Credential } from '@/domain/signature/types';

const SAMPLE_COUNT = 20;
const MAX_MESSAGE_LENGTH = 200;
const signingTime = new Date();

function printSample(kind: string, ...fields: (Uint8Array | string)[]): void {
  console.log([kind, ...fields.map((field) => (typeof field === 'string' ? field : encodeHex(field)))].join(' '));
}

function printSignatures(credential: Credential): void {
  const { hashName } = credential.certificate;
  const signature = createSignature(getRandomBytes(2048), { credential, signingTime, getRandomBytes });
  const response = answerTimestampRequest(encodeTimestampRequest(signature.value, hashName), signingTime, false);
  const alteredValue = signature.value.map((byte, index) => (index === 0 ? byte ^ 1 : byte));
  printSample('cades-bes', hashName, encodeSignedData(signature));
  printSample(
    'cades-t',
    hashName,
    encodeSignedData(signature, readTimestampToken(response, signature.value, hashName)),
  );
  printSample('altered', hashName, encodeSignedData({ ...signature, value: alteredValue }));
  printSample('altered', hashName, encodeSignedData({ ...signature, content: signature.content.subarray(1) }));
}

for (const hashName of ['gost', 'kupyna'] as const) {
  for (let index = 0; index < SAMPLE_COUNT; index++)
    printSignatures(getTestCredentials(FREELANCER, { hashName }).signing);
  printSignatures(getTaxServiceCredential({ hashName, degree: 431 }));
  for (let length = 0; length <= MAX_MESSAGE_LENGTH; length++) {
    const message = getRandomBytes(length);
    printSample('hash', hashName, message, HASH_PROFILES[hashName].computeHash(message));
  }
}

for (let index = 0; index < SAMPLE_COUNT; index++) {
  const [key, iv, message] = [32, 32, 96].map(getRandomBytes);
  printSample('kalyna-cbc', key, iv, message, encryptKalynaCbc(message, key, iv));
  printSample('kmac', key, message, createKupynaMac(key)(message));

  const degree = index % 2 === 0 ? 257 : 431;
  const { certificate } = getTaxServiceCredential({ purpose: 'agreement', degree });
  const privateKey = generatePrivateKey(degree, getRandomBytes);
  printSample(
    'agreement',
    privateKey.scalarHex,
    certificate.der,
    deriveSharedSecret(privateKey, certificate.publicKey),
  );
}
