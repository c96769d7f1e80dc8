import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/account/contract';
import type { AppDependencies } from '../dependencies';
import { callAccountServer } from './callAccountServer';
import { readCachedSession, saveSession, SIGNED_OUT_SESSION } from './session';

/** The entitlement in force now: the last one read from the server, until it runs out. */
export function getEntitlement({ accountState, clock }: AppDependencies): Entitlement {
  const { entitlement } = accountState.session;
  return entitlement.tier !== 'free' && clock.getNow() < new Date(entitlement.until) ? entitlement : FREE_ENTITLEMENT;
}

export function hasPaidAccess(dependencies: AppDependencies): boolean {
  return getEntitlement(dependencies).tier !== 'free';
}

/** Runs at start-up, before the first screen. An unreadable cache costs a sign-in and must not stop the launch. */
export async function loadCachedEntitlement(dependencies: AppDependencies): Promise<void> {
  dependencies.accountState.session = await readCachedSession(dependencies).catch(() => SIGNED_OUT_SESSION);
}

/** Reads the entitlement from the server. When that fails, the cached one stays. */
export async function refreshEntitlement(dependencies: AppDependencies): Promise<void> {
  const initialSession = dependencies.accountState.session;

  await callAccountServer(dependencies, async (client) => {
    const user = await client.getCurrentUser();
    const session = user ? { user, entitlement: await client.fetchEntitlement(user.uid) } : SIGNED_OUT_SESSION;
    // A purchase or a sign-out during the read is newer than its result.
    if (dependencies.accountState.session === initialSession) await saveSession(dependencies, session);
  });
}
