import type { UsageClient } from '@/services/account/dependencies';
import { sendRequest, type Fetch } from '../http';

/** Uses plain HTTP, because the Firebase SDK would attach the signed-in user's ID token. */
export function createUsageClient(fetch: Fetch, functionsUrl: string): UsageClient {
  return {
    async sendEvent(event) {
      await sendRequest(fetch, `${functionsUrl}/recordUsageEvent`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(event),
      });
    },
  };
}
