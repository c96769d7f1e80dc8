import { useTranslation } from 'react-i18next';
import type { LimitForecast } from '@/domain/insights/limitForecast';
import { getYearRange } from '@/domain/periods';
import { formatDateRange, formatMoney } from '@/utils/format';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { ValueRow } from '../ui/ValueRow';

interface Props {
  forecast: LimitForecast;
}

export function ForecastFormula({ forecast: { usage, elapsedDayCount, yearDayCount, forecastMinor } }: Props) {
  const { t } = useTranslation();
  const isFirstYear = usage.range.startDate > getYearRange(usage.year).startDate;

  return (
    <Section title={t('tax.calculation.title')} testID="forecast-formula">
      <Card>
        <ValueRow label={t('insights.forecast.series.actual')} value={formatMoney(usage.usedMinor)} />
        <ValueRow
          label={t('insights.forecast.elapsedDays')}
          note={formatDateRange(usage.range)}
          value={`÷ ${elapsedDayCount}`}
        />
        <ValueRow
          label={t('insights.forecast.yearDays')}
          note={isFirstYear ? t('insights.forecast.sinceRegistration') : undefined}
          value={`× ${yearDayCount}`}
        />
        <Divider />
        <ValueRow isTotal label={t('insights.forecast.series.forecast')} value={formatMoney(forecastMinor)} />
      </Card>
    </Section>
  );
}
