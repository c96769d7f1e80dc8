import { isUndelivered } from '@/domain/filings/filingStatus';
import { reopenDraft } from '@/services/filings/drafts';
import { pollPendingFilings } from '@/services/filings/pendingFilings';
import { getFiling } from '@/services/filings/returns';
import { mockCurveOperations } from '../support/cryptography';
import { createFilingEnvironment, fileReturn, findReturn, generateDraft, Q3_DECLARATION_ID } from '../support/filings';
import { expectRecoveryAtEachStep, FAULT_NAMES } from '../support/interruptions';

beforeAll(mockCurveOperations);

function getDeclaration({ dependencies, profile }) {
  return getFiling(dependencies, { profileId: profile.id, obligationId: Q3_DECLARATION_ID });
}

const FILING_SCENARIO = {
  runAction: fileReturn,
  /** The app resumes, and the user sends the return again whenever the screen offers it. */
  async resumeAction(environment) {
    await pollPendingFilings(environment.dependencies);
    if (isUndelivered(getDeclaration(environment))) reopenDraft(environment.dependencies, getDeclaration(environment));
    if (getDeclaration(environment).status === 'draft') await fileReturn(environment);
  },
  readState(environment) {
    const { status, registrationNumber, totals, isExternal, rejection } = getDeclaration(environment);
    return {
      filing: { status, registrationNumber, totals, isExternal, rejection },
      obligationStatus: findReturn(environment).obligation.status,
      receivedCount: environment.cabinet.server.listFilings().length,
    };
  },
};

describe.each([
  // No client can keep a repeated request from arriving twice; misleadingReplies.test.ts has its outcome.
  ['accepted', 'none', 'paid', FAULT_NAMES.filter((name) => name !== 'repeatedRequest')],
  ['rejected', 'rejectFiling', 'due', ['lostReply', 'kill']],
])('a return that is %s', (status, cabinetFault, obligationStatus, faultNames) => {
  it.each(faultNames)('reaches the cabinet once after %s at any step', async (faultName) => {
    const environment = await createFilingEnvironment();
    environment.cabinet.server.updateSettings({ fault: cabinetFault, pendingPollCount: 0 });
    generateDraft(environment);

    expect(await expectRecoveryAtEachStep(environment, faultName, FILING_SCENARIO)).toMatchObject({
      filing: { status },
      obligationStatus,
      receivedCount: 1,
    });
  });
});
