import { selectCoverage } from '@/db/coverage';
import { updateTransaction } from '@/db/transactions';
import { FREELANCER } from '@/dev/demo/profiles';
import { BANK_PROVIDERS } from '@/domain/banks/types';
import { getKyivDate, shiftDays } from '@/domain/dates';
import { continueBankSyncs, syncAllBanks } from '@/services/banks/automaticSync';
import { refreshInBackground } from '@/services/refreshInBackground';
import { updateProfileDetails } from '@/services/profiles/profiles';
import { getIncomeCompleteness } from '@/services/tax/getIncomeCompleteness';
import {
  buildOperations,
  createConnectedEnvironment,
  getBurstTime,
  getConnection,
  listStoredAmounts,
  listStoredRows,
  openSession,
  syncNow,
} from '../../support/banks';
import { restartEnvironment } from '../../support/environment';

const THIRD_QUARTER = { startDate: '2026-07-01', endDate: '2026-09-30' };

/** monobank's statement requests, as `Uah 2026-09-12`: the account and the first date. */
function listStatementRequests({ network }) {
  return network.requests.flatMap(({ url }) => {
    const match = /statement\/fop(\w{3})\w+\/(\d+)/.exec(url);
    return match ? `${match[1]} ${getKyivDate(new Date(Number(match[2]) * 1000))}` : [];
  });
}

function listGaps({ dependencies, profile }) {
  return getIncomeCompleteness(dependencies, profile.id, THIRD_QUARTER).gaps;
}

/** Starts a sync whose process dies after the bank has received the request number `requestNumber`. */
function killSyncAtRequest(environment, requestNumber) {
  const provider = environment.dependencies.statementProviders.monobank;
  const session = openSession(environment);

  return new Promise((resolve) => {
    async function fetchTransactions(...args) {
      const page = await session.fetchTransactions(...args);
      if (listStatementRequests(environment).length < requestNumber) return page;
      resolve(undefined);
      return new Promise(() => {});
    }
    provider.openSession = () => ({ ...session, fetchTransactions });
    void syncNow(environment);
  });
}

describe.each(BANK_PROVIDERS)('%s', (provider) => {
  let environment;

  beforeEach(async () => {
    environment = await createConnectedEnvironment(provider);
  });

  it('imports from the registration date to now', async () => {
    const dates = ['2026-06-30', '2026-07-01', '2026-10-12'];
    environment.bank.addOperations(dates.map((date) => ({ date, amountMinor: 100 })));

    await syncNow(environment);

    expect(listStoredRows(environment).map((row) => row.date)).toEqual(['2026-07-01', '2026-10-12']);
    expect(listGaps(environment)).toEqual([]);
  });

  it('stores the row of every day once', async () => {
    const dates = Array.from({ length: 104 }, (_, dayIndex) => shiftDays('2026-07-01', dayIndex));
    environment.bank.addOperations(dates.map((date) => ({ date, amountMinor: 100 })));

    await syncNow(environment);

    expect(listStoredRows(environment).map((row) => row.date)).toEqual(dates);
  });

  it('adds only the new rows in a second sync, including an identical payment', async () => {
    environment.bank.addOperation({ amountMinor: 100 });
    await syncNow(environment);
    environment.bank.addOperation({ amountMinor: 100 });

    await syncNow(environment);

    expect(listStoredAmounts(environment)).toEqual([100, 100]);
  });

  it('reads the rest of the last synced day after months without a sync', async () => {
    await syncNow(environment);
    environment.bank.addOperation({ time: '23:00:00', amountMinor: 100 });
    environment.clock.setDate('2026-12-31');

    await syncAllBanks(environment.dependencies);

    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('keeps a manual class', async () => {
    environment.bank.addOperation({ amountMinor: 100 });
    await syncNow(environment);
    updateTransaction(environment.dependencies.database, listStoredRows(environment)[0].id, {
      klass: 'loan',
      klassManual: true,
    });

    await syncNow(environment);

    expect(listStoredRows(environment)).toMatchObject([{ klass: 'loan' }]);
  });
});

describe('backfill', () => {
  it('reads the newest dates of every account first', async () => {
    const environment = await createConnectedEnvironment('monobank', { regDate: '2026-09-01' });

    await syncNow(environment);

    expect(listStatementRequests(environment)).toEqual([
      'Uah 2026-09-12',
      'Usd 2026-09-12',
      'Uah 2026-09-01',
      'Usd 2026-09-01',
    ]);
  });

  it('covers 2025-01-01 to yesterday for an earlier registration', async () => {
    const environment = await createConnectedEnvironment('novapay', { regDate: '2019-03-14' });

    await syncNow(environment);

    expect(selectCoverage(environment.dependencies.database, environment.profile.id)).toMatchObject([
      { startDate: '2025-01-01', endDate: '2026-10-11' },
    ]);
  });

  it('reaches further back when the registration date is corrected', async () => {
    const environment = await createConnectedEnvironment('novapay');
    environment.bank.addOperation({ date: '2026-05-05', amountMinor: 100 });
    await syncNow(environment);
    updateProfileDetails(environment.dependencies, environment.profile.id, { ...FREELANCER, regDate: '2026-05-01' });

    await continueBankSyncs(environment.dependencies);

    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('stops at the start of the history and counts the earlier dates as covered', async () => {
    const environment = await createConnectedEnvironment('monobank', { regDate: '2019-03-14' });
    environment.bank.setHistoryStartDate('2026-10-01');

    await syncNow(environment);

    expect(listStatementRequests(environment)).toHaveLength(4);
    expect(listGaps(environment)).toEqual([]);
  });

  it('reports the time left from the rate limit', async () => {
    const environment = await createConnectedEnvironment('monobank', { regDate: '2026-09-01' });
    const reports = [];

    await syncNow(environment, { onProgress: (_connectionId, progress) => reports.push(progress) });

    expect([reports[0], ...reports.slice(-2)]).toEqual([
      { fraction: 0, remainingMs: 183_000 },
      { fraction: 0.75, remainingMs: 0 },
      undefined,
    ]);
  });
});

describe('after the app is killed', () => {
  it('names the dates that are still missing', async () => {
    const environment = await createConnectedEnvironment('monobank');

    await killSyncAtRequest(environment, 3);

    expect(listGaps(environment)).toEqual([{ startDate: '2026-07-01', endDate: '2026-09-11' }]);
  });

  it('repeats only the interrupted request, within the rate limit', async () => {
    const environment = await createConnectedEnvironment('monobank', { regDate: '2026-09-01' });
    await killSyncAtRequest(environment, 3);
    const restarted = await restartEnvironment(environment);

    await syncAllBanks(restarted.dependencies);

    expect(listStatementRequests(restarted)).toEqual(['Uah 2026-09-01', 'Usd 2026-09-01']);
    expect(getConnection(restarted).status).toBe('ok');
  });

  it('continues from the stored page of a range', async () => {
    const environment = await createConnectedEnvironment('monobank', { regDate: '2026-10-01' });
    environment.bank.addOperations(buildOperations(700, '2026-10-05', getBurstTime));
    await killSyncAtRequest(environment, 3);
    const restarted = await restartEnvironment(environment);

    await syncAllBanks(restarted.dependencies);

    expect(listStatementRequests(restarted)).toHaveLength(1);
    expect(listStoredRows(restarted)).toHaveLength(700);
  });
});

describe('rows that change at the bank', () => {
  async function syncVersions(provider, versions) {
    const environment = await createConnectedEnvironment(provider);
    const amountsAfterEachSync = [];
    for (const version of versions) {
      environment.bank.addOperation({ id: '1', date: '2026-10-08', amountMinor: -100, ...version });
      await syncNow(environment);
      amountsAfterEachSync.push(listStoredAmounts(environment));
    }
    return amountsAfterEachSync;
  }

  it('updates a monobank hold that settles at another amount', async () => {
    expect(await syncVersions('monobank', [{ status: 'pending' }, { amountMinor: -120 }])).toEqual([[-100], [-120]]);
  });

  it('removes a monobank hold that vanishes', async () => {
    expect(await syncVersions('monobank', [{ status: 'pending' }, { status: 'reversed' }])).toEqual([[-100], []]);
  });

  it('keeps a settled monobank row that a later reply omits', async () => {
    expect(await syncVersions('monobank', [{ status: 'pending' }, {}, { status: 'reversed' }])).toEqual([
      [-100],
      [-100],
      [-100],
    ]);
  });

  it.each(['privatbank', 'novapay'])('follows a %s row from processing to posted to reversed', async (provider) => {
    expect(await syncVersions(provider, [{ status: 'pending' }, {}, { status: 'reversed' }])).toEqual([[], [-100], []]);
  });

  it('does not count an unbalanced PrivatBank range as covered until a later reading balances', async () => {
    const environment = await createConnectedEnvironment('privatbank');
    const operation = { id: '1', date: '2026-07-05', amountMinor: 100 };
    environment.bank.addOperation({ ...operation, wireFields: { PR_PR: 'p' } });
    await syncNow(environment);
    expect(listGaps(environment)).toMatchObject([{ startDate: '2026-07-01', endDate: '2026-07-11' }]);
    environment.bank.addOperation(operation);

    await syncNow(environment);

    expect(listGaps(environment)).toEqual([]);
    expect(getConnection(environment).accounts[0].unbalancedRanges).toEqual([]);
  });
});

describe('automatic refresh', () => {
  it.each([
    ['on resume after 14 minutes', 'privatbank', syncAllBanks, ['2026-10-12', '10:14:00'], []],
    ['on resume after 16 minutes', 'privatbank', syncAllBanks, ['2026-10-12', '10:16:00'], [100]],
    ['of NovaPay on resume on the same day', 'novapay', syncAllBanks, ['2026-10-12', '23:59:00'], []],
    ['of NovaPay on resume on the next day', 'novapay', syncAllBanks, ['2026-10-13', '00:01:00'], [100]],
    ['in an open app on the same day', 'privatbank', continueBankSyncs, ['2026-10-12', '23:59:00'], []],
    ['in an open app after midnight', 'privatbank', continueBankSyncs, ['2026-10-13', '00:01:00'], [100]],
  ])('%s', async (_name, provider, runSync, [date, time], expectedAmounts) => {
    const environment = await createConnectedEnvironment(provider);
    await syncNow(environment);
    environment.bank.addOperation({ amountMinor: 100 });
    environment.clock.setDate(date, time);

    await runSync(environment.dependencies);

    expect(listStoredAmounts(environment)).toEqual(expectedAmounts);
  });
});

describe('background refresh', () => {
  it('stops after 150 seconds', async () => {
    const environment = await createConnectedEnvironment('monobank');

    await refreshInBackground(environment.dependencies);

    expect(listStatementRequests(environment)).toHaveLength(3);
  });

  it('never signs in to NovaPay', async () => {
    const environment = await createConnectedEnvironment('novapay');
    const requestCount = environment.network.requests.length;

    await refreshInBackground(environment.dependencies);

    expect(environment.network.requests).toHaveLength(requestCount);
  });

  it('puts the new amounts into the reminders', async () => {
    const environment = await createConnectedEnvironment('privatbank');
    await environment.notifier.requestPermission();
    environment.bank.addOperation({ date: '2026-09-10', amountMinor: 200_000_00 });

    await refreshInBackground(environment.dependencies);

    expect(JSON.stringify(environment.notifier.listNotifications())).toMatch(/10\s000,00/);
  });
});
