import { readAllBytes, type ByteSource } from '../byteSource';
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

function readAnyFormat(source: ByteSource): Table {
  const signature = String.fromCharCode(...source.slice(0, 4));
  if (signature === SIGNATURES.pdf) throw new AppError('imports.errors.pdfFile', 'readTable: source is a PDF');
  if (signature === SIGNATURES.zip || signature === SIGNATURES.xls) {
    assertWorkbookSize(source.length);
    const bytes = readAllBytes(source);
    return loadWorkbookTable(signature === SIGNATURES.zip ? decompressArchive(bytes) : bytes);
  }

  const encoding = detectEncoding(source);
  const sample = decodeText(source.slice(0, SAMPLE_BYTE_COUNT), encoding);
  if (!/[^\s;,]/.test(sample))
    throw new AppError('imports.errors.emptyFile', `readTable: no content in byteCount=${source.length}`);
  if (/[\x00-\x08][^]*[\x00-\x08]/.test(sample.slice(0, BINARY_SAMPLE_LENGTH)))
    throw new AppError('imports.errors.unsupportedFile', 'readTable: source is neither text nor a workbook');
  if (!sample.trimStart().startsWith('<')) return readCsvTable(source, encoding);
  assertWorkbookSize(source.length);
  const text = decodeText(readAllBytes(source), encoding).trimStart();
  return XML_WORKBOOK_PATTERN.test(sample) ? loadWorkbookTable(text) : loadHtmlTable(text);
}

/** Reads a CSV, XLS, XLSX or HTML file. The format comes from the bytes, since banks name HTML files `.xls`. */
export function readTable(source: ByteSource): Table {
  assertFileSize(source.length);
  const table = readAnyFormat(source);
  assertRowCount(table.rowCount);
  return table;
}
