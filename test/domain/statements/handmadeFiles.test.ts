import { openStatement } from '@/domain/statements/openStatement';
import { completeTask } from '@/domain/task';
import { describeStatement, encodeLines, parseLines } from './support';

const listAmounts = (lines) => parseLines(lines).rows.map((row) => row.amountMinor);

describe('an amount split over columns', () => {
  it.each(['Дохід готівка;Дохід безготівка;Всього дохід', 'Сума готівкою;Сума карткою;Разом', 'Готівка;Картка;Всього'])(
    'is read from the total under "%s"',
    (headers) => {
      expect(listAmounts([`Дата;${headers}`, '05.03.2026;1500;2000;3500', '06.03.2026;;900;900'])).toEqual([
        3_500_00, 900_00,
      ]);
    },
  );

  it.each(['Повернення;Всього', 'Сума повернутих коштів;Скоригована сума доходу'])(
    'is net of refunds under "%s"',
    (headers) => {
      const lines = [
        `Дата;Дохід готівка;Дохід безготівка;${headers}`,
        '05.03.2026;1500;2000;300;3200',
        '06.03.2026;;900;;900',
      ];

      expect(listAmounts(lines)).toEqual([3_200_00, 900_00]);
    },
  );

  it('is not reduced by a fee', () => {
    expect(listAmounts(['Дата;Сума;Комісія;Разом', '05.03.2026;1000;-15;985'])).toEqual([1_000_00]);
  });

  it('needs a check by the user when no column holds the total', () => {
    const bytes = encodeLines(['Дата;Дохід готівка;Дохід безготівка', '05.03.2026;1500;2000']);

    expect(completeTask(openStatement(bytes)).isDetectedByContents).toBe(true);
  });
});

it.each([
  ['Рух коштів по рахунку 26001234567 (USD)', 'USD'],
  ['Виписка по рахунку UA373052990000026009999000001 (840)', 'USD'],
  ['Рахунок 26001234567.978', 'EUR'],
  ['Оплата за рахунком № 26 на 100 USD', 'UAH'],
])('reads the rows under the title "%s" in %s', (title, currency) => {
  expect(parseLines([title, 'Дата;Сума', '05.03.2026;100']).rows).toMatchObject([{ currency }]);
});

it('joins a purpose that is wrapped over several rows', () => {
  const { rows } = parseLines([
    'Дата;Сума;Призначення',
    '05.03.2026;100;Надання',
    ';;поворотної',
    ';;допомоги',
    'Підпис',
  ]);

  expect(rows).toMatchObject([{ description: 'Надання поворотної допомоги' }]);
});

it('reads cells that an apostrophe marks as text', () => {
  expect(listAmounts(['Дата;Сума', "'05.03.2026;'-100,00"])).toEqual([-100_00]);
});

it('reports a row whose date and amount are both unreadable', () => {
  expect(describeStatement(parseLines(['Дата;Сума;Контрагент', 'пн 5 бер;5 тис;Коваль']))).toEqual([
    'row 2: invalidDate',
  ]);
});

it('reports an operation whose cells have shifted', () => {
  const { rowErrors } = parseLines([
    '№;Дата;Час;Сума;Валюта;Призначення;ЄДРПОУ;Контрагент;Референс',
    '1;03.02.2026;10:15;100.00;UAH;Оплата;99000011;ТОВ Приклад;A1',
    '204.02.2026;10:15;200.00;UAH;Оплата;99000011;ТОВ Приклад;A2',
  ]);

  expect(rowErrors).toMatchObject([{ rowNumber: 3 }]);
});

it('reports two operations that have lost the line break between them', () => {
  const { rowErrors } = parseLines([
    'Дата;Сума;Призначення',
    '02.02.2026;50.00;Оплата',
    '03.02.2026;100.00;Оплата;04.02.2026;200.00;Оплата',
  ]);

  expect(rowErrors).toMatchObject([{ rowNumber: 3, cause: 'extraCells' }]);
});

it('refuses an HTML table with an unclosed attribute quote', () => {
  const lines = [
    '<table><tr><td>Дата</td><td>Сума</td></tr>',
    '<tr><td class="date>02.02.2026</td><td>50.00</td></tr>',
    '<tr><td class="date">03.02.2026</td><td>100.00</td></tr></table>',
  ];

  expect(() => parseLines(lines)).toThrow(expect.objectContaining({ code: 'imports.errors.corruptFile' }));
});

it('reports two operations in one row of an HTML table', () => {
  const { rowErrors } = parseLines([
    '<table><tr><td>Дата</td><td>Сума</td></tr>',
    '<tr><td>02.02.2026</td><td>50.00</td><td>03.02.2026</td><td>100.00</td></tr></table>',
  ]);

  expect(rowErrors).toMatchObject([{ cause: 'extraCells' }]);
});
