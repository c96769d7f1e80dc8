import Papa from 'papaparse';
import { sortBy, sumBy } from '../collections';
import { isAmountCell, isDateText } from './cells';
import { countHeaderRoles } from './headerVocabulary';
import type { Table, TableRow } from './types';

const DELIMITERS = [';', '\t', ',', '|'];
const WINDOW_LENGTH = 65_536;
const DELIMITER_SAMPLE_LENGTH = 8192;
const DELIMITER_SAMPLE_ROW_COUNT = 60;

/** Parses a line alone, so that a stray quote in it cannot absorb the lines that follow. */
function parseLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(`${line}\n`, { delimiter, newline: '\n' });
  return errors.length === 0 ? data[0] : line.split(delimiter).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

function isWholeRow(cells: string[], cellCount: number): boolean {
  return cells.length >= cellCount && cells.some(isDateText);
}

/** Parses the complete records of `text`. `length` is the count of characters that they take. */
function parseWindow(text: string, delimiter: string, isLastWindow: boolean): { records: string[][]; length: number } {
  const records: string[][] = [];
  let length = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // The last record may continue in the next window, which starts with it.
      if (!isLastWindow && meta.cursor >= text.length && length > 0) return;
      const lines = text.slice(length, meta.cursor - Number(text[meta.cursor - 1] === '\n')).split('\n');
      // Two stray quotes can pair up into a valid cell that holds whole operations.
      const hasAbsorbedRows = lines.length > 1 && lines.every((line) => isWholeRow(line.split(delimiter), data.length));
      if (errors.length === 0 && !hasAbsorbedRows) records.push(data);
      else for (const line of lines) records.push(parseLine(line, delimiter));
      length = meta.cursor;
    },
  });
  return { records, length };
}

/** Spreadsheets get `="0012"` from exporters that want a cell kept as text. */
function cleanCell(cell: string): string {
  return cell.startsWith('="') ? cell.trim().slice(2, -1) : cell.trim();
}

function* readRows(text: string, delimiter: string): Generator<TableRow> {
  let rowNumber = 0;
  for (let offset = 0; offset < text.length;) {
    const endOffset = text.indexOf('\n', offset + WINDOW_LENGTH) + 1 || text.length;
    const { records, length } = parseWindow(text.slice(offset, endOffset), delimiter, endOffset === text.length);
    for (const record of records) yield { rowNumber: (rowNumber += 1), cells: record.map(cleanCell) };
    offset += length;
  }
}

/** The delimiter that exposes the most column names, dates and amounts. Counting characters would follow the titles. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const getScore = (delimiter: string) =>
    sumBy([...readRows(sample, delimiter)].slice(0, DELIMITER_SAMPLE_ROW_COUNT), ({ cells }) => {
      if (cells.length < 2) return 0;
      return cells.some(isDateText) ? Number(cells.some(isAmountCell)) * 2 : countHeaderRoles(cells);
    });
  return sortBy(
    DELIMITERS.map((delimiter) => ({ delimiter, score: getScore(delimiter) })),
    ({ score }) => -score,
  )[0].delimiter;
}

function countLines(text: string): number {
  let lineCount = 1;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) lineCount += 1;
  return lineCount;
}

export function readCsvTable(fileText: string): Table {
  // A BOM recurs inside a file made by joining several exports.
  const text = fileText.replace(/\r(?!\n)/g, '\n').replace(/\ufeff/g, '');
  const delimiter = detectDelimiter(text);
  return { readRows: () => readRows(text, delimiter), rowCount: countLines(text), delimiter };
}
