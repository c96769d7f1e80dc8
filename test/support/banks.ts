import { asc } from 'drizzle-orm';
import { transactions } from '@/db/schema/transactions';
import { connectFakeBank } from '@/dev/banks/connectDemoBank';
import { getCredentialFormSchema } from '@/domain/banks/credentials';
import { createMemoryCredentialStore } from '@/services/banks/credentials';
import { listBankConnections } from '@/services/banks/listSources';
import { syncBankConnection } from '@/services/banks/syncBankConnection';
import { createTestEnvironment } from './environment';

export const SEPTEMBER = { startDate: '2026-09-01', endDate: '2026-09-30' };

/** A profile registered on 2026-07-01, and its fake `bank` with no operations. Today is 2026-10-12. */
export async function createBankEnvironment(provider, profileOptions = {}) {
  const environment = await createTestEnvironment({ regDate: '2026-07-01', ...profileOptions });
  const bank = environment.banks[provider];
  bank.clearHistory();
  return { ...environment, provider, bank };
}

/** As `createBankEnvironment`, with the bank connected and not yet synced. */
export async function createConnectedEnvironment(provider, profileOptions = {}) {
  const environment = await createBankEnvironment(provider, profileOptions);
  await connectFakeBank(environment, environment.profile.id, provider);
  return environment;
}

export function enterCredential({ provider, bank }, formValues = bank.getCredential()) {
  return createMemoryCredentialStore(getCredentialFormSchema(provider).parse(formValues).credential);
}

export function openSession(environment, credentialStore = enterCredential(environment)) {
  return environment.dependencies.statementProviders[environment.provider].openSession(credentialStore);
}

export function getConnection({ dependencies, profile }) {
  return listBankConnections(dependencies, profile.id)[0];
}

/** What the "Update now" button does. */
export function syncNow(environment, options = {}) {
  return syncBankConnection(environment.dependencies, getConnection(environment).id, {
    refreshMode: 'manual',
    ...options,
  });
}

export function listStoredRows({ dependencies }) {
  return dependencies.database
    .select()
    .from(transactions)
    .orderBy(asc(transactions.date), asc(transactions.amountMinor))
    .all();
}

export function listStoredAmounts(environment) {
  return listStoredRows(environment).map((row) => row.amountMinor);
}

/** `count` credits on `date`, of 1, 2, 3 ... hryvnias. */
export function buildOperations(count, date, getTime = (_index) => '12:00:00') {
  return Array.from({ length: count }, (_, index) => ({ date, time: getTime(index), amountMinor: (index + 1) * 100 }));
}

/** Puts seven operations into each second from 12:00:00 on, so that a page of 500 ends inside a second. */
export function getBurstTime(index) {
  return new Date(Date.UTC(2026, 0, 1, 12, 0, Math.floor(index / 7))).toISOString().slice(11, 19);
}
