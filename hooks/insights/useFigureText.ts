import { useTranslation } from 'react-i18next';
import { isExpenseCategory, type ExpenseGroup } from '@/domain/insights/expenses';
import type { FigureChange, FigureName, Figures } from '@/domain/insights/performance';
import { divideRounded } from '@/domain/money';
import { formatDecimal, formatMoney, formatPercent } from '@/utils/format';

const MISSING_VALUE = '—';

export function useFigureText() {
  const { t } = useTranslation();

  return {
    getLabel(name: FigureName, { taxes, profit }: Figures): string {
      if (name === 'profit' && taxes === undefined) return t('insights.performance.beforeTaxes');
      return name === 'profit' && profit < 0 ? t('insights.performance.loss') : t(`insights.figures.${name}`);
    },
    formatValue(name: FigureName, figures: Figures): string {
      const value = figures[name];
      if (value === undefined) return MISSING_VALUE;
      return name === 'burden' ? formatPercent(value) : formatMoney(value);
    },
    formatChange({ unit, value }: FigureChange): string {
      const sign = value > 0 ? '+' : '';
      if (value === 0) return t('insights.performance.noChange');
      // With kopecks, a large change does not fit on a figure card.
      if (unit === 'minorUnits') return `${sign}${formatDecimal(divideRounded(value, 100))}\u00a0₴`;
      if (unit === 'percent') return sign + formatPercent(value);
      return t('insights.performance.percentagePoints', { value: sign + formatDecimal(value) });
    },
    getGroupLabel: (group: ExpenseGroup): string =>
      isExpenseCategory(group) ? t(`transactions.categories.${group}`) : t(`insights.expenses.groups.${group}`),
  };
}
