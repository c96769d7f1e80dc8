import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPaidEnvironment } from '../../support/insights';
import { fillField, openScreen, pressControl, renderApp } from '../../support/screens';

let environment;

beforeEach(async () => {
  environment = await createPaidEnvironment([
    { date: '2026-03-07', amountMinor: 100_00, currency: 'USD' },
    { date: '2026-10-05', amountMinor: 12_000_00 },
  ]);
  await renderApp(environment);
  await openScreen('Ledger');
});

async function chooseRange(startDate, endDate) {
  await pressControl('Довільний період');
  await fillField('Перший день', startDate);
  await fillField('Останній день', endDate);
  await pressControl('Показати');
}

it('previews the running quarter', () => {
  expect(screen.getByTestId('ledger-total')).toHaveTextContent(/12 000,00 ₴.*9900000114/);
});

it('previews any dates, with foreign amounts and their rate', async () => {
  await chooseRange('05.03.2026', '20.03.2026');

  expect(screen.getByTestId('ledger-day-2026-03-07')).toHaveTextContent(/4 380,69 ₴.*100,00 \$ × 43,8069/);
});

it('refuses a range that ends before it starts', async () => {
  await chooseRange('20.03.2026', '05.03.2026');

  expect(screen.getByText('Останній день не може бути раніше за перший')).toBeOnTheScreen();
});

it('offers no export of future dates', async () => {
  await chooseRange('01.11.2026', '30.11.2026');

  expect(screen.queryByRole('button', { name: /Експортувати/ })).toBeNull();
});

it.each([
  ['Excel', 'Книга доходів 2026-10-01 - 2026-10-12.xlsx'],
  ['PDF', 'Книга доходів 2026-10-01 - 2026-10-12.pdf'],
])('shares the ledger as %s', async (formatName, fileName) => {
  await pressControl(`Експортувати в ${formatName}`);

  expect(environment.phone.sharedFiles.map(({ name }) => name)).toEqual([fileName]);
});

it('shows progress while the file is being made', async () => {
  const renderPdf = jest.spyOn(environment.dependencies.printer, 'renderPdf').mockReturnValue(new Promise(() => {}));

  fireEvent.press(screen.getByRole('button', { name: 'Експортувати в PDF' }));
  await waitFor(() => expect(renderPdf).toHaveBeenCalled());

  expect(screen.getByRole('progressbar', { name: 'Готуємо файл' })).toHaveAccessibilityValue({ now: 50 });
});

it('shows a free user the offer, with no preview or export', async () => {
  await act(() => environment.account.setPaidAccess(false));

  expect(screen.getByRole('button', { name: 'Переглянути підписку' })).toBeOnTheScreen();
  expect(screen.queryByTestId('ledger-total')).toBeNull();
  expect(screen.queryByRole('button', { name: /Експортувати/ })).toBeNull();
});
