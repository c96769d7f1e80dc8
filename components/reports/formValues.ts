import { parseFormAmount } from '@/domain/filings/parseReturnForm';
import { formatMoney } from '@/utils/format';

export function formatFormAmount(text: string | undefined): string {
  return formatMoney(parseFormAmount(text));
}

/** `12102026` becomes `12.10.2026`. */
export function formatFormDate(text = ''): string {
  return text.replace(/^(\d{2})(\d{2})/, '$1.$2.');
}
