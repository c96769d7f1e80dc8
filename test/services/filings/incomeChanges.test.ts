import { updateFiling } from '@/db/filings';
import { reconcileDraft } from '@/services/filings/cabinetCopies';
import { getReturnBlocker } from '@/services/filings/drafts';
import { getFiling } from '@/services/filings/returns';
import { listImports, undoImport } from '@/services/imports/importHistory';
import {
  addLateQ2Income,
  confirmFirstChange,
  listChanges,
  listRemainders,
  payIncomeTaxes,
} from '../../support/corrections';
import {
  createFilingEnvironment,
  fileReturn,
  findReturn,
  generateDraft,
  Q2_DECLARATION_ID,
  Q3_DECLARATION_ID,
  Q4_DECLARATION_ID,
  submitDraft,
} from '../../support/filings';
import { readObligation } from '../../support/payments';
import { buildRow, importRows } from '../../support/statements';

const ANNUAL_DECLARATION_ID = 'declaration:2026-01-01:2026-12-31';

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
  confirmFirstChange(environment);
  await reconcileDraft(environment.dependencies, generateDraft(environment).key);

  expect(listChanges(environment)).toEqual([]);
  expect(generateDraft(environment).fields).toMatchObject({ R013G3: '5500.00', R014G3: '10000.00', R025G3: '2000.00' });
});

it('owes both differences when one declaration is corrected twice', async () => {
  const environment = await createFiledEnvironment();
  await payIncomeTaxes(environment);
  await addLateQ2Income(environment);
  confirmFirstChange(environment);
  await addLateQ2Income(environment, 4_000_00);
  confirmFirstChange(environment);

  expect(listRemainders(environment)).toEqual([700_00, 0, 0]);
});

it('does not lower Q4 by a refund that the correction of Q2 has already deducted', async () => {
  const environment = await createFiledEnvironment();
  await fileReturn(environment);
  await importRows(environment, [
    buildRow({ date: '2026-06-01', amountMinor: -100_000_00, description: 'Повернення коштів клієнту' }),
    buildRow({ date: '2026-10-05', amountMinor: 160_000_00 }),
  ]);
  confirmFirstChange(environment);

  expect(listRemainders(environment)).toEqual([0, 10_000_00, 8_000_00]);
});

it('owes a difference in Q1 once while two later declarations are not corrected', async () => {
  const environment = await createFilingEnvironment();
  await fileReturn(environment, 'declaration:2026-01-01:2026-03-31');
  await fileReturn(environment, Q2_DECLARATION_ID);
  await fileReturn(environment);
  await payIncomeTaxes(environment);
  await importRows(environment, [buildRow({ date: '2026-02-02', amountMinor: 10_000_00 })]);
  confirmFirstChange(environment);

  expect(readObligation(environment, 'singleTax:2026-01-01:2026-03-31').remainingMinor).toBe(500_00);
  expect(listRemainders(environment)).toEqual([0, 0, 0]);
});

describe('income that is added to Q2 after Q2 and Q3 were filed and paid', () => {
  let environment;

  beforeEach(async () => {
    environment = await createFiledEnvironment();
    await fileReturn(environment);
    await payIncomeTaxes(environment);
    await addLateQ2Income(environment);
    confirmFirstChange(environment);
  });

  it.each([
    ['singleTax', 500_00],
    ['military', 100_00],
  ])('owes its %s once while only Q2 is corrected', (kind, expectedMinor) => {
    expect(listRemainders(environment, kind)).toEqual([expectedMinor, 0, 0]);
  });

  it('stays unpaid once the cabinet supplies its copy of Q3', async () => {
    await reconcileDraft(environment.dependencies, generateDraft(environment, Q4_DECLARATION_ID).key);

    expect(listRemainders(environment)[0]).toBe(500_00);
  });

  it('charges Q4 only with income that is then added to Q3', async () => {
    await importRows(environment, [buildRow({ date: '2026-09-01', amountMinor: 20_000_00 })]);

    expect(listRemainders(environment)).toEqual([500_00, 0, 1_000_00]);
  });

  it('blocks the Q4 declaration while only Q2 is corrected', () => {
    const declaration = findReturn(environment, Q4_DECLARATION_ID);

    expect(getReturnBlocker(environment.dependencies, declaration)).toBe('uncorrectedDeclaration');
  });

  it('is not charged by the Q4 declaration when both are corrected', () => {
    confirmFirstChange(environment);

    expect(generateDraft(environment, Q4_DECLARATION_ID).fields).toMatchObject({ R013G3: '15500.00', R014G3: '0.00' });
  });

  it('is owed once when both are corrected', () => {
    confirmFirstChange(environment);

    expect(listChanges(environment)).toEqual([]);
    expect(listRemainders(environment)).toEqual([500_00, 0, 0]);
  });

  it('leaves a second addition unpaid while only Q2 is corrected again', async () => {
    confirmFirstChange(environment);
    await addLateQ2Income(environment, 4_000_00);
    confirmFirstChange(environment);

    expect(listRemainders(environment)[0]).toBe(700_00);
  });
});

describe('a correction of Q2 after Q3 charged the difference', () => {
  let environment;

  beforeEach(async () => {
    environment = await createFiledEnvironment();
    await addLateQ2Income(environment);
    await fileReturn(environment);
    await payIncomeTaxes(environment);
    confirmFirstChange(environment);
  });

  it('calls for a correction of Q3, whose income is unchanged', () => {
    expect(listChanges(environment)).toMatchObject([{ obligationId: Q3_DECLARATION_ID, reason: 'previousTotals' }]);
  });

  it('does not block the Q4 declaration, since row 12 of Q3 includes the difference', () => {
    expect(generateDraft(environment, Q4_DECLARATION_ID).fields).toMatchObject({ R013G3: '15500.00', R014G3: '0.00' });
  });

  it('leaves nothing to pay once Q3 is corrected too', () => {
    confirmFirstChange(environment);

    expect(listChanges(environment)).toEqual([]);
    expect(listRemainders(environment)).toEqual([0, 0, 0]);
  });
});
