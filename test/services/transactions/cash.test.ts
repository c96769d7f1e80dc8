import { recordRegisterCash } from '@/services/transactions/cashRows';
import { setTransactionClass } from '@/services/transactions/editTransaction';
import { getFilterTotals } from '@/services/transactions/listTransactions';
import { addManualEntry, removeManualEntry } from '@/services/transactions/manualEntries';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importRows } from '../../support/statements';
import { readTotalIncome, readTransaction, readTransactions } from '../../support/transactions';

const SALE = { externalId: 'sale', date: '2026-07-10', amountMinor: 1_000_00, description: 'Чек № 1' };
const REFUND = { ...SALE, externalId: 'refund', saleExternalId: 'sale', amountMinor: -300_00 };
const DEPOSIT = buildRow({ counterparty: '', description: 'Внесення готівкової виручки' });

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

const recordCash = (row) => recordRegisterCash(environment.dependencies, environment.profile.id, row);
const addCashIncome = (overrides = {}) =>
  addManualEntry(environment.dependencies, environment.profile.id, { ...SALE, klass: 'income', ...overrides });
const readDeposit = () => readTransaction(environment, 'внесення');

describe('the register’s cash', () => {
  it('counts a sale once, however often it is recorded', () => {
    recordCash(SALE);
    recordCash(SALE);

    expect(readTotalIncome(environment)).toBe(1_000_00);
  });

  it('takes the new number of a renumbered receipt', () => {
    recordCash(SALE);
    recordCash({ ...SALE, description: 'Чек № 77' });

    expect(readTransaction(environment, '№ 77').description).toBe('Чек № 77');
  });

  it.each([
    ['2026-09-30', 700_00],
    ['2026-10-01', 1_000_00],
  ])('leaves after a refund on %s an income of %i', (date, expectedMinor) => {
    recordCash(SALE);
    recordCash({ ...REFUND, date });

    expect(readTotalIncome(environment)).toBe(expectedMinor);
  });
});

describe('a deposit of cash revenue', () => {
  beforeEach(() => importRows(environment, [DEPOSIT]));

  it('is income for someone who records no cash', () => {
    expect(readDeposit()).toMatchObject({ klass: 'income', needsReview: false });
  });

  it('is not counted again when recorded cash covers it', () => {
    addCashIncome();

    expect(readDeposit()).toMatchObject({ klass: 'ownTransfer', reason: 'recordedCashDeposit', needsReview: true });
  });

  it.each([
    ['is smaller', { amountMinor: 999_00 }],
    ['came later', { date: '2026-07-16' }],
  ])('is income that needs review when the recorded cash %s', (_case, overrides) => {
    addCashIncome(overrides);

    expect(readDeposit()).toMatchObject({ klass: 'income', needsReview: true });
  });

  it('adds only what exceeds the recorded cash, also after it is confirmed', () => {
    addCashIncome({ amountMinor: 950_00 });

    setTransactionClass(environment.dependencies, readDeposit(), 'income');

    expect(getFilterTotals(environment.dependencies, environment.profile.id, {})).toMatchObject({
      taxableMinor: 1_000_00,
      coveredMinor: 950_00,
    });
  });

  it('counts in full when the user says that covered cash is new revenue', () => {
    addCashIncome();

    setTransactionClass(environment.dependencies, readDeposit(), 'income');

    expect(readTotalIncome(environment)).toBe(2_000_00);
  });

  it('still uses up the recorded cash after it is confirmed', async () => {
    addCashIncome();
    setTransactionClass(environment.dependencies, readDeposit(), 'ownTransfer');

    await importRows(environment, [{ ...DEPOSIT, date: '2026-08-01' }]);

    expect(readDeposit().klass).toBe('income');
  });

  it('is income again when the cash entry is deleted', () => {
    addCashIncome();

    removeManualEntry(environment.dependencies, readTransactions(environment, { isCash: true })[0]);

    expect(readDeposit()).toMatchObject({ klass: 'income', needsReview: false });
  });

  it('cannot be deleted as a manual entry', () => {
    expect(() => removeManualEntry(environment.dependencies, readDeposit())).toThrow('assertManualEntry');
  });
});

it.each([
  [false, false],
  [true, true],
])('with vatPayer=%s, gives cash income that states no VAT needsReview=%s', async (vatPayer, needsReview) => {
  environment = await createTestEnvironment({ vatPayer });

  addCashIncome();

  expect(readTransaction(environment)).toMatchObject({ klass: 'income', reason: 'cashEntry', needsReview });
});
