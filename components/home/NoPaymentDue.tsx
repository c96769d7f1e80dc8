import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { getYear } from '@/domain/dates';
import { LATEST_RULE_YEAR } from '@/domain/tax/ruleYears';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useToday } from '@/hooks/useToday';
import { listDuePayrollTaxes } from '@/services/payroll/payrolls';
import type { IdleStep } from '@/services/tax/getNextStep';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { heroStyles } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Inline';

interface Props {
  step: IdleStep;
}

const ICONS = {
  needsStatement: 'file-plus',
  cashOnly: 'calendar',
  allPaid: 'check-circle',
  nothingDue: 'calendar',
} as const;

export function NoPaymentDue({ step: { state, upcoming } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getFullTitle, getDeadlineText } = useObligationText();
  const year = getYear(useToday());
  const hasPayrollTaxes = useDataQuery(listDuePayrollTaxes, useActiveProfile().id).length > 0;
  const isPastRuleYears = year > LATEST_RULE_YEAR.year;

  function getHeading(): string {
    if (state === 'needsStatement') return t('home.hero.statementTitle');
    if (hasPayrollTaxes) return t('home.hero.payrollOnlyTitle');
    // Past the last rule year the app cannot say that nothing is owed.
    if (isPastRuleYears) {
      return state === 'allPaid'
        ? t('home.hero.settledYearTitle', { year: LATEST_RULE_YEAR.year })
        : t('home.hero.notCalculatedTitle', { year });
    }
    return t(state === 'allPaid' ? 'home.hero.settledTitle' : 'home.hero.nothingDueTitle');
  }

  return (
    <>
      <Inline>
        <Icon name={hasPayrollTaxes && state === 'allPaid' ? 'users' : ICONS[state]} size="large" color="accent" />
        <AppText role="heading" variant="figure" color="onHero">
          {getHeading()}
        </AppText>
      </Inline>
      {(state === 'needsStatement' || (state === 'cashOnly' && !isPastRuleYears)) && (
        <AppText color="onHeroMuted" style={heroStyles.smallText}>
          {t(state === 'cashOnly' ? 'home.hero.cashOnlyMessage' : 'home.hero.statementMessage')}
        </AppText>
      )}
      {upcoming && (
        <AppText color="onHero" style={heroStyles.smallText}>
          {t('home.hero.upcoming', { title: getFullTitle(upcoming), deadline: getDeadlineText(upcoming) })}
        </AppText>
      )}
      {state === 'needsStatement' && (
        <Button
          isCompact
          label={t('home.hero.statementAction')}
          onPress={() => navigation.navigate('Banks')}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: spacing.xl },
});
