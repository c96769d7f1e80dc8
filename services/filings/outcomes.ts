import type { Database } from '@/db/database';
import { deleteExternalTotals } from '@/db/externalTotals';
import { updateFiling } from '@/db/filings';
import type { FilingReceipt } from '@/domain/cabinet/types';
import { getKyivDate } from '@/domain/dates';
import { readDeclaredTotals } from '@/domain/filings/declaredTotals';
import { parseReturnForm } from '@/domain/filings/parseReturnForm';
import type { DeclaredTotals, Filing } from '@/domain/filings/types';
import { getQuarter } from '@/domain/periods';
import type { AppDependencies, CoreDependencies } from '../dependencies';
import { recordFiledReturn } from '../payments/recordFiledReturn';
import { writeData } from '../profiles/writeProfileData';
import { getDeclarationFigures } from './declarationInputs';
import { getFiling } from './returns';

/** What `filing.files` state, read from the XML itself. */
export function getDeclaredTotals(dependencies: CoreDependencies, filing: Filing): DeclaredTotals {
  if (filing.type !== 'declaration') return {};
  const figures = getDeclarationFigures(dependencies, filing.profileId, filing.period);
  return readDeclaredTotals(parseReturnForm(filing.files[0].xml).fields, figures);
}

/** The newly accepted declaration replaces any figures that were typed for its quarter earlier. */
export function storeDeclaredTotals(database: Database, filing: Filing, totals: DeclaredTotals): void {
  updateFiling(database, filing, { totals, rejection: null });
  if (totals.current) deleteExternalTotals(database, filing.profileId, getQuarter(filing.period.endDate));
}

/** False when, during a request, the profile was deleted, the outcome became final, or another attempt began. */
function isSameAttempt(dependencies: CoreDependencies, filing: Filing): boolean {
  const storedFiling = getFiling(dependencies, filing);
  if (!storedFiling || storedFiling.status === 'accepted' || storedFiling.status === 'rejected') return false;
  return storedFiling.submittedAt?.getTime() === filing.submittedAt?.getTime();
}

/** Stores what the cabinet said about `filing`. Acceptance also fixes the filed figures and ticks the checklist. */
export function recordOutcome(dependencies: AppDependencies, filing: Filing, changes: Partial<Filing>): void {
  if (!isSameAttempt(dependencies, filing)) return;
  const changedFiling = { ...filing, ...changes };
  const { profileId, obligationId, status, submittedAt } = changedFiling;
  const acceptedTotals = status === 'accepted' ? getDeclaredTotals(dependencies, changedFiling) : undefined;

  writeData(dependencies, (database) => {
    updateFiling(database, filing, changes);
    if (!acceptedTotals) return;
    storeDeclaredTotals(database, filing, acceptedTotals);
    recordFiledReturn(database, profileId, obligationId, getKyivDate(submittedAt ?? dependencies.clock.getNow()));
  });
}

/** The changes to a delivered filing that its receipts imply. */
export function interpretReceipts(cabinetReceipts: FilingReceipt[]): Partial<Filing> {
  const receipts = cabinetReceipts.map(({ number, outcome, text }) => ({ number, outcome, text }));
  const acceptance = cabinetReceipts.find((receipt) => receipt.outcome === 'accepted');
  const rejection = cabinetReceipts.findLast((receipt) => receipt.outcome === 'rejected');
  if (acceptance) return { status: 'accepted', receipts, registrationNumber: acceptance.registrationNumber ?? null };
  if (rejection) return { status: 'rejected', receipts, rejection: { text: rejection.text } };
  return { status: 'sent', receipts };
}
