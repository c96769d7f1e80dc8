import iconv from 'iconv-lite';
import { create as createQrSymbol } from 'qrcode';
import { HOME_CURRENCY, toDecimalString } from '../money';
import { toPaymentText } from './toPaymentText';
import type { RecipientDetails } from './types';

// The credit-transfer QR code of NBU Board Resolution 97 of 2025-08-19.

export const QR_FORMATS = ['003', '002'] as const;

export type QrFormat = (typeof QR_FORMATS)[number];

export const PAYMENT_APPS = ['monobank', 'privat24'] as const;

export type PaymentApp = (typeof PAYMENT_APPS)[number];

export interface PaymentOrder extends RecipientDetails {
  amountMinor: number;
  purpose: string;
}

const CHARSETS: Record<string, string> = { 1: 'utf-8', 2: 'windows-1251' };
const ENCODING_FIELD_INDEX = 2;
/** Windows-1251 takes half the bytes of UTF-8 for Cyrillic, which keeps the code small. */
const ENCODING = '2';

const QR_PREFIXES: Record<QrFormat, string> = { '003': 'https://qr.bank.gov.ua/', '002': 'https://bank.gov.ua/qr/' };
const APP_PREFIXES: Record<PaymentApp, string> = {
  monobank: 'https://mbnk.app/qr/',
  privat24: 'https://www.privat24.ua/rd/send_qr/nbu/',
};

const MAX_QR_VERSION = 17;
const MAX_SIGN_DIAMETER = 25;
/** The diameter in modules of the white circle under the hryvnia sign. */
const SIGN_DIAMETERS = [
  { maxVersion: 10, diameter: 17 },
  { maxVersion: 12, diameter: 19 },
  { maxVersion: 13, diameter: 21 },
  { maxVersion: 15, diameter: 23 },
];

/** The unpadded base64url of `fields`, one a line, in the encoding that their own encoding field names. */
export function serializeQrFields(fields: readonly string[]): string {
  const base64 = iconv.encode(fields.join('\n'), CHARSETS[fields[ENCODING_FIELD_INDEX]]).toString('base64');
  // The `buffer` package that runs on Hermes has no base64url.
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}

function listQrFields(order: PaymentOrder, format: QrFormat): string[] {
  const commonFields = {
    serviceTag: 'BCD',
    version: format,
    encoding: ENCODING,
    function: 'UCT',
    recipientId: '',
    recipientName: toPaymentText(order.recipientName),
    iban: order.iban,
    amount: HOME_CURRENCY + toDecimalString(order.amountMinor).replace(/\.00$/, ''),
    recipientCode: order.recipientCode,
    categoryPurpose: format === '003' ? 'TAXS/TAXS' : '',
    reference: '',
    purpose: toPaymentText(order.purpose),
    displayText: '',
  };
  const addedFields = format === '003' && { lockMask: '', validUntil: '', createdAt: '', signature: '' };
  return Object.values({ ...commonFields, ...addedFields });
}

export function buildQrLink(order: PaymentOrder, format: QrFormat): string {
  return QR_PREFIXES[format] + serializeQrFields(listQrFields(order, format));
}

export function buildAppLink(order: PaymentOrder, app: PaymentApp): string {
  return APP_PREFIXES[app] + serializeQrFields(listQrFields(order, '003'));
}

/** Level Q, unless that exceeds the highest version that the format allows. `signDiameter` is in modules. */
export function getQrLayout(link: string): { errorCorrectionLevel: 'M' | 'Q'; signDiameter: number } {
  const getVersion = (errorCorrectionLevel: 'M' | 'Q') => createQrSymbol(link, { errorCorrectionLevel }).version;
  const levelQVersion = getVersion('Q');
  const fitsLevelQ = levelQVersion <= MAX_QR_VERSION;
  const version = fitsLevelQ ? levelQVersion : getVersion('M');
  return {
    errorCorrectionLevel: fitsLevelQ ? 'Q' : 'M',
    signDiameter: SIGN_DIAMETERS.find(({ maxVersion }) => version <= maxVersion)?.diameter ?? MAX_SIGN_DIAMETER,
  };
}
