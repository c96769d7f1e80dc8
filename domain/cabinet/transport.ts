import { Buffer } from 'buffer';
import { concatBytes, encodeUtf8, prefixWithLength, type Bytes } from '../bytes';
import { parseCertificate } from '../signature/certificate';
import { parseDer, readContentInfo } from '../signature/derReader';
import type { EnvelopeCipher } from '../signature/envelope';
import { OID } from '../signature/oids';
import { verifySignedData } from '../signature/signedData';
import type { Certificate } from '../signature/types';
import { encodeWindows1251 } from '../xml';

// The tax service's transport container: a series of blocks, each an ASCII tag, a zero byte, a little-endian uint32
// length and the payload.

const TAG_PATTERN = /^([A-Z][A-Z0-9_]*)\0/;
const MAX_TAG_SIZE = 32;
const LENGTH_SIZE = 4;
const DER_SEQUENCE_IDENTIFIER = 0x30;
const MAX_LAYER_COUNT = 8;

type BlockTag = 'TRANSPORTABLE' | 'CERTCRYPT' | 'UA1_CRYPT' | 'UA1_SIGN';

export function encodeTransportBlock(tag: BlockTag, payload: Uint8Array): Bytes {
  return concatBytes(encodeUtf8(`${tag}\0`), prefixWithLength(payload));
}

/** The payloads of the leading blocks by tag; empty when `bytes` does not start with a block. */
export function decodeTransportBlocks(bytes: Uint8Array): Partial<Record<BlockTag, Uint8Array>> {
  const buffer = Buffer.from(bytes);
  const payloads: Record<string, Uint8Array> = {};
  for (let offset = 0; ;) {
    const tag = TAG_PATTERN.exec(buffer.toString('latin1', offset, offset + MAX_TAG_SIZE))?.[1];
    if (!tag) return payloads;
    const start = offset + tag.length + 1 + LENGTH_SIZE;
    offset = start + buffer.readUInt32LE(start - LENGTH_SIZE);
    if (offset > bytes.length) throw new RangeError(`decodeTransportBlocks: block ${tag} is truncated`);
    payloads[tag] = bytes.subarray(start, offset);
  }
}

export function encodeTransportHeader(fields: Record<string, string>): Bytes {
  const lines = Object.entries(fields).map(([name, value]) => `${name}=${value}\r\n`);
  return encodeTransportBlock('TRANSPORTABLE', encodeWindows1251(lines.join('')));
}

/** The blocks that follow the header. The header stays outside the envelope: the cabinet refuses one inside it. */
export function sealSignedData(signedData: Uint8Array, cipher: EnvelopeCipher, recipient: Certificate): Bytes {
  const envelope = cipher.encryptContent(encodeTransportBlock('UA1_SIGN', signedData), recipient);
  return concatBytes(
    encodeTransportBlock('CERTCRYPT', cipher.certificate.der),
    encodeTransportBlock('UA1_CRYPT', envelope),
  );
}

/** Bare CMS counts as the block that would hold it. */
function decodeLayer(bytes: Uint8Array): ReturnType<typeof decodeTransportBlocks> {
  if (bytes[0] !== DER_SEQUENCE_IDENTIFIER) return decodeTransportBlocks(bytes);
  return readContentInfo(parseDer(bytes)).oid === OID.signedData ? { UA1_SIGN: bytes } : { UA1_CRYPT: bytes };
}

/** Verifies and decrypts the layers of a container from the tax service, in whatever order they are nested. */
export function openTransportContainer(
  container: Uint8Array,
  cipher: EnvelopeCipher,
  knownSender: Certificate,
): Uint8Array {
  const senders = [knownSender];
  let content = container;
  let isSigned = false;
  for (let layerIndex = 0; layerIndex < MAX_LAYER_COUNT; layerIndex++) {
    const blocks = decodeLayer(content);
    if (blocks.CERTCRYPT) senders.push(parseCertificate(blocks.CERTCRYPT));
    if (blocks.UA1_CRYPT) {
      content = cipher.decryptEnvelope(blocks.UA1_CRYPT, senders);
    } else if (blocks.UA1_SIGN) {
      content = verifySignedData(blocks.UA1_SIGN).content;
      isSigned = true;
    } else {
      // A layer with a damaged tag would otherwise pass for the content.
      if (!isSigned) throw new Error('openTransportContainer: no layer is signed');
      return content;
    }
  }
  throw new RangeError(`openTransportContainer: more than ${MAX_LAYER_COUNT} layers`);
}
