import { DEMO_EMPLOYEES } from '@/dev/reports/demoData';
import { canMarkNotRequired, markNotRequired } from '@/services/filings/notRequiredMarks';
import { isMonthReported } from '@/services/filings/returns';
import { unmarkObligation } from '@/services/payments/corrections';
import { saveEmployee } from '@/services/payroll/employees';
import { updateProfileDetails } from '@/services/profiles/profiles';
import { listReminderItems } from '@/services/reminders/listReminderItems';
import { createTestEnvironment } from '../../support/environment';
import { findReturn, Q3_DECLARATION_ID, Q3_EMPLOYER_RETURN_ID } from '../../support/filings';
import { ESV_Q3, readObligation } from '../../support/payments';
import { importSeptemberTaxes, saveWages } from '../../support/payroll';
import { buildRow, importRows } from '../../support/statements';

const Q4_EMPLOYER_RETURN_ID = 'employerReturn:2026-10-01:2026-12-31';
const Q3_MONTH_STARTS = ['2026-07-01', '2026-08-01', '2026-09-01'];

let environment;
let dependencies;
let profileId;

const getQ3Return = () => findReturn(environment, Q3_EMPLOYER_RETURN_ID);
const isQ3Reminded = () =>
  listReminderItems(dependencies, profileId, 'uk').some(({ id }) => id === Q3_EMPLOYER_RETURN_ID);
const addEmployee = (changes) => saveEmployee(dependencies, profileId, { ...DEMO_EMPLOYEES[0], ...changes });

function addEmployeeWithZeroWages(changes, monthStarts = Q3_MONTH_STARTS) {
  addEmployee(changes);
  for (const monthStart of monthStarts) saveWages(environment, monthStart, [0]);
}

beforeEach(async () => {
  environment = await createTestEnvironment({ hasEmployees: true });
  dependencies = environment.dependencies;
  profileId = environment.profile.id;
});

describe.each([
  ['no listed employee', () => undefined],
  ['only zero wages', () => addEmployeeWithZeroWages()],
])('a quarter with %s', (_name, prepareQuarter) => {
  beforeEach(prepareQuarter);

  it('is reminded of, since the app does not see every accrual', () => {
    expect(isQ3Reminded()).toBe(true);
  });

  it('is not reminded of once the user confirms that nothing was accrued', () => {
    markNotRequired(dependencies, getQ3Return());

    expect(isQ3Reminded()).toBe(false);
  });
});

describe('a return that is marked as not required', () => {
  beforeEach(() => {
    addEmployeeWithZeroWages();
    markNotRequired(dependencies, getQ3Return());
  });

  it.each([
    ['a wage is entered', () => saveWages(environment, '2026-08-01', [5_000_00])],
    ['an employee is added', () => addEmployee(DEMO_EMPLOYEES[1])],
    ['a statement shows a tax on its wages', () => importSeptemberTaxes(environment, { ПДФО: 3_600_00 })],
    ['the mark is removed', () => unmarkObligation(dependencies, profileId, Q3_EMPLOYER_RETURN_ID)],
  ])('is due again when %s', async (_name, applyChange) => {
    await applyChange();

    expect(getQ3Return().obligation.status).toBe('due');
  });

  it.each(['ПДФО за червень 2026', 'ПДФО за 2026 р.', 'ПДФО'])(
    'keeps the mark after "%s" is paid in July',
    async (description) => {
      const row = buildRow({
        date: '2026-07-06',
        amountMinor: -3_600_00,
        counterparty: 'Казначейство України',
        description,
      });
      await importRows(environment, [row]);

      expect(getQ3Return().obligation.status).toBe('paid');
    },
  );

  it('leaves its months unreported', () => {
    expect(isMonthReported(dependencies, profileId, '2026-08-01')).toBe(false);
  });
});

describe('the mark is not offered', () => {
  it('while a month’s wages are not entered', () => {
    addEmployeeWithZeroWages({}, Q3_MONTH_STARTS.slice(0, 2));

    expect(canMarkNotRequired(dependencies, getQ3Return())).toBe(false);
  });

  it.each([{ hireDate: '2026-07-01' }, { dismissalDate: '2026-09-30' }])('for a quarter with %j', (changes) => {
    addEmployeeWithZeroWages(changes);

    expect(canMarkNotRequired(dependencies, getQ3Return())).toBe(false);
  });

  it('for a quarter in which overdue wages were paid out', () => {
    addEmployee({ dismissalDate: '2026-05-29' });
    saveWages(environment, '2026-05-01', [20_000_00], { paymentDate: '2026-07-10' });

    expect(canMarkNotRequired(dependencies, getQ3Return())).toBe(false);
  });

  it.each([
    ['before the quarter ends', Q4_EMPLOYER_RETURN_ID],
    ['for a declaration', Q3_DECLARATION_ID],
  ])('%s', (_name, obligationId) => {
    expect(canMarkNotRequired(dependencies, findReturn(environment, obligationId))).toBe(false);
  });
});

describe('a profile whose last employee left in Q3', () => {
  beforeEach(() => {
    addEmployee({ dismissalDate: '2026-08-14' });
    updateProfileDetails(dependencies, profileId, { ...environment.profile, hasEmployees: false });
  });

  it('is still reminded of the Q3 return', () => {
    expect(isQ3Reminded()).toBe(true);
  });

  it.each([
    ['2026-09-04', 0],
    ['2026-10-09', 4_400_00],
  ])('credits own ЄСВ with a bare payment to the tax office on %s by %i', async (date, expectedMinor) => {
    const row = buildRow({ date, amountMinor: -4_400_00, counterparty: 'ГУ ДПС у Тестовій області', description: '' });
    await importRows(environment, [row]);

    expect(readObligation(environment, ESV_Q3).paidMinor).toBe(expectedMinor);
  });

  it('owes no Q4 return', () => {
    expect(findReturn(environment, Q4_EMPLOYER_RETURN_ID)).toBeUndefined();
  });
});
