import { DEMO_EMPLOYEES } from '@/dev/reports/demoData';
import { createFilingDetailsSchema } from '@/domain/filings/detailsForm';
import { checkCabinet } from '@/services/cabinet/snapshot';
import { getReturnBlocker } from '@/services/filings/drafts';
import { getInitialDetails } from '@/services/filings/filingDetails';
import { listEmployees, removeEmployee, saveEmployee } from '@/services/payroll/employees';
import { updateProfileDetails } from '@/services/profiles/profiles';
import { addManualEntry } from '@/services/transactions/manualEntries';
import { createTestEnvironment } from '../../support/environment';
import {
  createFilingEnvironment,
  fileReturn,
  findReturn,
  generateDraft,
  listWarningNames,
  Q3_DECLARATION_ID,
  Q3_EMPLOYER_RETURN_ID,
  Q4_DECLARATION_ID,
} from '../../support/filings';
import { saveWages } from '../../support/payroll';

let environment;
let dependencies;
let profileId;
let employeeIds;

const getBlocker = (obligationId = Q3_EMPLOYER_RETURN_ID) =>
  getReturnBlocker(dependencies, findReturn(environment, obligationId));

beforeEach(async () => {
  environment = await createFilingEnvironment({ hasEmployees: true });
  dependencies = environment.dependencies;
  profileId = environment.profile.id;
  employeeIds = listEmployees(dependencies, profileId).map(({ id }) => id);
});

describe('the employer return is not generated', () => {
  it('for a period before the current form', () => {
    expect(getBlocker('employerReturn:2026-04-01:2026-06-30')).toBe('oldForm');
  });

  it.each([{ hireDate: '2026-07-01' }, { dismissalDate: '2026-09-30' }])('for a quarter with %j', (changes) => {
    saveEmployee(dependencies, profileId, { ...DEMO_EMPLOYEES[0], ...changes }, employeeIds[0]);

    expect(getBlocker()).toBe('staffChange');
    expect(generateDraft(environment, Q3_EMPLOYER_RETURN_ID).files).toBeUndefined();
  });

  it('without employees', () => {
    for (const employeeId of employeeIds) removeEmployee(dependencies, profileId, employeeId);

    expect(getBlocker()).toBe('noEmployees');
  });

  it('while a wage is missing', () => {
    saveEmployee(dependencies, profileId, { ...DEMO_EMPLOYEES[0], taxId: '9999900013' });

    expect(getBlocker()).toBe('missingWages');
  });

  it('when nothing was accrued', () => {
    for (const monthStart of ['2026-07-01', '2026-08-01', '2026-09-01']) saveWages(environment, monthStart, [0, 0]);

    expect(getBlocker()).toBe('noAccruals');
  });
});

it.each([Q3_DECLARATION_ID, Q3_EMPLOYER_RETURN_ID])('has no warnings for a complete %s', (obligationId) => {
  expect(listWarningNames(environment, obligationId)).toEqual([]);
});

it('warns about a gap in statements', () => {
  expect(listWarningNames(environment, Q4_DECLARATION_ID)).toEqual(['incompleteIncome']);
});

it('reports no missing statement to a proprietor who recorded cash from January', async () => {
  environment = await createTestEnvironment();
  dependencies = environment.dependencies;
  addManualEntry(dependencies, environment.profile.id, {
    klass: 'income',
    date: '2026-01-31',
    amountMinor: 900_00,
    description: '',
  });

  expect(listWarningNames(environment, Q3_DECLARATION_ID)).toEqual(['cashOnly']);
});

it('warns about zero income even when statements are complete', () => {
  expect(listWarningNames(environment, 'declaration:2026-01-01:2026-03-31')).toEqual(['zeroIncome']);
});

it('warns when the previous declaration is overdue', () => {
  environment.clock.setDate('2027-01-07');

  expect(listWarningNames(environment, Q4_DECLARATION_ID)).toContain('previousUnfiled');
});

it('warns about unpaid wages, unpaid taxes and an employee without a wage', () => {
  saveWages(environment, '2026-09-01', [20_000_00, 0]);

  expect(listWarningNames(environment, Q3_EMPLOYER_RETURN_ID)).toEqual(['unpaidWages', 'unpaidTaxes', 'zeroWage']);
});

it.each([
  ['Тестенко Сергій Іванович', []],
  ['Сергій Тестенко', ['filerName']],
])('compares the name %s with the one that the cabinet holds', async (name, expectedNames) => {
  await checkCabinet(dependencies, profileId);
  updateProfileDetails(dependencies, profileId, { ...environment.profile, name });

  expect(listWarningNames(environment, Q3_DECLARATION_ID)).toEqual(expectedNames);
});

it('prefills valid declaration details from the cabinet', async () => {
  const newEnvironment = await createFilingEnvironment({ hasDetails: false, taxOfficeCode: '' });
  await checkCabinet(newEnvironment.dependencies, newEnvironment.profile.id);
  const { details } = getInitialDetails(newEnvironment.dependencies, newEnvironment.profile.id);

  expect(createFilingDetailsSchema('declaration').safeParse(details).error).toBeUndefined();
});

it('declares the headcount of the employee list', () => {
  expect(generateDraft(environment).fields.HNACTL).toBe('2');
});

it('needs the details again after the tax office changes', () => {
  updateProfileDetails(dependencies, profileId, { ...environment.profile, taxOfficeCode: '1305' });

  expect(generateDraft(environment).files).toBeUndefined();
});

it('still lists an accepted employer return once the profile has no employees', async () => {
  await fileReturn(environment, Q3_EMPLOYER_RETURN_ID);
  for (const employeeId of employeeIds) removeEmployee(dependencies, profileId, employeeId);
  updateProfileDetails(dependencies, profileId, { ...environment.profile, hasEmployees: false });

  expect(findReturn(environment, Q3_EMPLOYER_RETURN_ID).status).toBe('accepted');
});
