import { useTranslation } from 'react-i18next';
import type { LimitForecast } from '@/domain/insights/limitForecast';
import { useDateFormats } from '../useDateFormats';

/** One sentence that says whether, and when, the limit is reached. */
export function useForecastVerdict({ limitDate, remainingMinor, isYearOver }: LimitForecast): string {
  const { t } = useTranslation();
  const { formatDayMonth } = useDateFormats();

  if (!limitDate) return t(isYearOver ? 'insights.forecast.didFit' : 'insights.forecast.willFit');
  const date = formatDayMonth(limitDate);
  return t(remainingMinor > 0 ? 'insights.forecast.willReach' : 'insights.forecast.didReach', { date });
}
