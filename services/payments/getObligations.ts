import { getKyivDate, type IsoDate } from '@/domain/dates';
import { settleObligations } from '@/domain/payments/settleObligations';
import type { Obligation, ObligationMark } from '@/domain/payments/types';
import { getObligationPeriod } from '@/domain/tax/obligation';
import { cacheUntilDataChanges } from '../cacheUntilDataChanges';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { hasReportablePayroll } from '../payroll/hasReportablePayroll';
import { getObligationMarks, getProfile } from '../profiles/profileFacts';
import { isAmountFinal } from '../tax/getIncomeCompleteness';
import { getCalculatedObligations } from '../tax/taxInputs';
import { getPaymentCoverage } from './getPaymentCoverage';
import { getTaxTransfers } from './getTaxTransfers';

/** Leaves out each `notRequired` mark that the payroll contradicts. */
function listValidMarks(dependencies: CoreDependencies, profileId: string): ObligationMark[] {
  return getObligationMarks(dependencies, profileId).filter(({ origin, obligationId }) => {
    if (origin !== 'notRequired') return true;
    const obligation = getCalculatedObligations(dependencies, profileId).find(({ id }) => id === obligationId);
    return obligation && !hasReportablePayroll(dependencies, profileId, getObligationPeriod(obligation));
  });
}

function loadObligations(dependencies: CoreDependencies, profileId: string, today: IsoDate): Obligation[] {
  const { regDate, createdAt } = getProfile(dependencies, profileId);

  return settleObligations({
    ...getTaxTransfers(dependencies, profileId),
    profileId,
    regDate,
    today,
    creationDate: getKyivDate(createdAt),
    obligations: getCalculatedObligations(dependencies, profileId),
    marks: listValidMarks(dependencies, profileId),
    coverage: getPaymentCoverage(dependencies, profileId),
    isAmountFinal: (obligation) => isAmountFinal(dependencies, profileId, obligation),
  });
}

// Keyed by date as well: a background task can outlive midnight with no change to the data.
const getObligationsByDate = cacheUntilDataChanges(() => new Map<IsoDate, Obligation[]>());

/** Every obligation of the profile with its status today, by due date. Callers share the result: do not mutate it. */
export function getObligations(dependencies: CoreDependencies, profileId: string): Obligation[] {
  const today = getToday(dependencies);
  const obligationsByDate = getObligationsByDate(dependencies, profileId);
  const obligations = obligationsByDate.get(today) ?? loadObligations(dependencies, profileId, today);
  obligationsByDate.set(today, obligations);
  return obligations;
}

/** Undefined when a change to the profile has removed the obligation. */
export function findObligation(
  dependencies: CoreDependencies,
  profileId: string,
  obligationId: string,
): Obligation | undefined {
  return getObligations(dependencies, profileId).find(({ id }) => id === obligationId);
}
