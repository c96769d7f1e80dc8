import { foldText } from '@/domain/text';

it.each([
  ['Latin homoglyphs in Cyrillic words', 'Вiйськовий ЗБIР, Cума', 'військовий збір, сума'],
  ['apostrophes', 'Мар’яна Лукʼяненко', "мар'яна лук'яненко"],
  ['whitespace', ' Дата\nоперації\u00a0 банку ', 'дата операції банку'],
  ['only the case of Latin words', 'Оплата Payoneer', 'оплата payoneer'],
])('folds %s', (_subject, text, expected) => {
  expect(foldText(text)).toBe(expected);
});
