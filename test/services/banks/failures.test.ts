import { selectSecretKeys } from '@/db/secretKeys';
import { BANK_PROVIDERS } from '@/domain/banks/types';
import { continueBankSyncs, syncAllBanks } from '@/services/banks/automaticSync';
import { connectBank } from '@/services/banks/connectBank';
import { disconnectBank } from '@/services/banks/disconnectBank';
import { removeProfile } from '@/services/profiles/profiles';
import {
  createConnectedEnvironment,
  enterCredential,
  getConnection,
  listStoredAmounts,
  syncNow,
} from '../../support/banks';

async function createEnvironmentWithPayment(provider) {
  const environment = await createConnectedEnvironment(provider, { regDate: '2026-10-01' });
  environment.bank.addOperation({ amountMinor: 100 });
  return environment;
}

function replaceCredential(environment) {
  const { dependencies, profile, provider } = environment;
  const connectionId = getConnection(environment).id;
  return connectBank(dependencies, {
    profileId: profile.id,
    provider,
    connectionId,
    credentialStore: enterCredential(environment),
  });
}

/** Runs `action` after the bank has answered the next request and before the app receives the reply. */
function runDuringNextRequest(environment, action) {
  const pendingActions = [action];
  environment.network.setInterceptor(async (send) => {
    const reply = await send();
    await pendingActions.pop()?.();
    return reply;
  });
}

describe.each(BANK_PROVIDERS)('%s', (provider) => {
  let environment;

  beforeEach(async () => {
    environment = await createEnvironmentWithPayment(provider);
  });

  it.each([
    ['rateLimit', 'banks.errors.rateLimited'],
    ['outage', 'banks.errors.unavailable'],
  ])('retries after %s with the same credential', async (fault, errorCode) => {
    environment.bank.setFault(fault);
    await syncNow(environment);
    expect(getConnection(environment)).toMatchObject({ status: 'error', errorCode });
    environment.bank.setFault(undefined);
    environment.clock.advanceTime(61_000);

    await continueBankSyncs(environment.dependencies);

    expect(getConnection(environment).status).toBe('ok');
    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('syncs on the next resume after being offline', async () => {
    environment.network.setOffline(true);
    await syncNow(environment);
    expect(getConnection(environment)).toMatchObject({ status: 'error', errorCode: 'common.errors.offline' });
    environment.network.setOffline(false);

    await syncAllBanks(environment.dependencies);

    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('sends no more requests once the credential is revoked', async () => {
    environment.bank.revokeCredential();
    await syncNow(environment);
    const requestCount = environment.network.requests.length;

    await syncNow(environment);

    expect(getConnection(environment).status).toBe('revoked');
    expect(environment.network.requests).toHaveLength(requestCount);
  });

  it('continues with a credential that replaces a revoked one', async () => {
    environment.bank.revokeCredential();
    await syncNow(environment);

    await replaceCredential(environment);
    await syncNow(environment);

    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('does not revoke a new credential for a late refusal of the old one', async () => {
    environment.bank.revokeCredential();
    runDuringNextRequest(environment, () => replaceCredential(environment));

    await syncNow(environment);

    expect(getConnection(environment).status).toBe('ok');
  });

  it('runs two simultaneous syncs one after the other', async () => {
    await Promise.all([syncNow(environment), syncNow(environment)]);

    expect(getConnection(environment).status).toBe('ok');
    expect(listStoredAmounts(environment)).toEqual([100]);
  });

  it('stores neither rows nor a credential from a reply that arrives after a disconnect', async () => {
    const { dependencies, profile } = environment;
    runDuringNextRequest(environment, () =>
      disconnectBank(dependencies, getConnection(environment).id, { shouldDeleteRows: true }),
    );

    await syncNow(environment);

    expect(listStoredAmounts(environment)).toEqual([]);
    expect(selectSecretKeys(dependencies.database, profile.id)).toEqual([]);
  });

  it('ends quietly when the profile is deleted during a request', async () => {
    const logError = jest.spyOn(environment.dependencies, 'logError');
    runDuringNextRequest(environment, () => removeProfile(environment.dependencies, environment.profile.id));

    await syncNow(environment);

    expect(logError).not.toHaveBeenCalled();
  });
});

it.each([
  ['monobank', 'blockedAddress', 'error'],
  ['privatbank', 'maintenance', 'error'],
  ['privatbank', 'disabledApplication', 'revoked'],
  ['novapay', 'soapFault', 'error'],
  ['novapay', 'expiredToken', 'revoked'],
])('gives %s with %s the status %s', async (provider, fault, status) => {
  const environment = await createEnvironmentWithPayment(provider);
  environment.bank.setFault(fault);

  await syncNow(environment);

  expect(getConnection(environment).status).toBe(status);
});

it('doubles the delay between retries up to 30 minutes', async () => {
  const environment = await createEnvironmentWithPayment('privatbank');
  environment.bank.setFault('outage');
  const delaysInSeconds = [];

  while (delaysInSeconds.length < 7) {
    await continueBankSyncs(environment.dependencies);
    const delayMs = getConnection(environment).retryAt.getTime() - environment.clock.getNow().getTime();
    delaysInSeconds.push(delayMs / 1000);
    environment.clock.advanceTime(delayMs);
  }

  expect(delaysInSeconds).toEqual([61, 122, 244, 488, 976, 1800, 1800]);
});

it('does not retry before the delay has passed', async () => {
  const environment = await createEnvironmentWithPayment('privatbank');
  environment.bank.setFault('outage');
  await syncNow(environment);
  environment.bank.setFault(undefined);

  await continueBankSyncs(environment.dependencies);

  expect(listStoredAmounts(environment)).toEqual([]);
});

it('marks NovaPay revoked only when the server refuses the pair whose replacement was lost', async () => {
  const environment = await createEnvironmentWithPayment('novapay');
  environment.bank.setFault('droppedSignIn');
  await syncNow(environment);
  expect(getConnection(environment).status).toBe('error');
  environment.bank.setFault(undefined);

  await syncNow(environment);

  expect(getConnection(environment).status).toBe('revoked');
});

it('asks for the token again when the secure store has lost it', async () => {
  const environment = await createEnvironmentWithPayment('monobank');
  await environment.dependencies.secureStore.removeItem(`tok_${getConnection(environment).id}`);

  await syncNow(environment);

  expect(getConnection(environment).status).toBe('revoked');
});

it('does not wait out a rate limit from before the clock was set back', async () => {
  const environment = await createEnvironmentWithPayment('monobank');
  await syncNow(environment);
  environment.clock.setDate('2026-10-05');

  await syncNow(environment);

  expect(getConnection(environment).lastSyncAt).toEqual(new Date('2026-10-05T10:00:00+03:00'));
});
