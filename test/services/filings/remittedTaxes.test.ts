import { parseReturnForm } from '@/domain/filings/parseReturnForm';
import { createFilingEnvironment, generateDraft, listWarningNames, Q3_EMPLOYER_RETURN_ID } from '../../support/filings';
import { importSeptemberTaxes, saveWages } from '../../support/payroll';

let environment;

/** Wages of 20,000 and 6,000 owe income tax of 3,600 and 1,080, and a levy of 1,000 and 300. */
function saveSeptember({ amounts = [20_000_00, 6_000_00], areTaxesPaid = false } = {}) {
  saveWages(environment, '2026-09-01', amounts, { paymentDate: '2026-10-05', areTaxesPaid });
}

const readSeptemberAnnex = () => parseReturnForm(generateDraft(environment, Q3_EMPLOYER_RETURN_ID).files.at(-1).xml);

beforeEach(async () => {
  environment = await createFilingEnvironment({ hasKey: false, hasEmployees: true });
  saveSeptember();
});

it('reports the paid part of the only employee’s tax', async () => {
  saveSeptember({ amounts: [20_000_00, 0] });
  await importSeptemberTaxes(environment, { ПДФО: 1_500_00, ВЗ: 400_00 });

  expect(readSeptemberAnnex().rows).toMatchObject([{ G04A: '3600.00', G04: '1500.00', G5A: '1000.00', G5: '400.00' }]);
});

it('divides a part payment in proportion to each employee’s tax', async () => {
  await importSeptemberTaxes(environment, { ПДФО: 2_340_00 });

  expect(readSeptemberAnnex()).toMatchObject({
    rows: [{ G04: '1800.00' }, { G04: '540.00' }],
    fields: { R01G04: '2340.00', R01G5: '0.00' },
  });
});

it('keeps the sum of the rounded shares equal to the payment', async () => {
  saveSeptember({ amounts: [20_000_00, 20_000_00] });
  await importSeptemberTaxes(environment, { ПДФО: 1_000_01 });

  expect(readSeptemberAnnex().rows).toMatchObject([{ G04: '500.01' }, { G04: '500.00' }]);
});

it('reports the whole tax once a partly paid month is marked as paid', async () => {
  saveSeptember({ areTaxesPaid: true });
  await importSeptemberTaxes(environment, { ПДФО: 2_340_00 });

  expect(readSeptemberAnnex().fields).toMatchObject({ R01G04: '4680.00', R01G5: '1300.00' });
});

it.each([
  [['partlyPaidTaxes'], { ПДФО: 2_340_00, ВЗ: 1_300_00 }],
  [['unpaidTaxes'], { ПДФО: 4_680_00 }],
  [['unpaidTaxes', 'partlyPaidTaxes'], { ПДФО: 2_340_00 }],
])('warns of %j after payments of %j', async (expectedNames, amountsByTaxName) => {
  await importSeptemberTaxes(environment, amountsByTaxName);

  expect(listWarningNames(environment, Q3_EMPLOYER_RETURN_ID)).toEqual(expectedNames);
});

it('does not warn of unpaid ЄСВ, whose payment the return does not report', async () => {
  await importSeptemberTaxes(environment, { ПДФО: 4_680_00, ВЗ: 1_300_00 });

  expect(listWarningNames(environment, Q3_EMPLOYER_RETURN_ID)).toEqual([]);
});
