import { getMonth, getYear, type IsoDate } from '../dates';
import { toDecimalString } from '../money';
import { decodeWindows1251, encodeXml, type XmlElement } from '../xml';
import type { FormCode } from './formCodes';
import type { Filer, ReturnFile } from './types';

/** What every return needs besides its figures. */
export interface ReturnContext {
  filer: Filer;
  fillDate: IsoDate;
  /** How many times this return was sent before. */
  resendCount: number;
}

interface ReturnHeader extends ReturnContext {
  /** 2 is a quarter, 3 a half-year, 4 three quarters and 5 a year. */
  periodType: number;
  periodEnd: IsoDate;
}

export interface ReturnForm {
  code: FormCode;
  /** The form's number among those with the same code in one return, from 1. */
  sequenceNumber: number;
  body: XmlElement;
}

export type TableRow = Record<string, string | number | undefined>;

const ORIGINAL_TYPE = 0;
const ORIGINAL_STATE = 1;
const MAX_FORMS_PER_CODE = 3;
const LINK_TYPES = { toAnnex: 1, toMainForm: 2 };

const padNumber = (value: string | number, length: number) => String(value).padStart(length, '0');

/** `DDMMYYYY` */
export function formatReturnDate(date: IsoDate): string {
  return date.split('-').reverse().join('');
}

/** A row with nothing to declare is left out. */
export function formatOptionalAmount(amountMinor: number): string | undefined {
  return amountMinor === 0 ? undefined : toDecimalString(amountMinor);
}

/** The schemas allow a checkbox to be 1 or absent, never 0. */
export function formatCheckbox(isChecked: boolean): 1 | undefined {
  return isChecked ? 1 : undefined;
}

/** The signature line takes the given name, then the surname in capitals. */
export function formatSignerName({ name }: Filer): string {
  const [lastName, firstName] = name.split(' ');
  return `${firstName} ${lastName.toUpperCase()}`;
}

/** A table is written column by column, in the key order of the first row. */
export function buildTable(rows: readonly TableRow[]): XmlElement {
  const buildCells = (column: string) =>
    rows.flatMap((row, index) => (row[column] === undefined ? [] : { '@ROWNUM': index + 1, '#text': row[column] }));
  return Object.fromEntries(Object.keys(rows[0]).map((column) => [`T1RXXXX${column}`, buildCells(column)]));
}

/** Receipts name only the file, so each resend takes new numbers and with them new file names. */
function getDocumentNumber({ resendCount }: ReturnHeader, { sequenceNumber }: ReturnForm): number {
  return resendCount * MAX_FORMS_PER_CODE + sequenceNumber;
}

function buildFormIdentity(header: ReturnHeader, form: ReturnForm): XmlElement {
  const { code } = form;
  return {
    C_DOC: code.slice(0, 3),
    C_DOC_SUB: code.slice(3, 6),
    C_DOC_VER: Number(code.slice(6)),
    C_DOC_TYPE: ORIGINAL_TYPE,
    C_DOC_CNT: getDocumentNumber(header, form),
  };
}

function buildFileName(header: ReturnHeader, form: ReturnForm): string {
  const { filer, periodType, periodEnd } = header;
  const parts = [
    filer.taxOfficeCode,
    filer.taxId,
    form.code,
    ORIGINAL_STATE,
    padNumber(ORIGINAL_TYPE, 2),
    padNumber(getDocumentNumber(header, form), 7),
    periodType,
    padNumber(getMonth(periodEnd), 2),
    getYear(periodEnd),
    filer.taxOfficeCode,
  ];
  return `${parts.join('')}.xml`;
}

function buildFile(header: ReturnHeader, form: ReturnForm, linkedForms: ReturnForm[], linkType: number): ReturnFile {
  const { filer, periodType, periodEnd, fillDate } = header;
  const taxOfficeNumber = Number(filer.taxOfficeCode);
  const links = linkedForms.map((linkedForm, index) => ({
    '@NUM': index + 1,
    '@TYPE': linkType,
    ...buildFormIdentity(header, linkedForm),
    C_DOC_STAN: ORIGINAL_STATE,
    FILENAME: buildFileName(header, linkedForm),
  }));

  const bytes = encodeXml({
    DECLAR: {
      '@xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
      '@xsi:noNamespaceSchemaLocation': `${form.code}.xsd`,
      DECLARHEAD: {
        TIN: filer.taxId,
        ...buildFormIdentity(header, form),
        C_REG: Math.floor(taxOfficeNumber / 100),
        C_RAJ: taxOfficeNumber % 100,
        PERIOD_MONTH: getMonth(periodEnd),
        PERIOD_TYPE: periodType,
        PERIOD_YEAR: getYear(periodEnd),
        C_STI_ORIG: taxOfficeNumber,
        C_DOC_STAN: ORIGINAL_STATE,
        LINKED_DOCS: links.length > 0 ? { DOC: links } : { '@xsi:nil': 'true' },
        D_FILL: formatReturnDate(fillDate),
      },
      DECLARBODY: form.body,
    },
  });
  return { fileName: buildFileName(header, form), xml: decodeWindows1251(bytes) };
}

/** One file for each form, main form first, with the links that the tax service checks between them. */
export function buildReturnFiles(header: ReturnHeader, mainForm: ReturnForm, annexes: ReturnForm[]): ReturnFile[] {
  return [
    buildFile(header, mainForm, annexes, LINK_TYPES.toAnnex),
    ...annexes.map((annex) => buildFile(header, annex, [mainForm], LINK_TYPES.toMainForm)),
  ];
}
