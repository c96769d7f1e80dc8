import { Buffer } from 'buffer';
import type { Fetch, HttpRequest } from '@/api/http';
import { decodeUtf8 } from '@/domain/bytes';
import { formatDocumentTime } from '@/domain/register/documents';
import { encodeXml, type XmlElement } from '@/domain/xml';
import type { Clock } from '@/services/device';
import { createReply } from '../replies';
import type { DevStorage } from '../storage';
import { answerCommand, getOfflineFields, listDocuments, type Command } from './answerCommand';
import { parseDocument } from './parseDocument';
import { registerOnlineDocument, registerPackage } from './registerDocuments';
import { assertRule, readOrReject, Rejection } from './rejection';
import { createServerState } from './serverState';

const MIN_BODY_BYTE_COUNT = 10;
const MAX_BODY_BYTE_COUNT = 200 * 1024;

interface ServerOptions {
  storage: DevStorage;
  clock: Clock;
  isVatPayer(taxId: string): boolean;
  /** Throws when the signature is invalid. */
  verifySignature(signedBytes: Uint8Array): {
    content: Uint8Array;
    certificate: { taxId?: string; ownerName: string };
    certificateCount: number;
    hasTimestamp: boolean;
  };
  signTicket(content: Uint8Array, now: Date): Uint8Array;
}

interface Reply {
  status: number;
  body?: string | Uint8Array;
}

function splitPackage(content: Uint8Array): Uint8Array[] {
  const buffer = Buffer.from(content);
  const parts: Uint8Array[] = [];
  for (let offset = 0; offset < buffer.length;) {
    const endOffset = offset + 4 + buffer.readUInt32LE(offset);
    parts.push(Uint8Array.from(content.subarray(offset + 4, endOffset)));
    offset = endOffset;
  }
  return parts;
}

/** The tax service's fiscal server, on its wire protocol. */
export function createFiscalServer({ storage, clock, isVatPayer, verifySignature, signTicket }: ServerOptions) {
  const state = createServerState(storage);

  function openSignedBody(body: string | Uint8Array) {
    assertRule(typeof body !== 'string', 'DocumentValidationError', 'Дані не підписано');
    const { certificate, certificateCount, ...signed } = readOrReject(() => verifySignature(body), 'Недійсний підпис');
    assertRule(certificateCount === 1, 'DocumentValidationError', 'Підпис має містити лише сертифікат підписувача');
    const { taxId = '', ownerName } = certificate;
    return { ...signed, cashier: { taxId, ownerName }, signedBytes: body };
  }

  function receiveDocument(body: string | Uint8Array) {
    const { content, ...signed } = openSignedBody(body);
    return { ...parseDocument(content), ...signed, xml: content };
  }

  function createJsonReply(value: object): Reply {
    const { quotesNumbers } = state.getSwitches();
    const body = JSON.stringify(value, (_key, item) =>
      quotesNumbers && typeof item === 'number' ? String(item) : item,
    );
    return { status: 200, body };
  }

  function createTicketReply(elements: XmlElement): Reply {
    const [date, time] = formatDocumentTime(clock.getNow().getTime());
    const ticket = { UID: elements.UID, ORDERDATE: date, ORDERTIME: time, ...elements, VER: 1 };
    return { status: 200, body: signTicket(encodeXml({ TICKET: ticket }), clock.getNow()) };
  }

  function handleCommand(body: string | Uint8Array): Reply {
    const signed = typeof body === 'string' ? undefined : openSignedBody(body);
    const command: Command = JSON.parse(signed ? decodeUtf8(signed.content) : String(body));
    const now = clock.getNow();
    const reply = answerCommand({ state, now, cashier: signed?.cashier, isVatPayer }, command);
    return reply ? createJsonReply({ UID: command.UID, Timestamp: now.toISOString(), ...reply }) : { status: 204 };
  }

  function handleDocument(body: string | Uint8Array): Reply {
    const document = receiveDocument(body);
    const isTimestampMissing = state.getSwitches().requiresTimestamp && !document.hasTimestamp;
    assertRule(!isTimestampMissing, 'DocumentValidationError', 'Підпис не містить позначки часу');
    const { register, record } = registerOnlineDocument(state, document, clock.getNow());
    const offline = record.kind === 'openShift' ? getOfflineFields(state, register) : undefined;
    return createTicketReply({
      UID: document.header.UID,
      ORDERNUM: record.localNumber,
      ORDERTAXNUM: record.fiscalNo,
      OFFLINESESSIONID: offline?.OfflineSessionId ?? undefined,
      OFFLINESEED: offline?.OfflineSeed ?? undefined,
      ERRORCODE: 0,
    });
  }

  function handlePackage(body: string | Uint8Array): Reply {
    const { content } = openSignedBody(body);
    const parts = readOrReject(() => splitPackage(content), 'Пошкоджений пакет');
    const register = registerPackage(state, parts.map(receiveDocument));
    return register.endedSession ? createJsonReply(getOfflineFields(state, register)) : { status: 200, body: 'OK' };
  }

  function handleRequest(path: string, { method, headers, body = '' }: HttpRequest): Reply {
    const handleBody = { '/fs/cmd': handleCommand, '/fs/doc': handleDocument, '/fs/pck': handlePackage }[path];
    const expectedType = typeof body === 'string' ? 'application/json' : 'application/octet-stream';
    if (method !== 'POST') return { status: 405 };
    if (!handleBody) return { status: 403 };
    if (headers?.['Content-Type'] !== expectedType) return { status: 415 };
    if (body.length < MIN_BODY_BYTE_COUNT || body.length > MAX_BODY_BYTE_COUNT) return { status: 416 };
    try {
      return handleBody(body);
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      return path === '/fs/doc' && state.getSwitches().sendsErrorsAsTickets
        ? createTicketReply({ ERRORCODE: error.code, ERRORTEXT: error.message })
        : { status: 400, body: `Код помилки: ${error.code} ${error.name}\r\n${error.message}` };
    }
  }

  const fetch: Fetch = async (url, request) => {
    const { pathname } = new URL(url);
    const { outage, connectionDrop } = state.getSwitches();
    const drop = pathname === '/fs/cmd' ? 'none' : connectionDrop;
    if (outage === 'unreachable' || drop === 'beforeRegistering') throw new TypeError('Network request failed');
    const { status, body }: Reply = outage === 'status503' ? { status: 503 } : handleRequest(pathname, request);
    if (drop === 'afterRegistering') throw new TypeError('Network request failed');
    return createReply(status, body);
  };

  return {
    fetch,
    getSwitches: state.getSwitches,
    setSwitches: state.setSwitches,
    listDocuments: (registerNumber: string) => listDocuments(state, registerNumber),
  };
}
