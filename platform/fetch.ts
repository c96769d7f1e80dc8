import { fetch } from 'expo/fetch';
import { storageProtectionModule } from '@/modules/storage-protection';

type FetchOptions = Parameters<typeof fetch>[1] & { headers?: Record<string, string> };

/**
 * Returns a `fetch` that leaves nothing on the phone. By default both platforms write replies to an unencrypted cache,
 * iOS with the request's token, and one cookie store would serve all proprietors. Call it before the first request.
 */
export function createUncachedFetch() {
  storageProtectionModule?.disableHttpCache();

  return (url: string, options: FetchOptions) =>
    fetch(url, { ...options, credentials: 'omit', headers: { ...options.headers, 'Cache-Control': 'no-store' } });
}
