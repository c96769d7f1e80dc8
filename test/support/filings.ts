import { TEST_KEY_PASSWORD } from '@/dev/cabinet/testKeys';
import { addDemoEmployees, FREELANCER_FILING_DETAILS } from '@/dev/reports/demoData';
import { parseReturnForm } from '@/domain/filings/parseReturnForm';
import { createDraft, generateDraftFiles } from '@/services/filings/drafts';
import { listDraftWarnings } from '@/services/filings/draftWarnings';
import { saveFilingDetails } from '@/services/filings/filingDetails';
import { pollFiling } from '@/services/filings/pendingFilings';
import { getFiling, listReturns } from '@/services/filings/returns';
import { submitFiling } from '@/services/filings/submitFiling';
import { createTestEnvironment } from './environment';
import { buildRow, importRows } from './statements';

export const Q2_DECLARATION_ID = 'declaration:2026-04-01:2026-06-30';
export const Q3_DECLARATION_ID = 'declaration:2026-07-01:2026-09-30';
export const Q4_DECLARATION_ID = 'declaration:2026-10-01:2026-12-31';
export const Q3_EMPLOYER_RETURN_ID = 'employerReturn:2026-07-01:2026-09-30';

/** A group 3 proprietor on 2026-10-12, with complete statements: income of 100,000 in Q2 and 200,000 in Q3. */
export async function createFilingEnvironment({
  hasKey = true,
  hasDetails = true,
  hasEmployees = false,
  ...profile
} = {}) {
  const environment = await createTestEnvironment({ hasEmployees, ...profile });
  const profileId = environment.profile.id;
  const rows = [
    buildRow({ date: '2026-05-04', amountMinor: 100_000_00 }),
    buildRow({ date: '2026-08-03', amountMinor: 200_000_00 }),
  ];
  await importRows(environment, rows, { coverage: { startDate: '2026-01-01', endDate: '2026-09-30' } });
  if (hasDetails) saveFilingDetails(environment.dependencies, profileId, FREELANCER_FILING_DETAILS);
  if (hasEmployees) addDemoEmployees(environment.dependencies, profileId);
  if (hasKey) await environment.cabinet.installTestKey(profileId);
  return environment;
}

export function findReturn({ dependencies, profile }, obligationId = Q3_DECLARATION_ID) {
  return listReturns(dependencies, profile.id).find((taxReturn) => taxReturn.obligationId === obligationId);
}

export function generateDraft(environment, obligationId = Q3_DECLARATION_ID) {
  const key = { profileId: environment.profile.id, obligationId };
  createDraft(environment.dependencies, findReturn(environment, obligationId));
  const files = generateDraftFiles(environment.dependencies, key);
  return { key, files, fields: files && parseReturnForm(files[0].xml).fields };
}

export function listWarningNames(environment, obligationId) {
  const filing = getFiling(environment.dependencies, generateDraft(environment, obligationId).key);
  return listDraftWarnings(environment.dependencies, filing).map(({ name }) => name);
}

export function submitDraft({ dependencies }, { key, files }, keyPassword = TEST_KEY_PASSWORD) {
  return submitFiling(dependencies, key, { files, keyPassword, promptMessage: 'Confirm' });
}

/** Generates and submits the return, and waits for its receipts. */
export async function fileReturn(environment, obligationId = Q3_DECLARATION_ID) {
  const draft = generateDraft(environment, obligationId);
  await submitDraft(environment, draft);
  await pollFiling(environment.dependencies, draft.key);
  return draft;
}

export function countSubmissions({ network }) {
  return network.requests.filter(({ url }) => url.endsWith('/report')).length;
}
