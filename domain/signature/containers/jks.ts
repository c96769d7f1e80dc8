import '../bufferGlobal';
import { Buffer } from 'buffer';
import { decode, parse } from 'jksreader';
import { encodeHex } from '../../bytes';
import { parseSupportedCertificates } from '../certificate';
import { getChildren, parseDer, readOctets } from '../derReader';
import { readPrivateKeyInfo } from './privateKeyInfo';
import type { ContainerContents } from './types';

const MAGIC_HEX = 'feedfeed';
const ASSUMED_HEADER_SIZE = 24;

export const isJks = (bytes: Uint8Array): boolean => encodeHex(bytes.subarray(0, 4)) === MAGIC_HEX;

/**
 * jksreader drops a fixed-size DER header from each key, which cuts into a key of under 256 bytes and would pass for a
 * wrong password. `truncatedKey` is a view of the file, so the whole element is parsed again from there.
 */
function restoreProtectedKey(truncatedKey: Uint8Array): Uint8Array {
  const element = new Uint8Array(
    truncatedKey.buffer,
    truncatedKey.byteOffset - ASSUMED_HEADER_SIZE,
    truncatedKey.length + ASSUMED_HEADER_SIZE,
  );
  return readOctets(getChildren(parseDer(element))[1]);
}

/** Opens a Java KeyStore. Returns undefined for a wrong password. */
export function openJks(bytes: Uint8Array, password: string): ContainerContents | undefined {
  const keyStore = parse(Buffer.from(bytes));
  if (!keyStore) throw new RangeError('openJks: unsupported key store version');
  const entries = keyStore.material.filter((entry) => 'key' in entry);

  // Each entry can have its own password, so a seal that does not open is no failure.
  const keyInfos = entries.flatMap(({ key }) => decode(Buffer.from(restoreProtectedKey(key)), password) ?? []);
  if (entries.length > 0 && keyInfos.length === 0) return undefined;
  return {
    privateKeys: keyInfos.flatMap((keyInfo) => readPrivateKeyInfo(parseDer(keyInfo))),
    certificates: parseSupportedCertificates(entries.flatMap((entry) => entry.certs)),
  };
}
