import { getLimitForecast } from '@/services/insights/getLimitForecast';
import { createPaidEnvironment } from '../../support/insights';

/** 10 April is day 100. The limit of group 2 is 7,211,598. */
async function readForecast(amountsMinor, options = {}) {
  const rows = amountsMinor.map((amountMinor, index) => ({ date: `2026-04-0${index + 1}`, amountMinor }));
  const { dependencies, profile } = await createPaidEnvironment(rows, { date: '2026-04-10', group: 2, ...options });
  return getLimitForecast(dependencies, profile.id, 2026);
}

it('divides the used amount by the days elapsed and multiplies by the days in the year', async () => {
  expect(await readForecast([1_000_000_00])).toMatchObject({ forecastMinor: 3_650_000_00, limitDate: undefined });
});

it('spreads the remaining amount over the remaining days', async () => {
  expect(await readForecast([1_000_000_00])).toMatchObject({
    remainingMinor: 6_211_598_00,
    dailyAllowanceMinor: 23_439_99,
  });
});

it('names day 200 when half of the limit took 100 days', async () => {
  expect(await readForecast([3_605_799_00])).toMatchObject({ limitDate: '2026-07-19', forecastLevel: 'exceeded' });
});

it('names the actual day once the limit is exceeded', async () => {
  expect(await readForecast([7_000_000_00, 300_000_00, 1_00])).toMatchObject({
    limitDate: '2026-04-02',
    remainingMinor: 0,
  });
});

it('forecasts zero without income', async () => {
  expect(await readForecast([])).toMatchObject({ forecastMinor: 0, limitDate: undefined });
});

it('counts the days from registration in the first year', async () => {
  expect(await readForecast([100_000_00], { regDate: '2026-04-01' })).toMatchObject({ forecastMinor: 2_750_000_00 });
});

it('equals the used amount once the year is over', async () => {
  expect(await readForecast([100_000_00], { date: '2027-01-07' })).toMatchObject({
    forecastMinor: 100_000_00,
    isYearOver: true,
  });
});

it('has no forecast for a year before registration', async () => {
  expect(await readForecast([], { date: '2027-01-07', regDate: '2027-01-04' })).toBeUndefined();
});
