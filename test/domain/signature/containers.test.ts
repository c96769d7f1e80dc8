import { compat } from 'gost89';
import iconv from 'iconv-lite';
import jkurwa from 'jkurwa';
import { buildTestContainer, CONTAINER_FORMATS, runToCompletion } from '@/dev/cabinet/testContainers';
import { getTestCredentials, TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { FREELANCER } from '@/dev/demo/profiles';
import { decodeHex, encodeHex, encodeUtf8 } from '@/domain/bytes';
import { openContainer } from '@/domain/signature/containers/openContainer';
import { readPrivateKeyInfo } from '@/domain/signature/containers/privateKeyInfo';
import { parseDer } from '@/domain/signature/derReader';
import { encodeAlgorithm, encodeInteger, encodeOctets, encodeOid, encodeSequence } from '@/domain/signature/derWriter';
import { OID } from '@/domain/signature/oids';

const credentials = getTestCredentials(FREELANCER);
const EXPECTED_KEYS = [credentials.signing.privateKey, credentials.agreement.privateKey];

const buildFile = (format, options = {}) =>
  buildTestContainer(format, credentials, { iterationCount: 200, ...options }).bytes;
const openFile = (bytes, password = TEST_KEY_PASSWORD) => runToCompletion(openContainer(bytes, password));
const matchError = (name) => expect.objectContaining({ code: `cabinet.errors.${name}` });

describe.each(Object.keys(CONTAINER_FORMATS))('a %s container', (format) => {
  const bytes = buildFile(format);

  it('gives both keys', () => {
    expect(openFile(bytes).privateKeys).toEqual(EXPECTED_KEYS);
  });

  it('reports a wrong password', () => {
    expect(() => openFile(bytes, 'wrong')).toThrow(matchError('wrongPassword'));
  });

  it('is unsupported when truncated', () => {
    expect(() => openFile(bytes.subarray(0, 100))).toThrow(matchError('unsupportedFile'));
  });
});

it.each(['jks', 'kalynaPfx'])('reads the certificates inside a %s container', (format) => {
  expect(openFile(buildFile(format)).certificates).toMatchObject([{ canSign: true }, { canAgreeKeys: true }]);
});

it.each(['key6', 'legacyKey6'])('agrees with jkurwa on the keys of a %s container', (format) => {
  const { keys } = jkurwa.Priv.from_protected(Buffer.from(buildFile(format)), TEST_KEY_PASSWORD, compat.algos());

  expect(keys.map((key) => ({ degree: key.curve.m, scalarHex: key.d.toString(true) }))).toEqual(EXPECTED_KEYS);
});

it.each(EXPECTED_KEYS)('reads a key whose $degree-bit curve is spelled out', (privateKey) => {
  const der = jkurwa.pkey(`DSTU_PB_${privateKey.degree}`, privateKey.scalarHex, 'hex').as_asn1();

  expect(readPrivateKeyInfo(parseDer(der))).toEqual([privateKey]);
});

it.each([
  ['jks', 'utf-8'],
  ['gostPfx', 'utf-8'],
  ['gostPfx', 'windows-1251'],
  ['kalynaPfx', 'windows-1251'],
])('opens %s with a Cyrillic password in %s', (format, encoding) => {
  const password = 'Ґанок-їжака-понад-32-байти';
  const bytes = buildFile(format, { password, passwordBytes: iconv.encode(password, encoding) });

  expect(openFile(bytes, password).privateKeys).toEqual(EXPECTED_KEYS);
});

it('reports progress that rises across both keys', () => {
  expect([...openContainer(buildFile('gostPfx'), TEST_KEY_PASSWORD)]).toEqual([0.125, 0.25, 0.375, 0.625, 0.75, 0.875]);
});

const absurdDerivation = encodeAlgorithm(
  OID.pbkdf2,
  encodeSequence(encodeOctets(new Uint8Array(32)), encodeInteger(2_000_000_000), encodeAlgorithm(OID.kupynaKmac)),
);
const kalynaCipher = encodeAlgorithm(OID.kalynaCbc, encodeSequence(encodeOctets(new Uint8Array(32))));

it.each([
  ['an empty file', new Uint8Array()],
  ['a statement', encodeUtf8('Дата;Сума;Контрагент')],
  [
    'an unknown cipher',
    decodeHex(
      encodeHex(buildFile('gostPfx')).replace(encodeHex(encodeOid(OID.gostCfb)), encodeHex(encodeOid(OID.gostKeyWrap))),
    ),
  ],
  [
    'an absurd iteration count',
    encodeSequence(
      encodeAlgorithm(OID.pbes2, encodeSequence(absurdDerivation, kalynaCipher)),
      encodeOctets(new Uint8Array(32)),
    ),
  ],
])('refuses %s before any key derivation', (_name, bytes) => {
  expect(() => openContainer(bytes, TEST_KEY_PASSWORD).next()).toThrow(matchError('unsupportedFile'));
});

it('tells a certificate from a key', () => {
  expect(() => openFile(credentials.signing.certificate.der)).toThrow(matchError('certificateInsteadOfKey'));
});
