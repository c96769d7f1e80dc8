import fc from 'fast-check';
import { dumb_kdf, gosthash, pbkdf } from 'gost89';
import { runToCompletion } from '@/dev/cabinet/testContainers';
import { encodeHex, encodeUtf8 } from '@/domain/bytes';
import { deriveLegacyKey, derivePbkdf2Key } from '@/domain/signature/containers/keyDerivation';
import { computeGostHash, createGostHmac } from '@/domain/signature/gost';
import { decryptKalynaCbc, encryptKalynaCbc } from '@/domain/signature/kalyna';
import { computeKupynaHash, createKupynaMac } from '@/domain/signature/kupyna';

const buildRange = (start, length) => Uint8Array.from({ length }, (_, index) => start + index);
const PASSWORD = encodeUtf8('test-password');
const SALT = new Uint8Array(32).fill(7);

it.each([
  ['empty input', new Uint8Array(), 'cd5101d1ccdf0d1d1f4ada56e888cd724ca1a0838a3521e7131d4fb78d0f5eb6'],
  ['00…3F', buildRange(0, 64), '08f4ee6f1be6903b324c4e27990cb24ef69dd58dbe84813ee0a52f6631239875'],
])('computes the Kupyna hash of %s', (_name, message, expectedHex) => {
  expect(encodeHex(computeKupynaHash(message))).toBe(expectedHex);
});

it('computes the GOST hash of "abc"', () => {
  expect(encodeHex(computeGostHash(encodeUtf8('abc')))).toBe(
    'a34a53504d8ba070cb73a583146167a0a3c226d793440d9cea24465fe02251f2',
  );
});

it("encrypts the Kalyna standard's block", () => {
  expect(encodeHex(encryptKalynaCbc(buildRange(32, 32), buildRange(0, 32), new Uint8Array(32)))).toBe(
    'f66e3d570ec92135aedae323dcbd2a8ca03963ec206a0d5a88385c24617fd92c',
  );
});

it('decrypts what Kalyna CBC encrypted', () => {
  const generateBytes = (length) => fc.uint8Array({ minLength: length, maxLength: length });
  fc.assert(
    fc.property(generateBytes(96), generateBytes(32), generateBytes(32), (plaintext, key, iv) => {
      expect(decryptKalynaCbc(encryptKalynaCbc(plaintext, key, iv), key, iv)).toEqual(plaintext);
    }),
    { seed: 7624, numRuns: 25 },
  );
});

it.each([
  ['GOST HMAC', createGostHmac, '3d83072d74c6e372127188689676783d5fe6ba0e6ef6ea3cc7d04d927f5b70f2'],
  ['Kupyna KMAC', createKupynaMac, '7812ad52ac065327d894b8ca8c717dcd980331bb87c5f2954cd5290a1b5d3850'],
])('derives the 10,000-iteration PBKDF2 key with %s', (_name, createMac, expectedHex) => {
  expect(encodeHex(runToCompletion(derivePbkdf2Key(createMac(PASSWORD), SALT, 10_000)))).toBe(expectedHex);
});

it('hashes an HMAC password that is longer than one block', () => {
  const password = Buffer.from('довгий-пароль-понад-32-байти');

  expect(encodeHex(runToCompletion(derivePbkdf2Key(createGostHmac(password), SALT, 3)))).toBe(
    pbkdf(gosthash(password), Buffer.from(SALT), 3).toString('hex'),
  );
});

it("derives the same legacy key as gost89's blocking loop", () => {
  expect(encodeHex(runToCompletion(deriveLegacyKey(PASSWORD)))).toBe(
    dumb_kdf(Buffer.from(PASSWORD), 10_000).toString('hex'),
  );
});
