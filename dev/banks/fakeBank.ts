import type { CredentialFormValues } from '@/domain/banks/credentials';
import type { BankProvider } from '@/domain/banks/types';
import { sortBy } from '@/domain/collections';
import { formatKyivTime } from '@/domain/dates';
import { HOME_CURRENCY } from '@/domain/money';
import type { DevContext } from '../devContext';
import { ACCOUNTS, CUSTOMERS } from './data/accounts';
import { listHistory } from './data/history';
import { buildCompany } from './data/parties';
import type { CustomerName, FakeAccount, Operation } from './data/types';

/** The ways in which each server can be made to fail. */
export const FAULTS = {
  monobank: ['rateLimit', 'outage', 'blockedAddress'],
  privatbank: ['rateLimit', 'outage', 'maintenance', 'disabledApplication', 'pageBoundaryLoss', 'repeatedPageId'],
  novapay: ['rateLimit', 'outage', 'soapFault', 'droppedSignIn', 'expiredToken'],
} as const;

type Fault = (typeof FAULTS)[BankProvider][number];

export const OPENING_BALANCE_MINOR = 60_000_00;

const DEFAULT_COUNTERPARTY = buildCompany('ТОВ "Приклад"', 100);

interface FakeBankState {
  fault?: Fault;
  hasHistory: boolean;
  accounts: FakeAccount[];
  addedOperations: Operation[];
  /** Each revocation or rotation makes a new version the only valid one. */
  credentialVersions: Record<CustomerName, number>;
  taxIds: Record<CustomerName, string>;
}

/** The account is the business account of `customerName` in `currency`; the date and time default to now. */
interface NewOperation extends Partial<Operation> {
  amountMinor: number;
  customerName?: CustomerName;
  currency?: string;
}

/** One bank's customers, credentials and operations, with the controls that tests and the dev menu use. */
export function createFakeBank({ core, storage }: DevContext, provider: BankProvider) {
  const storageKey = `banks.${provider}`;
  let state = storage.readValue<FakeBankState>(storageKey, {
    hasHistory: true,
    accounts: Object.values(ACCOUNTS).filter((account) => account.provider === provider),
    addedOperations: [],
    credentialVersions: { freelancer: 1, shop: 1 },
    taxIds: { freelancer: CUSTOMERS.freelancer.taxId, shop: CUSTOMERS.shop.taxId },
  });

  function updateState(changes: Partial<FakeBankState>): void {
    state = { ...state, ...changes };
    storage.writeValue(storageKey, state);
  }

  const getKyivTime = () => formatKyivTime(core.clock.getNow(), 'yyyy-MM-dd HH:mm:ss');

  const listAccounts = (customerName: CustomerName = 'freelancer') =>
    state.accounts.filter((account) => account.customerName === customerName);

  function getCredential(customerName: CustomerName = 'freelancer'): CredentialFormValues {
    const version = state.credentialVersions[customerName];
    return {
      token: `test-${provider}-${customerName}-${version}`,
      login: customerName,
      certificate: `-----BEGIN RSA PUBLIC KEY-----\nTestCertificate${version}\n-----END RSA PUBLIC KEY-----`,
    };
  }

  /** An operation with the `id` of an earlier added one on the same account replaces it. */
  function addOperations(newOperations: NewOperation[]): void {
    const [date, time] = getKyivTime().split(' ');
    const operations = newOperations.map(({ customerName, currency = HOME_CURRENCY, ...operation }, index) => {
      const account = listAccounts(customerName).find((item) => item.kind === 'business' && item.currency === currency);
      if (!account)
        throw new Error(`addOperations: no ${currency} account of customerName=${customerName} at ${provider}`);
      const id = String(70_000_000 + state.addedOperations.length + index);
      return {
        id,
        accountId: account.id,
        date,
        time,
        counterparty: DEFAULT_COUNTERPARTY,
        purpose: 'Оплата за послуги',
        ...operation,
      };
    });
    const entries = [...state.addedOperations, ...operations].map(
      (item) => [`${item.accountId}:${item.id}`, item] as const,
    );
    updateState({ addedOperations: [...new Map(entries).values()] });
  }

  return {
    listAccounts,
    setAccounts: (accounts: FakeAccount[]) => updateState({ accounts }),
    getCredential,
    findCustomer: (token: string | undefined) =>
      (['freelancer', 'shop'] as const).find((customerName) => getCredential(customerName).token === token),
    /** Voids the current credential. `getCredential` then returns its replacement. */
    revokeCredential(customerName: CustomerName = 'freelancer') {
      const { credentialVersions } = state;
      updateState({
        credentialVersions: { ...credentialVersions, [customerName]: credentialVersions[customerName] + 1 },
      });
    },
    getTaxId: (customerName: CustomerName) => state.taxIds[customerName],
    setTaxId: (customerName: CustomerName, taxId: string) =>
      updateState({ taxIds: { ...state.taxIds, [customerName]: taxId } }),
    getFault: () => state.fault,
    setFault: (fault: Fault | undefined) => updateState({ fault }),
    /** Leaves only the operations that are added through this object. */
    clearHistory: () => updateState({ hasHistory: false }),
    addOperations,
    addOperation: (operation: NewOperation) => addOperations([operation]),
    /** What has happened on the account by the dev clock, oldest first. */
    listOperations(account: FakeAccount): Operation[] {
      const now = getKyivTime();
      const [today, currentTime] = now.split(' ');
      const operations = [...(state.hasHistory ? listHistory(now) : []), ...state.addedOperations].filter(
        ({ accountId, date, time }) =>
          accountId === account.id && (date === today ? time <= currentTime : date < today),
      );
      return sortBy(
        operations,
        ({ date }) => date,
        ({ time }) => time,
      );
    },
  };
}

export type FakeBank = ReturnType<typeof createFakeBank>;
