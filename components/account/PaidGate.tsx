import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { FeatureList } from './FeatureList';
import { PAID_FEATURES, type PaidFeature } from './paidFeatures';

interface Props {
  feature: PaidFeature;
  children: ReactNode;
}

/** The body of a paid screen: `children` for a paid user, otherwise a teaser that opens the paywall. */
export function PaidGate({ feature, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (usePaidAccess()) return children;
  return (
    <Stack gap="xl">
      <HeroCard>
        <Badge label={t('account.gate.badge')} tone="accent" icon="lock" />
        <AppText role="heading" variant="figure" color="onHero">
          {t(`account.features.${feature}.note`)}
        </AppText>
        <Button label={t('account.gate.open')} variant="secondary" onPress={() => navigation.navigate('Paywall')} />
      </HeroCard>
      <Section title={t('account.gate.alsoIncluded')}>
        <FeatureList features={PAID_FEATURES.filter((otherFeature) => otherFeature !== feature)} />
      </Section>
    </Stack>
  );
}
