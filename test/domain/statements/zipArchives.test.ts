import CRC32 from 'crc-32';
import { deflateSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { readZipEntry } from '@/domain/statements/zip/readZipEntry';
import { matchImportError, readCells } from './support';
import { buildParts, buildXlsx } from './xlsxSupport';

const ROW = '<row><c><v>1999</v></c></row>';
const CELLS = [[1999]];
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const END_RECORD_LENGTH = 22;

/** A streaming writer puts each entry's sizes in a data descriptor after it. */
function buildStreamedXlsx(EntryStream) {
  const chunks = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(buildParts(ROW))) {
    const entry = new EntryStream(path);
    archive.add(entry);
    entry.push(bytes, true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

function encodeUint64(...values) {
  return Buffer.from(BigUint64Array.from(values, BigInt).buffer);
}

/** Moves the directory's location, and the last entry's sizes and offset, to ZIP64 records. */
function buildZip64Xlsx() {
  const bytes = buildXlsx(ROW);
  const headerOffset = bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE);
  const fieldOffsets = [24, 20, 42].map((offset) => headerOffset + offset);
  const values = fieldOffsets.map((offset) => bytes.readUInt32LE(offset));
  const extraField = Buffer.concat([Buffer.from('99990000' + '01001800', 'hex'), encodeUint64(...values)]);
  for (const offset of fieldOffsets) bytes.writeUInt32LE(0xffffffff, offset);
  bytes.writeUInt16LE(extraField.length, headerOffset + 30);

  const body = Buffer.concat([bytes.subarray(0, -END_RECORD_LENGTH), extraField]);
  const endRecord = bytes.subarray(-END_RECORD_LENGTH);
  const entryCount = endRecord.readUInt16LE(10);
  const directoryOffset = endRecord.readUInt32LE(16);
  return Buffer.concat([
    body,
    Buffer.from('PK\x06\x06'),
    encodeUint64(44),
    Buffer.alloc(12),
    encodeUint64(entryCount, entryCount, body.length - directoryOffset, directoryOffset),
    Buffer.from('PK\x06\x07\0\0\0\0'),
    encodeUint64(body.length),
    Buffer.from([1, 0, 0, 0]),
    endRecord.fill(0xff, 8, 20),
  ]);
}

function buildCommentedXlsx() {
  return Buffer.concat([buildXlsx(ROW).subarray(0, -2), Buffer.from('\x07\0comment')]);
}

function buildXlsxWithoutCrc() {
  const bytes = buildXlsx(ROW);
  bytes.writeUInt32LE(0, bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 16);
  return bytes;
}

it.each([
  ['stored entries', () => buildXlsx(ROW, {}, { level: 0 })],
  ['compressed entries with data descriptors', () => buildStreamedXlsx(ZipDeflate)],
  ['stored entries with data descriptors', () => buildStreamedXlsx(ZipPassThrough)],
  ['ZIP64 records', buildZip64Xlsx],
  ['an archive with a comment', buildCommentedXlsx],
  ['an entry without a CRC-32', buildXlsxWithoutCrc],
])('reads %s', (_name, buildBytes) => {
  expect(readCells(buildBytes())).toEqual(CELLS);
});

it('refuses an entry with a changed digit', () => {
  const bytes = buildXlsx(ROW, {}, { level: 0 });
  bytes.write('7', bytes.indexOf('1999'));

  expect(() => readCells(bytes)).toThrow(matchImportError('corruptFile'));
});

it('refuses an encrypted entry', () => {
  const bytes = buildXlsx(ROW);
  bytes[bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 8] |= 1;

  expect(() => readCells(bytes)).toThrow(matchImportError('encryptedFile'));
});

it('reads the same cells or refuses the archive, whichever byte is changed', () => {
  const bytes = buildXlsx(ROW);
  const outcomes = Array.from(bytes, (byte, offset) => {
    try {
      return JSON.stringify(readCells(Buffer.from(bytes).fill(byte ^ 4, offset, offset + 1)));
    } catch (error) {
      return error.name;
    }
  });

  expect(new Set(outcomes)).toEqual(new Set(['AppError', JSON.stringify(CELLS)]));
});

describe('readZipEntry', () => {
  const content = Buffer.alloc(1000);
  const entry = {
    name: 'sheet.xml',
    isCompressed: true,
    packedBytes: deflateSync(content),
    unpackedByteCount: content.length,
    crc32: CRC32.buf(content),
  };

  it('yields nothing beyond the stated size', () => {
    expect(() => readZipEntry({ ...entry, unpackedByteCount: 10 }).next()).toThrow(matchImportError('corruptFile'));
  });

  it('refuses a stream that ends long before its entry', () => {
    const packedBytes = Buffer.concat([entry.packedBytes, Buffer.alloc(200_000)]);

    expect(() => [...readZipEntry({ ...entry, packedBytes })]).toThrow(matchImportError('corruptFile'));
  });
});
