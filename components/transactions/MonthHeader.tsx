import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { TransactionClass } from '@/domain/transactions/types';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { MonthTotals } from '@/services/transactions/listTransactionsByMonth';
import { capitalizeText, formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';

interface Props {
  totals: MonthTotals;
  /** The class that the list is filtered by. */
  klass: TransactionClass | undefined;
}

const RESULT_TOTALS = ['taxableMinor', 'expenseMinor'] as const;
const TURNOVER_TOTALS = ['creditMinor', 'debitMinor'] as const;

export function MonthHeader({ totals, klass }: Props) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormats();
  const totalNames = !klass || klass === 'income' || klass === 'expense' ? RESULT_TOTALS : TURNOVER_TOTALS;

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section">
        {capitalizeText(formatMonth(totals.startDate))}
      </AppText>
      <View style={styles.totals}>
        {totalNames
          .filter((name) => totals[name] !== 0)
          .map((name) => (
            <AppText key={name} variant="note" color="muted">
              {t(`transactions.monthTotals.${name}`, { amount: formatMoney(totals[name]) })}
            </AppText>
          ))}
        {totals.missingRateCount > 0 && (
          <AppText variant="note" color="warning">
            {t('transactions.monthTotals.incomplete')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
