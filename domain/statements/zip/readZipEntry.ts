import CRC32 from 'crc-32';
import { readChunks } from '../../byteSource';
import { createCorruptFileError } from '../createCorruptFileError';
import type { ZipEntry } from './readZipDirectory';

/** DEFLATE can expand its input about 1,000 times. */
const PACKED_CHUNK_BYTE_COUNT = 2048;
/** Twice the largest stored block. fflate buffers all input that follows a premature end, in quadratic time. */
const MAX_PENDING_BYTE_COUNT = 131_072;

function* inflateEntry({ name, packedBytes }: ZipEntry): Generator<{ chunk: Uint8Array }> {
  const { Inflate } = require('fflate') as typeof import('fflate');
  const outputs: Uint8Array[] = [];
  const inflater = new Inflate((output) => output.length > 0 && outputs.push(output));
  let pendingByteCount = 0;
  for (const { chunk, offset, isLast } of readChunks(packedBytes, PACKED_CHUNK_BYTE_COUNT)) {
    try {
      inflater.push(chunk, isLast);
    } catch (cause) {
      throw createCorruptFileError(`inflateEntry: name=${name} has invalid data near offset=${offset}`, cause);
    }
    pendingByteCount = outputs.length > 0 ? 0 : pendingByteCount + chunk.length;
    if (pendingByteCount > MAX_PENDING_BYTE_COUNT)
      throw createCorruptFileError(`inflateEntry: the stream of name=${name} ends before offset=${offset}`);
    for (const output of outputs.splice(0)) yield* readChunks(output);
  }
}

/** Unpacks `entry` in chunks. They are known to be intact only once the iteration has ended. */
export function* readZipEntry(entry: ZipEntry): Generator<{ chunk: Uint8Array }> {
  let byteCount = 0;
  let crc32 = 0;
  for (const { chunk } of entry.isCompressed ? inflateEntry(entry) : readChunks(entry.packedBytes)) {
    byteCount += chunk.length;
    if (byteCount > entry.unpackedByteCount) break;
    crc32 = CRC32.buf(chunk, crc32);
    yield { chunk };
  }
  // A CRC-32 of 0 is one that the writer did not compute.
  if (byteCount !== entry.unpackedByteCount || (entry.crc32 !== 0 && crc32 !== entry.crc32))
    throw createCorruptFileError(`readZipEntry: name=${entry.name} differs from its stated size or CRC-32`);
}
