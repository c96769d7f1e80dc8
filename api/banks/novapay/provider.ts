import type { Fetch } from '@/api/http';
import { includeNextDay } from '@/domain/banks/syncState';
import type { BankRow, StatementPage } from '@/domain/banks/types';
import { shiftDays, type DateRange, type IsoDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import type { AccountList, BusinessAccount, StatementProvider } from '@/services/banks/statementProvider';
import type { Clock, RandomSource } from '@/services/device';
import { getToday } from '@/services/getToday';
import { formatNumericDate } from '@/utils/format';
import { createUnexpectedReplyError, parseReply } from '../replies';
import { createNovaPayClient, parseDocument, type NovaPayClient } from './client';
import {
  accountListSchema,
  clientListSchema,
  paymentListSchema,
  paymentsSchema,
  postedDocumentSchema,
  type PostedDocument,
} from './schemas';

const POSTED_STATUS_ID = '8';
const POSTING_DATE_TYPE = '0';
/** Days that a refresh reads again, in case a document changed its status. */
const REFRESH_DAY_COUNT = 14;

async function fetchAccounts(client: NovaPayClient, ownerTaxId: string): Promise<AccountList> {
  const { clients } = await client.callMethod('GetClientsList', {}, clientListSchema);
  const owner = clients.find(({ statecode }) => statecode === ownerTaxId);
  if (!owner) {
    throw new AppError(
      'banks.errors.ownerNotFound',
      `novapay: no statecode is ownerTaxId (clientCount=${clients.length})`,
    );
  }
  const { accounts } = await client.callMethod('GetAccountsList', { client_id: owner.id }, accountListSchema);
  return {
    ownerName: owner.name,
    // A closed or arrested account is kept, because its earlier receipts are still income.
    accounts: accounts.flatMap(({ id, IBAN, currency, status, statuscode }) =>
      IBAN && ![status, statuscode].includes('OnApproval') ? { accountId: id, iban: IBAN, currency } : [],
    ),
    personalIbans: [],
  };
}

function getExternalId(document: { ID: string }, account: BusinessAccount): string {
  return `${account.iban}:${document.ID}`;
}

/** Undefined for a document with the account on both sides, which moves no money. */
function buildRow(document: PostedDocument, account: BusinessAccount): BankRow | undefined {
  const isCredit = document.CreditCodeIBAN === account.iban;
  const isDebit = document.DebitCodeIBAN === account.iban;
  if (isCredit && isDebit) return undefined;
  if (!isCredit && !isDebit)
    throw createUnexpectedReplyError('novapay', 'the account is on neither side of a document');

  const counterpartySide = isCredit ? 'Debit' : 'Credit';
  return {
    externalId: getExternalId(document, account),
    date: document.DayDate,
    amountMinor: isCredit ? document['@Amount'] : -document['@Amount'],
    currency: account.currency,
    counterparty: document[`${counterpartySide}Name`] ?? '',
    counterpartyTaxId: document[`${counterpartySide}StateCode`],
    counterpartyIban: document[`${counterpartySide}CodeIBAN`],
    description: document.Purpose ?? '',
    accountIban: account.iban,
  };
}

async function fetchTransactions(
  client: NovaPayClient,
  today: IsoDate,
  account: BusinessAccount,
  range: DateRange,
): Promise<StatementPage> {
  const fields = {
    account_id: account.accountId,
    date_from: formatNumericDate(range.startDate),
    date_to: formatNumericDate(includeNextDay(range, today).endDate),
    date_type: POSTING_DATE_TYPE,
  };
  const { payments } = await client.callMethod('GetPaymentsList', fields, paymentListSchema);
  const documents = parseDocument(paymentsSchema, payments).Payments;
  return {
    rows: documents
      .filter((document) => document.StatusDocumentId === POSTED_STATUS_ID)
      .flatMap((document) => buildRow(parseReply('novapay', postedDocumentSchema, document), account) ?? []),
    removedExternalIds: documents
      .filter((document) => document.StatusDocumentId !== POSTED_STATUS_ID)
      .map((document) => getExternalId(document, account)),
    refreshStartDate: shiftDays(today, -REFRESH_DAY_COUNT),
  };
}

export function createNovaPayProvider(fetch: Fetch, clock: Clock, random: RandomSource): StatementProvider {
  return {
    requestIntervalMs: 0,
    hasSingleUseCredential: true,
    openSession(credentialStore) {
      const client = createNovaPayClient(fetch, clock, random, credentialStore);
      return {
        fetchAccounts: (ownerTaxId) => fetchAccounts(client, ownerTaxId),
        fetchTransactions: (account, range) => fetchTransactions(client, getToday({ clock }), account, range),
      };
    },
  };
}
