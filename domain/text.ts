const CYRILLIC_BY_LATIN_HOMOGLYPH: Record<string, string> = {
  a: 'а',
  b: 'в',
  c: 'с',
  e: 'е',
  h: 'н',
  i: 'і',
  ï: 'ї',
  k: 'к',
  m: 'м',
  o: 'о',
  p: 'р',
  t: 'т',
  x: 'х',
  y: 'у',
};

const MIXED_SCRIPT_PATTERN = /[а-яіїєґ]'?[a-zï]|[a-zï]'?[а-яіїєґ]/;

function replaceHomoglyphs(word: string): string {
  if (!MIXED_SCRIPT_PATTERN.test(word)) return word;
  return word.replace(/[a-zï]/g, (letter) => CYRILLIC_BY_LATIN_HOMOGLYPH[letter] ?? letter);
}

/**
 * Normalizes text for comparison: lower case, single spaces, one apostrophe, and Cyrillic letters in place of the
 * Latin homoglyphs that banks mix into Cyrillic words (`Вiйськовий` with a Latin `i`). Latin words are kept.
 */
export function foldText(text: string): string {
  const folded = text
    .toLowerCase()
    .replace(/[’ʼ‘`´]/g, "'")
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
  return MIXED_SCRIPT_PATTERN.test(folded) ? folded.replace(/[a-zïа-яіїєґ']+/g, replaceHomoglyphs) : folded;
}
