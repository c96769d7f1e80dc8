import { encode } from 'iconv-lite';
import type { Fetch } from '@/api/http';

export type Reply = Awaited<ReturnType<Fetch>>;

export function createReply(status: number, text: string, encoding = 'utf8'): Reply {
  return { status, headers: new Headers(), arrayBuffer: async () => new Uint8Array(encode(text, encoding)).buffer };
}

/** What a gateway or firewall sends in place of the API's own reply. */
export function createHtmlReply(status: number, title: string): Reply {
  return createReply(status, `<html><body><h1>${status} ${title}</h1></body></html>`);
}
