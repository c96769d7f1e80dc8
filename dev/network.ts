import type { Fetch, HttpRequest } from '@/api/http';
import type { DevStorage } from './storage';

const OFFLINE_KEY = 'network.isOffline';

/** `send()` reaches the fake server. */
type Interceptor = (
  send: (changedRequest?: HttpRequest) => ReturnType<Fetch>,
  url: string,
  request: HttpRequest,
) => ReturnType<Fetch>;

/** A `fetch` that reaches only the fake servers, by host name, and records what was sent. */
export function createFakeNetwork(storage: DevStorage) {
  const handlers = new Map<string, Fetch>();
  const requests: (HttpRequest & { url: string })[] = [];
  const isOffline = () => storage.readValue<boolean>(OFFLINE_KEY, false);
  let interceptRequest: Interceptor = (send) => send();

  const deliverRequest: Fetch = async (url, request) => {
    const handler = handlers.get(new URL(url).hostname);
    if (isOffline() || !handler) throw new TypeError('Network request failed');
    requests.push({ ...request, url });
    return handler(url, request);
  };
  const fetch: Fetch = (url, request) =>
    interceptRequest((changedRequest = request) => deliverRequest(url, changedRequest), url, request);

  return {
    fetch,
    requests,
    isOffline,
    setOffline: (value: boolean) => storage.writeValue(OFFLINE_KEY, value),
    addServer: (hostname: string, handler: Fetch) => void handlers.set(hostname, handler),
    setInterceptor: (interceptor: Interceptor) => void (interceptRequest = interceptor),
  };
}

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;
