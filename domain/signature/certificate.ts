import { areBytesEqual, decodeBase64, decodeUtf8, encodeHex, type Bytes } from '../bytes';
import { readCurveDegree } from './curve';
import {
  findValueByOid,
  getChildren,
  getEncoding,
  getFirstChild,
  getTaggedChildren,
  parseDer,
  readAlgorithm,
  readBits,
  readOctets,
  readText,
  readTime,
  type DerNode,
} from './derReader';
import { encodeOctets, encodeSequence } from './derWriter';
import { HASH_PROFILES } from './hashes';
import { OID } from './oids';
import type { Certificate, HashName, PublicKey } from './types';

const DIGITAL_SIGNATURE_BIT = 0x80;
const KEY_AGREEMENT_BIT = 0x08;
const PEM_PATTERN = /-----BEGIN CERTIFICATE-----([^-]+)-----END/g;

function findNameAttribute(name: DerNode, oid: string): string | undefined {
  const value = findValueByOid(getChildren(name).flatMap(getChildren), oid);
  return value && readText(value);
}

function findExtension(extensions: DerNode[], oid: string): DerNode {
  const value = findValueByOid(extensions, oid);
  return value && parseDer(readOctets(value));
}

/** For an extension that is itself a list of `{ OID, value }` entries. */
function findExtensionEntry(extensions: DerNode[], extensionOid: string, entryOid: string): DerNode {
  const extension = findExtension(extensions, extensionOid);
  return extension && findValueByOid(getChildren(extension), entryOid);
}

function findTaxId(subject: DerNode, extensions: DerNode[]): string | undefined {
  const values = findExtensionEntry(extensions, OID.subjectDirectoryAttributes, OID.taxId);
  if (values) return readText(getFirstChild(values));
  return findNameAttribute(subject, OID.subjectSerialNumber)?.match(/^TINUA-(\d+)$/)?.[1];
}

/** The compressed point inside the BIT STRING of a SubjectPublicKeyInfo. */
export const readPoint = (keyBits: DerNode): Uint8Array => readOctets(parseDer(readBits(keyBits)));

export function computeKeyId(publicKey: PublicKey, hashName: HashName): Uint8Array {
  return HASH_PROFILES[hashName].computeHash(encodeOctets(publicKey.point));
}

/** Throws unless `der` is an X.509 v3 certificate of a key on a supported DSTU 4145 curve. */
export function parseCertificate(der: Uint8Array): Certificate {
  const root = parseDer(der);
  const [, serialNumber, algorithm, issuer, validity, subject, keyInfo, ...optionalFields] = getChildren(
    getFirstChild(root),
  );
  const [keyAlgorithm, keyBits] = getChildren(keyInfo);
  const [validFrom, validTo] = getChildren(validity);
  const extensions = getTaggedChildren(optionalFields, 3).flatMap(getChildren);

  const hashName = readAlgorithm(algorithm).oid.startsWith(`${OID.kupynaSignatureFamily}.`) ? 'kupyna' : 'gost';
  const publicKey = { degree: readCurveDegree(readAlgorithm(keyAlgorithm).parameters), point: readPoint(keyBits) };
  const [keyUsage] = readBits(findExtension(extensions, OID.keyUsage));
  const timestampLocation = findExtensionEntry(extensions, OID.subjectInfoAccess, OID.timestampAccess);

  return {
    der: getEncoding(root),
    issuer: getEncoding(issuer),
    serialNumber: getEncoding(serialNumber),
    hashName,
    publicKey,
    ownerName: findNameAttribute(subject, OID.commonName) ?? '',
    issuerName: findNameAttribute(issuer, OID.commonName) ?? '',
    taxId: findTaxId(subject, extensions),
    organizationId: findNameAttribute(subject, OID.organizationId),
    subjectKeyId: encodeHex(readOctets(findExtension(extensions, OID.subjectKeyId))),
    validFrom: readTime(validFrom),
    validTo: readTime(validTo),
    canSign: (keyUsage & DIGITAL_SIGNATURE_BIT) !== 0,
    canAgreeKeys: (keyUsage & KEY_AGREEMENT_BIT) !== 0,
    timestampUrl: timestampLocation && decodeUtf8(readOctets(timestampLocation)),
  };
}

/** Skips what `parseCertificate` refuses: a chain can hold RSA or ECDSA certificates, which the app never needs. */
export function parseSupportedCertificates(encodings: Uint8Array[]): Certificate[] {
  return encodings.flatMap((der) => {
    try {
      return [parseCertificate(der)];
    } catch {
      return [];
    }
  });
}

/** Reads a `.cer` or `.crt` file in DER or PEM form. */
export function parseCertificateFile(bytes: Uint8Array): Certificate[] {
  const pemBlocks = [...decodeUtf8(bytes).matchAll(PEM_PATTERN)].map(([, base64]) => decodeBase64(base64));
  return parseSupportedCertificates(pemBlocks.length > 0 ? pemBlocks : [bytes]);
}

export function isValidAt({ validFrom, validTo }: Certificate, instant: Date): boolean {
  return validFrom <= instant && instant <= validTo;
}

/** CMS IssuerAndSerialNumber. */
export function encodeCertificateId({ issuer, serialNumber }: Certificate): Bytes {
  return encodeSequence(issuer, serialNumber);
}

export function matchesCertificateId(certificate: Certificate, certificateId: DerNode): boolean {
  return areBytesEqual(encodeCertificateId(certificate), getEncoding(certificateId));
}
