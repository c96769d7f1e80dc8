import { selectFiling, selectFilingSummaries } from '@/db/filings';
import { sortBy } from '@/domain/collections';
import { isDateInRange, type DateRange, type IsoDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import type { Filing, FilingKey, FilingStatus } from '@/domain/filings/types';
import { isMarkedNotRequired } from '@/domain/payments/checklist';
import type { Obligation } from '@/domain/payments/types';
import { isTaxKind, type ReturnKind } from '@/domain/tax/kinds';
import { getObligationPeriod } from '@/domain/tax/obligation';
import type { CoreDependencies } from '../dependencies';
import { getObligations } from '../payments/getObligations';

/** A declaration or an employer return for one period. */
export interface TaxReturn extends FilingKey {
  type: ReturnKind;
  period: DateRange;
  /** Absent when the return was sent, and a later change to the profile removed the duty to file it. */
  obligation?: Obligation;
  /** Absent until the user generates the return. */
  status?: FilingStatus;
}

/** The returns that the profile owes or has sent, by the end of their period. */
export function listReturns(dependencies: CoreDependencies, profileId: string): TaxReturn[] {
  const filings = selectFilingSummaries(dependencies.database, profileId);
  const owedReturns = getObligations(dependencies, profileId).flatMap((obligation): TaxReturn[] => {
    const { id: obligationId, kind } = obligation;
    if (isTaxKind(kind)) return [];
    const status = filings.find((filing) => filing.obligationId === obligationId)?.status;
    return [{ profileId, obligationId, type: kind, period: getObligationPeriod(obligation), obligation, status }];
  });
  const owedIds = new Set(owedReturns.map(({ obligationId }) => obligationId));
  const otherReturns = filings
    .filter(({ obligationId, status }) => !owedIds.has(obligationId) && status !== 'draft' && status !== 'rejected')
    .map(({ obligationId, type, period, status }) => ({ profileId, obligationId, type, period, status }));
  return sortBy([...owedReturns, ...otherReturns], ({ period }) => period.endDate);
}

/** The unfiled return with the earliest deadline. Those that fell due before the profile existed are left out. */
export function findNextReturn(taxReturns: readonly TaxReturn[]): TaxReturn | undefined {
  return sortBy(taxReturns, ({ obligation }) => obligation?.dueDate ?? '').find(
    ({ obligation }) => obligation?.status === 'due' || obligation?.status === 'overdue',
  );
}

/** Whether the employer return that covers the month has been filed or is on its way. */
export function isMonthReported(dependencies: CoreDependencies, profileId: string, monthStart: IsoDate): boolean {
  return listReturns(dependencies, profileId)
    .filter(({ type, period }) => type === 'employerReturn' && isDateInRange(monthStart, period))
    .filter(({ obligation }) => !obligation || !isMarkedNotRequired(obligation))
    .some(({ status, obligation }) => obligation?.status === 'paid' || status === 'signed' || status === 'sent');
}

export function getFiling({ database }: CoreDependencies, key: FilingKey): Filing | undefined {
  return selectFiling(database, key);
}

/** Throws once the return has been sent, so that it is neither changed nor sent a second time. */
export function getDraftFiling(dependencies: CoreDependencies, key: FilingKey): Filing {
  const filing = getFiling(dependencies, key);
  if (filing?.status === 'draft') return filing;
  throw new AppError(
    'reports.errors.notDraft',
    `getDraftFiling: obligationId=${key.obligationId} has status=${filing?.status}`,
  );
}
