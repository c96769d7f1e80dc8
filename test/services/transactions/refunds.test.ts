import fc from 'fast-check';
import { undoImport } from '@/services/imports/importHistory';
import { setTaxableAmount, setTransactionClass } from '@/services/transactions/editTransaction';
import { reclassifyProfile } from '@/services/transactions/reclassifyProfile';
import { createTestEnvironment } from '../../support/environment';
import { buildRow, importRows } from '../../support/statements';
import { readTotalIncome, readTransaction, readTransactions } from '../../support/transactions';

const buildRefund = (overrides = {}) =>
  buildRow({ date: '2026-08-10', amountMinor: -1_000_00, description: 'Повернення коштів', ...overrides });

async function createEnvironment(rows, profileOptions = {}) {
  const environment = await createTestEnvironment(profileOptions);
  await importRows(environment, rows);
  return environment;
}

describe('a refund to a client', () => {
  it('reduces income in the quarter of its receipt', async () => {
    expect(readTotalIncome(await createEnvironment([buildRow(), buildRefund({ amountMinor: -400_00 })]))).toBe(600_00);
  });

  it('still reduces income between the batches of a reclassification', async () => {
    const expenses = Array.from({ length: 300 }, (_, index) => buildRow({ amountMinor: -index - 1 }));
    const environment = await createEnvironment([buildRow(), buildRefund({ amountMinor: -400_00 }), ...expenses]);

    const reclassification = reclassifyProfile(environment.dependencies, environment.profile.id);

    expect(readTotalIncome(environment)).toBe(600_00);
    await reclassification;
  });

  it('asks for a corrective declaration in a later quarter', async () => {
    const environment = await createEnvironment([buildRow(), buildRefund({ date: '2026-10-01' })]);

    expect(readTransaction(environment)).toMatchObject({
      taxableMinor: 0,
      amountIssue: 'refundOfEarlierPeriod',
      needsReview: true,
    });
  });

  it('reduces income all year in group 2', async () => {
    expect(
      readTotalIncome(await createEnvironment([buildRow(), buildRefund({ date: '2026-10-01' })], { group: 2 })),
    ).toBe(0);
  });

  it('deducts only the part received in its own quarter', async () => {
    const environment = await createEnvironment([
      buildRow({ date: '2026-06-30' }),
      buildRow(),
      buildRefund({ amountMinor: -2_000_00 }),
    ]);

    expect(readTransaction(environment)).toMatchObject({
      taxableMinor: -1_000_00,
      amountIssue: 'refundOfEarlierPeriod',
    });
  });

  it.each([
    ['another client', { counterparty: 'ТОВ Зразок' }],
    ['more than was received', { amountMinor: -1_000_01 }],
    ['a later receipt', { date: '2026-07-14' }],
  ])('deducts nothing for %s', async (_case, overrides) => {
    const environment = await createEnvironment([buildRow(), buildRefund(overrides)]);

    expect(readTransaction(environment, 'повернення')).toMatchObject({
      taxableMinor: 0,
      amountIssue: 'refundUnmatched',
    });
  });

  it('deducts a receipt only once', async () => {
    expect(
      readTotalIncome(await createEnvironment([buildRow(), buildRefund(), buildRefund({ date: '2026-08-11' })])),
    ).toBe(0);
  });

  it('matches another spelling of the client’s name', async () => {
    expect(readTotalIncome(await createEnvironment([buildRow(), buildRefund({ counterparty: '"ПРИКЛАД" ТОВ' })]))).toBe(
      0,
    );
  });

  it('uses the exchange rate of its receipt', async () => {
    const environment = await createEnvironment([
      buildRow({ date: '2026-03-06', amountMinor: 100_00, currency: 'USD' }),
      buildRefund({ date: '2026-03-09', amountMinor: -100_00, currency: 'USD' }),
    ]);

    expect(readTransaction(environment).taxableMinor).toBe(-4_380_69);
  });

  it('leaves out the VAT of its receipt', async () => {
    const receipt = buildRow({ amountMinor: 1_200_00, description: 'Оплата, у т.ч. ПДВ 200 грн' });

    expect(
      readTotalIncome(await createEnvironment([receipt, buildRefund({ amountMinor: -600_00 })], { vatPayer: true })),
    ).toBe(500_00);
  });

  it('stops reducing income when its receipt is no longer income', async () => {
    const environment = await createEnvironment([buildRow(), buildRefund()]);

    setTransactionClass(environment.dependencies, readTransaction(environment, 'оплата'), 'loan');

    expect(readTransaction(environment).taxableMinor).toBe(0);
  });

  it('deducts the amount that the user typed', async () => {
    const environment = await createEnvironment([buildRow(), buildRefund({ counterparty: 'Коваль Анна' })]);

    setTaxableAmount(environment.dependencies, readTransaction(environment), 300_00);

    expect(readTotalIncome(environment)).toBe(700_00);
  });
});

describe('a credit that reverses a debit', () => {
  const debit = buildRow({ date: '2026-06-20', amountMinor: -1_000_00 });
  const credit = buildRow({ description: '' });

  it('is matched when the debit is imported later', async () => {
    const environment = await createEnvironment([credit]);

    await importRows(environment, [debit]);

    expect(readTransaction(environment)).toMatchObject({ klass: 'refund', reason: 'matchingDebit' });
  });

  it('is income again when the import of the debit is undone', async () => {
    const environment = await createEnvironment([credit]);
    const { importId } = await importRows(environment, [debit]);

    await undoImport(environment.dependencies, environment.profile.id, importId);

    expect(readTransaction(environment)).toMatchObject({ klass: 'income', matchedTransactionId: null });
  });

  it('uses the debit only once', async () => {
    expect(readTotalIncome(await createEnvironment([debit, credit, credit]))).toBe(1_000_00);
  });
});

it('gives the same classes and amounts whatever the order of imports', async () => {
  const rows = [
    buildRow({ date: '2026-06-10' }),
    buildRow({ date: '2026-06-20', amountMinor: -500_00 }),
    buildRow({ date: '2026-07-02', amountMinor: 500_00, description: '' }),
    buildRow({ date: '2026-07-15', amountMinor: 700_00 }),
    buildRefund({ date: '2026-08-01', amountMinor: -300_00 }),
    buildRefund({ date: '2026-09-01' }),
  ];

  const property = fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: rows.length }), async (shuffledRows) => {
    const environment = await createTestEnvironment();
    for (const row of shuffledRows) await importRows(environment, [row]);

    expect(readTransactions(environment).map((row) => row.taxableMinor)).toEqual([0, -300_00, 700_00, 0, 0, 1_000_00]);
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

it.each([
  ['a returned payment', 'Оплата за матеріали', '2026-07-01', ['Оплата за послуги', 'Переказ коштів']],
  ['a refund', 'Повернення коштів', '2026-07-09', ['За товар, у т.ч. ПДВ 200.00 грн', 'За послуги, без ПДВ']],
])(
  'matches %s to the same one of two equal credits whatever their order',
  async (_name, description, date, purposes) => {
    const debit = buildRow({ date, amountMinor: -1_200_00, description });
    const credits = purposes.map((purpose) =>
      buildRow({ date: '2026-07-06', amountMinor: 1_200_00, description: purpose }),
    );

    const environment = await createEnvironment([debit, ...credits], { vatPayer: true });
    const reversedEnvironment = await createEnvironment([debit, ...credits].reverse(), { vatPayer: true });

    expect(readTotalIncome(reversedEnvironment)).toBe(readTotalIncome(environment));
  },
);
