import { sql } from 'drizzle-orm';
import { selectOwnerIbans } from '@/db/bankConnections';
import { selectCoverage } from '@/db/coverage';
import { insertProfile } from '@/db/profiles';
import { connectDemoBank } from '@/dev/banks/connectDemoBank';
import { ACCOUNTS } from '@/dev/banks/data/accounts';
import { SHOP_OWNER } from '@/dev/demo/profiles';
import { createHtmlReply } from '@/dev/replies';
import { BANK_PROVIDERS } from '@/domain/banks/types';
import { chooseBankAccounts } from '@/services/banks/accounts';
import { connectBank } from '@/services/banks/connectBank';
import { disconnectBank } from '@/services/banks/disconnectBank';
import { listBankConnections, listUnconnectedSources } from '@/services/banks/listSources';
import {
  createBankEnvironment,
  createConnectedEnvironment,
  enterCredential,
  getConnection,
  listStoredAmounts,
  listStoredRows,
  syncNow,
} from '../../support/banks';
import { createTestEnvironment } from '../../support/environment';

function submitCredential(environment, request = {}) {
  const { dependencies, profile, provider } = environment;
  return connectBank(dependencies, {
    profileId: profile.id,
    provider,
    credentialStore: enterCredential(environment),
    ...request,
  });
}

/** Gives the connection to a second profile, which is read-only without the paid package. */
function moveConnectionToSecondProfile({ dependencies, profile }) {
  const secondProfile = { ...profile, ...SHOP_OWNER, id: 'second' };
  insertProfile(dependencies.database, secondProfile);
  dependencies.database.run(sql`UPDATE bank_connections SET profile_id = 'second'`);
  return secondProfile;
}

describe('connecting', () => {
  it('keeps the token in the secure store as tok_<id>, and in no table', async () => {
    const environment = await createConnectedEnvironment('monobank');
    const { database, secureStore } = environment.dependencies;
    await syncNow(environment);

    const tableNames = database.values(sql`SELECT name FROM sqlite_master WHERE type = 'table'`).flat();
    const allRows = tableNames.map((name) => database.values(sql`SELECT * FROM ${sql.identifier(String(name))}`));
    expect(await secureStore.getItem(`tok_${getConnection(environment).id}`)).toBe('test-monobank-freelancer-1');
    expect(JSON.stringify(allRows)).not.toContain('test-monobank');
  });

  it.each(BANK_PROVIDERS)('stores nothing when %s refuses the token', async (provider) => {
    const environment = await createBankEnvironment(provider);
    const credentialStore = enterCredential(environment, { ...environment.bank.getCredential(), token: 'wrong' });

    await expect(submitCredential(environment, { credentialStore })).rejects.toMatchObject({
      code: 'banks.errors.credentialRefused',
    });
    expect(getConnection(environment)).toBeUndefined();
  });

  it('refuses a token with personal accounts only', async () => {
    const environment = await createBankEnvironment('monobank');
    environment.bank.setAccounts([ACCOUNTS.freelancerMonobankCard]);

    await expect(submitCredential(environment)).rejects.toMatchObject({ code: 'banks.errors.noBusinessAccounts' });
  });

  it('records the IBAN of a personal card without reading its statement', async () => {
    const environment = await createConnectedEnvironment('monobank');
    await syncNow(environment);

    expect(selectOwnerIbans(environment.dependencies.database, environment.profile.id)).toContain(
      'UA843220010000026209999000003',
    );
    expect(environment.network.requests.filter(({ url }) => url.includes('blackAccount01'))).toEqual([]);
  });

  it('counts a receipt that passes through a 2603 account once, on the day it reaches the current account', async () => {
    const environment = await createTestEnvironment({ regDate: '2026-06-01', date: '2026-06-30' });

    await connectDemoBank(environment, environment.profile.id, 'privatbank');

    expect(listStoredRows(environment)).toMatchObject([
      { date: '2026-06-11', currency: 'USD', amountMinor: 500_00, klass: 'income' },
      { currency: 'USD', klass: 'exchange' },
      { currency: 'UAH', klass: 'exchange' },
    ]);
  });

  it('succeeds on a second try after NovaPay used up the entered pair and then failed', async () => {
    const environment = await createBankEnvironment('novapay');
    const credentialStore = enterCredential(environment);
    environment.network.setInterceptor((send, _url, { body }) =>
      body.includes('GetClientsList') ? createHtmlReply(504, 'Timeout') : send(),
    );
    await expect(submitCredential(environment, { credentialStore })).rejects.toMatchObject({
      code: 'banks.errors.unavailable',
    });
    environment.network.setInterceptor((send) => send());

    await submitCredential(environment, { credentialStore });

    expect(getConnection(environment).status).toBe('ok');
  });

  it('reuses the connection when the same accounts are connected again', async () => {
    const environment = await createConnectedEnvironment('privatbank');

    await submitCredential(environment);

    expect(listBankConnections(environment.dependencies, environment.profile.id)).toHaveLength(1);
  });

  it('refuses accounts that another profile has connected', async () => {
    const environment = await createConnectedEnvironment('privatbank');
    moveConnectionToSecondProfile(environment);

    await expect(submitCredential(environment)).rejects.toMatchObject({ code: 'banks.errors.otherProfile' });
  });

  it('keeps the stored token when its replacement opens other accounts', async () => {
    const environment = await createConnectedEnvironment('privatbank');
    const connectionId = getConnection(environment).id;
    const credentialStore = enterCredential(environment, environment.bank.getCredential('shop'));

    await expect(submitCredential(environment, { connectionId, credentialStore })).rejects.toMatchObject({
      code: 'banks.errors.otherAccounts',
    });
    expect(await environment.dependencies.secureStore.getItem(`tok_${connectionId}`)).toBe(
      'test-privatbank-freelancer-1',
    );
  });

  it('does not sync a read-only profile', async () => {
    const environment = await createConnectedEnvironment('monobank');

    await syncNow({ ...environment, profile: moveConnectionToSecondProfile(environment) });

    expect(environment.network.requests.filter(({ url }) => url.includes('statement'))).toEqual([]);
  });
});

describe('accounts', () => {
  let environment;

  beforeEach(async () => {
    environment = await createConnectedEnvironment('monobank');
    environment.bank.addOperations([{ amountMinor: 100 }, { amountMinor: 200, currency: 'USD' }]);
  });

  it('imports only the chosen accounts', async () => {
    const { id, accounts } = getConnection(environment);
    chooseBankAccounts(environment.dependencies, id, [accounts[1].id]);

    await syncNow(environment);

    expect(listStoredAmounts(environment)).toEqual([200]);
  });

  it('imports an account that was opened later', async () => {
    const { bank, clock } = environment;
    bank.setAccounts([...bank.listAccounts(), { ...ACCOUNTS.freelancerMonobankUsd, id: 'eur', currency: 'EUR' }]);
    bank.addOperation({ amountMinor: 300, currency: 'EUR' });
    clock.setDate('2026-10-13');

    await syncNow(environment);

    expect(listStoredAmounts(environment)).toEqual([100, 200, 300]);
  });

  it('goes on with the other accounts when one is closed', async () => {
    environment.bank.setAccounts([ACCOUNTS.freelancerMonobankUsd]);

    await syncNow(environment);

    expect(listStoredAmounts(environment)).toEqual([200]);
    expect(getConnection(environment)).toMatchObject({
      status: 'ok',
      accounts: [{ isAvailable: false }, { isAvailable: true }],
    });
  });

  it('reloads the account list when the bank no longer knows an account id', async () => {
    const { bank, clock } = environment;
    bank.setAccounts([{ ...ACCOUNTS.freelancerMonobankUah, id: 'renamed' }]);
    bank.addOperation({ amountMinor: 400 });
    clock.setDate('2026-10-12', '11:00:00');

    await syncNow(environment, { refreshMode: 'automatic' });

    expect(listStoredAmounts(environment)).toEqual([400]);
  });
});

describe.each(BANK_PROVIDERS)('disconnecting %s', (provider) => {
  let environment;
  let connectionId;

  beforeEach(async () => {
    environment = await createConnectedEnvironment(provider);
    connectionId = getConnection(environment).id;
    environment.bank.addOperation({ amountMinor: 100 });
    await syncNow(environment);
  });

  it('removes the token and keeps the rows', async () => {
    await disconnectBank(environment.dependencies, connectionId, { shouldDeleteRows: false });

    expect(await environment.dependencies.secureStore.getItem(`tok_${connectionId}`)).toBeNull();
    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('adds no second copy of kept rows when the bank is connected again', async () => {
    await disconnectBank(environment.dependencies, connectionId, { shouldDeleteRows: false });

    await connectDemoBank(environment, environment.profile.id, provider);

    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('deletes the rows, the sources and their coverage on request', async () => {
    const { dependencies, profile } = environment;

    await disconnectBank(dependencies, connectionId, { shouldDeleteRows: true });

    expect(listStoredRows(environment)).toEqual([]);
    expect(listUnconnectedSources(dependencies, profile.id)).toEqual([]);
    expect(selectCoverage(dependencies.database, profile.id)).toEqual([]);
  });
});

describe('after a disconnect that keeps the rows', () => {
  async function syncAndDisconnect(operation) {
    const environment = await createConnectedEnvironment('monobank');
    environment.bank.addOperation(operation);
    await syncNow(environment);
    await disconnectBank(environment.dependencies, getConnection(environment).id, { shouldDeleteRows: false });
    return environment;
  }

  it('still classifies a credit from the personal card as an own transfer when another bank is connected', async () => {
    const counterparty = { name: 'Рахунок 0003', iban: ACCOUNTS.freelancerMonobankCard.iban };
    const environment = await syncAndDisconnect({ amountMinor: 50_000_00, counterparty, purpose: 'Переказ' });
    environment.banks.privatbank.clearHistory();

    await connectDemoBank(environment, environment.profile.id, 'privatbank');

    expect(listStoredRows(environment).map((row) => row.klass)).toEqual(['ownTransfer']);
  });

  it('removes a hold that vanished before the bank was connected again', async () => {
    const operation = { id: '1', date: '2026-10-08', amountMinor: 555_00 };
    const environment = await syncAndDisconnect({ ...operation, status: 'pending' });
    environment.bank.addOperation({ ...operation, status: 'reversed' });

    await connectDemoBank(environment, environment.profile.id, 'monobank');

    expect(listStoredAmounts(environment)).toEqual([]);
  });

  it('lists the accounts as unconnected', async () => {
    const { dependencies, profile } = await syncAndDisconnect({ amountMinor: 100 });

    expect(listBankConnections(dependencies, profile.id)).toEqual([]);
    expect(listUnconnectedSources(dependencies, profile.id).map(({ name }) => name)).toEqual([
      'monobank UAH ••0002',
      'monobank USD ••0006',
    ]);
  });
});

it("drops the holder's IBANs when a bank is disconnected before any account was chosen", async () => {
  const environment = await createBankEnvironment('monobank');
  const { dependencies, profile, provider } = environment;
  const credentialStore = enterCredential(environment);
  const connectionId = await connectBank(dependencies, { profileId: profile.id, provider, credentialStore });

  await disconnectBank(dependencies, connectionId, { shouldDeleteRows: false });

  expect(selectOwnerIbans(dependencies.database, profile.id)).toEqual([]);
});
