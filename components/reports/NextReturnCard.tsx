import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useToday } from '@/hooks/useToday';
import type { TaxReturn } from '@/services/filings/returns';
import { capitalizeText } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCaption } from '../ui/HeroCaption';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { ReturnStatusBadge } from './ReturnStatusBadge';

interface Props {
  taxReturn: TaxReturn;
  onOpen: () => void;
}

export function NextReturnCard({ taxReturn, onOpen }: Props) {
  const { t } = useTranslation();
  const { formatPeriod } = useDateFormats();
  const { getDeadlineText } = useObligationText();
  const { type, period, status, obligation } = taxReturn;
  const canPrepare = useToday() > period.endDate && !status;

  return (
    <HeroCard testID="next-return">
      <Inline isSpread isWrapping gap="xs">
        <HeroCaption>{t('reports.list.next')}</HeroCaption>
        <ReturnStatusBadge taxReturn={taxReturn} />
      </Inline>
      <Stack gap="xxs" style={heroStyles.smallText}>
        <AppText variant="figure" color="onHero">
          {t(`tax.kinds.${type}`)}
        </AppText>
        <AppText variant="strong" color="onHero">
          {capitalizeText(formatPeriod(period))}
        </AppText>
        {obligation && <AppText color="onHeroMuted">{capitalizeText(getDeadlineText(obligation))}</AppText>}
      </Stack>
      <Button
        isCompact
        icon={canPrepare ? 'edit-3' : 'file-text'}
        label={t(canPrepare ? 'reports.list.prepare' : 'reports.list.open')}
        onPress={onOpen}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: spacing.xxl },
});
