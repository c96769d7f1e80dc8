import { updateTransaction } from '@/db/transactions';
import { deleteBankRows, findOrCreateBankSource, storeBankRows } from '@/services/imports/bankRows';
import { undoImport } from '@/services/imports/importHistory';
import { listStatementSources } from '@/services/imports/planImport';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importRows } from '../../support/statements';
import { ACCOUNT_IBAN, listAmounts, listCoveredRanges, listVisibleRows } from './support';

let environment;
beforeEach(async () => {
  environment = await createTestEnvironment();
});

const buildBankRow = (overrides = {}) => buildRow({ externalId: 'A', accountIban: ACCOUNT_IBAN, ...overrides });
const buildFileRow = (overrides = {}) => buildRow({ counterparty: 'Приклад', accountIban: ACCOUNT_IBAN, ...overrides });

function connectAccount() {
  return findOrCreateBankSource(environment.dependencies.database, {
    id: 'bank-account',
    profileId: environment.profile.id,
    provider: 'privatbank',
    name: 'ПриватБанк',
    iban: ACCOUNT_IBAN,
    currency: 'UAH',
    createdAt: new Date(0),
  }).id;
}

function storePage(rows, options = {}, sourceId = connectAccount()) {
  return storeBankRows(environment.dependencies, { profileId: environment.profile.id, sourceId, rows, ...options });
}

function markLastRowAsLoan() {
  updateTransaction(environment.dependencies.database, listVisibleRows(environment).at(-1).id, {
    klass: 'loan',
    klassManual: true,
  });
}

it('adds nothing when a page comes again', async () => {
  await storePage([buildBankRow(), buildBankRow({ externalId: 'B' })]);

  expect(await storePage([buildBankRow(), buildBankRow({ externalId: 'B' })])).toEqual({ newCount: 0 });
  expect(listAmounts(environment)).toEqual([1_000_00, 1_000_00]);
});

it('updates a hold that settles at another amount and keeps its manual class', async () => {
  await storePage([buildBankRow({ amountMinor: -500_00 })]);
  markLastRowAsLoan();

  await storePage([buildBankRow({ amountMinor: -480_00 })]);

  expect(listVisibleRows(environment)).toMatchObject([{ amountUahMinor: -480_00, klass: 'loan' }]);
});

it('removes a reversed row', async () => {
  await storePage([buildBankRow()]);

  await storePage([], { removedExternalIds: ['A'] });

  expect(listAmounts(environment)).toEqual([]);
});

it('merges adjoining covered ranges and keeps a gap', async () => {
  await storePage([], { coveredRange: { startDate: '2026-09-01', endDate: '2026-09-30' } });
  await storePage([], { coveredRange: { startDate: '2026-08-01', endDate: '2026-08-31' } });
  await storePage([], { coveredRange: { startDate: '2026-07-01', endDate: '2026-07-30' } });

  expect(listCoveredRanges(environment)).toEqual([
    ['2026-08-01', '2026-09-30'],
    ['2026-07-01', '2026-07-30'],
  ]);
});

describe.each([
  ['names the IBAN', ACCOUNT_IBAN],
  ['names no IBAN', undefined],
])('a file that %s and spells counterparties its own way', (_case, accountIban) => {
  const amounts = [100_00, 100_00, 300_00];
  const bankRows = amounts.map((amountMinor, index) => buildBankRow({ amountMinor, externalId: `row-${index}` }));
  const fileRows = amounts.map((amountMinor) => buildFileRow({ amountMinor, accountIban }));

  it('adds no second copy after the bank', async () => {
    await storePage(bankRows);
    await importRows(environment, fileRows);

    expect(listAmounts(environment)).toEqual(amounts);
  });

  it('gets no second copy from the bank or from being imported again', async () => {
    await importRows(environment, fileRows);
    await storePage(bankRows);
    await importRows(environment, fileRows);

    expect(listAmounts(environment)).toEqual(amounts);
  });
});

it('keeps a row of an unnamed account that only shares its date and amount with a bank row', async () => {
  await importRows(environment, [buildRow({ counterparty: 'ТОВ Інше' })]);

  expect(await storePage([buildBankRow()])).toEqual({ newCount: 1 });
});

it('keeps the manual class of a file row that the bank also supplies', async () => {
  await importRows(environment, [buildFileRow()]);
  markLastRowAsLoan();

  await storePage([buildBankRow()]);

  expect(listVisibleRows(environment)).toMatchObject([{ klass: 'loan', taxableMinor: 0 }]);
});

it('merges a settled hold with the file row of the settled amount', async () => {
  await storePage([buildBankRow({ amountMinor: -500_00 })]);
  await importRows(environment, [buildFileRow({ amountMinor: -480_00 })]);
  markLastRowAsLoan();

  await storePage([buildBankRow({ amountMinor: -480_00 })]);

  expect(listVisibleRows(environment)).toMatchObject([{ amountMinor: -480_00, klass: 'loan', externalId: 'A' }]);
});

it('keeps a row that the bank also supplied when its import is undone', async () => {
  const { importId } = await importRows(environment, [buildFileRow(), buildFileRow({ amountMinor: 5_00 })]);
  await storePage([buildBankRow()]);

  await undoImport(environment.dependencies, environment.profile.id, importId);

  expect(listAmounts(environment)).toEqual([1_000_00]);
});

it('keeps a row that a file also supplied when the rows of the bank are deleted', async () => {
  await storePage([buildBankRow(), buildBankRow({ externalId: 'B', amountMinor: 5_00 })]);
  await importRows(environment, [buildFileRow()]);

  deleteBankRows(environment.dependencies.database, connectAccount());

  expect(listAmounts(environment)).toEqual([1_000_00]);
});

it('drops a page that arrives after its account was deleted', async () => {
  const sourceId = connectAccount();
  deleteBankRows(environment.dependencies.database, sourceId);

  await storePage([buildBankRow()], {}, sourceId);

  expect(listStatementSources(environment.dependencies, environment.profile.id)).toEqual([]);
});

describe('a credit that reverses a debit of another page', () => {
  const debit = buildBankRow({ externalId: 'B', date: '2026-07-10', amountMinor: -1_000_00, description: 'Рахунок 5' });
  const getCreditClass = () => listVisibleRows(environment).find((row) => row.amountMinor > 0).klass;

  beforeEach(async () => {
    await storePage([buildBankRow({ description: 'Рахунок 5' })]);
    await storePage([debit]);
  });

  it('becomes a refund', () => {
    expect(getCreditClass()).toBe('refund');
  });

  it('is income again when the bank revises the debit', async () => {
    await storePage([{ ...debit, amountMinor: -900_00 }]);

    expect(getCreditClass()).toBe('income');
  });

  it('is income again when the bank removes the debit', async () => {
    await storePage([], { removedExternalIds: ['B'] });

    expect(getCreditClass()).toBe('income');
  });
});

it('revises a row that passed to a file when its bank is connected again', async () => {
  await storePage([buildBankRow()]);
  await importRows(environment, [buildFileRow()]);
  deleteBankRows(environment.dependencies.database, connectAccount());

  await storePage([buildBankRow({ date: '2026-07-17', amountMinor: 1_012_00 })]);

  expect(listAmounts(environment)).toEqual([1_012_00]);
});

describe('a sale and a loan of one date, amount and counterparty', () => {
  const [sale, loan] = ['Оплата за послуги', 'Поворотна фінансова допомога'].map((description) =>
    buildFileRow({ description }),
  );
  const listClasses = () => listVisibleRows(environment).map(({ description, klass }) => [description, klass]);

  it('keep a manual class when the bank lists them in another order', async () => {
    await importRows(environment, [sale, loan]);
    markLastRowAsLoan();

    await storePage(
      [loan, sale].map(({ description }) =>
        buildBankRow({ externalId: description, description: `Від: Приклад. ${description}` }),
      ),
    );

    expect(listClasses()).toEqual([
      ['Від: Приклад. Оплата за послуги', 'income'],
      ['Від: Приклад. Поворотна фінансова допомога', 'loan'],
    ]);
  });

  it('are both stored when an earlier file had only the loan', async () => {
    await importRows(environment, [loan]);

    await importRows(environment, [sale, loan]);

    expect(listClasses()).toEqual([
      ['Поворотна фінансова допомога', 'loan'],
      ['Оплата за послуги', 'income'],
    ]);
  });
});
