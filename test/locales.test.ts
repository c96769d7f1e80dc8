import { en } from '@/locales/en';
import { uk } from '@/locales/uk';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** Each key without its plural suffix, followed by the parameters that its text uses. */
function listSignatures(translations) {
  const signatures = listEntries(translations).map(([key, text]) => {
    const parameters = new Set(text.match(/{{(?!count})\w+}}/g));
    return `${key.replace(PLURAL_SUFFIX, '')} ${[...parameters].sort()}`;
  });
  return [...new Set(signatures)].sort();
}

it('has the same keys and parameters in both languages', () => {
  expect(listSignatures(en)).toEqual(listSignatures(uk));
});

it.each([
  ['uk', uk, ['one', 'few', 'many', 'other']],
  ['en', en, ['one', 'other']],
])('has every plural form in %s', (_language, translations, forms) => {
  const keys = listEntries(translations).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
