import { setTaxableAmount } from '@/services/transactions/editTransaction';
import { getFilterTotals } from '@/services/transactions/listTransactions';
import { listTransactionsByMonth } from '@/services/transactions/listTransactionsByMonth';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importRows } from '../../support/statements';
import { readTransaction, readTransactions } from '../../support/transactions';

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
  await importRows(environment, [
    buildRow({
      date: '2026-08-03',
      amountMinor: 987_00,
      counterparty: 'Банк',
      description: 'Еквайринг KAPTKOЮ İzmir, комісія 13 грн',
    }),
    buildRow({ date: '2026-08-02', amountMinor: -200_00, description: 'Повернення коштів' }),
    buildRow({ date: '2026-08-01', amountMinor: -50_00, description: 'Оренда кав’ярні, 50% знижки [*?]^' }),
    buildRow({
      counterparty: 'ЗРАЗОК I ПАРТНЕРИ',
      counterpartyTaxId: '99001016',
      amountMinor: 1_250_50,
      description: 'IНФОРМАЦIЙНI ПОСЛУГИ',
    }),
    buildRow(),
  ]);
});

it.each([
  ['Інформаційні', [1_250_50]],
  ['партнери і зразок', [1_250_50]],
  ['ОРЕНД', [-50_00]],
  ['1 250,5', [1_250_50]],
  ['99001016', [1_250_50]],
  ['−200,00', [-200_00]],
  ['„Зразок“', [1_250_50]],
  ['İzmir', [987_00]],
  ['%', [-50_00]],
  ['[*?]^', [-50_00]],
  ['о*а', []],
  ['о?енда', []],
  ["кав'ярні", [-50_00]],
  ['карткою', [987_00]],
  ["_' or 1=1", []],
])('finds for "%s" the amounts %j', (searchText, expected) => {
  expect(readTransactions(environment, { searchText }).map((row) => row.amountMinor)).toEqual(expected);
});

it('accepts a pasted page as a search', () => {
  expect(readTransactions(environment, { searchText: 'слово '.repeat(10_000) })).toEqual([]);
});

it('totals a whole month when the page ends inside it', () => {
  const { months, hasMore } = listTransactionsByMonth(environment.dependencies, environment.profile.id, {}, 1);

  expect(hasMore).toBe(true);
  expect(months).toMatchObject([{ totals: { startDate: '2026-08-01', taxableMinor: 800_00, expenseMinor: 50_00 } }]);
});

it('totals each kind of adjustment', () => {
  setTaxableAmount(environment.dependencies, readTransaction(environment, 'зразок'), 250_50);

  expect(getFilterTotals(environment.dependencies, environment.profile.id, { affectsIncome: true })).toMatchObject({
    rowCount: 4,
    taxableMinor: 2_050_50,
    feeMinor: 13_00,
    refundMinor: -200_00,
    manualChangeMinor: -1_000_00,
  });
});

it('lists no rows of another profile', () => {
  expect(readTransactions({ ...environment, profile: { id: 'other' } })).toEqual([]);
});

it('searches many rows in steps, and finds each match once', async () => {
  const fillerRows = Array.from({ length: 2100 }, (_, index) => buildRow({ amountMinor: index + 1 }));
  const rentRows = ['2026-07-01', '2026-06-30', '2025-01-05'].map((date) => buildRow({ date, description: 'Оренда' }));
  await importRows(environment, [...fillerRows, ...rentRows]);
  const listDates = ({ months }) => months.flatMap(({ rows }) => rows.map((row) => row.date));

  const result = listTransactionsByMonth(
    environment.dependencies,
    environment.profile.id,
    { searchText: 'оренда' },
    60,
  );
  const finalResult = result.continueSearch();

  expect(listDates(result)).toEqual(['2026-08-01', '2026-07-01']);
  expect(listDates(finalResult)).toEqual(['2026-08-01', '2026-07-01', '2026-06-30', '2025-01-05']);
  expect(finalResult.continueSearch).toBeUndefined();
});
