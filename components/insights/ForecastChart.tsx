import { useTranslation } from 'react-i18next';
import type { LimitForecast } from '@/domain/insights/limitForecast';
import { listMonthRanges } from '@/domain/periods';
import { useDateFormats } from '@/hooks/useDateFormats';
import { formatMoney } from '@/utils/format';
import { Card } from '../ui/Card';
import { Inline } from '../ui/Inline';
import { Section } from '../ui/Section';
import { ChartFrame } from './ChartFrame';
import { ForecastLines, LINE_COLORS } from './ForecastLines';
import { LegendLabel } from './LegendLabel';

interface Props {
  forecast: LimitForecast;
}

export function ForecastChart({ forecast }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatShortMonth } = useDateFormats();
  const { usage, forecastMinor, runningTotals, isYearOver } = forecast;
  const description = t('insights.forecast.chartText', {
    date: formatDate(usage.range.endDate),
    used: formatMoney(usage.usedMinor),
    forecast: formatMoney(forecastMinor),
    limit: formatMoney(usage.limitMinor),
  });

  return (
    <Section title={t('insights.forecast.chartTitle')}>
      <Card>
        <ChartFrame
          role="img"
          aria-label={description}
          amountsMinor={[usage.limitMinor, forecastMinor, ...runningTotals.map(({ amountMinor }) => amountMinor)]}
          columnLabels={listMonthRanges(usage.year).map(({ startDate }) => formatShortMonth(startDate))}
        >
          {(plot) => <ForecastLines plot={plot} forecast={forecast} />}
        </ChartFrame>
        <Inline gap="md" isWrapping>
          <LegendLabel label={t('insights.forecast.series.actual')} color={LINE_COLORS.actual} />
          {!isYearOver && <LegendLabel label={t('insights.forecast.series.forecast')} color={LINE_COLORS.forecast} />}
          <LegendLabel label={t('insights.forecast.series.limit')} color={LINE_COLORS.limit} />
        </Inline>
      </Card>
    </Section>
  );
}
