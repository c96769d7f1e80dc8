import { concatBytes, encodeHex, type Bytes } from '../bytes';
import { encodeCertificateId, matchesCertificateId, parseSupportedCertificates, readPoint } from './certificate';
import { computePublicKey, deriveSharedSecret, generatePrivateKey } from './curve';
import {
  getChildren,
  getEncoding,
  getFirstChild,
  getTaggedChildren,
  hasTag,
  parseDer,
  readAlgorithm,
  readContentInfo,
  readOctets,
  type DerNode,
} from './derReader';
import {
  encodeAlgorithm,
  encodeBits,
  encodeContentInfo,
  encodeInteger,
  encodeNull,
  encodeOctets,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTagged,
  encodeTaggedOctets,
} from './derWriter';
import { computeGostHash, decryptGostCfb, DEFAULT_S_BOX, encryptGostCfb, unwrapKey, wrapKey } from './gost';
import { OID } from './oids';
import type { Certificate, Credential, GetRandomBytes, PublicKey } from './types';

const KEY_AGREEMENT_RECIPIENT_TAG = 1;
const ORIGINATOR_KEY_TAG = 1;
const KDF_COUNTER = Uint8Array.of(0, 0, 0, 1);
const WRAPPING_KEY_BIT_COUNT = Uint8Array.of(0, 0, 1, 0);

/** CMS EnvelopedData with DSTU 4145 key agreement and GOST 28147, for the holder of `certificate`. */
export interface EnvelopeCipher {
  certificate: Certificate;
  encryptContent(content: Uint8Array, recipient: Certificate): Bytes;
  /** `senders` must hold the sender's certificate, unless the envelope carries it or an ephemeral key. */
  decryptEnvelope(envelope: Uint8Array, senders: Certificate[]): Uint8Array;
}

const encodeKeyWrapAlgorithm = () => encodeAlgorithm(OID.gostKeyWrap, encodeNull());

/** `ukm` is CMS's user keying material: a random value that makes each wrapping key different. */
function deriveWrappingKey(sharedSecret: Uint8Array, ukm: Uint8Array): Uint8Array {
  const sharedInfo = encodeSequence(
    encodeKeyWrapAlgorithm(),
    encodeTagged(0, encodeOctets(ukm)),
    encodeTagged(2, encodeOctets(WRAPPING_KEY_BIT_COUNT)),
  );
  return computeGostHash(concatBytes(sharedSecret, KDF_COUNTER, sharedInfo));
}

function readAlgorithmParameters(algorithm: DerNode, expectedOid: string): DerNode {
  const { oid, parameters } = readAlgorithm(algorithm);
  if (oid !== expectedOid) throw new RangeError(`decryptEnvelope: unsupported algorithm oid=${oid}`);
  return parameters;
}

function findRecipient(recipientInfos: DerNode, certificate: Certificate) {
  for (const recipientInfo of getChildren(recipientInfos).filter((node) => hasTag(node, KEY_AGREEMENT_RECIPIENT_TAG))) {
    const [, originator, ukm, algorithm, encryptedKeys] = getChildren(recipientInfo);
    for (const [certificateId, wrappedKey] of getChildren(encryptedKeys).map(getChildren)) {
      if (!matchesCertificateId(certificate, certificateId)) continue;
      readAlgorithmParameters(algorithm, OID.gostKeyAgreement);
      return {
        originator: getFirstChild(originator),
        ukm: readOctets(getFirstChild(ukm)),
        wrappedKey: readOctets(wrappedKey),
      };
    }
  }
  throw new Error(`decryptEnvelope: the envelope is not addressed to subjectKeyId=${certificate.subjectKeyId}`);
}

function findOriginatorKey(originator: DerNode, senders: Certificate[], recipient: Certificate): PublicKey {
  if (hasTag(originator, ORIGINATOR_KEY_TAG)) {
    return { degree: recipient.publicKey.degree, point: readPoint(getChildren(originator)[1]) };
  }
  const sender = senders.find((candidate) => matchesCertificateId(candidate, originator));
  if (!sender) throw new Error(`decryptEnvelope: the originator is none of the ${senders.length} known certificates`);
  return sender.publicKey;
}

export function createEnvelopeCipher(
  { privateKey, certificate }: Credential,
  getRandomBytes: GetRandomBytes,
): EnvelopeCipher {
  // The agreement takes seconds on a phone, and is the same for every file of a return and for every receipt.
  const sharedSecrets = new Map<string, Bytes>();

  function getSharedSecret(publicKey: PublicKey): Bytes {
    const cacheKey = encodeHex(publicKey.point);
    const sharedSecret = sharedSecrets.get(cacheKey) ?? deriveSharedSecret(privateKey, publicKey);
    sharedSecrets.set(cacheKey, sharedSecret);
    return sharedSecret;
  }

  /** A recipient on another curve needs an ephemeral key on that curve. */
  function agreeOnSecret({ publicKey }: Certificate): { originator: Bytes; sharedSecret: Bytes } {
    if (publicKey.degree === privateKey.degree) {
      return { originator: encodeCertificateId(certificate), sharedSecret: getSharedSecret(publicKey) };
    }
    const ephemeralKey = generatePrivateKey(publicKey.degree, getRandomBytes);
    const keyBits = encodeBits(encodeOctets(computePublicKey(ephemeralKey).point));
    return {
      originator: encodeTagged(ORIGINATOR_KEY_TAG, encodeAlgorithm(OID.gostSignature, encodeNull()), keyBits),
      sharedSecret: deriveSharedSecret(ephemeralKey, publicKey),
    };
  }

  function encryptContent(content: Uint8Array, recipient: Certificate): Bytes {
    const contentKey = getRandomBytes(32);
    const iv = getRandomBytes(8);
    const ukm = getRandomBytes(64);
    const { originator, sharedSecret } = agreeOnSecret(recipient);
    const wrappedKey = wrapKey(contentKey, deriveWrappingKey(sharedSecret, ukm), getRandomBytes(8));

    const recipientInfo = encodeTagged(
      KEY_AGREEMENT_RECIPIENT_TAG,
      encodeInteger(3),
      encodeTagged(0, originator),
      encodeTagged(1, encodeOctets(ukm)),
      encodeAlgorithm(OID.gostKeyAgreement, encodeKeyWrapAlgorithm()),
      encodeSequence(encodeSequence(encodeCertificateId(recipient), encodeOctets(wrappedKey))),
    );
    const encryptedContentInfo = encodeSequence(
      encodeOid(OID.data),
      encodeAlgorithm(OID.gostCfb, encodeSequence(encodeOctets(iv), encodeOctets(DEFAULT_S_BOX))),
      encodeTaggedOctets(0, encryptGostCfb(content, contentKey, { iv, sBox: DEFAULT_S_BOX })),
    );
    return encodeContentInfo(
      OID.envelopedData,
      encodeSequence(encodeInteger(2), encodeSet(recipientInfo), encryptedContentInfo),
    );
  }

  function decryptEnvelope(envelope: Uint8Array, senders: Certificate[]): Uint8Array {
    const fields = getChildren(readContentInfo(parseDer(envelope)).content);
    const [, recipientInfos, encryptedContentInfo] = fields.filter((field) => !hasTag(field, 0));
    const originatorInfo = getTaggedChildren(fields, 0);
    const attachedSenders = parseSupportedCertificates(getTaggedChildren(originatorInfo, 0).map(getEncoding));
    const [, contentAlgorithm, ciphertext] = getChildren(encryptedContentInfo);
    const [iv, sBox] = getChildren(readAlgorithmParameters(contentAlgorithm, OID.gostCfb)).map(readOctets);

    const { originator, ukm, wrappedKey } = findRecipient(recipientInfos, certificate);
    const sharedSecret = getSharedSecret(findOriginatorKey(originator, [...senders, ...attachedSenders], certificate));
    const contentKey = unwrapKey(wrappedKey, deriveWrappingKey(sharedSecret, ukm));
    return decryptGostCfb(readOctets(ciphertext), contentKey, { iv, sBox });
  }

  return { certificate, encryptContent, decryptEnvelope };
}
