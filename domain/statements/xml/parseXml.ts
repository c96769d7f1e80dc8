import { decodeXML } from 'entities/lib/decode.js';
import { Parser } from 'saxen';
import type { Task } from '../../task';
import { createCorruptFileError } from '../createCorruptFileError';
import type { TextChunk } from '../decodeChunks';
import { normalizeXml } from './normalizeXml';

/** Padding or a server's stray output around the root element holds no cells. */
const IGNORED_WARNING = 'non-whitespace outside of root node';

export type Attributes = Partial<Record<string, string>>;

/** Element names come without their namespace prefix. */
export interface XmlHandler {
  /** `getRawAttributes` keeps prefixes and entities; `decodeAttributes` resolves them. */
  onOpenTag(name: string, getRawAttributes: () => Attributes): void;
  onCloseTag?(name: string): void;
  onText?(text: string): void;
}

function stripPrefix(name: string): string {
  return name.includes(':') ? name.slice(name.indexOf(':') + 1) : name;
}

/** The decoder of saxen truncates a character above U+FFFF. */
export function decodeEntities(text: string): string {
  return text.includes('&') ? decodeXML(text) : text;
}

function throwSyntaxError(cause: Error): never {
  throw createCorruptFileError(`parseXml: ${cause.message}`, cause);
}

export function decodeAttributes(rawAttributes: Attributes): Attributes {
  const attributes: Attributes = {};
  for (const [name, value = ''] of Object.entries(rawAttributes)) attributes[stripPrefix(name)] = decodeEntities(value);
  return attributes;
}

/** Passes `xml` to `handler`, one chunk a step. Throws if it is malformed or incomplete. */
export function* parseXml(xml: Iterable<TextChunk>, { onOpenTag, onCloseTag, onText }: XmlHandler): Task {
  const parser = new Parser()
    .on('openTag', (name, getRawAttributes) => onOpenTag(stripPrefix(name), getRawAttributes))
    .on('closeTag', (name) => onCloseTag?.(stripPrefix(name)))
    .on('text', (text) => onText?.(decodeEntities(text)))
    .on('error', throwSyntaxError)
    .on('warn', (warning) => warning.message === IGNORED_WARNING || throwSyntaxError(warning));

  for (const { text, fraction } of normalizeXml(xml)) {
    parser.write(text);
    yield fraction;
  }
  parser.end();
}
