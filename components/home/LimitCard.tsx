import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { getYearRange } from '@/domain/periods';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getLimitForecast } from '@/services/insights/getLimitForecast';
import { hasUnrecordedDays } from '@/services/tax/getIncomeCompleteness';
import { getLimitUsage } from '@/services/tax/getLimitUsage';
import { formatMoney } from '@/utils/format';
import { ForecastRow } from '../insights/ForecastRow';
import { formatLimitShare, LEVEL_TONES, LimitBar } from '../insights/LimitBar';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { FittedText } from '../ui/FittedText';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { LimitNotice } from './LimitNotice';

interface Props {
  year: number;
}

export function LimitCard({ year }: Props) {
  const { t } = useTranslation();
  const profileId = useActiveProfile().id;
  const usage = useDataQuery(getLimitUsage, profileId, year);
  const forecast = useDataQuery(getLimitForecast, profileId, year);
  const isIncomplete = useDataQuery(hasUnrecordedDays, profileId, getYearRange(year));
  const isPaid = usePaidAccess();

  if (!usage) return null;
  const { usedMinor, limitMinor, group, level } = usage;
  return (
    <Section
      title={t('home.limit.title', { year })}
      testID="limit-card"
      trailing={<Badge tone={LEVEL_TONES[level]} label={formatLimitShare(usedMinor, limitMinor)} />}
    >
      <RowGroup>
        <Stack style={styles.usage}>
          <Stack gap="xxs">
            <FittedText variant="figure">{formatMoney(usedMinor)}</FittedText>
            <AppText variant="note" color="muted">
              {t('home.limit.ofLimit', { limit: formatMoney(limitMinor), group })}
            </AppText>
          </Stack>
          <LimitBar usage={usage} forecastMinor={isPaid ? forecast?.forecastMinor : undefined} />
          {isIncomplete && (
            <AppText variant="note" color="muted">
              {t('home.limit.incomplete')}
            </AppText>
          )}
          <LimitNotice usage={usage} />
        </Stack>
        {forecast && <ForecastRow forecast={forecast} />}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  usage: { padding: spacing.lg },
});
