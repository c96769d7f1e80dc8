import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { parseDecimalString } from '@/domain/money';
import type { OfflineCredentials, RegisterDetails, TurnoverTotals } from '@/domain/register/types';
import type { RegisterState, ServerShift } from '@/services/register/fiscalClient';

// The server writes numbers both quoted and bare.
const identifier = z.union([z.string().min(1), z.int()]).transform(String);
const decimal = z
  .union([z.string().min(1), z.number()])
  .transform(Number)
  .pipe(z.number());
const amount = decimal.nullish().transform((hryvnias) => parseDecimalString((hryvnias ?? 0).toFixed(4)));
const instant = z
  .string()
  .transform((text) => parseISO(text))
  .pipe(z.date());
const optionalIdentifier = z
  .union([z.string(), z.int()])
  .nullish()
  .transform((value) => (value ? String(value) : null));
const flag = z.boolean().nullish().transform(Boolean);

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
  .object({ OfflineSessionId: identifier.nullable(), OfflineSeed: identifier.nullable() })
  .transform((reply) => toCredentials(reply.OfflineSessionId, reply.OfflineSeed));

export const commandErrorSchema = z.object({
  ErrorCode: decimal.pipe(z.number().positive()),
  ErrorMessage: z.string(),
});

export const serverTimeSchema = z.object({ Timestamp: instant }).transform((reply) => reply.Timestamp);

const taxObjectSchema = z.object({
  Name: z.string(),
  Address: z.string().nullish(),
  Tin: identifier,
  Ipn: optionalIdentifier,
  OrgName: z.string(),
  TransactionsRegistrars: createListSchema(
    z.object({ NumFiscal: identifier, NumLocal: identifier, Name: z.string().nullish(), Closed: flag }),
  ),
});

export const registersSchema = z.object({ TaxObjects: createListSchema(taxObjectSchema) }).transform((reply) =>
  reply.TaxObjects.flatMap((point) =>
    point.TransactionsRegistrars.filter((register) => !register.Closed).map((register): RegisterDetails => ({
      fiscalNumber: register.NumFiscal,
      deskNumber: register.NumLocal,
      name: register.Name ?? register.NumLocal,
      taxId: point.Tin,
      vatNumber: point.Ipn && point.Ipn !== '0' ? point.Ipn : undefined,
      sellerName: point.OrgName,
      pointName: point.Name,
      pointAddress: point.Address ?? '',
    })),
  ),
);

export const registerStateSchema = z
  .object({
    OfflineSessionId: optionalIdentifier,
    OfflineSeed: optionalIdentifier,
    ShiftState: decimal,
    OpenShiftFiscalNum: optionalIdentifier,
    ZRepPresent: flag,
    Testing: flag,
    NextLocalNum: decimal,
    OfflineSessionsMonthlyDuration: decimal.nullish(),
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
  RndSum: amount,
  OrdersCount: decimal,
  PayForm: createListSchema(z.object({ PayFormCode: decimal, PayFormName: z.string(), Sum: amount })),
  Tax: createListSchema(
    z.object({
      Type: decimal,
      Name: z.string(),
      Letter: z.string().nullish(),
      Prc: decimal,
      Turnover: amount,
      Sum: amount,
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
  ServiceInput: amount,
  ServiceOutput: amount,
});

export const openShiftSchema = z
  .object({ Opened: instant, ZRepFiscalNum: optionalIdentifier, Totals: totalsSchema })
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

export const documentInfoSchema = z.object({ NumFiscal: identifier, DocClass: z.enum(['Check', 'ZRep']) });

export const documentDataSchema = z.object({ Data: z.base64() });

const documentHeaderSchema = z.object({ UID: z.string() }).transform((header) => header.UID);

export const documentUidSchema = z.union([
  z.object({ CHECK: z.object({ CHECKHEAD: documentHeaderSchema }) }).transform((xml) => xml.CHECK.CHECKHEAD),
  z.object({ ZREP: z.object({ ZREPHEAD: documentHeaderSchema }) }).transform((xml) => xml.ZREP.ZREPHEAD),
]);

export const ticketSchema = z
  .object({
    TICKET: z.object({
      ORDERTAXNUM: optionalIdentifier,
      OFFLINESESSIONID: optionalIdentifier,
      OFFLINESEED: optionalIdentifier,
      ERRORCODE: decimal,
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
