import type { Task } from '../../task';
import type { TextChunk } from '../decodeChunks';
import { ERROR_CELL, type Cell, type Table } from '../types';
import { isTrueValue, parseDateValue, parseNumberValue } from './cellValues';
import { createTableBuilder } from './createTableBuilder';
import { decodeAttributes, decodeEntities, parseXml, type Attributes } from './parseXml';
import { decodeXlsxString } from './xlsxStrings';

/** What remains of a twice-escaped character, as of the line break `&amp;#10;`. */
const CHARACTER_REFERENCE_PATTERN = /&#\d+;/g;

function parseData(type: string | undefined, text: string): Cell {
  if (text === '') return '';
  switch (type) {
    case 'Number':
      return parseNumberValue(text);
    case 'DateTime':
      return parseDateValue(text);
    case 'Boolean':
      return String(isTrueValue(text));
    case 'Error':
      return ERROR_CELL;
    default:
      return decodeXlsxString(text.replace(CHARACTER_REFERENCE_PATTERN, decodeEntities));
  }
}

/** Reads an XML Spreadsheet 2003 workbook, which banks name `.xls`. */
export function* readXml2003Table(xml: Iterable<TextChunk>): Task<Table> {
  const builder = createTableBuilder();
  /** NaN outside a row, where `setCell` refuses a cell. */
  let rowNumber = NaN;
  let nextRowNumber = 1;
  let columnNumber = 0;
  let nextColumnNumber = 1;
  let data: { type?: string; text: string } | undefined;
  /** A comment, a custom property and a sheet's options can have a `Data` element too. */
  let isInCell = false;
  let isInComment = false;
  let isDate1904 = false;

  function startSheet({ Name: name }: Attributes): void {
    builder.startSheet(name);
    nextRowNumber = 1;
  }

  function startRow({ Index: index, Span: extraRowCount }: Attributes): void {
    rowNumber = Number(index || nextRowNumber);
    nextRowNumber = rowNumber + 1 + Number(extraRowCount ?? 0);
    nextColumnNumber = 1;
  }

  function startCell({ Index: index, MergeAcross: extraColumnCount }: Attributes): void {
    columnNumber = Number(index || nextColumnNumber);
    nextColumnNumber = columnNumber + 1 + Number(extraColumnCount ?? 0);
    isInCell = true;
  }

  function startData({ Type: type }: Attributes): void {
    data = { type, text: '' };
  }

  yield* parseXml(xml, {
    onOpenTag(name, getRawAttributes) {
      if (name === 'Cell') startCell(decodeAttributes(getRawAttributes()));
      else if (name === 'Data' && isInCell && !isInComment) startData(decodeAttributes(getRawAttributes()));
      else if (name === 'Row') startRow(decodeAttributes(getRawAttributes()));
      else if (name === 'Worksheet') startSheet(decodeAttributes(getRawAttributes()));
      else if (name === 'Comment') isInComment = true;
      else if (name === 'Date1904') isDate1904 = true;
    },
    onText(text) {
      if (data) data.text += text;
    },
    onCloseTag(name) {
      if (name === 'Row') rowNumber = NaN;
      if (name === 'Cell') isInCell = false;
      if (name === 'Comment') isInComment = false;
      if (name !== 'Data' || !data) return;
      builder.setCell(rowNumber, columnNumber, parseData(data.type, data.text.trim()));
      data = undefined;
    },
  });
  return builder.buildTable(isDate1904);
}
