import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Fetch } from '@/api/http';
import { getKyivDate, getKyivInstant, isDateInRange, type IsoDate } from '@/domain/dates';
import { memoize } from '@/domain/memoize';
import type { DevContext } from '../../devContext';
import { createHtmlReply, createJsonReply, type Reply } from '../../replies';
import { CUSTOMERS } from '../data/accounts';
import { buildIban } from '../data/parties';
import type { CustomerName, FakeAccount, Operation } from '../data/types';
import { OPENING_BALANCE_MINOR, type FakeBank } from '../fakeBank';

const RATE_LIMIT_MS = 60_000;
const MAX_RANGE_SECONDS = 2_682_000;
const MAX_ROW_COUNT = 500;
const TRANSFER_MCC = 4829;
const CURRENCY_CODES: Record<string, number> = { UAH: 980, USD: 840, EUR: 978 };

/** Another person's business account, as an accountant's token lists it. */
const MANAGED_CLIENT = {
  clientId: 'managed01',
  tin: Number(CUSTOMERS.shop.taxId),
  name: CUSTOMERS.shop.name,
  accounts: [{ id: 'managedAccount01', type: 'fop', currencyCode: 980, iban: buildIban('monobank', '26009999007005') }],
};

const createError = (status: number, errorDescription: string) => createJsonReply(status, { errorDescription });

// A time zone conversion is slow, and every page lists the operations of its whole range.
const getOperationTime = memoize((dateTime: string) => {
  const [date, time] = dateTime.split(' ');
  return getUnixTime(getKyivInstant(date, time));
});

function buildItem(operation: Operation, account: FakeAccount, balance: number) {
  const { counterparty, amountMinor, mcc } = operation;
  return {
    id: `${operation.id}=`,
    time: getOperationTime(`${operation.date} ${operation.time}`),
    description: operation.caption ?? (amountMinor > 0 ? `Від: ${counterparty.name}` : counterparty.name),
    comment: operation.purpose || undefined,
    mcc: mcc ?? TRANSFER_MCC,
    originalMcc: mcc ?? TRANSFER_MCC,
    hold: operation.status === 'pending',
    amount: amountMinor,
    operationAmount: amountMinor,
    currencyCode: CURRENCY_CODES[account.currency],
    commissionRate: 0,
    cashbackAmount: 0,
    balance,
    counterName: mcc ? undefined : counterparty.name,
    counterEdrpou: counterparty.taxId,
    counterIban: counterparty.iban,
    ...operation.wireFields,
  };
}

/** monobank's personal API. A `reversed` or `rejected` operation vanishes from its statement. */
export function addMonobankServer({ core, network, storage }: DevContext, bank: FakeBank) {
  let historyStartDate: IsoDate = CUSTOMERS.freelancer.regDate;

  /** Records the call unless it is refused. The limit is per token and endpoint. */
  function consumeRateLimit(token: string, endpoint: string): boolean {
    const key = `banks.monobank.lastCallTime.${token}.${endpoint}`;
    const now = core.clock.getNow().getTime();
    if (Math.abs(now - storage.readValue(key, 0)) < RATE_LIMIT_MS) return false;
    storage.writeValue(key, now);
    return true;
  }

  function getClientInfo(customerName: CustomerName): Reply {
    const accounts = bank.listAccounts(customerName).map(({ id, iban, currency, kind }) => ({
      id,
      // The list of types is open: this one is in no document.
      type: kind === 'personal' ? 'madeInUkraine' : 'fop',
      currencyCode: CURRENCY_CODES[currency],
      iban,
    }));
    const name = CUSTOMERS[customerName].name.split(' ').slice(0, 2).join(' ');
    const clientInfo = {
      clientId: customerName,
      name,
      permissions: 'psfj',
      accounts,
      jars: [],
      managedClients: [MANAGED_CLIENT],
    };
    return createJsonReply(200, clientInfo);
  }

  function getStatement(account: FakeAccount | undefined, fromTime: number, toTime: number): Reply {
    if (!account) return createError(400, 'invalid account');
    if (toTime <= fromTime) return createError(400, "Value 'to' must be greater than 'from'");
    if (toTime - fromTime > MAX_RANGE_SECONDS) return createError(400, 'Period must be no more than 31 days');
    const range = { startDate: getKyivDate(fromUnixTime(fromTime)), endDate: getKyivDate(fromUnixTime(toTime)) };
    if (range.endDate < historyStartDate) return createError(400, "Value field 'to' out of bounds");

    let balance = OPENING_BALANCE_MINOR;
    const items = bank.listOperations(account).flatMap((operation) => {
      if (operation.status === 'reversed' || operation.status === 'rejected') return [];
      balance += operation.amountMinor;
      return isDateInRange(operation.date, range) ? buildItem(operation, account, balance) : [];
    });
    const newestItems = items.filter(({ time }) => fromTime <= time && time <= toTime).reverse();
    return createJsonReply(200, newestItems.slice(0, MAX_ROW_COUNT));
  }

  const handleRequest: Fetch = async (url, { method, headers }) => {
    if (bank.getFault() === 'outage') return createHtmlReply(502, 'Bad Gateway');
    if (bank.getFault() === 'blockedAddress') return createHtmlReply(403, 'Forbidden');
    const token = headers?.['X-Token'] ?? '';
    const customerName = bank.findCustomer(token);
    if (!customerName) return createError(403, "Unknown 'X-Token'");

    const [, , endpoint, accountId, fromTime, toTime = getUnixTime(core.clock.getNow())] = new URL(url).pathname.split(
      '/',
    );
    if (method !== 'GET' || !['client-info', 'statement'].includes(endpoint)) return createError(404, 'Unknown method');
    if (bank.getFault() === 'rateLimit' || !consumeRateLimit(token, endpoint))
      return createError(429, 'Too many requests');
    if (endpoint === 'client-info') return getClientInfo(customerName);
    const account = bank.listAccounts(customerName).find(({ id }) => id === decodeURIComponent(accountId));
    return getStatement(account, Number(fromTime), Number(toTime));
  };

  network.addServer('api.monobank.ua', handleRequest);
  return { ...bank, setHistoryStartDate: (date: IsoDate) => void (historyStartDate = date) };
}
