import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, typography } from '@/constants/theme';
import type { SubscriptionOffer } from '@/services/account/dependencies';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { FittedText } from '../ui/FittedText';
import { HeroCaption } from '../ui/HeroCaption';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { Stack } from '../ui/Stack';

interface Props {
  /** Undefined while it loads. */
  offer?: SubscriptionOffer;
}

export function OfferCard({ offer }: Props) {
  const { t } = useTranslation();

  return (
    <HeroCard>
      <Stack gap="xs">
        <HeroCaption>{t('account.paywall.plan')}</HeroCaption>
        {offer ? (
          <FittedText variant="hero" color="onHero">
            {offer.displayPrice}
          </FittedText>
        ) : (
          <ActivityIndicator
            aria-label={t('account.paywall.loadingPrice')}
            color={colors.onHero}
            style={styles.spinner}
          />
        )}
        <AppText color="onHeroMuted" style={heroStyles.smallText}>
          {t('account.paywall.pricePeriod')}
        </AppText>
      </Stack>
      {offer?.hasFreeTrial && <Badge label={t('account.paywall.freeTrial')} tone="accent" icon="gift" />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  spinner: { height: typography.hero.lineHeight, alignSelf: 'flex-start' },
});
