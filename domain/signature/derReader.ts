import * as asn1 from 'asn1js';
import { concatBytes } from '../bytes';

/** A parsed element. Undefined stands for a missing child, which every reader refuses with a TypeError. */
export type DerNode = asn1.AsnType | undefined;

const CONTEXT_CLASS = 3;

function assertType<Block>(node: unknown, type: (new () => Block) & { NAME: string }): Block {
  if (node instanceof type) return node;
  throw new TypeError(`assertType: expected an ASN.1 ${type.NAME}`);
}

/** Parses the first element of `bytes` and ignores what follows it, such as cipher padding. */
export function parseDer(bytes: Uint8Array): DerNode {
  const { offset, result } = asn1.fromBER(bytes);
  if (offset === -1) throw new TypeError(`parseDer: ${result.error} (byteCount=${bytes.length})`);
  return result;
}

export const isSequence = (node: DerNode): boolean => node instanceof asn1.Sequence;

export function hasTag(node: DerNode, tagNumber: number): boolean {
  return node?.idBlock.tagClass === CONTEXT_CLASS && node.idBlock.tagNumber === tagNumber;
}

export function getChildren(node: DerNode): DerNode[] {
  return assertType(node, asn1.Constructed).valueBlock.value;
}

export const getFirstChild = (node: DerNode): DerNode => getChildren(node)[0];

/** The children of the element `[tagNumber]` among `nodes`; empty when that optional element is absent. */
export function getTaggedChildren(nodes: DerNode[], tagNumber: number): DerNode[] {
  const taggedNode = nodes.find((node) => hasTag(node, tagNumber));
  return taggedNode ? getChildren(taggedNode) : [];
}

/** Among `{ OID, …, value }` entries such as attributes and extensions, the value of the one named `oid`. */
export function findValueByOid(entries: DerNode[], oid: string): DerNode {
  return entries
    .map(getChildren)
    .find(([type]) => readOid(type) === oid)
    ?.at(-1);
}

/** The element exactly as it was received, with its tag and length. */
export function getEncoding(node: DerNode): Uint8Array {
  return assertType(node, asn1.BaseBlock).valueBeforeDecodeView;
}

export const readOid = (node: DerNode): string => assertType(node, asn1.ObjectIdentifier).getValue();
export const readInteger = (node: DerNode): number => Number(assertType(node, asn1.Integer).toBigInt());
export const readText = (node: DerNode): string =>
  assertType(node, asn1.BaseStringBlock as typeof asn1.Utf8String).getValue();
export const readBits = (node: DerNode): Uint8Array => assertType(node, asn1.BitString).valueBlock.valueHexView;

/** Reads UTCTime or GeneralizedTime. */
export const readTime = (node: DerNode): Date => assertType(node, asn1.UTCTime).toDate();

/** Reads an OCTET STRING, also under an implicit tag or split into BER chunks. */
export function readOctets(node: DerNode): Uint8Array {
  if (node instanceof asn1.Primitive) return node.valueBlock.valueHexView;
  if (node instanceof asn1.Constructed) return concatBytes(...getChildren(node).map(readOctets));
  return new Uint8Array(assertType(node, asn1.OctetString).getValue());
}

export function readAlgorithm(node: DerNode): { oid: string; parameters: DerNode } {
  const [type, parameters] = getChildren(node);
  return { oid: readOid(type), parameters };
}

/** Reads `{ OID, [0] content }`: a CMS ContentInfo or a PKCS#12 bag. */
export function readContentInfo(node: DerNode): { oid: string; content: DerNode } {
  const [type, content] = getChildren(node);
  return { oid: readOid(type), content: getFirstChild(content) };
}
