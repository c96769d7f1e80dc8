import { openStatement } from '@/domain/statements/openStatement';
import { parseStatement } from '@/domain/statements/parseStatement';
import { completeTask } from '@/domain/task';
import { describeStatement, encodeLines, parseLines } from './support';

const openLines = (lines) => completeTask(openStatement(encodeLines(lines)));

it('pauses during a search of the whole table for the date order', () => {
  const statement = openLines(['Дата;Сума', ...Array(1000).fill('01/02/2026;1,00')]);
  const rows = [...statement.table.readRows()];
  let readCount = 0;
  statement.table.readRows = function* () {
    for (const row of rows) {
      readCount += 1;
      yield row;
    }
  };

  parseStatement(statement, { columns: statement.detectedColumns }).next();

  expect(readCount).toBeLessThan(200);
});

it('returns each row once when later rows need two scans', () => {
  const lines = ['Дата;Сума;Контрагент', '25/02/2026;1,00;А', '01/02/2026;2,00;Б', '26/02/2026;1.500;В'];

  expect(describeStatement(parseLines(lines))).toEqual([
    '2026-02-25 100 UAH А',
    '2026-02-01 200 UAH Б',
    '2026-02-26 150000 UAH В',
  ]);
});

it('does not apply the date order of one column to another', () => {
  const statement = openLines(['Дата;Сума;Інше', '01/02/2026;1,00;01/02/2026', '25/02/2026;1,00;02/25/2026']);
  const readFirstDate = (date) =>
    completeTask(parseStatement(statement, { columns: { date, amount: 1 } })).rows[0].date;

  expect([readFirstDate(0), readFirstDate(2)]).toEqual(['2026-02-01', '2026-01-02']);
});
