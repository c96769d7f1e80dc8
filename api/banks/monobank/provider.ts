import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import { sendRequest, type Fetch } from '@/api/http';
import type { BankRow, StatementPage } from '@/domain/banks/types';
import { getKyivDate, getKyivInstant, shiftDays, type DateRange } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import type { AccountList, BusinessAccount, StatementProvider } from '@/services/banks/statementProvider';
import type { Clock } from '@/services/device';
import { createStatusError, createUnexpectedReplyError, decodeJson, parseReply } from '../replies';
import { clientInfoSchema, errorSchema, statementSchema, type StatementItem } from './schemas';

const BASE_URL = 'https://api.monobank.ua/personal';
const MAX_PAGE_ROW_COUNT = 500;
/** The bank allows one call per 60 s; the extra second covers the difference between its clock and the phone's. */
const REQUEST_INTERVAL_MS = 61_000;
/** A hold can settle weeks later, at another amount. */
const REFRESH_DAY_COUNT = 20;

interface Reply {
  status: number;
  body: unknown;
  errorDescription?: string;
}

type GetReply = (path: string) => Promise<Reply>;

function assertSuccess({ status, errorDescription }: Reply): void {
  if (status === 200) return;
  if (status === 401 || status === 403) {
    // A refusal that is not the API's JSON comes from the bank's firewall and says nothing about the token.
    throw errorDescription === undefined
      ? new AppError('banks.errors.addressBlocked', `monobank: status=${status} without errorDescription`)
      : new AppError('banks.errors.credentialRefused', `monobank: token refused with status=${status}`);
  }
  if (status === 400 && /invalid account/i.test(errorDescription ?? '')) {
    throw new AppError('banks.errors.accountUnavailable', 'monobank: accountId refused with status=400');
  }
  throw createStatusError('monobank', status);
}

async function fetchAccounts(getReply: GetReply): Promise<AccountList> {
  const reply = await getReply('client-info');
  assertSuccess(reply);
  const { name, accounts } = parseReply('monobank', clientInfoSchema, reply.body);
  return {
    ownerName: name,
    accounts: accounts.flatMap(({ id, type, iban, currencyCode }) =>
      iban && type === 'fop' ? { accountId: id, iban, currency: currencyCode } : [],
    ),
    personalIbans: accounts.flatMap(({ type, iban }) => (iban && type !== 'fop' ? iban : [])),
  };
}

function buildRow(item: StatementItem, account: BusinessAccount): BankRow {
  return {
    // A payment and its reversal can share an id.
    externalId: `${account.iban}:${item.id}:${item.amount < 0 ? 'D' : 'C'}`,
    date: getKyivDate(fromUnixTime(item.time)),
    amountMinor: item.amount,
    currency: account.currency,
    counterparty: item.counterName ?? item.description?.replace(/^Від: /, '') ?? '',
    counterpartyTaxId: item.counterEdrpou,
    counterpartyIban: item.counterIban,
    description: [item.description, item.comment].filter(Boolean).join('. '),
    accountIban: account.iban,
    mcc: item.mcc ?? undefined,
  };
}

/** The cursor is the `to` of the next request. It repeats the oldest second, which can have more rows. */
function getNextCursor(items: StatementItem[], cursor: string | undefined): string | undefined {
  if (items.length < MAX_PAGE_ROW_COUNT) return undefined;
  const nextCursor = String(Math.min(...items.map((item) => item.time)));
  if (nextCursor === cursor) throw createUnexpectedReplyError('monobank', `paging does not advance from to=${cursor}`);
  return nextCursor;
}

async function fetchTransactions(
  getReply: GetReply,
  now: Date,
  account: BusinessAccount,
  range: DateRange,
  cursor?: string,
): Promise<StatementPage> {
  const today = getKyivDate(now);
  const fromTime = getUnixTime(getKyivInstant(range.startDate));
  const endTime = Math.min(getUnixTime(getKyivInstant(range.endDate, '23:59:59')), getUnixTime(now));
  // The bank refuses equal bounds.
  const toTime = Math.max(cursor ? Number(cursor) : endTime, fromTime + 1);
  const reply = await getReply(`statement/${encodeURIComponent(account.accountId)}/${fromTime}/${toTime}`);
  const emptyPage = { rows: [], removedExternalIds: [], refreshStartDate: shiftDays(today, -REFRESH_DAY_COUNT) };

  // An account's history cannot start after today, so for today's range this refusal is a failure like any other.
  if (reply.status === 400 && /out of bounds/i.test(reply.errorDescription ?? '') && range.endDate < today) {
    return { ...emptyPage, isBeforeHistory: true };
  }
  assertSuccess(reply);
  const items = parseReply('monobank', statementSchema, reply.body);
  const rows = items.map((item) => buildRow(item, account));
  return {
    ...emptyPage,
    rows,
    holds: rows.filter((_, index) => items[index].hold).map(({ externalId, date }) => ({ externalId, date })),
    nextCursor: getNextCursor(items, cursor),
  };
}

export function createMonobankProvider(fetch: Fetch, clock: Clock): StatementProvider {
  return {
    requestIntervalMs: REQUEST_INTERVAL_MS,
    hasSingleUseCredential: false,
    openSession(credentialStore) {
      const getReply: GetReply = async (path) => {
        const headers = { 'X-Token': await credentialStore.readCredential() };
        const { status, bytes } = await sendRequest(fetch, `${BASE_URL}/${path}`, { method: 'GET', headers });
        const body = decodeJson(bytes);
        return { status, body, errorDescription: errorSchema.safeParse(body).data?.errorDescription };
      };
      return {
        fetchAccounts: () => fetchAccounts(getReply),
        fetchTransactions: (...args) => fetchTransactions(getReply, clock.getNow(), ...args),
      };
    },
  };
}
