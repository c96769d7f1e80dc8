import type { LedgerSection } from '@/domain/insights/ledger';
import { getPeriod } from '@/domain/insights/periods';
import type { Language } from '@/domain/settings';
import { i18n } from '@/locales/i18n';
import { createDateFormats, formatNumericDate } from './format';

/** The name of a ledger total, the same in the preview and in both files. */
export function formatSectionTitle(language: Language, { kind, range }: LedgerSection): string {
  const t = i18n.getFixedT(language);
  const isRunningTotal =
    (kind === 'quarter' || kind === 'year') && range.endDate < getPeriod(kind, range.startDate).endDate;
  return isRunningTotal
    ? t(`insights.ledger.runningTotal.${kind}`, { date: formatNumericDate(range.endDate) })
    : t('insights.ledger.total', { period: createDateFormats(language).formatPeriod(range) });
}
