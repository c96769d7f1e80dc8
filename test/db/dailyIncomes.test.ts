import fc from 'fast-check';
import { selectDailyIncomes } from '@/db/dailyIncomes';
import { groupBy, sortBy, sumBy } from '@/domain/collections';
import { deleteBankRows, findOrCreateBankSource, storeBankRows } from '@/services/imports/bankRows';
import { listImports, undoImport } from '@/services/imports/importHistory';
import { setTaxableAmount, setTransactionClass } from '@/services/transactions/editTransaction';
import { addManualEntry, removeManualEntry, updateManualEntry } from '@/services/transactions/manualEntries';
import { createTestEnvironment } from '../support/environment';
import { buildRow, importRows } from '../support/statements';
import { readTransactions } from '../support/transactions';

const accountIban = 'UA373052990000026009999000001';

function connectAccount({ dependencies, profile }) {
  const source = { id: 'bank', provider: 'privatbank', name: '', iban: accountIban, currency: 'UAH' };
  return findOrCreateBankSource(dependencies.database, { ...source, profileId: profile.id, createdAt: new Date(0) }).id;
}

function storePage(environment, page) {
  const sourceId = connectAccount(environment);
  return storeBankRows(environment.dependencies, { profileId: environment.profile.id, sourceId, rows: [], ...page });
}

function editLatestRow(environment, filter, editRow, ...editArguments) {
  const [row] = readTransactions(environment, filter);
  if (row) editRow(environment.dependencies, row, ...editArguments);
}

const WRITES = {
  importFile: (environment, rows) => importRows(environment, rows),
  async undoImport({ dependencies, profile }) {
    const oldestImport = listImports(dependencies, profile.id).at(-1);
    if (oldestImport) await undoImport(dependencies, profile.id, oldestImport.id);
  },
  storeBankPage: (environment, rows) => storePage(environment, { rows }),
  reverseBankRow: (environment, [row]) => storePage(environment, { removedExternalIds: [row.externalId] }),
  disconnectBank: (environment) => deleteBankRows(environment.dependencies.database, connectAccount(environment)),
  setClass: (environment) => editLatestRow(environment, {}, setTransactionClass, 'loan'),
  setTaxableAmount: (environment) => editLatestRow(environment, {}, setTaxableAmount, 7_00),
  addCash: ({ dependencies, profile }, [{ date }]) =>
    addManualEntry(dependencies, profile.id, { date, amountMinor: 50_00, description: '', klass: 'income' }),
  moveCash: (environment, [{ date }]) =>
    editLatestRow(environment, { isCash: true }, updateManualEntry, {
      date,
      amountMinor: 60_00,
      description: '',
      klass: 'income',
    }),
  removeCash: (environment) => editLatestRow(environment, { isCash: true }, removeManualEntry),
};

const rowArbitrary = fc
  .record({
    externalId: fc.constantFrom('A', 'B', 'C'),
    date: fc.constantFrom('2026-07-01', '2026-07-02', '2026-07-03'),
    amountMinor: fc.constantFrom(100_00, 300_00, -100_00),
  })
  .map((row) => buildRow({ ...row, accountIban, description: row.amountMinor < 0 ? 'Повернення коштів' : 'Оплата' }));
const writeArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(WRITES)),
  fc.array(rowArbitrary, { minLength: 1, maxLength: 4 }),
);

function sumRowsByDay(environment) {
  const rows = sortBy(readTransactions(environment), (row) => row.date);
  return [...groupBy(rows, (row) => row.date)]
    .map(([date, dayRows]) => ({ date, amountMinor: sumBy(dayRows, (row) => row.taxableMinor) }))
    .filter((day) => day.amountMinor !== 0);
}

it('equal the sums of the rows after any sequence of writes', async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 12, maxLength: 12 }), async (writes) => {
    const environment = await createTestEnvironment();
    for (const [name, rows] of writes) {
      await WRITES[name](environment, rows);

      expect(selectDailyIncomes(environment.dependencies.database, environment.profile.id)).toEqual(
        sumRowsByDay(environment),
      );
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
