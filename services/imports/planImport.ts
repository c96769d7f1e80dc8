import { getAccountLabel } from '@/domain/banks/getAccountLabel';
import { selectSources, type Source } from '@/db/sources';
import { selectComparableRows } from '@/db/statementRows';
import { groupBy } from '@/domain/collections';
import type { DateRange } from '@/domain/dates';
import { getRowRange } from '@/domain/statements/accounts';
import { matchDuplicates } from '@/domain/statements/matchDuplicates';
import type { StatementAccount } from '@/domain/statements/types';
import type { StatementRow } from '@/domain/transactions/types';
import { i18n } from '@/locales/i18n';
import { createShortId } from '../createShortId';
import type { CoreDependencies } from '../dependencies';
import { findSameAccounts, isUnnamedSource } from './findSameAccounts';

/** The `accountChoice` that creates an account. Any other value is a source's id. */
export const NEW_ACCOUNT = 'new';

export interface PlanRequest {
  profileId: string;
  rows: readonly StatementRow[];
  /** The account of rows that name no IBAN: a source's id or `NEW_ACCOUNT`. Detected when absent. */
  accountChoice?: string;
  /** The account to cover when `rows` is empty: a statement with no operations proves that there was no income. */
  emptyAccount?: StatementAccount;
}

interface AccountRows {
  /** Not stored yet when the account is new. */
  source: Source;
  /** Accounts without an IBAN that turned out to be `source`. */
  mergedSourceIds: string[];
  rows: StatementRow[];
}

/** What importing would do to one account. */
export interface AccountPlan extends AccountRows {
  newRows: StatementRow[];
  duplicateIds: number[];
  /** New rows that differ from a stored row only in the counterparty. */
  similarCount: number;
}

/** The accounts that a file can be imported into. */
export function listStatementSources({ database }: CoreDependencies, profileId: string): Source[] {
  return selectSources(database, profileId).filter(({ provider }) => provider !== 'manual' && provider !== 'register');
}

function getSourceName({ accountIban, currency }: StatementAccount, sources: Source[]): string {
  if (accountIban) return getAccountLabel({ currency, iban: accountIban });
  const baseName = i18n.t('imports.unnamedAccount', { currency });
  let name = baseName;
  for (let suffix = 2; sources.some((source) => source.name === name); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}

function resolveAccount(
  dependencies: CoreDependencies,
  { profileId, accountChoice }: PlanRequest,
  account: StatementAccount,
  rows: StatementRow[],
): AccountRows {
  const { database, random, clock } = dependencies;
  const { accountIban: iban = null, currency } = account;
  const sources = listStatementSources(dependencies, profileId).filter((source) => source.currency === currency);
  const unnamedSources = sources.filter(isUnnamedSource);
  const name = getSourceName(account, sources);
  const newSource: Source = {
    id: createShortId(random),
    profileId,
    provider: 'file',
    name,
    iban,
    currency,
    createdAt: clock.getNow(),
  };

  if (iban) {
    const mergedSourceIds = findSameAccounts(database, unnamedSources, rows).map(({ id }) => id);
    return { source: sources.find((source) => source.iban === iban) ?? newSource, mergedSourceIds, rows };
  }
  const chosenSource = accountChoice === NEW_ACCOUNT ? newSource : sources.find(({ id }) => id === accountChoice);
  if (chosenSource) return { source: chosenSource, mergedSourceIds: [], rows };

  // A file that repeats the rows of two accounts shows them to be one.
  const sameSources = findSameAccounts(database, sources, rows);
  const source = sameSources.find((same) => same.iban) ?? sameSources.at(0) ?? unnamedSources.at(-1) ?? newSource;
  const mergedSources = sameSources.filter((same) => same !== source && isUnnamedSource(same));
  return { source, mergedSourceIds: mergedSources.map(({ id }) => id), rows };
}

async function findDuplicates({ database, clock }: CoreDependencies, account: AccountRows): Promise<AccountPlan> {
  const { source, mergedSourceIds, rows } = account;
  const sourceIds = [source.id, ...mergedSourceIds];
  const selectStoredRows = (range: DateRange, limit?: number) =>
    selectComparableRows(database, { profileId: source.profileId, sourceIds, range, limit });
  if (rows.length === 0 || selectStoredRows(getRowRange(rows), 1).length === 0) {
    return { ...account, newRows: rows, duplicateIds: [], similarCount: 0 };
  }

  const duplicateIndexes = new Set<number>();
  const duplicateIds = new Set<number>();
  let similarCount = 0;

  // A month at a time, which bounds both the memory and the pause between yields.
  for (const rowIndexes of groupBy([...rows.keys()], (rowIndex) => rows[rowIndex].date.slice(0, 7)).values()) {
    const monthRows = rowIndexes.map((rowIndex) => rows[rowIndex]);
    const storedRows = selectStoredRows(getRowRange(monthRows));
    if (storedRows.length === 0) continue;
    // A bank's API names counterparties differently from its files.
    const matches = matchDuplicates(monthRows, storedRows, ({ importId }) => importId === null);
    matches.forEach((match, index) => {
      if (!match) return;
      duplicateIndexes.add(rowIndexes[index]);
      duplicateIds.add(match.id);
    });
    const unmatchedRows = monthRows.filter((_, index) => !matches[index]);
    const unmatchedStoredRows = storedRows.filter(({ id }) => !duplicateIds.has(id));
    similarCount += matchDuplicates(unmatchedRows, unmatchedStoredRows, () => true).filter(Boolean).length;
    await clock.sleep(0);
  }
  const newRows = rows.filter((_, rowIndex) => !duplicateIndexes.has(rowIndex));
  return { ...account, newRows, duplicateIds: [...duplicateIds], similarCount };
}

/** Assigns `rows` to accounts and finds their duplicates. Writes nothing. */
export async function planImport(dependencies: CoreDependencies, request: PlanRequest): Promise<AccountPlan[]> {
  const { rows, emptyAccount } = request;
  const planAccount = (account: StatementAccount, accountRows: StatementRow[]) =>
    findDuplicates(dependencies, resolveAccount(dependencies, request, account, accountRows));
  if (rows.length === 0 && emptyAccount) return [await planAccount(emptyAccount, [])];

  const plans: AccountPlan[] = [];
  for (const ibanRows of groupBy(rows, (row) => row.accountIban).values()) {
    for (const accountRows of groupBy(ibanRows, (row) => row.currency).values()) {
      plans.push(await planAccount(accountRows[0], accountRows));
    }
  }
  return plans;
}
