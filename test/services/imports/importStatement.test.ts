import { sql } from 'drizzle-orm';
import { transactions } from '@/db/schema/transactions';
import { insertSource } from '@/db/sources';
import { isVisibleTransaction } from '@/db/visibleTransactions';
import { sumBy } from '@/domain/collections';
import { countRowsRemovedByUndo, listImports, undoImport } from '@/services/imports/importHistory';
import { listStatementSources, NEW_ACCOUNT } from '@/services/imports/planImport';
import { getDailyIncomes } from '@/services/profiles/profileFacts';
import { createTestEnvironment, restartEnvironment } from '../../support/environment';
import { buildRow, importFixture, importRows } from '../../support/statements';
import { ACCOUNT_IBAN, listAmounts, listCoveredRanges, listVisibleRows } from './support';

const MANY_ROWS = Array.from({ length: 2500 }, (_, index) => buildRow({ amountMinor: index + 1 }));

let environment;
beforeEach(async () => {
  environment = await createTestEnvironment();
});

const listSources = () => listStatementSources(environment.dependencies, environment.profile.id);
const undoImportOf = ({ importId }) => undoImport(environment.dependencies, environment.profile.id, importId);

describe('storing', () => {
  it('gives the basic file an income of 200,000 UAH', async () => {
    await importFixture(environment, 'basic-20-rows.csv');

    expect(sumBy(getDailyIncomes(environment.dependencies, environment.profile.id), (day) => day.amountMinor)).toBe(
      200_000_00,
    );
  });

  it('keeps text and leading zeros unchanged', async () => {
    const row = buildRow({
      counterparty: `'); drop table transactions; -- "\\ 🙂`,
      description: '[1]',
      counterpartyTaxId: '00032129',
    });

    await importRows(environment, [row]);

    expect(listVisibleRows(environment)).toMatchObject([row]);
  });

  it('creates one account per IBAN of a file', async () => {
    await importFixture(environment, 'privatbank-multi-account.xlsx');

    expect(listSources().map(({ name }) => name)).toEqual(['USD ••0005', 'USD ••0004', 'UAH ••0001']);
  });

  it('keeps the order and the values of rows across batches', async () => {
    await importRows(environment, MANY_ROWS);

    const storedRows = environment.dependencies.database.select().from(transactions).orderBy(transactions.id).all();
    expect(storedRows.map((row) => row.amountMinor)).toEqual(MANY_ROWS.map((row) => row.amountMinor));
  });

  it('recognises an own account that is added while the rows are written', async () => {
    const addAccount = () =>
      insertSource(environment.dependencies.database, { ...listSources()[0], id: 'added', iban: ACCOUNT_IBAN });
    const row = buildRow({ counterparty: '', description: 'Переказ', counterpartyIban: ACCOUNT_IBAN });

    await importRows(environment, [row], { onProgress: addAccount });

    expect(listVisibleRows(environment)).toMatchObject([{ reason: 'ownIban' }]);
  });

  it('covers the period of a statement with no operations', async () => {
    await importRows(environment, [], { coverage: { startDate: '2026-07-01', endDate: '2026-09-30' } });

    expect(listCoveredRanges(environment)).toEqual([['2026-07-01', '2026-09-30']]);
  });
});

describe('duplicates', () => {
  it('counts two identical payments of one day', async () => {
    expect(await importFixture(environment, 'identical-rows.csv')).toMatchObject({ newCount: 4, duplicateCount: 0 });
  });

  it('adds only the further occurrences of an overlapping file', async () => {
    await importFixture(environment, 'identical-rows.csv');

    expect(await importFixture(environment, 'identical-rows-overlap.csv')).toMatchObject({
      newCount: 2,
      duplicateCount: 3,
    });
  });

  it.each([
    ['date', { date: '2026-07-16' }],
    ['amount', { amountMinor: 1_000_01 }],
    ['currency', { currency: 'USD' }],
    ['counterparty', { counterparty: 'ТОВ Інше' }],
  ])('adds a row with another %s', async (_field, override) => {
    await importRows(environment, [buildRow()]);

    expect(await importRows(environment, [buildRow(override)])).toMatchObject({ newCount: 1 });
  });

  it('ignores quotes, letter case and Latin look-alikes in a name', async () => {
    await importRows(environment, [buildRow({ counterparty: 'ТОВ «Зразок і Партнери»' })]);

    expect(await importRows(environment, [buildRow({ counterparty: 'ТОВ "ЗРАЗОК I ПАРТНЕРИ"' })])).toMatchObject({
      newCount: 0,
    });
  });

  it('recognises a differently spelled counterparty by its tax ID', async () => {
    await importRows(environment, [buildRow({ counterpartyTaxId: '99000011' })]);

    const summary = await importRows(environment, [
      buildRow({ counterparty: 'Приклад, товариство', counterpartyTaxId: '99000011' }),
    ]);

    expect(summary.newCount).toBe(0);
  });

  it('keeps equal payments to two Treasury accounts, which share a tax ID', async () => {
    const buildPayment = (counterparty, counterpartyIban) =>
      buildRow({ amountMinor: -1_000_00, counterparty, counterpartyIban, counterpartyTaxId: '99000001' });
    await importRows(environment, [buildPayment('ГУК/11011700', 'UA008999980313000137000099001')]);

    const summary = await importRows(environment, [buildPayment('ГУК/18050400', 'UA008999980314000699000099001')]);

    expect(summary.newCount).toBe(1);
  });

  it('keeps equal rows of two named accounts', async () => {
    await importRows(environment, [buildRow({ accountIban: ACCOUNT_IBAN })]);

    expect(await importRows(environment, [buildRow({ accountIban: 'UA103003460000026009999000007' })])).toMatchObject({
      newCount: 1,
    });
  });

  it('keeps an equal row that the user assigns to a new account', async () => {
    await importRows(environment, [buildRow()]);

    expect(await importRows(environment, [buildRow()], { accountChoice: NEW_ACCOUNT })).toMatchObject({ newCount: 1 });
  });

  it.each([
    ['first', ACCOUNT_IBAN, undefined],
    ['second', undefined, ACCOUNT_IBAN],
  ])('recognises one account in two files when only the %s names its IBAN', async (_order, firstIban, secondIban) => {
    await importRows(environment, [buildRow({ accountIban: firstIban })]);
    await importRows(environment, [buildRow({ accountIban: secondIban })]);

    expect(listAmounts(environment)).toEqual([1_000_00]);
    expect(listSources()).toMatchObject([{ iban: ACCOUNT_IBAN }]);
  });

  it('adds nothing for a file that repeats both an unnamed and a named account', async () => {
    const [julyRow, augustRow] = [buildRow({ amountMinor: 1 }), buildRow({ amountMinor: 2, date: '2026-08-15' })];
    await importRows(environment, [julyRow]);
    await importRows(environment, [{ ...augustRow, accountIban: ACCOUNT_IBAN }]);

    await importRows(environment, [julyRow, augustRow]);

    expect(listAmounts(environment)).toEqual([1, 2]);
  });

  it('stores one copy when two imports start together', async () => {
    await Promise.all([importRows(environment, MANY_ROWS), importRows(environment, MANY_ROWS)]);

    expect(listAmounts(environment)).toHaveLength(2500);
  });
});

describe('all or nothing', () => {
  it('reports progress while no row is visible', async () => {
    const steps = [];

    await importRows(environment, MANY_ROWS, {
      onProgress: (fraction) => steps.push([fraction, listAmounts(environment).length]),
    });

    expect(steps).toEqual([
      [0.8, 0],
      [1, 0],
    ]);
  });

  it('reports progress while it stores only duplicates', async () => {
    await importRows(environment, MANY_ROWS);
    const fractions = [];

    await importRows(environment, MANY_ROWS, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([0.8, 1]);
  });

  it('leaves nothing when it is cancelled', async () => {
    const controller = new AbortController();

    const result = importRows(environment, MANY_ROWS, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: 'imports.errors.cancelled' });
    expect([listAmounts(environment), listSources(), listCoveredRanges(environment)]).toEqual([[], [], []]);
  });

  it('keeps only earlier rows when a batch fails', async () => {
    await importRows(environment, [buildRow()]);
    environment.dependencies.database.run(
      sql`create trigger fail_insert before insert on transactions when new.amount_minor = 2400 begin select raise(abort, 'failed'); end`,
    );

    await expect(importRows(environment, [buildRow(), ...MANY_ROWS])).rejects.toThrow();

    expect(listAmounts(environment)).toEqual([1_000_00]);
  });

  it('deletes an interrupted import at start-up', async () => {
    await new Promise((resolve) => {
      environment.clock.sleep = () => new Promise(() => {});
      void importRows(environment, MANY_ROWS, { onProgress: resolve });
    });

    const { dependencies } = await restartEnvironment(environment);

    expect(dependencies.database.select().from(transactions).all()).toEqual([]);
  });

  it('hides pending rows without leaving the covering index', () => {
    const plan = environment.dependencies.database.values(
      sql`explain query plan select date, sum(taxable_minor) from transactions where ${isVisibleTransaction('id')} group by date`,
    );

    expect(plan[0][3]).toContain('USING COVERING INDEX transactions_totals');
  });
});

describe('undo', () => {
  it('removes the rows, the coverage and the account', async () => {
    await undoImportOf(await importFixture(environment, 'basic-20-rows.csv'));

    expect([listAmounts(environment), listSources(), listCoveredRanges(environment)]).toEqual([[], [], []]);
    expect(listImports(environment.dependencies, environment.profile.id)).toEqual([]);
  });

  it('keeps the rows that another import also supplied', async () => {
    const firstImport = await importFixture(environment, 'identical-rows.csv');
    await importFixture(environment, 'identical-rows-overlap.csv');
    expect(countRowsRemovedByUndo(environment.dependencies, firstImport.importId)).toBe(1);

    await undoImportOf(firstImport);

    expect(listAmounts(environment)).toEqual([500_00, 500_00, 500_00, -350_00, 500_00]);
  });

  it('removes a shared row with its last import', async () => {
    const firstImport = await importRows(environment, [buildRow()]);
    const secondImport = await importRows(environment, [buildRow()]);

    await undoImportOf(firstImport);
    await undoImportOf(secondImport);

    expect(listAmounts(environment)).toEqual([]);
  });
});
