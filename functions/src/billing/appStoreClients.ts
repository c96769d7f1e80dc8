import { AppStoreServerAPIClient, Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { appStorePrivateKey } from '../secrets';
import { getSettings } from '../settings';

export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

const TIMEOUT_MS = 10_000;

/** Apple's client fixes its address and has no timeout; `makeFetchRequest` is its hook for another transport. */
export class AppStoreApiClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;

  constructor(environment: SignedEnvironment) {
    const settings = getSettings();
    const { APP_STORE_KEY_ID: keyId, APP_STORE_ISSUER_ID: issuerId, APP_STORE_BUNDLE_ID: bundleId } = settings;
    super(appStorePrivateKey.value(), keyId, issuerId, bundleId, environment);
    this.apiUrl = environment === Environment.SANDBOX ? settings.APP_STORE_SANDBOX_API_URL : settings.APP_STORE_API_URL;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response: Promise<unknown> = fetch(`${this.apiUrl}${path}?${query}`, { method, body, headers, signal });
    // The library declares node-fetch's Response and uses only `ok`, `status` and `json`, which Node's also has.
    return response as Promise<never>;
  }
}

export function createVerifier(environment: SignedEnvironment): SignedDataVerifier {
  const settings = getSettings();
  return new SignedDataVerifier(
    settings.APP_STORE_ROOT_CERTIFICATES,
    settings.APP_STORE_REVOCATION_CHECKS,
    environment,
    settings.APP_STORE_BUNDLE_ID,
    settings.APP_STORE_APP_ID,
  );
}
