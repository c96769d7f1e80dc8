import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { LEDGER_PART_FIELDS, type ForeignAmount, type LedgerDay } from '@/domain/insights/ledger';
import { useDateFormats } from '@/hooks/useDateFormats';
import { formatDecimal, formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

interface Props {
  day: LedgerDay;
}

export function LedgerDayRow({ day }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortMonth } = useDateFormats();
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
  const dateTile = (
    <View style={styles.date}>
      <AppText variant="strong" color="accentText">
        {Number(date.slice(-2))}
      </AppText>
      <AppText variant="tab" color="accentText">
        {formatShortMonth(date)}
      </AppText>
    </View>
  );

  return (
    <ListRow
      testID={`ledger-day-${date}`}
      leading={dateTile}
      title={formatMoney(totalMinor)}
      subtitle={[...partLines, ...foreignAmounts.map(describeForeignAmount)].join('\n')}
      onPress={openTransactions}
    />
  );
}

const styles = StyleSheet.create({
  date: {
    minWidth: sizes.tile.row,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
});
