import { BitString, PrintableString, Utf8String } from 'asn1js';
import { concatBytes, encodeUtf8 } from '@/domain/bytes';
import { computeKeyId, parseCertificate } from '@/domain/signature/certificate';
import { computePublicKey, createPrivateKey, signDigest } from '@/domain/signature/curve';
import {
  encodeAlgorithm,
  encodeAttribute,
  encodeBits,
  encodeBlock,
  encodeInteger,
  encodeOctets,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTagged,
  encodeTaggedOctets,
  encodeUtcTime,
} from '@/domain/signature/derWriter';
import { DEFAULT_S_BOX } from '@/domain/signature/gost';
import { HASH_PROFILES } from '@/domain/signature/hashes';
import { computeKupynaHash } from '@/domain/signature/kupyna';
import { OID } from '@/domain/signature/oids';
import type { Credential, CurveDegree, HashName, PrivateKey } from '@/domain/signature/types';
import { TIMESTAMP_HOST } from './hosts';

export interface CertificateRequest {
  name: string;
  taxId?: string;
  organizationId?: string;
  purpose: keyof typeof PURPOSES;
  hashName: HashName;
  validFrom: Date;
  validTo: Date;
  degree?: CurveDegree;
  /** Certifies an existing key again. By default each owner, purpose and expiry has its own key. */
  privateKey?: PrivateKey;
}

const AUTHORITY_NAME = 'Тестовий надавач довірчих послуг';

const PURPOSES = {
  signing: { degree: 257, keyUsage: { valueHex: Uint8Array.of(0xc0), unusedBits: 6 } },
  agreement: { degree: 431, keyUsage: { valueHex: Uint8Array.of(0x08), unusedBits: 3 } },
} as const;

export const getRandomBytes = (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));

/** Test keys are derived from public labels, so they are the same after a reload and none is stored. */
function derivePrivateKey(label: string, degree: CurveDegree): PrivateKey {
  const digest = computeKupynaHash(encodeUtf8(label));
  return createPrivateKey(degree, concatBytes(digest, computeKupynaHash(digest)));
}

export function encodeKeyParameters(degree: CurveDegree): Uint8Array {
  return encodeSequence(encodeOid(OID[`gostCurve${degree}`]), encodeOctets(DEFAULT_S_BOX));
}

function encodeName(commonName: string, organizationId?: string): Uint8Array {
  const encodePart = (oid: string, value: string) =>
    encodeSet(encodeSequence(encodeOid(oid), encodeBlock(new Utf8String({ value }))));
  return encodeSequence(
    encodePart(OID.commonName, commonName),
    ...(organizationId ? [encodePart(OID.organizationId, organizationId)] : []),
  );
}

function encodeExtensions({ taxId, purpose }: CertificateRequest, keyId: Uint8Array): Uint8Array {
  const timestampUrl = encodeTaggedOctets(6, encodeUtf8(`http://${TIMESTAMP_HOST}/services/tsp/`));
  const values: [string, Uint8Array][] = [
    [OID.subjectKeyId, encodeOctets(keyId)],
    [OID.keyUsage, encodeBlock(new BitString(PURPOSES[purpose].keyUsage))],
    [OID.subjectInfoAccess, encodeSequence(encodeSequence(encodeOid(OID.timestampAccess), timestampUrl))],
  ];
  if (taxId) {
    const attribute = encodeAttribute(OID.taxId, encodeBlock(new PrintableString({ value: taxId })));
    values.push([OID.subjectDirectoryAttributes, encodeSequence(attribute)]);
  }
  return encodeSequence(...values.map(([oid, value]) => encodeSequence(encodeOid(oid), encodeOctets(value))));
}

function issueCredential(request: CertificateRequest): Credential {
  const {
    name,
    taxId,
    organizationId,
    purpose,
    hashName,
    validFrom,
    validTo,
    degree = PURPOSES[purpose].degree,
  } = request;
  const { signatureOid, computeHash } = HASH_PROFILES[hashName];
  const privateKey = request.privateKey ?? derivePrivateKey(`${taxId ?? name}/${purpose}/${validTo.getTime()}`, degree);
  const publicKey = computePublicKey(privateKey);
  const serialNumber = new DataView(computeKupynaHash(encodeUtf8(JSON.stringify(request))).buffer).getUint32(0);

  const body = encodeSequence(
    encodeTagged(0, encodeInteger(2)),
    encodeInteger(serialNumber),
    encodeAlgorithm(signatureOid),
    encodeName(AUTHORITY_NAME),
    encodeSequence(encodeUtcTime(validFrom), encodeUtcTime(validTo)),
    encodeName(name, organizationId),
    encodeSequence(
      encodeAlgorithm(OID.gostSignature, encodeKeyParameters(degree)),
      encodeBits(encodeOctets(publicKey.point)),
    ),
    encodeTagged(3, encodeExtensions(request, computeKeyId(publicKey, hashName))),
  );
  const signature = signDigest(derivePrivateKey(AUTHORITY_NAME, 257), computeHash(body), getRandomBytes);
  const der = encodeSequence(body, encodeAlgorithm(signatureOid), encodeBits(encodeOctets(signature)));
  return { privateKey, certificate: parseCertificate(der) };
}

const credentialCache = new Map<string, Credential>();

/** A key with a certificate from the test authority, which no real service trusts. */
export function getTestCredential(request: CertificateRequest): Credential {
  const cacheKey = JSON.stringify(request);
  const credential = credentialCache.get(cacheKey) ?? issueCredential(request);
  credentialCache.set(cacheKey, credential);
  return credential;
}
