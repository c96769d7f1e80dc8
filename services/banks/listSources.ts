import { selectBankAccounts } from '@/db/bankAccounts';
import { selectBankConnections, type BankConnection } from '@/db/bankConnections';
import { sortBy } from '@/domain/collections';
import { getEarlierDate, getLaterDate, type DateRange } from '@/domain/dates';
import type { SourceCoverage } from '@/domain/tax/statementGaps';
import type { CoreDependencies } from '../dependencies';
import { listStatementSources } from '../imports/planImport';
import { getCoverage } from '../profiles/profileFacts';

export interface AccountSummary {
  id: string;
  iban: string;
  currency: string;
  /** Null while the account is not chosen for import. */
  sourceId: string | null;
  isAvailable: boolean;
  coveredRange?: DateRange;
  unbalancedRanges: DateRange[];
}

export interface ConnectionSummary extends Pick<
  BankConnection,
  'id' | 'provider' | 'ownerName' | 'status' | 'errorCode' | 'retryAt'
> {
  accounts: AccountSummary[];
  hasChosenAccounts: boolean;
  /** When every imported account last had its newest rows read. */
  lastSyncAt: Date | null;
}

/** An account known from files, or one whose rows were kept when its bank was disconnected. */
interface UnconnectedSource {
  id: string;
  name: string;
  coveredRange?: DateRange;
}

/** From the first covered date to the last. */
function getCoveredRange(coverage: SourceCoverage[], sourceId: string | null): DateRange | undefined {
  const ranges = coverage.filter((range) => range.sourceId === sourceId);
  if (ranges.length === 0) return undefined;
  return {
    startDate: ranges.map((range) => range.startDate).reduce(getEarlierDate),
    endDate: ranges.map((range) => range.endDate).reduce(getLaterDate),
  };
}

export function listBankConnections(dependencies: CoreDependencies, profileId: string): ConnectionSummary[] {
  const { database } = dependencies;
  const coverage = getCoverage(dependencies, profileId);

  return selectBankConnections(database, profileId).map((connection) => {
    const accounts = selectBankAccounts(database, connection.id);
    const chosenAccounts = accounts.filter((account) => account.sourceId);
    // A closed account is never synced again, so it counts only when there is no other.
    const leastRecentAccount = sortBy(
      chosenAccounts,
      (account) => Number(!account.isAvailable),
      (account) => account.lastSyncAt?.getTime() ?? 0,
    ).at(0);
    return {
      ...connection,
      accounts: accounts.map(({ syncState, ...account }) => ({
        ...account,
        coveredRange: getCoveredRange(coverage, account.sourceId),
        unbalancedRanges: syncState.unbalancedRanges,
      })),
      hasChosenAccounts: chosenAccounts.length > 0,
      lastSyncAt: leastRecentAccount?.lastSyncAt ?? null,
    };
  });
}

export function listUnconnectedSources(dependencies: CoreDependencies, profileId: string): UnconnectedSource[] {
  const coverage = getCoverage(dependencies, profileId);
  const connectedSourceIds = listBankConnections(dependencies, profileId).flatMap(({ accounts }) =>
    accounts.map((account) => account.sourceId),
  );
  return listStatementSources(dependencies, profileId)
    .filter(({ id }) => !connectedSourceIds.includes(id))
    .map(({ id, name }) => ({ id, name, coveredRange: getCoveredRange(coverage, id) }));
}
