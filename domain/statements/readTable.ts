import { AppError } from '../errors';
import { decodeText, detectEncoding } from './decodeText';
import { decompressArchive } from './decompressArchive';
import { assertFileSize, assertRowCount, assertWorkbookSize } from './fileLimits';
import { readCsvTable } from './readCsvTable';
import type { Table } from './types';

const SIGNATURES = { pdf: '%PDF', zip: 'PK\x03\x04', xls: '\xd0\xcf\x11\xe0' };
const XML_WORKBOOK_PATTERN = /<(\w+:)?Workbook[\s>]/;
const SAMPLE_BYTE_COUNT = 16_384;
const BINARY_SAMPLE_LENGTH = 1024;

function loadWorkbookTable(content: Uint8Array | string): Table {
  const { readWorkbookTable } = require('./readWorkbookTable') as typeof import('./readWorkbookTable');
  return readWorkbookTable(content);
}

function loadHtmlTable(html: string): Table {
  const { readHtmlTable } = require('./readHtmlTable') as typeof import('./readHtmlTable');
  return readHtmlTable(html);
}

function readAnyFormat(bytes: Uint8Array): Table {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === SIGNATURES.pdf) throw new AppError('imports.errors.pdfFile', 'readTable: bytes are a PDF');
  if (signature === SIGNATURES.zip || signature === SIGNATURES.xls) {
    assertWorkbookSize(bytes.length);
    return loadWorkbookTable(signature === SIGNATURES.zip ? decompressArchive(bytes) : bytes);
  }

  const encoding = detectEncoding(bytes);
  const sample = decodeText(bytes.subarray(0, SAMPLE_BYTE_COUNT), encoding);
  if (!/[^\s;,]/.test(sample))
    throw new AppError('imports.errors.emptyFile', `readTable: no content in byteCount=${bytes.length}`);
  if (/[\x00-\x08][^]*[\x00-\x08]/.test(sample.slice(0, BINARY_SAMPLE_LENGTH)))
    throw new AppError('imports.errors.unsupportedFile', 'readTable: bytes are neither text nor a workbook');
  if (!sample.trimStart().startsWith('<')) return readCsvTable(bytes, encoding);
  assertWorkbookSize(bytes.length);
  const text = decodeText(bytes, encoding).trimStart();
  return XML_WORKBOOK_PATTERN.test(sample) ? loadWorkbookTable(text) : loadHtmlTable(text);
}

/** Reads a CSV, XLS, XLSX or HTML file. The format comes from the bytes, since banks name HTML files `.xls`. */
export function readTable(bytes: Uint8Array): Table {
  assertFileSize(bytes.length);
  const table = readAnyFormat(bytes);
  assertRowCount(table.rowCount);
  return table;
}
