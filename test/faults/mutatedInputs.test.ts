import { createNbuClient } from '@/api/nbu/createNbuClient';
import { FREELANCER } from '@/dev/demo/profiles';
import { TEST_RECIPIENTS } from '@/dev/payments/taxPaymentRows';
import { decodeUtf8, encodeUtf8 } from '@/domain/bytes';
import { isIsoDate } from '@/domain/dates';
import { parseRecipientDetails } from '@/domain/payments/parseRecipientDetails';
import { createRecipientSchema } from '@/domain/payments/recipientAccounts';
import { parseStatementFile } from '@/domain/statements/parseStatementFile';
import { buildOperations, createBankEnvironment, openSession, SEPTEMBER } from '../support/banks';
import { createTestEnvironment, readFixture } from '../support/environment';
import { createMutations, listOutcomes, listReplyOutcomes, recordReplies } from '../support/mutations';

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
  [500, 'monobank', /statement/],
  [200, 'privatbank', /transactions/],
  [500, 'novapay', /GetPaymentsList/],
])(
  'reads or refuses each field mutation and %d byte mutations of a statement of %s',
  async (count, provider, statementRequestPattern) => {
    const environment = await createBankEnvironment(provider);
    environment.bank.addOperations(buildOperations(3, '2026-09-15'));
    environment.clock.sleep = async () => {};
    let statementBytes;
    environment.network.setInterceptor(async (send, url, { headers }) => {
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

    expect(await listReplyOutcomes({ bytes: statementBytes, replayCall: fetchRows }, count, isValidRow)).toEqual([
      'refused',
      'valid',
    ]);
  },
);

it('reads or refuses a mutated reply of the NBU', async () => {
  const environment = await createTestEnvironment();
  const range = { startDate: '2026-03-05', endDate: '2026-03-09' };
  const recording = await recordReplies(environment, () =>
    createNbuClient(environment.network.fetch).fetchRates(range, 'USD'),
  );
  const isValidRate = ({ date, rate }) => isIsoDate(date) && /^\d+(\.\d+)?$/.test(rate) && Number(rate) > 0;

  expect(await listReplyOutcomes(recording, 500, isValidRate)).toEqual(['refused', 'valid']);
});

it.each([
  ['monobank', 0],
  ['privatbank', 0],
  ['privatbank', 1],
  ['novapay', 0],
  ['novapay', 1],
  ['novapay', 2],
])('reads or refuses the account list of %s with reply %d mutated', async (provider, replyIndex) => {
  const environment = await createBankEnvironment(provider);
  environment.clock.sleep = async () => {};
  const fetchAccounts = async () => (await openSession(environment).fetchAccounts(FREELANCER.taxId)).accounts;
  const recording = await recordReplies(environment, fetchAccounts, replyIndex);
  const isValidAccount = ({ accountId, iban, currency }) => accountId && iban && currency;

  expect(await listReplyOutcomes(recording, 100, isValidAccount)).toEqual(['refused', 'valid']);
});

it('lets no other IBAN pass from 1,000 mutations of pasted recipient details', async () => {
  const { iban, recipientName, recipientCode } = TEST_RECIPIENTS.singleTax;
  const text = `Отримувач: ${recipientName}\nКод отримувача (ЄДРПОУ): ${recipientCode}\nНомер рахунку (IBAN): ${iban}`;
  const formSchema = createRecipientSchema('singleTax', '2026-10-12');
  const parseText = (bytes) => parseRecipientDetails(decodeUtf8(bytes));
  const isOwnOrInvalid = (details) => details.iban === iban || !formSchema.safeParse(details).success;

  expect(await listOutcomes(createMutations(encodeUtf8(text), 1000), parseText, isOwnOrInvalid)).toEqual([
    'refused',
    'valid',
  ]);
});
