import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { groupBy } from '@/domain/collections';
import type { Obligation } from '@/domain/payments/types';
import { getQuarterRange, type Quarter } from '@/domain/periods';
import { isTaxKind } from '@/domain/tax/kinds';
import { getRuleYear } from '@/domain/tax/ruleYears';
import { useObligationText } from '@/hooks/tax/useObligationText';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDateFormats } from '@/hooks/useDateFormats';
import { getQuarterSummary } from '@/services/tax/quarters';
import { formatMoney } from '@/utils/format';
import { CompletenessNotices } from '../tax/CompletenessNotices';
import { ObligationRow } from '../tax/ObligationRow';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface Props {
  quarter: Quarter;
  /** Another quarter with something to pay or file. */
  otherOpenQuarter?: Quarter;
  onQuarterChange: (quarter: Quarter) => void;
}

export function PeriodCard({ quarter, otherOpenQuarter, onQuarterChange }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuarter } = useDateFormats();
  const { getPeriodName } = useObligationText();
  const { obligations, incomeMinor, beforeRegistrationMinor, generalSystemMinor } = useDataQuery(
    getQuarterSummary,
    useActiveProfile().id,
    quarter,
  );
  const range = getQuarterRange(quarter);
  const obligationsByPeriod = groupBy(obligations, getPeriodName);
  const dependsOnIncome = obligations.some(({ calcTrace }) => calcTrace.formula === 'cumulative');

  function openIncome() {
    navigation.navigate('TransactionList', {
      title: t('home.periodCard.incomeFor', { period: formatQuarter(quarter) }),
      filter: { range, affectsIncome: true },
    });
  }

  function openObligation({ id: obligationId, kind }: Obligation) {
    navigation.navigate(isTaxKind(kind) ? 'HowCalculated' : 'Filing', { obligationId });
  }

  if (!getRuleYear(quarter.year)) {
    return (
      <Section title={formatQuarter(quarter)} testID="period-card">
        <RowGroup>
          <ListRow
            leading={<IconTile icon="calendar" tone="neutral" />}
            title={t('home.noRules.title', { year: quarter.year })}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title={formatQuarter(quarter)} testID="period-card">
      <RowGroup>
        <ListRow
          leading={<IconTile icon="trending-up" tone="success" />}
          title={t('transactions.classes.income')}
          value={formatMoney(incomeMinor)}
          onPress={openIncome}
          testID="quarter-income"
        />
        {[...obligationsByPeriod].map(([periodName, periodObligations]) => [
          obligationsByPeriod.size > 1 && (
            <AppText key={periodName} role="heading" variant="overline" color="muted" style={styles.periodName}>
              {periodName}
            </AppText>
          ),
          periodObligations.map((obligation) => (
            <ObligationRow
              key={obligation.id}
              obligation={obligation}
              showsPeriod={false}
              onPress={() => openObligation(obligation)}
            />
          )),
        ])}
      </RowGroup>
      {dependsOnIncome && <CompletenessNotices range={range} causes={['gaps']} />}
      {beforeRegistrationMinor > 0 && (
        <Notice
          tone="warning"
          message={t('home.periodCard.beforeRegistration', { amount: formatMoney(beforeRegistrationMinor) })}
          action={{ label: t('profile.title'), onPress: () => navigation.navigate('ProfileDetails') }}
        />
      )}
      {generalSystemMinor > 0 && (
        <Notice
          tone="warning"
          message={t('home.periodCard.generalSystem', { amount: formatMoney(generalSystemMinor) })}
        />
      )}
      {otherOpenQuarter && (
        <RowGroup>
          <ListRow
            title={t('home.periodCard.otherQuarter', { period: formatQuarter(otherOpenQuarter) })}
            titleColor="accentText"
            onPress={() => onQuarterChange(otherOpenQuarter)}
          />
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  periodName: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.screen,
  },
});
