import { saveTaxRegime } from '@/services/profiles/taxRegimes';
import { getCalculatedObligations } from '@/services/tax/taxInputs';
import { createFilingEnvironment, fileReturn, generateDraft, Q2_DECLARATION_ID } from '../../support/filings';
import { buildRow, importRows } from '../../support/statements';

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
  await importRows(environment, [buildRow({ date: '2026-06-01', amountMinor: 7_121_598_00 })]);

  expect(getCalculatedObligations(environment.dependencies, environment.profile.id)).toContainEqual(
    expect.objectContaining({ id: 'singleTax:2026-04-01:2026-06-30', amountMinor: 1_500_00 }),
  );
});
