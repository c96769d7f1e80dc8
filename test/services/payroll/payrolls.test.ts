import { DEMO_EMPLOYEES } from '@/dev/reports/demoData';
import { markObligation } from '@/services/payments/corrections';
import { listEmployees, saveEmployee } from '@/services/payroll/employees';
import { savePayroll } from '@/services/payroll/editPayroll';
import { getPayroll, listDuePayrollTaxes } from '@/services/payroll/payrolls';
import { createTestEnvironment } from '../../support/environment';
import { Q3_EMPLOYER_RETURN_ID } from '../../support/filings';
import { importSeptemberTaxes } from '../../support/payroll';

const [DETAILS] = DEMO_EMPLOYEES;
const SEPTEMBER = '2026-09-01';

let environment;
let dependencies;
let profileId;
let employeeId;

function saveSeptember(areTaxesPaid) {
  const wages = [{ employeeId, grossMinor: 20_000_00 }];
  savePayroll(dependencies, profileId, SEPTEMBER, { wages, paymentDate: null, areTaxesPaid });
}

const changeEmployee = (changes) => saveEmployee(dependencies, profileId, { ...DETAILS, ...changes }, employeeId);

beforeEach(async () => {
  environment = await createTestEnvironment({ hasEmployees: true });
  dependencies = environment.dependencies;
  profileId = environment.profile.id;
  employeeId = saveEmployee(dependencies, profileId, DETAILS).id;
});

it('lists unpaid payroll taxes by due date', () => {
  saveSeptember(false);

  expect(listDuePayrollTaxes(dependencies, profileId)).toMatchObject([
    { kind: 'esv', amountMinor: 4_400_00, dueDate: '2026-10-20' },
    { kind: 'incomeTax', amountMinor: 3_600_00, dueDate: '2026-10-30' },
    { kind: 'military', amountMinor: 1_000_00, dueDate: '2026-10-30' },
  ]);
});

it('lists nothing once the taxes are marked as paid', () => {
  saveSeptember(true);

  expect(listDuePayrollTaxes(dependencies, profileId)).toEqual([]);
});

it.each([
  ['recalculates an unpaid month', false, 1_682_00],
  ['keeps a paid month', true, 4_400_00],
])('%s when the terms change', (_name, areTaxesPaid, expectedMinor) => {
  saveSeptember(areTaxesPaid);
  changeEmployee({ terms: { ...DETAILS.terms, hasDisability: true } });

  expect(getPayroll(dependencies, profileId, SEPTEMBER).wages[0].esv.resultMinor).toBe(expectedMinor);
});

it('lists only what the statement leaves unpaid', async () => {
  saveSeptember(false);
  await importSeptemberTaxes(environment, { ПДФО: 3_600_00, ВЗ: 1_000_00, ЄСВ: 4_000_00 });

  expect(listDuePayrollTaxes(dependencies, profileId)).toMatchObject([{ kind: 'esv', remainingMinor: 400_00 }]);
});

it('keeps a month that the statement pays when the terms change', async () => {
  saveSeptember(false);
  await importSeptemberTaxes(environment, { ПДФО: 3_600_00, ВЗ: 1_000_00, ЄСВ: 4_400_00 });
  changeEmployee({ terms: { ...DETAILS.terms, hasDisability: true } });

  expect(getPayroll(dependencies, profileId, SEPTEMBER).wages[0].esv.resultMinor).toBe(4_400_00);
});

describe('an unpaid month whose return is filed', () => {
  beforeEach(() => {
    saveSeptember(false);
    markObligation(dependencies, profileId, Q3_EMPLOYER_RETURN_ID, '2026-10-12');
    changeEmployee({ terms: { ...DETAILS.terms, hasDisability: true } });
  });

  it('still owes the declared ЄСВ after the terms change', () => {
    expect(listDuePayrollTaxes(dependencies, profileId)[0]).toMatchObject({ kind: 'esv', remainingMinor: 4_400_00 });
  });

  it('keeps its terms when it is saved again', () => {
    saveSeptember(false);

    expect(getPayroll(dependencies, profileId, SEPTEMBER).wages[0].esv.resultMinor).toBe(4_400_00);
  });
});

it('takes the current terms when the mark of a paid month is removed', () => {
  saveSeptember(true);
  changeEmployee({ terms: { ...DETAILS.terms, hasDisability: true } });
  saveSeptember(false);

  expect(getPayroll(dependencies, profileId, SEPTEMBER).wages[0].esv.resultMinor).toBe(1_682_00);
});

it('keeps the declared terms when the mark of a reported month is removed', () => {
  saveSeptember(true);
  markObligation(dependencies, profileId, Q3_EMPLOYER_RETURN_ID, '2026-10-12');
  changeEmployee({ terms: { ...DETAILS.terms, hasDisability: true } });
  saveSeptember(false);

  expect(getPayroll(dependencies, profileId, SEPTEMBER).wages[0].esv.resultMinor).toBe(4_400_00);
});

it('keeps wages through a mistyped hire date', () => {
  saveSeptember(false);
  changeEmployee({ hireDate: '2026-10-03' });
  changeEmployee({ hireDate: DETAILS.hireDate });

  expect(getPayroll(dependencies, profileId, SEPTEMBER).grossMinor).toBe(20_000_00);
});

it('refuses the same person twice on the same dates', () => {
  expect(() => saveEmployee(dependencies, profileId, { ...DETAILS, hireDate: '2024-01-02' })).toThrow(
    expect.objectContaining({ code: 'reports.errors.duplicateEmployee' }),
  );
});

it('accepts a person who is hired again', () => {
  changeEmployee({ dismissalDate: '2025-12-31' });
  saveEmployee(dependencies, profileId, { ...DETAILS, hireDate: '2026-05-04' });

  expect(listEmployees(dependencies, profileId)).toHaveLength(2);
});
