import { Buffer } from 'buffer';

export type Bytes = Uint8Array<ArrayBuffer>;

export const concatBytes = (...parts: Uint8Array[]): Bytes => new Uint8Array(Buffer.concat(parts));
export const compareBytes = (left: Uint8Array, right: Uint8Array): number => Buffer.compare(left, right);
export const areBytesEqual = (left: Uint8Array, right: Uint8Array): boolean => compareBytes(left, right) === 0;
export const reverseBytes = (bytes: Uint8Array): Bytes => new Uint8Array(bytes).reverse();

export const encodeHex = (bytes: Uint8Array): string => Buffer.from(bytes).toString('hex');
export const decodeHex = (text: string): Bytes => new Uint8Array(Buffer.from(text, 'hex'));
export const encodeBase64 = (bytes: Uint8Array): string => Buffer.from(bytes).toString('base64');
export const decodeBase64 = (text: string): Bytes => new Uint8Array(Buffer.from(text, 'base64'));
export const encodeUtf8 = (text: string): Bytes => new Uint8Array(Buffer.from(text));
export const decodeUtf8 = (bytes: Uint8Array): string => Buffer.from(bytes).toString();

/** Changes `target` in place. */
export function xorBytes(target: Uint8Array, operand: Uint8Array): void {
  for (let index = 0, { length } = target; index < length; index++) target[index] ^= operand[index];
}

/** Precedes `bytes` with their count as a little-endian uint32. */
export function prefixWithLength(bytes: Uint8Array): Bytes {
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32LE(bytes.length, 0);
  return concatBytes(prefix, bytes);
}
