import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TruncatedText } from '@/components/ui/TruncatedText';
import { spacing } from '@/constants/theme';
import type { Transaction } from '@/domain/transactions/types';
import { useTransactionText } from '@/hooks/transactions/useTransactionText';
import { useDateFormats } from '@/hooks/useDateFormats';
import { formatSignedMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { TransactionIcon } from './TransactionIcon';

interface Props {
  transaction: Transaction;
  /** For a row outside a list by month: adds the year and the purpose, and omits the review badge. */
  isDetailed?: boolean;
}

export function TransactionRow({ transaction, isDetailed }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatShortMonth } = useDateFormats();
  const { getTitle, getClassLabel, getAmountNote } = useTransactionText();
  const { id, date, klass, amountMinor, currency, description } = transaction;
  const title = getTitle(transaction);
  const shortDate = `${Number(date.slice(-2))} ${formatShortMonth(date)}`;
  const amountNote = getAmountNote(transaction);

  // `navigate` would replace the parameters of a Transaction screen that links to its matched row.
  const openTransaction = () => navigation.dispatch(StackActions.push('Transaction', { transactionId: id }));

  return (
    <Touchable onPress={openTransaction} style={styles.row}>
      <TransactionIcon transaction={transaction} />
      <View style={styles.body}>
        <TruncatedText variant="label" numberOfLines={isDetailed ? 2 : 1}>
          {title}
        </TruncatedText>
        <View style={styles.amountLine}>
          <AppText variant="note" color="muted">
            {isDetailed ? formatDate(date) : `${shortDate} · ${getClassLabel(transaction)}`}
          </AppText>
          <AppText variant="strong" color={klass === 'income' ? 'success' : 'text'} style={styles.amount}>
            {formatSignedMoney(amountMinor, currency)}
          </AppText>
        </View>
        {isDetailed && description && description !== title ? (
          <TruncatedText variant="note" color="secondary" numberOfLines={4}>
            {description}
          </TruncatedText>
        ) : null}
        {amountNote ? (
          <AppText variant="note" color="secondary">
            {amountNote}
          </AppText>
        ) : null}
        {transaction.amountUahMinor === null && (
          <Badge tone="warning" icon="alert-triangle" label={t('transactions.rate.missingBadge')} />
        )}
        {transaction.needsReview && !isDetailed && (
          <Badge tone="accent" icon="help-circle" label={t('transactions.review.badge')} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
  amountLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  amount: { marginLeft: 'auto' },
});
