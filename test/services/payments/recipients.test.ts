import { TEST_RECIPIENTS } from '@/dev/payments/taxPaymentRows';
import { getRecipient } from '@/services/payments/recipients';
import { storeCabinetAccounts } from '@/services/payments/storeCabinetAccounts';
import { createTestEnvironment } from '../../support/environment';
import { buildPaymentRow, ESV_Q3 } from '../../support/payments';
import { importFixture, importRows } from '../../support/statements';

const CABINET_ACCOUNT = { ...TEST_RECIPIENTS.esv, kind: 'esv' };

it('learns an account from the last payment of its tax', async () => {
  const environment = await createTestEnvironment();

  await importFixture(environment, 'privatbank-cp1251.csv');

  expect(getRecipient(environment.dependencies, environment.profile.id, 'singleTax')).toMatchObject({
    iban: 'UA118999980314999999999000001',
    recipientCode: '99000502',
    origin: 'statement',
    date: '2026-05-15',
    status: 'ready',
  });
});

it('learns nothing from a payment that was returned', async () => {
  const environment = await createTestEnvironment();
  const payment = buildPaymentRow(environment, ESV_Q3, '2026-10-05');

  await importRows(environment, [payment, { ...payment, date: '2026-10-06', amountMinor: 5_707_02 }]);

  expect(getRecipient(environment.dependencies, environment.profile.id, 'esv')).toBeUndefined();
});

it.each([
  ['one valid account', [CABINET_ACCOUNT], 'cabinet'],
  ['an invalid account', [{ ...CABINET_ACCOUNT, recipientCode: '0' }], undefined],
  [
    'two accounts of one tax',
    [CABINET_ACCOUNT, { ...CABINET_ACCOUNT, iban: TEST_RECIPIENTS.military.iban }],
    undefined,
  ],
])('stores from the cabinet only an unambiguous account, given %s', async (_name, accounts, expectedOrigin) => {
  const { dependencies, profile } = await createTestEnvironment();

  storeCabinetAccounts(dependencies.database, profile.id, accounts, '2026-10-12');

  expect(getRecipient(dependencies, profile.id, 'esv')?.origin).toBe(expectedOrigin);
});
