import { deleteManualMark, upsertObligationMark } from '@/db/obligationMarks';
import { upsertPaymentLink } from '@/db/paymentLinks';
import type { IsoDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import type { Obligation, ObligationMark } from '@/domain/payments/types';
import type { AppDependencies } from '../dependencies';
import { writeProfileData } from '../profiles/writeProfileData';
import { findObligation, getObligations } from './getObligations';

/** Makes the payment settle `obligationId` before anything else. */
export function linkPayment(
  dependencies: AppDependencies,
  profileId: string,
  transactionId: number,
  obligationId: string,
): void {
  writeProfileData(dependencies, profileId, (database) =>
    upsertPaymentLink(database, { profileId, transactionId, obligationId }),
  );
}

/** The payment then settles nothing until it is linked: moved on automatically, it would tick another wrong item. */
export function unlinkPayment(dependencies: AppDependencies, profileId: string, transactionId: number): void {
  writeProfileData(dependencies, profileId, (database) =>
    upsertPaymentLink(database, { profileId, transactionId, obligationId: null }),
  );
}

function buildMark(dependencies: AppDependencies, obligation: Obligation, date: IsoDate): ObligationMark {
  const { id, profileId, kind, dueDate, allocations, remainingMinor } = obligation;
  const priorTransactionIds = getObligations(dependencies, profileId)
    .filter((other) => other.kind === kind && other.dueDate <= dueDate)
    .flatMap((other) => other.allocations.flatMap(({ transactionId }) => transactionId ?? []));
  const markedMinor = allocations.find(({ origin }) => origin === 'manual')?.amountMinor ?? 0;
  return { obligationId: id, origin: 'manual', date, amountMinor: markedMinor + remainingMinor, priorTransactionIds };
}

/** Records that the remainder was paid from another account, or the return filed elsewhere, on `date`. */
export function markObligation(
  dependencies: AppDependencies,
  profileId: string,
  obligationId: string,
  date: IsoDate,
): void {
  const obligation = findObligation(dependencies, profileId, obligationId);
  if (!obligation || obligation.status === 'paid') {
    throw new AppError('payments.errors.notOpen', `markObligation: obligationId=${obligationId} is not open`);
  }
  const mark = buildMark(dependencies, obligation, date);
  writeProfileData(dependencies, profileId, (database) => upsertObligationMark(database, profileId, mark));
}

/** Records that each of the overdue `obligations` was paid from another account by its deadline. */
export function markPaidOnTime(dependencies: AppDependencies, profileId: string, obligations: Obligation[]): void {
  const marks = obligations.map((obligation) => buildMark(dependencies, obligation, obligation.safePaymentDate));
  writeProfileData(dependencies, profileId, (database) => {
    for (const mark of marks) upsertObligationMark(database, profileId, mark);
  });
}

export function unmarkObligation(dependencies: AppDependencies, profileId: string, obligationId: string): void {
  writeProfileData(dependencies, profileId, (database) => deleteManualMark(database, profileId, obligationId));
}
