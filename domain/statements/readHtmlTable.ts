import { Parser } from 'htmlparser2';
import type { Task } from '../task';
import { createCorruptFileError } from './createCorruptFileError';
import type { TextChunk } from './decodeChunks';
import type { Table, TableRow } from './types';

const CELL_TAG_PATTERN = /^t[dh]$/;
const CELL_MARKUP_PATTERN = /<\/?t[dhr]\b/i;
const ROW_TAG_PATTERN = /^(tr|table)$/;
const LINE_BREAK_TAG_PATTERN = /^(br|p|div|h\d|li|caption)$/;
const HIDDEN_TAG_PATTERN = /^(style|script|title)$/;
const MAX_COLUMN_SPAN = 200;

/** Lays out cells on a grid. Text outside a cell becomes a row of its own. */
function createGrid() {
  const rows: TableRow[] = [];
  let cells: string[] = [];
  let columnIndex = 0;
  /** By column, the index of the first row that no earlier cell spans. */
  let freeRowIndexes: number[] = [];

  return {
    rows,
    addText(text: string): void {
      if (cells.length > 0 || text.trim()) cells[columnIndex] = (cells[columnIndex] ?? '') + text;
    },
    startCell({ colspan, rowspan }: Record<string, string>): void {
      while (freeRowIndexes[columnIndex] > rows.length) columnIndex += 1;
      const columnSpan = Math.min(Number(colspan) || 1, MAX_COLUMN_SPAN);
      for (let index = columnIndex; index < columnIndex + columnSpan; index += 1) {
        freeRowIndexes[index] = rows.length + (Number(rowspan) || 1);
        cells[index] = '';
      }
    },
    endRow(): void {
      const texts = Array.from(cells, (text = '') => text.replace(/[ \t\r\n]+/g, ' ').trim());
      if (texts.length > 0) rows.push({ rowNumber: rows.length + 1, cells: texts });
      cells = [];
      columnIndex = 0;
    },
    clearSpans: () => void (freeRowIndexes = []),
  };
}

/** Reads the tables of an HTML page and the text around them, which often names the account and its currency. */
export function* readHtmlTable(html: Iterable<TextChunk>): Task<Table> {
  const grid = createGrid();
  let tableDepth = 0;
  let isInCell = false;
  let isHidden = false;

  function handleTag(name: string, isOpening: boolean): void {
    if (HIDDEN_TAG_PATTERN.test(name)) isHidden = isOpening;
    if (CELL_TAG_PATTERN.test(name)) isInCell = isOpening;
    if (name === 'table') {
      tableDepth += isOpening ? 1 : -1;
      grid.clearSpans();
    }
    const isLineBreak = LINE_BREAK_TAG_PATTERN.test(name);
    if (isLineBreak && isInCell) grid.addText(' ');
    else if (isLineBreak || ROW_TAG_PATTERN.test(name)) grid.endRow();
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      // An unclosed quote absorbs the cells that follow it.
      if (Object.values(attributes).some((value) => CELL_MARKUP_PATTERN.test(value))) {
        throw createCorruptFileError(`readHtmlTable: an attribute of <${name}> holds table cells`);
      }
      handleTag(name, true);
      if (CELL_TAG_PATTERN.test(name)) grid.startCell(attributes);
    },
    onclosetag: (name) => handleTag(name, false),
    ontext: (text) => isHidden || grid.addText(text),
  });
  for (const { text, fraction } of html) {
    parser.write(text);
    yield fraction;
  }
  // An interrupted download would otherwise lose its last rows unnoticed.
  if (tableDepth > 0) throw createCorruptFileError('readHtmlTable: html ends inside a table');
  return { readRows: () => grid.rows, rowCount: grid.rows.length };
}
