import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { usePlanText } from '@/hooks/account/usePlanText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCaption } from '../ui/HeroCaption';
import { HeroCard, heroStyles } from '../ui/HeroCard';
import { Stack } from '../ui/Stack';

export function PlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, status } = usePlanText();
  const isPaid = usePaidAccess();

  return (
    <HeroCard>
      <Stack gap="xs">
        <HeroCaption>{t('account.plan.caption')}</HeroCaption>
        <AppText variant="figure" color="onHero">
          {name}
        </AppText>
        <AppText color="onHeroMuted" style={heroStyles.smallText}>
          {status}
        </AppText>
      </Stack>
      {!isPaid && (
        <Button
          variant="secondary"
          icon="star"
          label={t('account.plan.learnMore')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </HeroCard>
  );
}
