import { calculateChange } from '@/domain/insights/performance';

it.each([
  ['income', 80_00, 90_00, { unit: 'percent', value: 12.5 }],
  ['income', 0, 90_00, { unit: 'minorUnits', value: 90_00 }],
  ['profit', -50_00, -20_00, { unit: 'minorUnits', value: 30_00 }],
  ['profit', 50_00, -20_00, { unit: 'minorUnits', value: -70_00 }],
  ['burden', 7.9, 7.6, { unit: 'percentagePoints', value: -0.3 }],
  ['burden', undefined, 7.6, undefined],
])('describes a change of %s from %s to %s', (name, previous, current, expected) => {
  expect(calculateChange(name, { [name]: current }, { [name]: previous })).toEqual(expected);
});

it('does not compare profit before taxes with profit after them', () => {
  expect(calculateChange('profit', { profit: 100_00 }, { profit: 90_00, taxes: 10_00 })).toBeUndefined();
});
