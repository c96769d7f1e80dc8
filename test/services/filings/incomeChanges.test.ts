import { updateFiling } from '@/db/filings';
import { reconcileDraft } from '@/services/filings/cabinetCopies';
import { getReturnBlocker } from '@/services/filings/drafts';
import { listIncomeChanges, recordCorrection } from '@/services/filings/incomeChanges';
import { getFiling } from '@/services/filings/returns';
import { listImports, undoImport } from '@/services/imports/importHistory';
import {
  createFilingEnvironment,
  fileReturn,
  findReturn,
  generateDraft,
  Q2_DECLARATION_ID,
  Q4_DECLARATION_ID,
  submitDraft,
} from '../../support/filings';
import { buildRow, importRows } from '../../support/statements';

const ANNUAL_DECLARATION_ID = 'declaration:2026-01-01:2026-12-31';

const addLateQ2Income = (environment) =>
  importRows(environment, [buildRow({ date: '2026-06-01', amountMinor: 10_000_00 })]);
const listChanges = ({ dependencies, profile }) => listIncomeChanges(dependencies, profile.id);

async function createFiledEnvironment() {
  const environment = await createFilingEnvironment();
  await fileReturn(environment, Q2_DECLARATION_ID);
  return environment;
}

it('reports income that is added to a filed year of group 2, although no tax changes', async () => {
  const environment = await createFilingEnvironment({ group: 2, date: '2027-01-07' });
  await fileReturn(environment, ANNUAL_DECLARATION_ID);
  await addLateQ2Income(environment);

  expect(listChanges(environment)).toMatchObject([{ declaredMinor: 300_000_00, currentMinor: 310_000_00 }]);
});

it('generates no second declaration when income added to a filed year exceeds the limit', async () => {
  const environment = await createFilingEnvironment({ group: 1, date: '2027-01-07' });
  await fileReturn(environment, ANNUAL_DECLARATION_ID);
  await importRows(environment, [buildRow({ date: '2026-12-01', amountMinor: 1_200_000_00 })]);

  expect(getReturnBlocker(environment.dependencies, findReturn(environment, Q4_DECLARATION_ID))).toBe('yearFiled');
  expect(listChanges(environment)).toMatchObject([{ obligationId: ANNUAL_DECLARATION_ID }]);
});

it('generates no second declaration while the first awaits its receipt', async () => {
  const environment = await createFilingEnvironment({ group: 1, date: '2027-01-07' });
  await submitDraft(environment, generateDraft(environment, ANNUAL_DECLARATION_ID));
  await importRows(environment, [buildRow({ date: '2026-12-01', amountMinor: 1_200_000_00 })]);

  expect(getReturnBlocker(environment.dependencies, findReturn(environment, Q4_DECLARATION_ID))).toBe('yearFiled');
});

it('reports a change to a declaration whose totals release 1.0.0 stored without income', async () => {
  const environment = await createFiledEnvironment();
  const filing = getFiling(environment.dependencies, findReturn(environment, Q2_DECLARATION_ID));
  updateFiling(environment.dependencies.database, filing, { totals: { ...filing.totals, incomeMinor: undefined } });
  await addLateQ2Income(environment);

  expect(listChanges(environment)).toMatchObject([{ declaredMinor: 100_000_00, hasLaterDeclaration: false }]);
});

it('reports that a later declaration has already charged the difference', async () => {
  const environment = await createFiledEnvironment();
  await addLateQ2Income(environment);
  const { fields } = await fileReturn(environment);

  expect(fields).toMatchObject({ R013G3: '5000.00', R014G3: '10500.00' });
  expect(listChanges(environment)).toMatchObject([{ obligationId: Q2_DECLARATION_ID, hasLaterDeclaration: true }]);
});

it('reports no fall in income that a removed statement causes', async () => {
  const environment = await createFiledEnvironment();
  const { dependencies, profile } = environment;
  await undoImport(dependencies, profile.id, listImports(dependencies, profile.id)[0].id);

  expect(listChanges(environment)).toEqual([]);
});

it('takes a recorded correction out of the next declaration', async () => {
  const environment = await createFiledEnvironment();
  await addLateQ2Income(environment);
  recordCorrection(environment.dependencies, listChanges(environment)[0]);
  await reconcileDraft(environment.dependencies, generateDraft(environment).key);

  expect(listChanges(environment)).toEqual([]);
  expect(generateDraft(environment).fields).toMatchObject({ R013G3: '5500.00', R014G3: '10000.00', R025G3: '2000.00' });
});
