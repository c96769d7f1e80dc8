import { useTranslation } from 'react-i18next';
import type { ParsedForm } from '@/domain/filings/parseReturnForm';
import { summarizeReturn } from '@/domain/filings/summarizeReturn';
import type { ReturnKind } from '@/domain/tax/kinds';
import { formatMoney } from '@/utils/format';

export function useReturnSummary(kind: ReturnKind, forms: ParsedForm[]) {
  const { t } = useTranslation();

  return summarizeReturn(kind, forms).map(({ name, amountMinor }) => ({
    label: t(`reports.summary.${name}`),
    value: formatMoney(amountMinor),
  }));
}
