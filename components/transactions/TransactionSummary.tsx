import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTransactionText } from '@/hooks/transactions/useTransactionText';
import { useDateFormats } from '@/hooks/useDateFormats';
import type { TransactionDetails } from '@/services/transactions/getTransactionDetails';
import { formatSignedMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { FittedText } from '../ui/FittedText';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { TransactionIcon } from './TransactionIcon';

interface Props {
  details: TransactionDetails;
}

/** The row as its source reported it. */
export function TransactionSummary({ details: { transaction, source } }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();
  const { getTitle } = useTransactionText();
  const { klass, amountMinor, currency, description, counterpartyTaxId, counterpartyIban } = transaction;
  const title = getTitle(transaction);
  const sourceText =
    source.provider === 'manual' || source.provider === 'register'
      ? t(`transactions.sources.${source.provider}`)
      : source.name && t('transactions.sources.account', { name: source.name });
  const references = [
    counterpartyTaxId && t('transactions.details.taxId', { taxId: counterpartyTaxId }),
    counterpartyIban,
    sourceText,
  ].filter(Boolean);

  return (
    <Card>
      <Inline gap="md">
        <TransactionIcon transaction={transaction} />
        <View style={styles.amount}>
          <FittedText variant="title" color={klass === 'income' ? 'success' : 'text'}>
            {formatSignedMoney(amountMinor, currency)}
          </FittedText>
          <AppText variant="note" color="muted">
            {formatDate(transaction.date)}
          </AppText>
        </View>
      </Inline>
      <Divider />
      <Stack gap="xs">
        <AppText selectable variant="strong">
          {title}
        </AppText>
        {description && description !== title ? (
          <AppText selectable color="secondary">
            {description}
          </AppText>
        ) : null}
        {references.length > 0 && (
          <AppText selectable variant="note" color="muted">
            {references.join('\n')}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1 },
});
