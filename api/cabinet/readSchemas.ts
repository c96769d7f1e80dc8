import { z } from 'zod';
import { parseCabinetTime, parseRegistrationNumber } from '@/domain/cabinet/receipts';
import type { PayerCard, TaxAccount } from '@/domain/cabinet/types';
import { sortBy } from '@/domain/collections';
import { parseDateInput } from '@/domain/dates';
import { BUDGET_CODES } from '@/domain/payments/budgetCodes';
import { TAX_KINDS } from '@/domain/tax/kinds';
import { foldText } from '@/domain/text';
import { capitalizeText } from '@/utils/format';
import { hryvniaAmountSchema } from '../hryvniaAmountSchema';

const CARD_BLOCK_IDS = { identity: 1, registration: 2, singleTax: 6, activities: 16 };

/** The cabinet sends any value as a string, a number or null, or omits it. */
const textField = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim());

/** A missing amount fails, because reading it as zero would report "no debt". */
const amountField = hryvniaAmountSchema.nullable().transform((amountMinor) => amountMinor ?? 0);

const timestampField = textField.transform((text) => {
  const [dateText, timeText] = text.split(/[ T]/);
  return parseCabinetTime(dateText, timeText);
});

const cardRecordSchema = z.object({
  FULL_NAME: textField,
  ADRESS: textField,
  C_STI_MAIN: textField,
  C_STI_MAIN_NAME: textField,
  GRUP: textField,
  DATA_N: textField.transform(parseDateInput),
  KVED: textField,
  KVED_NAME: textField,
  IS_MAIN: textField,
});

const cardBlockSchema = z.object({
  idGroup: z.coerce.number(),
  values: z.union([z.array(cardRecordSchema), cardRecordSchema]).nullish(),
  listValues: z.array(cardRecordSchema).nullish(),
});

export const payerCardSchema = z.array(cardBlockSchema).transform((blocks): PayerCard => {
  const getRecords = (blockId: number) =>
    blocks
      .filter(({ idGroup }) => idGroup === blockId)
      .flatMap(({ values, listValues }) => [values ?? [], listValues ?? []].flat());
  const identity = getRecords(CARD_BLOCK_IDS.identity).find(({ FULL_NAME }) => FULL_NAME);
  const registration = getRecords(CARD_BLOCK_IDS.registration).find(({ ADRESS, C_STI_MAIN }) => ADRESS || C_STI_MAIN);
  const regime = sortBy(getRecords(CARD_BLOCK_IDS.singleTax), ({ DATA_N }) => DATA_N ?? '').at(-1);
  const activities = getRecords(CARD_BLOCK_IDS.activities).filter(({ KVED }) => KVED);

  return {
    fullName: identity?.FULL_NAME,
    address: registration?.ADRESS || undefined,
    taxOfficeCode: registration?.C_STI_MAIN.match(/^\d{3,4}$/)?.[0].padStart(4, '0'),
    taxOfficeName: registration?.C_STI_MAIN_NAME || undefined,
    group: ([1, 2, 3] as const).find((group) => String(group) === regime?.GRUP.match(/\d/)?.[0]),
    groupStartDate: regime?.DATA_N,
    activities: sortBy(activities, ({ IS_MAIN }) => (IS_MAIN === '1' ? 0 : 1)).map(({ KVED, KVED_NAME }) => ({
      code: KVED.replace(/^_/, ''),
      name: KVED_NAME,
    })),
  };
});

const taxAccountSchema = z
  .object({
    plat1: textField,
    namePlt: textField,
    nameSti: textField,
    narah0: amountField,
    splbd0: amountField,
    nedoim0: amountField,
    perepl0: amountField,
    sldpn0: amountField,
    budgetAccountIban: textField,
    budgetPayerName: textField,
    budgetTin: textField,
  })
  .transform((account): TaxAccount => ({
    kind: TAX_KINDS.find((kind) => BUDGET_CODES[kind] === account.plat1.match(/\d{8}/)?.[0]),
    // Sent in capitals, with Latin letters among the Cyrillic ones.
    name: capitalizeText(foldText(account.namePlt)) || account.plat1,
    taxOfficeName: account.nameSti,
    assessedMinor: account.narah0,
    paidMinor: account.splbd0,
    debtMinor: account.nedoim0,
    penaltyMinor: account.sldpn0,
    overpayMinor: account.perepl0,
    recipient: account.budgetAccountIban
      ? {
          iban: account.budgetAccountIban,
          recipientName: account.budgetPayerName,
          recipientCode: account.budgetTin.padStart(8, '0'),
        }
      : undefined,
  }));

export const taxAccountsSchema = z.array(taxAccountSchema);

export const filedDocumentSchema = z
  .object({
    codRegdoc: z.string(),
    doc: z.string(),
    cdocCnt: textField,
    dget: timestampField,
    nreg: textField,
    flagName: textField,
  })
  .transform((document) => ({
    id: document.codRegdoc,
    formCode: document.doc,
    sequenceNumber: Number(document.cdocCnt) || undefined,
    receivedAt: document.dget,
    registrationNumber: parseRegistrationNumber(document.nreg),
    statusText: document.flagName,
  }));

export const inboxMessageSchema = z.object({
  id: z.string(),
  cdoc: textField,
  dateIn: timestampField,
  periodYear: textField,
});

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.object({ content: z.array(itemSchema), last: z.boolean().default(true) });
}
