import type { Fetch } from '@/api/http';
import { encodeUtf8 } from '@/domain/signature/bytes';

export type Reply = Awaited<ReturnType<Fetch>>;

export function createBytesReply(bytes: Uint8Array, status = 200): Reply {
  return { status, headers: new Headers(), arrayBuffer: async () => new Uint8Array(bytes).buffer };
}

export const createJsonReply = (body: unknown, status = 200) =>
  createBytesReply(encodeUtf8(JSON.stringify(body)), status);

export function createErrorReply(status: number, description: string): Reply {
  return createJsonReply({ error: 'Помилка', error_description: description }, status);
}

export function getBodyBytes(body: string | Uint8Array = ''): Uint8Array {
  return typeof body === 'string' ? encodeUtf8(body) : body;
}
