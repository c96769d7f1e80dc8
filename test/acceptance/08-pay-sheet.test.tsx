import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createTestEnvironment } from '../support/environment';
import { buildPaymentRow, ESV_Q2, ESV_Q3 } from '../support/payments';
import { pressControl, renderApp } from '../support/screens';
import { importRows } from '../support/statements';

async function openPaySheet() {
  const environment = await createTestEnvironment();
  await importRows(environment, [buildPaymentRow(environment, ESV_Q2, '2026-07-15')]);
  await renderApp(environment);
  await act(async () => fireEvent.press(within(screen.getByTestId('checklist')).getByTestId(ESV_Q3)));
  return environment;
}

it('shows the QR code on the Pay sheet', async () => {
  await openPaySheet();

  expect(await screen.findByRole('img', { name: 'QR-код для сплати' })).toBeOnTheScreen();
});

it('copies the IBAN and the purpose with the other details', async () => {
  const { phone } = await openPaySheet();

  await pressControl('Скопіювати все');

  expect(phone.clipboardText.split('\n')).toEqual([
    'Отримувач: ГУ ДПС у Тестовій області',
    'IBAN: UA638999980000999999999000003',
    'Код отримувача (ЄДРПОУ): 99000519',
    'Призначення платежу: 101 єдиний внесок за III квартал 2026 року',
    'Сума: 5707.02',
  ]);
});
