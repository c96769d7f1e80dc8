import { z } from 'zod';
import { withErrorCode } from '../formFields';
import { isEncodableText } from '../xml';

const MAX_TEXT_LENGTH = 300;

/** Free text that goes into a return, which windows-1251 must be able to hold. */
export const optionalReturnText = z
  .string()
  .transform((text) => text.replace(/\s+/g, ' ').trim())
  .refine((text) => text.length <= MAX_TEXT_LENGTH, withErrorCode('reports.errors.longText'))
  .refine(isEncodableText, withErrorCode('reports.errors.unsupportedCharacter'));

export const requiredReturnText = optionalReturnText.refine(
  (text) => /[\da-zа-яіїєґ]/i.test(text),
  withErrorCode('common.errors.required'),
);

/** An identifier, without the spaces that pasting adds. */
export const codeField = z.string().transform((text) => text.replace(/\s/g, '').toUpperCase());
