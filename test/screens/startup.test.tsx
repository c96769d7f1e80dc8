import { screen } from '@testing-library/react-native';
import { createNodeEnvironment } from '@/dev/node/environment';
import { AppError } from '@/domain/errors';
import { pressControl, renderApp } from '../support/screens';

async function renderFailedStartup(code) {
  const environment = await createNodeEnvironment();
  const loadDependencies = jest
    .fn()
    .mockRejectedValueOnce(new AppError(code, 'test'))
    .mockResolvedValue(environment.dependencies);
  const eraseDatabase = jest.fn().mockResolvedValue(undefined);
  await renderApp(environment, { loadDependencies, eraseDatabase });
  return eraseDatabase;
}

it('explains a database whose key is missing', async () => {
  await renderFailedStartup('common.errors.databaseKeyMissing');

  expect(screen.getByText(/ключем, якого немає на цьому телефоні/)).toBeOnTheScreen();
});

it('opens the app when a retry succeeds', async () => {
  await renderFailedStartup('common.errors.databaseUnreadable');
  await pressControl('Спробувати ще раз');

  expect(screen.getByText('Це незалежний застосунок')).toBeOnTheScreen();
});

it.each([
  ['Скасувати', 0],
  ['Стерти назавжди', 1],
])('answers "%s" by erasing the database %i times', async (answer, expectedCount) => {
  const eraseDatabase = await renderFailedStartup('common.errors.databaseUnreadable');
  await pressControl('Стерти дані й почати заново');
  await pressControl(answer);

  expect(eraseDatabase).toHaveBeenCalledTimes(expectedCount);
});

it('does not offer to erase a database that a newer release wrote', async () => {
  await renderFailedStartup('common.errors.databaseTooNew');

  expect(screen.queryByText('Стерти дані й почати заново')).toBeNull();
});
