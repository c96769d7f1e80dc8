import type { TextChunk } from '../decodeChunks';

const CDATA_START = '<![CDATA[';
const CDATA_PATTERN = /<!\[CDATA\[([^]*?)\]\]>/g;
const NAME = '[A-Za-z_][\\w:.-]*';
/** A `<` that starts no tag, comment, instruction or declaration. */
const LITERAL_BRACKET_PATTERN = new RegExp(`<(?!/?${NAME}(?:\\s*/?>|\\s[^<>=]*(?:=|/>))|[?!][A-Za-z[]|!--)`, 'g');
/** Starting with a literal makes the search about five times as fast without a JIT. */
const SPACED_EQUALS_PATTERN = /=(?:\s|(?<=\s=))/;
const START_TAG_PATTERN = /<\w(?:[^<>"']|"[^<"]*"|'[^<']*')*>/g;
const ATTRIBUTE_VALUE_PATTERN = /\b\s*=\s*("[^"]*"|'[^']*')/g;

function escapeCdata(_section: string, text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function normalizeTags(xml: string): string {
  const escapedXml = xml.replace(LITERAL_BRACKET_PATTERN, '&lt;');
  if (!SPACED_EQUALS_PATTERN.test(escapedXml)) return escapedXml;
  return escapedXml.replace(START_TAG_PATTERN, (tag) => tag.replace(ATTRIBUTE_VALUE_PATTERN, '=$1'));
}

/** The start of the CDATA section or tag that may continue after `xml`, which has no complete CDATA section. */
function findPendingIndex(xml: string): number {
  return [xml.indexOf(CDATA_START), xml.lastIndexOf('<')].find((index) => index >= 0) ?? xml.length;
}

/**
 * Rewrites what saxen refuses or misreads: a chunk that ends inside a tag, spaces around an attribute's `=`, and a `<`
 * that a template left unescaped in a purpose. A tag with a non-ASCII name, as a custom property has, becomes text.
 */
export function* normalizeXml(xml: Iterable<TextChunk>): Generator<TextChunk> {
  let pendingText = '';
  for (const { text, fraction } of xml) {
    pendingText += text;
    if (pendingText.includes(']]>')) pendingText = pendingText.replace(CDATA_PATTERN, escapeCdata);
    const pendingIndex = findPendingIndex(pendingText);
    yield { text: normalizeTags(pendingText.slice(0, pendingIndex)), fraction };
    pendingText = pendingText.slice(pendingIndex);
  }
  yield { text: normalizeTags(pendingText), fraction: 1 };
}
