import { screen } from '@testing-library/react-native';
import { createFilingEnvironment, fileReturn, Q3_DECLARATION_ID } from '../support/filings';
import { pressControl, renderApp } from '../support/screens';
import { buildRow, importRows } from '../support/statements';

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
  await pressControl(/Уточнення вже подано/);
  await pressControl('Кабінет прийняв');

  expect(screen.queryByText('Потрібна уточнююча декларація')).toBeNull();
});
