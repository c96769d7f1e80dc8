import { screen, within } from '@testing-library/react-native';
import { createKeyEnvironment } from '../support/cabinet';
import { pressControl, renderApp, resumeApp } from '../support/screens';

const getCard = () => within(screen.getByTestId('cabinet-card'));

async function renderHome(serverSettings = {}, keyOptions = {}) {
  const environment = await createKeyEnvironment(keyOptions);
  environment.cabinet.server.updateSettings(serverSettings);
  await renderApp(environment);
  return environment;
}

it('shows the debt and the penalty on Home after the launch check', async () => {
  await renderHome({ balanceScenario: 'debt' });

  expect(getCard().getByText('Борг 1 250,40 ₴ Пеня 18,35 ₴')).toBeVisible();
  expect(getCard().getByText(/^Станом на 1\d\.10\.2026/)).toBeVisible();
});

it('explains the difference on the detail screen', async () => {
  await renderHome({ balanceScenario: 'debt' });

  await pressControl(/Пеня/);

  expect(screen.getByText('1 608,75 ₴')).toBeVisible();
  expect(screen.getByText(/^Податкова показує на 1 250,40 ₴ більше/)).toBeVisible();
});

it('keeps the last snapshot when a refresh fails offline', async () => {
  const { network } = await renderHome({ balanceScenario: 'debt' });
  network.setOffline(true);

  await pressControl('Оновити дані податкової');

  expect(getCard().getByText(/^Немає зв’язку/)).toBeVisible();
  expect(getCard().getByText('1 268,75 ₴')).toBeVisible();
});

it.each([
  [14, 2],
  [15, 4],
])('after a failure and %i minutes, a resume brings the requests to %i', async (minuteCount, expectedCount) => {
  const { network, clock } = await renderHome({ fault: 'unavailable' });
  clock.advanceTime(minuteCount * 60_000);

  await resumeApp();

  expect(network.requests.filter(({ url }) => url.includes('public_api'))).toHaveLength(expectedCount);
});

it("flags a group that differs from the profile's", async () => {
  await renderHome({ hasOtherGroup: true });

  expect(getCard().getByText(/^У податковій — 2 група, а в профілі — 3/)).toBeVisible();
});

it('warns on Home that the key expires soon', async () => {
  await renderHome({}, { validToDate: '2026-11-03' });

  expect(getCard().getByText('Ключ діє ще 22 дні')).toBeVisible();
});
