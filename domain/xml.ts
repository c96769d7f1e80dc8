import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import iconv from 'iconv-lite';

/**
 * An element's content, written in key order. `@name` is an attribute and `#text` the text beside attributes.
 * An array repeats the element, and `undefined` omits it.
 */
export interface XmlElement {
  [name: string]: XmlValue | XmlValue[];
}

type XmlValue = XmlElement | string | number | undefined;

const WINDOWS_1251 = 'windows-1251';

/** Characters that keyboards and pasted text supply, and that windows-1251 or XML 1.0 cannot hold. */
const CHARACTER_REPLACEMENTS: [RegExp, string][] = [
  [/[ʼʻʹ′´]/g, "'"],
  [/₴/g, 'грн'],
  // iconv-lite maps U+FFFD to the unassigned byte 0x98, which XML parsers refuse.
  [/\ufffd/g, '?'],
  [/[\u2010-\u2012\u2212]/g, '-'],
  [/[\u200b-\u200f\u202a-\u202e\u2060\ufe0f\ufeff]/g, ''],
  [/[\u0000-\u001f\u2000-\u200a\u2028\u2029\u202f]/g, ' '],
];

const ATTRIBUTE_OPTIONS = { ignoreAttributes: false, attributeNamePrefix: '@' };

function replaceCharacters(text: string): string {
  return CHARACTER_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFC'),
  );
}

function buildXml(document: XmlElement, transformText: (text: string) => string): string {
  const processValue = (_name: string, value: unknown) => transformText(String(value));
  return new XMLBuilder({
    ...ATTRIBUTE_OPTIONS,
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
    tagValueProcessor: processValue,
    attributeValueProcessor: processValue,
  }).build(document);
}

/** Serializes `document` with all text escaped, without a declaration or whitespace between elements. */
export function writeXml(document: XmlElement): string {
  return buildXml(document, (text) => text);
}

export function encodeWindows1251(text: string): Uint8Array {
  return Uint8Array.from(iconv.encode(text, WINDOWS_1251));
}

export function decodeWindows1251(bytes: Uint8Array): string {
  return iconv.decode(bytes, WINDOWS_1251);
}

/** The bytes of `document` as the tax service requires them: windows-1251, with that declaration. */
export function encodeXml(document: XmlElement): Uint8Array {
  return encodeWindows1251(`<?xml version="1.0" encoding="${WINDOWS_1251}"?>${buildXml(document, replaceCharacters)}`);
}

/** False when `encodeXml` would write `?` for a character of `text`, such as an emoji. Forms refuse such text. */
export function isEncodableText(text: string): boolean {
  const replacedText = replaceCharacters(text);
  return decodeWindows1251(encodeWindows1251(replacedText)) === replacedText;
}

/**
 * Parses into the shape of `XmlElement`, for a zod schema to validate. Every value is a string, namespace prefixes
 * are dropped, and an element named in `arrayElementNames` is an array even when it occurs once.
 * Throws on malformed XML.
 */
export function parseXml(xml: string, arrayElementNames: readonly string[] = []): unknown {
  return new XMLParser({
    ...ATTRIBUTE_OPTIONS,
    ignoreDeclaration: true,
    removeNSPrefix: true,
    parseTagValue: false,
    // Enables numeric character references.
    htmlEntities: true,
    isArray: (name) => arrayElementNames.includes(name),
  }).parse(xml, true);
}

/** The text of an XML file, in the encoding that its declaration names, or in UTF-8 when it names no known one. */
export function decodeXmlText(bytes: Uint8Array): string {
  const declaration = iconv.decode(bytes.subarray(0, 100), 'latin1');
  const encoding = /<\?xml[^>]+encoding=["']([\w-]+)/.exec(declaration)?.[1] ?? 'utf-8';
  return iconv.decode(bytes, iconv.encodingExists(encoding) ? encoding : 'utf-8');
}

export function decodeXml(bytes: Uint8Array, arrayElementNames?: readonly string[]): unknown {
  return parseXml(decodeXmlText(bytes), arrayElementNames);
}
