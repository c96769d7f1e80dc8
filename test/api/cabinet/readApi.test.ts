import { CABINET_HOST } from '@/dev/cabinet/hosts';
import { createJsonReply } from '@/dev/replies';
import { buildReportFile, createKeyEnvironment } from '../../support/cabinet';

const FILE = buildReportFile();
const ACCOUNT = {
  plat1: '18050400 01',
  namePlt: 'ЄДИНИЙ ПОДАТОК',
  narah0: 10000,
  splbd0: 9500.5,
  nedoim0: 1.005,
  perepl0: null,
  sldpn0: 0.29,
};

async function createReplyingEnvironment(body, status = 200) {
  const environment = await createKeyEnvironment();
  environment.network.addServer(CABINET_HOST, async () => createJsonReply(status, body));
  return environment;
}

it('reads the payer card with the main activity first', async () => {
  const { client, signer } = await createKeyEnvironment();

  expect(await client.fetchPayerCard(signer)).toMatchObject({
    address: '01001, м. Київ, вул. Вигадана, буд. 1, кв. 2',
    taxOfficeCode: '2650',
    group: 3,
    activities: [{ code: '62.01' }, { code: '62.02' }],
  });
});

it('pads a three-digit tax office code and tolerates absent blocks', async () => {
  const { client, signer } = await createReplyingEnvironment([{ idGroup: '2', values: { C_STI_MAIN: 228 } }]);

  expect(await client.fetchPayerCard(signer)).toEqual({ taxOfficeCode: '0228', activities: [] });
});

it('converts hryvnias to kopecks and pads the recipient code', async () => {
  const { client, signer } = await createReplyingEnvironment([
    { ...ACCOUNT, budgetAccountIban: 'UA1', budgetTin: 32106 },
  ]);

  expect(await client.fetchTaxAccounts(signer, 2026)).toMatchObject([
    {
      kind: 'singleTax',
      paidMinor: 9_500_50,
      debtMinor: 1_01,
      overpayMinor: 0,
      penaltyMinor: 29,
      recipient: { recipientCode: '00032106' },
    },
  ]);
});

it.each([
  ['an account without its arrears', [{ ...ACCOUNT, nedoim0: undefined }], 200, 'unexpectedReply'],
  ['a signature complaint', { error_description: 'Помилка перевірки пiдпису' }, 500, 'accessDenied'],
  ['an error page', '<html>', 503, 'unavailable'],
])('fails on %s', async (_name, body, status, errorName) => {
  const { client, signer } = await createReplyingEnvironment(body, status);

  await expect(client.fetchTaxAccounts(signer, 2026)).rejects.toMatchObject({ code: `cabinet.errors.${errorName}` });
});

it('signs one authorization for a run and lets it follow no redirect', async () => {
  const { client, signer, network } = await createKeyEnvironment();
  await client.fetchPayerCard(signer);
  await client.fetchTaxAccounts(signer, 2026);

  expect(network.requests[1].headers.Authorization).toBe(network.requests[0].headers.Authorization);
  expect(network.requests.map(({ redirect }) => redirect)).toEqual(['error', 'error']);
});

it('lists an accepted return and downloads its XML', async () => {
  const { client, signer, cabinet } = await createKeyEnvironment();
  cabinet.server.setPendingPollCount(0);
  await client.fetchReceipts(signer, (await client.submitReport(signer, [FILE])).submissionId);

  const documents = await client.fetchFiledDocuments(signer, { year: 2026, month: 3 });

  expect(documents).toMatchObject([{ formCode: 'F0103309', sequenceNumber: 1, registrationNumber: '9000000001' }]);
  expect(await client.fetchFiledXml(signer, documents[0])).toContain('<HNAME>Тестенко</HNAME>');
});

describe('after an unknown outcome', () => {
  async function submitAndSearch({ client, signer, cabinet, clock }, fault) {
    const sentAt = clock.getNow();
    cabinet.server.setFault(fault);
    await client.submitReport(signer, [FILE]);
    return (await client.findReceipts(signer, FILE.fileName, sentAt)).map(({ outcome }) => outcome);
  }

  async function createRejectedEnvironment() {
    const environment = await createKeyEnvironment();
    environment.cabinet.server.setPendingPollCount(0);
    await submitAndSearch(environment, 'rejectFiling');
    return environment;
  }

  it('finds the receipts of a stored filing in the inbox', async () => {
    expect(await submitAndSearch(await createKeyEnvironment(), 'dropAfterStoring')).toEqual(['pending']);
  });

  it("leaves out an earlier attempt's rejection", async () => {
    expect(await submitAndSearch(await createRejectedEnvironment(), 'dropAfterStoring')).toEqual([
      'pending',
      'accepted',
    ]);
  });

  it('finds nothing for a filing that never arrived', async () => {
    const environment = await createRejectedEnvironment();
    environment.clock.advanceTime(3_600_000);

    expect(await submitAndSearch(environment, 'dropBeforeStoring')).toEqual([]);
  });
});
