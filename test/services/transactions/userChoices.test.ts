import { updateProfile } from '@/db/profiles';
import { insertReclassification } from '@/db/reclassifications';
import { FREELANCER } from '@/dev/demo/profiles';
import { updateProfileDetails } from '@/services/profiles/profiles';
import { saveTaxRegime } from '@/services/profiles/taxRegimes';
import { setCounterpartyClassRule, setCounterpartyPercent } from '@/services/transactions/counterpartyRules';
import { createRowPreparer } from '@/services/transactions/createRowPreparer';
import {
  resetTransactionClass,
  setExpenseCategory,
  setTaxableAmount,
  setTransactionClass,
} from '@/services/transactions/editTransaction';
import { resumeReclassifications } from '@/services/transactions/reclassifyProfile';
import { reviseTransaction } from '@/services/transactions/reviseTransaction';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importFixture, importRows } from '../../support/statements';
import { readTotalIncome, readTransaction, readTransactions } from '../../support/transactions';

let environment;
let dependencies;

beforeEach(async () => {
  environment = await createTestEnvironment();
  dependencies = environment.dependencies;
});

const readClasses = () => readTransactions(environment).map((row) => row.klass);

async function applyClassToCounterparty(klass, searchText = '') {
  setTransactionClass(dependencies, readTransaction(environment, searchText), klass);
  await setCounterpartyClassRule(dependencies, readTransaction(environment, searchText), true);
}

describe('a manual class', () => {
  beforeEach(async () => {
    await importRows(environment, [buildRow()]);
    setTransactionClass(dependencies, readTransaction(environment), 'loan');
  });

  it('survives a re-import', async () => {
    await importRows(environment, [buildRow()]);

    expect(readClasses()).toEqual(['loan']);
  });

  it('wins over a later rule for the counterparty', async () => {
    await importRows(environment, [buildRow({ date: '2026-08-01' })]);

    await applyClassToCounterparty('nonTaxable');

    expect(readClasses()).toEqual(['nonTaxable', 'loan']);
  });

  it('can be reset', () => {
    resetTransactionClass(dependencies, readTransaction(environment));

    expect(readTransaction(environment)).toMatchObject({ klass: 'income', taxableMinor: 1_000_00 });
  });

  it('must suit the direction of the row', () => {
    expect(() => setTransactionClass(dependencies, readTransaction(environment), 'expense')).toThrow(
      'klass=expense is not valid for a credit',
    );
  });
});

it.each([
  ['keeps', { description: 'Уточнено' }, 400_00],
  ['drops', { amountMinor: 900_00 }, 900_00],
])('%s a typed taxable amount when the bank revises %j', async (_result, revision, expectedMinor) => {
  await importRows(environment, [buildRow()]);
  const stored = readTransaction(environment);
  setTaxableAmount(dependencies, stored, 400_00);
  const prepareRow = await createRowPreparer(dependencies, stored.profileId, []);

  reviseTransaction(dependencies.database, stored.id, prepareRow(buildRow(revision), readTransaction(environment)));

  expect(readTransaction(environment).taxableMinor).toBe(expectedMinor);
});

describe('a counterparty rule', () => {
  it('classifies stored and future rows', async () => {
    await importRows(environment, [buildRow(), buildRow({ date: '2026-07-16' })]);

    await applyClassToCounterparty('loan');
    await importRows(environment, [buildRow({ date: '2026-08-01', amountMinor: -50_00 })]);

    expect(readClasses()).toEqual(['loan', 'loan', 'loan']);
  });

  it('never makes a debit income', async () => {
    await importRows(environment, [buildRow(), buildRow({ date: '2026-07-01', amountMinor: -50_00 })]);

    await applyClassToCounterparty('income');

    expect(readClasses()).toEqual(['income', 'expense']);
  });

  it('returns its rows to automatic classification when removed', async () => {
    await importRows(environment, [buildRow(), buildRow({ date: '2026-07-16' })]);
    await applyClassToCounterparty('loan');

    await setCounterpartyClassRule(dependencies, readTransaction(environment), false);

    expect(readClasses()).toEqual(['loan', 'income']);
  });

  it('does not count the hryvnias of a currency sale by the same bank', async () => {
    const counterparty = 'АТ Тест Банк';
    await importRows(environment, [
      buildRow({ counterparty }),
      buildRow({ counterparty, date: '2026-07-01', description: 'Продаж валюти' }),
    ]);

    await applyClassToCounterparty('income');

    expect(readClasses()).toEqual(['income', 'exchange']);
  });

  it('carries a chosen category', async () => {
    await importRows(environment, [buildRow({ amountMinor: -10_00 }), buildRow({ amountMinor: -20_00 })]);
    setExpenseCategory(dependencies, readTransaction(environment), 'rent');

    await setCounterpartyClassRule(dependencies, readTransaction(environment), true);

    expect(readTransactions(environment).map((row) => row.category)).toEqual(['rent', 'rent']);
  });

  it('adds a fee percentage to more settlements than one batch holds', async () => {
    await importRows(environment, Array(300).fill(buildRow({ counterparty: 'НоваПей', amountMinor: 1_990_00 })));

    await setCounterpartyPercent(dependencies, readTransaction(environment), 'feePercent', '0.5');

    expect(readTotalIncome(environment)).toBe(600_000_00);
    expect(readTransactions(environment, { needsReview: true })).toEqual([]);
  });

  it('takes out a VAT percentage', async () => {
    environment = await createTestEnvironment({ vatPayer: true });
    await importRows(environment, [buildRow({ amountMinor: 1_200_00 })]);

    await setCounterpartyPercent(environment.dependencies, readTransaction(environment), 'vatPercent', '20');

    expect(readTotalIncome(environment)).toBe(1_000_00);
  });
});

describe('stored rows', () => {
  it('follow a change of the owner’s name', async () => {
    await importRows(environment, [buildRow({ counterparty: 'Коваль Анна', description: '' })]);

    await updateProfileDetails(dependencies, environment.profile.id, { ...FREELANCER, name: 'Коваль Анна Іванівна' });

    expect(readClasses()).toEqual(['ownTransfer']);
  });

  it('lose their VAT only from the date of VAT registration', async () => {
    const receipt = { amountMinor: 1_200_00, description: 'Оплата, у т.ч. ПДВ 200 грн' };
    await importRows(environment, [buildRow({ ...receipt, date: '2026-06-30' }), buildRow(receipt)]);

    await saveTaxRegime(dependencies, environment.profile.id, { startDate: '2026-07-01', group: 3, vatPayer: true });

    expect(readTransactions(environment).map((row) => row.taxableMinor)).toEqual([1_000_00, 1_200_00]);
  });

  it('are reclassified at launch after an interrupted pass', async () => {
    await importRows(environment, [buildRow({ counterparty: 'Коваль Анна', description: '' })]);
    updateProfile(dependencies.database, environment.profile.id, { name: 'Коваль Анна Іванівна' });
    insertReclassification(dependencies.database, environment.profile.id);

    await resumeReclassifications(dependencies);

    expect(readClasses()).toEqual(['ownTransfer']);
  });

  it('become own transfers when their account is imported later', async () => {
    const iban = 'UA903220010000026009999000002';
    await importRows(environment, [buildRow({ counterparty: '', description: 'Переказ', counterpartyIban: iban })]);

    await importRows(environment, [buildRow({ date: '2026-05-01', accountIban: iban })]);

    expect(readTransaction(environment).reason).toBe('ownIban');
  });
});

it('counts a SWIFT receipt that passed the distribution account once', async () => {
  await importFixture(environment, 'privatbank-multi-account.xlsx');

  const foreignIncomes = readTransactions(environment, { klass: 'income' }).filter((row) => row.currency === 'USD');
  expect(foreignIncomes.map((row) => row.amountMinor)).toEqual([3_000_00]);
  expect(readTransaction(environment, 'гривні від продажу').taxableMinor).toBe(0);
});

it('keeps a foreign receipt under the owner’s name as income despite an own-transfer rule for that name', async () => {
  const counterparty = environment.profile.name;
  await importRows(environment, [
    buildRow({ counterparty, description: 'Поповнення', amountMinor: 500_00 }),
    buildRow({ counterparty, description: 'Виведення з Payoneer' }),
  ]);

  await applyClassToCounterparty('ownTransfer', 'поповнення');

  expect(readTotalIncome(environment)).toBe(1_000_00);
});
