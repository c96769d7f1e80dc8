import * as XLSX from 'xlsx';
import { parseStatementFile } from '@/domain/statements/parseStatementFile';
import { readTable } from '@/domain/statements/readTable';
import { completeTask } from '@/domain/task';
import { matchImportError, readCells, readTableRows } from './support';
import { buildRelationshipsXml, buildSheetXml, buildXlsx, SHEET_PATH } from './xlsxSupport';

const ROW = '<row><c><v>7</v></c></row>';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';

describe.each([
  ['surrounding spaces', '<t xml:space="preserve"> ТОВ </t>', 'ТОВ'],
  ['rich text runs', '<r><t>ТОВ </t></r>\n<r><rPr><b/></rPr><t>Приклад</t></r>', 'ТОВ Приклад'],
  ['a phonetic run', '<t>東京</t><rPh sb="0" eb="2"><t>トウキョウ</t></rPh>', '東京'],
  ['escapes', '<t>а_x000D_\nб_x0009_в</t>', 'а\nб\tв'],
  ['an escaped escape', '<t>_x005F_x0041_</t>', '_x0041_'],
  ['entities', '<t>&lt;&#1031;&#x1F600;&amp;amp;</t>', '<Ї😀&amp;'],
  ['CDATA', '<t>а<![CDATA[<б>&amp;]]></t>', 'а<б>&amp;'],
  ['an unescaped `<`', '<t>вага < 5 <без ПДВ></t>', 'вага < 5 <без ПДВ>'],
  ['no text', '', ''],
])('a string with %s', (_name, stringXml, expected) => {
  it('is read inline', () => {
    expect(readCells(buildXlsx(`<row><c t="inlineStr"><is>${stringXml}</is></c></row>`))).toEqual([[expected]]);
  });

  it('is read from the shared strings', () => {
    const parts = { 'xl/sharedStrings.xml': `<sst><si/><si><t>А</t></si><si>${stringXml}</si></sst>` };

    expect(readCells(buildXlsx('<row><c t="s"><v>2</v></c></row>', parts))).toEqual([[expected]]);
  });
});

describe('cells', () => {
  it.each([
    ['a number', '<c t="n"><v>-1.999E+1</v></c>', [-19.99]],
    ['a zero', '<c><v>0</v></c>', [0]],
    ['a number with a decimal comma', '<c><v>1,50</v></c>', ['1,50']],
    ['hexadecimal text as text', '<c><v>0x10</v></c>', ['0x10']],
    ['booleans', '<c t="b"><v>1</v></c><c t="b"><v>0</v></c>', ['true', 'false']],
    ['an error', '<c t="e"><v>#N/A</v></c>', ['#ERROR']],
    ['a cached number', '<c><f>1+2</f><v>3</v></c>', [3]],
    ['a cached string', '<c t="str"><f>A2</f><v>0012</v></c>', ['0012']],
    ['a twice-escaped string', '<c t="str"><v>ТОВ &amp;quot;А&amp;quot;</v></c>', ['ТОВ "А"']],
    ['a formula without a result', '<c><f>1+2</f><v/></c><c><v>7</v></c>', ['', 7]],
    ['an inline string that also has a value', '<c t="inlineStr"><v>А</v><is><t>А</t></is></c>', ['А']],
    ['a trailing cell with only a style', '<c><v>7</v></c><c r="XFD1" s="1"/>', [7]],
    ['a cell without an address after a gap', '<c r="C1"><v>1</v></c><c><v>2</v></c>', ['', '', 1, 2]],
    ['a two-letter column', '<c r="AB1"><v>1</v></c>', [...Array(27).fill(''), 1]],
    ['spaces around `=`', `<c r = "B1" t\n=\n'str'><v>a = "b"</v></c>`, ['', 'a = "b"']],
    ['cells out of order', '<c r="B1"><v>2</v></c><c r="A1"><v>1</v></c>', [1, 2]],
  ])('reads %s', (_name, cellsXml, expected) => {
    expect(readCells(buildXlsx(`<row>${cellsXml}</row>`))).toEqual([expected]);
  });

  it.each(['Z', '+00:00', '+03:00'])('keeps the day of an ISO date shortly before midnight in zone %s', (zone) => {
    const bytes = buildXlsx(`<row><c t="d"><v>2026-03-31T23:30:00.000${zone}</v></c><c><v>19.99</v></c></row>`);

    expect(parseStatementFile(bytes, { columns: { date: 0, amount: 1 } }).rows).toMatchObject([{ date: '2026-03-31' }]);
  });
});

describe('rows', () => {
  it('numbers a row without `r` after the previous one', () => {
    const rows = readTableRows(buildXlsx(`${ROW}<row r="5"/><row/>${ROW}`));

    expect(rows.map((row) => row.rowNumber)).toEqual([1, 7]);
  });

  it('keeps a row numbered 0', () => {
    expect(readCells(buildXlsx(`<row r="0"><c r="A0"><v>1</v></c></row>${ROW}`))).toEqual([[1], [7]]);
  });

  it('orders rows by their numbers', () => {
    expect(readCells(buildXlsx('<row r="2"><c><v>2</v></c></row><row r="1"><c><v>1</v></c></row>'))).toEqual([
      [1],
      [2],
    ]);
  });

  it('reads a row wherever a chunk ends in it', () => {
    const rowXml = '<row><c t="str"><f note="a>b"/><v>Ї&amp;😀<![CDATA[<]]></v></c><!-- < --><c><v>19.99</v></c></row>';
    const results = Array.from({ length: 200 }, (_, index) =>
      readCells(buildXlsx(' '.repeat(32_768 - index) + rowXml, {}, { level: 0 })),
    );

    expect(results).toEqual(Array(200).fill([['Ї&😀<', 19.99]]));
  });
});

describe('parts', () => {
  it.each([
    ['namespace prefixes', buildSheetXml(ROW).replace(/<(\/?)(?=\w)/g, '<$1x:')],
    ['a BOM', `\ufeff${buildSheetXml(ROW)}`],
    ['zero padding', `${buildSheetXml(ROW)}\0\0\0`],
    ['UTF-16 text', Buffer.from(`\ufeff${buildSheetXml(ROW)}`, 'utf16le')],
    ['a wrong dimension', `<worksheet><dimension ref="C5:D6"/><sheetData>${ROW}</sheetData></worksheet>`],
  ])('reads a sheet with %s', (_name, sheetXml) => {
    expect(readCells(buildXlsx('', { [SHEET_PATH]: sheetXml }))).toEqual([[7]]);
  });

  it.each([
    '/xl/worksheets/sheet1.xml',
    '../xl/./worksheets/sheet1.xml',
    'worksheets\\sheet1.xml',
    'Worksheets/Sheet1.XML',
  ])('finds the sheet at %s', (target) => {
    const parts = { [RELATIONSHIPS_PATH]: buildRelationshipsXml([['worksheet', target]]) };

    expect(readCells(buildXlsx(ROW, parts))).toEqual([[7]]);
  });

  it('finds an entry whose name has backslashes and capitals', () => {
    const parts = { 'xl\\SharedStrings.xml': '<sst><si><t>А</t></si></sst>' };

    expect(readCells(buildXlsx('<row><c t="s"><v>0</v></c></row>', parts))).toEqual([['А']]);
  });

  it.each([
    ['no relationships', ''],
    [
      'relationships to missing parts',
      buildRelationshipsXml([
        ['worksheet', SHEET_PATH],
        ['sharedStrings', 'absent.xml'],
      ]),
    ],
  ])('finds the parts by their conventional names in a workbook with %s', (_name, relationshipsXml) => {
    const parts = { [RELATIONSHIPS_PATH]: relationshipsXml, 'xl/sharedStrings.xml': '<sst><si><t>А</t></si></sst>' };

    expect(readCells(buildXlsx('<row><c t="s"><v>0</v></c></row>', parts))).toEqual([['А']]);
  });

  it('reads a workbook whose shared strings part is empty', () => {
    expect(readCells(buildXlsx(ROW, { 'xl/sharedStrings.xml': '' }))).toEqual([[7]]);
  });

  it('follows the relationships of strict OOXML', () => {
    const typeBaseUri = 'http://purl.oclc.org/ooxml/officeDocument/relationships';
    const parts = { '_rels/.rels': buildRelationshipsXml([['officeDocument', 'xl/workbook.xml']], typeBaseUri) };

    expect(readCells(buildXlsx(ROW, parts))).toEqual([[7]]);
  });

  it('reads the sheets in workbook order, past a chart sheet', () => {
    const bytes = buildXlsx(ROW, {
      'xl/workbook.xml': `<workbook><sheets>
        <sheet name="А&amp;Б" r:id="rId3"/><sheet name="Графік" r:id="rId2"/><sheet name="В" r:id="rId1"/>
      </sheets></workbook>`,
      [RELATIONSHIPS_PATH]: buildRelationshipsXml([
        ['worksheet', 'worksheets/sheet1.xml'],
        ['chartsheet', 'chart.xml'],
        ['worksheet', 'other.xml'],
      ]),
      'xl/chart.xml': '<chartsheet/>',
      'xl/other.xml': buildSheetXml('<row><c><v>1</v></c></row>'),
    });

    expect(readTableRows(bytes)).toEqual([
      { sheetName: 'А&Б', rowNumber: 1, cells: [1] },
      { sheetName: 'В', rowNumber: 1, cells: [7] },
    ]);
  });

  it('keeps date1904 despite the workbookPr of an extension', () => {
    const bytes = buildXlsx(ROW, {
      'xl/workbook.xml':
        '<workbook><workbookPr date1904="1"/><sheet r:id="rId1"/><extLst><x15:workbookPr/></extLst></workbook>',
    });

    expect(completeTask(readTable(bytes)).isDate1904).toBe(true);
  });

  it.each(['xlsb', 'ods'])('reads an archive in the %s format', (bookType) => {
    const workbook = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet([['Сума', 19.99]]));

    expect(readCells(XLSX.write(workbook, { type: 'buffer', bookType }))).toEqual([['Сума', 19.99]]);
  });
});

describe('refusals', () => {
  it.each([
    ['a sheet that ends after a row', '', { [SHEET_PATH]: `<worksheet><sheetData>${ROW}` }],
    ['an empty sheet part', '', { [SHEET_PATH]: '' }],
    ['an unclosed cell', '<row><c><v>1</v></row>', {}],
    ['a malformed attribute', '<row><c t=s><v>1</v></c></row>', {}],
    ['an unknown shared string', '<row><c t="s"><v>0</v></c></row>', {}],
    ['an invalid address', '<row><c r="1A"><v>1</v></c></row>', {}],
    ['two values at one address', '<row><c r="A1"><v>1</v></c></row><row><c r="A1"><v>2</v></c></row>', {}],
    ['a missing sheet', ROW, { 'xl/workbook.xml': '<workbook><sheet r:id="rId1"/><sheet r:id="rId3"/></workbook>' }],
    ['a sheet listed twice', ROW, { 'xl/workbook.xml': `<workbook>${'<sheet r:id="rId1"/>'.repeat(2)}</workbook>` }],
    ['a document without sheets', ROW, { 'xl/workbook.xml': '<document/>' }],
  ])('refuses %s', (_name, rowsXml, parts) => {
    expect(() => readCells(buildXlsx(rowsXml, parts))).toThrow(matchImportError('corruptFile'));
  });

  it('refuses too many rows before it reads the rest', () => {
    expect(() => readCells(buildXlsx(`${ROW.repeat(251_000)}</c>`))).toThrow(matchImportError('tooManyRows'));
  });

  it('refuses rows whose gaps would fill the memory', () => {
    const rows = Array.from({ length: 2000 }, (_, index) => `<row><c r="XFD${index + 1}"><v>1</v></c></row>`);

    expect(() => readCells(buildXlsx(rows.join('')))).toThrow(matchImportError('workbookTooLarge'));
  });
});
