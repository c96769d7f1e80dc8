import { selectProfile } from '@/db/profiles';
import { compareBalances, findGroupMismatch, getOwedMinor } from '@/domain/cabinet/compareBalances';
import { sumBy } from '@/domain/collections';
import type { CoreDependencies } from '../dependencies';
import { getToday } from '../getToday';
import { getObligations } from '../payments/getObligations';
import { getCabinetSnapshot } from './snapshot';

/** The last snapshot beside the app's own figures. Undefined before the first successful check. */
export function getCabinetOverview(dependencies: CoreDependencies, profileId: string) {
  const snapshot = getCabinetSnapshot(dependencies, profileId);
  if (!snapshot) return undefined;

  const { fetchedAt, payerCard, items } = snapshot;
  return {
    fetchedAt,
    payerCard,
    owedMinor: sumBy(items, getOwedMinor),
    comparisons: compareBalances(snapshot, getObligations(dependencies, profileId), getToday(dependencies)),
    otherAccounts: items.filter((account) => !account.kind && getOwedMinor(account) + account.overpayMinor > 0),
    groupMismatch: findGroupMismatch(snapshot, selectProfile(dependencies.database, profileId).taxRegimes),
  };
}

export type CabinetOverview = NonNullable<ReturnType<typeof getCabinetOverview>>;
