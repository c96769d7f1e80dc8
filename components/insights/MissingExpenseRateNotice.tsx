import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/dates';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getFilterTotals } from '@/services/transactions/listTransactions';
import { Notice } from '../ui/Notice';

interface Props {
  range: DateRange;
}

/** `CompletenessNotices` covers only income. */
export function MissingExpenseRateNotice({ range }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = { range, klass: 'expense', hasMissingRate: true } as const;
  const { rowCount } = useDataQuery(getFilterTotals, useActiveProfile().id, filter);
  const label = t('tax.completeness.missingRateAction');

  if (rowCount === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('insights.expenses.missingRates')}
      action={{ label, onPress: () => navigation.navigate('TransactionList', { title: label, filter }) }}
    />
  );
}
