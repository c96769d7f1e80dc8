import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LEDGER_PART_FIELDS, type ForeignAmount, type LedgerDay } from '@/domain/insights/ledger';
import { formatDecimal, formatMoney } from '@/utils/format';
import { DateTile } from '../ui/DateTile';
import { ListRow } from '../ui/ListRow';

interface Props {
  day: LedgerDay;
}

export function LedgerDayRow({ day }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, totalMinor, foreignAmounts } = day;

  function describeForeignAmount({ amountMinor, currency, rate }: ForeignAmount): string {
    const amount = formatMoney(amountMinor, currency);
    return rate ? `${amount} × ${formatDecimal(rate)}` : `${amount}, ${t('insights.ledger.missingRate')}`;
  }

  function openTransactions() {
    const filter = { range: { startDate: date, endDate: date }, affectsIncome: true };
    navigation.navigate('TransactionList', { title: t('insights.figures.income'), filter });
  }

  const fields = LEDGER_PART_FIELDS.filter((field) => day[field] !== 0);
  const partLines = fields.map((field) => {
    const label = t(`insights.ledger.${field}`);
    return fields.length > 1 ? `${label}: ${formatMoney(day[field])}` : label;
  });

  return (
    <ListRow
      testID={`ledger-day-${date}`}
      leading={<DateTile date={date} />}
      title={formatMoney(totalMinor)}
      subtitle={[...partLines, ...foreignAmounts.map(describeForeignAmount)].join('\n')}
      onPress={openTransactions}
    />
  );
}
