import { shiftDays } from '@/domain/dates';
import type { FilingDetails } from '@/domain/filings/detailsForm';
import type { EmployeeDetails } from '@/domain/payroll/types';
import type { AppDependencies } from '@/services/dependencies';
import { getToday } from '@/services/getToday';
import { saveEmployee } from '@/services/payroll/employees';
import { savePayroll } from '@/services/payroll/editPayroll';
import { listPayrolls } from '@/services/payroll/payrolls';

export const FREELANCER_FILING_DETAILS: FilingDetails = {
  taxOfficeCode: '2650',
  taxOfficeName: 'ГУ ДПС у м. Києві',
  taxAddress: '01001, м. Київ, вул. Вигадана, буд. 1, кв. 2',
  postalCode: '01001',
  katottgCode: 'UA80000000000093317',
  activities: [
    { code: '62.01', name: "Комп'ютерне програмування" },
    { code: '62.02', name: 'Консультування з питань інформатизації' },
  ],
  email: 'owner@example.com',
  phone: '',
};

export const SHOP_FILING_DETAILS: FilingDetails = {
  ...FREELANCER_FILING_DETAILS,
  activities: [{ code: '56.10', name: 'Діяльність ресторанів, надання послуг мобільного харчування' }],
};

/** The tax IDs have valid check digits and encode a birth date in 2173. The second wage is below the minimum. */
export const DEMO_EMPLOYEES: EmployeeDetails[] = [
  {
    lastName: 'Прикладна',
    firstName: 'Олена',
    patronymic: 'Тестівна',
    taxId: '9999900020',
    sex: 'female',
    isCitizen: true,
    hireDate: '2025-03-03',
    dismissalDate: null,
    salaryMinor: 20_000_00,
    terms: { isPrimaryJob: true, isPartTime: false, hasDisability: false },
  },
  {
    lastName: 'Зразковий',
    firstName: 'Іван',
    patronymic: 'Тестович',
    taxId: '9999900036',
    sex: 'male',
    isCitizen: true,
    hireDate: '2026-02-02',
    dismissalDate: null,
    salaryMinor: 6_000_00,
    terms: { isPrimaryJob: true, isPartTime: true, hasDisability: false },
  },
];

const PAYMENT_DAY_OF_MONTH = 5;

/** Adds two employees, with wages and taxes paid for every month whose payment date has passed. */
export function addDemoEmployees(dependencies: AppDependencies, profileId: string): void {
  const employees = DEMO_EMPLOYEES.map((details) => saveEmployee(dependencies, profileId, details));
  const wages = employees.map(({ id, salaryMinor }) => ({ employeeId: id, grossMinor: salaryMinor }));

  for (const { period } of listPayrolls(dependencies, profileId)) {
    const paymentDate = shiftDays(period.endDate, PAYMENT_DAY_OF_MONTH);
    if (paymentDate > getToday(dependencies)) return;
    savePayroll(dependencies, profileId, period.startDate, { wages, paymentDate, areTaxesPaid: true });
  }
}
