import { z } from 'zod';
import { AppError } from '../errors';
import { parseDecimalString } from '../money';
import { parseXml } from '../xml';

/** Element texts by element name. An empty or nil element is absent. */
export type FormFields = Partial<Record<string, string>>;

export interface ParsedForm {
  /** Such as `F0103309`. */
  code: string;
  fields: FormFields;
  /** The rows of the form's table, by column name such as `G1S`. */
  rows: FormFields[];
}

const TABLE_PREFIX = 'T1RXXXX';

const cellSchema = z.union([
  z.string().transform((text) => ({ text, rowNumber: undefined })),
  z
    // Only text and attributes: an amount with a child element must not be read as empty, which means zero.
    .record(z.string().regex(/^[#@]/), z.string().optional())
    .transform((cell) => ({ text: cell['#text'], rowNumber: cell['@ROWNUM'] })),
]);

const formSchema = z.object({
  DECLAR: z.object({
    DECLARHEAD: z.object({ C_DOC: z.string(), C_DOC_SUB: z.string(), C_DOC_VER: z.string() }),
    DECLARBODY: z.record(z.string(), z.union([z.array(cellSchema), cellSchema.transform((cell) => [cell])])),
  }),
});

function parseDocument(xml: string) {
  try {
    return formSchema.parse(parseXml(xml)).DECLAR;
  } catch (cause) {
    throw new AppError('reports.errors.unreadableReturn', 'parseReturnForm: xml is not a DECLAR document', { cause });
  }
}

/** Reads a form that this app or another program wrote. */
export function parseReturnForm(xml: string): ParsedForm {
  const { DECLARHEAD: head, DECLARBODY: body } = parseDocument(xml);
  const fields: FormFields = {};
  const rows = new Map<string, FormFields>();

  for (const [name, cells] of Object.entries(body)) {
    for (const { text, rowNumber } of cells) {
      if (!text) continue;
      if (rowNumber) rows.set(rowNumber, { ...rows.get(rowNumber), [name.replace(TABLE_PREFIX, '')]: text });
      else fields[name] = text;
    }
  }
  return { code: head.C_DOC + head.C_DOC_SUB + head.C_DOC_VER.padStart(2, '0'), fields, rows: [...rows.values()] };
}

/** Minor units of an amount element. An absent element is zero. */
export function parseFormAmount(text = '0'): number {
  if (/^-?\d{1,13}(\.\d+)?$/.test(text)) return parseDecimalString(text);
  throw new AppError('reports.errors.unreadableReturn', 'parseFormAmount: text is not a decimal number');
}
