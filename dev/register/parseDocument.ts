// The fake reads and adds up documents with its own code, so that it can disagree with the app.
import { z } from 'zod';
import { sumBy } from '@/domain/collections';
import { getKyivInstant } from '@/domain/dates';
import { decodeXml } from '@/domain/xml';
import { assertRule, readOrReject } from './rejection';
import type { Counters, DocumentKind } from './serverState';

const KINDS_BY_TYPE: Record<string, DocumentKind | undefined> = {
  '0.0': 'sale',
  '0.1': 'refund',
  '0.2': 'deposit',
  '0.4': 'withdrawal',
  '100.': 'openShift',
  '101.': 'closeShift',
  '102.': 'offlineBegin',
  '103.': 'offlineEnd',
};

const amount = z
  .string()
  .regex(/^-?\d+\.\d\d$/)
  .transform((text) => Number(text.replace('.', '')));
const flag = z.literal('true').optional().transform(Boolean);

function createRowsSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z
    .object({ ROW: z.array(z.object(shape)) })
    .optional()
    .transform((list) => list?.ROW ?? []);
}

const headerSchema = z.object({
  DOCTYPE: z.string().default(''),
  DOCSUBTYPE: z.string().default(''),
  UID: z.guid(),
  TIN: z.string(),
  ORDERDATE: z.string().regex(/^\d{8}$/),
  ORDERTIME: z.string().regex(/^\d{6}$/),
  ORDERNUM: z.coerce.number().int().positive(),
  CASHDESKNUM: z.string(),
  CASHREGISTERNUM: z.string(),
  ORDERRETNUM: z.string().optional(),
  REVOKELASTONLINEDOC: flag,
  ORDERTAXNUM: z.string().optional(),
  OFFLINE: flag,
  PREVDOCHASH: z.string().optional(),
  TESTING: flag,
});

const sumSchema = z.object({ SUM: amount, RNDSUM: amount.default(0), NORNDSUM: amount.optional() });
const paymentRows = createRowsSchema({
  PAYFORMCD: z.string(),
  SUM: amount,
  PROVIDED: amount.optional(),
  REMAINS: amount.default(0),
});
const taxRows = createRowsSchema({ LETTER: z.string(), PRC: z.coerce.number(), TURNOVER: amount, SUM: amount });
const turnoverSchema = sumSchema.extend({ ORDERSCNT: z.coerce.number(), PAYFORMS: paymentRows, TAXES: taxRows });

const checkSchema = z.object({
  CHECKHEAD: headerSchema,
  CHECKTOTAL: sumSchema.optional(),
  CHECKPAY: paymentRows,
  CHECKTAX: taxRows,
  CHECKBODY: createRowsSchema({
    NAME: z.string().min(1),
    AMOUNT: z.coerce.number(),
    PRICE: amount,
    LETTERS: z.string().optional(),
    COST: amount,
  }),
});

const zReportSchema = z.object({
  ZREPHEAD: headerSchema,
  ZREPREALIZ: turnoverSchema.optional(),
  ZREPRETURN: turnoverSchema.optional(),
  ZREPBODY: z.object({ SERVICEINPUT: amount, SERVICEOUTPUT: amount }).optional(),
});

const documentSchema = z.union([z.object({ CHECK: checkSchema }), z.object({ ZREP: zReportSchema })]);

export interface ParsedDocument {
  kind: DocumentKind;
  header: z.output<typeof headerSchema>;
  time: number;
  totalMinor?: number;
  counters: Counters;
}

export function addCounters(left: Counters, right: Counters, factor = 1): Counters {
  const names = Object.keys({ ...left, ...right });
  const sums = names.map((name) => [name, (left[name] ?? 0) + factor * (right[name] ?? 0)] as const);
  return Object.fromEntries(sums.filter(([, value]) => value !== 0));
}

function assertValid(condition: unknown, description: string): asserts condition {
  assertRule(condition, 'DocumentValidationError', description);
}

function countTurnover(kind: string, turnover: z.output<typeof turnoverSchema> | undefined): Counters {
  if (!turnover) return {};
  const { SUM, RNDSUM, NORNDSUM = SUM, ORDERSCNT, PAYFORMS, TAXES } = turnover;
  assertValid(NORNDSUM - SUM === RNDSUM, 'Некоректна сума заокруглення');
  assertValid(sumBy(PAYFORMS, (row) => row.SUM) === SUM, 'Сума оплат не дорівнює загальній сумі');
  return Object.fromEntries([
    [`${kind}.sum`, SUM],
    [`${kind}.rounding`, RNDSUM],
    [`${kind}.count`, ORDERSCNT],
    ...PAYFORMS.map((row) => [`${kind}.pay.${row.PAYFORMCD}`, row.SUM]),
    ...TAXES.map((row) => [`${kind}.turnover.${row.LETTER}.${row.PRC}`, row.TURNOVER]),
    ...TAXES.map((row) => [`${kind}.vat.${row.LETTER}.${row.PRC}`, row.SUM]),
  ]);
}

function countCheck(kind: DocumentKind, check: z.output<typeof checkSchema>): Counters {
  const { CHECKHEAD, CHECKTOTAL, CHECKPAY, CHECKTAX, CHECKBODY } = check;
  if (CHECKHEAD.DOCTYPE !== '0') return {};
  assertValid(CHECKTOTAL && CHECKTOTAL.SUM > 0, 'Сума чека має бути додатною');
  if (kind === 'deposit' || kind === 'withdrawal') return { [kind]: CHECKTOTAL.SUM };

  const sumCosts = (rows: typeof CHECKBODY) => sumBy(rows, (row) => row.COST);
  assertValid(kind === 'sale' || CHECKHEAD.ORDERRETNUM, 'Не зазначено чек, за яким повертають кошти');
  assertValid(sumCosts(CHECKBODY) === CHECKTOTAL.SUM + CHECKTOTAL.RNDSUM, 'Сума позицій не дорівнює сумі чека');
  assertValid(Math.abs(CHECKTOTAL.RNDSUM) < 50, 'Завелика сума заокруглення');
  for (const { AMOUNT, PRICE, COST } of CHECKBODY) {
    assertValid(Math.abs(Math.round(AMOUNT * PRICE) - COST) <= 1, 'Вартість позиції не відповідає ціні та кількості');
  }
  for (const { SUM, PROVIDED = SUM, REMAINS } of CHECKPAY) assertValid(PROVIDED - SUM === REMAINS, 'Некоректна решта');
  for (const { LETTER, PRC, TURNOVER, SUM } of CHECKTAX) {
    assertValid(
      sumCosts(CHECKBODY.filter((row) => row.LETTERS === LETTER)) === TURNOVER,
      'Некоректний обіг за ставкою',
    );
    assertValid(Math.round((TURNOVER * PRC) / (100 + PRC)) === SUM, 'Некоректна сума ПДВ');
  }
  return countTurnover(kind, { ...CHECKTOTAL, ORDERSCNT: 1, PAYFORMS: CHECKPAY, TAXES: CHECKTAX });
}

function getDocumentTime({ ORDERDATE, ORDERTIME }: ParsedDocument['header']): number {
  const date = ORDERDATE.replace(/(..)(..)(....)/, '$3-$2-$1');
  return getKyivInstant(date, ORDERTIME.replace(/(..)(..)(..)/, '$1:$2:$3')).getTime();
}

/** Rejects a document that is malformed or does not add up. */
export function parseDocument(xml: Uint8Array): ParsedDocument {
  const root = readOrReject(() => documentSchema.parse(decodeXml(xml, ['ROW'])), 'Документ не відповідає схемі');
  if ('ZREP' in root) {
    const { ZREPHEAD: header, ZREPREALIZ, ZREPRETURN, ZREPBODY } = root.ZREP;
    const counters = {
      ...countTurnover('sale', ZREPREALIZ),
      ...countTurnover('refund', ZREPRETURN),
      deposit: ZREPBODY?.SERVICEINPUT ?? 0,
      withdrawal: ZREPBODY?.SERVICEOUTPUT ?? 0,
    };
    return { kind: 'zReport', header, time: getDocumentTime(header), counters };
  }
  const { CHECKHEAD: header, CHECKTOTAL } = root.CHECK;
  const kind = KINDS_BY_TYPE[`${header.DOCTYPE}.${header.DOCSUBTYPE}`];
  assertValid(kind, 'Невідомий тип документа');
  return {
    kind,
    header,
    time: getDocumentTime(header),
    totalMinor: CHECKTOTAL?.SUM,
    counters: countCheck(kind, root.CHECK),
  };
}
