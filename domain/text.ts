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

const APOSTROPHES = ["'", '’', 'ʼ', '‘', '`', '´'];
const HOMOGLYPH_GROUPS = [APOSTROPHES, ...Object.entries(CYRILLIC_BY_LATIN_HOMOGLYPH)];

const APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES.join('')}]`, 'g');
/** Any character other than Cyrillic letters, digits, common punctuation and single spaces. */
const IRREGULAR_CHARACTER_PATTERN = /[^ -@а-ґ№«»]| {2}/;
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
  const lowerCaseText = text.toLowerCase().trim();
  if (!IRREGULAR_CHARACTER_PATTERN.test(lowerCaseText)) return lowerCaseText;
  const folded = lowerCaseText.replace(APOSTROPHE_PATTERN, "'").replace(/\s{2,}|[^\S ]/g, ' ');
  return MIXED_SCRIPT_PATTERN.test(folded) ? folded.replace(/[a-zïа-яіїєґ']+/g, foldWord) : folded;
}

/** The characters that can stand for `character`: itself and its homoglyphs, in both cases. */
export function listSpellings(character: string): string[] {
  const lowerCase = character.toLowerCase();
  const homoglyphs = HOMOGLYPH_GROUPS.find((group) => group.includes(lowerCase)) ?? [lowerCase];
  const spellings = new Set([character, ...homoglyphs.flatMap((homoglyph) => [homoglyph, homoglyph.toUpperCase()])]);
  // The other case of `ß` or `İ` is two characters.
  return [...spellings].filter((spelling) => spelling.length === character.length);
}
