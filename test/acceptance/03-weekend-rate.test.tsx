import { fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../support/environment';
import { chooseQuarter, getPeriodRow } from '../support/home';
import { renderApp } from '../support/screens';
import { buildRow, importRows } from '../support/statements';

describe('a credit of 100 USD on Saturday 2026-03-07', () => {
  beforeEach(async () => {
    const environment = await createTestEnvironment();
    await importRows(environment, [buildRow({ date: '2026-03-07', amountMinor: 100_00, currency: 'USD' })]);
    await renderApp(environment);
    await chooseQuarter('I квартал 2026');
    fireEvent.press(getPeriodRow('singleTax:2026-01-01:2026-03-31'));
  });

  it('is converted at Friday’s rate', async () => {
    expect(await screen.findByTestId('formula')).toHaveTextContent(/4 380,69 ₴.*219,03 ₴/);
  });

  it('shows the rate and its date in How calculated', async () => {
    expect(await screen.findByTestId('sheet')).toHaveTextContent(/курс НБУ 43,8069 на 06\.03\.2026/);
  });
});
