import { screen } from '@testing-library/react-native';
import { DEMO_EMPLOYEES } from '@/dev/reports/demoData';
import { saveManualTotals } from '@/services/filings/declarationInputs';
import { markObligation } from '@/services/payments/corrections';
import { saveEmployee } from '@/services/payroll/employees';
import { savePayroll } from '@/services/payroll/editPayroll';
import { addLateQ2Income, confirmFirstChange } from '../support/corrections';
import { createTestEnvironment } from '../support/environment';
import { createFilingEnvironment, fileReturn, Q2_DECLARATION_ID, Q3_DECLARATION_ID } from '../support/filings';
import { getHero } from '../support/home';
import { pressControl, renderApp } from '../support/screens';
import { buildRow, importRows } from '../support/statements';
import { payObligations } from '../support/taxPayments';

it('shows a rejection in the checklist on Home', async () => {
  const environment = await createFilingEnvironment();
  environment.cabinet.server.setFault('rejectFiling');
  await fileReturn(environment);
  await renderApp(environment);

  expect(screen.getAllByTestId(Q3_DECLARATION_ID)[0]).toHaveTextContent(/Не прийнято/);
});

it('leads from Home to a declaration whose income changed, until its correction is confirmed', async () => {
  const environment = await createFilingEnvironment();
  await fileReturn(environment);
  await importRows(environment, [buildRow({ date: '2026-09-01', amountMinor: 10_000_00 })]);
  await renderApp(environment);

  await pressControl(/дохід змінився на \+10\s000,00/);
  await pressControl(/Уже подали уточнення/);
  await pressControl('Кабінет прийняв');

  expect(screen.queryByText('Потрібна уточнююча декларація')).toBeNull();
});

it('leads from Home to another program’s declaration that quotes a corrected one', async () => {
  const environment = await createFilingEnvironment();
  const { dependencies, profile } = environment;
  const totals = { singleTaxMinor: 15_000_00, militaryMinor: 3_000_00 };
  await fileReturn(environment, Q2_DECLARATION_ID);
  markObligation(dependencies, profile.id, Q3_DECLARATION_ID, '2026-10-12');
  saveManualTotals(dependencies, profile.id, { year: 2026, quarter: 3 }, totals);
  await addLateQ2Income(environment);
  confirmFirstChange(environment);
  await renderApp(environment);

  await pressControl(/залишилися старі суми/);
  await pressControl(/Уже подали уточнення/);
  await pressControl('Кабінет прийняв');

  expect(screen.queryByText('Потрібна уточнююча декларація')).toBeNull();
});

it('does not say on Home that all is done while payroll taxes are unpaid', async () => {
  const environment = await createTestEnvironment({ group: 2, date: '2026-12-07' });
  const { dependencies, profile } = environment;
  await payObligations(environment, ({ windowStartDate }) => windowStartDate <= '2026-12-07');
  const wages = [{ employeeId: saveEmployee(dependencies, profile.id, DEMO_EMPLOYEES[0]).id, grossMinor: 20_000_00 }];
  savePayroll(dependencies, profile.id, '2026-11-01', { wages, paymentDate: '2026-12-04', areTaxesPaid: false });
  await renderApp(environment);

  expect(getHero()).toHaveTextContent(/Залишилися податки із зарплати/);
  expect(screen.getByTestId('checklist')).not.toHaveTextContent(/Термінових справ немає/);
});
