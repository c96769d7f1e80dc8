import { useTranslation } from 'react-i18next';
import type { LimitForecast } from '@/domain/insights/limitForecast';
import { useForecastVerdict } from '@/hooks/insights/useForecastVerdict';
import { formatMoney, formatPercent } from '@/utils/format';
import { LimitNotice } from '../home/LimitNotice';
import { CompletenessNotices } from '../tax/CompletenessNotices';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { ForecastChart } from './ForecastChart';
import { ForecastFormula } from './ForecastFormula';
import { HeroFigure } from './HeroFigure';
import { formatLimitShare } from './LimitBar';
import { LimitRemainder } from './LimitRemainder';

interface Props {
  forecast: LimitForecast;
}

const LEVEL_BADGES = {
  normal: { tone: 'success', icon: 'check-circle' },
  warning: { tone: 'warning', icon: 'alert-triangle' },
  exceeded: { tone: 'danger', icon: 'alert-circle' },
} as const;

export function ForecastOverview({ forecast }: Props) {
  const { t } = useTranslation();
  const verdict = useForecastVerdict(forecast);
  const { usage, forecastMinor, forecastLevel, isYearOver } = forecast;

  return (
    <>
      <Stack>
        <HeroCard testID="forecast">
          <HeroFigure
            label={t(isYearOver ? 'insights.forecast.yearTotal' : 'insights.forecast.yearEnd')}
            amountMinor={forecastMinor}
          />
          <Badge
            {...LEVEL_BADGES[forecastLevel]}
            label={t('insights.forecast.shareOfLimit', { percent: formatLimitShare(forecastMinor, usage.limitMinor) })}
          />
          <AppText color="onHero" style={heroStyles.smallText}>
            {verdict}
          </AppText>
        </HeroCard>
        <LimitNotice usage={usage} />
        {forecastLevel === 'exceeded' && usage.level === 'normal' && (
          <Notice
            tone="warning"
            title={t('insights.forecast.adviceTitle', { amount: formatMoney(forecastMinor - usage.limitMinor) })}
            message={t('insights.forecast.advice', { rate: formatPercent(usage.excessRate) })}
          />
        )}
        <CompletenessNotices range={usage.range} />
      </Stack>
      <ForecastChart forecast={forecast} />
      <LimitRemainder forecast={forecast} />
      {!isYearOver && <ForecastFormula forecast={forecast} />}
    </>
  );
}
