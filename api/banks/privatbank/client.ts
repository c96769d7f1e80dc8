import type { z } from 'zod';
import { sendRequest, type Fetch } from '@/api/http';
import type { DateRange, IsoDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import type { CredentialStore } from '@/services/banks/statementProvider';
import type { Clock } from '@/services/device';
import { formatNumericDate } from '@/utils/format';
import { createStatusError, createUnexpectedReplyError, decodeJson, parseReply } from '../replies';
import { balancePageSchema, settingsSchema, transactionPageSchema, type Page } from './schemas';

const BASE_URL = 'https://acp.privatbank.ua/api/statements';
/** Without the charset the bank answers in windows-1251. */
const HEADERS = { 'User-Agent': 'Lichba', 'Content-Type': 'application/json;charset=utf8' };

export const REQUEST_INTERVAL_MS = 1000;
/** The largest page that the bank advises; its default is 20. */
export const PAGE_SIZE = 100;

interface ListQuery {
  range: DateRange;
  /** All active accounts when omitted. */
  iban?: string;
  pageSize?: number;
}

function formatQueryDate(date: IsoDate): string {
  return formatNumericDate(date).replaceAll('.', '-');
}

function assertSuccess(status: number): void {
  if (status === 401) throw new AppError('banks.errors.credentialRefused', 'privatbank: token refused with status=401');
  if (status === 403) throw new AppError('banks.errors.accessRestricted', 'privatbank: token refused with status=403');
  if (status !== 200) throw createStatusError('privatbank', status);
}

/** The three statement endpoints of the Автоклієнт API, for the duration of one sync. */
export function createPrivatBankClient(fetch: Fetch, clock: Clock, credentialStore: CredentialStore) {
  let nextRequestTime = 0;
  let finalDate: IsoDate | undefined;

  async function getReply<Reply>(path: string, schema: z.ZodType<Reply>): Promise<Reply> {
    const waitMs = Math.min(nextRequestTime - clock.getNow().getTime(), REQUEST_INTERVAL_MS);
    if (waitMs > 0) await clock.sleep(waitMs);
    nextRequestTime = clock.getNow().getTime() + REQUEST_INTERVAL_MS;

    const headers = { ...HEADERS, token: await credentialStore.readCredential() };
    const { status, bytes } = await sendRequest(fetch, `${BASE_URL}/${path}`, { method: 'GET', headers });
    assertSuccess(status);
    return parseReply('privatbank', schema, decodeJson(bytes));
  }

  async function listItems<Item>(path: string, schema: z.ZodType<Page<Item>>, query: ListQuery): Promise<Item[]> {
    const parameters = new URLSearchParams({
      ...(query.iban && { acc: query.iban }),
      startDate: formatQueryDate(query.range.startDate),
      endDate: formatQueryDate(query.range.endDate),
      limit: String(query.pageSize ?? PAGE_SIZE),
    });
    const items: Item[] = [];
    const seenPageIds = new Set<string>();
    while (true) {
      const page = await getReply(`${path}?${parameters}`, schema);
      items.push(...page.items);
      if (!page.exist_next_page) return items;
      if (!page.next_page_id || seenPageIds.has(page.next_page_id)) {
        throw createUnexpectedReplyError('privatbank', `next_page_id of ${path} is missing or repeated`);
      }
      seenPageIds.add(page.next_page_id);
      parameters.set('followId', page.next_page_id);
    }
  }

  async function fetchFinalDate(): Promise<IsoDate> {
    const { phase, work_balance, date_final_statement } = (await getReply('settings', settingsSchema)).settings;
    if (work_balance === 'Y' || phase !== 'WRK') {
      throw new AppError('banks.errors.maintenance', `privatbank: phase=${phase}, work_balance=${work_balance}`);
    }
    return date_final_statement;
  }

  return {
    /** The last day whose statement is closed. Call it first: it throws while the bank asks for no requests. */
    getFinalDate: async () => (finalDate ??= await fetchFinalDate()),
    /** One item per account, currency and day. */
    listBalances: (query: ListQuery) => listItems('balance', balancePageSchema, query),
    listTransactions: (query: ListQuery) => listItems('transactions', transactionPageSchema, query),
  };
}

export type PrivatBankClient = ReturnType<typeof createPrivatBankClient>;
