import { reconcileDraft } from '@/services/filings/cabinetCopies';
import { reopenDraft } from '@/services/filings/drafts';
import { checkFiling, pollFiling, pollPendingFilings } from '@/services/filings/pendingFilings';
import { getFiling } from '@/services/filings/returns';
import { removeProfile } from '@/services/profiles/profiles';
import { restartEnvironment } from '../../support/environment';
import {
  countSubmissions,
  createFilingEnvironment,
  fileReturn,
  findReturn,
  generateDraft,
  Q3_DECLARATION_ID,
  Q3_EMPLOYER_RETURN_ID,
  Q4_DECLARATION_ID,
  submitDraft,
} from '../../support/filings';
import { buildRow, importRows } from '../../support/statements';

let environment;
let dependencies;
let server;
let draft;

const getStatus = () => getFiling(dependencies, draft.key).status;

beforeEach(async () => {
  environment = await createFilingEnvironment({ hasEmployees: true });
  dependencies = environment.dependencies;
  server = environment.cabinet.server;
  draft = generateDraft(environment);
});

describe.each([Q3_DECLARATION_ID, Q3_EMPLOYER_RETURN_ID])('%s', (obligationId) => {
  it('reaches the cabinet exactly as previewed', async () => {
    const { files } = await fileReturn(environment, obligationId);

    expect(server.listFilings()).toMatchObject([{ files }]);
  });

  it('is accepted with both receipts and a number, and ticks the checklist', async () => {
    const { key } = await fileReturn(environment, obligationId);

    expect(getFiling(dependencies, key)).toMatchObject({
      status: 'accepted',
      registrationNumber: expect.stringMatching(/^\d+$/),
      receipts: [{ number: 1 }, { number: 2, outcome: 'accepted' }],
    });
    expect(findReturn(environment, obligationId).obligation.status).toBe('paid');
  });
});

it('does not count delivery as acceptance', async () => {
  await submitDraft(environment, draft);

  expect(findReturn(environment)).toMatchObject({ status: 'sent', obligation: { status: 'due' } });
});

describe('nothing is sent', () => {
  async function expectRefusal(submission, code) {
    await expect(submission).rejects.toMatchObject({ code });
    expect([getStatus(), countSubmissions(environment)]).toEqual(['draft', 0]);
  }

  it('with a wrong key password', async () => {
    await expectRefusal(submitDraft(environment, draft, 'wrong'), 'cabinet.errors.wrongPassword');
  });

  it('on a phone without a screen lock', async () => {
    environment.phone.authenticationResult = 'unavailable';

    await expectRefusal(submitDraft(environment, draft), 'reports.errors.noScreenLock');
  });

  it('when income changed after the preview', async () => {
    await importRows(environment, [buildRow({ date: '2026-09-01' })]);

    await expectRefusal(submitDraft(environment, draft), 'reports.errors.draftChanged');
  });

  it('when the date changed after the preview', async () => {
    environment.clock.setDate('2026-10-13');

    await expectRefusal(submitDraft(environment, draft), 'reports.errors.draftChanged');
  });

  it('before the period has ended', async () => {
    const earlyDraft = generateDraft(environment, Q4_DECLARATION_ID);

    await expectRefusal(submitDraft(environment, earlyDraft), 'reports.errors.periodNotEnded');
  });

  it('while offline', async () => {
    environment.network.setOffline(true);

    await expectRefusal(submitDraft(environment, draft), 'common.errors.offline');
  });
});

it('sends once when confirmed twice at the same time', async () => {
  await Promise.allSettled([submitDraft(environment, draft), submitDraft(environment, draft)]);

  expect(countSubmissions(environment)).toBe(1);
});

describe('a rejection', () => {
  it('keeps the text of receipt 2 and leaves the return due', async () => {
    server.setFault('rejectFiling');
    await fileReturn(environment);

    expect(getFiling(dependencies, draft.key).rejection.text).toMatch(/не прийнято/i);
    expect(findReturn(environment)).toMatchObject({ status: 'rejected', obligation: { status: 'due' } });
  });

  it('can come before any receipt', async () => {
    server.setFault('schemaError');
    await fileReturn(environment);

    expect(getFiling(dependencies, draft.key)).toMatchObject({
      status: 'rejected',
      receipts: [],
      rejection: { errorCode: expect.stringMatching(/^cabinet\.errors\./) },
    });
  });

  it('can be fixed and sent again', async () => {
    server.setFault('rejectFiling');
    await fileReturn(environment);
    server.setFault('none');
    reopenDraft(dependencies, draft.key);
    await reconcileDraft(dependencies, draft.key);
    await fileReturn(environment);

    expect(getFiling(dependencies, draft.key)).toMatchObject({ status: 'accepted', rejection: null });
  });

  it('is not mistaken for the outcome of the next attempt', async () => {
    server.setFault('rejectFiling');
    await fileReturn(environment);
    server.setFault('dropAfterStoring');
    reopenDraft(dependencies, draft.key);
    await fileReturn(environment);

    expect(getStatus()).toBe('accepted');
  });
});

describe('an unknown outcome', () => {
  it('is resolved after a restart without sending again', async () => {
    server.setFault('dropAfterStoring');
    await submitDraft(environment, draft);
    const restarted = await restartEnvironment(environment);
    await pollPendingFilings(restarted.dependencies);

    expect([getStatus(), countSubmissions(restarted)]).toEqual(['accepted', 0]);
  });

  it('is stored before the request leaves', async () => {
    let statusAtRequest;
    jest.spyOn(dependencies.cabinetClient, 'submitReport').mockImplementation(async () => {
      statusAtRequest = getStatus();
      return { outcome: 'unknown' };
    });
    await submitDraft(environment, draft);

    expect(statusAtRequest).toBe('signed');
  });

  it('is resolved from the register, with its annexes, when the inbox has no receipt', async () => {
    server.setFault('dropAfterStoring');
    server.setPendingPollCount(0);
    const { findReceipts } = dependencies.cabinetClient;
    jest
      .spyOn(dependencies.cabinetClient, 'findReceipts')
      .mockImplementation((...args) => findReceipts(...args).then(() => []));
    const { key, files } = await fileReturn(environment, Q3_EMPLOYER_RETURN_ID);

    expect(getFiling(dependencies, key)).toMatchObject({ status: 'accepted', files });
  });

  it('allows no resend after searches that ran before the request ended', async () => {
    jest.spyOn(dependencies.cabinetClient, 'submitReport').mockImplementation(async () => {
      await pollFiling(dependencies, draft.key);
      return { outcome: 'unknown' };
    });
    await submitDraft(environment, draft);
    await checkFiling(dependencies, draft.key);

    expect(() => reopenDraft(dependencies, draft.key)).toThrow('may have been filed');
  });

  describe('when the request was lost', () => {
    beforeEach(async () => {
      server.setFault('dropBeforeStoring');
      await submitDraft(environment, draft);
    });

    it('allows no resend after a search that came too early', async () => {
      await checkFiling(dependencies, draft.key);

      expect(() => reopenDraft(dependencies, draft.key)).toThrow('may have been filed');
    });

    it('allows no resend while the cabinet cannot be searched', async () => {
      environment.network.setOffline(true);
      await pollFiling(dependencies, draft.key);

      expect(() => reopenDraft(dependencies, draft.key)).toThrow('may have been filed');
    });

    it('allows a resend once the searches have found nothing', async () => {
      await pollFiling(dependencies, draft.key);
      reopenDraft(dependencies, draft.key);

      expect([getStatus(), countSubmissions(environment)]).toEqual(['draft', 1]);
    });
  });
});

it('stops polling quietly when the profile is deleted', async () => {
  await submitDraft(environment, draft);
  const polling = pollFiling(dependencies, draft.key);
  await removeProfile(dependencies, draft.key.profileId);

  await expect(polling).resolves.toBeUndefined();
});
