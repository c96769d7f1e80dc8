import { createFiscalClient } from '@/api/fiscal/fiscalClient';
import { createDevClock } from '@/dev/device/clock';
import { createFiscalServer } from '@/dev/register/fiscalServer';
import { createMemoryStorage } from '@/dev/storage';
import { readFixture } from '../support/environment';
import { FAST_SIGNER, mockSignatures } from '../support/register';

const SHIFT_REQUESTS = [
  ['01-open-shift'],
  ['02-service-deposit'],
  ['03-sale-cash-rounded'],
  ['04-sale-card'],
  ['05-refund'],
  ['06-offline-begin', '07-offline-sale', '08-offline-service-withdrawal', '09-offline-end'],
  ['10-z-report'],
  ['11-close-shift'],
];

beforeAll(mockSignatures);

/** Sends the fixture shift, with `oldText` replaced in the document numbered `editedNumber`. */
async function sendFixtureShift(editedNumber = 0, oldText = '', newText = '') {
  const storage = createMemoryStorage();
  const clock = createDevClock(storage, () => 0);
  const server = createFiscalServer({
    storage,
    clock,
    verifySignature: (content) => ({ content, certificate: { taxId: '9999900013' }, certificateCount: 1 }),
    signTicket: (content) => content,
  });
  const client = createFiscalClient(server.fetch, {});

  for (const names of SHIFT_REQUESTS) {
    const texts = names.map((name) => Buffer.from(readFixture(`fiscal/${name}.xml`)).toString('latin1'));
    clock.setDate('2026-12-15', /<ORDERTIME>(..)(..)(..)/.exec(texts[0]).slice(1).join(':'));
    const documents = texts.map((text, index) =>
      Uint8Array.from(
        Buffer.from(parseInt(names[index], 10) === editedNumber ? text.replace(oldText, newText) : text, 'latin1'),
      ),
    );
    await (names.length > 1
      ? client.sendPackage(FAST_SIGNER, documents)
      : client.sendDocument(FAST_SIGNER, documents[0]));
  }
  return server.listDocuments('4999999901');
}

it('accepts the fixture shift, which the app’s generators did not write', async () => {
  const documents = await sendFixtureShift();

  expect(documents.slice(4).map(({ fiscalNo }) => fiscalNo)).toEqual([
    '9000000005',
    '70001.1.1812',
    '70001.2.3853',
    '70001.3.9887',
    '70001.4.5195',
    '9000000010',
    '9000000011',
  ]);
});

it.each([
  ['another seller’s register', 1, '4999999901', '4111111111', 2],
  ['another tax ID', 1, '9999900013', '9999900014', 3],
  ['a second opening', 11, '>101<', '>100<', 4],
  ['a document outside a shift', 1, '>100<', '>101<', 5],
  ['a closing without a Z report', 2, /<DOCTYPE>[^]*<\/DOCSUBTYPE>/, '<DOCTYPE>101</DOCTYPE>', 6],
  ['a skipped local number', 2, '<ORDERNUM>2', '<ORDERNUM>3', 7],
  ['a time far from its clock', 2, '090100', '100100', 9],
  ['items that do not add up', 3, '<COST>110.00', '<COST>100.00', 9],
  ['rounding with the wrong sign', 3, '-0.12', '0.12', 9],
  ['a Z report that differs from the receipts', 10, '<ORDERSCNT>3', '<ORDERSCNT>2', 9],
  ['a wrong control number', 9, '70001.4.5195', '70001.4.5196', 10],
  ['an offline document changed after the next one hashed it', 7, '<CODE>1', '<CODE>2', 10],
])('rejects %s', async (_name, editedNumber, oldText, newText, errorCode) => {
  await expect(sendFixtureShift(editedNumber, oldText, newText)).rejects.toMatchObject({
    message: `fiscal server: errorCode=${errorCode}`,
  });
});
