import { encode } from 'iconv-lite';
import { decodeText } from '@/domain/statements/decodeText';

it.each(['windows-1251', 'utf-8', 'utf-16'])('reads mostly Latin text in %s', (encoding) => {
  // In windows-1251, `Ні` is also a valid UTF-8 character.
  const texts = Array.from({ length: 150 }, (_, paddingLength) => `Ні${'x'.repeat(paddingLength)} Оплата за послуги`);

  expect(texts.map((text) => decodeText(encode(text, encoding)))).toEqual(texts);
});
