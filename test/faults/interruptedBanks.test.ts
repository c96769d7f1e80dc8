import { connectFakeBank } from '@/dev/banks/connectDemoBank';
import { BANK_PROVIDERS } from '@/domain/banks/types';
import { syncAllBanks } from '@/services/banks/automaticSync';
import { RATE_LIMIT_DELAY_MS } from '@/services/banks/connectionStatus';
import { disconnectBank } from '@/services/banks/disconnectBank';
import { listBankConnections } from '@/services/banks/listSources';
import { createBankEnvironment, getConnection, listStoredAmounts, syncNow } from '../support/banks';
import {
  expectRecoveryAtEachStep,
  FAULT_NAMES,
  listStoredSecrets,
  STORAGE_FAULT_NAMES,
} from '../support/interruptions';

const OPERATIONS = [
  { date: '2026-09-02', amountMinor: 100 },
  { date: '2026-10-05', amountMinor: 200 },
  { date: '2026-10-05', amountMinor: 200 },
];

/** One account, whose history takes two statement requests. */
async function createEnvironmentWithAccount(provider) {
  const environment = await createBankEnvironment(provider, { regDate: '2026-09-01' });
  environment.bank.setAccounts(environment.bank.listAccounts().slice(0, 1));
  return environment;
}

async function createEnvironmentWithOperations(provider) {
  const environment = await createEnvironmentWithAccount(provider);
  await connectFakeBank(environment, environment.profile.id, provider);
  environment.bank.addOperations(OPERATIONS);
  // The next sync reads the account list too.
  environment.clock.setDate('2026-10-14');
  return environment;
}

async function readState(environment) {
  return {
    amounts: listStoredAmounts(environment),
    connections: listBankConnections(environment.dependencies, environment.profile.id).map(({ status, accounts }) => ({
      status,
      accounts: accounts.map(({ iban, currency, coveredRange }) => ({ iban, currency, coveredRange })),
    })),
    secretCount: (await listStoredSecrets(environment)).length,
  };
}

/** `onRevoked` is called when the user has to enter a new credential. */
function createSyncScenario(provider, onRevoked) {
  return {
    runAction: syncNow,
    async resumeAction(environment, { step }) {
      expect(getConnection(environment).errorCode).not.toBe('common.errors.unexpected');
      environment.clock.advanceTime(RATE_LIMIT_DELAY_MS);
      await syncAllBanks(environment.dependencies);
      if (getConnection(environment).status !== 'revoked') return;

      onRevoked(step);
      await connectFakeBank(environment, environment.profile.id, provider);
      await syncNow(environment);
    },
    readState,
  };
}

const SIGN_IN = 'UserAuthenticationJWT';
/** NovaPay voids the credential when it sends the replacement, so no client survives losing that reply. */
const UNRECOVERABLE_STEPS = {
  novapay: {
    lostReply: [SIGN_IN],
    gatewayError: [SIGN_IN],
    truncatedReply: [SIGN_IN],
    repeatedRequest: [SIGN_IN],
    kill: ['setItem'],
  },
};

describe.each(BANK_PROVIDERS)('%s', (provider) => {
  it.each(FAULT_NAMES)('completes a sync after %s at any step', async (faultName) => {
    const revokingSteps = [];
    const scenario = createSyncScenario(provider, ({ name }) => revokingSteps.push(name));

    const state = await expectRecoveryAtEachStep(await createEnvironmentWithOperations(provider), faultName, scenario);

    expect(state).toMatchObject({ amounts: [100, 200, 200], connections: [{ status: 'ok' }], secretCount: 1 });
    expect(revokingSteps).toEqual(UNRECOVERABLE_STEPS[provider]?.[faultName] ?? []);
  });

  it.each(FAULT_NAMES)('keeps one connection and one credential after %s at any step', async (faultName) => {
    function runAction(environment) {
      environment.clock.advanceTime(RATE_LIMIT_DELAY_MS);
      return connectFakeBank(environment, environment.profile.id, provider);
    }
    const environment = await createEnvironmentWithAccount(provider);

    const state = await expectRecoveryAtEachStep(environment, faultName, { runAction, readState });

    expect(state).toMatchObject({ connections: [{ status: 'ok' }], secretCount: 1 });
  });
});

describe.each([
  [true, []],
  [false, [100, 200, 200]],
])('a disconnect with shouldDeleteRows=%s', (shouldDeleteRows, amounts) => {
  it.each(STORAGE_FAULT_NAMES)('leaves no credential after %s at any step', async (faultName) => {
    const environment = await createEnvironmentWithOperations('monobank');
    await syncNow(environment);
    const connectionId = getConnection(environment).id;
    const runAction = ({ dependencies }) => disconnectBank(dependencies, connectionId, { shouldDeleteRows });

    const state = await expectRecoveryAtEachStep(environment, faultName, { runAction, readState });

    expect(state).toEqual({ amounts, connections: [], secretCount: 0 });
  });
});
