import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { countDaysBetween } from '@/domain/dates';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useToday } from '@/hooks/useToday';
import type { PaymentStep } from '@/services/tax/getNextStep';
import { capitalizeText, formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { FittedText } from '../ui/FittedText';
import { HeroCaption } from '../ui/HeroCaption';
import { heroStyles } from '../ui/HeroCard';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface Props {
  step: PaymentStep;
}

export function NextPayment({ step: { obligation, caveat, sameDayPayments } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { getTitle, getFullTitle, getDeadlineText, getCountdownText } = useObligationText();
  const routeParams = { obligationId: obligation.id };
  const isOverdue = obligation.status === 'overdue';
  const mayBePaid = caveat === 'mayBePaid';
  const title = getFullTitle(obligation);
  const amount = formatMoney(obligation.remainingMinor);

  return (
    <>
      <Stack gap="xxs">
        <Inline isSpread isWrapping gap="xs">
          <HeroCaption>{t(isOverdue ? 'home.hero.overdue' : 'home.hero.next')}</HeroCaption>
          <Badge
            icon={isOverdue ? 'alert-circle' : 'clock'}
            tone={isOverdue ? 'danger' : 'warning'}
            label={
              isOverdue
                ? t('home.hero.daysOverdue', { count: countDaysBetween(obligation.dueDate, today) })
                : getCountdownText(obligation)
            }
          />
        </Inline>
        <Touchable
          aria-label={t('tax.calculation.open', { title, amount })}
          onPress={() => navigation.navigate('HowCalculated', routeParams)}
        >
          <FittedText variant="hero" color="onHero">
            {amount}
          </FittedText>
        </Touchable>
        <Stack gap="xxs" style={heroStyles.smallText}>
          <AppText variant="strong" color="onHero">
            {title}
          </AppText>
          <AppText color="onHeroMuted">{capitalizeText(getDeadlineText(obligation))}</AppText>
          {caveat && (
            <AppText variant="note" color="onHeroMuted">
              {t(`home.hero.${caveat}`)}
            </AppText>
          )}
          {sameDayPayments.map((payment) => (
            <AppText key={payment.id} variant="note" color="onHeroMuted">
              {t('home.hero.sameDay', { title: getTitle(payment), amount: formatMoney(payment.remainingMinor) })}
            </AppText>
          ))}
        </Stack>
      </Stack>
      <Inline isWrapping>
        <Button
          isCompact
          label={t('home.hero.pay')}
          icon="arrow-up-right"
          onPress={() => navigation.navigate('Pay', routeParams)}
          style={mayBePaid ? styles.pairedButton : styles.button}
        />
        {mayBePaid && (
          <Button
            isCompact
            variant="secondary"
            label={t('payments.pay.settlement')}
            onPress={() => navigation.navigate('Settlement', routeParams)}
            style={styles.pairedButton}
          />
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xxl },
  pairedButton: { flexGrow: 1 },
});
