import * as asn1 from 'asn1js';
import { compareBytes, concatBytes, type Bytes } from '../bytes';

// Each function returns encoded bytes and nests encoded bytes, so an element of a certificate is never re-encoded.

const UNIVERSAL_CLASS = 1;
const CONTEXT_CLASS = 3;
const SEQUENCE_TAG = 16;
const SET_TAG = 17;
const CONSTRUCTED_BIT = 0x20;

export const encodeBlock = (block: asn1.AsnType): Bytes => new Uint8Array(block.toBER());

function encodePrimitive(tagClass: number, tagNumber: number, valueHex: Uint8Array): Bytes {
  return encodeBlock(new asn1.Primitive({ idBlock: { tagClass, tagNumber }, valueHex }));
}

/** asn1js takes encoded content only in a primitive element, which differs from a constructed one by a single bit. */
function encodeConstructed(tagClass: number, tagNumber: number, elements: Uint8Array[]): Bytes {
  const bytes = encodePrimitive(tagClass, tagNumber, concatBytes(...elements));
  bytes[0] |= CONSTRUCTED_BIT;
  return bytes;
}

export function encodeSequence(...elements: Uint8Array[]): Bytes {
  return encodeConstructed(UNIVERSAL_CLASS, SEQUENCE_TAG, elements);
}

/** DER orders a set's elements by their encodings. */
export const sortSetElements = (elements: Uint8Array[]): Uint8Array[] => [...elements].sort(compareBytes);

export function encodeSet(...elements: Uint8Array[]): Bytes {
  return encodeConstructed(UNIVERSAL_CLASS, SET_TAG, sortSetElements(elements));
}

export function encodeTagged(tagNumber: number, ...elements: Uint8Array[]): Bytes {
  return encodeConstructed(CONTEXT_CLASS, tagNumber, elements);
}

/** An OCTET STRING or a text under the implicit tag `[tagNumber]`. */
export function encodeTaggedOctets(tagNumber: number, valueHex: Uint8Array): Bytes {
  return encodePrimitive(CONTEXT_CLASS, tagNumber, valueHex);
}

export const encodeNull = (): Bytes => encodeBlock(new asn1.Null());
export const encodeOid = (value: string): Bytes => encodeBlock(new asn1.ObjectIdentifier({ value }));
export const encodeInteger = (value: number): Bytes => encodeBlock(new asn1.Integer({ value }));
export const encodeOctets = (valueHex: Uint8Array): Bytes => encodeBlock(new asn1.OctetString({ valueHex }));
export const encodeBits = (valueHex: Uint8Array): Bytes => encodeBlock(new asn1.BitString({ valueHex }));
export const encodeUtcTime = (valueDate: Date): Bytes => encodeBlock(new asn1.UTCTime({ valueDate }));

export function encodeAlgorithm(oid: string, ...parameters: Uint8Array[]): Bytes {
  return encodeSequence(encodeOid(oid), ...parameters);
}

export function encodeAttribute(oid: string, value: Uint8Array): Bytes {
  return encodeSequence(encodeOid(oid), encodeSet(value));
}

export function encodeContentInfo(oid: string, content: Uint8Array): Bytes {
  return encodeSequence(encodeOid(oid), encodeTagged(0, content));
}
