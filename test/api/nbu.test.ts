import { createNbuClient } from '@/api/nbu/createNbuClient';

const RANGE = { startDate: '2026-03-01', endDate: '2026-03-16' };
const YEN = { exchangedate: '07.03.2026', cc: 'JPY', rate: 2.7825, units: 10, rate_per_unit: 0.27825 };

function fetchYenRates(body, status = 200) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return createNbuClient(async () => new Response(text, { status })).fetchRates(RANGE, 'JPY');
}

it('requests an inclusive range of one currency', async () => {
  const fetch = jest.fn(async () => new Response('[]'));

  await createNbuClient(fetch).fetchRates(RANGE, 'JPY');

  expect(fetch.mock.calls[0][0]).toBe(
    'https://bank.gov.ua/NBU_Exchange/exchange_site?start=20260301&end=20260316&valcode=jpy&sort=exchangedate&order=asc&json',
  );
});

it('reads the rate per one unit', async () => {
  expect(await fetchYenRates([YEN])).toEqual([{ currency: 'JPY', date: '2026-03-07', rate: '0.27825' }]);
});

it('ignores the rates of other currencies and dates', async () => {
  expect(
    await fetchYenRates([
      { ...YEN, cc: 'USD' },
      { ...YEN, exchangedate: '17.03.2026' },
    ]),
  ).toEqual([]);
});

it.each([
  ['a blocked request', '[]', 403],
  ['an HTML page', '<html></html>', 200],
  ['an error message', [{ message: 'Wrong parameters format' }], 200],
  ['a zero rate', [{ ...YEN, rate_per_unit: 0 }], 200],
  ['an impossible date', [{ ...YEN, exchangedate: '31.02.2026' }], 200],
])('rejects %s', async (_case, body, status) => {
  await expect(fetchYenRates(body, status)).rejects.toMatchObject({ code: 'transactions.errors.ratesUnavailable' });
});
