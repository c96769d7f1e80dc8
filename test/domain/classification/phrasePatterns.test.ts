import { createPhraseFinder, createPhrasePattern } from '@/domain/classification/phrasePatterns';

it.each([
  ['акт', 'за актом', undefined],
  ['акт*', 'контракт, актом', 10],
  ['[ос]плат* борг*', 'сплата 50% боргу', 0],
  ['(суб)?оренд*', 'за суборенду', 3],
  ['долл?', '100 дол.', 4],
  ['((за|по) ){0,2}дог*', 'по за договором', 0],
  ['ф( )?о( )?п', 'від ф.о.п.', 4],
  ['повернен+я', 'поверненння', 0],
  ['зг*', 'аванс згідно', 6],
  ['*банк', 'ат ощадбанк', 3],
  ['^продаж', 'на продаж', undefined],
  ['(?<!без )пдв', 'без пдв, пдв', 9],
])('finds the phrase "%s" in "%s" at index %s', (phrase, text, expected) => {
  expect(createPhrasePattern([phrase]).find(text)?.index).toBe(expected);
});

it('tells apart texts that differ only in the length of a number', () => {
  const { find } = createPhrasePattern(['пдв']);

  expect(['акт 7 пдв', 'акт 8 пдв', 'акт 80 пдв'].map((text) => find(text).index)).toEqual([6, 6, 7]);
});

it('tells a ledger account from another number of its length', () => {
  const pattern = createPhrasePattern(['рах(?=\\.26[02]0)']);

  expect(['рах.1234', 'рах.2600', 'рах.2620', 'рах.2610'].map(pattern.test)).toEqual([false, true, true, false]);
});

it('rejects a phrase that names another number', () => {
  expect(() => createPhrasePattern(['додаток 4дф']).test('')).toThrow('names a digit');
});

describe('a finder with two kinds', () => {
  const findPhrase = createPhraseFinder({ loan: ['повернен* позик*'], refund: ['повернен*'] });

  it('prefers the earlier kind at the same index', () => {
    expect(findPhrase('повернення позики')).toEqual({ kind: 'loan', index: 0, endIndex: 17 });
  });

  it('prefers the leftmost match to the earlier kind', () => {
    expect(findPhrase('повернення, повернення позики')?.kind).toBe('refund');
  });

  it('skips the words before startIndex', () => {
    expect(findPhrase('повернення, повернення позики', 1)?.kind).toBe('loan');
  });
});
