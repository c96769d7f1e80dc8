import { encodeLines, matchImportError, readCells, readTableRows } from './support';

const CELL = '<Cell><Data ss:Type="Number">19.99</Data></Cell>';

const buildTextCell = (text) => `<Cell><Data ss:Type="String">${text}</Data></Cell>`;
const buildSheet = (rowsXml, name = 'Виписка') => `<Worksheet ss:Name="${name}"><Table>${rowsXml}</Table></Worksheet>`;
const buildFile = (...elements) => encodeLines(['<?xml version="1.0"?>', '<Workbook>', ...elements, '</Workbook>']);

it.each([
  ['a number', CELL, [19.99]],
  ['digits as text', '<Cell><Data ss:Type="String">0012</Data></Cell>', ['0012']],
  ['a date', '<Cell><Data ss:Type="DateTime">2026-03-31T23:30:00.000</Data></Cell>', ['2026-03-31T23:30:00']],
  ['twice-escaped characters', buildTextCell('Лук&amp;#39;янов&amp;#10;Іван'), ["Лук'янов\nІван"]],
  ['an XLSX escape', buildTextCell('а_x000D_&#10;б'), ['а\nб']],
  ['a boolean', '<Cell><Data ss:Type="Boolean">1</Data></Cell>', ['true']],
  ['an error', '<Cell><Data ss:Type="Error">#N/A</Data></Cell>', ['#ERROR']],
  ['rich text', '<Cell><ss:Data ss:Type="String">ТОВ <B>А&amp;Б</B></ss:Data></Cell>', ['ТОВ А&Б']],
  ['a cell with a comment', CELL.replace('</Cell>', '<Comment><ss:Data>5</ss:Data></Comment></Cell>'), [19.99]],
  ['a cell after an indexed one', `<Cell ss:Index="2"/>${CELL}`, ['', '', 19.99]],
  ['a cell after a merged one', `<Cell ss:MergeAcross="1"/>${CELL}`, ['', '', 19.99]],
])('reads %s', (_name, cellsXml, expected) => {
  expect(readCells(buildFile(buildSheet(`<Row>${cellsXml}</Row>`)))).toEqual([expected]);
});

it('numbers the rows within each sheet', () => {
  const bytes = buildFile(
    buildSheet(`<Row ss:Index="3" ss:Span="1"/><Row>${CELL}</Row>`, 'А'),
    buildSheet(`<Row>${CELL}</Row>`, 'Б'),
  );

  expect(readTableRows(bytes)).toMatchObject([
    { sheetName: 'А', rowNumber: 5 },
    { sheetName: 'Б', rowNumber: 1 },
  ]);
});

it.each(['А & Б', 'вага < 5 кг', 'a<b', '<без ПДВ>', 'ТОВ <<Альфа>>', '<a@example.com>', '<? <! </ <>', 'код = "5"'])(
  'keeps the unescaped text %s',
  (text) => {
    expect(readCells(buildFile(buildSheet(`<Row>${buildTextCell(text)}${CELL}</Row>`)))).toEqual([[text, 19.99]]);
  },
);

it.each(['Відділ', 'Data'])('reads a workbook with a property named %s wherever a chunk ends in it', (name) => {
  const properties = `<CustomDocumentProperties><${name} dt:dt="string">1</${name}></CustomDocumentProperties>`;
  const results = Array.from({ length: 150 }, (_, index) =>
    readCells(buildFile(' '.repeat(32_768 - index), properties, buildSheet(`<Row>${CELL}</Row>`))),
  );

  expect(results).toEqual(Array(150).fill([[19.99]]));
});

it.each(['\0', '\x1a', '1'])('ignores %j after the workbook', (padding) => {
  const bytes = Buffer.concat([buildFile(buildSheet(`<Row>${CELL}</Row>`)), Buffer.from(padding)]);

  expect(readCells(bytes)).toEqual([[19.99]]);
});

it.each([
  ['an unclosed CDATA section', buildTextCell('<![CDATA[А')],
  ['an unclosed attribute value', '<Cell ss:Index="3/>'],
  ['a cell between rows', `</Row>${CELL}<Row>`],
])('refuses %s', (_name, cellXml) => {
  expect(() => readCells(buildFile(buildSheet(`<Row>${cellXml}${CELL}</Row>`)))).toThrow(
    matchImportError('corruptFile'),
  );
});

it('refuses a workbook that ends after its first sheet', () => {
  const bytes = encodeLines(['<Workbook>', buildSheet(`<Row>${CELL}</Row>`)]);

  expect(() => readCells(bytes)).toThrow(matchImportError('corruptFile'));
});
