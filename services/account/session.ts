import { z } from 'zod';
import { entitlementSchema, FREE_ENTITLEMENT } from '@/domain/account/contract';
import type { AppDependencies } from '../dependencies';
import type { AccountSession, AccountUser } from './dependencies';

type SessionDependencies = Pick<AppDependencies, 'accountState' | 'cache' | 'dataChanges'>;

const CACHE_KEY = 'account.session';

const sessionSchema = z.object({
  user: z.object({ uid: z.string(), email: z.string() }).optional(),
  entitlement: entitlementSchema,
});

export const SIGNED_OUT_SESSION: AccountSession = { entitlement: FREE_ENTITLEMENT };

export function getAccountUser({ accountState }: SessionDependencies): AccountUser | undefined {
  return accountState.session.user;
}

export async function readCachedSession({ cache }: SessionDependencies): Promise<AccountSession> {
  const json = await cache.getItem(CACHE_KEY);
  return json === null ? SIGNED_OUT_SESSION : sessionSchema.parse(JSON.parse(json));
}

export async function saveSession(
  { accountState, cache, dataChanges }: SessionDependencies,
  session: AccountSession,
): Promise<void> {
  const json = JSON.stringify(session);
  // Most refreshes change nothing, and a notification makes every screen run its queries again.
  if (json !== JSON.stringify(accountState.session)) {
    accountState.session = session;
    dataChanges.notify();
  }
  await cache.setItem(CACHE_KEY, json);
}
