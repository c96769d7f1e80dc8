import { z } from 'zod';
import { concatBytes, decodeUtf8, encodeBase64 } from '@/domain/bytes';
import { encodeTransportHeader, sealSignedData } from '@/domain/cabinet/transport';
import type { EnvelopeCipher } from '@/domain/signature/envelope';
import type { Certificate } from '@/domain/signature/types';
import { createJsonReply, createReply, type Reply } from '../replies';
import { createErrorReply } from './createErrorReply';
import { listReceipts, type FakeReceipt } from './fakeReceipts';
import {
  checkDocument,
  checkLinkedDocuments,
  openClientContainer,
  Refusal,
  type CheckedDocument,
} from './fakeReportChecks';
import type { ServerState, StoredFiling } from './serverState';
import { signAsTaxService } from './testKeys';

interface ExchangeContext {
  state: ServerState;
  cipher: EnvelopeCipher;
  now: Date;
}

/** Above 2⁵³, so a client that reads it as a number loses the filing. */
const FIRST_SUBMISSION_ID = 2650000000000000001n;
const EMPTY_RESULT = { id: null, message: null, kvt1Fname: null, kvt1Base64: null, kvtList: null };

const reportSchema = z.array(z.object({ fname: z.string(), contentBase64: z.string() })).min(1);

const getReceiptName = (filing: StoredFiling) => filing.fileName.replace(/xml$/, 'KVT');

function sealReceipt(
  { cipher, now }: ExchangeContext,
  filing: StoredFiling,
  receipt: FakeReceipt,
  recipient: Certificate,
): string {
  const blocks = sealSignedData(signAsTaxService(receipt.bytes, now), cipher, recipient);
  return encodeBase64(concatBytes(encodeTransportHeader({ FILENAME: getReceiptName(filing) }), blocks));
}

function findRejectionReason(state: ServerState, { identity }: CheckedDocument): string | undefined {
  if (state.getSettings().fault === 'rejectFiling') return 'Податкова адреса не вiдповiдає облiковим даним платника.';
  const isDuplicate = state
    .listFilings()
    .some(
      (filing) =>
        filing.isAccepted &&
        filing.taxId === identity.taxId &&
        filing.formCode === identity.formCode &&
        filing.periodYear === identity.periodYear &&
        filing.periodMonth === identity.periodMonth,
    );
  return isDuplicate ? 'Звiтний документ за цей перiод уже подано.' : undefined;
}

function storeFiling({ state, now }: ExchangeContext, documents: CheckedDocument[]): StoredFiling {
  const [mainForm] = documents;
  const rejectionReason = findRejectionReason(state, mainForm);
  const filing: StoredFiling = {
    ...mainForm.identity,
    id: String(FIRST_SUBMISSION_ID + BigInt(state.listFilings().length)),
    fileName: mainForm.fileName,
    sequenceNumber: mainForm.sequenceNumber,
    receivedTime: now.getTime(),
    isAccepted: rejectionReason === undefined,
    rejectionReason,
    remainingPollCount: state.getSettings().pendingPollCount,
    files: documents.map(({ fileName, xml }) => ({ fileName, xml })),
  };
  state.addFiling(filing);
  return filing;
}

function answerReport(context: ExchangeContext, body: string): Reply {
  const { fault } = context.state.getSettings();
  const entries = reportSchema.safeParse(JSON.parse(body)).data;
  if (!entries) return createErrorReply(400, 'Очікується масив документів');

  const containers = entries.map(({ fname, contentBase64 }) => ({
    fname,
    ...openClientContainer(contentBase64, context.cipher, context.now),
  }));
  const documents = containers.map(({ fname, content, signerTaxId }) => checkDocument(fname, content, signerTaxId));
  checkLinkedDocuments(documents);
  if (fault === 'revokedKey') throw new Refusal('ERROR_SERTIF', 'Сертифікат скасовано');
  if (fault === 'schemaError') throw new Refusal('ERROR_XSD', 'Документ не відповідає схемі');
  if (fault === 'databaseError') throw new Refusal('ERROR_DB', 'Помилка бази даних');
  if (fault === 'dropBeforeStoring') throw new TypeError('Network request failed');

  const filing = storeFiling(context, documents);
  if (fault === 'dropAfterStoring') throw new TypeError('Network request failed');
  const kvt1Base64 = sealReceipt(context, filing, listReceipts(filing)[0], containers[0].sender);
  const json = JSON.stringify({ ...EMPTY_RESULT, status: 'OK', kvt1Fname: getReceiptName(filing), kvt1Base64 });
  return createReply(200, json.replace('"id":null', `"id":${filing.id}`));
}

function answerReceiptRequest(context: ExchangeContext, body: string): Reply {
  const { sender, content, signerTaxId } = openClientContainer(body, context.cipher, context.now);
  const [filing] = context.state.pollFilings(({ id, taxId }) => id === decodeUtf8(content) && taxId === signerTaxId);
  if (!filing) return createJsonReply(200, { ...EMPTY_RESULT, status: 'NOT_KVT' });

  const kvtList = listReceipts(filing).map((receipt) => ({
    numKvt: receipt.number,
    finalKvt: receipt.number === 2 ? 1 : 0,
    status: receipt.number === 2 && !filing.isAccepted ? -1 : 1,
    kvtFname: getReceiptName(filing),
    kvtBase64: sealReceipt(context, filing, receipt, sender),
  }));
  return createJsonReply(200, { ...EMPTY_RESULT, status: 'OK', kvtList });
}

export function answerExchangeRequest(context: ExchangeContext, path: string, body: string): Reply {
  try {
    if (path === '/cabinet/public/api/exchange/report') return answerReport(context, body);
    if (path === '/cabinet/public/api/exchange/kvt_by_id') return answerReceiptRequest(context, body);
    return createErrorReply(404, 'Не знайдено');
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return createJsonReply(200, { ...EMPTY_RESULT, status: error.status, message: error.message });
  }
}
