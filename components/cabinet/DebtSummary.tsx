import { useTranslation } from 'react-i18next';
import { useDateFormats } from '@/hooks/useDateFormats';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { FittedText } from '../ui/FittedText';
import { HeroCaption } from '../ui/HeroCaption';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { Stack } from '../ui/Stack';

interface Props {
  owedMinor: number;
  fetchedAt: Date;
}

export function DebtSummary({ owedMinor, fetchedAt }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const hasDebt = owedMinor > 0;

  return (
    <HeroCard>
      <Stack gap="xs">
        <HeroCaption>{t(hasDebt ? 'cabinet.balance.totalDebt' : 'cabinet.balance.title')}</HeroCaption>
        <FittedText variant={hasDebt ? 'hero' : 'title'} color="onHero">
          {hasDebt ? formatMoney(owedMinor) : t('cabinet.balance.noDebt')}
        </FittedText>
        <AppText variant="note" color="onHeroMuted" style={heroStyles.smallText}>
          {t('cabinet.balance.fetchedAt', { time: formatDateTime(fetchedAt) })}
        </AppText>
      </Stack>
    </HeroCard>
  );
}
