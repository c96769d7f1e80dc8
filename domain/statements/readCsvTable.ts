import Papa from 'papaparse';
import { readChunks, type ByteSource } from '../byteSource';
import { sortBy, sumBy } from '../collections';
import type { Task } from '../task';
import { isAmountCell, isDateText } from './cells';
import { createChunkDecoder } from './decodeText';
import { assertRowCount } from './fileLimits';
import { countHeaderRoles } from './headerVocabulary';
import type { Table, TableRow } from './types';

const DELIMITERS = [';', '\t', ',', '|'];
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const DELIMITER_SAMPLE_BYTE_COUNT = 8192;
const DELIMITER_SAMPLE_ROW_COUNT = 60;

/** Parses a line alone, so that a stray quote in it cannot absorb the lines that follow. */
function parseLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(`${line}\n`, { delimiter, newline: '\n' });
  return errors.length === 0 ? data[0] : line.split(delimiter).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

/** Two stray quotes can pair up into a valid cell that holds whole operations. */
function hasAbsorbedRows(recordText: string, delimiter: string, cellCount: number): boolean {
  if (!recordText.includes('\n')) return false;
  const rows = recordText.split('\n').map((line) => line.split(delimiter));
  return rows.every((cells) => cells.length >= cellCount && cells.some(isDateText));
}

/** Parses the complete records of `text`. `length` is the count of characters that they take. */
function parseWindow(text: string, delimiter: string, isLastWindow: boolean): { records: string[][]; length: number } {
  const records: string[][] = [];
  let length = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta: { cursor } }, parser) {
      // The last record may continue in the next window, which starts with it.
      if (!isLastWindow && cursor >= text.length && length > 0) return parser.abort();
      const recordText = text.slice(length, cursor - Number(text[cursor - 1] === '\n'));
      if (errors.length === 0 && !hasAbsorbedRows(recordText, delimiter, data.length)) records.push(data);
      else for (const line of recordText.split('\n')) records.push(parseLine(line, delimiter));
      length = cursor;
    },
  });
  // The parser and its callback outlive this call until a full garbage collection, so they are left with no data.
  text = '';
  return { records: records.splice(0), length };
}

/** Spreadsheets get `="0012"` or `'0012` from exporters that want a cell kept as text. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  if (text[0] === '=') return text.replace(/^="(.*)"$/, '$1');
  return text[0] === "'" ? text.replace(/^'(?=[+-]?\d)/, '') : text;
}

/** Decodes one window at a time. On a phone, decoding a whole file takes an array element per character. */
function* readRows(source: ByteSource, encoding: string, delimiter: string): Generator<TableRow> {
  const decodeChunk = createChunkDecoder(encoding);
  let rowNumber = 0;
  let text = '';
  for (const { chunk, isLast: isLastWindow } of readChunks(source)) {
    text += decodeChunk(chunk);
    // A BOM recurs inside a file made by joining several exports.
    text = text.replace(/\r(?=[^\n])/g, '\n').replaceAll('\ufeff', '');
    const endIndex = isLastWindow ? text.length : text.lastIndexOf('\n') + 1 || text.length;
    const { records, length } = parseWindow(text.slice(0, endIndex), delimiter, isLastWindow);
    for (const cells of records) {
      for (let index = 0; index < cells.length; index++) cells[index] = cleanCell(cells[index]);
      yield { rowNumber: (rowNumber += 1), cells };
    }
    text = text.slice(length);
  }
}

/** The delimiter that exposes the most column names, dates and amounts. Counting characters would follow the titles. */
function detectDelimiter(source: ByteSource, encoding: string): string {
  const sample = source.slice(0, DELIMITER_SAMPLE_BYTE_COUNT);
  const getScore = (delimiter: string) =>
    sumBy([...readRows(sample, encoding, delimiter)].slice(0, DELIMITER_SAMPLE_ROW_COUNT), ({ cells }) => {
      if (cells.length < 2) return 0;
      return cells.some(isDateText) ? Number(cells.some(isAmountCell)) * 2 : countHeaderRoles(cells);
    });
  return sortBy(
    DELIMITERS.map((delimiter) => ({
      delimiter,
      score: sample.includes(delimiter.charCodeAt(0)) ? getScore(delimiter) : 0,
    })),
    ({ score }) => -score,
  )[0].delimiter;
}

function countByte(bytes: Uint8Array, byte: number): number {
  let count = 0;
  for (let index = bytes.indexOf(byte); index >= 0; index = bytes.indexOf(byte, index + 1)) count += 1;
  return count;
}

function* countLines(source: ByteSource): Task<number> {
  let lineFeedCount = 0;
  let carriageReturnCount = 0;
  for (const { chunk, offset } of readChunks(source)) {
    lineFeedCount += countByte(chunk, LINE_FEED);
    carriageReturnCount += countByte(chunk, CARRIAGE_RETURN);
    assertRowCount(lineFeedCount);
    yield offset / source.length;
  }
  return Math.max(lineFeedCount, carriageReturnCount) + 1;
}

export function* readCsvTable(source: ByteSource, encoding: string): Task<Table> {
  const rowCount = yield* countLines(source);
  const delimiter = detectDelimiter(source, encoding);
  return { readRows: () => readRows(source, encoding, delimiter), rowCount, delimiter };
}
