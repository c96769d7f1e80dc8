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

  expect(await fxProvider.getRate('USD', '2026-03-09')).toEqual({ currency: 'USD', date: '2026-03-09', rate: '40.5' });
  expect(network.requests).toEqual([]);
});

it("gives a Saturday the Friday's rate and date", async () => {
  const { fxProvider } = await createRateEnvironment();

  expect(await fxProvider.getRate('USD', '2026-03-07')).toMatchObject({ date: '2026-03-06', rate: '43.8069' });
});

it('resolves to undefined for a currency that the NBU does not quote', async () => {
  const { fxProvider } = await createRateEnvironment();

  expect(await fxProvider.getRate('XXX', '2026-03-09')).toBeUndefined();
});

it('makes one request for each currency and year of concurrent calls', async () => {
  const { fxProvider, network } = await createRateEnvironment();
  const dates = ['2026-01-05', '2025-06-02', '2026-09-01', '2026-03-09'];

  const fxRates = await Promise.all(
    ['USD', 'EUR'].flatMap((currency) => dates.map((date) => fxProvider.getRate(currency, date))),
  );

  expect(fxRates.map(({ date }) => date)).toEqual([...dates, ...dates]);
  expect(network.requests).toHaveLength(4);
});

it('serves a fetched rate offline, also beside a date that fails', async () => {
  const { fxProvider, network } = await createRateEnvironment();
  await fxProvider.getRate('USD', '2026-03-09');
  network.setOffline(true);

  const results = await Promise.allSettled(['2026-03-09', '2026-03-10'].map((date) => fxProvider.getRate('USD', date)));

  expect(results).toMatchObject([{ value: { rate: '43.7292' } }, { status: 'rejected' }]);
});

it('reports a failed request instead of using the previous day', async () => {
  const { fxProvider, network } = await createRateEnvironment([{ currency: 'USD', date: '2026-03-09', rate: '40.5' }]);
  network.setOffline(true);

  await expect(fxProvider.getRate('USD', '2026-03-10')).rejects.toMatchObject({ code: 'common.errors.offline' });
});
