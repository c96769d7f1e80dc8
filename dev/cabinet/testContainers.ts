import { sha1 } from '@noble/hashes/legacy';
import { Buffer } from 'buffer';
import { init as createGostCipher } from 'gost89';
import { concatBytes, decodeHex, encodeUtf8, reverseBytes, xorBytes, type Bytes } from '@/domain/bytes';
import { deriveLegacyKey, derivePbkdf2Key } from '@/domain/signature/containers/keyDerivation';
import { reverseBits } from '@/domain/signature/containers/privateKeyInfo';
import type { Progressive } from '@/domain/signature/containers/types';
import {
  encodeAlgorithm,
  encodeAttribute,
  encodeBits,
  encodeContentInfo,
  encodeInteger,
  encodeNull,
  encodeOctets,
  encodeOid,
  encodeSequence,
  encodeTagged,
  encodeTaggedOctets,
} from '@/domain/signature/derWriter';
import { createGostHmac, DEFAULT_S_BOX, encryptGostCfb } from '@/domain/signature/gost';
import { encryptKalynaCbc, KALYNA_BLOCK_SIZE } from '@/domain/signature/kalyna';
import { createKupynaMac } from '@/domain/signature/kupyna';
import { OID } from '@/domain/signature/oids';
import type { Credential, Credentials, PrivateKey } from '@/domain/signature/types';
import { encodeKeyParameters, getRandomBytes } from './testCertificates';
import { TEST_KEY_PASSWORD } from './testKeys';

interface ContainerOptions {
  password?: string;
  /** Overrides the UTF-8 encoding of `password`. JKS ignores it. */
  passwordBytes?: Uint8Array;
  /** Of PBKDF2. */
  iterationCount?: number;
}

type Protection = Required<ContainerOptions>;
type Cipher = 'gost' | 'kalyna';

const JKS_KEY_PROTECTOR_OID = '1.3.6.1.4.1.42.2.17.1.1';
const X509_BAG_OID = '1.2.840.113549.1.9.22.1';
const SECRET_BAG_OID = '1.2.840.113549.1.12.10.1.5';
const GOST_BLOCK_SIZE = 8;

export function runToCompletion<Result>(task: Progressive<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

const listCredentials = ({ signing, agreement }: Credentials) => (agreement ? [signing, agreement] : [signing]);
const encodeUnsigned = (value: number, byteCount: number) => decodeHex(value.toString(16).padStart(byteCount * 2, '0'));
const prefixWithBigEndianLength = (bytes: Uint8Array, byteCount: number) =>
  concatBytes(encodeUnsigned(bytes.length, byteCount), bytes);

function encodeScalar({ degree, scalarHex }: PrivateKey): Bytes {
  return reverseBytes(decodeHex(scalarHex.padStart(Math.ceil(degree / 8) * 2, '0')));
}

function encodePrivateKeyInfo(privateKey: PrivateKey, agreementKey?: PrivateKey): Bytes {
  const fields = [
    encodeInteger(0),
    encodeAlgorithm(OID.gostSignature, encodeKeyParameters(privateKey.degree)),
    encodeOctets(encodeScalar(privateKey)),
  ];
  if (!agreementKey) return encodeSequence(...fields);
  const attributes = [
    encodeAttribute(OID.agreementKeyBits, encodeBits(encodeScalar(agreementKey).map(reverseBits))),
    encodeAttribute(OID.agreementKeyCurve, encodeKeyParameters(agreementKey.degree)),
  ];
  return encodeSequence(...fields, encodeTagged(0, ...attributes));
}

function encodeJksEntry({ privateKey, certificate }: Credential, password: Uint8Array): Bytes {
  const keyInfo = encodePrivateKeyInfo(privateKey);
  const checksum = sha1(concatBytes(password, keyInfo));
  const salt = getRandomBytes(sha1.outputLen);
  for (let offset = 0, block: Uint8Array = salt; offset < keyInfo.length; offset += sha1.outputLen) {
    block = sha1(concatBytes(password, block));
    xorBytes(keyInfo.subarray(offset, offset + sha1.outputLen), block);
  }
  const protectedKey = encodeSequence(
    encodeAlgorithm(JKS_KEY_PROTECTOR_OID, encodeNull()),
    encodeOctets(concatBytes(salt, keyInfo, checksum)),
  );
  const header = [
    encodeUnsigned(1, 4),
    prefixWithBigEndianLength(encodeUtf8(certificate.subjectKeyId), 2),
    encodeUnsigned(certificate.validFrom.getTime(), 8),
  ];
  const chain = [
    encodeUnsigned(1, 4),
    prefixWithBigEndianLength(encodeUtf8('X.509'), 2),
    prefixWithBigEndianLength(certificate.der, 4),
  ];
  return concatBytes(...header, prefixWithBigEndianLength(protectedKey, 4), ...chain);
}

function buildJks(credentials: Credentials, { password }: Protection): Bytes {
  const utf16Password = Buffer.from(password, 'utf16le').swap16();
  const entries = listCredentials(credentials).map((credential) => encodeJksEntry(credential, utf16Password));
  const body = concatBytes(decodeHex('feedfeed'), encodeUnsigned(2, 4), encodeUnsigned(entries.length, 4), ...entries);
  return concatBytes(body, sha1(concatBytes(utf16Password, encodeUtf8('Mighty Aphrodite'), body)));
}

function encryptPbes2(plaintext: Uint8Array, cipher: Cipher, { passwordBytes, iterationCount }: Protection) {
  const salt = getRandomBytes(32);
  const [macOid, createMac] = cipher === 'gost' ? [OID.gostHmac, createGostHmac] : [OID.kupynaKmac, createKupynaMac];
  const key = runToCompletion(derivePbkdf2Key(createMac(passwordBytes), salt, iterationCount));
  const derivation = encodeAlgorithm(
    OID.pbkdf2,
    encodeSequence(encodeOctets(salt), encodeInteger(iterationCount), encodeAlgorithm(macOid, encodeNull())),
  );
  const encodePbes2 = (cipherOid: string, ...parameters: Uint8Array[]) =>
    encodeAlgorithm(
      OID.pbes2,
      encodeSequence(derivation, encodeAlgorithm(cipherOid, encodeSequence(...parameters.map(encodeOctets)))),
    );

  if (cipher === 'gost') {
    const iv = getRandomBytes(GOST_BLOCK_SIZE);
    return {
      algorithm: encodePbes2(OID.gostCfb, iv, DEFAULT_S_BOX),
      ciphertext: encryptGostCfb(plaintext, key, { iv, sBox: DEFAULT_S_BOX }),
    };
  }
  const iv = getRandomBytes(KALYNA_BLOCK_SIZE);
  const paddingSize = KALYNA_BLOCK_SIZE - (plaintext.length % KALYNA_BLOCK_SIZE);
  const padded = concatBytes(plaintext, new Uint8Array(paddingSize).fill(paddingSize));
  return { algorithm: encodePbes2(OID.kalynaCbc, iv), ciphertext: encryptKalynaCbc(padded, key, iv) };
}

function encryptKeyInfo(keyInfo: Uint8Array, cipher: Cipher, protection: Protection): Bytes {
  const { algorithm, ciphertext } = encryptPbes2(keyInfo, cipher, protection);
  return encodeSequence(algorithm, encodeOctets(ciphertext));
}

function buildKey6({ signing, agreement }: Credentials, protection: Protection): Bytes {
  return encryptKeyInfo(encodePrivateKeyInfo(signing.privateKey, agreement?.privateKey), 'gost', protection);
}

function buildLegacyKey6({ signing, agreement }: Credentials, { passwordBytes }: Protection): Bytes {
  const keyInfo = encodePrivateKeyInfo(signing.privateKey, agreement?.privateKey);
  const cipher = createGostCipher();
  cipher.key(Buffer.from(runToCompletion(deriveLegacyKey(passwordBytes))));
  const padded = Buffer.alloc(Math.ceil(keyInfo.length / GOST_BLOCK_SIZE) * GOST_BLOCK_SIZE);
  padded.set(keyInfo);
  const ciphertext = cipher.crypt(padded);
  const parameters = encodeSequence(encodeOctets(new Uint8Array(4)), encodeOctets(ciphertext.subarray(keyInfo.length)));
  return encodeSequence(
    encodeAlgorithm(OID.legacyKeyStore, parameters),
    encodeOctets(ciphertext.subarray(0, keyInfo.length)),
  );
}

function encryptCertificates(credentials: Credential[], cipher: Cipher, protection: Protection): Bytes {
  const bags = credentials.map(({ certificate }) =>
    encodeContentInfo(OID.certificateBag, encodeContentInfo(X509_BAG_OID, encodeOctets(certificate.der))),
  );
  const { algorithm, ciphertext } = encryptPbes2(encodeSequence(...bags), cipher, protection);
  const contentInfo = encodeSequence(encodeOid(OID.data), algorithm, encodeTaggedOctets(0, ciphertext));
  return encodeContentInfo(OID.encryptedData, encodeSequence(encodeInteger(0), contentInfo));
}

/** The Kalyna variant carries its certificates and the GOST one does not, since both kinds of file occur. */
function buildPkcs12(credentials: Credentials, cipher: Cipher, protection: Protection): Bytes {
  const encodeData = (...elements: Uint8Array[]) =>
    encodeContentInfo(OID.data, encodeOctets(encodeSequence(...elements)));
  const keyBags = listCredentials(credentials).map(({ privateKey }) =>
    encodeContentInfo(OID.shroudedKeyBag, encryptKeyInfo(encodePrivateKeyInfo(privateKey), cipher, protection)),
  );
  const parts = [encodeData(...keyBags, encodeContentInfo(SECRET_BAG_OID, encodeData()))];
  if (cipher === 'kalyna') parts.push(encryptCertificates(listCredentials(credentials), cipher, protection));
  return encodeSequence(encodeInteger(3), encodeData(...parts));
}

export const CONTAINER_FORMATS = {
  jks: { label: 'JKS, with certificates', fileName: 'pb_test.jks', buildBytes: buildJks },
  key6: { label: 'Key-6.dat', fileName: 'Key-6.dat', buildBytes: buildKey6 },
  legacyKey6: { label: 'Key-6.dat, older format', fileName: 'Key-6.dat', buildBytes: buildLegacyKey6 },
  gostPfx: {
    label: 'PFX, GOST',
    fileName: 'test-gost.pfx',
    buildBytes: (credentials, protection) => buildPkcs12(credentials, 'gost', protection),
  },
  kalynaPfx: {
    label: 'PFX, Kalyna, with certificates',
    fileName: 'test-kalyna.pfx',
    buildBytes: (credentials, protection) => buildPkcs12(credentials, 'kalyna', protection),
  },
} satisfies Record<
  string,
  { label: string; fileName: string; buildBytes(credentials: Credentials, protection: Protection): Bytes }
>;

export type ContainerFormat = keyof typeof CONTAINER_FORMATS;

export function buildTestContainer(format: ContainerFormat, credentials: Credentials, options: ContainerOptions = {}) {
  const { password = TEST_KEY_PASSWORD, passwordBytes = encodeUtf8(password), iterationCount = 10_000 } = options;
  const { fileName, buildBytes } = CONTAINER_FORMATS[format];
  return { name: fileName, bytes: buildBytes(credentials, { password, passwordBytes, iterationCount }) };
}
