import type { Fetch } from '@/api/http';
import { encodeUtf8 } from '@/domain/bytes';

export type Reply = Awaited<ReturnType<Fetch>>;

export function getBodyBytes(body: string | Uint8Array = ''): Uint8Array {
  return typeof body === 'string' ? encodeUtf8(body) : body;
}

export function createReply(status: number, body?: string | Uint8Array): Reply {
  return { status, arrayBuffer: async () => new Uint8Array(getBodyBytes(body)).buffer };
}

export function createJsonReply(status: number, body: unknown): Reply {
  return createReply(status, JSON.stringify(body));
}

/** What a gateway or firewall sends in place of the API's own reply. */
export function createHtmlReply(status: number, title: string): Reply {
  return createReply(status, `<html><body><h1>${status} ${title}</h1></body></html>`);
}
