import { FREELANCER, SHOP_OWNER } from '@/dev/demo/profiles';
import { createReply } from '@/dev/replies';
import { buildOperations, createBankEnvironment, enterCredential, openSession, SEPTEMBER } from '../../support/banks';

const IBAN = 'UA539358710000067329999000012';
const ACCOUNT = { accountId: '7', iban: IBAN, currency: 'UAH' };

let environment;
let bank;

beforeEach(async () => {
  environment = await createBankEnvironment('novapay');
  bank = environment.bank;
});

const fetchPage = (session = openSession(environment)) => session.fetchTransactions(ACCOUNT, SEPTEMBER);
const listMethods = () => environment.network.requests.map(({ headers }) => headers.SOAPAction.split('/').at(-1));

describe('accounts', () => {
  it('reads a list of one client and one account', async () => {
    expect(await openSession(environment).fetchAccounts(FREELANCER.taxId)).toEqual({
      ownerName: 'ФОП Тестенко Сергій Іванович',
      accounts: [ACCOUNT],
      personalIbans: [],
    });
  });

  it('reads an empty account list', async () => {
    bank.setAccounts([]);

    expect((await openSession(environment).fetchAccounts(FREELANCER.taxId)).accounts).toEqual([]);
  });

  it('chooses among several clients by tax ID', async () => {
    const session = openSession(environment, enterCredential(environment, bank.getCredential('shop')));

    expect((await session.fetchAccounts(SHOP_OWNER.taxId)).ownerName).toBe('ФОП Умовна Мар’яна Євгенівна');
  });

  it('refuses a login with no client of that tax ID', async () => {
    await expect(openSession(environment).fetchAccounts(SHOP_OWNER.taxId)).rejects.toMatchObject({
      code: 'banks.errors.ownerNotFound',
    });
  });
});

describe('documents', () => {
  it.each(['escaped', 'cdata'])('reads a credit from a payload that is %s', async (format) => {
    const counterparty = { name: 'ТОВ "А & Б"', taxId: '00990001', iban: '29249999000001' };
    bank.setPayloadFormat(format);
    bank.addOperation({ id: '1', date: '2026-09-10', amountMinor: 1_990_00, counterparty, purpose: 'Товар <5> &amp;' });

    expect((await fetchPage()).rows).toEqual([
      {
        externalId: `${IBAN}:1`,
        date: '2026-09-10',
        amountMinor: 1_990_00,
        currency: 'UAH',
        counterparty: 'ТОВ "А & Б"',
        counterpartyTaxId: '00990001',
        counterpartyIban: '29249999000001',
        description: 'Товар <5> &amp;',
        accountIban: IBAN,
      },
    ]);
  });

  it('reads a debit, with the credit side as its counterparty', async () => {
    bank.addOperation({ date: '2026-09-10', amountMinor: -500_00 });

    expect((await fetchPage()).rows).toMatchObject([{ amountMinor: -500_00, counterparty: 'ТОВ "Приклад"' }]);
  });

  it.each([0, 5000])('reads a list of %i documents', async (documentCount) => {
    bank.addOperations(buildOperations(documentCount, '2026-09-10'));

    expect((await fetchPage()).rows).toHaveLength(documentCount);
  });

  it('leaves out a document with the account on both sides', async () => {
    bank.addOperation({ date: '2026-09-10', amountMinor: 100, counterparty: { name: 'ФОП', iban: IBAN } });

    expect((await fetchPage()).rows).toEqual([]);
  });

  it('fails on a document with the account on neither side', async () => {
    bank.addOperation({ date: '2026-09-10', amountMinor: 100, wireFields: { CreditCodeIBAN: '' } });

    await expect(fetchPage()).rejects.toMatchObject({ code: 'banks.errors.unexpectedReply' });
  });

  it('reports a document that is not conducted for removal', async () => {
    bank.addOperation({ id: '1', date: '2026-09-10', amountMinor: 100, status: 'pending' });

    expect(await fetchPage()).toMatchObject({ rows: [], removedExternalIds: [`${IBAN}:1`] });
  });
});

describe('sign-in', () => {
  it('saves the new token and the decoded certificate as one value before it uses the JWT', async () => {
    const saves = [];
    const saveCredential = async (credential) => void saves.push([JSON.parse(credential), listMethods()]);

    await fetchPage(openSession(environment, { ...enterCredential(environment), saveCredential }));

    const certificate = '-----BEGIN RSA PUBLIC KEY-----\r\nTestCertificate2\r\n-----END RSA PUBLIC KEY-----';
    expect(saves).toEqual([
      [{ login: 'freelancer', token: 'test-novapay-freelancer-2', certificate }, ['UserAuthenticationJWT']],
    ]);
  });

  it('signs in again with the pair that the last sign-in returned', async () => {
    const credentialStore = enterCredential(environment);
    await fetchPage(openSession(environment, credentialStore));

    expect((await fetchPage(openSession(environment, credentialStore))).rows).toEqual([]);
  });

  it('uses a JWT until its exp claim', async () => {
    const session = openSession(environment);
    for (const waitMs of [0, 30_000, 30_000]) {
      environment.clock.advanceTime(waitMs);
      await fetchPage(session);
    }

    expect(listMethods()).toEqual([
      'UserAuthenticationJWT',
      'GetPaymentsList',
      'GetPaymentsList',
      'UserAuthenticationJWT',
      'GetPaymentsList',
    ]);
  });

  it('signs in once and repeats the call when the JWT is refused early', async () => {
    const session = openSession(environment);
    await fetchPage(session);
    bank.expireSessions();

    await fetchPage(session);

    expect(listMethods().slice(2)).toEqual(['GetPaymentsList', 'UserAuthenticationJWT', 'GetPaymentsList']);
  });

  it('sends a login with XML markup as text', async () => {
    const credentialStore = enterCredential(environment, { ...bank.getCredential(), login: 'a&b</tem:login>' });

    await expect(fetchPage(openSession(environment, credentialStore))).rejects.toMatchObject({
      code: 'banks.errors.credentialRefused',
    });
    expect(environment.network.requests[0].body).toContain('<tem:login>a&amp;b&lt;/tem:login&gt;</tem:login>');
  });
});

describe('errors', () => {
  it.each([
    ['expiredToken', 'banks.errors.credentialRefused'],
    ['soapFault', 'banks.errors.unavailable'],
    ['droppedSignIn', 'common.errors.offline'],
  ])('reports %s as %s', async (fault, code) => {
    bank.setFault(fault);

    await expect(fetchPage()).rejects.toMatchObject({ code });
  });

  it('reports an account that the login cannot read', async () => {
    await expect(
      openSession(environment).fetchTransactions({ ...ACCOUNT, accountId: '8' }, SEPTEMBER),
    ).rejects.toMatchObject({
      code: 'banks.errors.accountUnavailable',
    });
  });

  it('fails on a truncated reply', async () => {
    environment.network.setInterceptor(() => createReply(200, '<s:Envelope><s:Body>'));

    await expect(fetchPage()).rejects.toMatchObject({ code: 'banks.errors.unexpectedReply' });
  });
});
