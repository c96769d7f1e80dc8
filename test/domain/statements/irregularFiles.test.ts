import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { parseStatementFile } from '@/domain/statements/parseStatementFile';
import { readFixture } from '../../support/environment';
import { buildWorkbook, describeStatement, encodeLines, parseLines } from './support';

const HEADER = 'Дата;Сума;Контрагент';
const COLUMNS = { date: 0, amount: 1, counterparty: 2 };
const GOOD_LINE = '05.03.2026;100,00;ТОВ Приклад';
const GOOD_ROW = '2026-03-05 10000 UAH ТОВ Приклад';

const describeLines = (lines, columnMapping = undefined) => describeStatement(parseLines(lines, columnMapping));

describe('unreadable rows', () => {
  it.each([
    ['06.03.2026;12,34,5;ТОВ Інше', 'invalidAmount'],
    ['06.03.2026;;ТОВ Інше', 'invalidAmount'],
    ['31.02.2026;5,00;ТОВ Інше', 'invalidDate'],
    [';5,00;ТОВ Інше', 'invalidDate'],
    ['вчора;5,00;ТОВ Інше', 'invalidDate'],
    [';5,00;', 'invalidDate'],
    ['06.03.2026;5,00;Разом', 'possibleTotal'],
    [';5,00;Total Energies', 'invalidDate'],
    ['06.03.2026,5.00,ТОВ Інше', 'invalidAmount'],
  ])('reports "%s" with its row number', (line, cause) => {
    expect(describeLines([HEADER, GOOD_LINE, '', line])).toEqual([GOOD_ROW, `row 4: ${cause}`]);
  });

  it.each([
    ['Дата;Дебет;Кредит', '05.03.2026;1,00;2,00', 'twoAmounts'],
    ['Дата;Сума;Дебет/кредит', '05.03.2026;1,00;інше', 'unknownDirection'],
    ['Дата;Сума;Статус', '05.03.2026;1,00;Відхилено', 'notPosted'],
    ['Дата,Сума,Контрагент', '05.03.2026,25000,50,ТОВ Приклад', 'extraCells'],
    ['Дата;Сума;Валюта', '05.03.2026;1,00;949', 'unknownCurrency'],
  ])('under "%s" reports "%s"', (header, line, cause) => {
    expect(describeLines([header, line])).toEqual([`row 2: ${cause}`]);
  });

  it('does not take an unsigned amount of an unknown type for a credit', () => {
    expect(describeLines([`${HEADER};Тип`, `${GOOD_LINE};Надходження`, '06.03.2026;2,00;Б;Оплата'])).toEqual([
      GOOD_ROW,
      'row 3: unknownDirection',
    ]);
  });

  it('reports a bad row that starts like a title', () => {
    expect(
      describeLines(['Призначення;Дата;Сума', 'Рахунок 7;05.03.2026;1,00', 'Рахунок 8;31.02.2026;2,00']),
    ).toContain('row 3: invalidDate');
  });

  it('reports the rows of a second table with other columns', () => {
    expect(describeLines([HEADER, GOOD_LINE, 'Дата;Залишок;Сума', '06.03.2026;900,00;5,00'])).toEqual([
      GOOD_ROW,
      'row 4: otherTable',
    ]);
  });
});

describe('rows that are no operation', () => {
  it('does not take a summary block for the table', () => {
    const lines = ['Дата виписки;Сума надходжень', '31.03.2026;100,00', HEADER, GOOD_LINE];

    expect(describeLines(lines)).toEqual([GOOD_ROW, 'row 2: otherTable']);
  });

  it.each([
    'Разом;100,00;',
    'Кількість операцій:;1;',
    ';100,00;Усього за період',
    ';100,00;',
    '31.03.2026;900,00;Вихідний залишок',
    '31.03.2026;900,00;Залишок на кінець періоду',
    '31.03.2026;100,00;Разом',
    '06.03.2026',
    'Сформовано 01.04.2026',
    HEADER,
  ])('skips "%s"', (line) => {
    expect(describeLines([HEADER, GOOD_LINE, line])).toEqual([GOOD_ROW]);
  });

  it('skips a carried-over balance', () => {
    expect(describeLines([`${HEADER};Призначення`, '01.03.2026;900,00;Тестенко;#ПЕРЕНЕСЕННЯ ЗАЛИШКУ'])).toEqual([]);
  });

  it.each(['Разом ТОВ', 'Залишок за договором 5', 'Залишок по рахунку № 12', 'Total for invoice 7'])(
    'keeps a payment described as "%s"',
    (text) => {
      expect(describeLines(['Дата;Сума;Опис', `05.03.2026;1,00;${text}`])).toEqual([`2026-03-05 100 UAH ${text}`]);
    },
  );
});

describe('ambiguity', () => {
  it('does not guess the order of day and month', () => {
    expect(describeLines([HEADER, '01/02/2026;1,00;А'])).toEqual(['row 2: ambiguousDate']);
  });

  it('takes the order of day and month from the mapping', () => {
    expect(describeLines([HEADER, '01/02/2026;1,00;А'], { columns: COLUMNS, dateOrder: 'monthFirst' })).toEqual([
      '2026-01-02 100 UAH А',
    ]);
  });

  it('prefers the order that another row proves', () => {
    const lines = [HEADER, '01/02/2026;1,00;А', '25/02/2026;1,00;Б'];

    expect(parseLines(lines, { columns: COLUMNS, dateOrder: 'monthFirst' }).rows[0].date).toBe('2026-02-01');
  });

  it('does not guess the value of 1.500', () => {
    expect(describeLines([HEADER, '05.03.2026;1.500;А'])).toEqual(['row 2: ambiguousAmount']);
  });

  it('reads 1.500 by the decimal separator of another row', () => {
    expect(parseLines([HEADER, '05.03.2026;1.500;А', GOOD_LINE]).rows[0].amountMinor).toBe(1_500_00);
  });

  it('does not guess the account currency when every operation was converted', () => {
    expect(
      describeLines([
        'Дата;Сума в валюті рахунку;Сума в валюті операції;Валюта операції',
        '05.03.2026;-100.00;-4380.00;UAH',
      ]),
    ).toEqual(['row 2: unknownCurrency']);
  });
});

describe('currency', () => {
  it('comes from the amount cell', () => {
    expect(describeLines([HEADER, '05.03.2026;$100.00;А'])).toEqual(['2026-03-05 10000 USD А']);
  });

  it('follows the title of each section', () => {
    const lines = [
      'Рахунок UA373052990000026009999000001 UAH',
      HEADER,
      GOOD_LINE,
      'Рахунок UA533052990000026009999000004, валюта 840',
      HEADER,
      GOOD_LINE,
    ];

    expect(parseLines(lines).rows).toMatchObject([
      { currency: 'UAH', accountIban: 'UA373052990000026009999000001' },
      { currency: 'USD', accountIban: 'UA533052990000026009999000004' },
    ]);
  });

  it('is not taken from an equivalent in hryvnias', () => {
    const lines = ['Дата;Дебет, грн;Кредит, грн;Дебет;Кредит;Валюта', '05.03.2026;;4380,00;;100,00;USD'];

    expect(describeLines(lines)).toEqual(['2026-03-05 10000 USD ']);
  });

  it('follows the mapping over the file', () => {
    expect(parseLines([HEADER, '05.03.2026;$1.00;А'], { columns: COLUMNS, currency: 'CAD' }).rows[0].currency).toBe(
      'CAD',
    );
  });
});

describe('quotes', () => {
  it.each(['"Приклад" ТОВ', '"Приклад ТОВ'])('loses no row after the cell %s', (name) => {
    const { rows } = parseLines([HEADER, `05.03.2026;1,00;${name}`, GOOD_LINE, '07.03.2026;3,00;ТОВ "Інше"']);

    expect(rows.map((row) => row.counterparty)).toEqual([name, 'ТОВ Приклад', 'ТОВ "Інше"']);
  });

  it('loses no row between two stray quotes that pair up', () => {
    expect(
      parseLines([HEADER, '04.03.2026;1,00;"Приклад', GOOD_LINE, '07.03.2026;3,00;Монітор 24"']).rows,
    ).toHaveLength(3);
  });

  it('reads every quoted cell of a long file', () => {
    const texts = fc
      .sample(fc.string({ unit: fc.constantFrom('ї', ';', '"', '\n', ' '), maxLength: 30 }), { seed: 1, numRuns: 8000 })
      .map((text) => `А${text}Я`);
    const csv = Papa.unparse(
      texts.map((text) => ['05.03.2026', '1,00', text]),
      { delimiter: ';' },
    );

    expect(parseLines([HEADER, csv]).rows.map((row) => row.counterparty)).toEqual(
      texts.map((text) => text.replace(/\n+/g, ' ')),
    );
  });
});

describe('workbooks', () => {
  const headerCells = HEADER.split(';');

  it('reads every sheet and names the one with a bad row', () => {
    const bytes = buildWorkbook({
      Довідка: [['Виписка']],
      Березень: [headerCells, [46086, 100, 'А']],
      Квітень: [headerCells, [46117, 'сто', 'Б']],
    });

    expect(parseStatementFile(bytes)).toMatchObject({
      rows: [{ date: '2026-03-05' }],
      rowErrors: [{ sheetName: 'Квітень', rowNumber: 2, text: 'сто' }],
    });
  });

  it('counts dates from 1904 where the workbook does', () => {
    const bytes = buildWorkbook({ Виписка: [headerCells, [44624, 100, 'ТОВ Приклад']] }, { date1904: true });

    expect(describeStatement(parseStatementFile(bytes))).toEqual([GOOD_ROW]);
  });
});

describe('refusals', () => {
  function buildOversizedArchive() {
    const bytes = Buffer.from(zipSync({ 'sheet.xml': new Uint8Array(1) }, { level: 0 }));
    bytes.writeUInt32LE(2 ** 30, bytes.indexOf('PK\x01\x02') + 24);
    return bytes;
  }

  it.each([
    ['a PDF', 'pdfFile', () => encodeLines(['%PDF-1.7'])],
    ['an empty file', 'emptyFile', () => new Uint8Array()],
    ['an image', 'unsupportedFile', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['a letter', 'noTable', () => encodeLines(['Доброго дня!', 'Надсилаємо виписку.'])],
    ['a truncated XLSX', 'corruptFile', () => readFixture('statements/titles-and-totals.xlsx').slice(0, 2000)],
    ['a truncated XLS', 'corruptFile', () => readFixture('statements/privatbank-biff8.xls').slice(0, 2000)],
    ['too many rows', 'tooManyRows', () => encodeLines([HEADER, `${GOOD_LINE}\n`.repeat(251_000)])],
    ['a workbook over 10 MB', 'workbookTooLarge', () => Buffer.alloc(11 * 2 ** 20, 'PK\x03\x04')],
    ['a workbook that unpacks to 1 GB', 'workbookTooLarge', buildOversizedArchive],
  ])('refuses %s', (_name, code, buildBytes) => {
    expect(() => parseStatementFile(buildBytes())).toThrow(expect.objectContaining({ code: `imports.errors.${code}` }));
  });
});
