import type { RowText } from '../classification/readRowText';
import { foldText } from '../text';

/** `foldText` keeps a Latin `i` that stands alone, as in initials, where the user types the Cyrillic letter. */
function unifyLetterI(foldedText: string): string {
  return foldedText.replaceAll('i', 'і');
}

/** SQLite cannot fold Cyrillic case, so each row stores its text folded. */
export function buildSearchText({ party, description }: RowText): string {
  return unifyLetterI(description.includes(party.foldedText) ? description : `${party.foldedText} ${description}`);
}

/** The substrings that a row's search text must all contain. */
export function splitSearchTerms(query: string): string[] {
  return unifyLetterI(foldText(query)).match(/[^\s"«»“”]+/g) ?? [];
}
