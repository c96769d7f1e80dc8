import { countDaysBetween, getYear, type IsoDate } from '@/domain/dates';
import type { Language } from '@/domain/settings';
import type { Deadline } from '@/domain/tax/deadlines';
import { getObligationPeriod } from '@/domain/tax/obligation';
import type { CalculatedObligation } from '@/domain/tax/types';
import { i18n } from '@/locales/i18n';
import { createDateFormats } from './format';

type DueDates = Pick<Deadline, 'dueDate' | 'safePaymentDate'>;

/** How an obligation is named everywhere: on screens, through `useObligationText`, and in notifications. */
export function createObligationText(language: Language, today: IsoDate) {
  const t = i18n.getFixedT(language);
  const { formatDate, formatDayMonth, formatPeriod } = createDateFormats(language);

  const formatNearDate = (date: IsoDate) =>
    getYear(date) === getYear(today) ? formatDayMonth(date) : formatDate(date);
  const getPeriodName = (obligation: CalculatedObligation) => formatPeriod(getObligationPeriod(obligation));

  function getTitle({ kind, calcTrace }: CalculatedObligation): string {
    const isExcessTax = calcTrace.formula === 'cumulative' && calcTrace.lines.at(0)?.base === 'excessIncome';
    return isExcessTax ? t('tax.excessTax') : t(`tax.kinds.${kind}`);
  }

  return {
    getTitle,
    getPeriodName,
    /** `ЄСВ за III квартал 2026` */
    getFullTitle: (obligation: CalculatedObligation): string =>
      t('tax.titleWithPeriod', { title: getTitle(obligation), period: getPeriodName(obligation) }),
    /** `до 19 жовтня`, with both dates when the safe one is earlier. */
    getDeadlineText({ dueDate, safePaymentDate }: DueDates): string {
      const date = formatNearDate(dueDate);
      return safePaymentDate === dueDate
        ? t('tax.dueBy', { date })
        : t('tax.dueBySafeDate', { date, safeDate: formatDayMonth(safePaymentDate) });
    },
    /** Counts down to the safe date. */
    getCountdownText({ dueDate, safePaymentDate }: DueDates): string {
      if (today > dueDate) return t('tax.status.overdue');
      if (today === dueDate) return t('tax.status.today');
      if (today >= safePaymentDate) return t('tax.status.urgent');
      return t('tax.status.daysLeft', { count: countDaysBetween(today, safePaymentDate) });
    },
  };
}
