import { Buffer } from 'buffer';
import type { Bytes } from '../bytes';
import { parseDer, readContentInfo, readOctets } from './derReader';
import { encodeContentInfo, encodeOctets } from './derWriter';
import { OID } from './oids';
import { readSignedDataCertificates } from './signedData';
import type { Certificate } from './types';

// The certificate lookup that Ukrainian issuers call "CMP". It is a fixed binary layout, unrelated to RFC 4210.

export const KEY_ID_OFFSETS = [12, 44];

const REQUEST_SIZE = 120;
const REQUEST_CONSTANTS = [
  { offset: 0, value: 0x0d },
  { offset: 8, value: 0x02 },
  { offset: 108, value: 0x01 },
  { offset: 112, value: 0x01 },
];
const STATUS_OFFSET = 4;
const STATUS_FOUND = 1;
const CERTIFICATES_OFFSET = 8;

/** Takes one or two 32-byte key identifiers. */
export function encodeLookupRequest(keyIds: Uint8Array[]): Bytes {
  const request = new Uint8Array(REQUEST_SIZE);
  for (const { offset, value } of REQUEST_CONSTANTS) request[offset] = value;
  KEY_ID_OFFSETS.forEach((offset, index) => request.set(keyIds[index] ?? keyIds[0], offset));
  return encodeContentInfo(OID.data, encodeOctets(request));
}

export function readLookupResponse(response: Uint8Array): Certificate[] {
  const payload = Buffer.from(readOctets(readContentInfo(parseDer(response)).content));
  if (payload.readUInt32LE(STATUS_OFFSET) !== STATUS_FOUND) return [];
  return readSignedDataCertificates(payload.subarray(CERTIFICATES_OFFSET));
}
