/** `а-ґ` spans the Ukrainian and Russian letters. */
export const LETTERS = "a-zа-ґ'";

export const PREFIX_LENGTH = 3;
export const PREFIX_HASH_COUNT = 1024;

const WORD_PATTERN = new RegExp(`[${LETTERS}]+`, 'g');

export interface WordPosition {
  index: number;
  endIndex: number;
  /** A hash of the first `PREFIX_LENGTH` letters, below `PREFIX_HASH_COUNT`. */
  prefixHash: number;
}

export function splitWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Finds the same words as `splitWords` without allocating a string for each. */
export function locateWords(foldedText: string): WordPosition[] {
  const words: WordPosition[] = [];
  const { length } = foldedText;
  let index = 0;
  let prefixHash = 0;
  for (let endIndex = 0; endIndex <= length; endIndex++) {
    const code = endIndex < length ? foldedText.charCodeAt(endIndex) : 0;
    const isLetter = (code >= 0x430 && code <= 0x491) || (code >= 0x61 && code <= 0x7a) || code === 0x27;
    if (!isLetter) {
      if (endIndex > index) words.push({ index, endIndex, prefixHash });
      index = endIndex + 1;
      prefixHash = 0;
    } else if (endIndex - index < PREFIX_LENGTH) {
      prefixHash = (prefixHash * 41 + code) % PREFIX_HASH_COUNT;
    }
  }
  return words;
}
