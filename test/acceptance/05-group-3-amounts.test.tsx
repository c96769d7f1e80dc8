import { fireEvent, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../support/environment';
import { chooseQuarter, getPeriodRow } from '../support/home';
import { renderApp } from '../support/screens';
import { importFixture } from '../support/statements';

describe('group 3 with a quarter income of 200,000 UAH', () => {
  beforeEach(async () => {
    const environment = await createTestEnvironment();
    await importFixture(environment, 'basic-20-rows.csv');
    await renderApp(environment);
    await chooseQuarter('I квартал 2026');
  });

  it('owes a single tax of 10,000', () => {
    expect(getPeriodRow('singleTax:2026-01-01:2026-03-31')).toHaveTextContent(/Єдиний податок10 000,00 ₴/);
  });

  it('owes a military levy of 2,000', () => {
    expect(getPeriodRow('military:2026-01-01:2026-03-31')).toHaveTextContent(/Військовий збір2 000,00 ₴/);
  });

  it('explains the single tax by base, period, rate and result', async () => {
    fireEvent.press(getPeriodRow('singleTax:2026-01-01:2026-03-31'));

    expect(await screen.findByTestId('formula')).toHaveTextContent(
      /200 000,00 ₴01.01.2026 – 31.03.2026Ставка× 5%Сума за період10 000,00 ₴/,
    );
  });
});
