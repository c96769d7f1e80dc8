import { selectPendingFilingKeys } from '@/db/filings';
import type { FilingReceipt } from '@/domain/cabinet/types';
import { AppError, hasErrorCode } from '@/domain/errors';
import { isPending, isUndelivered } from '@/domain/filings/filingStatus';
import type { FilingKey } from '@/domain/filings/types';
import type { AppDependencies } from '../dependencies';
import { logUnexpectedError } from '../logUnexpectedError';
import { loadSigner } from '../signature/signatureKey';
import type { Signer } from '../signature/signer';
import { adoptCabinetCopy, isExplicitlyAccepted } from './cabinetCopies';
import { interpretReceipts, recordOutcome } from './outcomes';
import { getFiling } from './returns';

/** Receipt 2 usually takes a minute or two, and may take until the next working day. */
const POLL_DELAYS_MS = [0, 10_000, 30_000, 60_000, 120_000];

/** Asks for a pending filing's receipts by its submission id, then in the inbox, and last searches the register. */
async function refreshStatus(dependencies: AppDependencies, signer: Signer, key: FilingKey): Promise<void> {
  const { cabinetClient, clock } = dependencies;
  const filing = getFiling(dependencies, key);
  if (!filing?.submittedAt || !isPending(filing)) return;

  const searchedAt = clock.getNow();
  let receipts: FilingReceipt[];
  try {
    receipts = filing.submissionId ? await cabinetClient.fetchReceipts(signer, filing.submissionId) : [];
    if (receipts.length === 0)
      receipts = await cabinetClient.findReceipts(signer, filing.files[0].fileName, filing.submittedAt);
  } catch (error) {
    // An unreadable message stays in the inbox and fails every search, so only the register can settle the filing.
    const isUnreadable = hasErrorCode(error, 'cabinet.errors.unexpectedReply');
    if (isUnreadable && (await adoptCabinetCopy(dependencies, signer, filing, isExplicitlyAccepted))) return;
    throw error;
  }
  if (receipts.length > 0) {
    const changes = interpretReceipts(receipts);
    if (changes.status !== 'accepted') {
      // Receipt 2 may be unreadable, or refuse a second copy that the phone's HTTP client sent by itself.
      await adoptCabinetCopy(dependencies, signer, filing, isExplicitlyAccepted).catch((error: unknown) =>
        logUnexpectedError(dependencies, error),
      );
    }
    return recordOutcome(dependencies, filing, changes);
  }
  if (await adoptCabinetCopy(dependencies, signer, filing)) return;

  // Read again, because the submission's request can end during this search, which resets the value.
  const firstSearchedAt = getFiling(dependencies, key)?.firstSearchedAt ?? clock.getNow();
  recordOutcome(dependencies, filing, { firstSearchedAt, lastSearchedAt: searchedAt });
}

export async function checkFiling(dependencies: AppDependencies, key: FilingKey): Promise<void> {
  await refreshStatus(dependencies, await loadSigner(dependencies, key.profileId), key);
}

/** Checks a pending filing at growing intervals until its outcome is known. A failed check waits for the next one. */
export async function pollFiling(dependencies: AppDependencies, key: FilingKey): Promise<void> {
  // A signer caches its slow curve operations, so all checks share one.
  let signer: Signer | undefined;
  for (const delayMs of POLL_DELAYS_MS) {
    await dependencies.clock.sleep(delayMs);
    try {
      signer ??= await loadSigner(dependencies, key.profileId);
      await refreshStatus(dependencies, signer, key);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
    const filing = getFiling(dependencies, key);
    if (!filing || !isPending(filing) || isUndelivered(filing)) return;
  }
}

export async function pollPendingFilings(dependencies: AppDependencies): Promise<void> {
  await Promise.all(selectPendingFilingKeys(dependencies.database).map((key) => pollFiling(dependencies, key)));
}
