import { describeStatement, encodeLines, parseLines, readCells } from './support';

const HEADER = '<tr><th>Дата</th><th>Сума</th><th>Контрагент</th></tr>';
const ROW = '<tr><td>05.03.2026</td><td>1000,00</td><td>ТОВ «А»</td></tr>';

const describeHtml = (html) => describeStatement(parseLines([html]));

it.each([
  ['entities', `${HEADER}<tr><td>05.03.2026</td><td>1&#160;000,00</td><td>ТОВ &laquo;&#1040;&raquo;</td></tr>`],
  ['omitted end tags', '<TR><TH>Дата<TH>Сума<TH>Контрагент<TR><TD>05.03.2026<TD>1000,00<TD>ТОВ «А»'],
  ['markup in cells', `${HEADER}<tr>\n <td><p>05.03.2026</p></td>\n <td><b>1000</b>,00</td> <td>ТОВ<br>«А»</td> </tr>`],
  ['a nested table', `<tr><td><table>${HEADER}${ROW}</table></td></tr>`],
  [
    'merged header cells',
    `<tr><th rowspan=2>Дата<th colspan=2>Сума<th rowspan=2>Контрагент<tr><th>Дебет<th>Кредит
     <tr><td>05.03.2026<td>&nbsp;<td>1000,00<td>ТОВ «А»`,
  ],
])('reads a table with %s', (_name, rowsHtml) => {
  expect(describeHtml(`<table>${rowsHtml}</table>`)).toEqual(['2026-03-05 100000 UAH ТОВ «А»']);
});

it('takes the currency from a heading outside the table', () => {
  expect(describeHtml(`<h2>Виписка за рахунком у USD</h2><table>${HEADER}${ROW}</table>`)).toEqual([
    '2026-03-05 100000 USD ТОВ «А»',
  ]);
});

it('refuses a page that ends inside its second table', () => {
  expect(() => describeHtml(`<table>${HEADER}${ROW}</table><table>${HEADER}${ROW}`)).toThrow(
    expect.objectContaining({ code: 'imports.errors.corruptFile' }),
  );
});

it('reads every cell of a page that spans many chunks', () => {
  const rowIndexes = [...Array(20_000).keys()];
  const rows = rowIndexes.map((index) => `<tr><td title="a>b">&laquo;Ї&raquo; <b>${index}</b></td></tr>`);

  expect(readCells(encodeLines(['<table>', ...rows, '</table>']))).toEqual(rowIndexes.map((index) => [`«Ї» ${index}`]));
});
