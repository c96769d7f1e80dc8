import fc from 'fast-check';
import { memoize } from '@/domain/memoize';

/**
 * Replaces the slow curve arithmetic: a signature is its digest, and all parties share one secret. Hashes, ciphers and
 * every parser stay real, so damaged signed data is still detected.
 */
export function mockCurveOperations() {
  const curve = require('@/domain/signature/curve');
  const { computePublicKey } = curve;
  const getPublicKey = memoize((privateKeyJson) => computePublicKey(JSON.parse(privateKeyJson)));
  jest.spyOn(curve, 'computePublicKey').mockImplementation((privateKey) => getPublicKey(JSON.stringify(privateKey)));
  jest.spyOn(curve, 'signDigest').mockImplementation((_privateKey, digest) => digest);
  jest
    .spyOn(curve, 'verifyDigest')
    .mockImplementation((_publicKey, digest, signature) => Buffer.compare(digest, signature) === 0);
  jest.spyOn(curve, 'deriveSharedSecret').mockReturnValue(Uint8Array.of(1));
}

/** Makes the salts and nonces of the test keys and the fake servers the same on every run. */
export function seedTestKeys() {
  const byteSequence = fc.sample(fc.noBias(fc.nat(255)), { numRuns: 4099, seed: 1 });
  let byteIndex = 0;
  jest
    .spyOn(crypto, 'getRandomValues')
    .mockImplementation((bytes) => bytes.map(() => byteSequence[byteIndex++ % byteSequence.length]));
}
