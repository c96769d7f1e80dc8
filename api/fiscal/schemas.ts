import { millisecondsInMinute, minutesInYear } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { OfflineCredentials, RegisterDetails, TurnoverTotals } from '@/domain/register/types';
import type { RegisterState, ServerShift } from '@/services/register/fiscalClient';
import { hryvniaAmountSchema } from '../hryvniaAmountSchema';

// The server writes numbers both quoted and bare.
const scalarText = z.union([z.string().trim().min(1), z.int()]).transform(String);
const digits = scalarText.pipe(z.string().regex(/^\d+$/));
/** The XSD allows any text, and an offline number has dots. */
const fiscalNumber = scalarText.refine((text) => !(Number(text) <= 0));
const decimal = z
  .union([z.string().trim().min(1), z.number()])
  .transform(Number)
  .pipe(z.number());
const count = decimal.pipe(z.int().nonnegative());
const amount = decimal.pipe(hryvniaAmountSchema);
const optionalAmount = amount.nullish().transform((amountMinor) => amountMinor ?? 0);
const instant = z.iso.datetime({ offset: true, local: true }).transform((text) => parseISO(text));
const flag = z.boolean().nullish().transform(Boolean);

/** An empty string and zero stand for an absent value too. */
function createOptionalSchema(schema: z.ZodType<string>) {
  const absentValue = z.literal(['', '0', 0]).transform(() => null);
  return z.union([absentValue, schema]).nullable().default(null);
}

function createListSchema<Item extends z.ZodType>(item: Item) {
  return z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
}

function toCredentials(sessionId: string | null, seed: string | null): OfflineCredentials | null {
  return sessionId && seed ? { sessionId, seed } : null;
}

export const offlineCredentialsSchema = z
  .object({ OfflineSessionId: digits.nullable(), OfflineSeed: digits.nullable() })
  .transform((reply) => toCredentials(reply.OfflineSessionId, reply.OfflineSeed));

export const commandErrorSchema = z.object({
  ErrorCode: decimal.pipe(z.number().positive()),
  ErrorMessage: z.string().catch(''),
});

export const serverTimeSchema = z.object({ Timestamp: instant }).transform((reply) => reply.Timestamp);

const taxObjectSchema = z.object({
  Name: z.string(),
  Address: z.string().nullish(),
  Tin: scalarText,
  Ipn: createOptionalSchema(scalarText),
  OrgName: z.string(),
  TransactionsRegistrars: createListSchema(
    z.object({ NumFiscal: digits, NumLocal: digits, Name: z.string().nullish(), Closed: flag }),
  ),
});

export const registersSchema = z.object({ TaxObjects: createListSchema(taxObjectSchema) }).transform((reply) =>
  reply.TaxObjects.flatMap((point) =>
    point.TransactionsRegistrars.filter((register) => !register.Closed).map((register): RegisterDetails => ({
      fiscalNumber: register.NumFiscal,
      deskNumber: register.NumLocal,
      name: register.Name ?? register.NumLocal,
      taxId: point.Tin,
      vatNumber: point.Ipn ?? undefined,
      sellerName: point.OrgName,
      pointName: point.Name,
      pointAddress: point.Address ?? '',
    })),
  ),
);

export const registerStateSchema = z
  .object({
    OfflineSessionId: createOptionalSchema(digits),
    OfflineSeed: createOptionalSchema(digits),
    ShiftState: count,
    OpenShiftFiscalNum: createOptionalSchema(fiscalNumber),
    ZRepPresent: flag,
    Testing: flag,
    NextLocalNum: decimal.pipe(z.int().positive()),
    OfflineSessionsMonthlyDuration: decimal.pipe(z.number().min(0).max(minutesInYear)).nullish(),
  })
  .refine((reply) => reply.ShiftState === 0 || reply.OpenShiftFiscalNum !== null)
  .transform((reply): RegisterState => ({
    nextLocalNumber: reply.NextLocalNum,
    openShift:
      reply.ShiftState !== 0 && reply.OpenShiftFiscalNum
        ? { openingFiscalNo: reply.OpenShiftFiscalNum, isTest: reply.Testing, hasZReport: reply.ZRepPresent }
        : null,
    offlineCredentials: toCredentials(reply.OfflineSessionId, reply.OfflineSeed),
    monthOfflineMs: (reply.OfflineSessionsMonthlyDuration ?? 0) * millisecondsInMinute,
  }));

const turnoverSchema = z.object({
  Sum: amount,
  RndSum: optionalAmount,
  OrdersCount: count,
  PayForm: createListSchema(z.object({ PayFormCode: count, PayFormName: z.string(), Sum: amount })),
  Tax: createListSchema(
    z.object({
      Type: count,
      Name: z.string(),
      Letter: z.string().nullish(),
      Prc: decimal,
      Turnover: amount,
      Sum: optionalAmount,
    }),
  ),
});

function toTurnover(turnover: z.output<typeof turnoverSchema> | null | undefined): TurnoverTotals {
  if (!turnover) return { receiptCount: 0, totalMinor: 0, roundingMinor: 0, payments: [], vatTotals: [] };
  return {
    receiptCount: turnover.OrdersCount,
    totalMinor: turnover.Sum,
    roundingMinor: turnover.RndSum,
    payments: turnover.PayForm.map((form) => ({
      code: form.PayFormCode,
      name: form.PayFormName,
      amountMinor: form.Sum,
    })),
    vatTotals: turnover.Tax.map((tax) => ({
      type: tax.Type,
      name: tax.Name,
      letter: tax.Letter ?? '',
      percent: tax.Prc,
      turnoverMinor: tax.Turnover,
      vatMinor: tax.Sum,
    })),
  };
}

const totalsSchema = z.object({
  Real: turnoverSchema.nullish(),
  Ret: turnoverSchema.nullish(),
  ServiceInput: optionalAmount,
  ServiceOutput: optionalAmount,
});

export const openShiftSchema = z
  .object({ Opened: instant, ZRepFiscalNum: createOptionalSchema(fiscalNumber), Totals: totalsSchema })
  .transform(({ Opened, ZRepFiscalNum, Totals }): ServerShift => ({
    openedAt: Opened,
    zNumber: ZRepFiscalNum,
    totals: {
      sales: toTurnover(Totals.Real),
      refunds: toTurnover(Totals.Ret),
      depositMinor: Totals.ServiceInput,
      withdrawalMinor: Totals.ServiceOutput,
    },
  }));

export const documentInfoSchema = z.object({ NumFiscal: fiscalNumber, DocClass: z.enum(['Check', 'ZRep']) });

export const documentDataSchema = z.object({ Data: z.base64() });

const documentHeaderSchema = z.object({ UID: z.string().min(1) }).transform((header) => header.UID);

export const documentUidSchema = z.union([
  z.object({ CHECK: z.object({ CHECKHEAD: documentHeaderSchema }) }).transform((xml) => xml.CHECK.CHECKHEAD),
  z.object({ ZREP: z.object({ ZREPHEAD: documentHeaderSchema }) }).transform((xml) => xml.ZREP.ZREPHEAD),
]);

export const ticketSchema = z
  .object({
    TICKET: z.object({
      ORDERTAXNUM: createOptionalSchema(fiscalNumber),
      OFFLINESESSIONID: createOptionalSchema(digits),
      OFFLINESEED: createOptionalSchema(digits),
      ERRORCODE: decimal.pipe(z.int()),
      ERRORTEXT: z.string().default(''),
    }),
  })
  .transform(({ TICKET }) => ({
    errorCode: TICKET.ERRORCODE,
    errorText: TICKET.ERRORTEXT,
    fiscalNo: TICKET.ORDERTAXNUM ?? '',
    offlineCredentials: toCredentials(TICKET.OFFLINESESSIONID, TICKET.OFFLINESEED),
  }))
  .refine((ticket) => ticket.errorCode !== 0 || ticket.fiscalNo !== '');
