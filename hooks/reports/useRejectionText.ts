import { useTranslation } from 'react-i18next';
import type { Filing } from '@/domain/filings/types';
import { translateErrorCode } from '@/utils/errorMessages';

/** What to do about a failed submission, followed by the tax service's own words. */
export function useRejectionText({ rejection }: Filing): string | undefined {
  const { t } = useTranslation();
  if (!rejection) return undefined;
  const advice = rejection.errorCode && translateErrorCode(t, rejection.errorCode);
  return [advice, rejection.text].filter(Boolean).join('\n') || t('reports.outcome.noReceiptText');
}
