import { Buffer } from 'buffer';
// The package's root module requires `fs`, which a phone bundle cannot resolve.
import { Field, std_curve } from 'jkurwa/lib/curve.js';
import { concatBytes, encodeHex, reverseBytes, type Bytes } from '../bytes';
import { getFirstChild, isSequence, parseDer, readInteger, readOctets, readOid, type DerNode } from './derReader';
import { OID } from './oids';
import type { CurveDegree, GetRandomBytes, PrivateKey, PublicKey } from './types';

// DSTU 4145 over jkurwa's curve arithmetic.

/** Each group order differs from this power of two by less than one part in 2¹²⁸. */
const ORDER_EXPONENTS: Record<CurveDegree, number> = { 257: 255, 431: 430 };

const DEGREES_BY_OID: Record<string, CurveDegree | undefined> = {
  [OID.gostCurve257]: 257,
  [OID.gostCurve431]: 431,
  [OID.kupynaCurve257]: 257,
  [OID.kupynaCurve431]: 431,
};

const getCurve = (degree: CurveDegree) => std_curve(`DSTU_PB_${degree}`);
const loadPrivateKey = ({ degree, scalarHex }: PrivateKey) => getCurve(degree).pkey(scalarHex, 'hex');
const loadPublicKey = ({ degree, point }: PublicKey) => getCurve(degree).pubkey(encodeHex(reverseBytes(point)), 'hex');

/** Reads DSTU 4145 key parameters, whose first element names the curve or spells it out. */
export function readCurveDegree(keyParameters: DerNode): CurveDegree {
  const curve = getFirstChild(keyParameters);
  const degree = isSequence(curve) ? readInteger(getFirstChild(getFirstChild(curve))) : DEGREES_BY_OID[readOid(curve)];
  if (degree !== 257 && degree !== 431) throw new RangeError(`readCurveDegree: unsupported degree=${degree}`);
  return degree;
}

/** Reduces the big-endian `scalar` modulo the group order: jkurwa derives a wrong shared secret from a larger one. */
export function createPrivateKey(degree: CurveDegree, scalar: Uint8Array): PrivateKey {
  const order = BigInt(`0x${getCurve(degree).order.toString(true)}`);
  const reducedScalar = BigInt(`0x${encodeHex(scalar)}`) % order;
  if (reducedScalar === 0n) throw new RangeError('createPrivateKey: scalar is zero modulo the group order');
  return { degree, scalarHex: reducedScalar.toString(16) };
}

/**
 * A big-endian scalar that is uniform modulo the group order. Its top bit is always set, because the time of jkurwa's
 * multiplication reveals the scalar's bit length.
 */
function generateScalar(degree: CurveDegree, getRandomBytes: GetRandomBytes): Uint8Array {
  const scalar = getRandomBytes(Math.ceil(ORDER_EXPONENTS[degree] / 8));
  const topBit = 1 << (ORDER_EXPONENTS[degree] % 8);
  scalar[0] = (scalar[0] & (topBit - 1)) | topBit;
  return scalar;
}

export function generatePrivateKey(degree: CurveDegree, getRandomBytes: GetRandomBytes): PrivateKey {
  return createPrivateKey(degree, generateScalar(degree, getRandomBytes));
}

export function computePublicKey(privateKey: PrivateKey): PublicKey {
  return { degree: privateKey.degree, point: readOctets(parseDer(loadPrivateKey(privateKey).pub().serialize())) };
}

/** Returns r, then s, each little-endian. The nonce is drawn here: jkurwa's own needs a global that Hermes lacks. */
export function signDigest(privateKey: PrivateKey, digest: Uint8Array, getRandomBytes: GetRandomBytes): Bytes {
  const curve = getCurve(privateKey.degree);
  const nonce = generateScalar(privateKey.degree, getRandomBytes);
  const signature = loadPrivateKey(privateKey).help_sign(
    new Field(reverseBytes(digest), 'buf8', curve),
    new Field(nonce, 'buf8', curve),
  );
  if (!signature) throw new RangeError('signDigest: digest and nonce give r=0');
  return concatBytes(signature.r.le().subarray(0, nonce.length), signature.s.le().subarray(0, nonce.length));
}

export function verifyDigest(publicKey: PublicKey, digest: Uint8Array, signature: Uint8Array): boolean {
  return loadPublicKey(publicKey).verify(Buffer.from(digest), Buffer.from(signature), 'le');
}

/** Cofactor Diffie-Hellman. The key derivation takes the secret without any of its leading zero bytes. */
export function deriveSharedSecret(privateKey: PrivateKey, publicKey: PublicKey): Bytes {
  if (privateKey.degree !== publicKey.degree) {
    throw new RangeError(`deriveSharedSecret: degrees ${privateKey.degree} and ${publicKey.degree} differ`);
  }
  const secret = new Uint8Array(loadPrivateKey(privateKey).derive(loadPublicKey(publicKey)));
  return secret.slice(secret.findIndex((byte) => byte !== 0));
}
