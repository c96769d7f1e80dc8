import { formatKyivTime } from '../dates';
import { toDecimalString } from '../money';
import { encodeXml, type XmlElement } from '../xml';
import { sumItemCosts } from './receipts';
import { calculateVatTotals, PAYMENT_FORMS, VAT_LETTERS } from './totals';
import type { ReceiptContent, RegisterDetails, ShiftTotals, TurnoverTotals, VatTotal } from './types';

export interface SaleReference {
  registerNumber: string;
  fiscalNo: string;
  issueTime: number;
}

export type DocumentBody =
  | { kind: 'openShift' | 'closeShift' | 'offlineEnd' }
  | { kind: 'offlineBegin'; revokesLastDocument?: boolean }
  | { kind: 'zReport'; totals: ShiftTotals }
  | (ReceiptContent & { refundedSale?: SaleReference });

export interface FiscalDocument {
  uid: string;
  register: RegisterDetails;
  localNumber: number;
  issueTime: number;
  isTest: boolean;
  body: DocumentBody;
  offline?: { fiscalNo: string; previousHash?: string };
}

/** A document that the server has not confirmed yet. */
export interface OutboxEntry {
  profileId: string;
  shiftId: string;
  receiptId: string | null;
  document: FiscalDocument;
  /** The exact bytes, since the next offline document holds their hash. */
  xml: Uint8Array;
}

const TYPE_ELEMENTS: Record<DocumentBody['kind'], XmlElement> = {
  sale: { DOCTYPE: 0, DOCSUBTYPE: 0 },
  refund: { DOCTYPE: 0, DOCSUBTYPE: 1 },
  deposit: { DOCTYPE: 0, DOCSUBTYPE: 2 },
  withdrawal: { DOCTYPE: 0, DOCSUBTYPE: 4 },
  openShift: { DOCTYPE: 100 },
  closeShift: { DOCTYPE: 101 },
  offlineBegin: { DOCTYPE: 102 },
  offlineEnd: { DOCTYPE: 103 },
  zReport: {},
};

/** The values of `ORDERDATE` and `ORDERTIME`. */
export function formatDocumentTime(time: number): string[] {
  return formatKyivTime(time, 'ddMMyyyy HHmmss').split(' ');
}

function buildFlag(isSet: boolean | undefined): string | undefined {
  return isSet ? 'true' : undefined;
}

function buildRows(rows: XmlElement[]): XmlElement | undefined {
  return rows.length > 0 ? { ROW: rows.map((row, index) => ({ '@ROWNUM': index + 1, ...row })) } : undefined;
}

function buildHeader({ uid, register, localNumber, issueTime, isTest, body, offline }: FiscalDocument): XmlElement {
  const [date, time] = formatDocumentTime(issueTime);
  const sale = body.kind === 'refund' ? body.refundedSale : undefined;
  return {
    ...TYPE_ELEMENTS[body.kind],
    UID: uid,
    TIN: register.taxId,
    IPN: register.vatNumber,
    ORGNM: register.sellerName,
    POINTNM: register.pointName,
    POINTADDR: register.pointAddress,
    ORDERDATE: date,
    ORDERTIME: time,
    ORDERNUM: localNumber,
    CASHDESKNUM: register.deskNumber,
    CASHREGISTERNUM: register.fiscalNumber,
    ORDERRETCASHREGNUM: sale?.registerNumber,
    ORDERRETDATE: sale && formatDocumentTime(sale.issueTime)[0],
    ORDERRETNUM: sale?.fiscalNo,
    REVOKELASTONLINEDOC: buildFlag(body.kind === 'offlineBegin' && body.revokesLastDocument),
    VER: 1,
    ORDERTAXNUM: offline?.fiscalNo,
    OFFLINE: buildFlag(offline !== undefined),
    PREVDOCHASH: offline?.previousHash,
    TESTING: buildFlag(isTest && body.kind !== 'offlineBegin' && body.kind !== 'offlineEnd'),
  };
}

function buildSum(totalMinor: number, roundingMinor = 0): XmlElement {
  const sum = { SUM: toDecimalString(totalMinor) };
  if (roundingMinor === 0) return sum;
  return { ...sum, RNDSUM: toDecimalString(roundingMinor), NORNDSUM: toDecimalString(totalMinor + roundingMinor) };
}

function buildVatRow({ type, name, letter, percent, turnoverMinor, vatMinor }: VatTotal): XmlElement {
  return {
    TYPE: type,
    NAME: name,
    LETTER: letter,
    PRC: percent.toFixed(2),
    TURNOVER: toDecimalString(turnoverMinor),
    SOURCESUM: toDecimalString(turnoverMinor),
    SUM: toDecimalString(vatMinor),
  };
}

function buildReceiptBlocks({ items, payment, totalMinor, providedMinor }: ReceiptContent): XmlElement {
  const { code, name } = PAYMENT_FORMS[payment];
  const change = providedMinor !== null && {
    PROVIDED: toDecimalString(providedMinor),
    REMAINS: toDecimalString(providedMinor - totalMinor),
  };
  return {
    CHECKTOTAL: buildSum(totalMinor, sumItemCosts(items) - totalMinor),
    CHECKPAY: buildRows([{ PAYFORMCD: code, PAYFORMNM: name, ...buildSum(totalMinor), ...change }]),
    CHECKTAX: buildRows(calculateVatTotals(items).map(buildVatRow)),
    CHECKBODY: buildRows(
      items.map((item) => ({
        NAME: item.name,
        UNITNM: item.unit,
        AMOUNT: item.qty.toFixed(3),
        PRICE: toDecimalString(item.priceMinor),
        LETTERS: item.vatPercent === null ? undefined : VAT_LETTERS[item.vatPercent],
        COST: toDecimalString(item.costMinor),
      })),
    ),
  };
}

function buildTurnover(turnover: TurnoverTotals): XmlElement | undefined {
  if (turnover.receiptCount === 0) return undefined;
  return {
    ...buildSum(turnover.totalMinor, turnover.roundingMinor),
    ORDERSCNT: turnover.receiptCount,
    PAYFORMS: buildRows(
      turnover.payments.map((form) => ({ PAYFORMCD: form.code, PAYFORMNM: form.name, ...buildSum(form.amountMinor) })),
    ),
    TAXES: buildRows(turnover.vatTotals.map(buildVatRow)),
  };
}

function buildBlocks(body: DocumentBody): XmlElement {
  switch (body.kind) {
    case 'sale':
    case 'refund':
      return buildReceiptBlocks(body);
    case 'deposit':
    case 'withdrawal':
      return { CHECKTOTAL: buildSum(body.totalMinor) };
    case 'zReport':
      return {
        ZREPREALIZ: buildTurnover(body.totals.sales),
        ZREPRETURN: buildTurnover(body.totals.refunds),
        ZREPBODY: {
          SERVICEINPUT: toDecimalString(body.totals.depositMinor),
          SERVICEOUTPUT: toDecimalString(body.totals.withdrawalMinor),
        },
      };
    default:
      return {};
  }
}

export function encodeDocument(document: FiscalDocument): Uint8Array {
  const [rootName, schemaName] = document.body.kind === 'zReport' ? ['ZREP', 'zrep01.xsd'] : ['CHECK', 'check01.xsd'];
  return encodeXml({
    [rootName]: {
      '@xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
      '@xsi:noNamespaceSchemaLocation': schemaName,
      [`${rootName}HEAD`]: buildHeader(document),
      ...buildBlocks(document.body),
    },
  });
}
