import { sql } from 'drizzle-orm';
import { selectDailyIncomes } from '@/db/dailyIncomes';
import { i18n } from '@/locales/i18n';
import { getErrorMessage } from '@/utils/errorMessages';
import { ACCOUNT_IBAN, listAmounts } from '../services/imports/support';
import { createTestEnvironment, restartEnvironment } from '../support/environment';
import { interceptStatements } from '../support/interruptions';
import { buildRow, importRows } from '../support/statements';

const TABLE_NAMES = ['transactions', 'sources', 'imports', 'import_sources', 'import_duplicates'];
const STORED_ROWS = [1, 2, 3].map((amountMinor) => buildRow({ amountMinor }));
// Repeats the stored rows, names their account and adds a second one, so the import takes every kind of step.
const FILE_ROWS = Array.from({ length: 100 }, (_, index) =>
  buildRow({ amountMinor: index + 1, accountIban: index < 50 ? ACCOUNT_IBAN : 'UA533052990000026009999001001' }),
);
const FILE_AMOUNTS = FILE_ROWS.map((row) => row.amountMinor);

let environment;
let database;
let initialTables;

const readTables = () => [
  ...TABLE_NAMES.map((name) => database.values(sql`select * from ${sql.identifier(name)}`)),
  selectDailyIncomes(database, environment.profile.id),
];

/** Resolves to the import's error, or to undefined when it succeeds. */
const tryImport = () =>
  importRows(environment, FILE_ROWS).then(
    () => undefined,
    (error) => error,
  );

/** Runs an import in which the SQL statement at `failingIndex` throws, and with `isKilled` every later one too. */
async function tryFailingImport(failingIndex, isKilled) {
  let statementIndex = -1;
  const stopIntercepting = interceptStatements(database, (source) => {
    // SQLite rolls back the open transaction of a killed process.
    if (source === 'rollback') return;
    statementIndex += 1;
    if (statementIndex === failingIndex || (isKilled && statementIndex > failingIndex)) throw new Error('Stopped');
  });
  return tryImport().finally(stopIntercepting);
}

beforeEach(async () => {
  environment = await createTestEnvironment();
  database = environment.dependencies.database;
  await importRows(environment, STORED_ROWS);
  initialTables = readTables();
});

it('changes nothing when any one statement fails', async () => {
  let failingIndex = 0;
  for (; await tryFailingImport(failingIndex, false); failingIndex += 1) expect(readTables()).toEqual(initialTables);

  expect(failingIndex).toBeGreaterThan(20);
  expect(listAmounts(environment)).toEqual(FILE_AMOUNTS);
});

it('changes nothing when the app is killed at any statement', async () => {
  let failingIndex = 0;
  for (; await tryFailingImport(failingIndex, true); failingIndex += 1) {
    environment = await restartEnvironment(environment);
    expect(readTables()).toEqual(initialTables);
  }

  expect(failingIndex).toBeGreaterThan(20);
  expect(listAmounts(environment)).toEqual(FILE_AMOUNTS);
});

it('changes nothing and names the cause when the disk fills up at any page', async () => {
  const messages = new Set();
  for (let [[pageCount]] = database.values(sql`PRAGMA page_count`); ; pageCount += 1) {
    database.run(sql.raw(`PRAGMA max_page_count = ${pageCount}`));
    const error = await tryImport();
    if (!error) break;
    messages.add(getErrorMessage(i18n.t, error));
    expect(readTables()).toEqual(initialTables);
  }

  expect([...messages]).toEqual([i18n.t('common.errors.storageFull')]);
  expect(listAmounts(environment)).toEqual(FILE_AMOUNTS);
});
