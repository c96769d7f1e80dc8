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

interface ParsedReceipt {
  receipt: FilingReceipt;
  /** The file that the receipt answers; empty when it does not say. */
  fileName: string;
}

const isRefusal = (text: string) => foldText(text).includes('не прийнято');

function decodeReceiptXml(bytes: Uint8Array) {
  try {
    return receiptSchema.parse(decodeXml(bytes, ['T1RXXXXG1S', 'TEXT'])).DECLAR;
  } catch {
    return undefined;
  }
}

function readIssueTime(dateText: string, timeText: string): Date | undefined {
  const date = parseDateInput(dateText);
  const time = /^\d{2}:\d{2}:\d{2}/.exec(timeText)?.[0];
  return date && time ? getKyivInstant(date, time) : undefined;
}

/** Reads a decrypted receipt. Its `outcome` comes from the wording, so a status from the API takes precedence. */
export function parseReceipt(bytes: Uint8Array): ParsedReceipt {
  const document = decodeReceiptXml(bytes);
  if (!document) {
    const text = decodeWindows1251(bytes).trim();
    return { fileName: '', receipt: { number: 1, outcome: isRefusal(text) ? 'rejected' : 'pending', text } };
  }

  const { HFILENAME, HRESULT, HDATE, HTIME, HNUMREG, T1RXXXXG1S, TEXT } = document.DECLARBODY;
  const number = document.DECLARHEAD.C_DOC_SUB === SECOND_RECEIPT_SUBTYPE ? 2 : 1;
  const text = [HRESULT, ...T1RXXXXG1S, ...TEXT].filter(Boolean).join('\n');
  const successOutcome = number === 2 && HNUMREG ? 'accepted' : 'pending';
  return {
    fileName: HFILENAME,
    receipt: {
      number,
      // The notes under a positive result can mention a refusal as a possibility.
      outcome: isRefusal(HRESULT || text) ? 'rejected' : successOutcome,
      text,
      registrationNumber: HNUMREG || undefined,
      issuedAt: readIssueTime(HDATE, HTIME),
    },
  };
}

/** Receipts change the case and the extension of the file name. */
export function isSameFileName(left: string, right: string): boolean {
  const getStem = (fileName: string) => fileName.split('.')[0].toUpperCase();
  return getStem(left) === getStem(right);
}
