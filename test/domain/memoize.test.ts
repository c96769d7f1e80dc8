import { memoize, memoizeRecurring } from '@/domain/memoize';

it('caches an undefined result', () => {
  const compute = jest.fn();

  ['a', 'a'].forEach(memoize(compute));

  expect(compute).toHaveBeenCalledTimes(1);
});

it('keeps the result of a recurring key from its second occurrence', () => {
  let callCount = 0;
  const getResult = memoizeRecurring((key) => `${key}${(callCount += 1)}`);

  expect(['a', 'b', 'a', 'b', 'a', 'b'].map(getResult)).toEqual(['a1', 'b2', 'a3', 'b4', 'a3', 'b4']);
});
