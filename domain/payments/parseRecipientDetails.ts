import { AppError } from '../errors';
import { isValidCompanyCode, normalizeIban } from '../identifiers';
import { findKnownBudgetCode } from './budgetCodes';
import type { RecipientDetails } from './types';

// A truncated IBAN is picked too, so that the form can say what is wrong with it.
const IBAN_PATTERN = /UA(?: ?\d){20,27}/gi;
const LABELLED_CODE_PATTERN = /(?:ЄДРПОУ|код (?:отримувача|одержувача)|recipient code)[\s):№-]*(\d{8})\b/i;
const UNLABELLED_CODE_PATTERN = /(?:^|[^\d/])(\d{8})\b/g;
const AUTHORITY_NAME_PATTERN =
  /(?:^|[\s:;,"«])((?:[а-яіїє’'.-]+[е.] ?ГУК ?\/|Г?УК[ ./]|ГУ ДПС|Головне управління)[^\n\t;]*)/i;
const LABELLED_NAME_PATTERN = /(?:отримувач|одержувач|(?:назва|найменування) отримувача)[\s:]+([^\n\t;]+)/i;
/** Where a name ends when the whole block is on one line. */
const NEXT_FIELD_PATTERN = /[\s,(]+(?:(?:код|ЄДРПОУ|IBAN|МФО|банк|рахунок|номер|призначення)[\s:]|UA ?\d|\d{8}\b).*/i;

function findRecipientCode(text: string): string {
  const unlabelledCodes = [...text.matchAll(UNLABELLED_CODE_PATTERN)].map((match) => match[1]);
  return (
    LABELLED_CODE_PATTERN.exec(text)?.[1] ??
    unlabelledCodes.find((code) => isValidCompanyCode(code) && !findKnownBudgetCode(code)) ??
    ''
  );
}

function findRecipientName(text: string): string {
  const match = AUTHORITY_NAME_PATTERN.exec(text) ?? LABELLED_NAME_PATTERN.exec(text);
  return match?.[1].replace(NEXT_FIELD_PATTERN, '').trim() ?? '';
}

/** Picks the details of one account out of pasted text, without validating them. A field that is not found is empty. */
export function parseRecipientDetails(pastedText: string): RecipientDetails {
  const text = pastedText.replace(/[^\S\n\t]+/g, ' ');
  const ibans = [...new Set(text.match(IBAN_PATTERN)?.map(normalizeIban))];
  if (ibans.length !== 1) {
    throw new AppError(
      ibans.length === 0 ? 'payments.errors.noIbanInText' : 'payments.errors.severalIbansInText',
      `parseRecipientDetails: expected one IBAN in pastedText, found ${ibans.length}`,
    );
  }
  return { iban: ibans[0], recipientCode: findRecipientCode(text), recipientName: findRecipientName(text) };
}
