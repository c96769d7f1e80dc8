import { millisecondsInMinute } from 'date-fns/constants';
import type { z } from 'zod';
import { isSameFileName, parseReceipt } from '@/domain/cabinet/receipts';
import type { FiledDocument, FilingReceipt } from '@/domain/cabinet/types';
import { AppError } from '@/domain/errors';
import { decodeXmlText } from '@/domain/xml';
import type { Signer } from '@/services/signature/signer';
import { readJsonBody, type CabinetConnection } from './connection';
import {
  createPageSchema,
  filedDocumentSchema,
  inboxMessageSchema,
  payerCardSchema,
  taxAccountsSchema,
} from './readSchemas';

const BASE_PATH = '/ws/public_api';
const MAX_PAGE_COUNT = 25;
const RECEIPT_FORM_PATTERN = /^[FJ]1499[12]/;
/** How far the phone's clock may be ahead of the cabinet's. */
const CLOCK_SKEW_MS = 10 * millisecondsInMinute;

export function createReadApi({ requestBytes, getAuthorizedHeaders }: CabinetConnection) {
  const fetchFile = (signer: Signer, path: string) =>
    requestBytes(BASE_PATH + path, { headers: getAuthorizedHeaders(signer) });

  async function fetchJson<Output>(signer: Signer, path: string, schema: z.ZodType<Output>): Promise<Output> {
    const headers = { ...getAuthorizedHeaders(signer), Accept: 'application/json' };
    return readJsonBody(await requestBytes(BASE_PATH + path, { headers }), schema);
  }

  /** Reads pages until the last one, or one that ends with an item for which `isPastEnd` holds. */
  async function fetchList<Item>(
    signer: Signer,
    getPath: (pageIndex: number) => string,
    itemSchema: z.ZodType<Item>,
    isPastEnd: (item: Item) => boolean = () => false,
  ): Promise<Item[]> {
    const items: Item[] = [];
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const { content, last } = await fetchJson(signer, getPath(pageIndex), createPageSchema(itemSchema));
      items.push(...content.filter((item) => !isPastEnd(item)));
      if (last || content.slice(-1).every(isPastEnd)) return items;
    }
    // A partial list could pass for proof that a return was never filed.
    throw new AppError('cabinet.errors.unexpectedReply', `fetchList: more than ${MAX_PAGE_COUNT} pages`);
  }

  async function findReceipts(signer: Signer, fileName: string, sentAt: Date): Promise<FilingReceipt[]> {
    const messages = await fetchList(
      signer,
      (pageIndex) => `/post/incoming?page=${pageIndex}`,
      inboxMessageSchema,
      ({ dateIn }) => dateIn !== undefined && dateIn.getTime() < sentAt.getTime() - CLOCK_SKEW_MS,
    );

    const receipts: FilingReceipt[] = [];
    for (const { id, periodYear } of messages.filter(({ cdoc }) => RECEIPT_FORM_PATTERN.test(cdoc))) {
      const parsed = parseReceipt(await fetchFile(signer, `/post/incoming/${periodYear}/${id}/xml`));
      if (!parsed.isForm && parsed.receipt.outcome === 'pending') {
        // Skipping it could pass for proof that the return never arrived.
        throw new AppError('cabinet.errors.unexpectedReply', `findReceipts: the message with id=${id} is unreadable`);
      }
      if (!isSameFileName(parsed.fileName, fileName)) continue;
      // The inbox is newest first, so a final receipt behind a newer one belongs to an earlier attempt.
      if (receipts.length > 0 && parsed.receipt.outcome !== 'pending') break;
      receipts.unshift(parsed.receipt);
    }
    return receipts;
  }

  return {
    findReceipts,
    fetchPayerCard: (signer: Signer) => fetchJson(signer, '/payer_card', payerCardSchema),
    fetchTaxAccounts: (signer: Signer, year: number) => fetchJson(signer, `/ta/splatp?year=${year}`, taxAccountsSchema),
    async fetchFiledDocuments(
      signer: Signer,
      { year, month }: { year: number; month: number },
    ): Promise<FiledDocument[]> {
      const getPath = (pageIndex: number) => `/reg_doc/list?periodYear=${year}&periodMonth=${month}&page=${pageIndex}`;
      return (await fetchList(signer, getPath, filedDocumentSchema)).map((document) => ({ ...document, year }));
    },
    fetchFiledXml: async (signer: Signer, { year, id }: FiledDocument) =>
      decodeXmlText(await fetchFile(signer, `/reg_doc/doc/${year}/${id}/xml`)),
  };
}
