import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePaidAccess } from '@/hooks/account/usePaidAccess';
import { usePlanText } from '@/hooks/account/usePlanText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { Stack } from '../ui/Stack';

export function PlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, status } = usePlanText();
  const isPaid = usePaidAccess();

  return (
    <HeroCard>
      <Stack gap="xs">
        <AppText variant="caption" color="onHeroMuted">
          {t('account.plan.caption')}
        </AppText>
        <AppText variant="figure" color="onHero">
          {name}
        </AppText>
        <AppText color="onHeroMuted" style={styles.status}>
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

const styles = StyleSheet.create({
  // Keeps the small text on the dark side of the gradient.
  status: { maxWidth: '75%' },
});
