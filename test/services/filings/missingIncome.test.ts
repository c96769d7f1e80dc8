import { FREELANCER_FILING_DETAILS } from '@/dev/reports/demoData';
import { reconcileDraft } from '@/services/filings/cabinetCopies';
import { saveManualTotals } from '@/services/filings/declarationInputs';
import { getReturnBlocker } from '@/services/filings/drafts';
import { saveFilingDetails } from '@/services/filings/filingDetails';
import { undoImport } from '@/services/imports/importHistory';
import { getCalculatedObligations } from '@/services/tax/taxInputs';
import { createTestEnvironment } from '../../support/environment';
import {
  countSubmissions,
  createFilingEnvironment,
  fileReturn,
  findReturn,
  generateDraft,
  Q2_DECLARATION_ID,
  submitDraft,
} from '../../support/filings';
import { buildRow, importRows } from '../../support/statements';

const Q2 = { year: 2026, quarter: 2 } as const;
const Q2_INCOME = buildRow({ date: '2026-05-04', amountMinor: 100_000_00 });

let environment;
let dependencies;
let profileId;
let externalQ2Filing;

function getQ3SingleTax() {
  const obligations = getCalculatedObligations(dependencies, profileId);
  return obligations.find(({ id }) => id === 'singleTax:2026-07-01:2026-09-30').amountMinor;
}

function reconcileWithExternalQ2(obligationId = undefined) {
  environment.cabinet.server.addFiling(externalQ2Filing);
  return reconcileDraft(dependencies, generateDraft(environment, obligationId).key);
}

beforeAll(async () => {
  const otherEnvironment = await createFilingEnvironment();
  await fileReturn(otherEnvironment, Q2_DECLARATION_ID);
  [externalQ2Filing] = otherEnvironment.cabinet.server.listFilings();
});

// The statement starts on 1 July and holds income of 200,000.
beforeEach(async () => {
  environment = await createTestEnvironment();
  dependencies = environment.dependencies;
  profileId = environment.profile.id;
  saveFilingDetails(dependencies, profileId, FREELANCER_FILING_DETAILS);
  await environment.cabinet.installTestKey(profileId);
  await importRows(environment, [buildRow({ date: '2026-08-03', amountMinor: 200_000_00 })], {
    coverage: { startDate: '2026-07-01', endDate: '2026-09-30' },
  });
});

describe.each([
  ['the cabinet', () => reconcileWithExternalQ2()],
  ['an adopted declaration', () => reconcileWithExternalQ2(Q2_DECLARATION_ID)],
  [
    'the user',
    () => saveManualTotals(dependencies, profileId, Q2, { singleTaxMinor: 5_000_00, militaryMinor: 1_000_00 }),
  ],
])('filed figures from %s for dates without a statement', (_source, supplyTotals) => {
  beforeEach(async () => supplyTotals());

  it('do not reduce the tax of the next quarter', () => {
    expect(getQ3SingleTax()).toBe(10_000_00);
  });

  it('block the next declaration', () => {
    expect(getReturnBlocker(dependencies, findReturn(environment))).toBe('missingIncome');
  });

  it('apply once the income is imported', async () => {
    await importRows(environment, [Q2_INCOME]);

    expect(generateDraft(environment).fields).toMatchObject({
      R006G3: '300000.00',
      R013G3: '5000.00',
      R014G3: '10000.00',
    });
  });
});

it('does not send a draft that was previewed before the filed figures were known', async () => {
  const draft = generateDraft(environment);
  await reconcileWithExternalQ2();

  await expect(submitDraft(environment, draft)).rejects.toMatchObject({ code: 'reports.errors.draftChanged' });
  expect(countSubmissions(environment)).toBe(0);
});

it('accepts a rounding difference despite a gap', async () => {
  await importRows(environment, [Q2_INCOME]);
  saveManualTotals(dependencies, profileId, Q2, { singleTaxMinor: 5_000_01, militaryMinor: 1_000_00 });

  expect(generateDraft(environment).fields.R014G3).toBe('9999.99');
});

it('keeps the figures that the app filed when their income later falls, despite a gap', async () => {
  const { importId } = await importRows(environment, [Q2_INCOME]);
  await fileReturn(environment, Q2_DECLARATION_ID);
  await undoImport(dependencies, profileId, importId);
  await reconcileDraft(dependencies, generateDraft(environment).key);

  expect(generateDraft(environment).fields.R013G3).toBe('5000.00');
});
