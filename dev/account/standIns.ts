import { createUsageClient } from '@/api/firebase/usageClient';
import type { UsageEvent } from '@/domain/account/usageEvents';
import type { AccountDependencies, AccountSession } from '@/services/account/dependencies';
import { saveSession, SIGNED_OUT_SESSION } from '@/services/account/session';
import type { DevContext } from '../devContext';
import { createAccountClientStandIn } from './accountClientStandIn';
import { createStoreBillingStandIn } from './storeBillingStandIn';

const FUNCTIONS_HOST = 'functions.example';

/** It has no user, so no refresh replaces it, with or without the emulators. */
const GRANTED_SESSION: AccountSession = { entitlement: { tier: 'paid', until: '2029-12-31T12:00:00.000Z' } };

export function createAccountStandIns(context: DevContext) {
  const { core, network } = context;
  const { client, publishSubscription } = createAccountClientStandIn(context);
  const storeBilling = createStoreBillingStandIn(context, publishSubscription);

  const usageEvents: UsageEvent[] = [];
  network.addServer(FUNCTIONS_HOST, async (_url, request) => {
    usageEvents.push(JSON.parse(String(request.body)));
    return new Response(null, { status: 204 });
  });

  const dependencies: AccountDependencies = {
    accountState: { session: SIGNED_OUT_SESSION },
    getAccountClient: () => client,
    storeBilling,
    usageClient: createUsageClient(network.fetch, `https://${FUNCTIONS_HOST}`),
    legalLinks: { termsUrl: 'https://lichba.example/terms', privacyUrl: 'https://lichba.example/privacy' },
  };

  return {
    dependencies,
    client,
    storeBilling,
    /** What the fake intake server has received. */
    usageEvents,
    /** Grants or ends the paid package without a store, for tests, demos and screenshots. */
    setPaidAccess: (isPaid: boolean) =>
      saveSession({ ...core, ...dependencies }, isPaid ? GRANTED_SESSION : SIGNED_OUT_SESSION),
  };
}
