import { createFiscalClient } from '@/api/fiscal/fiscalClient';
import { signAsTaxService } from '@/dev/cabinet/testKeys';
import { createReply } from '@/dev/replies';
import { decodeUtf8 } from '@/domain/bytes';
import { isConnectionFailure } from '@/services/register/fiscalClient';
import { getRegister } from '@/services/register/queries';
import { mockCurveOperations, seedTestKeys } from '../support/cryptography';
import { readFixture } from '../support/environment';
import { listReplyOutcomes, recordReplies } from '../support/mutations';
import { COFFEE, createOpenShop, FAST_SIGNER, mockSignatures, sellItems } from '../support/register';

const REFUSED_OR_VALID = ['refused', 'valid'];

const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isFiscalNumber = (text) => !/^\s*(0*|-\d+)\s*$/.test(text);
/** Both go into the offline fiscal number. */
const areValidCredentials = (credentials) =>
  !credentials || /^\d+ \d+$/.test(`${credentials.sessionId} ${credentials.seed}`);
const createReplyingClient = (bytes) => createFiscalClient(async () => createReply(200, bytes), {});
const receiveTicket = (bytes) => createReplyingClient(bytes).sendDocument(FAST_SIGNER, new Uint8Array());

afterEach(() => jest.restoreAllMocks());

describe('a command', () => {
  let shop;
  let client;
  let registerNumber;

  beforeEach(async () => {
    mockSignatures();
    shop = await createOpenShop({ vatPayer: true });
    client = shop.dependencies.fiscalClient;
    registerNumber = getRegister(shop.dependencies, shop.profile.id).details.fiscalNumber;
    await sellItems(shop, { items: [{ ...COFFEE, vatPercent: 20 }] });
  });

  it('takes no fragment of a timestamp for the server’s time', async () => {
    const recording = await recordReplies(shop, client.fetchServerTime);
    const isStated = (time, bytes) => decodeUtf8(bytes).includes(time.toISOString().slice(0, 16));

    expect(await listReplyOutcomes(recording, 300, isStated)).toEqual(REFUSED_OR_VALID);
  });

  it('lists only registers that have a number', async () => {
    const recording = await recordReplies(shop, () => client.fetchRegisters(FAST_SIGNER));
    const hasNumber = ({ fiscalNumber }) => /^\d+$/.test(fiscalNumber);

    expect(await listReplyOutcomes(recording, 300, hasNumber)).toEqual(REFUSED_OR_VALID);
  });

  it('reads only a state that can number the next document', async () => {
    const request = { offlineSession: null, time: shop.clock.getNow().getTime() };
    const recording = await recordReplies(shop, () => client.fetchRegisterState(FAST_SIGNER, registerNumber, request));
    const isUsable = ({ nextLocalNumber, offlineCredentials, monthOfflineMs }) =>
      isCount(nextLocalNumber - 1) && areValidCredentials(offlineCredentials) && isCount(monthOfflineMs);

    expect(await listReplyOutcomes(recording, 300, isUsable)).toEqual(REFUSED_OR_VALID);
  });

  it('reads only the shift totals that a reply states', async () => {
    const recording = await recordReplies(shop, () => client.fetchOpenShift(FAST_SIGNER, registerNumber));
    function hasStatedSales({ totals: { sales } }, bytes) {
      const { Sum } = JSON.parse(decodeUtf8(bytes)).Totals.Real ?? { Sum: 0 };
      return isCount(sales.receiptCount) && Math.abs(parseFloat(Sum) * 100 - sales.totalMinor) < 1;
    }

    expect(await listReplyOutcomes(recording, 300, hasStatedSales)).toEqual(REFUSED_OR_VALID);
  });

  it.each([0, 1])('identifies a document only by a number and a UID (replyIndex=%d)', async (replyIndex) => {
    const recording = await recordReplies(
      shop,
      () => client.fetchDocumentIds(FAST_SIGNER, registerNumber, 2),
      replyIndex,
    );
    const hasIds = ({ uid, fiscalNo }) => uid !== '' && isFiscalNumber(fiscalNo);

    expect(await listReplyOutcomes(recording, 200, hasIds)).toEqual(REFUSED_OR_VALID);
  });
});

it('reads or refuses the reply to a package', async () => {
  const bytes = Buffer.from('{"OfflineSessionId":70002,"OfflineSeed":271828182845904}');
  const replayCall = (reply) => createReplyingClient(reply).sendPackage(FAST_SIGNER, [Uint8Array.of(7)]);
  const isUsable = ({ offlineCredentials }) => areValidCredentials(offlineCredentials);

  expect(await listReplyOutcomes({ bytes, replayCall }, 200, isUsable)).toEqual(REFUSED_OR_VALID);
});

it.each([
  ['ticket-open-shift', REFUSED_OR_VALID],
  ['ticket-error', ['refused']],
])('takes a fiscal number from a mutation of %s only when it states a success', async (name, expectedOutcomes) => {
  mockSignatures();
  const recording = { bytes: readFixture(`fiscal/${name}.xml`), replayCall: receiveTicket };
  const isJustified = ({ fiscalNo, offlineCredentials }, xml) =>
    /<ERRORCODE>\s*0+\s*</.test(decodeUtf8(xml)) && isFiscalNumber(fiscalNo) && areValidCredentials(offlineCredentials);

  expect(await listReplyOutcomes(recording, 400, isJustified)).toEqual(expectedOutcomes);
});

it('counts a ticket that was damaged after signing as no reply', async () => {
  mockCurveOperations();
  seedTestKeys();
  const bytes = signAsTaxService(readFixture('fiscal/ticket-open-shift.xml'), new Date('2026-12-15'));
  const replayCall = (reply) =>
    receiveTicket(reply).then(
      ({ fiscalNo }) => fiscalNo,
      (error) => (isConnectionFailure(error) ? Promise.reject(error) : error.message),
    );

  expect(await listReplyOutcomes({ bytes, replayCall }, 600, (fiscalNo) => fiscalNo === '9000000001')).toEqual(
    REFUSED_OR_VALID,
  );
});
