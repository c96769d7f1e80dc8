import { createReply } from '@/dev/replies';
import { canResend } from '@/domain/filings/filingStatus';
import { reconcileDraft } from '@/services/filings/cabinetCopies';
import { getFiling } from '@/services/filings/returns';
import { createConnectedEnvironment, getConnection, listStoredAmounts, syncNow } from '../support/banks';
import { mockCurveOperations } from '../support/cryptography';
import { createFilingEnvironment, fileReturn, generateDraft, Q2_DECLARATION_ID } from '../support/filings';

let environment;

beforeAll(mockCurveOperations);

function editReplies(pattern, replacement) {
  environment.network.setInterceptor(async (send) => {
    const reply = await send();
    const text = Buffer.from(await reply.arrayBuffer()).toString('latin1');
    return createReply(reply.status, Buffer.from(text.replace(pattern, replacement), 'latin1'));
  });
}

describe('a filing', () => {
  let server;

  const fileDeclaration = async () => getFiling(environment.dependencies, (await fileReturn(environment)).key);

  beforeEach(async () => {
    environment = await createFilingEnvironment();
    server = environment.cabinet.server;
  });

  it('gets its rejection from the inbox when the submission id is wrong', async () => {
    server.setFault('rejectFiling');
    editReplies(/"id":\d{19}/, '"id":7');

    expect((await fileDeclaration()).status).toBe('rejected');
  });

  it('is accepted from the register when receipt 2 has neither a status nor a body', async () => {
    editReplies(/"finalKvt":1[^}]+/, '"finalKvt":1');

    expect((await fileDeclaration()).status).toBe('accepted');
  });

  it('is accepted when the cabinet refuses a copy that the HTTP client repeated', async () => {
    server.setPendingPollCount(-1);
    environment.network.setInterceptor((send, url) => (url.endsWith('/report') ? send().then(() => send()) : send()));

    expect(await fileDeclaration()).toMatchObject({ status: 'accepted', isExternal: false, rejection: null });
  });

  it('keeps its rejection when the register is unreadable', async () => {
    server.setFault('rejectFiling');
    editReplies('"content"', '"unknown"');

    expect((await fileDeclaration()).status).toBe('rejected');
  });

  it('keeps its rejection when the register lists the return under an unknown status', async () => {
    server.setPendingPollCount(0);
    editReplies(/"finalKvt":1[^}]+|"flagName":"[^"]+"/, (field) =>
      field.startsWith('"finalKvt') ? '"finalKvt":1,"status":-1' : '"flagName":"x"',
    );

    expect((await fileDeclaration()).status).toBe('rejected');
  });

  it('cannot be sent again while a receipt in the inbox is unreadable', async () => {
    server.updateSettings({ fault: 'dropAfterStoring', pendingPollCount: 100 });
    editReplies('</DECLAR>', '');

    expect(canResend(await fileDeclaration())).toBe(false);
  });

  it('is accepted from the register while a receipt in the inbox is plain text', async () => {
    server.updateSettings({ fault: 'dropAfterStoring', pendingPollCount: -1 });
    environment.network.setInterceptor((send, url) =>
      /\/post\/incoming\/.+\/xml$/.test(url) ? createReply(200, Buffer.from('Receipt')) : send(),
    );

    expect((await fileDeclaration()).status).toBe('accepted');
  });

  it('takes no figures from a document of another form', async () => {
    await fileReturn(environment, Q2_DECLARATION_ID);
    editReplies('<C_DOC_SUB>033', '<C_DOC_SUB>991');

    await expect(reconcileDraft(environment.dependencies, generateDraft(environment).key)).rejects.toMatchObject({
      code: 'reports.errors.unreadableReturn',
    });
  });
});

describe('NovaPay', () => {
  beforeEach(async () => {
    environment = await createConnectedEnvironment('novapay', { regDate: '2026-10-01' });
    environment.bank.addOperation({ amountMinor: 100 });
  });

  it('keeps the new credential of a sign-in that has no JWT', async () => {
    editReplies(/<jwt>.*<\/jwt>/, '');
    await syncNow(environment);
    environment.network.setInterceptor((send) => send());

    await syncNow(environment);

    expect(getConnection(environment).status).toBe('ok');
  });

  it('does not take an empty status for the reversal of a payment', async () => {
    await syncNow(environment);
    editReplies(/(?<=StatusDocumentId&gt;)8/, '');

    await syncNow(environment);

    expect([getConnection(environment).status, listStoredAmounts(environment)]).toEqual(['error', [100]]);
  });
});
