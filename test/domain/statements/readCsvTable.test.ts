import { encode } from 'iconv-lite';
import { parseStatementFile } from '@/domain/statements/parseStatementFile';

const PURPOSES = Array.from({ length: 3000 }, (_, index) => `Рахунок ${index};${'ї'.repeat(index % 7)}\nбез ПДВ`);

describe.each(['utf-8', 'utf-16', 'windows-1251'])('a long file in %s', (encoding) => {
  it.each(['\n', '\r\n', '\r'])('keeps every character and row across windows, with line ending %j', (lineEnding) => {
    const lines = ['Дата;Сума;Призначення платежу', ...PURPOSES.map((purpose) => `05.03.2026;1,00;"${purpose}"`)];

    const { rows, rowErrors } = parseStatementFile(encode([...lines, 'вчора;1,00;'].join(lineEnding), encoding));

    expect(rows.map((row) => row.description)).toEqual(PURPOSES.map((purpose) => purpose.replace('\n', ' ')));
    expect(rowErrors).toMatchObject([{ rowNumber: 3002, cause: 'invalidDate' }]);
  });
});

it('reads English text with a single non-ASCII character as UTF-8', () => {
  const englishLines = '2026-03-06,5,Payment for the consulting services and the development\n'.repeat(50);

  const { rows } = parseStatementFile(Buffer.from(`Date,Amount,Description\n2026-03-05,100,Müller\n${englishLines}`));

  expect(rows[0].description).toBe('Müller');
});
