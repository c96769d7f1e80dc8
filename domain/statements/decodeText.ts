import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import { decode, getDecoder } from 'iconv-lite';
import { readChunks, type ByteSource } from '../byteSource';
import { completeTask, type Task } from '../task';

/** chardet scans its input once per encoding that it knows, so it gets a sample. */
const SAMPLE_BYTE_COUNT = 256;
const SAMPLED_RANGE_BYTE_COUNT = 8192;

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function* findNonAsciiOffset(source: ByteSource): Task<number | undefined> {
  for (const { chunk, offset } of readChunks(source)) {
    const index = chunk.findIndex((byte) => byte > 0x7f);
    if (index >= 0) return offset + index;
    yield offset / source.length;
  }
  return undefined;
}

/** The only non-Unicode encoding that banks use is windows-1251. */
export function* detectEncoding(source: ByteSource): Task<string> {
  // ASCII is the same in both encodings and would fill the sample with no evidence.
  const sampleStart = (yield* findNonAsciiOffset(source)) ?? 0;
  // The first half is kept whole, because UTF-16 is recognised by the positions of its zero bytes.
  const sample = source
    .slice(sampleStart, sampleStart + SAMPLED_RANGE_BYTE_COUNT)
    .filter((byte, index, range) => index < SAMPLE_BYTE_COUNT / 2 || byte > 0x7f || range[index - 1] > 0x7f);
  const candidates = analyse(sample.subarray(0, SAMPLE_BYTE_COUNT));
  return candidates.find(({ name }) => /^UTF|1251/.test(name))?.name ?? 'windows-1251';
}

/** Decodes a bank's file or reply and drops its BOM. */
export function decodeText(bytes: Uint8Array, encoding = completeTask(detectEncoding(bytes))): string {
  return decode(toBuffer(bytes), encoding);
}

/** Returns the function that decodes consecutive chunks of one text. A character may span two chunks. */
export function createChunkDecoder(encoding: string): (chunk: Uint8Array) => string {
  const decoder = getDecoder(encoding);
  return (chunk) => decoder.write(toBuffer(chunk));
}
