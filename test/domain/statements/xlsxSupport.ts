import { zipSync } from 'fflate';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const TYPE_BASE_URI = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Each of `relationships` is `[type, target]`. Their ids are `rId1`, `rId2` and so on. */
export function buildRelationshipsXml(relationships, typeBaseUri = TYPE_BASE_URI) {
  const elements = relationships.map(
    ([type, target], index) => `<Relationship Id="rId${index + 1}" Type="${typeBaseUri}/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

export function buildSheetXml(rowsXml) {
  return `<?xml version="1.0"?>\n<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
}

/** The parts of a workbook with one sheet, as bytes by path. `overrides` replaces or adds parts. */
export function buildParts(rowsXml, overrides = {}) {
  const parts = {
    '_rels/.rels': buildRelationshipsXml([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': '<workbook><sheets><sheet name="Виписка" r:id="rId1"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': buildRelationshipsXml([
      ['worksheet', 'worksheets/sheet1.xml'],
      ['sharedStrings', 'sharedStrings.xml'],
    ]),
    [SHEET_PATH]: buildSheetXml(rowsXml),
    ...overrides,
  };
  return Object.fromEntries(Object.entries(parts).map(([path, content]) => [path, Buffer.from(content)]));
}

export function buildXlsx(rowsXml, overrides = {}, zipOptions = {}) {
  return Buffer.from(zipSync(buildParts(rowsXml, overrides), zipOptions));
}
