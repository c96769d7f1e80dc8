import { decodeXml, encodeXml, isEncodableText, parseXml, writeXml } from '@/domain/xml';

describe('writeXml', () => {
  it('writes elements in key order, repeats arrays and omits undefined', () => {
    const rows = [1, 2].map((rowNumber) => ({ '@ROWNUM': rowNumber, '#text': 0 }));

    expect(writeXml({ ROOT: { B: 0, SKIPPED: undefined, A: rows } })).toBe(
      '<ROOT><B>0</B><A ROWNUM="1">0</A><A ROWNUM="2">0</A></ROOT>',
    );
  });

  it('escapes markup in text and attributes', () => {
    expect(writeXml({ A: { '@b': '"<', '#text': `<x>&amp;'` } })).toBe(
      '<A b="&quot;&lt;">&lt;x&gt;&amp;amp;&apos;</A>',
    );
  });
});

describe('encodeXml', () => {
  it('declares windows-1251 and writes one byte for each Ukrainian letter', () => {
    expect(Buffer.from(encodeXml({ A: 'ЄєІіЇїҐґ№’«»' })).toString('latin1')).toBe(
      '<?xml version="1.0" encoding="windows-1251"?><A>\xaa\xba\xb2\xb3\xaf\xbf\xa5\xb4\xb9\x92\xab\xbb</A>',
    );
  });

  it.each([
    ['Марʼяна', "Мар'яна"],
    ['5\u202f₴', '5 грн'],
    ['а\u0000б\nв', 'а б в'],
    ['и\u0306', 'й'],
    ['а\ufffd', 'а?'],
  ])('replaces the characters of %j that the file cannot hold', (text, expected) => {
    expect(decodeXml(encodeXml({ A: text }))).toEqual({ A: expected });
  });
});

it.each([
  ['Марʼяна, 5 ₴?', true],
  ['Кава ☕', false],
])('isEncodableText(%j) is %s', (text, expected) => {
  expect(isEncodableText(text)).toBe(expected);
});

describe('parseXml', () => {
  it('keeps leading zeros, drops namespace prefixes and decodes references once', () => {
    expect(parseXml('<s:A xmlns:s="urn:s"><B n="01">0012</B><C>&#1028;&amp;lt;</C></s:A>', ['B'])).toEqual({
      A: { B: [{ '@n': '01', '#text': '0012' }], C: 'Є&lt;' },
    });
  });

  it('throws on a truncated document', () => {
    expect(() => parseXml('<A><B>1</B>')).toThrow();
  });
});

it('decodes a file without a declared encoding as UTF-8', () => {
  expect(decodeXml(new TextEncoder().encode('<A>Прийнято</A>'))).toEqual({ A: 'Прийнято' });
});
