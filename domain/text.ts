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

/** `word` is in lower case. */
export function replaceLatinHomoglyphs(word: string): string {
  return word.replace(/[a-zï]/g, (letter) => CYRILLIC_BY_LATIN_HOMOGLYPH[letter] ?? letter);
}

function foldWord(word: string): string {
  return MIXED_SCRIPT_PATTERN.test(word) ? replaceLatinHomoglyphs(word) : word;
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
  return MIXED_SCRIPT_PATTERN.test(folded) ? folded.replace(/[a-zïа-яіїєґ']+/g, foldWord) : folded;
}
