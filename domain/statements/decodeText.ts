import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import { decode, getDecoder } from 'iconv-lite';

/** chardet scans its input once per encoding that it knows, so it gets a sample. */
const SAMPLE_BYTE_COUNT = 256;
const SAMPLED_RANGE_BYTE_COUNT = 8192;

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The only non-Unicode encoding that banks use is windows-1251. */
export function detectEncoding(bytes: Uint8Array): string {
  // ASCII is the same in both encodings and would fill the sample with no evidence.
  const sampleStart = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  // The first half is kept whole, because UTF-16 is recognised by the positions of its zero bytes.
  const sample = bytes
    .subarray(sampleStart, sampleStart + SAMPLED_RANGE_BYTE_COUNT)
    .filter((byte, index, range) => index < SAMPLE_BYTE_COUNT / 2 || byte > 0x7f || range[index - 1] > 0x7f);
  const candidates = analyse(sample.subarray(0, SAMPLE_BYTE_COUNT));
  return candidates.find(({ name }) => /^UTF|1251/.test(name))?.name ?? 'windows-1251';
}

/** Decodes a bank's file or reply and drops its BOM. */
export function decodeText(bytes: Uint8Array, encoding = detectEncoding(bytes)): string {
  return decode(toBuffer(bytes), encoding);
}

/** Returns the function that decodes consecutive chunks of one text. A character may span two chunks. */
export function createChunkDecoder(encoding: string): (chunk: Uint8Array) => string {
  const decoder = getDecoder(encoding);
  return (chunk) => decoder.write(toBuffer(chunk));
}
