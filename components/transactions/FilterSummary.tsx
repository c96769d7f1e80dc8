import { useTranslation } from 'react-i18next';
import type { TransactionFilter } from '@/domain/transactions/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { fetchMissingRates } from '@/services/rates/applyOfficialRates';
import { getFilterTotals } from '@/services/transactions/listTransactions';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';

interface Props {
  filter: TransactionFilter;
}

export function FilterSummary({ filter }: Props) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const profileId = useActiveProfile().id;
  const totals = useDataQuery(getFilterTotals, profileId, filter);
  const fetchRates = useAction(() => fetchMissingRates(dependencies, profileId), {
    successMessage: t('transactions.rate.fetched'),
  });
  const isExpenseList = filter.klass === 'expense' || filter.category !== undefined;

  return (
    <Card>
      <Stack gap="xxs">
        <AppText color="secondary">
          {t(isExpenseList ? 'transactions.list.expenses' : 'transactions.amount.taxable')}
        </AppText>
        <FittedText variant="title">
          {formatMoney(isExpenseList ? totals.expenseMinor : totals.taxableMinor)}
        </FittedText>
        <AppText variant="note" color="muted">
          {t('transactions.list.rowCount', { count: totals.rowCount })}
        </AppText>
      </Stack>
      {totals.missingRateCount > 0 && (
        <>
          <Notice
            tone="warning"
            message={t('transactions.rate.incompleteTotal', { rowCount: totals.missingRateCount })}
          />
          <Button
            isCompact
            variant="tinted"
            icon="download"
            label={t('transactions.rate.fetch')}
            isLoading={fetchRates.isRunning}
            onPress={fetchRates.run}
          />
        </>
      )}
    </Card>
  );
}
