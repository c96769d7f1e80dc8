import { areBytesEqual, type Bytes } from '../bytes';
import { getChildren, getEncoding, getFirstChild, parseDer, readInteger, readOctets } from './derReader';
import { encodeAlgorithm, encodeInteger, encodeOctets, encodeSequence } from './derWriter';
import { HASH_PROFILES } from './hashes';
import { readSignedContent } from './signedData';
import type { HashName } from './types';

// The Time-Stamp Protocol (RFC 3161).

/** `granted` and `grantedWithMods`. */
const GRANTED_STATUSES = [0, 1];

export function encodeTimestampRequest(data: Uint8Array, hashName: HashName): Bytes {
  const { digestOid, computeHash } = HASH_PROFILES[hashName];
  return encodeSequence(encodeInteger(1), encodeSequence(encodeAlgorithm(digestOid), encodeOctets(computeHash(data))));
}

/** Returns the token unchanged. Throws unless it was granted for `data`. */
export function readTimestampToken(response: Uint8Array, data: Uint8Array, hashName: HashName): Uint8Array {
  const [statusInfo, tokenNode] = getChildren(parseDer(response));
  const status = readInteger(getFirstChild(statusInfo));
  if (!GRANTED_STATUSES.includes(status)) throw new Error(`readTimestampToken: refused with status=${status}`);

  const token = getEncoding(tokenNode);
  const [, , messageImprint] = getChildren(parseDer(readSignedContent(token)));
  const [, digest] = getChildren(messageImprint);
  if (!areBytesEqual(readOctets(digest), HASH_PROFILES[hashName].computeHash(data))) {
    throw new Error('readTimestampToken: messageImprint does not match the request');
  }
  return token;
}
