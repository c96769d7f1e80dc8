import { screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../support/environment';
import { pickStatement, submitImport } from '../support/importScreens';
import { openScreen, pressControl, renderApp } from '../support/screens';

let environment;
beforeEach(async () => {
  environment = await createTestEnvironment();
  await renderApp(environment);
  await openScreen('ImportFile');
  await pickStatement(environment, 'basic-20-rows.csv');
});

it('detects the date, amount and counterparty columns', () => {
  for (const name of ['Дата: Дата', 'Сума: Сума', 'Контрагент: Контрагент']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('imports 20 rows', async () => {
  await submitImport();

  expect(screen.getByTestId('import-counts')).toHaveTextContent('Нових операцій20Пропущено повторів0');
});

it('skips all 20 rows when the file is imported again', async () => {
  await submitImport();
  await pressControl('Імпортувати ще файл');

  await pickStatement(environment, 'basic-20-rows.csv');
  await submitImport();

  expect(screen.getByTestId('import-counts')).toHaveTextContent('Нових операцій0Пропущено повторів20');
});
