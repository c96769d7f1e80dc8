import { millisecondsInMinute } from 'date-fns/constants';
import { selectBankConnection, updateBankConnection } from '@/db/bankConnections';
import { hasErrorCode } from '@/domain/errors';
import { getErrorCode } from '@/utils/errorMessages';
import type { AppDependencies } from '../dependencies';
import { writeData } from '../profiles/writeProfileData';

export const RATE_LIMIT_DELAY_MS = 61_000;
const MAX_RETRY_DELAY_MS = 30 * millisecondsInMinute;

export const HEALTHY_STATUS = { status: 'ok', errorCode: null, failureCount: 0, retryAt: null } as const;

/** Only the bank's own refusal of the credential ends syncing. Any other failure is retried with exponential backoff. */
export function recordSyncFailure(dependencies: AppDependencies, connectionId: string, error: unknown): void {
  const errorCode = getErrorCode(error);
  const isRevoked = hasErrorCode(error, 'banks.errors.credentialRefused', 'banks.errors.accessRestricted');
  const now = dependencies.clock.getNow().getTime();

  writeData(dependencies, (database) => {
    const failureCount = selectBankConnection(database, connectionId)?.failureCount ?? 0;
    const retryDelayMs = Math.min(RATE_LIMIT_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    updateBankConnection(database, connectionId, {
      status: isRevoked ? 'revoked' : 'error',
      errorCode,
      failureCount: failureCount + 1,
      retryAt: isRevoked ? null : new Date(now + retryDelayMs),
      ...(errorCode === 'banks.errors.rateLimited' && { nextRequestAt: new Date(now + RATE_LIMIT_DELAY_MS) }),
    });
  });
}
