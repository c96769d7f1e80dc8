import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';
import type { Fetch } from '@/api/http';
import { encodeBase64, encodeUtf8 } from '@/domain/bytes';
import { isDateInRange, parseDateInput } from '@/domain/dates';
import { toDecimalString } from '@/domain/money';
import { parseXml, writeXml, type XmlElement } from '@/domain/xml';
import { formatNumericDate } from '@/utils/format';
import type { DevContext } from '../../devContext';
import { createHtmlReply, createReply } from '../../replies';
import { CUSTOMERS, getHolder } from '../data/accounts';
import { buildCompany } from '../data/parties';
import type { CustomerName, FakeAccount, Operation, Party } from '../data/types';
import type { FakeBank } from '../fakeBank';

const JWT_LIFETIME_SECONDS = 60;
const ACTION_PREFIX = 'http://tempuri.org/IClientAPIService/';
const OWNER_CLIENT_ID = '1';
/** The shop owner's login also manages a company, which is listed first. */
const COMPANY = buildCompany('ТОВ "Умовна і партнери"', 209);

type Fields = Record<string, string>;

const requestSchema = z.object({
  Envelope: z.object({ Body: z.record(z.string(), z.object({ request: z.record(z.string(), z.string()) })) }),
});

const writeError = (title: string) => writeXml({ error: { status: 'logic_error', title } });

const createEnvelopeReply = (status: number, bodyXml: string) =>
  createReply(
    status,
    `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${bodyXml}</s:Body></s:Envelope>`,
  );

function buildSide(side: 'Debit' | 'Credit', { name, taxId, iban }: Party): XmlElement {
  return { [`${side}Name`]: name, [`${side}StateCode`]: taxId ?? '', [`${side}CodeIBAN`]: iban ?? '' };
}

function buildDocument(operation: Operation, account: FakeAccount): XmlElement {
  const { id, amountMinor, counterparty, status = 'posted' } = operation;
  const date = formatNumericDate(operation.date);
  return {
    '@Amount': toDecimalString(Math.abs(amountMinor)),
    '@CurrencyTag': account.currency,
    ID: id,
    Code: `BO${id}`,
    OrgDate: date,
    DayDate: status === 'posted' ? date : '',
    PayDate: '',
    ...buildSide('Debit', amountMinor < 0 ? getHolder(account) : counterparty),
    ...buildSide('Credit', amountMinor < 0 ? counterparty : getHolder(account)),
    Purpose: operation.purpose,
    // `New` is the only known status besides `Conducted`.
    StatusDocumentId: status === 'posted' ? 8 : 1,
    StatusDocument: status === 'posted' ? 'Conducted' : 'New',
    Changed: `${date} ${operation.time}`,
    ...operation.wireFields,
  };
}

/** NovaPay's SOAP service. Each method returns the XML inside its `Result` element. */
export function addNovaPayServer({ core, network }: DevContext, bank: FakeBank) {
  const sessions = new Map<string, { customerName: CustomerName; exp: number }>();
  const getUnixNow = () => getUnixTime(core.clock.getNow());
  let payloadFormat: 'escaped' | 'cdata' = 'escaped';

  function signIn({ refresh_token, login, public_certificate = '' }: Fields): string {
    if (bank.getFault() === 'expiredToken') return writeError('Refresh token expired');
    const customerName = bank.findCustomer(refresh_token);
    const credential = customerName && bank.getCredential(customerName);
    if (
      !customerName ||
      credential?.login !== login ||
      credential.certificate !== public_certificate.replaceAll('\r', '')
    ) {
      return writeError('Refresh token does not apply to login');
    }
    bank.revokeCredential(customerName);
    if (bank.getFault() === 'droppedSignIn') throw new TypeError('Network request failed');

    const exp = getUnixNow() + JWT_LIFETIME_SECONDS;
    const jwt = `test.${encodeBase64(encodeUtf8(JSON.stringify({ exp })))}.${sessions.size}`;
    sessions.set(jwt, { customerName, exp });
    const { token, certificate } = bank.getCredential(customerName);
    return writeXml({ jwt, refresh_token: token, public_certificate: certificate }).replaceAll('\n', '&#xD;\n');
  }

  function listClients(customerName: CustomerName): string {
    const owner = {
      id: OWNER_CLIENT_ID,
      name: `ФОП ${CUSTOMERS[customerName].name}`,
      statecode: bank.getTaxId(customerName),
    };
    const others = customerName === 'shop' ? [{ id: '2', name: COMPANY.name, statecode: COMPANY.taxId }] : [];
    return writeXml({ result: 'ok', clients: { Clients: [...others, owner] } });
  }

  function listAccounts(customerName: CustomerName, { client_id }: Fields): string {
    const accounts = client_id === OWNER_CLIENT_ID ? bank.listAccounts(customerName) : [];
    const elements = accounts.map(({ id, iban, currency }) => ({
      id,
      IBAN: iban,
      currency,
      status: 1,
      statuscode: 'Active',
    }));
    return writeXml({ result: 'ok', accounts: { Accounts: elements } });
  }

  function listPayments(customerName: CustomerName, { account_id, date_from, date_to }: Fields): string {
    const account = bank.listAccounts(customerName).find(({ id }) => id === account_id);
    if (!account) return writeError('User not access to account.');
    const [startDate, endDate] = [date_from, date_to].map((text = '') => parseDateInput(text));
    if (!startDate || !endDate) return writeError('Invalid date');

    const operations = bank.listOperations(account).filter(({ date }) => isDateInRange(date, { startDate, endDate }));
    const payments = writeXml({ Payments: { Docs: operations.map((operation) => buildDocument(operation, account)) } });
    if (payloadFormat === 'cdata') return `<result>ok</result><payments><![CDATA[${payments}]]></payments>`;
    return writeXml({ result: 'ok', payments });
  }

  function callMethod(method: string, fields: Fields): string {
    if (method === 'UserAuthenticationJWT') return signIn(fields);
    const session = sessions.get(fields.jwt);
    if (!session || session.exp <= getUnixNow()) return writeError('User not logged in');
    if (method === 'GetClientsList') return listClients(session.customerName);
    if (method === 'GetAccountsList') return listAccounts(session.customerName, fields);
    if (method === 'GetPaymentsList') return listPayments(session.customerName, fields);
    return writeError('Unknown method');
  }

  const handleRequest: Fetch = async (_url, { headers, body }) => {
    if (bank.getFault() === 'outage') return createHtmlReply(503, 'Service Unavailable');
    if (bank.getFault() === 'rateLimit') return createHtmlReply(429, 'Too Many Requests');
    const method = headers?.SOAPAction?.replace(ACTION_PREFIX, '') ?? '';
    const fields = requestSchema.parse(parseXml(String(body))).Envelope.Body[method]?.request;
    if (!fields || bank.getFault() === 'soapFault') {
      return createEnvelopeReply(
        500,
        writeXml({ 's:Fault': { faultcode: 's:Server', faultstring: 'Internal error' } }),
      );
    }
    const resultXml = `<${method}Result>${writeXml({ request_ref: fields.request_ref })}${callMethod(method, fields)}</${method}Result>`;
    return createEnvelopeReply(200, `<${method}Response xmlns="http://tempuri.org/">${resultXml}</${method}Response>`);
  };

  network.addServer('business.novapay.ua', handleRequest);
  return {
    ...bank,
    setPayloadFormat: (format: typeof payloadFormat) => void (payloadFormat = format),
    /** Voids every JWT before its `exp`. */
    expireSessions: () => sessions.forEach((session) => Object.assign(session, { exp: 0 })),
  };
}
