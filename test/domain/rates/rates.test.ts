import { shiftDays } from '@/domain/dates';
import { buildRateTable, coversRuleYears, findTableRate, REQUIRED_CURRENCIES } from '@/domain/rates/rateTable';
import { resolveRate } from '@/domain/rates/resolveRate';

describe('resolveRate', () => {
  const resolveFrom = (ratesByDate, date) => resolveRate('USD', date, (rateDate) => ratesByDate[rateDate]);

  it.each(['2026-03-07', '2026-03-08'])('gives the weekend day %s the rate of Friday', (date) => {
    expect(resolveFrom({ '2026-03-06': '43.8069' }, date)).toEqual({
      currency: 'USD',
      date: '2026-03-06',
      rate: '43.8069',
    });
  });

  it('gives a weekday no earlier rate', () => {
    expect(resolveFrom({ '2026-12-31': '45.1' }, '2027-01-01')).toBeUndefined();
  });

  it('keeps the date of a rate that changed on a Saturday', () => {
    expect(resolveFrom({ '2025-01-31': '11.4', '2025-02-01': '11.3' }, '2025-02-01')).toMatchObject({
      date: '2025-02-01',
      rate: '11.3',
    });
  });
});

describe('the rate table', () => {
  const dates = Array.from({ length: 730 }, (_, index) => shiftDays('2025-01-01', index));
  const fxRates = REQUIRED_CURRENCIES.flatMap((currency) =>
    dates.map((date, index) => ({ currency, date, rate: `40.${index}` })),
  );

  it.each([
    ['2024-12-31', undefined],
    ['2025-02-01', '40.31'],
    ['2027-01-01', undefined],
  ])('has for %s the rate %s', (date, expected) => {
    expect(findTableRate(buildRateTable(fxRates), 'EUR', date)).toBe(expected);
  });

  it('covers the rule years when it has every day', () => {
    expect(coversRuleYears(buildRateTable(fxRates))).toBe(true);
  });

  it.each(['2025-01-01', '2026-03-09', '2026-12-31'])('does not cover the rule years without %s', (missingDate) => {
    expect(coversRuleYears(buildRateTable(fxRates.filter(({ date }) => date !== missingDate)))).toBe(false);
  });

  it('does not cover the rule years when empty', () => {
    expect(coversRuleYears({})).toBe(false);
  });
});
