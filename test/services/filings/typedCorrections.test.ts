import { saveManualTotals } from '@/services/filings/declarationInputs';
import { markObligation } from '@/services/payments/corrections';
import { addLateQ2Income, confirmFirstChange, listChanges, listRemainders } from '../../support/corrections';
import { createFilingEnvironment, fileReturn, Q2_DECLARATION_ID, Q3_DECLARATION_ID } from '../../support/filings';
import { buildRow, importRows } from '../../support/statements';

let environment;

const buildTotals = (singleTaxMinor) => ({ singleTaxMinor, militaryMinor: singleTaxMinor / 5 });

function typeTotals(quarter, row12Minor, row13Minor) {
  const totals = { ...buildTotals(row12Minor), quotedTotals: buildTotals(row13Minor) };
  saveManualTotals(environment.dependencies, environment.profile.id, { year: 2026, quarter }, totals);
}

const addQ2Refund = (amountMinor) =>
  importRows(environment, [
    buildRow({ date: '2026-06-02', amountMinor: -amountMinor, description: 'Повернення коштів клієнту' }),
  ]);

beforeEach(async () => {
  environment = await createFilingEnvironment({ date: '2027-01-07' });
  markObligation(environment.dependencies, environment.profile.id, Q3_DECLARATION_ID, '2026-10-12');
});

describe('typed Q3 totals that quote a correction which the typed Q2 totals lack', () => {
  beforeEach(() => typeTotals(2, 5_000_00, 0));

  it.each([
    ['singleTax', [5_000_00, 10_500_00, 0]],
    ['military', [1_000_00, 2_100_00, 0]],
  ])('charge Q3 with the difference in %s', async (kind, expectedRemainders) => {
    await addLateQ2Income(environment);
    typeTotals(3, 15_500_00, 5_500_00);

    expect(listRemainders(environment, kind)).toEqual(expectedRemainders);
  });

  it('deduct a refund from Q3', async () => {
    await addQ2Refund(10_000_00);
    typeTotals(3, 14_500_00, 4_500_00);

    expect(listRemainders(environment)).toEqual([5_000_00, 9_500_00, 0]);
  });

  it('need no further correction', async () => {
    await addLateQ2Income(environment);
    typeTotals(3, 15_500_00, 5_500_00);

    expect(listChanges(environment)).toEqual([]);
  });
});

it('keeps the amount of a Q3 that quotes the original Q2 when income falls after the correction', async () => {
  await fileReturn(environment, Q2_DECLARATION_ID);
  typeTotals(3, 15_000_00, 5_000_00);
  await addLateQ2Income(environment);
  confirmFirstChange(environment);
  await addQ2Refund(8_000_00);

  expect(listRemainders(environment)).toEqual([5_500_00, 10_000_00, 0]);
});
