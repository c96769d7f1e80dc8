import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '@/domain/dates';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { getFilterTotals, listLatestTransactions } from '@/services/transactions/listTransactions';
import { formatSignedMoney } from '@/utils/format';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ValueRow } from '../ui/ValueRow';
import { TransactionRow } from './TransactionRow';

interface Props {
  range: DateRange;
}

const PREVIEW_ROW_COUNT = 5;

/** The adjustments within the income of `range`, and its newest rows. Renders nothing when there is no income. */
export function IncomePreview({ range }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const filter = { range, affectsIncome: true };
  const totals = useDataQuery(getFilterTotals, profileId, filter);
  const rows = useDataQuery(listLatestTransactions, profileId, filter, PREVIEW_ROW_COUNT);
  if (rows.length === 0) return null;

  const title = t('transactions.preview.title');
  const adjustments = [
    { label: t('transactions.preview.fees'), amountMinor: totals.feeMinor },
    { label: t('transactions.preview.vat'), amountMinor: -totals.vatMinor },
    { label: t('transactions.amount.coveredCash'), amountMinor: -totals.coveredMinor },
    { label: t('transactions.preview.refunds'), amountMinor: totals.refundMinor },
    { label: t('transactions.preview.manualChanges'), amountMinor: totals.manualChangeMinor },
  ].filter(({ amountMinor }) => amountMinor !== 0);

  return (
    <Section title={title}>
      {adjustments.length > 0 && (
        <Card>
          {adjustments.map(({ label, amountMinor }) => (
            <ValueRow key={label} label={label} value={formatSignedMoney(amountMinor)} />
          ))}
        </Card>
      )}
      <RowGroup>
        {rows.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
        {totals.rowCount > rows.length && (
          <ListRow
            title={t('transactions.preview.showAll', { rowCount: totals.rowCount })}
            titleColor="accentText"
            onPress={() => navigation.navigate('TransactionList', { title, filter })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
