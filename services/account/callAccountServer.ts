import { AppError, hasErrorCode } from '@/domain/errors';
import type { AppDependencies } from '../dependencies';
import type { AccountClient } from './dependencies';
import { saveSession, SIGNED_OUT_SESSION } from './session';

const TIMEOUT_MS = 15_000;

/** Stops waiting for `request` after `TIMEOUT_MS`, without cancelling it. Signs out a user whom the server rejects. */
export async function callAccountServer<Result>(
  dependencies: AppDependencies,
  request: (client: AccountClient) => Promise<Result>,
): Promise<Result> {
  const client = dependencies.getAccountClient();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `callAccountServer: no reply (timeoutMs=${TIMEOUT_MS})`;
    timer = setTimeout(() => reject(new AppError('account.errors.timeout', message)), TIMEOUT_MS);
  });

  try {
    return await Promise.race([request(client), timeout]);
  } catch (error) {
    if (hasErrorCode(error, 'account.errors.sessionEnded')) {
      await client.signOut();
      await saveSession(dependencies, SIGNED_OUT_SESSION);
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
