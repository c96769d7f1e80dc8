import { screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../support/environment';
import { fillField, openScreen, pressControl, renderApp } from '../support/screens';
import { readTotalIncome, readTransaction, readTransactions } from '../support/transactions';

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
  await renderApp(environment);
  await openScreen('Tabs', { screen: 'Transactions' });
});

async function startEntry(kind = /Дохід готівкою/) {
  await pressControl('Додати операцію');
  await pressControl(kind);
  await fillField('Сума', '1 500,50');
}

it('adds cash income dated today', async () => {
  await startEntry();

  await pressControl('Зберегти');

  expect(readTransaction(environment)).toMatchObject({ date: '2026-10-12', isCash: true, taxableMinor: 1_500_50 });
});

it('adds an expense that changes no income', async () => {
  await startEntry(/Витрата поза банком/);
  await pressControl('Категорія: Інше');
  await pressControl('Транспорт', 'radio');

  await pressControl('Зберегти');

  expect(readTransaction(environment)).toMatchObject({
    amountUahMinor: -1_500_50,
    category: 'transport',
    taxableMinor: 0,
  });
});

it.each([
  ['13.10.2026', 'Ця дата ще не настала'],
  ['13.03.2019', 'Ця дата раніша за реєстрацію ФОП'],
])('refuses the date %s', async (date, message) => {
  await startEntry();
  await fillField('Дата', date);

  await pressControl('Зберегти');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('asks before discarding typed input', async () => {
  await startEntry();

  await pressControl('Назад');

  expect(screen.getByText('Вийти без збереження?')).toBeOnTheScreen();
});

describe('a saved entry', () => {
  beforeEach(async () => {
    await startEntry();
    await pressControl('Зберегти');
    await pressControl(/Готівка/);
  });

  it('can be edited', async () => {
    await pressControl('Редагувати запис');
    await fillField('Сума', '200');
    await pressControl('Зберегти');

    expect(readTotalIncome(environment)).toBe(200_00);
  });

  it('is deleted after confirmation', async () => {
    await pressControl('Видалити запис');
    await pressControl('Видалити');

    expect(readTransactions(environment)).toEqual([]);
  });
});
