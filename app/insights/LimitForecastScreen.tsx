import { useTranslation } from 'react-i18next';
import { PaidGate } from '@/components/account/PaidGate';
import { ForecastOverview } from '@/components/insights/ForecastOverview';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen } from '@/components/ui/Screen';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getLimitForecast } from '@/services/insights/getLimitForecast';
import type { ScreenProps } from '../navigation/screenRegistry';
import type { InsightRoutes } from './routes';

export function LimitForecastScreen({ route }: ScreenProps<InsightRoutes['LimitForecast']>) {
  const { year } = route.params;
  const { t } = useTranslation();
  const forecast = useDataQuery(getLimitForecast, useActiveProfile().id, year);

  return (
    <Screen
      title={t('insights.forecast.title')}
      subtitle={forecast && t('insights.forecast.subtitle', { year, group: forecast.usage.group })}
    >
      <PaidGate feature="forecast">
        {forecast ? (
          <ForecastOverview forecast={forecast} />
        ) : (
          <MessageCard
            icon="trending-up"
            title={t('insights.forecast.unavailable', { year })}
            message={t('insights.forecast.unavailableMessage')}
          />
        )}
      </PaidGate>
    </Screen>
  );
}
