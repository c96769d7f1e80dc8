// fflate exposes neither the offset nor the CRC-32 of an entry. Its streaming reader finds the end of an entry by
// searching for a signature, which compressed data can contain by chance.
import { Buffer } from 'buffer';
import { selectByteRange, type ByteSource } from '../../byteSource';
import { sumBy } from '../../collections';
import { AppError } from '../../errors';
import { createCorruptFileError } from '../createCorruptFileError';
import { assertUnpackedSize } from '../fileLimits';

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** Marks a value that is in the ZIP64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  packedBytes: ByteSource;
  unpackedByteCount: number;
  /** Signed, as the crc-32 package returns it. */
  crc32: number;
}

function selectRecord(source: ByteSource, offset: number, length: number): ByteSource {
  if (offset < 0 || offset + length > source.length)
    throw new RangeError(`selectRecord: offset=${offset} and length=${length} are outside byteCount=${source.length}`);
  return selectByteRange(source, offset, length);
}

function readRecord(source: ByteSource, offset: number, length: number): Buffer {
  return Buffer.from(selectRecord(source, offset, length).slice(0, length));
}

function readUint64(record: Buffer, offset: number): number {
  return record.readUInt32LE(offset) + record.readUInt32LE(offset + 4) * 2 ** 32;
}

function locateDirectory(source: ByteSource): { entryCount: number; offset: number } {
  const tailOffset = Math.max(0, source.length - END_RECORD_LENGTH - MAX_COMMENT_LENGTH);
  const tail = readRecord(source, tailOffset, source.length - tailOffset);
  const endIndex = tail.lastIndexOf(END_RECORD_SIGNATURE, -END_RECORD_LENGTH);
  if (endIndex < 0) throw new Error('locateDirectory: no end-of-directory record');

  const locator = readRecord(source, tailOffset + endIndex - ZIP64_LOCATOR_LENGTH, ZIP64_LOCATOR_LENGTH);
  if (locator.readUInt32LE(0) !== ZIP64_LOCATOR_SIGNATURE)
    return { entryCount: tail.readUInt16LE(endIndex + 10), offset: tail.readUInt32LE(endIndex + 16) };
  const endRecord = readRecord(source, readUint64(locator, 8), ZIP64_END_RECORD_LENGTH);
  return { entryCount: readUint64(endRecord, 32), offset: readUint64(endRecord, 48) };
}

/** Replaces each placeholder in `values` with the next number of the ZIP64 extra field. */
function resolveZip64Values(values: number[], extraFields: Buffer): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  let fieldOffset = 0;
  while (extraFields.readUInt16LE(fieldOffset) !== ZIP64_EXTRA_FIELD_ID)
    fieldOffset += 4 + extraFields.readUInt16LE(fieldOffset + 2);
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_PLACEHOLDER ? readUint64(extraFields, fieldOffset + 4 + 8 * valueIndex++) : value,
  );
}

function readCentralHeader(source: ByteSource, offset: number): { entry: ZipEntry; nextOffset: number } {
  const header = readRecord(source, offset, CENTRAL_HEADER_LENGTH);
  if (header.readUInt32LE(0) !== CENTRAL_HEADER_SIGNATURE)
    throw new Error(`readCentralHeader: no signature at offset=${offset}`);
  if (header.readUInt16LE(8) & ENCRYPTED_FLAG)
    throw new AppError('imports.errors.encryptedFile', `readCentralHeader: the entry at offset=${offset} is encrypted`);

  const name = readRecord(source, offset + header.length, header.readUInt16LE(28));
  const extraFields = readRecord(source, offset + header.length + name.length, header.readUInt16LE(30));
  const commentLength = header.readUInt16LE(32);
  const [unpackedByteCount, packedByteCount, localOffset] = resolveZip64Values(
    [header.readUInt32LE(24), header.readUInt32LE(20), header.readUInt32LE(42)],
    extraFields,
  );
  // The local header is followed by its own name and extra fields.
  const localHeader = readRecord(source, localOffset, LOCAL_HEADER_LENGTH);
  const dataOffset = localOffset + localHeader.length + localHeader.readUInt16LE(26) + localHeader.readUInt16LE(28);
  const entry = {
    name: name.toString(),
    isCompressed: header.readUInt16LE(10) !== 0,
    packedBytes: selectRecord(source, dataOffset, packedByteCount),
    unpackedByteCount,
    crc32: header.readInt32LE(16),
  };
  return { entry, nextOffset: offset + header.length + name.length + extraFields.length + commentLength };
}

/** Lists the entries of a ZIP archive without reading their data. */
export function readZipDirectory(source: ByteSource): ZipEntry[] {
  const entries: ZipEntry[] = [];
  try {
    const directory = locateDirectory(source);
    let { offset } = directory;
    while (entries.length < directory.entryCount) {
      const { entry, nextOffset } = readCentralHeader(source, offset);
      entries.push(entry);
      offset = nextOffset;
    }
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw createCorruptFileError(`readZipDirectory: cannot read entryIndex=${entries.length}`, cause);
  }
  assertUnpackedSize(sumBy(entries, (entry) => entry.unpackedByteCount));
  return entries;
}
