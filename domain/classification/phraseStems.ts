// Reads the start of a phrase's regular expression source, so that phrases can be indexed by their first word.
import { LETTERS } from './words';

export interface Stem {
  letters: string;
  /** The word has no further letters. */
  isWholeWord: boolean;
}

const LITERAL_PATTERN = new RegExp(`^[${LETTERS}]+(?![?{+])`);
const OPTIONAL_PATTERN = /^(\?|\{0,\d\})/;

/** The length of the group, character class or single character at `index`. */
function getAtomLength(source: string, index: number): number {
  if (source[index] === '[') return source.indexOf(']', index) + 1 - index;
  if (source[index] !== '(') return 1;
  let endIndex = index + 1;
  while (endIndex < source.length && source[endIndex] !== ')') endIndex += getAtomLength(source, endIndex);
  return endIndex + 1 - index;
}

/** Splits `source` at each `|` outside a group. */
export function splitAlternatives(source: string): string[] {
  if (!source.includes('(')) return source.split('|');
  const alternatives = [];
  let startIndex = 0;
  for (let index = 0; index <= source.length; index += getAtomLength(source, index)) {
    if (index < source.length && source[index] !== '|') continue;
    alternatives.push(source.slice(startIndex, index));
    startIndex = index + 1;
  }
  return alternatives;
}

/** The sources that can stand for `atom`; undefined when they cannot be listed. An assertion matches no letters. */
function listVariants(atom: string): string[] | undefined {
  if (atom === '^' || atom.startsWith('(?')) return [''];
  if (atom.startsWith('(')) return splitAlternatives(atom.slice(1, -1));
  const letters = atom.startsWith('[') ? atom.slice(1, -1) : atom;
  return LITERAL_PATTERN.exec(letters)?.[0] === letters ? letters.split('') : undefined;
}

/** Every match of `phrase` starts with one of these stems: `[ос]плат* боргу` gives `оплат` and `сплат`. */
export function listStems(phrase: string, precedingLetters = ''): Stem[] {
  const literal = LITERAL_PATTERN.exec(phrase)?.[0] ?? '';
  const letters = precedingLetters + literal;
  const source = phrase.slice(literal.length);
  if (source === '' || source.startsWith(' ')) return [{ letters, isWholeWord: true }];

  const atom = source.slice(0, getAtomLength(source, 0));
  const quantifier = OPTIONAL_PATTERN.exec(source.slice(atom.length))?.[0] ?? '';
  const rest = source.slice(atom.length + quantifier.length);
  // A repeated group that ends with a space has its other repetitions in later words.
  const repeatsWithinWord = /^[+{]/.test(quantifier + rest) && !(quantifier && atom.endsWith(' )'));
  const variants = repeatsWithinWord ? undefined : listVariants(atom);
  if (!variants) return [{ letters, isWholeWord: false }];
  return (quantifier ? [...variants, ''] : variants).flatMap((variant) => listStems(variant + rest, letters));
}
