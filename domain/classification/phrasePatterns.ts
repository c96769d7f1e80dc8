/** `а-ґ` spans the Ukrainian and Russian letters. It is short because V8 does not optimize a source above 20 KiB. */
export const LETTERS = "a-zа-ґ'";

function expandPhrase(phrase: string): string {
  return phrase.replaceAll('*', `[${LETTERS}]*`).replaceAll(' ', `[^${LETTERS}]+`);
}

function compileAsWholeWords(source: string): RegExp {
  // `\b` treats Cyrillic letters as non-word characters. The lookahead skips digits and punctuation in one step.
  return new RegExp(`(?<![${LETTERS}])(?=[${LETTERS}])(?:${source})(?![${LETTERS}])`);
}

function joinPhrases(phrases: readonly string[]): string {
  return phrases.map((phrase) => expandPhrase(phrase).replace(/\((?!\?)/g, '(?:')).join('|');
}

/**
 * Builds a pattern that finds any of `phrases` as whole words in folded text. A phrase is regular expression source
 * in which `*` stands for a word's ending and a space for whatever lies between words, numbers included.
 */
export function createPhrasePattern(phrases: readonly string[]): RegExp {
  return compileAsWholeWords(joinPhrases(phrases));
}

interface PhraseMatch<Kind> {
  kind: Kind;
  index: number;
}

/** Returns a function that finds the leftmost phrase in folded text. At the same index, the earlier kind wins. */
export function createPhraseFinder<Kind extends string>(phrasesByKind: Record<Kind, readonly string[]>) {
  const kinds = Object.keys(phrasesByKind) as Kind[];
  const pattern = compileAsWholeWords(kinds.map((kind) => `(${joinPhrases(phrasesByKind[kind])})`).join('|'));

  return (text: string): PhraseMatch<Kind> | undefined => {
    const match = pattern.exec(text);
    return match ? { kind: kinds[match.indexOf(match[0], 1) - 1], index: match.index } : undefined;
  };
}

const WORD_PATTERN = new RegExp(`[${LETTERS}]+`, 'g');

export function splitWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}
