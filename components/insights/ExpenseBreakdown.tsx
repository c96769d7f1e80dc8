import { useTranslation } from 'react-i18next';
import { chartColors } from '@/constants/theme';
import { sumBy } from '@/domain/collections';
import { calculatePercent } from '@/domain/insights/performance';
import { useFigureText } from '@/hooks/insights/useFigureText';
import { useOpenExpenseGroup } from '@/hooks/insights/useOpenExpenseGroup';
import type { PerformanceReport } from '@/services/insights/getPerformanceReport';
import { formatMoney, formatPercent } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { MessageCard } from '../ui/MessageCard';
import { Section } from '../ui/Section';
import { Donut } from './Donut';
import { ExpenseGroupRow } from './ExpenseGroupRow';

interface Props {
  report: PerformanceReport;
}

export function ExpenseBreakdown({ report: { current, rowRange } }: Props) {
  const { t } = useTranslation();
  const { getGroupLabel } = useFigureText();
  const openGroup = useOpenExpenseGroup(rowRange);
  const { expenseTotals, figures } = current;

  // Money that came back is listed under the donut and has no slice.
  const costs = expenseTotals.filter(({ amountMinor }) => amountMinor > 0);
  const costMinor = sumBy(costs, ({ amountMinor }) => amountMinor);
  const slices = costs.map(({ group, amountMinor }, index) => ({
    group,
    value: amountMinor,
    percent: calculatePercent(amountMinor, costMinor),
    color: chartColors[Math.min(index, chartColors.length - 1)],
  }));
  const description = slices
    .map(({ group, percent }) => `${getGroupLabel(group)} ${formatPercent(percent)}`)
    .join('; ');

  if (expenseTotals.length === 0) {
    return (
      <Section title={t('insights.expenses.title')}>
        <MessageCard icon="pie-chart" tone="neutral" title={t('insights.expenses.empty')} />
      </Section>
    );
  }

  return (
    <Section title={t('insights.expenses.title')}>
      <Card>
        <Donut slices={slices} label={description} onSlicePress={(index) => openGroup(slices[index].group)}>
          <AppText variant="caption" color="muted" align="center">
            {t('insights.expenses.total')}
          </AppText>
          <FittedText variant="header" align="center">
            {formatMoney(figures.expenses)}
          </FittedText>
        </Donut>
        {expenseTotals.map((total, index) => (
          <ExpenseGroupRow
            key={total.group}
            total={total}
            slice={slices.at(index)}
            onPress={() => openGroup(total.group)}
          />
        ))}
      </Card>
    </Section>
  );
}
