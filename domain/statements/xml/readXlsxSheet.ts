import { memoize } from '../../memoize';
import type { Task } from '../../task';
import { createCorruptFileError } from '../createCorruptFileError';
import { ERROR_CELL, type Cell } from '../types';
import type { ZipEntry } from '../zip/readZipDirectory';
import { isTrueValue, parseDateValue, parseNumberValue } from './cellValues';
import type { TableBuilder } from './createTableBuilder';
import { decodeEntities, type Attributes } from './parseXml';
import { parsePart } from './xlsxParts';
import { createStringHandler, decodeXlsxString } from './xlsxStrings';

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** `AB12` is column 28 of row 12. */
function parseAddress(address: string): { rowNumber: number; columnNumber: number } {
  let columnNumber = 0;
  let index = 0;
  for (; index < address.length; index += 1) {
    const letterIndex = address.charCodeAt(index) - FIRST_LETTER_CODE;
    if (letterIndex < 0 || letterIndex >= LETTER_COUNT) break;
    columnNumber = columnNumber * LETTER_COUNT + letterIndex + 1;
  }
  return { rowNumber: Number(address.slice(index)), columnNumber };
}

/** Reads the text of a `v` element, which for a formula is its cached result. */
function parseValue(type: string | undefined, text: string, sharedStrings: string[]): Cell {
  switch (type) {
    case 's': {
      const sharedString: string | undefined = sharedStrings[Number(text)];
      if (sharedString !== undefined) return sharedString;
      throw createCorruptFileError(`parseValue: index=${Number(text)} is outside ${sharedStrings.length} strings`);
    }
    case 'b':
      return String(isTrueValue(text));
    case 'd':
      return parseDateValue(text);
    case 'e':
      return ERROR_CELL;
    default:
      return parseNumberValue(text);
  }
}

/** Adds the cells of the sheet in `part` to `builder`. */
export function readXlsxSheet(part: ZipEntry, sharedStrings: string[], builder: TableBuilder): Task {
  // Equal cells then share one string in memory.
  const decodeString = memoize(decodeXlsxString);
  let address = { rowNumber: 0, columnNumber: 0 };
  let type: string | undefined;
  let valueText = '';
  let inlineText: string | undefined;
  let isInValue = false;
  const inlineHandler = createStringHandler('is', (text) => (inlineText = text));

  function startRow({ r: rowNumberText }: Attributes): void {
    address = { rowNumber: rowNumberText ? Number(rowNumberText) : address.rowNumber + 1, columnNumber: 0 };
  }

  function startCell(attributes: Attributes): void {
    if (attributes.r) address = parseAddress(attributes.r);
    else address.columnNumber += 1;
    type = attributes.t;
    valueText = '';
    inlineText = undefined;
  }

  /** Undefined for a cell that has only a style, or a formula without a cached result. */
  function readCell(): Cell | undefined {
    if (type === 'inlineStr' || inlineText) return decodeString(inlineText ?? valueText);
    // Stored rows have a twice-escaped `&amp;quot;` decoded, and another spelling would not match them as a duplicate.
    if (type === 'str') return decodeString(decodeEntities(valueText));
    const text = valueText.trim();
    return text === '' ? undefined : parseValue(type, text, sharedStrings);
  }

  function endCell(): void {
    const cell = readCell();
    if (cell !== undefined) builder.setCell(address.rowNumber, address.columnNumber, cell);
  }

  return parsePart(part, {
    onOpenTag(name, getRawAttributes) {
      if (name === 'c') startCell(getRawAttributes());
      else if (name === 'v') isInValue = true;
      else if (name === 'row') startRow(getRawAttributes());
      else inlineHandler.onOpenTag(name, getRawAttributes);
    },
    onText(text) {
      if (isInValue) valueText += text;
      else inlineHandler.onText(text);
    },
    onCloseTag(name) {
      if (name === 'c') endCell();
      else if (name === 'v') isInValue = false;
      else inlineHandler.onCloseTag(name);
    },
  });
}
