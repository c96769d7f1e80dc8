import { GeneralizedTime } from 'asn1js';
import { concatBytes, encodeHex } from '@/domain/bytes';
import { KEY_ID_OFFSETS } from '@/domain/signature/certificateLookup';
import {
  getChildren,
  getEncoding,
  getFirstChild,
  parseDer,
  readAlgorithm,
  readContentInfo,
  readOctets,
} from '@/domain/signature/derReader';
import {
  encodeBlock,
  encodeContentInfo,
  encodeInteger,
  encodeOctets,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTagged,
} from '@/domain/signature/derWriter';
import { OID } from '@/domain/signature/oids';
import type { Certificate } from '@/domain/signature/types';
import { FREELANCER, SHOP_OWNER } from '../demo/profiles';
import { getTestCredentials, signAsTaxService } from './testKeys';

const KEY_ID_SIZE = 32;
/** The arc that is reserved for examples. */
const TIMESTAMP_POLICY_OID = '1.3.6.1.4.1.32473.1';
const TIMESTAMP_STATUSES = { granted: 0, rejection: 2 };

/** Like a real issuer, this one indexes a key only under the hash of its certificate. */
function findCertificates(keyIds: string[]): Certificate[] {
  for (const owner of [FREELANCER, SHOP_OWNER]) {
    const certificates = Object.values(getTestCredentials(owner))
      .map(({ certificate }) => certificate)
      .filter(({ subjectKeyId }) => keyIds.includes(subjectKeyId));
    if (certificates.length > 0) return certificates;
  }
  return [];
}

export function answerCertificateLookup(request: Uint8Array): Uint8Array {
  const payload = readOctets(readContentInfo(parseDer(request)).content);
  const certificates = findCertificates(
    KEY_ID_OFFSETS.map((offset) => encodeHex(payload.subarray(offset, offset + KEY_ID_SIZE))),
  );
  const signedData = encodeSequence(
    encodeInteger(1),
    encodeSet(),
    encodeSequence(encodeOid(OID.data)),
    encodeTagged(0, ...certificates.map(({ der }) => der)),
    encodeSet(),
  );
  const header = Uint8Array.of(0x0d, 0, 0, 0, certificates.length > 0 ? 1 : 0, 0, 0, 0);
  return encodeContentInfo(OID.data, encodeOctets(concatBytes(header, encodeContentInfo(OID.signedData, signedData))));
}

export function answerTimestampRequest(request: Uint8Array, now: Date, isGostOnly: boolean): Uint8Array {
  const [, messageImprint] = getChildren(parseDer(request));
  if (isGostOnly && readAlgorithm(getFirstChild(messageImprint)).oid !== OID.gostDigest) {
    return encodeSequence(encodeSequence(encodeInteger(TIMESTAMP_STATUSES.rejection)));
  }
  const epochSeconds = Math.floor(now.getTime() / 1000);
  const timestampInfo = encodeSequence(
    encodeInteger(1),
    encodeOid(TIMESTAMP_POLICY_OID),
    getEncoding(messageImprint),
    encodeInteger(epochSeconds),
    encodeBlock(new GeneralizedTime({ valueDate: new Date(epochSeconds * 1000) })),
  );
  return encodeSequence(
    encodeSequence(encodeInteger(TIMESTAMP_STATUSES.granted)),
    signAsTaxService(timestampInfo, now, OID.timestampInfo),
  );
}
