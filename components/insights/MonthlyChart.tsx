import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Performance } from '@/domain/insights/performance';
import { useFigureText } from '@/hooks/insights/useFigureText';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { PerformanceReport } from '@/services/insights/getPerformanceReport';
import { capitalizeText, formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';
import { ChartFrame } from './ChartFrame';
import { LegendLabel } from './LegendLabel';
import { BAR_COLORS, MonthBars, sumCosts } from './MonthBars';

interface Props {
  report: PerformanceReport;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Income against costs by month. The figures of the selected month are written out under the bars. */
export function MonthlyChart({ report: { chartMonths, current } }: Props) {
  const { t } = useTranslation();
  const { formatMonth, formatShortMonth } = useDateFormats();
  const { getLabel } = useFigureText();
  const [selectedIndex, setSelectedIndex] = useState(
    chartMonths.findIndex(({ month }) => month.endDate >= current.range.endDate),
  );
  const performances = chartMonths.flatMap(({ performance }) => performance ?? []);
  const selected = chartMonths[selectedIndex]?.performance ?? current;
  const { figures } = selected;

  function selectMonth(index: number) {
    if (chartMonths[index]?.performance) setSelectedIndex(index);
  }

  function describeMonth(performance: Performance): string {
    return t('insights.chart.monthText', {
      month: formatMonth(performance.range.startDate),
      income: formatMoney(performance.figures.income),
      costs: formatMoney(sumCosts(performance.figures)),
      profit: formatMoney(performance.figures.profit),
    });
  }

  return (
    <Section title={t('insights.chart.title')}>
      <Card>
        <ChartFrame
          amountsMinor={performances.flatMap((month) => [month.figures.income, sumCosts(month.figures)])}
          columnLabels={chartMonths.map(({ month }) => formatShortMonth(month.startDate))}
          selectedIndex={selectedIndex}
          onColumnPress={selectMonth}
          role="slider"
          aria-label={t('insights.chart.title')}
          aria-valuetext={describeMonth(selected)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectMonth(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
        >
          {(plot) => (
            <MonthBars
              plot={plot}
              monthFigures={chartMonths.map(({ performance }) => performance?.figures)}
              selectedIndex={selectedIndex}
            />
          )}
        </ChartFrame>
        <Divider />
        <Stack gap="sm" testID="selected-month">
          <AppText variant="strong">{capitalizeText(formatMonth(selected.range.startDate))}</AppText>
          <LegendLabel
            label={t('insights.figures.income')}
            color={BAR_COLORS.income}
            value={formatMoney(figures.income)}
          />
          <LegendLabel
            label={t('insights.chart.costs')}
            color={BAR_COLORS.costs}
            value={formatMoney(sumCosts(figures))}
          />
          <ValueRow
            label={getLabel('profit', figures)}
            value={formatMoney(figures.profit)}
            valueColor={figures.profit < 0 ? 'danger' : 'success'}
          />
        </Stack>
      </Card>
    </Section>
  );
}
