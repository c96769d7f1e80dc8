import { areBytesEqual, concatBytes, type Bytes } from '../bytes';
import { encodeCertificateId, matchesCertificateId, parseSupportedCertificates } from './certificate';
import { signDigest, verifyDigest } from './curve';
import {
  findValueByOid,
  getChildren,
  getEncoding,
  getFirstChild,
  getTaggedChildren,
  parseDer,
  readAlgorithm,
  readContentInfo,
  readOctets,
  type DerNode,
} from './derReader';
import {
  encodeAlgorithm,
  encodeAttribute,
  encodeContentInfo,
  encodeInteger,
  encodeOctets,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTagged,
  encodeUtcTime,
  sortSetElements,
} from './derWriter';
import { findHashProfile, getHashProfile, HASH_PROFILES } from './hashes';
import { OID } from './oids';
import type { Certificate, Credential, GetRandomBytes } from './types';

const SET_IDENTIFIER = Uint8Array.of(0x31);
const DIRECTORY_NAME_TAG = 4;

interface SigningOptions {
  credential: Credential;
  signingTime: Date;
  getRandomBytes: GetRandomBytes;
  contentOid?: string;
}

/** A computed signature. It is encoded separately, because a time-stamp token covers `value`. */
interface Signature {
  content: Uint8Array;
  contentOid: string;
  certificate: Certificate;
  signedAttributes: Uint8Array[];
  value: Uint8Array;
}

interface VerifiedData {
  content: Uint8Array;
  certificate: Certificate;
  certificateCount: number;
  hasTimestamp: boolean;
}

function encodeSigningCertificate({ der, issuer, serialNumber, hashName }: Certificate): Bytes {
  const { digestOid, computeHash } = HASH_PROFILES[hashName];
  const issuerSerial = encodeSequence(encodeSequence(encodeTagged(DIRECTORY_NAME_TAG, issuer)), serialNumber);
  const reference = encodeSequence(encodeAlgorithm(digestOid), encodeOctets(computeHash(der)), issuerSerial);
  return encodeSequence(encodeSequence(reference));
}

export function createSignature(content: Uint8Array, options: SigningOptions): Signature {
  const { credential, signingTime, getRandomBytes, contentOid = OID.data } = options;
  const { certificate, privateKey } = credential;
  const { computeHash } = HASH_PROFILES[certificate.hashName];
  const signedAttributes = sortSetElements([
    encodeAttribute(OID.contentType, encodeOid(contentOid)),
    encodeAttribute(OID.messageDigest, encodeOctets(computeHash(content))),
    encodeAttribute(OID.signingTime, encodeUtcTime(signingTime)),
    encodeAttribute(OID.signingCertificateV2, encodeSigningCertificate(certificate)),
  ]);
  const value = signDigest(privateKey, computeHash(encodeSet(...signedAttributes)), getRandomBytes);
  return { content, contentOid, certificate, signedAttributes, value };
}

/** Attached CAdES-BES, or CAdES-T with `timestampToken`. */
export function encodeSignedData(signature: Signature, timestampToken?: Uint8Array): Bytes {
  const { content, contentOid, certificate, signedAttributes, value } = signature;
  const { digestOid, signatureOid } = HASH_PROFILES[certificate.hashName];
  const signerInfo = encodeSequence(
    encodeInteger(1),
    encodeCertificateId(certificate),
    encodeAlgorithm(digestOid),
    encodeTagged(0, ...signedAttributes),
    encodeAlgorithm(signatureOid),
    encodeOctets(value),
    ...(timestampToken ? [encodeTagged(1, encodeAttribute(OID.signatureTimestamp, timestampToken))] : []),
  );
  const signedData = encodeSequence(
    encodeInteger(contentOid === OID.data ? 1 : 3),
    encodeSet(encodeAlgorithm(digestOid)),
    encodeContentInfo(contentOid, encodeOctets(content)),
    encodeTagged(0, certificate.der),
    encodeSet(signerInfo),
  );
  return encodeContentInfo(OID.signedData, signedData);
}

function parseSignedData(der: Uint8Array) {
  const { oid, content } = readContentInfo(parseDer(der));
  if (oid !== OID.signedData) throw new TypeError(`parseSignedData: expected SignedData, got oid=${oid}`);
  const [, , encapsulatedContent, ...otherFields] = getChildren(content);
  return {
    readContent: () => readOctets(readContentInfo(encapsulatedContent).content),
    certificates: getTaggedChildren(otherFields, 0).map(getEncoding),
    signerInfos: getChildren(otherFields.at(-1)),
  };
}

function assertMessageDigest(signedAttributes: DerNode[], contentDigest: Uint8Array): void {
  const messageDigest = readOctets(getFirstChild(findValueByOid(signedAttributes, OID.messageDigest)));
  if (!areBytesEqual(messageDigest, contentDigest)) {
    throw new Error('assertMessageDigest: messageDigest does not match the content');
  }
}

/**
 * The attached content. It is compared with the signer's digest, if that has a known hash, which detects damage without
 * the slow curve operation of `verifySignedData`.
 */
export function readSignedContent(der: Uint8Array): Uint8Array {
  const { readContent, signerInfos } = parseSignedData(der);
  const [, , digestAlgorithm, ...otherFields] = getChildren(signerInfos[0]);
  const signedAttributes = getTaggedChildren(otherFields, 0);
  const hashProfile = findHashProfile(readAlgorithm(digestAlgorithm).oid);
  const content = readContent();
  if (hashProfile && signedAttributes.length > 0)
    assertMessageDigest(signedAttributes, hashProfile.computeHash(content));
  return content;
}

export function readSignedDataCertificates(der: Uint8Array): Certificate[] {
  return parseSupportedCertificates(parseSignedData(der).certificates);
}

/**
 * Throws unless the first signer's signature matches the attached content and certificate. That proves integrity
 * only: the certificate's chain, validity period and revocation are not checked.
 */
export function verifySignedData(der: Uint8Array): VerifiedData {
  const { readContent, certificates, signerInfos } = parseSignedData(der);
  const [, certificateId, digestAlgorithm, signedAttributes, , value, ...optionalFields] = getChildren(signerInfos[0]);
  const certificate = parseSupportedCertificates(certificates).find((candidate) =>
    matchesCertificateId(candidate, certificateId),
  );
  if (!certificate) throw new Error("verifySignedData: the signer's certificate is not attached");

  const content = readContent();
  const { computeHash } = getHashProfile(readAlgorithm(digestAlgorithm).oid);
  assertMessageDigest(getChildren(signedAttributes), computeHash(content));

  // Hashed in the order received, under a SET tag: the tax service does not sort its attributes.
  const digest = computeHash(concatBytes(SET_IDENTIFIER, getEncoding(signedAttributes).subarray(1)));
  if (!verifyDigest(certificate.publicKey, digest, readOctets(value))) {
    throw new Error('verifySignedData: the signature does not match the signed attributes');
  }

  const hasTimestamp = findValueByOid(getTaggedChildren(optionalFields, 1), OID.signatureTimestamp) !== undefined;
  return { content, certificate, certificateCount: certificates.length, hasTimestamp };
}
