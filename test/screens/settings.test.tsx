import { screen } from '@testing-library/react-native';
import { getActiveProfile } from '@/services/profiles/profiles';
import { createTestEnvironment } from '../support/environment';
import { fillField, pressControl, renderApp } from '../support/screens';

const NAME_LABEL = 'Прізвище, ім’я, по батькові';

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
  await renderApp(environment);
  await pressControl('Налаштування', 'tab');
});

async function changeToGroup2(startDateName, localRate) {
  await pressControl('Група і ставка');
  await pressControl('Додати зміну');
  await pressControl(/^Діє з/);
  await pressControl(startDateName, 'radio');
  await pressControl('2 група', 'radio');
  await fillField('Ставка місцевої ради', localRate);
  await pressControl('Зберегти');
}

it('shows an edited name after saving', async () => {
  await pressControl('Редагувати');
  await fillField(NAME_LABEL, 'Тестенко Сергій Петрович');
  await pressControl('Зберегти');

  expect(await screen.findByText('Тестенко Сергій Петрович')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await pressControl('Редагувати');
  await fillField(NAME_LABEL, 'Тестенко Сергій Петрович');
  await pressControl('Назад');

  expect(screen.getByText('Вийти без збереження?')).toBeOnTheScreen();
});

it('adds a change of group from the chosen quarter', async () => {
  await changeToGroup2('1 жовтня 2026', '12,5');

  expect(getActiveProfile(environment.dependencies).taxRegimes).toMatchObject([
    { group: 3 },
    { startDate: '2026-10-01', group: 2, localRatePercent: 12.5 },
  ]);
});

it('refuses a change of group in the middle of a quarter', async () => {
  await changeToGroup2('1 листопада 2026', '');

  expect(await screen.findByText(/лише з першого місяця кварталу/)).toBeOnTheScreen();
});

it('refuses a local rate above the legal maximum', async () => {
  await changeToGroup2('1 жовтня 2026', '21');

  expect(await screen.findByText(/Вкажіть ставку від 0/)).toBeOnTheScreen();
});

it('switches the language', async () => {
  await pressControl('English', 'radio');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('shows no section for the developer’s apps while their list is empty', () => {
  expect(screen.queryByText('Інші наші застосунки')).toBeNull();
});

it('returns to onboarding after all data is deleted', async () => {
  await pressControl('Видалити всі дані');
  await pressControl('Видалити назавжди');

  expect(await screen.findByText('Податки ФОП вчасно')).toBeOnTheScreen();
});
