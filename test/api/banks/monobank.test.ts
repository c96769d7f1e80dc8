import { ACCOUNTS } from '@/dev/banks/data/accounts';
import { createJsonReply } from '@/dev/replies';
import { buildOperations, createBankEnvironment, getBurstTime, openSession, SEPTEMBER } from '../../support/banks';

const UAH_ACCOUNT = { accountId: 'fopUahAccount01', iban: 'UA903220010000026009999000002', currency: 'UAH' };
const USD_ACCOUNT = { accountId: 'fopUsdAccount01', iban: 'UA793220010000026009999000006', currency: 'USD' };

let environment;
let bank;

beforeEach(async () => {
  environment = await createBankEnvironment('monobank');
  bank = environment.bank;
});

const fetchPage = (range = SEPTEMBER, account = UAH_ACCOUNT, cursor = undefined) =>
  openSession(environment).fetchTransactions(account, range, cursor);

describe('accounts', () => {
  it('separates business accounts from personal ones of any type, and omits managed clients', async () => {
    expect(await openSession(environment).fetchAccounts('')).toEqual({
      ownerName: 'Тестенко Сергій',
      accounts: [UAH_ACCOUNT, USD_ACCOUNT],
      personalIbans: [ACCOUNTS.freelancerMonobankCard.iban],
    });
  });
});

describe('rows', () => {
  it('reads a row in the documented format', async () => {
    const item = {
      id: 'Xk2pQ9v=',
      time: 1768467600,
      description: 'Від: ТОВ "Приклад"',
      comment: 'Оплата за послуги',
      mcc: 4829,
      hold: false,
      amount: 4850000,
      currencyCode: 980,
      counterName: 'ТОВ "Приклад"',
      counterEdrpou: '99000011',
      counterIban: 'UA533052990000026009999000101',
    };
    environment.network.setInterceptor(() => createJsonReply(200, [item]));

    expect((await fetchPage()).rows).toEqual([
      {
        externalId: 'UA903220010000026009999000002:Xk2pQ9v=:C',
        date: '2026-01-15',
        amountMinor: 48_500_00,
        currency: 'UAH',
        counterparty: 'ТОВ "Приклад"',
        counterpartyTaxId: '99000011',
        counterpartyIban: 'UA533052990000026009999000101',
        description: 'Від: ТОВ "Приклад". Оплата за послуги',
        accountIban: 'UA903220010000026009999000002',
        mcc: 4829,
      },
    ]);
  });

  it('takes the payer from the caption when there is no counterName', async () => {
    bank.addOperation({ date: '2026-09-10', amountMinor: 100, wireFields: { counterName: undefined } });

    expect((await fetchPage()).rows).toMatchObject([{ counterparty: 'ТОВ "Приклад"' }]);
  });

  it('dates a row at 22:30 UTC on 31 March as 1 April', async () => {
    bank.addOperation({
      date: '2026-04-01',
      amountMinor: 100,
      wireFields: { time: Date.UTC(2026, 2, 31, 22, 30) / 1000 },
    });

    expect((await fetchPage({ startDate: '2026-04-01', endDate: '2026-04-30' })).rows).toMatchObject([
      { date: '2026-04-01' },
    ]);
  });

  it('takes the currency from the account, not from currencyCode', async () => {
    const wireFields = { currencyCode: 980, operationAmount: -4_400_00 };
    bank.addOperation({ date: '2026-09-10', currency: 'USD', amountMinor: -100_00, wireFields });

    expect((await fetchPage(SEPTEMBER, USD_ACCOUNT)).rows).toMatchObject([{ amountMinor: -100_00, currency: 'USD' }]);
  });

  it('returns a row that is on hold', async () => {
    bank.addOperation({ date: '2026-09-10', amountMinor: -250_00, status: 'pending' });

    expect((await fetchPage()).rows).toMatchObject([{ amountMinor: -250_00 }]);
  });

  it('tells a payment from a reversal with the same id', async () => {
    bank.addOperations(
      [-100, 100].map((amountMinor) => ({ date: '2026-09-10', amountMinor, wireFields: { id: 'same' } })),
    );

    expect(new Set((await fetchPage()).rows.map((row) => row.externalId)).size).toBe(2);
  });

  it('fails on an unreadable row instead of skipping it', async () => {
    bank.addOperation({ date: '2026-09-10', amountMinor: 100, wireFields: { amount: '1.00' } });

    await expect(fetchPage()).rejects.toMatchObject({ code: 'banks.errors.unexpectedReply' });
  });
});

describe('ranges and pages', () => {
  it('loses no row of the second in which a page ends', async () => {
    bank.addOperations(buildOperations(700, '2026-09-10', getBurstTime));

    const firstPage = await fetchPage();
    environment.clock.advanceTime(60_000);
    const secondPage = await fetchPage(SEPTEMBER, UAH_ACCOUNT, firstPage.nextCursor);

    expect(new Set([...firstPage.rows, ...secondPage.rows].map((row) => row.externalId)).size).toBe(700);
    expect(secondPage.nextCursor).toBeUndefined();
  });

  it('fails instead of looping when one second fills a page', async () => {
    bank.addOperations(buildOperations(501, '2026-09-10'));
    const { nextCursor } = await fetchPage();
    environment.clock.advanceTime(60_000);

    await expect(fetchPage(SEPTEMBER, UAH_ACCOUNT, nextCursor)).rejects.toMatchObject({
      code: 'banks.errors.unexpectedReply',
    });
  });

  it('reads the first and last second of 31 days that include the end of summer time', async () => {
    bank.addOperations([
      { date: '2025-10-01', time: '00:00:00', amountMinor: 100 },
      { date: '2025-10-31', time: '23:59:59', amountMinor: 200 },
    ]);

    expect((await fetchPage({ startDate: '2025-10-01', endDate: '2025-10-31' })).rows).toHaveLength(2);
  });

  it('sends different bounds at midnight', async () => {
    environment.clock.setDate('2026-10-12', '00:00:00');

    expect((await fetchPage({ startDate: '2026-10-12', endDate: '2026-10-12' })).rows).toEqual([]);
  });

  it('takes "out of bounds" as the start of the history', async () => {
    bank.setHistoryStartDate('2026-10-01');

    expect(await fetchPage()).toMatchObject({ rows: [], isBeforeHistory: true });
  });

  it('does not take "out of bounds" for today as an empty history', async () => {
    bank.setHistoryStartDate('2026-10-13');

    await expect(fetchPage({ startDate: '2026-10-01', endDate: '2026-10-12' })).rejects.toMatchObject({
      code: 'banks.errors.unexpectedReply',
    });
  });
});

describe('errors', () => {
  it('reports the rate limit, which counts the calls for all accounts together', async () => {
    await fetchPage();

    await expect(fetchPage(SEPTEMBER, USD_ACCOUNT)).rejects.toMatchObject({ code: 'banks.errors.rateLimited' });
  });

  it('takes a 403 with JSON as a revoked token', async () => {
    const session = openSession(environment);
    bank.revokeCredential();

    await expect(session.fetchAccounts('')).rejects.toMatchObject({ code: 'banks.errors.credentialRefused' });
  });

  it('takes a 403 with HTML as a blocked address', async () => {
    bank.setFault('blockedAddress');

    await expect(fetchPage()).rejects.toMatchObject({ code: 'banks.errors.addressBlocked' });
  });

  it('reports an unknown account', async () => {
    await expect(fetchPage(SEPTEMBER, { ...UAH_ACCOUNT, accountId: 'closed' })).rejects.toMatchObject({
      code: 'banks.errors.accountUnavailable',
    });
  });
});
