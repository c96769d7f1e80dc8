import { saveManualTotals } from '@/services/filings/declarationInputs';
import { saveTaxRegime } from '@/services/profiles/taxRegimes';
import { getCalculatedObligations } from '@/services/tax/taxInputs';
import { addLateQ2Income, confirmFirstChange, listRemainders } from '../../support/corrections';
import { createFilingEnvironment, fileReturn, generateDraft, Q2_DECLARATION_ID } from '../../support/filings';
import { payObligations } from '../../support/taxPayments';

/** Takes the half-year 10,000 over the limit of group 2. */
const LATE_INCOME_MINOR = 7_121_598_00;

let environment;

beforeEach(async () => {
  environment = await createFilingEnvironment({ group: 2 });
  const regime = { startDate: '2026-07-01', group: 3, vatPayer: false } as const;
  await saveTaxRegime(environment.dependencies, environment.profile.id, regime);
});

it('declares the half-year of group 2 before the move', () => {
  expect(generateDraft(environment, Q2_DECLARATION_ID).fields).toMatchObject({
    HHY: '1',
    R03G2: '5188.20',
    R003G3: '100000.00',
    R014G3: '0.00',
    R022G3: '5188.20',
  });
});

it('taxes only the income of group 3 after the move', async () => {
  await fileReturn(environment, Q2_DECLARATION_ID);

  expect(generateDraft(environment).fields).toMatchObject({
    R003G3: '100000.00',
    R006G3: '200000.00',
    R008G3: '300000.00',
    R014G3: '10000.00',
    R025G3: '2000.00',
  });
});

it('charges an excess over the limit that is found after filing to its own quarter', async () => {
  await fileReturn(environment, Q2_DECLARATION_ID);
  await addLateQ2Income(environment, LATE_INCOME_MINOR);

  expect(getCalculatedObligations(environment.dependencies, environment.profile.id)).toContainEqual(
    expect.objectContaining({ id: 'singleTax:2026-04-01:2026-06-30', amountMinor: 1_500_00 }),
  );
});

describe('an excess in Q2 that is found after the first declaration of group 3 was filed and paid', () => {
  beforeEach(async () => {
    await fileReturn(environment, Q2_DECLARATION_ID);
    await fileReturn(environment);
    await payObligations(environment, ({ kind }) => kind === 'singleTax');
    await addLateQ2Income(environment, LATE_INCOME_MINOR);
  });

  it('is not settled by the payment for Q3', () => {
    expect(listRemainders(environment).slice(0, 2)).toEqual([1_500_00, 0]);
  });

  it('is owed once when both declarations are corrected', () => {
    confirmFirstChange(environment);
    confirmFirstChange(environment);

    expect(listRemainders(environment)).toEqual([1_500_00, 0, 0]);
  });
});

it('leaves a corrected excess in Q2 unpaid after another program filed Q3', async () => {
  const totals = { singleTaxMinor: 10_000_00, militaryMinor: 2_000_00 };
  await fileReturn(environment, Q2_DECLARATION_ID);
  saveManualTotals(environment.dependencies, environment.profile.id, { year: 2026, quarter: 3 }, totals);
  await payObligations(environment, ({ kind }) => kind === 'singleTax');
  await addLateQ2Income(environment, LATE_INCOME_MINOR);
  confirmFirstChange(environment);

  expect(listRemainders(environment).slice(0, 2)).toEqual([1_500_00, 0]);
});
