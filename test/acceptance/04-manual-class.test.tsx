import { act, screen } from '@testing-library/react-native';
import { connectDemoBank } from '@/dev/banks/connectDemoBank';
import { ACCOUNTS, getHolder } from '@/dev/banks/data/accounts';
import { syncBankConnection } from '@/services/banks/syncBankConnection';
import { createTestEnvironment } from '../support/environment';
import { chooseQuarter, getPeriodRow } from '../support/home';
import { openScreen, pressControl, renderApp } from '../support/screens';

const OWN_CARD = getHolder(ACCOUNTS.freelancerMonobankCard);

let environment;
let connectionId;

beforeEach(async () => {
  environment = await createTestEnvironment({ regDate: '2026-10-01' });
  environment.banks.monobank.clearHistory();
  environment.banks.monobank.addOperations([
    { amountMinor: 20_000_00 },
    { amountMinor: -3_000_00, counterparty: OWN_CARD, caption: 'На чорну картку', purpose: '' },
    { amountMinor: 10_000_00, counterparty: OWN_CARD, caption: 'З чорної картки', purpose: '' },
  ]);
  connectionId = await connectDemoBank(environment, environment.profile.id, 'monobank');
  await renderApp(environment);
  await chooseQuarter('IV квартал 2026');
  await openScreen('Tabs', { screen: 'Transactions' });
});

async function openSingleTaxRow() {
  await openScreen('Tabs', { screen: 'Home' });
  return getPeriodRow('singleTax:2026-10-01:2026-12-31');
}

async function changeTransferToIncome() {
  await pressControl(/\+10 000,00 ₴/);
  await pressControl('Дохід', 'radio');
  await pressControl('Назад');
}

it('classifies transfers to and from the owner’s card as own transfers', () => {
  expect(screen.getByRole('button', { name: /−3 000,00 ₴/ })).toHaveTextContent(/Переказ собі/);
  expect(screen.getByRole('button', { name: /\+10 000,00 ₴/ })).toHaveTextContent(/Переказ собі/);
});

it('excludes them from income', async () => {
  expect(await openSingleTaxRow()).toHaveTextContent(/1 000,00 ₴/);
});

it('raises income when one is changed to income', async () => {
  await changeTransferToIncome();

  expect(await openSingleTaxRow()).toHaveTextContent(/1 500,00 ₴/);
});

it('keeps the manual class through a re-sync', async () => {
  await changeTransferToIncome();
  environment.banks.monobank.addOperation({ amountMinor: 2_000_00 });

  await act(() => syncBankConnection(environment.dependencies, connectionId, { refreshMode: 'manual' }));

  expect(await openSingleTaxRow()).toHaveTextContent(/1 600,00 ₴/);
});
