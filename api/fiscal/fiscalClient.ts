import type { z } from 'zod';
import { concatBytes, decodeBase64, decodeUtf8, encodeUtf8, prefixWithLength, type Bytes } from '@/domain/bytes';
import { toKyivTimestamp } from '@/domain/dates';
import { decodeXml } from '@/domain/xml';
import type { RandomSource } from '@/services/device';
import { MAX_PACKAGE_DOCUMENT_COUNT, type FiscalClient } from '@/services/register/fiscalClient';
import type { Signer } from '@/services/signature/signer';
import { sendRequest, type Fetch } from '../http';
import { createHttpError, createServerError, readReply } from './errors';
import * as schemas from './schemas';

export const FISCAL_SERVER_URL = 'https://fs.tax.gov.ua:8643/fs';

// A customer waits through the first two before the register goes offline.
const CONNECTION_CHECK_TIMEOUT_MS = 4_000;
const REQUEST_TIMEOUT_MS = 10_000;
const PACKAGE_TIMEOUT_MS_PER_DOCUMENT = 1_000;

/** The server's 200 KB, less room for the package's own signature and certificate. */
const MAX_PACKAGE_BYTE_COUNT = 190_000;

function readTicket(signedTicket: Uint8Array) {
  const { readSignedContent } =
    require('@/domain/signature/signedData') as typeof import('@/domain/signature/signedData');
  return schemas.ticketSchema.parse(decodeXml(readSignedContent(signedTicket)));
}

export function createFiscalClient(fetch: Fetch, random: RandomSource): FiscalClient {
  async function postBody(path: 'cmd' | 'doc' | 'pck', body: string | Bytes, timeoutMs: number): Promise<Uint8Array> {
    const response = await sendRequest(fetch, `${FISCAL_SERVER_URL}/${path}`, {
      method: 'POST',
      headers: { 'Content-Type': typeof body === 'string' ? 'application/json' : 'application/octet-stream' },
      body,
      timeoutMs,
    });
    // Only 204 means "no data": an empty body under 200 is a truncated reply.
    if (response.status === 204) return encodeUtf8('{}');
    if (response.status !== 200) throw createHttpError(response);
    return response.bytes;
  }

  async function sendCommand<Schema extends z.ZodType>(
    command: { Command: string } & Record<string, unknown>,
    schema: Schema,
    { signer, timeoutMs = REQUEST_TIMEOUT_MS }: { signer?: Signer; timeoutMs?: number },
  ): Promise<z.output<Schema>> {
    const json = JSON.stringify({ ...command, UID: random.createId() });
    const bytes = await postBody('cmd', signer ? signer.signContent(encodeUtf8(json)) : json, timeoutMs);
    const reply: unknown = readReply(() => JSON.parse(decodeUtf8(bytes)));
    const failure = schemas.commandErrorSchema.safeParse(reply).data;
    if (failure) throw createServerError(failure.ErrorCode, failure.ErrorMessage);
    return readReply(() => schema.parse(reply));
  }

  return {
    fetchServerTime: () =>
      sendCommand({ Command: 'ServerState' }, schemas.serverTimeSchema, { timeoutMs: CONNECTION_CHECK_TIMEOUT_MS }),

    fetchRegisters: (signer) => sendCommand({ Command: 'Objects' }, schemas.registersSchema, { signer }),

    fetchRegisterState(signer, registerNumber, { offlineSession, time }) {
      const command = {
        Command: 'TransactionsRegistrarState',
        NumFiscal: registerNumber,
        OfflineSessionId: offlineSession?.sessionId,
        OfflineSeed: offlineSession?.seed,
        // The server drops the command if it arrives late, when it could undo an acknowledged end of the session.
        Timestamp: toKyivTimestamp(time),
        Timeout: REQUEST_TIMEOUT_MS,
      };
      return sendCommand(command, schemas.registerStateSchema, { signer });
    },

    fetchOpenShift: (signer, registerNumber) =>
      sendCommand({ Command: 'LastShiftTotals', NumFiscal: registerNumber }, schemas.openShiftSchema, { signer }),

    async fetchDocumentIds(signer, registerNumber, localNumber) {
      const { NumFiscal, DocClass } = await sendCommand(
        { Command: 'DocumentInfoByLocalNum', NumFiscal: registerNumber, NumLocal: localNumber },
        schemas.documentInfoSchema,
        { signer },
      );
      const { Data } = await sendCommand(
        { Command: `${DocClass}Ext`, RegistrarNumFiscal: registerNumber, NumFiscal, Type: 1 },
        schemas.documentDataSchema,
        { signer: DocClass === 'ZRep' ? signer : undefined },
      );
      const uid = readReply(() => schemas.documentUidSchema.parse(decodeXml(decodeBase64(Data))));
      return { uid, fiscalNo: NumFiscal };
    },

    async sendDocument(signer, xml) {
      const bytes = await postBody('doc', await signer.signWithTimestamp(xml), REQUEST_TIMEOUT_MS);
      const { errorCode, errorText, ...ticket } = readReply(() => readTicket(bytes));
      if (errorCode !== 0) throw createServerError(errorCode, errorText);
      return ticket;
    },

    async sendPackage(signer, documents, onSigned) {
      const parts: Uint8Array[] = [];
      let byteCount = 0;
      for (const xml of documents.slice(0, MAX_PACKAGE_DOCUMENT_COUNT)) {
        const part = prefixWithLength(signer.signContent(xml));
        byteCount += part.length;
        if (byteCount > MAX_PACKAGE_BYTE_COUNT) break;
        await onSigned?.(parts.length);
        parts.push(part);
      }
      const timeoutMs = REQUEST_TIMEOUT_MS + parts.length * PACKAGE_TIMEOUT_MS_PER_DOCUMENT;
      const text = decodeUtf8(await postBody('pck', signer.signContent(concatBytes(...parts)), timeoutMs));
      const offlineCredentials =
        text.trim() === 'OK' ? null : readReply(() => schemas.offlineCredentialsSchema.parse(JSON.parse(text)));
      return { sentCount: parts.length, offlineCredentials };
    },
  };
}
