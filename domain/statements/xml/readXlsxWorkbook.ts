import type { Task } from '../../task';
import { createCorruptFileError } from '../createCorruptFileError';
import type { ZipEntry } from '../zip/readZipDirectory';
import { isTrueValue } from './cellValues';
import { decodeAttributes } from './parseXml';
import { createPartFinder, parsePart, readRelationships } from './xlsxParts';

interface XlsxWorkbook {
  /** In the order of their tabs. */
  sheets: { name?: string; part: ZipEntry }[];
  sharedStringsPart?: ZipEntry;
  isDate1904: boolean;
}

/**
 * Finds the parts that hold the cells, by their relationships or else by their conventional names. Returns undefined
 * for an archive in another format.
 */
export function* readXlsxWorkbook(entries: ZipEntry[]): Task<XlsxWorkbook | undefined> {
  const packageRelationships = yield* readRelationships(entries, '');
  const workbookPart = packageRelationships.find(({ type }) => type === 'officeDocument')?.part;
  if (!workbookPart || !/\.xml$/i.test(workbookPart.name)) return undefined;

  const relationships = yield* readRelationships(entries, workbookPart.name);
  const findPart = createPartFinder(entries, workbookPart.name);
  const sheets: XlsxWorkbook['sheets'] = [];
  let isDate1904 = false;
  yield* parsePart(workbookPart, {
    onOpenTag(tagName, getRawAttributes) {
      // An extension list can hold a second `workbookPr`, which has no `date1904`.
      if (tagName === 'workbookPr') isDate1904 ||= isTrueValue(getRawAttributes().date1904 ?? '');
      if (tagName !== 'sheet') return;
      const { name, id } = decodeAttributes(getRawAttributes());
      const part =
        relationships.find((relationship) => relationship.id === id)?.part ??
        findPart(`worksheets/sheet${sheets.length + 1}.xml`);
      if (!part || sheets.some((sheet) => sheet.part === part))
        throw createCorruptFileError(`readXlsxWorkbook: the sheet with id=${id} has no part of its own`);
      sheets.push({ name, part });
    },
  });
  if (sheets.length === 0) throw createCorruptFileError(`readXlsxWorkbook: name=${workbookPart.name} lists no sheet`);
  const sharedStringsPart =
    relationships.find(({ type }) => type === 'sharedStrings')?.part ?? findPart('sharedStrings.xml');
  return { sheets, sharedStringsPart, isDate1904 };
}
