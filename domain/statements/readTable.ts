import { readAllBytes, readChunks, type ByteSource } from '../byteSource';
import { AppError } from '../errors';
import { scaleProgress, type Task } from '../task';
import { decodeChunks } from './decodeChunks';
import { decodeText, detectEncoding } from './decodeText';
import { assertFileSize, assertRowCount, assertWorkbookSize } from './fileLimits';
import { readCsvTable } from './readCsvTable';
import type { Table } from './types';
import { decompressArchive } from './zip/decompressArchive';
import { readZipDirectory } from './zip/readZipDirectory';

const SIGNATURES = { pdf: '%PDF', zip: 'PK\x03\x04', xls: '\xd0\xcf\x11\xe0' };
const XML_WORKBOOK_PATTERN = /<(\w+:)?Workbook[\s>]/;
const SAMPLE_BYTE_COUNT = 16_384;
const BINARY_SAMPLE_LENGTH = 1024;
/** The part of a text file's progress that detecting its encoding takes. */
const ENCODING_FRACTION = 0.1;

const loadWorkbookReader = () => require('./readWorkbookTable') as typeof import('./readWorkbookTable');
const loadHtmlReader = () => require('./readHtmlTable') as typeof import('./readHtmlTable');
const loadXlsxReader = () => require('./xml/readXlsxTable') as typeof import('./xml/readXlsxTable');
const loadXml2003Reader = () => require('./xml/readXml2003Table') as typeof import('./xml/readXml2003Table');

function* readArchive(source: ByteSource): Task<Table> {
  const archive = readZipDirectory(source);
  const xlsxTable = yield* loadXlsxReader().readXlsxTable(archive);
  return xlsxTable ?? loadWorkbookReader().readWorkbookTable(yield* decompressArchive(archive));
}

function* readTextFormat(source: ByteSource, encoding: string): Task<Table> {
  const sample = decodeText(source.slice(0, SAMPLE_BYTE_COUNT), encoding);
  if (!/[^\s;,]/.test(sample))
    throw new AppError('imports.errors.emptyFile', `readTable: no content in byteCount=${source.length}`);
  if (/[\x00-\x08][^]*[\x00-\x08]/.test(sample.slice(0, BINARY_SAMPLE_LENGTH)))
    throw new AppError('imports.errors.unsupportedFile', 'readTable: source is neither text nor a workbook');
  if (!sample.trimStart().startsWith('<')) return yield* readCsvTable(source, encoding);
  assertWorkbookSize(source.length);
  const markup = decodeChunks(readChunks(source), source.length, encoding);
  if (XML_WORKBOOK_PATTERN.test(sample)) return yield* loadXml2003Reader().readXml2003Table(markup);
  return yield* loadHtmlReader().readHtmlTable(markup);
}

function* readAnyFormat(source: ByteSource): Task<Table> {
  const signature = String.fromCharCode(...source.slice(0, 4));
  if (signature === SIGNATURES.pdf) throw new AppError('imports.errors.pdfFile', 'readTable: source is a PDF');
  if (signature === SIGNATURES.zip || signature === SIGNATURES.xls) {
    assertWorkbookSize(source.length);
    if (signature === SIGNATURES.zip) return yield* readArchive(source);
    return loadWorkbookReader().readWorkbookTable(readAllBytes(source));
  }
  const encoding = yield* scaleProgress(detectEncoding(source), 0, ENCODING_FRACTION);
  return yield* scaleProgress(readTextFormat(source, encoding), ENCODING_FRACTION, 1);
}

/** Reads a CSV, XLS, XLSX or HTML file. The format comes from the bytes, since banks name HTML files `.xls`. */
export function* readTable(source: ByteSource): Task<Table> {
  assertFileSize(source.length);
  const table = yield* readAnyFormat(source);
  assertRowCount(table.rowCount);
  return table;
}
