import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createPaidEnvironment, RENT, SETTLEMENT } from '../../support/insights';
import { fillField, openScreen, pressControl, renderApp } from '../../support/screens';

const ROWS = [
  { date: '2026-09-05', amountMinor: 80_000_00 },
  { date: '2026-10-05', amountMinor: 100_000_00 },
  { ...RENT, date: '2026-10-06' },
  { date: '2026-10-07', amountMinor: -5_000_00, counterparty: 'ТОВ Афіша', description: 'Реклама' },
];

async function openPerformance(rows = ROWS, options = {}) {
  const environment = await createPaidEnvironment(rows, options);
  await renderApp(environment);
  await openScreen('Performance');
  return environment;
}

const getProfit = () => screen.getByTestId('profit');

const releaseTouch = (testID, nativeEvent) =>
  act(async () => fireEvent(screen.getByTestId(testID), 'responderRelease', { nativeEvent }));

async function addExpense(amount) {
  await pressControl('Додати витрату');
  await fillField('Сума', amount);
  await pressControl('Зберегти');
}

it('shows each figure of the month against the previous one', async () => {
  await openPerformance();

  expect(getProfit()).toHaveTextContent(/Чистий прибуток67 097,66 ₴.*−8,5%/);
  expect(screen.getByRole('button', { name: /^Дохід/ })).toHaveTextContent(/100 000,00 ₴\+25%/);
  expect(screen.getByRole('button', { name: /^Податковий тягар/ })).toHaveTextContent(/7,9%−0,5 в. п./);
});

it('switches to an earlier quarter', async () => {
  await openPerformance();

  await pressControl('Квартал', 'radio');
  await pressControl('Попередній період');

  expect(getProfit()).toHaveTextContent(/69 492,98 ₴/);
});

it('says when statements cover only a part of the previous period', async () => {
  await openPerformance(ROWS, { date: '2027-01-07' });

  await pressControl('Квартал', 'radio');

  expect(screen.getByText(/Дані за нього неповні/)).toBeOnTheScreen();
});

it('explains net profit', async () => {
  await openPerformance();

  await pressControl(/Чистий прибуток/);

  expect(screen.getByTestId('formula')).toHaveTextContent(/100 000,00 ₴.*25 000,00 ₴.*7 902,34 ₴.*67 097,66 ₴/);
});

it('leads from taxes to the formula of each obligation', async () => {
  await openPerformance();

  await pressControl(/^Податки/);
  await pressControl(/частина від 5\s707,02/);

  expect(screen.getAllByTestId('formula').at(-1)).toHaveTextContent(/8 647,00 ₴/);
});

it('writes out the month that is tapped in the chart', async () => {
  await openPerformance();
  fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });

  await releaseTouch('plot', { locationX: 225 });

  expect(screen.getByTestId('selected-month')).toHaveTextContent(/Вересень 2026Дохід80 000,00 ₴/);
});

it('lets a screen reader step through the months', async () => {
  await openPerformance();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: /^вересень 2026: дохід 80\s000,00/ });
});

it('describes the donut in text', async () => {
  await openPerformance();

  expect(screen.getByRole('img', { name: 'Оренда 80%; Реклама 20%' })).toBeOnTheScreen();
});

it('opens the transactions of the slice that is tapped', async () => {
  await openPerformance();

  await releaseTouch('donut', { locationX: 60, locationY: 20 });

  expect(screen.getByTestId('transaction-list')).toHaveTextContent(/5 000,00 ₴1 операція.*ТОВ Афіша/);
});

it('opens the receipts behind withheld fees', async () => {
  await openPerformance([{ ...SETTLEMENT, date: '2026-10-05' }]);

  await pressControl(/Комісії еквайрингу/);

  expect(screen.getByTestId('expense-rows')).toHaveTextContent(/13,00 ₴Зараховано 987,00 ₴Розрахунки з еквайрингу/);
});

describe('an expense outside the bank', () => {
  beforeEach(async () => {
    await openPerformance();
    await addExpense('1000');
  });

  const openExpense = () =>
    act(async () => fireEvent.press(within(screen.getByTestId('manual-expenses')).getByText('−1 000,00 ₴')));

  it('reduces profit when added', () => {
    expect(getProfit()).toHaveTextContent(/66 097,66 ₴/);
  });

  it('changes profit when edited', async () => {
    await openExpense();
    await pressControl('Редагувати запис');
    await fillField('Сума', '3000');
    await pressControl('Зберегти');
    await pressControl('Назад');

    expect(getProfit()).toHaveTextContent(/64 097,66 ₴/);
  });

  it('restores profit when deleted', async () => {
    await openExpense();
    await pressControl('Видалити запис');
    await pressControl('Видалити');

    expect(getProfit()).toHaveTextContent(/67 097,66 ₴/);
  });
});

it('warns about an expense that has no exchange rate', async () => {
  await openPerformance([{ ...RENT, date: '2026-10-06', currency: 'SEK' }]);

  expect(screen.getByText('Валютні витрати без курсу ще не враховано.')).toBeOnTheScreen();
});

it('calls a negative result a loss', async () => {
  await openPerformance([{ ...RENT, date: '2026-10-06' }]);

  expect(getProfit()).toHaveTextContent(/Збиток−21 902,34 ₴/);
});

it('asks for a statement when there are no transactions', async () => {
  await openPerformance([]);

  expect(screen.getByText('Ще немає операцій')).toBeOnTheScreen();
});

it('shows the result before taxes in a year without rules', async () => {
  await openPerformance([{ date: '2027-01-05' }], { date: '2027-01-07' });

  await pressControl('Наступний період');

  expect(getProfit()).toHaveTextContent(/Результат до податків1 000,00 ₴/);
});

it('replaces the figures with the offer when paid access ends', async () => {
  const { account } = await openPerformance();

  await act(() => account.setPaidAccess(false));

  expect(screen.queryByTestId('profit')).toBeNull();
  expect(screen.getByRole('button', { name: 'Переглянути підписку' })).toBeOnTheScreen();
});
