import { updateFiling } from '@/db/filings';
import type { FilingKey, ReturnFile } from '@/domain/filings/types';
import { encodeWindows1251 } from '@/domain/xml';
import type { AppDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { markObligation } from '../payments/corrections';
import { writeProfileData } from '../profiles/writeProfileData';
import { assertReadyToFile } from './drafts';
import { getDeclaredTotals, storeDeclaredTotals } from './outcomes';
import { getDraftFiling } from './returns';

/** Shares one of the previewed `files` for upload in the cabinet, and keeps them all for `confirmExportAccepted`. */
export async function shareDraftFile(
  dependencies: AppDependencies,
  key: FilingKey,
  files: ReturnFile[],
  fileIndex: number,
): Promise<void> {
  assertReadyToFile(dependencies, key, files);
  writeProfileData(dependencies, key.profileId, (database) => updateFiling(database, key, { files, totals: null }));
  const { fileName, xml } = files[fileIndex];
  await dependencies.files.shareFile({ name: fileName, mimeType: 'application/xml', bytes: encodeWindows1251(xml) });
}

/** Records the user's word that the cabinet accepted the exported files. The checklist lets them take it back. */
export function confirmExportAccepted(dependencies: AppDependencies, key: FilingKey): void {
  const { profileId, obligationId } = key;
  const filing = getDraftFiling(dependencies, key);
  const totals = getDeclaredTotals(dependencies, filing);
  writeProfileData(dependencies, profileId, (database) => storeDeclaredTotals(database, filing, totals));
  markObligation(dependencies, profileId, obligationId, getToday(dependencies));
}
