import { getKyivInstant } from '@/domain/dates';
import { encodeDocument, type DocumentBody, type FiscalDocument } from '@/domain/register/documents';
import { numberOfflineDocument } from '@/domain/register/offlineNumbers';
import { buildCashMovement, buildSale } from '@/domain/register/receipts';
import { buildRefund } from '@/domain/register/refunds';
import { calculateShiftTotals } from '@/domain/register/totals';
import { VAT_PERCENTS, type CartItem, type OfflineSession, type RegisterDetails } from '@/domain/register/types';

const ISSUE_TIME = getKyivInstant('2026-12-15', '14:00:00').getTime();

const REGISTER: RegisterDetails = {
  fiscalNumber: '4999999901',
  deskNumber: '1',
  name: 'Каса 1',
  taxId: '9999900013',
  vatNumber: '9999900013',
  sellerName: 'ФОП Тестенко Тарас Тестович',
  pointName: 'Кав’ярня «Ґанок»',
  pointAddress: 'м. Київ, вул. Вигадана, 1',
};

export const SAMPLE_ITEMS: CartItem[] = [
  { name: 'Кава американо', unit: 'шт', qty: 2, priceMinor: 55_00, vatPercent: null },
  { name: 'Печиво вівсяне', unit: 'кг', qty: 0.33, priceMinor: 186_00, vatPercent: null },
  { name: 'Горнятко <Чай & кава>', unit: 'шт', qty: 1, priceMinor: 120_00, vatPercent: null },
];

export const SAMPLE_SESSION: OfflineSession = {
  sessionId: '70001',
  seed: '314159265358979',
  startTime: ISSUE_TIME,
  nextIndex: 1,
};

export function createSampleDocument(body: DocumentBody, index: number): FiscalDocument {
  const uid = `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
  return { uid, register: REGISTER, localNumber: index + 1, issueTime: ISSUE_TIME, isTest: false, body };
}

function listShiftBodies(): [string, DocumentBody][] {
  const cashSale = buildSale({ items: SAMPLE_ITEMS, payment: 'cash', providedMinor: 500_00 }, 50);
  const vatItems = VAT_PERCENTS.map((vatPercent) => ({ ...SAMPLE_ITEMS[1], vatPercent }));
  const vatSale = buildSale({ items: [...vatItems, SAMPLE_ITEMS[0]], payment: 'card' }, 50);
  const refundedSale = { registerNumber: REGISTER.fiscalNumber, fiscalNo: '70001.2.3853', issueTime: ISSUE_TIME };
  const receipts = {
    deposit: buildCashMovement('deposit', 500_00),
    'sale-cash': cashSale,
    'sale-card-vat': vatSale,
    'refund-cash': { ...buildRefund(cashSale, [], [0, 0.1, 0]), refundedSale },
    'refund-card-vat': { ...buildRefund(vatSale, [], [0.33]), refundedSale },
    withdrawal: buildCashMovement('withdrawal', 700_00),
  };
  return [
    ['open-shift', { kind: 'openShift' }],
    ...Object.entries(receipts),
    ['z-report', { kind: 'zReport', totals: calculateShiftTotals(Object.values(receipts)) }],
    ['z-report-empty', { kind: 'zReport', totals: calculateShiftTotals([]) }],
    ['close-shift', { kind: 'closeShift' }],
  ];
}

/** Every kind of fiscal document in its online, test and offline form. */
export function listFiscalSamples(): { fileName: string; bytes: Uint8Array }[] {
  const shiftBodies = listShiftBodies();
  const samples = shiftBodies.flatMap(([name, body], index) => [
    { fileName: `fiscal-${name}.xml`, bytes: encodeDocument(createSampleDocument(body, index)) },
    {
      fileName: `fiscal-test-${name}.xml`,
      bytes: encodeDocument({ ...createSampleDocument(body, index), isTest: true }),
    },
  ]);

  const offlineBodies: [string, DocumentBody][] = [
    ['begin', { kind: 'offlineBegin' }],
    ['begin-revoking', { kind: 'offlineBegin', revokesLastDocument: true }],
    ...shiftBodies,
    ['end', { kind: 'offlineEnd' }],
  ];
  let session = SAMPLE_SESSION;
  for (const [index, [name, body]] of offlineBodies.entries()) {
    const { xml, nextSession } = numberOfflineDocument(session, createSampleDocument(body, index));
    samples.push({ fileName: `fiscal-offline-${name}.xml`, bytes: xml });
    session = nextSession;
  }
  return samples;
}
