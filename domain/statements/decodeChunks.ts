import { createChunkDecoder } from './decodeText';

export interface TextChunk {
  text: string;
  /** The part of the whole text that has been read, 0 to 1. */
  fraction: number;
}

/** Decodes the consecutive `chunks` of a text of `byteCount` bytes. */
export function* decodeChunks(
  chunks: Iterable<{ chunk: Uint8Array }>,
  byteCount: number,
  encoding: string,
): Generator<TextChunk> {
  const decodeChunk = createChunkDecoder(encoding);
  let readByteCount = 0;
  for (const { chunk } of chunks) {
    readByteCount += chunk.length;
    yield { text: decodeChunk(chunk), fraction: readByteCount / byteCount };
  }
}
