import { z } from 'zod';
import { getKyivInstant, parseDateInput } from '../dates';
import { foldText } from '../text';
import { decodeWindows1251, decodeXml } from '../xml';
import type { FilingReceipt } from './types';

const SECOND_RECEIPT_SUBTYPE = '992';

/** An element with attributes, such as a row or a nil value, parses as an object. */
const textElement = z
  .union([z.string(), z.object({ '#text': z.string().default('') }).transform((element) => element['#text'])])
  .default('');

const receiptSchema = z.object({
  DECLAR: z.object({
    DECLARHEAD: z.object({ C_DOC_SUB: textElement }),
    DECLARBODY: z.object({
      HFILENAME: textElement,
      HRESULT: textElement,
      HDATE: textElement,
      HTIME: textElement,
      HNUMREG: textElement,
      T1RXXXXG1S: z.array(textElement).default([]),
      TEXT: z.array(textElement).default([]),
    }),
  }),
});

type Outcome = FilingReceipt['outcome'];

export interface ParsedReceipt {
  receipt: FilingReceipt;
  /** The file that the receipt answers; empty when it does not say. */
  fileName: string;
  /** False for content that is not a receipt form, which is read as plain text. */
  isForm: boolean;
}

const isRefusal = (text: string) => foldText(text).includes('не прийнято');

function decodeReceiptXml(bytes: Uint8Array) {
  try {
    return receiptSchema.parse(decodeXml(bytes, ['T1RXXXXG1S', 'TEXT'])).DECLAR;
  } catch {
    return undefined;
  }
}

/** Undefined unless both are valid. `timeText` starts with `HH:mm:ss` in Kyiv. */
export function parseCabinetTime(dateText: string, timeText = ''): Date | undefined {
  const date = parseDateInput(dateText);
  const time = /^([01]\d|2[0-3])(:[0-5]\d){2}/.exec(timeText)?.[0];
  return date && time ? getKyivInstant(date, time) : undefined;
}

/** The number is the proof of filing, so a placeholder such as `0` or `-` must not pass for one. */
export function parseRegistrationNumber(text: string): string | undefined {
  return /^0*[1-9]/.test(text) ? text : undefined;
}

/** Reads a decrypted receipt. Its `outcome` comes from the wording. */
export function parseReceipt(bytes: Uint8Array): ParsedReceipt {
  const document = decodeReceiptXml(bytes);
  if (!document) {
    const text = decodeWindows1251(bytes).trim();
    return {
      fileName: '',
      isForm: false,
      receipt: { number: 1, outcome: isRefusal(text) ? 'rejected' : 'pending', text },
    };
  }

  const { HFILENAME, HRESULT, HDATE, HTIME, HNUMREG, T1RXXXXG1S, TEXT } = document.DECLARBODY;
  const number = document.DECLARHEAD.C_DOC_SUB === SECOND_RECEIPT_SUBTYPE ? 2 : 1;
  const text = [HRESULT, ...T1RXXXXG1S, ...TEXT].filter(Boolean).join('\n');
  const registrationNumber = parseRegistrationNumber(HNUMREG);
  const isRegistered = number === 2 && registrationNumber && foldText(text).includes('прийнято');
  const successOutcome = isRegistered ? 'accepted' : 'pending';
  return {
    fileName: HFILENAME,
    isForm: true,
    receipt: {
      number,
      // The notes under a positive result can mention a refusal as a possibility.
      outcome: isRefusal(HRESULT || text) ? 'rejected' : successOutcome,
      text,
      registrationNumber,
      issuedAt: parseCabinetTime(HDATE, HTIME),
    },
  };
}

/**
 * The outcome of a receipt that the API gave `apiOutcome`. That decides, unless the signed receipt contradicts it: then
 * the return stays pending until a later reply or the register of filed documents settles it.
 */
export function reconcileOutcome(apiOutcome: Outcome | undefined, parsedReceipt: ParsedReceipt | undefined): Outcome {
  if (!parsedReceipt) return apiOutcome ?? 'pending';
  const { number, outcome } = parsedReceipt.receipt;
  if (!apiOutcome || apiOutcome === outcome) return outcome;

  const confirmsOnlyDelivery = apiOutcome === 'accepted' && parsedReceipt.isForm && number === 1;
  return outcome !== 'pending' || confirmsOnlyDelivery ? 'pending' : apiOutcome;
}

/** Receipts change the case and the extension of the file name. */
export function isSameFileName(left: string, right: string): boolean {
  const getStem = (fileName: string) => fileName.split('.')[0].toUpperCase();
  return getStem(left) === getStem(right);
}
