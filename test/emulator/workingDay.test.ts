import { connectDemoBank } from '@/dev/banks/connectDemoBank';
import { TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { USAGE_EVENT_NAMES } from '@/domain/account/usageEvents';
import { requestSignInCode, signInWithCode } from '@/services/account/signIn';
import { refreshSubscription, startSubscription } from '@/services/account/subscription';
import { trackEvent } from '@/services/analytics/trackEvent';
import { checkCabinet } from '@/services/cabinet/snapshot';
import { connectRegister, fetchOwnRegisters } from '@/services/register/setup';
import { openShift } from '@/services/register/shifts';
import { updateSettings } from '@/services/settings';
import { setTransactionClass } from '@/services/transactions/editTransaction';
import { listStoredRows } from '../support/banks';
import { createFilingEnvironment, fileReturn } from '../support/filings';
import { sellItems } from '../support/register';
import { importFixture } from '../support/statements';

// Only the Firebase clients use the global fetch; banks and tax servers are on the fake network.
const fetchSpy = jest.spyOn(globalThis, 'fetch');
// Loaded after the spy, because Firebase Auth keeps the fetch that it finds on import.
const { connectEnvironment, createEmail, readLatestCode } = require('./support');

let environment;
let requests;

async function subscribeWithCode({ dependencies }) {
  const email = createEmail();
  await requestSignInCode(dependencies, email);
  await signInWithCode(dependencies, email, await readLatestCode(email));
  await startSubscription(dependencies);
}

async function runWorkingDay() {
  const { dependencies, profile } = environment;
  await subscribeWithCode(environment);
  await fileReturn(environment);
  await checkCabinet(dependencies, profile.id);
  await importFixture(environment, 'basic-20-rows.csv');
  await connectDemoBank(environment, profile.id, 'monobank');
  setTransactionClass(
    dependencies,
    listStoredRows(environment).find(({ klass }) => klass === 'income'),
    'loan',
  );

  const [details] = await fetchOwnRegisters(dependencies, profile.id);
  connectRegister(dependencies, profile.id, { details, isTestMode: false });
  await openShift(dependencies, profile.id);
  await sellItems(environment);

  // Some events are sent by screens, which this test does not render.
  for (const name of USAGE_EVENT_NAMES) trackEvent(dependencies, name);
  await refreshSubscription(dependencies);
}

beforeAll(async () => {
  environment = await createFilingEnvironment();
  connectEnvironment(environment);
  updateSettings(environment.dependencies, { analyticsOn: true });

  await runWorkingDay();
  await Promise.all(fetchSpy.mock.results.map(({ value }) => value));
  requests = fetchSpy.mock.calls
    .map(([url, { headers, body } = {}]) => ({ url: String(url), headers, body }))
    .filter(({ url }) => !url.includes('/control/'));
  fetchSpy.mockRestore();
});

it('sends Firebase only the expected calls and fields', () => {
  const calls = requests.map(({ url, body }) => {
    const payload = JSON.parse(body);
    return `${new URL(url).pathname.split('/').at(-1)}(${Object.keys(payload.data ?? payload)})`;
  });

  expect([...new Set(calls)].sort()).toEqual([
    'accounts:lookup(idToken)',
    'accounts:signInWithCustomToken(token,returnSecureToken)',
    'documents:batchGet(documents)',
    'getAccountToken()',
    'recordUsageEvent(name,analyticsOn)',
    'requestSignInCode(email,language)',
    'verifyPurchase(store,receipt)',
    'verifySignInCode(email,code)',
  ]);
});

it('sends Firebase no name, tax ID, bank token or key password', () => {
  const { profile, banks } = environment;
  const rowTexts = listStoredRows(environment).flatMap(({ counterparty, description }) => [counterparty, description]);
  const secrets = [TEST_KEY_PASSWORD, ...Object.values(banks.monobank.getCredential())];
  const privateTexts = [...profile.name.split(' '), profile.taxId, profile.id, ...secrets, ...rowTexts].filter(Boolean);
  const traffic = JSON.stringify(requests);

  expect(privateTexts.filter((text) => traffic.includes(text))).toEqual([]);
});

it('sends Firebase no number except the sign-in code', () => {
  const numericFields = new Set();
  for (const { body } of requests) {
    JSON.parse(body, (key, value) => {
      if (typeof value !== 'object' && /^[-\d\s.,]+$/.test(String(value))) numericFields.add(key);
      return value;
    });
  }

  expect([...numericFields]).toEqual(['code']);
});

it('sends usage events without the ID token', () => {
  const usageRequests = requests.filter(({ url }) => url.endsWith('/recordUsageEvent'));

  expect([...new Set(usageRequests.flatMap(({ headers }) => Object.keys(headers)))]).toEqual(['Content-Type']);
});
