import { foldText } from '../text';
import type { Cell } from './types';

/** The ISO 4217 number of each currency that Ukrainian banks keep accounts in, and its other spellings. */
const SPELLINGS_BY_CURRENCY: Record<string, { numericCode: number; pattern?: RegExp }> = {
  UAH: { numericCode: 980, pattern: /₴|грн|гривн|гривен/ },
  USD: { numericCode: 840, pattern: /\$|долл?ар\S* сша|дол\. ?сша|^долл?ар\S*$/ },
  EUR: { numericCode: 978, pattern: /€|(^|[^а-яі])[єе]вро($|[^а-яі-])/ },
  GBP: { numericCode: 826, pattern: /£|фунт/ },
  PLN: { numericCode: 985, pattern: /zł|злот/ },
  CHF: { numericCode: 756 },
  CAD: { numericCode: 124 },
  CZK: { numericCode: 203 },
  SEK: { numericCode: 752 },
  NOK: { numericCode: 578 },
  DKK: { numericCode: 208 },
  HUF: { numericCode: 348 },
  AUD: { numericCode: 36 },
  CNY: { numericCode: 156 },
  JPY: { numericCode: 392 },
  ILS: { numericCode: 376 },
};

export const ACCOUNT_CURRENCIES = Object.keys(SPELLINGS_BY_CURRENCY);

/** The one currency that `text` mentions. Undefined when it mentions none or several. */
export function findCurrency(text: string): string | undefined {
  const words: string[] = text.toUpperCase().match(/[A-Z]+/g) ?? [];
  const foldedText = foldText(text);
  const currencies = ACCOUNT_CURRENCIES.filter(
    (currency) => words.includes(currency) || SPELLINGS_BY_CURRENCY[currency].pattern?.test(foldedText),
  );
  return currencies.length === 1 ? currencies[0] : undefined;
}

/** Reads a cell of a currency column: `USD`, `840` or `грн`. */
export function parseCurrencyCell(cell: Cell): string | undefined {
  const text = String(cell);
  if (/^[a-z]{3}$/i.test(text)) return text.toUpperCase();
  return (
    ACCOUNT_CURRENCIES.find((currency) => SPELLINGS_BY_CURRENCY[currency].numericCode === Number(text)) ??
    findCurrency(text)
  );
}
