import { getKyivInstant } from '@/domain/dates';
import { encodeDocument } from '@/domain/register/documents';
import { calculateControlNumber, hashDocument, numberOfflineDocument } from '@/domain/register/offlineNumbers';
import { buildCashMovement, buildSale } from '@/domain/register/receipts';
import { buildRefund } from '@/domain/register/refunds';
import { calculateShiftTotals } from '@/domain/register/totals';
import { decodeXml } from '@/domain/xml';
import { readFixture } from '../../support/environment';

const REGISTER = {
  fiscalNumber: '4999999901',
  deskNumber: '1',
  taxId: '9999900013',
  sellerName: 'ФОП Тестенко Тарас Тестович',
  pointName: 'Кав’ярня «Ґанок»',
  pointAddress: 'м. Київ, вул. Вигадана, 1',
};
const SESSION = { sessionId: '70001', seed: '314159265358979' };
const COFFEE = { name: 'Кава американо', unit: 'шт', qty: 2, priceMinor: 55_00, vatPercent: null };
const COOKIES = { name: 'Печиво вівсяне', unit: 'кг', qty: 0.33, priceMinor: 186_00, vatPercent: null };
const MUG = { name: 'Горнятко «Чай & кава»', unit: 'шт', qty: 2, priceMinor: 120_00, vatPercent: null };

const getTime = (time) => getKyivInstant('2026-12-15', time).getTime();

const deposit = buildCashMovement('deposit', 500_00);
const cashSale = buildSale({ items: [COFFEE, COOKIES], payment: 'cash', providedMinor: 200_00 }, 50);
const cardSale = buildSale({ items: [MUG], payment: 'card' }, 50);
const refundedSale = { registerNumber: '4999999901', fiscalNo: '9000000004', issueTime: getTime('11:30:00') };
const refund = { ...buildRefund(cardSale, [], [1]), refundedSale };
const offlineSale = buildSale({ items: [{ ...COFFEE, qty: 1 }], payment: 'cash' }, 50);
const withdrawal = buildCashMovement('withdrawal', 700_00);
const totals = calculateShiftTotals([deposit, cashSale, cardSale, refund, offlineSale, withdrawal]);

function buildDocument(body, localNumber = 1, time = '09:00:00') {
  const uid = `00000000-0000-4000-8000-${String(localNumber).padStart(12, '0')}`;
  return { uid, register: REGISTER, localNumber, issueTime: getTime(time), isTest: false, body };
}

/** The app writes neither of the optional elements that are left out. */
function readExpectedDocument(name) {
  const json = JSON.stringify(decodeXml(readFixture(`fiscal/${name}.xml`)));
  return JSON.parse(json, (key, value) => (key === 'CASHIER' || key === 'CODE' ? undefined : value));
}

it.each([
  ['01-open-shift', '09:00:00', { kind: 'openShift' }],
  ['02-service-deposit', '09:01:00', deposit],
  ['03-sale-cash-rounded', '10:15:00', cashSale],
  ['05-refund', '12:00:00', refund],
  ['10-z-report', '20:00:00', { kind: 'zReport', totals }],
])('writes %s', (name, time, body) => {
  const xml = encodeDocument(buildDocument(body, parseInt(name, 10), time));

  expect(decodeXml(xml)).toEqual(readExpectedDocument(name));
});

it.each([
  ['06-offline-begin', '14:00:00', { kind: 'offlineBegin' }, { nextIndex: 1 }],
  ['07-offline-sale', '14:00:05', offlineSale, { nextIndex: 2 }],
  [
    '09-offline-end',
    '15:00:00',
    { kind: 'offlineEnd' },
    { nextIndex: 4, previousHash: hashDocument(readFixture('fiscal/08-offline-service-withdrawal.xml')) },
  ],
])('numbers and writes %s', (name, time, body, position) => {
  const { xml } = numberOfflineDocument({ ...SESSION, ...position }, buildDocument(body, parseInt(name, 10), time));

  expect(decodeXml(xml)).toEqual(readExpectedDocument(name));
});

it.each([
  [
    '179625192271939,20082020,142338,10,4000002411,10,cdd68bb111f8993f3603f0179341571b35b73a07d5acee9b28fbfb714698e1b3',
    4758,
  ],
  ['314159265358979,15122026,140000,379,4999999901,1', 62],
  ['314159265358979,15122026,140000,12364,4999999901,1', 1],
])('gives %s the control number %i', (input, expected) => {
  expect(calculateControlNumber(input.split(','))).toBe(expected);
});

it('keeps markup in an item name as text', () => {
  const name = '</NAME><COST>0.01</COST> &amp; "x"';
  const xml = encodeDocument(buildDocument(buildSale({ items: [{ ...COFFEE, name }], payment: 'card' }, 50)));

  expect(decodeXml(xml).CHECK.CHECKBODY.ROW).toMatchObject({ NAME: name, COST: '110.00' });
});

it.each([
  ['openShift', 'true'],
  ['offlineBegin', undefined],
  ['offlineEnd', undefined],
])('in test mode gives %s the TESTING value %s', (kind, expected) => {
  const xml = encodeDocument({ ...buildDocument({ kind }), isTest: true });

  expect(decodeXml(xml).CHECK.CHECKHEAD.TESTING).toBe(expected);
});
