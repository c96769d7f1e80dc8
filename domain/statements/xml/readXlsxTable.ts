import { sumBy } from '../../collections';
import { scaleProgress, type Task } from '../../task';
import type { Table } from '../types';
import type { ZipEntry } from '../zip/readZipDirectory';
import { createTableBuilder } from './createTableBuilder';
import { readXlsxSheet } from './readXlsxSheet';
import { readXlsxWorkbook } from './readXlsxWorkbook';
import { readSharedStrings } from './xlsxStrings';

/**
 * Returns undefined for an archive in another format. The cells are kept, since unpacking and parsing the XML takes
 * several times as long as a preview.
 */
export function* readXlsxTable(entries: ZipEntry[]): Task<Table | undefined> {
  const workbook = yield* scaleProgress(readXlsxWorkbook(entries), 0, 0);
  if (!workbook) return undefined;
  const { sheets, sharedStringsPart, isDate1904 } = workbook;
  const parts = [sharedStringsPart, ...sheets.map((sheet) => sheet.part)];
  const totalByteCount = sumBy(parts, (part) => part?.unpackedByteCount ?? 0);
  let readByteCount = 0;

  function trackPart<Result>(part: ZipEntry, task: Task<Result>): Task<Result> {
    const startFraction = readByteCount / totalByteCount;
    readByteCount += part.unpackedByteCount;
    return scaleProgress(task, startFraction, readByteCount / totalByteCount);
  }

  const strings = sharedStringsPart ? yield* trackPart(sharedStringsPart, readSharedStrings(sharedStringsPart)) : [];
  const builder = createTableBuilder();
  for (const { name, part } of sheets) {
    builder.startSheet(name);
    yield* trackPart(part, readXlsxSheet(part, strings, builder));
  }
  return builder.buildTable(isDate1904);
}
