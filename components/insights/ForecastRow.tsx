import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LimitForecast } from '@/domain/insights/limitForecast';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { useForecastVerdict } from '@/hooks/insights/useForecastVerdict';
import { formatMoney } from '@/utils/format';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { LEVEL_TONES } from './LimitBar';

interface Props {
  forecast: LimitForecast;
}

/** The last row of Home's limit card: the forecast for a paid user, and the way to the paywall for a free one. */
export function ForecastRow({ forecast }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verdict = useForecastVerdict(forecast);
  const { usage, forecastMinor, forecastLevel, isYearOver } = forecast;

  if (!usePaidAccess()) {
    return (
      <ListRow
        leading={<IconTile icon="lock" />}
        title={t(isYearOver ? 'insights.forecast.yearChart' : 'insights.forecast.yearEnd')}
        subtitle={t('account.gate.badge')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="trending-up" tone={LEVEL_TONES[forecastLevel]} />}
      title={t(isYearOver ? 'insights.forecast.yearChart' : 'insights.forecast.series.forecast')}
      value={isYearOver ? undefined : formatMoney(forecastMinor)}
      subtitle={verdict}
      onPress={() => navigation.navigate('LimitForecast', { year: usage.year })}
    />
  );
}
