import './bufferGlobal';
import { Buffer } from 'buffer';
import { gosthash, Hash, init, unwrap_key, wrap_key } from 'gost89';
import { concatBytes, decodeHex } from '../bytes';

// GOST 34.311 and GOST 28147 over gost89, which takes only Buffers.

const HASH_BLOCK_SIZE = 32;

/** The national default S-box (DKE no. 1), packed as certificates and envelopes carry it. */
export const DEFAULT_S_BOX = decodeHex(
  'a9d6eb45f13c708280c4967b231f5eadf658eba4c037291d38d96bf025ca4e17' +
    'f8e9720dc615b43a28975f0bc1dea36438b564ea2c179fd0123e6db8fac57904',
);

interface CfbParameters {
  iv: Uint8Array;
  sBox: Uint8Array;
}

export const computeGostHash = (data: Uint8Array): Uint8Array => gosthash(Buffer.from(data));

/**
 * `computeGostHash` of the concatenated arguments, for key derivation loops. Arguments of exactly one block reuse one
 * library context, which is costly to build. Others cannot: the context's `reset` keeps part of its final block.
 */
export function createGostHasher(): (...parts: Uint8Array[]) => Uint8Array {
  const context = new Hash();
  return (...parts) => {
    if (parts.some((part) => part.length !== HASH_BLOCK_SIZE)) return computeGostHash(concatBytes(...parts));
    const digest = new Uint8Array(HASH_BLOCK_SIZE);
    context.reset();
    for (const part of parts) context.update32(part);
    context.finish(digest);
    return digest;
  };
}

export function createGostHmac(secret: Uint8Array): (message: Uint8Array) => Uint8Array {
  const computeHash = createGostHasher();
  const key = new Uint8Array(HASH_BLOCK_SIZE);
  key.set(secret.length > HASH_BLOCK_SIZE ? computeGostHash(secret) : secret);
  const innerPad = key.map((byte) => byte ^ 0x36);
  const outerPad = key.map((byte) => byte ^ 0x5c);
  return (message) => computeHash(outerPad, computeHash(innerPad, message));
}

/** gost89 takes one nibble per byte, and the eight rows in reverse order. */
function unpackSBox(sBox: Uint8Array): Uint8Array {
  return Uint8Array.from({ length: 128 }, (_, index) => {
    const packedByte = sBox[(7 - (index >> 4)) * 8 + ((index & 15) >> 1)];
    return index % 2 === 0 ? packedByte >> 4 : packedByte & 15;
  });
}

function createCipher(key: Uint8Array, sBox: Uint8Array) {
  const cipher = init(unpackSBox(sBox));
  cipher.key(Buffer.from(key));
  return cipher;
}

export function encryptGostCfb(plaintext: Uint8Array, key: Uint8Array, { iv, sBox }: CfbParameters): Uint8Array {
  return createCipher(key, sBox).crypt_cfb(Buffer.from(iv), Buffer.from(plaintext));
}

export function decryptGostCfb(ciphertext: Uint8Array, key: Uint8Array, { iv, sBox }: CfbParameters): Uint8Array {
  return createCipher(key, sBox).decrypt_cfb(Buffer.from(iv), Buffer.from(ciphertext));
}

export function decryptGostEcb(ciphertext: Uint8Array, key: Uint8Array): Uint8Array {
  return createCipher(key, DEFAULT_S_BOX).decrypt(Buffer.from(ciphertext));
}

export function wrapKey(contentKey: Uint8Array, wrappingKey: Uint8Array, iv: Uint8Array): Uint8Array {
  return wrap_key(Buffer.from(contentKey), Buffer.from(wrappingKey), Buffer.from(iv));
}

/** Throws when `wrappingKey` is wrong. */
export function unwrapKey(wrappedKey: Uint8Array, wrappingKey: Uint8Array): Uint8Array {
  return unwrap_key(Buffer.from(wrappedKey), Buffer.from(wrappingKey));
}
