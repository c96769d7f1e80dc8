import { decodeUtf8 } from '@/domain/bytes';
import { parseReceipt } from '@/domain/cabinet/receipts';
import { readTaxTotals } from '@/domain/filings/declaredTotals';
import { parseReturnForm } from '@/domain/filings/parseReturnForm';
import { buildReportFile, createKeyEnvironment } from '../support/cabinet';
import { mockCurveOperations, seedTestKeys } from '../support/cryptography';
import { readFixture } from '../support/environment';
import { listReplyOutcomes, recordReplies } from '../support/mutations';
import { FAST_SIGNER } from '../support/register';

const FILE = buildReportFile();
const PERIOD = { year: 2026, month: 3 };
const REFUSED_OR_VALID = ['refused', 'valid'];

let environment;
let client;
let signer;

beforeAll(mockCurveOperations);

beforeEach(async () => {
  seedTestKeys();
  environment = await createKeyEnvironment();
  ({ client, signer } = environment);
  environment.cabinet.server.setPendingPollCount(0);
  // A receipt that does not open is logged.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

/** Resolves to the submission id once both receipts exist. */
async function fileReport(cabinetFault = 'none') {
  environment.cabinet.server.setFault(cabinetFault);
  const { submissionId } = await client.submitReport(signer, [FILE]);
  await client.fetchReceipts(signer, submissionId);
  return submissionId;
}

/** No server reads the requests of a replay, so they need no signature or encryption. */
function skipSigning() {
  signer = {
    ...signer,
    ...FAST_SIGNER,
    envelopeCipher: { ...signer.envelopeCipher, encryptContent: (bytes) => bytes },
  };
}

describe('the read API', () => {
  it('reads or refuses a payer card', async () => {
    const recording = await recordReplies(environment, () => client.fetchPayerCard(signer));

    expect(await listReplyOutcomes(recording, 300)).toEqual(REFUSED_OR_VALID);
  });

  it('reports only the debt that a reply states', async () => {
    environment.cabinet.server.updateSettings({ balanceScenario: 'debt' });
    const recording = await recordReplies(environment, () => client.fetchTaxAccounts(signer, 2026));
    const hasStatedDebt = ({ debtMinor }, bytes, index) =>
      Math.abs(JSON.parse(decodeUtf8(bytes))[index].nedoim0 * 100 - debtMinor) < 1;

    expect(await listReplyOutcomes(recording, 300, hasStatedDebt)).toEqual(REFUSED_OR_VALID);
  });

  it('takes no placeholder for a registration number', async () => {
    await fileReport();
    const recording = await recordReplies(environment, () => client.fetchFiledDocuments(signer, PERIOD));
    const hasNumberOrNone = ({ registrationNumber = '1' }) => /^[1-9]/.test(registrationNumber);

    expect(await listReplyOutcomes(recording, 300, hasNumberOrNone)).toEqual(REFUSED_OR_VALID);
  });

  it.each([
    ['page', 0],
    ['receipt', 1],
  ])('finds no acceptance of a rejected return in a mutated inbox %s', async (_name, replyIndex) => {
    await fileReport('rejectFiling');
    const findReceipts = () => client.findReceipts(signer, FILE.fileName, environment.clock.getNow());
    const recording = await recordReplies(environment, findReceipts, replyIndex);

    expect(await listReplyOutcomes(recording, 200, ({ outcome }) => outcome !== 'accepted')).toEqual(REFUSED_OR_VALID);
  });

  it('reads only the tax that a filed return states', async () => {
    await fileReport();
    const [document] = await client.fetchFiledDocuments(signer, PERIOD);
    const fetchTotals = async () => readTaxTotals(parseReturnForm(await client.fetchFiledXml(signer, document)).fields);
    const { replayCall } = await recordReplies(environment, fetchTotals);
    const bytes = readFixture('returns/group3-2026-q1/26509999900013F0103309100000000120320262650.xml');
    const hasStatedTax = ({ singleTaxMinor }, xml) =>
      Math.abs(Number(/<R012G3>(.*)<\/R012G3>/s.exec(decodeUtf8(xml))?.[1] ?? 0) * 100 - singleTaxMinor) < 1;

    expect(await listReplyOutcomes({ bytes, replayCall }, 400, hasStatedTax)).toEqual(REFUSED_OR_VALID);
  });
});

describe('the exchange API', () => {
  it('reports a stored return as received, when the reply says so, or as unknown', async () => {
    const { bytes } = await recordReplies(environment, () => client.submitReport(signer, [FILE]), -1);
    skipSigning();
    const { replayCall } = await recordReplies(environment, () => client.submitReport(signer, [FILE]), -1);
    const isJustified = ({ outcome }, reply) =>
      outcome === 'unknown' || (outcome === 'received' && /"status":\s*"OK"/.test(decodeUtf8(reply)));

    expect(await listReplyOutcomes({ bytes, replayCall }, 100, isJustified)).toEqual(['valid']);
  });

  it.each([
    ['accepted', 'none'],
    ['rejected', 'rejectFiling'],
  ])('gives a return that is %s no other verdict and no damaged text', async (verdict, cabinetFault) => {
    const submissionId = await fileReport(cabinetFault);
    const recording = await recordReplies(environment, () => client.fetchReceipts(signer, submissionId), -1);
    skipSigning();
    const texts = ['', ...recording.result.map(({ text }) => text)];
    const isAuthentic = ({ outcome, text }) => ['pending', verdict].includes(outcome) && texts.includes(text);

    expect(await listReplyOutcomes(recording, 80, isAuthentic)).toEqual(REFUSED_OR_VALID);
  });
});

it.each(['receipt-1', 'receipt-2-accepted', 'receipt-2-rejected'])(
  'accepts a mutation of %s only with the wording and a registration number',
  async (name) => {
    const recording = {
      bytes: readFixture(`receipts/${name}.xml`),
      replayCall: (bytes) => parseReceipt(bytes).receipt,
    };
    const isJustified = ({ outcome, text, registrationNumber }) =>
      outcome !== 'accepted' || (text.includes('Прийнято') && /^0*[1-9]/.test(registrationNumber));

    expect(await listReplyOutcomes(recording, 200, isJustified)).toEqual(['valid']);
  },
);
