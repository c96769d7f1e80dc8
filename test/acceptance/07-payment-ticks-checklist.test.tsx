import { act, screen, within } from '@testing-library/react-native';
import { createTestEnvironment } from '../support/environment';
import { buildPaymentRow, readObligation } from '../support/payments';
import { pressControl, renderApp } from '../support/screens';
import { buildRow, importRows } from '../support/statements';

const SINGLE_TAX_Q3 = 'singleTax:2026-07-01:2026-09-30';

const getChecklistItem = () => within(screen.getByTestId('checklist')).getByTestId(SINGLE_TAX_Q3);

async function renderUnpaidQuarter() {
  const environment = await createTestEnvironment();
  await importRows(environment, [buildRow({ date: '2026-09-15', amountMinor: 200_000_00 })]);
  await renderApp(environment);
  return environment;
}

async function importPayment(environment) {
  await act(() => importRows(environment, [buildPaymentRow(environment, SINGLE_TAX_Q3, '2026-10-09')]));
}

it('ticks the checklist item when a statement holds the matching payment', async () => {
  const environment = await renderUnpaidQuarter();
  expect(getChecklistItem()).toHaveTextContent(/10 000,00 ₴.*Залишилося 38 днів/);

  await importPayment(environment);

  expect(getChecklistItem()).toHaveTextContent(/10 000,00 ₴.*Сплачено 09\.10\.2026/);
  expect(readObligation(environment, SINGLE_TAX_Q3)).toMatchObject({ status: 'paid', paidMinor: 10_000_00 });
});

it('opens the payment from the ticked item', async () => {
  await importPayment(await renderUnpaidQuarter());

  await pressControl(/Сплачено 09\.10\.2026/);

  expect(await screen.findByText('101 єдиний податок за III квартал 2026 року')).toBeOnTheScreen();
});
