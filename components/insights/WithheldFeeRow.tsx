import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '@/domain/transactions/types';
import { useTransactionText } from '@/hooks/transactions/useTransactionText';
import { formatMoney } from '@/utils/format';
import { DateTile } from '../ui/DateTile';
import { ListRow } from '../ui/ListRow';
import { TruncatedText } from '../ui/TruncatedText';

interface Props {
  transaction: Transaction;
  feeMinor: number;
}

/** Leads with the fee, so that the rows add up to the total above them. */
export function WithheldFeeRow({ transaction, feeMinor }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle } = useTransactionText();
  const { id, date, amountMinor, currency } = transaction;

  return (
    <ListRow
      leading={<DateTile date={date} />}
      title={formatMoney(feeMinor)}
      subtitle={t('insights.expenses.credited', { amount: formatMoney(amountMinor, currency) })}
      onPress={() => navigation.navigate('Transaction', { transactionId: id })}
    >
      <TruncatedText variant="note" color="muted">
        {getTitle(transaction)}
      </TruncatedText>
    </ListRow>
  );
}
