/** Bytes that are read on demand, as from an open file. A `Uint8Array` is one too. */
export interface ByteSource {
  readonly length: number;
  /** `endOffset` may exceed `length`. */
  slice(startOffset: number, endOffset: number): Uint8Array;
}

const CHUNK_BYTE_COUNT = 32_768;

export function readAllBytes(source: ByteSource): Uint8Array {
  return source.slice(0, source.length);
}

export function* readChunks(
  source: ByteSource,
  chunkByteCount = CHUNK_BYTE_COUNT,
): Generator<{ chunk: Uint8Array; offset: number; isLast: boolean }> {
  for (let offset = 0; offset < source.length; offset += chunkByteCount) {
    const endOffset = offset + chunkByteCount;
    yield { chunk: source.slice(offset, endOffset), offset, isLast: endOffset >= source.length };
  }
}

/** The `length` bytes of `source` from `offset`, still read on demand. */
export function selectByteRange(source: ByteSource, offset: number, length: number): ByteSource {
  return {
    length,
    slice: (startOffset, endOffset) => source.slice(offset + startOffset, offset + Math.min(endOffset, length)),
  };
}
