import { AppError } from '@/domain/errors';

export interface HttpRequest {
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  redirect?: 'error';
  signal?: AbortSignal;
}

/** The part of the standard `fetch` that the clients use. */
export type Fetch = (url: string, request: HttpRequest) => Promise<Pick<Response, 'status' | 'arrayBuffer'>>;

export interface HttpResponse {
  status: number;
  bytes: Uint8Array;
}

const DEFAULT_TIMEOUT_MS = 30_000;

/**
 * Sends one request and reads the whole reply, whatever its status. Throws `common.errors.timeout` or
 * `common.errors.offline`; after either, the server may or may not have received the request.
 */
export async function sendRequest(
  fetch: Fetch,
  url: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, ...request }: Omit<HttpRequest, 'signal'> & { timeoutMs?: number } = {},
): Promise<HttpResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    // On Android, an abort in the middle of the body resolves with the bytes received so far.
    if (controller.signal.aborted) throw new Error('sendRequest: the body is truncated');
    return { status: response.status, bytes };
  } catch {
    // Only the host is named: a path can hold an account number, and the native error can quote a header's token.
    const { host } = new URL(url);
    throw controller.signal.aborted
      ? new AppError('common.errors.timeout', `sendRequest: no reply from ${host} (timeoutMs=${timeoutMs})`)
      : new AppError('common.errors.offline', `sendRequest: connection to ${host} failed`);
  } finally {
    clearTimeout(timer);
  }
}
