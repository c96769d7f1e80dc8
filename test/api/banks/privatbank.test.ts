import { createReply } from '@/dev/replies';
import { buildOperations, createBankEnvironment, openSession, SEPTEMBER } from '../../support/banks';

const IBAN = 'UA373052990000026009999000001';
const UAH_ACCOUNT = { accountId: IBAN, iban: IBAN, currency: 'UAH' };

let environment;
let bank;

beforeEach(async () => {
  environment = await createBankEnvironment('privatbank');
  bank = environment.bank;
});

const fetchPage = (range = SEPTEMBER) => openSession(environment).fetchTransactions(UAH_ACCOUNT, range);

it('lists each account and currency once', async () => {
  const { accounts } = await openSession(environment).fetchAccounts('');

  expect(accounts.map(({ iban, currency }) => `${iban.slice(-14)} ${currency}`)).toEqual([
    '26009999000001 UAH',
    '26009999000001 USD',
    '26039999007001 USD',
  ]);
});

describe('rows', () => {
  it('reads a debit at its value date, with the budget code', async () => {
    bank.addOperation({
      id: '1',
      date: '2026-09-10',
      amountMinor: -1_234_56,
      counterparty: { name: 'ГУК', taxId: '99000011', iban: '26009999000101' },
      purpose: '101 податок',
      budgetCode: '18050400',
      wireFields: { DAT_KL: '09.09.2026' },
    });

    expect((await fetchPage()).rows).toEqual([
      {
        externalId: `${IBAN}:UAH:TEST1:P:D`,
        date: '2026-09-10',
        amountMinor: -1_234_56,
        currency: 'UAH',
        counterparty: 'ГУК',
        counterpartyTaxId: '99000011',
        counterpartyIban: '26009999000101',
        description: '101 податок',
        accountIban: IBAN,
        budgetCode: '18050400',
      },
    ]);
  });

  it('reads windows-1251 when the charset does not reach the bank', async () => {
    bank.addOperation({ date: '2026-09-10', amountMinor: 100, purpose: 'Оплата згідно рахунку № 1' });
    environment.network.setInterceptor((send, _url, { headers }) =>
      send({ headers: { ...headers, 'Content-Type': 'application/json' } }),
    );

    expect((await fetchPage()).rows).toMatchObject([{ description: 'Оплата згiдно рахунку № 1' }]);
  });

  it('leaves out the rows of another currency under the same IBAN', async () => {
    bank.addOperation({ date: '2026-09-10', currency: 'USD', amountMinor: 100 });

    expect(await fetchPage()).toMatchObject({ rows: [], isUnbalanced: false });
  });

  it.each([
    ['processing', { PR_PR: 'p' }],
    ['not real', { FL_REAL: 'i' }],
  ])('leaves out a row that is %s', async (_name, wireFields) => {
    bank.addOperation({ date: '2026-09-10', amountMinor: 100, wireFields });

    expect(await fetchPage()).toMatchObject({ rows: [], removedExternalIds: [] });
  });

  it.each(['reversed', 'rejected'])('reports a %s row for removal', async (status) => {
    bank.addOperation({ id: '1', date: '2026-09-10', amountMinor: 100, status });

    expect(await fetchPage()).toMatchObject({ rows: [], removedExternalIds: [`${IBAN}:UAH:TEST1:P:C`] });
  });

  it('reads one day past the range and leaves it out of the balance check', async () => {
    bank.addOperation({ date: '2026-10-01', amountMinor: 100 });

    expect(await fetchPage()).toMatchObject({ rows: [{ date: '2026-10-01' }], isUnbalanced: false });
  });

  it('keeps both legs that share one reference', async () => {
    bank.addOperations(
      [-100, 100].map((amountMinor) => ({ date: '2026-09-10', amountMinor, wireFields: { REF: 'A' } })),
    );

    expect((await fetchPage()).rows).toHaveLength(2);
  });

  it('gives a row the same externalId before and after its day is closed', async () => {
    const range = { startDate: '2026-10-12', endDate: '2026-10-12' };
    bank.addOperation({ amountMinor: 100 });
    const [{ externalId }] = (await fetchPage(range)).rows;
    environment.clock.setDate('2026-10-20');

    expect((await fetchPage(range)).rows).toMatchObject([{ externalId }]);
  });

  it('asks for the next refresh to start a week before the last closed day', async () => {
    expect((await fetchPage()).refreshStartDate).toBe('2026-10-03');
  });
});

describe('pages', () => {
  beforeEach(() => bank.addOperations(buildOperations(250, '2026-09-10')));

  it('follows the cursor, with a second between requests', async () => {
    const startTime = environment.clock.getNow().getTime();

    expect((await fetchPage()).rows).toHaveLength(250);
    expect(environment.network.requests).toHaveLength(5);
    expect(environment.clock.getNow().getTime() - startTime).toBe(4000);
  });

  it('reads again when a page boundary repeats one row and omits another', async () => {
    bank.setFault('pageBoundaryLoss');

    const { rows, isUnbalanced } = await fetchPage();

    expect(rows).toHaveLength(250);
    expect(isUnbalanced).toBe(false);
  });

  it('flags a range whose rows never add up to its balances', async () => {
    bank.addOperation({ date: '2026-09-11', amountMinor: 100, wireFields: { SUM: '2.00' } });

    expect((await fetchPage()).isUnbalanced).toBe(true);
  });

  it('fails on a repeated next_page_id', async () => {
    bank.setFault('repeatedPageId');

    await expect(fetchPage()).rejects.toMatchObject({ code: 'banks.errors.unexpectedReply' });
  });
});

describe('errors', () => {
  it('sends nothing more once the settings announce maintenance', async () => {
    bank.setFault('maintenance');

    await expect(fetchPage()).rejects.toMatchObject({ code: 'banks.errors.maintenance' });
    expect(environment.network.requests).toHaveLength(1);
  });

  it('takes 403 as restricted access', async () => {
    bank.setFault('disabledApplication');

    await expect(fetchPage()).rejects.toMatchObject({ code: 'banks.errors.accessRestricted' });
  });

  it('does not take HTTP 200 with status ERROR as an empty statement', async () => {
    const errorReply = createReply(200, '{"status":"ERROR","exist_next_page":false}');
    environment.network.setInterceptor((send, url) => (url.includes('transactions') ? errorReply : send()));

    await expect(fetchPage()).rejects.toMatchObject({ code: 'banks.errors.unexpectedReply' });
  });
});
