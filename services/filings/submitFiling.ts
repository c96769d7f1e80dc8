import { updateFiling } from '@/db/filings';
import { AppError } from '@/domain/errors';
import type { Filing, FilingKey, ReturnFile } from '@/domain/filings/types';
import { encodeWindows1251 } from '@/domain/xml';
import { trackEvent } from '../analytics/trackEvent';
import type { SubmissionResult } from '../cabinet/cabinetClient';
import type { AppDependencies } from '../dependencies';
import { assertProfileWritable, writeProfileData } from '../profiles/writeProfileData';
import { assertKeyPassword, loadSigner } from '../signature/signatureKey';
import type { Signer } from '../signature/signer';
import { assertReadyToFile } from './drafts';
import { interpretReceipts, recordOutcome } from './outcomes';
import { getDraftFiling } from './returns';

interface Confirmation {
  /** The files that the preview showed. Exactly these are signed. */
  files: ReturnFile[];
  keyPassword: string;
  /** The text of the phone's biometric prompt. */
  promptMessage: string;
}

async function sendFiling(dependencies: AppDependencies, signer: Signer, filing: Filing): Promise<SubmissionResult> {
  const files = filing.files.map(({ fileName, xml }) => ({ fileName, bytes: encodeWindows1251(xml) }));
  try {
    return await dependencies.cabinetClient.submitReport(signer, files);
  } catch (error) {
    // submitReport throws only when nothing left the phone.
    recordOutcome(dependencies, filing, { status: 'draft', files: [], submittedAt: null });
    throw error;
  }
}

/** Signs and sends a draft after the key password and biometrics. The outcome is stored with the filing. */
export async function submitFiling(
  dependencies: AppDependencies,
  key: FilingKey,
  { files, keyPassword, promptMessage }: Confirmation,
): Promise<'submitted' | 'cancelled'> {
  const { profileId } = key;
  assertProfileWritable(dependencies, profileId);
  const signer = await loadSigner(dependencies, profileId);
  await assertKeyPassword(dependencies, profileId, keyPassword);

  const authentication = await dependencies.biometrics.authenticateUser(promptMessage);
  if (authentication === 'cancelled') return 'cancelled';
  if (authentication === 'unavailable') {
    throw new AppError('reports.errors.noScreenLock', 'submitFiling: authenticateUser returned "unavailable"');
  }

  assertReadyToFile(dependencies, key, files);
  const changes = {
    status: 'signed',
    files,
    submittedAt: dependencies.clock.getNow(),
    firstSearchedAt: null,
    lastSearchedAt: null,
    totals: null,
    rejection: null,
  } as const;
  const filing = { ...getDraftFiling(dependencies, key), ...changes };
  // Stored before the request, so that after a crash the app looks for the filing instead of offering to resend it.
  writeProfileData(dependencies, profileId, (database) => updateFiling(database, key, changes));

  const result = await sendFiling(dependencies, signer, filing);
  if (result.outcome === 'received') {
    recordOutcome(dependencies, filing, { submissionId: result.submissionId, ...interpretReceipts(result.receipts) });
    trackEvent(dependencies, 'filingSubmitted');
  } else if (result.outcome === 'refused') {
    const rejection = { text: result.message, errorCode: result.errorCode };
    recordOutcome(dependencies, filing, { status: 'rejected', rejection });
  } else {
    // A resume can start searches before the request has left. They prove nothing.
    recordOutcome(dependencies, filing, { firstSearchedAt: null, lastSearchedAt: null });
  }
  return 'submitted';
}
