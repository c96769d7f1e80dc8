import type { Fetch } from '@/api/http';
import { includeNextDay } from '@/domain/banks/syncState';
import type { BankRow, StatementPage } from '@/domain/banks/types';
import { sumBy } from '@/domain/collections';
import { getEarlierDate, isDateInRange, shiftDays, type DateRange, type IsoDate } from '@/domain/dates';
import type { AccountList, BusinessAccount, StatementProvider } from '@/services/banks/statementProvider';
import type { Clock } from '@/services/device';
import { getToday } from '@/services/getToday';
import { createPrivatBankClient, PAGE_SIZE, REQUEST_INTERVAL_MS, type PrivatBankClient } from './client';
import type { Transaction } from './schemas';

/** A row can be lost at a page boundary, so each further reading puts the boundaries elsewhere. */
const PAGE_SIZES = [PAGE_SIZE, PAGE_SIZE - 3, PAGE_SIZE - 11];
/** Closed days that a refresh reads again, in case a row was reversed. */
const REFRESH_DAY_COUNT = 7;

function isPosted(transaction: Transaction): boolean {
  return transaction.PR_PR === 'r' && transaction.FL_REAL !== 'i';
}

function isReversedOrRejected(transaction: Transaction): boolean {
  return transaction.PR_PR === 't' || transaction.PR_PR === 'n';
}

/** Both legs of a transfer between own accounts share `REF` and `REFN`. `ID` is not known to be stable. */
function getExternalId({ REF, REFN, TRANTYPE }: Transaction, { iban, currency }: BusinessAccount): string {
  return [iban, currency, REF, REFN, TRANTYPE].join(':');
}

function buildRow(transaction: Transaction, account: BusinessAccount): BankRow {
  return {
    externalId: getExternalId(transaction, account),
    date: transaction.DAT_OD,
    amountMinor: transaction.TRANTYPE === 'D' ? -transaction.SUM : transaction.SUM,
    currency: account.currency,
    counterparty: transaction.AUT_CNTR_NAM ?? '',
    counterpartyTaxId: transaction.AUT_CNTR_CRF,
    counterpartyIban: transaction.AUT_CNTR_ACC,
    description: transaction.OSND ?? '',
    accountIban: account.iban,
    budgetCode: transaction.STRUCT_TYPE,
  };
}

async function fetchAccounts(client: PrivatBankClient, today: IsoDate): Promise<AccountList> {
  await client.getFinalDate();
  const balances = await client.listBalances({ range: { startDate: today, endDate: today } });
  return {
    ownerName: balances.at(0)?.nameACC ?? '',
    accounts: balances.map(({ acc, currency }) => ({ accountId: acc, iban: acc, currency })),
    personalIbans: [],
  };
}

async function fetchBalanceChange(client: PrivatBankClient, account: BusinessAccount, range: DateRange) {
  if (range.endDate < range.startDate) return 0;
  const balances = await client.listBalances({ range, iban: account.iban });
  return sumBy(
    balances.filter((balance) => balance.currency === account.currency),
    (balance) => balance.balanceOut - balance.balanceIn,
  );
}

/** Reads `range` until the rows of its closed days add up to the change of the balance over those days. */
async function fetchTransactions(
  client: PrivatBankClient,
  today: IsoDate,
  account: BusinessAccount,
  range: DateRange,
): Promise<StatementPage> {
  const finalDate = await client.getFinalDate();
  const closedRange = { ...range, endDate: getEarlierDate(range.endDate, finalDate) };
  const balanceChangeMinor = await fetchBalanceChange(client, account, closedRange);
  const query = { range: includeNextDay(range, today), iban: account.iban };
  const rows = new Map<string, BankRow>();
  const removedIds = new Set<string>();
  let isBalanced = false;

  for (const pageSize of PAGE_SIZES) {
    for (const transaction of await client.listTransactions({ ...query, pageSize })) {
      if (transaction.CCY !== account.currency) continue;
      const externalId = getExternalId(transaction, account);
      if (isPosted(transaction)) rows.set(externalId, buildRow(transaction, account));
      else if (isReversedOrRejected(transaction)) removedIds.add(externalId);
    }
    const closedRows = [...rows.values()].filter((row) => isDateInRange(row.date, closedRange));
    isBalanced = sumBy(closedRows, (row) => row.amountMinor) === balanceChangeMinor;
    if (isBalanced) break;
  }

  return {
    rows: [...rows.values()],
    removedExternalIds: [...removedIds].filter((externalId) => !rows.has(externalId)),
    isUnbalanced: !isBalanced,
    refreshStartDate: shiftDays(finalDate, -REFRESH_DAY_COUNT),
  };
}

export function createPrivatBankProvider(fetch: Fetch, clock: Clock): StatementProvider {
  return {
    requestIntervalMs: REQUEST_INTERVAL_MS,
    hasSingleUseCredential: false,
    openSession(credentialStore) {
      const client = createPrivatBankClient(fetch, clock, credentialStore);
      return {
        fetchAccounts: () => fetchAccounts(client, getToday({ clock })),
        fetchTransactions: (account, range) => fetchTransactions(client, getToday({ clock }), account, range),
      };
    },
  };
}
