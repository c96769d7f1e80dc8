import { createNbuClient } from '@/api/nbu/createNbuClient';
import { FREELANCER } from '@/dev/demo/profiles';
import { isIsoDate } from '@/domain/dates';
import { parseStatementFile } from '@/domain/statements/parseStatementFile';
import { buildOperations, createBankEnvironment, interceptRequests, openSession, SEPTEMBER } from '../support/banks';
import { createTestEnvironment, readFixture } from '../support/environment';
import { createMutations, listOutcomes } from '../support/mutations';

jest.setTimeout(60_000);
afterEach(() => jest.restoreAllMocks());

function isValidRow({ date, amountMinor, currency, counterparty, description }) {
  const hasTexts = [currency, counterparty, description].every((value) => typeof value === 'string');
  return isIsoDate(date) && Number.isSafeInteger(amountMinor) && hasTexts;
}

async function readBytes(response) {
  return new Uint8Array(await response.arrayBuffer());
}

function buildResponse(bytes) {
  return { status: 200, headers: new Headers(), arrayBuffer: async () => bytes.buffer };
}

it.each([
  [1000, 'basic-20-rows.csv'],
  [700, 'monobank-fop-usd.csv'],
  [700, 'privatbank-cp1251.csv'],
  [700, 'pumb-cp1251.csv'],
  [700, 'sense-cp1251.csv'],
  [400, 'privatbank-html.xls'],
  [400, 'privatbank-biff8.xls'],
  [400, 'titles-and-totals.xlsx'],
])('reads or refuses each of %d mutations of %s', async (count, fileName) => {
  // xlsx logs each unknown record.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const files = createMutations(readFixture(`statements/${fileName}`), count);

  expect(await listOutcomes(files, (bytes) => parseStatementFile(bytes).rows, isValidRow)).toEqual([
    'refused',
    'valid',
  ]);
});

it.each([
  [2000, 'monobank', /statement/],
  [500, 'privatbank', /transactions/],
  [1400, 'novapay', /GetPaymentsList/],
])('reads or refuses each of %d mutated statements of %s', async (count, provider, statementRequestPattern) => {
  const environment = await createBankEnvironment(provider);
  environment.bank.addOperations(buildOperations(3, '2026-09-15'));
  let statementBytes;
  interceptRequests(environment, async (send, url, { headers }) => {
    if (!statementRequestPattern.test(headers.SOAPAction ?? url)) return send();
    statementBytes ??= await readBytes(await send());
    return buildResponse(statementBytes);
  });
  const session = openSession(environment);
  const [account] = (await session.fetchAccounts(FREELANCER.taxId)).accounts;
  async function fetchRows(bytes) {
    statementBytes = bytes;
    return (await session.fetchTransactions(account, SEPTEMBER)).rows;
  }
  expect(await fetchRows(undefined)).toHaveLength(3);

  expect(await listOutcomes(createMutations(statementBytes, count), fetchRows, isValidRow)).toEqual([
    'refused',
    'valid',
  ]);
});

it('reads or refuses each of 1,100 mutated replies of the NBU', async () => {
  const { network } = await createTestEnvironment();
  const range = { startDate: '2026-03-05', endDate: '2026-03-09' };
  await createNbuClient(network.fetch).fetchRates(range, 'USD');
  const replies = createMutations(await readBytes(await network.fetch(network.requests[0].url, {})), 1100);
  const fetchRates = (bytes) => createNbuClient(async () => buildResponse(bytes)).fetchRates(range, 'USD');
  const isValidRate = ({ date, rate }) => isIsoDate(date) && /^\d+(\.\d+)?$/.test(rate) && Number(rate) > 0;

  expect(await listOutcomes(replies, fetchRates, isValidRate)).toEqual(['refused', 'valid']);
});
