import { memoize } from '../memoize';
import { replaceLatinHomoglyphs } from '../text';
import { parsePartyName, type PartyName } from './parsePartyName';

/** `similar`: one part of the name matches and the rest neither confirms nor rules out the owner. */
export type NameMatch = 'full' | 'initials' | 'similar' | 'none';

// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'h', ґ: 'h', д: 'd', е: 'e', є: 'e', ё: 'e', э: 'e', ж: 'zh', з: 'z', и: 'i', і: 'i',
  ї: 'i', й: 'i', ы: 'i', к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f',
  х: 'h', ц: 'c', ч: 'ch', ш: 'sh', щ: 'sch', ю: 'iu', я: 'ia',
};

/** The spellings that differ between transliteration systems, each reduced to one form. */
const SPELLING_REDUCTIONS: [RegExp, string][] = [
  [/[yj]/g, 'i'],
  [/w/g, 'v'],
  [/x/g, 'ks'],
  [/kh|gh?/g, 'h'],
  [/shch/g, 'sch'],
  [/t[sz]/g, 'c'],
  [/i+e/g, 'e'],
  [/ei$/, 'i'],
  [/(.)\1+/g, '$1'],
];

/** Equal for `сергій`, `сергей`, `serhii` and `sergiy`. */
function getPhoneticKey(word: string): string {
  const latinWord = word.replace(/[^a-z]/g, (letter) => LATIN_BY_CYRILLIC[letter] ?? '');
  return SPELLING_REDUCTIONS.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), latinWord);
}

/** A word in Latin letters is either a transliteration or Cyrillic typed with homoglyphs. */
const getPhoneticKeys = memoize((word: string) =>
  [...new Set([word, replaceLatinHomoglyphs(word)])].map(getPhoneticKey),
);

function compareKeys(word: string, ownerWord: string, isMatch: (key: string, ownerKey: string) => boolean): boolean {
  return getPhoneticKeys(word).some((key) => getPhoneticKeys(ownerWord).some((ownerKey) => isMatch(key, ownerKey)));
}

function isSameWord(word: string, ownerWord: string): boolean {
  return compareKeys(word, ownerWord, (key, ownerKey) => key === ownerKey);
}

/** A transliterated initial can have two letters: `Yu.`, `Kh.` */
function isInitial(word: string): boolean {
  return /^(.|[yi][uae]|[kzsc]h)$/.test(word);
}

/** A bank's field length can cut a patronymic anywhere. A first name cut without a dot could be another: `Ян`, `Яна`. */
function isWordOrAbbreviation(word: string, ownerWord: string, mayBeCut: boolean): boolean {
  if (!mayBeCut && !isInitial(word) && !isInitial(ownerWord)) return isSameWord(word, ownerWord);
  return compareKeys(word, ownerWord, (key, ownerKey) => ownerKey.startsWith(key) || key.startsWith(ownerKey));
}

/** True for the Ukrainian and Russian forms of a name (`Олена`, `Елена`), but also for some different names. */
function hasSameConsonants(word: string, ownerWord: string): boolean {
  const removeVowels = (key: string) => key.replace(/[aeiou]/g, '');
  return compareKeys(word, ownerWord, (key, ownerKey) => removeVowels(key) === removeVowels(ownerKey));
}

/** True for the grammatical cases of a name: `Сергій`, `Сергія`, `Сергію`. */
function hasSameStem(word: string, ownerWord: string): boolean {
  const removeEnding = (key: string) => key.replace(/(oho|omu|[aeiou]+)$/, '');
  return compareKeys(word, ownerWord, (key, ownerKey) => removeEnding(key) === removeEnding(ownerKey));
}

/** Whether `word` is one of `nameWords`, in any grammatical case or transliteration. */
export function isWordOfName(word: string, nameWords: readonly string[]): boolean {
  return nameWords.some((nameWord) => hasSameStem(word, nameWord));
}

/** Requires the patronymic: without it, the genitive of `Іванов Олександр` is also a woman's name. */
function isInflectedFullName(words: string[], ownerWords: string[]): boolean {
  if (words.length < 3 || words.length !== ownerWords.length) return false;
  return (
    /(ич[ау]|н[иіые])$/.test(words[words.length - 1]) &&
    words.every((word, index) => hasSameStem(word, ownerWords[index]))
  );
}

/** A card transfer can show a first name and the surname's initial: `Сергій Т.` */
function hasAbbreviatedSurname(words: string[], ownerSurname = '', ownerFirstName = ''): boolean {
  if (words.length !== 2 || !isInitial(words[1])) return false;
  return isSameWord(words[0], ownerFirstName) && isWordOrAbbreviation(words[1], ownerSurname, false);
}

/** The profile holds the surname first. A double surname is hyphenated. */
const splitOwnerName = memoize((ownerName: string) => {
  const { words, foldedText } = parsePartyName(ownerName);
  const surnameWordCount = foldedText.includes(`${words[0]}-${words[1]}`) ? 2 : 1;
  return { surnameWords: words.slice(0, surnameWordCount), givenWords: words.slice(surnameWordCount) };
});

function compareNames(party: PartyName, ownerName: string): NameMatch {
  if (isInflectedFullName(party.words, parsePartyName(ownerName).words)) return 'full';
  const owner = splitOwnerName(ownerName);
  if (hasAbbreviatedSurname(party.words, owner.surnameWords[0], owner.givenWords[0])) return 'similar';
  const givenWords = party.words.filter((word) => !owner.surnameWords.some((surname) => isSameWord(word, surname)));
  const surnameWordCount = party.words.length - givenWords.length;
  if (surnameWordCount === 0 || surnameWordCount !== owner.surnameWords.length) return 'none';
  if (givenWords.length > Math.max(owner.givenWords.length, 2)) return 'none';

  // Either side may omit the patronymic.
  const pairs = givenWords.slice(0, owner.givenWords.length).map((word, index) => [word, owner.givenWords[index]]);
  const isDotted = party.foldedText.includes(`${givenWords[0]}.`);
  if (
    pairs.length > 0 &&
    pairs.every(([word, ownerWord], index) => isWordOrAbbreviation(word, ownerWord, isDotted || index > 0))
  ) {
    return pairs[0].some(isInitial) || !isSameWord(givenWords[0], owner.givenWords[0]) ? 'initials' : 'full';
  }
  return pairs.every(([word, ownerWord]) => hasSameConsonants(word, ownerWord)) ? 'similar' : 'none';
}

/** The name without the note, bank or address that can follow it: `Тестенко Сергій (monobank)`. */
function parseLeadingName(foldedText: string): PartyName {
  return parsePartyName(/[a-zа-яіїєґ][^(,/\d]*/.exec(foldedText)?.[0] ?? '');
}

/** Rules out most names before their words are transliterated. A Latin digraph stands for one letter: `kh`, `ye`. */
function hasSurnameInitial({ words }: PartyName, ownerName: string): boolean {
  const [surname = ''] = splitOwnerName(ownerName).surnameWords;
  return words.some((word) => compareKeys(word.slice(0, 2), surname, (key, ownerKey) => key[0] === ownerKey[0]));
}

/** `ФОПТестенко`. */
const JOINED_TITLE_PATTERN = /^(фоп)+(?=[а-яіїєґ])/;

function matchName(party: PartyName, ownerName: string): NameMatch {
  // «ПП» stands for a private enterprise, and formerly stood for a sole proprietor.
  if (party.isCompany && !party.foldedText.startsWith('пп ')) return 'none';
  if (JOINED_TITLE_PATTERN.test(party.foldedText))
    return matchName(parsePartyName(party.foldedText.replace(JOINED_TITLE_PATTERN, '')), ownerName);
  if (!hasSurnameInitial(party, ownerName)) return 'none';
  const leadingName = parseLeadingName(party.foldedText);
  // A comma can also follow the surname.
  return compareNames(leadingName.words.length > 1 ? leadingName : party, ownerName);
}

const getOwnerMatcher = memoize((ownerName: string) => memoize((party: PartyName) => matchName(party, ownerName)));

export function matchOwnerName(party: PartyName, ownerName: string): NameMatch {
  return getOwnerMatcher(ownerName)(party);
}
