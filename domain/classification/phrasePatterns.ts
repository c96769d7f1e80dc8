// Hermes interprets regular expressions, so a long alternation costs one attempt for each phrase and word.
// Phrases are therefore indexed by their first word, and a phrase's expression runs only where that word stands.
import { memoize, memoizeLatest } from '../memoize';
import { listStems, splitAlternatives, type Stem } from './phraseStems';
import { LETTERS, locateWords, PREFIX_HASH_COUNT, PREFIX_LENGTH, type WordPosition } from './words';

const SINGLE_STEM_PATTERN = new RegExp(`^[${LETTERS}]+\\*?$`);
/** The only digits that a phrase may name. A text that has them is its own template. */
export const LEDGER_ACCOUNT = '26[02]0';
const LEDGER_ACCOUNT_PATTERN = new RegExp(LEDGER_ACCOUNT);

interface PhraseMatch<Kind> {
  readonly kind: Kind;
  readonly index: number;
  readonly endIndex: number;
}

type PhraseFinder<Kind> = (text: string, startIndex?: number) => PhraseMatch<Kind> | undefined;

interface IndexEntry<Kind> {
  kind: Kind;
  stem: Stem;
  /** Undefined when the stem is the whole phrase. */
  pattern: RegExp | undefined;
}

/** By `prefixHash`, in the order of the phrases. */
type PhraseIndex<Kind> = (IndexEntry<Kind>[] | undefined)[];

/** A text with each digit replaced by 0. Most purposes in a statement differ only in numbers, and so share matches. */
interface TextTemplate {
  text: string;
  matches: Map<PhraseFinder<string>, PhraseMatch<string> | undefined>;
}

function compilePhrase(phrase: string): RegExp {
  if (/\d(?![\d,]*\})/.test(phrase.replaceAll(LEDGER_ACCOUNT, ''))) {
    throw new Error(`compilePhrase: phrase="${phrase}" names a digit, which a template would hide`);
  }
  const source = phrase
    .replace(/\((?!\?)/g, '(?:')
    .replaceAll('*', `[${LETTERS}]*`)
    .replaceAll(' ', `[^${LETTERS}]+`);
  return new RegExp(`${source}(?![${LETTERS}])`, 'y');
}

const parsePhrases = memoize((source: string) =>
  splitAlternatives(source).flatMap((phrase) => {
    const pattern = SINGLE_STEM_PATTERN.test(phrase) ? undefined : compilePhrase(phrase);
    return listStems(phrase).map((stem) => ({ stem, pattern }));
  }),
);

function buildIndex<Kind extends string>(phrasesByKind: Record<Kind, readonly string[]>): PhraseIndex<Kind> {
  const phraseIndex: PhraseIndex<Kind> = new Array(PREFIX_HASH_COUNT).fill(undefined);
  for (const kind of Object.keys(phrasesByKind) as Kind[]) {
    for (const { stem, pattern } of phrasesByKind[kind].flatMap(parsePhrases)) {
      const entry = { kind, stem, pattern };
      if (stem.isWholeWord || stem.letters.length >= PREFIX_LENGTH) {
        (phraseIndex[locateWords(stem.letters)[0].prefixHash] ??= []).push(entry);
      } else {
        // A shorter stem, as in `*банк`, is tried at every word.
        for (let hash = 0; hash < PREFIX_HASH_COUNT; hash++) (phraseIndex[hash] ??= []).push(entry);
      }
    }
  }
  return phraseIndex;
}

function matchEntries<Kind>(entries: IndexEntry<Kind>[], text: string, { index, endIndex }: WordPosition) {
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
    const { kind, stem, pattern } = entries[entryIndex];
    if (stem.isWholeWord && stem.letters.length !== endIndex - index) continue;
    if (!text.startsWith(stem.letters, index)) continue;
    if (!pattern) return { kind, index, endIndex };
    pattern.lastIndex = index;
    if (pattern.test(text)) return { kind, index, endIndex: pattern.lastIndex };
  }
  return undefined;
}

const locateLatestWords = memoizeLatest(locateWords);

function findLeftmostMatch<Kind>(phraseIndex: PhraseIndex<Kind>, text: string, startIndex: number) {
  const words = locateLatestWords(text);
  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    const word = words[wordIndex];
    const entries = phraseIndex[word.prefixHash];
    const match = entries && word.index >= startIndex && matchEntries(entries, text, word);
    if (match) return match;
  }
  return undefined;
}

const createTemplate = memoize((text: string): TextTemplate => ({ text, matches: new Map() }));

/** Several finders read the same text in turn. */
const getTemplate = memoizeLatest((text: string) =>
  createTemplate(LEDGER_ACCOUNT_PATTERN.test(text) ? text : text.replace(/\d/g, '0')),
);

/**
 * Returns a function that finds the leftmost phrase, as whole words, in folded text. At the same index, the earlier
 * phrase wins. A phrase is regular expression source in which `*` stands for a word's ending and a space for whatever
 * lies between words, numbers included.
 */
export function createUncachedPhraseFinder<Kind extends string>(
  phrasesByKind: Record<Kind, readonly string[]>,
): PhraseFinder<Kind> {
  let phraseIndex: PhraseIndex<Kind> | undefined;
  return (text, startIndex = 0) => findLeftmostMatch((phraseIndex ??= buildIndex(phrasesByKind)), text, startIndex);
}

/** Caches matches by template. For a text that seldom recurs, as one with a payer's name, that costs more than it saves. */
export function createPhraseFinder<Kind extends string>(
  phrasesByKind: Record<Kind, readonly string[]>,
): PhraseFinder<Kind> {
  const find = createUncachedPhraseFinder(phrasesByKind);

  return (text, startIndex = 0) => {
    const template = getTemplate(text);
    if (startIndex > 0) return find(template.text, startIndex);
    const { matches } = template;
    if (!matches.has(find)) matches.set(find, find(template.text));
    return matches.get(find) as PhraseMatch<Kind> | undefined;
  };
}

/** Like `createPhraseFinder`, for phrases of one kind. */
export function createPhrasePattern(phrases: readonly string[]) {
  const find = createPhraseFinder({ phrase: phrases });
  return { find, test: (text: string) => find(text) !== undefined };
}
