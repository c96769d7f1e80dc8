import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/app/navigation/navigationRef';
import { createPaidEnvironment } from '../../support/insights';
import { openScreen, pressControl, renderApp } from '../../support/screens';

/** 10 April is day 100. The limit of group 2 is 7,211,598. */
async function openHome(amountMinor, { isPaid = true } = {}) {
  const environment = await createPaidEnvironment([{ date: '2026-04-01', amountMinor }], {
    date: '2026-04-10',
    group: 2,
  });
  await environment.account.setPaidAccess(isPaid);
  await renderApp(environment);
}

const getLimitCard = () => screen.getByTestId('limit-card');

it('shows the forecast and the limit date on Home', async () => {
  await openHome(3_605_799_00);

  expect(getLimitCard()).toHaveTextContent(/13 161 166,35 ₴.*ліміт буде досягнуто 19 липня/);
});

it('says on Home that statements lack a part of the year', async () => {
  await openHome(1_000_000_00);

  expect(getLimitCard()).toHaveTextContent(/Дані є не за всі дні року/);
});

it('opens the remaining amount and the formula from Home', async () => {
  await openHome(1_000_000_00);

  await pressControl(/^Прогноз/);

  expect(screen.getByTestId('limit-remainder')).toHaveTextContent(/Залишилося6 211 598,00 ₴/);
  expect(screen.getByTestId('forecast-formula')).toHaveTextContent(/1 000 000,00 ₴.*÷ 100.*× 365.*3 650 000,00 ₴/);
});

it('describes the chart in text', async () => {
  await openHome(1_000_000_00);
  await openScreen('LimitForecast', { year: 2026 });

  fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });

  expect(screen.getByRole('img', { name: /отримано 1\s000\s000,00.*3\s650\s000,00/ })).toBeOnTheScreen();
});

it('says what follows once the limit is exceeded', async () => {
  await openHome(7_300_000_00);

  await openScreen('LimitForecast', { year: 2026 });

  expect(screen.getByRole('alert')).toHaveTextContent(/88 402,00 ₴.*15%.*перейти на вищу групу/);
});

describe('a free user', () => {
  beforeEach(() => openHome(6_500_000_00, { isPaid: false }));

  it('keeps the used amount and its warning, without the forecast', () => {
    expect(getLimitCard()).toHaveTextContent(/6 500 000,00 ₴.*До ліміту залишилося 711 598,00 ₴/);
    expect(getLimitCard()).not.toHaveTextContent(/23 725 000,00 ₴/);
  });

  it('reaches the paywall from the limit card', async () => {
    await pressControl(/^Прогноз/);

    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
  });

  it('sees the offer on the detail screen', async () => {
    await openScreen('LimitForecast', { year: 2026 });

    expect(screen.queryByTestId('forecast')).toBeNull();
    expect(screen.getByRole('button', { name: 'Переглянути підписку' })).toBeOnTheScreen();
  });
});
