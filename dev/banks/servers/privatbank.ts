import { encode } from 'iconv-lite';
import type { Fetch } from '@/api/http';
import { sumBy } from '@/domain/collections';
import {
  countDaysBetween,
  isDateInRange,
  parseDateInput,
  shiftDays,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { toDecimalString } from '@/domain/money';
import { getToday } from '@/services/getToday';
import { formatNumericDate } from '@/utils/format';
import type { DevContext } from '../../devContext';
import { createHtmlReply, createReply } from '../../replies';
import { getHolder } from '../data/accounts';
import { BANK_CODES } from '../data/parties';
import type { CustomerName, FakeAccount, Operation } from '../data/types';
import { OPENING_BALANCE_MINOR, type FakeBank } from '../fakeBank';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 500;
const OPEN_DAY_COUNT = 2;
const STATUS_CODES = { posted: 'r', pending: 'p', reversed: 't', rejected: 'n' };

interface JsonReply {
  status: number;
  body: object;
}

const createError = (status: number, message: string): JsonReply => ({
  status,
  body: { status: 'ERROR', code: String(status), message, requestId: 'test' },
});

/** The bank writes a Latin `i` for the Ukrainian one. */
const toBankText = (text: string) => text.replaceAll('і', 'i').replaceAll('І', 'I');
const formatMidnight = (date: IsoDate) => `${formatNumericDate(date)} 00:00:00`;
const getAccountName = (account: FakeAccount) => toBankText(`${getHolder(account).name} ФОП`.toUpperCase());

function buildTransaction(operation: Operation, account: FakeAccount, finalDate: IsoDate) {
  const { id, counterparty, amountMinor, status = 'posted', budgetCode } = operation;
  const date = formatNumericDate(operation.date);
  const isFinal = operation.date <= finalDate;
  return {
    AUT_MY_CRF: getHolder(account).taxId,
    AUT_MY_MFO: BANK_CODES.privatbank,
    AUT_MY_ACC: account.iban,
    AUT_MY_NAM: getAccountName(account),
    AUT_CNTR_CRF: counterparty.taxId ?? '',
    AUT_CNTR_ACC: counterparty.iban ?? '',
    AUT_CNTR_NAM: toBankText(counterparty.name),
    CCY: account.currency,
    FL_REAL: 'r',
    PR_PR: STATUS_CODES[status],
    DAT_KL: date,
    DAT_OD: date,
    TIM_P: operation.time.slice(0, 5),
    OSND: toBankText(operation.purpose),
    SUM: toDecimalString(Math.abs(amountMinor)),
    REF: `TEST${id}`,
    REFN: 'P',
    TRANTYPE: amountMinor < 0 ? 'D' : 'C',
    // Both change when the day is closed.
    ID: isFinal ? `1${id}` : id,
    TECHNICAL_TRANSACTION_ID: isFinal ? `TEST${id}P${date}` : `${id}_online`,
    ...(budgetCode && { STRUCT_CODE: '101', STRUCT_TYPE: budgetCode }),
    ...operation.wireFields,
  };
}

function buildDailyBalances(operations: Operation[], account: FakeAccount, range: DateRange, finalDate: IsoDate) {
  const postedOperations = operations.filter(({ status = 'posted' }) => status === 'posted');
  const formatClosingBalance = (date: IsoDate) =>
    toDecimalString(
      OPENING_BALANCE_MINOR + sumBy(postedOperations, (item) => (item.date <= date ? item.amountMinor : 0)),
    );

  return Array.from({ length: countDaysBetween(range.startDate, range.endDate) + 1 }, (_, dayIndex) => {
    const date = shiftDays(range.startDate, dayIndex);
    return {
      acc: account.iban,
      currency: account.currency,
      nameACC: getAccountName(account),
      balanceIn: formatClosingBalance(shiftDays(date, -1)),
      balanceOut: formatClosingBalance(date),
      dpd: formatMidnight(date),
      date_close_acc: formatMidnight('1900-01-01'),
      is_final_bal: date <= finalDate,
    };
  });
}

/** Queries take hyphens, although replies have dots. */
function parseQueryDate(text: string | null): IsoDate | undefined {
  return text && /^\d\d-\d\d-\d{4}$/.test(text) ? parseDateInput(text) : undefined;
}

/** The statement endpoints of PrivatBank's Автоклієнт API. */
export function addPrivatBankServer({ core, network }: DevContext, bank: FakeBank) {
  const getFinalDate = () => shiftDays(getToday(core), -OPEN_DAY_COUNT);

  function getSettings(): JsonReply {
    const settings = {
      phase: 'WRK',
      work_balance: bank.getFault() === 'maintenance' ? 'Y' : 'N',
      today: formatMidnight(getToday(core)),
      date_final_statement: formatMidnight(getFinalDate()),
    };
    return { status: 200, body: { status: 'SUCCESS', type: 'settings', settings } };
  }

  /** An item is built only for the page that has it. */
  function getPage(type: string, items: (() => object)[], query: URLSearchParams): JsonReply {
    const pageSize = Math.min(Number(query.get('limit') ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
    const startIndex = bank.getFault() === 'repeatedPageId' ? 0 : parseInt(query.get('followId') ?? '0', 10);
    const endIndex = startIndex + pageSize;
    const pageItems = items.slice(startIndex, endIndex);
    if (bank.getFault() === 'pageBoundaryLoss' && startIndex > 0) pageItems[0] = items[startIndex - 1];
    const hasNextPage = endIndex < items.length;
    const body = {
      status: 'SUCCESS',
      type,
      exist_next_page: hasNextPage,
      next_page_id: hasNextPage ? `${endIndex}_online` : undefined,
      [type]: pageItems.length > 0 ? pageItems.map((buildItem) => buildItem()) : undefined,
    };
    return { status: 200, body };
  }

  function getList(endpoint: string, customerName: CustomerName, query: URLSearchParams): JsonReply {
    const startDate = parseQueryDate(query.get('startDate'));
    const endDate = query.has('endDate') ? parseQueryDate(query.get('endDate')) : getToday(core);
    if (!startDate || !endDate || query.has('id')) return createError(400, 'Некоректні параметри запиту');
    const range = { startDate, endDate };
    const finalDate = getFinalDate();
    const accounts = bank.listAccounts(customerName).filter(({ iban }) => iban === (query.get('acc') ?? iban));

    if (endpoint === 'balance') {
      const balances = accounts.flatMap((account) =>
        buildDailyBalances(bank.listOperations(account), account, range, finalDate),
      );
      return getPage(
        'balances',
        balances.map((balance) => () => balance),
        query,
      );
    }
    const transactions = accounts.flatMap((account) =>
      bank
        .listOperations(account)
        .filter(({ date }) => isDateInRange(date, range))
        .map((operation) => () => buildTransaction(operation, account, finalDate)),
    );
    return getPage('transactions', transactions, query);
  }

  function routeRequest({ pathname, searchParams }: URL, headers: Record<string, string>): JsonReply {
    if (!headers.token || !headers['User-Agent'] || !headers['Content-Type'])
      return createError(400, 'Відсутній заголовок');
    const customerName = bank.findCustomer(headers.token);
    if (!customerName) return createError(401, 'Невірний токен');
    if (bank.getFault() === 'disabledApplication') return createError(403, 'Додаток вимкнено');
    if (bank.getFault() === 'rateLimit') return createError(429, 'Забагато запитів');

    const endpoint = pathname.replace('/api/statements/', '');
    if (endpoint === 'settings') return getSettings();
    if (bank.getFault() === 'maintenance') return createError(503, 'Регламентні роботи');
    if (endpoint === 'balance' || endpoint === 'transactions') return getList(endpoint, customerName, searchParams);
    return createError(404, 'Невідомий метод');
  }

  const handleRequest: Fetch = async (url, { headers = {} }) => {
    if (bank.getFault() === 'outage') return createHtmlReply(503, 'Service Unavailable');
    const { status, body } = routeRequest(new URL(url), headers);
    return createReply(
      status,
      encode(JSON.stringify(body), /charset=utf-?8/.test(headers['Content-Type']) ? 'utf8' : 'cp1251'),
    );
  };

  network.addServer('acp.privatbank.ua', handleRequest);
  return bank;
}
