import { FREE_ENTITLEMENT } from '@/domain/account/contract';
import type { AppDependencies } from '../dependencies';
import { runInBackground } from '../runInBackground';
import { getSettings } from '../settings';
import { callAccountServer } from './callAccountServer';
import type { AccountClient, AccountUser, Credentials } from './dependencies';
import { getAccountUser, saveSession, SIGNED_OUT_SESSION } from './session';
import { refreshSubscription } from './subscription';

/** The session is saved inside the call, so a reply that arrives after the timeout still signs the user in. */
function startSession(dependencies: AppDependencies, authenticate: (client: AccountClient) => Promise<AccountUser>) {
  return callAccountServer(dependencies, async (client) => {
    await saveSession(dependencies, { user: await authenticate(client), entitlement: FREE_ENTITLEMENT });
    runInBackground(dependencies, refreshSubscription(dependencies));
  });
}

export function signUp(dependencies: AppDependencies, credentials: Credentials): Promise<void> {
  return startSession(dependencies, (client) => client.signUp(credentials));
}

export function signInWithPassword(dependencies: AppDependencies, credentials: Credentials): Promise<void> {
  return startSession(dependencies, (client) => client.signInWithPassword(credentials));
}

export function signInWithCode(dependencies: AppDependencies, email: string, code: string): Promise<void> {
  return startSession(dependencies, (client) => client.signInWithCode(email, code));
}

export function requestSignInCode(dependencies: AppDependencies, email: string) {
  const { language } = getSettings(dependencies);
  return callAccountServer(dependencies, (client) => client.requestSignInCode(email, language));
}

export function sendPasswordReset(dependencies: AppDependencies, email: string): Promise<void> {
  const { language } = getSettings(dependencies);
  return callAccountServer(dependencies, (client) => client.sendPasswordReset(email, language));
}

/** Works offline, and when nobody is signed in. Profiles and their data stay. */
export async function signOut(dependencies: AppDependencies): Promise<void> {
  if (getAccountUser(dependencies)) await dependencies.getAccountClient().signOut();
  await saveSession(dependencies, SIGNED_OUT_SESSION);
}

export function deleteAccount(dependencies: AppDependencies): Promise<void> {
  return callAccountServer(dependencies, async (client) => {
    await client.deleteAccount();
    await signOut(dependencies);
  });
}
