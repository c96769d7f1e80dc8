import { useTranslation } from 'react-i18next';
import type { LimitForecast } from '@/domain/insights/limitForecast';
import { useDateFormats } from '@/hooks/useDateFormats';
import { formatMoney } from '@/utils/format';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { ValueRow } from '../ui/ValueRow';
import { LimitBar } from './LimitBar';

interface Props {
  forecast: LimitForecast;
}

export function LimitRemainder({ forecast }: Props) {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();
  const { usage, forecastMinor, remainingMinor, dailyAllowanceMinor, limitDate, isYearOver } = forecast;

  return (
    <Section title={t('insights.forecast.remainderTitle')} testID="limit-remainder">
      <Card>
        <LimitBar usage={usage} forecastMinor={forecastMinor} />
        <ValueRow label={t('insights.forecast.series.limit')} value={formatMoney(usage.limitMinor)} />
        <ValueRow label={t('insights.forecast.series.actual')} value={formatMoney(usage.usedMinor)} />
        <Divider />
        <ValueRow isTotal label={t('insights.forecast.remaining')} value={formatMoney(remainingMinor)} />
        {dailyAllowanceMinor > 0 && (
          <ValueRow
            label={t('insights.forecast.perDay')}
            note={t('insights.forecast.perDayNote')}
            value={formatMoney(dailyAllowanceMinor)}
          />
        )}
        {!isYearOver && (
          <ValueRow
            label={t('insights.forecast.limitDate')}
            value={limitDate ? formatDayMonth(limitDate) : t('insights.forecast.notThisYear')}
          />
        )}
      </Card>
    </Section>
  );
}
