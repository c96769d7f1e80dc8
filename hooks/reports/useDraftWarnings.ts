import { useTranslation } from 'react-i18next';
import type { Filing } from '@/domain/filings/types';
import { listDraftWarnings } from '@/services/filings/draftWarnings';
import { useDataQuery } from '../useDataQuery';
import { useDateFormats } from '../useDateFormats';

export function useDraftWarnings(filing: Filing) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormats();

  return useDataQuery(listDraftWarnings, filing).map(({ name, monthStarts }) => ({
    name,
    message: t(`reports.warnings.${name}`, { months: monthStarts.map(formatMonth).join(', ') }),
  }));
}
