import type { Task } from '../../task';
import type { ZipEntry } from '../zip/readZipDirectory';
import type { XmlHandler } from './parseXml';
import { parsePart } from './xlsxParts';

const ESCAPE_PATTERN = /_x([\da-f]{4})_/gi;

function decodeEscape(_escape: string, hexCode: string): string {
  return String.fromCharCode(Number.parseInt(hexCode, 16));
}

/** Turns an XLSX string into the text of a cell. */
export function decodeXlsxString(text: string): string {
  // Joining makes a new string. A substring can keep all the XML around it in memory.
  return ` ${text}`.replace(ESCAPE_PATTERN, decodeEscape).replaceAll('\r\n', '\n').trim();
}

/** Passes the joined runs of each `tagName` element to `onString`. A phonetic run is no part of the text. */
export function createStringHandler(tagName: 'si' | 'is', onString: (text: string) => void): Required<XmlHandler> {
  let runsText = '';
  let isInText = false;
  let isInPhoneticRun = false;

  return {
    onOpenTag(name) {
      if (name === 't') isInText = !isInPhoneticRun;
      else if (name === tagName) runsText = '';
      else if (name === 'rPh') isInPhoneticRun = true;
    },
    onText(text) {
      if (isInText) runsText += text;
    },
    onCloseTag(name) {
      if (name === 't') isInText = false;
      else if (name === tagName) onString(runsText);
      else if (name === 'rPh') isInPhoneticRun = false;
    },
  };
}

export function* readSharedStrings(part: ZipEntry): Task<string[]> {
  const strings: string[] = [];
  const handler = createStringHandler('si', (text) => strings.push(decodeXlsxString(text)));
  yield* parsePart(part, handler);
  return strings;
}
