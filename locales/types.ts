import type { uk } from './uk';

type Translations = typeof uk;

/** Every key of the form `<area>.errors.<name>`, so an error without a translation does not compile. */
export type ErrorCode = {
  [Area in keyof Translations]: Translations[Area] extends { errors: infer Errors }
    ? `${Area}.errors.${keyof Errors & string}`
    : never;
}[keyof Translations];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}
