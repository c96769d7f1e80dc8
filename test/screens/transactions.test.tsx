import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../support/environment';
import { fillField, openScreen, pressControl, renderApp, resumeApp } from '../support/screens';
import { buildRow, importRows } from '../support/statements';
import { readTotalIncome, readTransaction, readTransactions } from '../support/transactions';

const RENT = buildRow({ amountMinor: -600_00, counterparty: 'ТОВ Тест-Офіс', description: 'Оренда за липень' });
const SETTLEMENT = buildRow({ amountMinor: 1_990_00, counterparty: 'НоваПей', description: 'Реєстр 1' });
const DOUBTFUL_TRANSFER = buildRow({ counterparty: 'Тестенко С. І.', description: '' });

async function openTab(rows, { isOffline = false } = {}) {
  const environment = await createTestEnvironment();
  environment.network.setOffline(isOffline);
  if (rows.length > 0) await importRows(environment, rows);
  await renderApp(environment);
  await openScreen('Tabs', { screen: 'Transactions' });
  return environment;
}

const getList = () => screen.getByTestId('transaction-list');

describe('the list', () => {
  it('offers a bank or a file when empty', async () => {
    await openTab([]);

    expect(screen.getByText('Підключіть банк або імпортуйте файл')).toBeOnTheScreen();
  });

  it('shows the totals of each month', async () => {
    await openTab([buildRow(), RENT]);

    expect(getList()).toHaveTextContent(/Липень 2026Дохід 1 000,00 ₴Витрати 600,00 ₴/);
  });

  it('filters by class', async () => {
    await openTab([buildRow(), RENT]);

    await pressControl('Витрата', 'radio');

    expect(getList()).toHaveTextContent(/^Липень 2026Витрати 600,00 ₴ТОВ Тест-Офіс15 лип · Оренда−600,00 ₴$/);
  });

  it('says when a search finds nothing', async () => {
    await openTab([buildRow()]);

    await fillField('Пошук', 'оренда');

    expect(getList()).toHaveTextContent(/Таких операцій немає/);
  });

  it('finds an old row behind thousands of newer ones', async () => {
    await openTab([...Array(2100).fill(buildRow()), { ...RENT, date: '2026-01-15' }]);

    await fillField('Пошук', 'оренда');

    expect(await screen.findByText('ТОВ Тест-Офіс')).toBeOnTheScreen();
  });

  it('loads older rows at its end', async () => {
    await openTab(Array(70).fill(buildRow()));

    await act(async () => fireEvent(getList(), 'endReached'));

    expect(screen.UNSAFE_getByProps({ onEndReachedThreshold: 2 }).props.data).toHaveLength(71);
  });
});

describe('a transaction', () => {
  it('says why it has its class', async () => {
    await openTab([buildRow({ description: 'Надання позики' })]);

    await pressControl(/Приклад/);

    expect(screen.getByText('У призначенні — кредит, позика або поворотна допомога.')).toBeOnTheScreen();
  });

  it('takes another expense category', async () => {
    const environment = await openTab([RENT]);

    await pressControl(/Тест-Офіс/);
    await pressControl('Категорія: Оренда');
    await pressControl('Комунальні', 'radio');

    expect(readTransaction(environment).category).toBe('utilities');
  });

  it('takes another taxable amount', async () => {
    const environment = await openTab([buildRow()]);

    await pressControl(/Приклад/);
    await pressControl('Змінити суму');
    await fillField('Сума доходу', '1 250,5');
    await pressControl('Зберегти');

    expect(readTotalIncome(environment)).toBe(1_250_50);
  });

  it('gives its class to the other rows of its counterparty', async () => {
    const environment = await openTab([buildRow(), buildRow({ date: '2026-07-20' })]);

    await pressControl(/Приклад/);
    await pressControl('Позика', 'radio');
    await pressControl('Так само для всіх операцій контрагента', 'switch');

    expect(readTransactions(environment).map((row) => row.klass)).toEqual(['loan', 'loan']);
  });
});

describe('a row without an exchange rate', () => {
  const openOfflineTab = () =>
    openTab([buildRow({ date: '2026-03-09', amountMinor: 100_00, currency: 'USD' })], { isOffline: true });

  async function enterRate(text) {
    await pressControl(/Приклад/);
    await pressControl('Ввести курс вручну');
    await fillField('Гривень за 1 USD', text);
    await pressControl('Зберегти');
  }

  it('is flagged and marks the total as incomplete', async () => {
    await openOfflineTab();

    expect(getList()).toHaveTextContent(/Підсумок неповний.*Немає курсу/);
  });

  it('gets its rate when the app resumes online', async () => {
    const { network } = await openOfflineTab();

    network.setOffline(false);
    await resumeApp();

    expect(await screen.findByText(/4 372,92 ₴ · курс НБУ 43,7292/)).toBeOnTheScreen();
  });

  it('takes a typed rate', async () => {
    const environment = await openOfflineTab();

    await enterRate('43,5');

    expect(readTotalIncome(environment)).toBe(4_350_00);
  });

  it.each(['0', '437292'])('refuses the rate %s', async (text) => {
    await openOfflineTab();

    await enterRate(text);

    expect(screen.getByText('Введіть курс, наприклад 43,8069')).toBeOnTheScreen();
  });
});

describe('the review queue', () => {
  async function openQueue(row) {
    const environment = await openTab([row]);
    await pressControl(/1 операція потребує перевірки/);
    return environment;
  }

  it('confirms a row with one tap', async () => {
    await openQueue(DOUBTFUL_TRANSFER);

    await pressControl('Усе правильно');

    expect(screen.getByText('Усе перевірено')).toBeOnTheScreen();
  });

  it('changes a class with one tap', async () => {
    const environment = await openQueue(DOUBTFUL_TRANSFER);

    await pressControl('Дохід', 'radio');

    expect(readTransaction(environment)).toMatchObject({ klass: 'income', needsReview: false });
  });

  it('undoes the last decision', async () => {
    const environment = await openQueue(DOUBTFUL_TRANSFER);
    await pressControl('Дохід', 'radio');

    await pressControl('Скасувати останнє рішення');

    expect(readTransaction(environment)).toMatchObject({ klass: 'ownTransfer', needsReview: true });
  });

  it('takes the fee percentage of a settlement', async () => {
    const environment = await openQueue(SETTLEMENT);

    await pressControl(/Вказати комісію/);
    await fillField('Відсоток комісії', '0,5');
    await pressControl('Зберегти');

    expect(readTransaction(environment)).toMatchObject({ taxableMinor: 2_000_00, needsReview: false });
  });
});
