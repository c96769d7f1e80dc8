import { createNbuClient } from '@/api/nbu/createNbuClient';
import { buildRateTable } from '@/domain/rates/rateTable';
import { createFxProvider } from '@/services/rates/createFxProvider';
import { createTestEnvironment } from '../../support/environment';

async function createRateEnvironment(bundledRates = []) {
  const { dependencies, network } = await createTestEnvironment();
  const client = createNbuClient(network.fetch);
  return { network, fxProvider: createFxProvider(dependencies.database, client, () => buildRateTable(bundledRates)) };
}

it('reads the bundled table without a request', async () => {
  const { fxProvider, network } = await createRateEnvironment([{ currency: 'USD', date: '2026-03-09', rate: '40.5' }]);

  const { rates } = await fxProvider.getRates('USD', ['2026-03-09']);

  expect(rates.get('2026-03-09').rate).toBe('40.5');
  expect(network.requests).toEqual([]);
});

it('fetches the dates of one year in one request', async () => {
  const { fxProvider, network } = await createRateEnvironment();

  await fxProvider.getRates('USD', ['2026-01-05', '2026-09-01', '2026-03-09']);

  expect(network.requests).toHaveLength(1);
});

it('serves a fetched rate offline', async () => {
  const { fxProvider, network } = await createRateEnvironment();
  await fxProvider.getRates('USD', ['2026-03-09']);
  network.setOffline(true);

  const { rates } = await fxProvider.getRates('USD', ['2026-03-09']);

  expect(rates.get('2026-03-09').rate).toBe('43.7292');
});

it('reports a failed request instead of using the previous day', async () => {
  const { fxProvider, network } = await createRateEnvironment([{ currency: 'USD', date: '2026-03-09', rate: '40.5' }]);
  network.setOffline(true);

  expect(await fxProvider.getRates('USD', ['2026-03-10'])).toMatchObject({
    rates: new Map(),
    error: { code: 'common.errors.offline' },
  });
});
