import { StyleSheet, View } from 'react-native';
import { colors, radii, scaleSize, spacing } from '@/constants/theme';
import type { ExpenseGroup, ExpenseTotal } from '@/domain/insights/expenses';
import { useFigureText } from '@/hooks/insights/useFigureText';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatMoney, formatPercent } from '@/utils/format';
import { CATEGORY_ICONS } from '../transactions/icons';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Inline } from '../ui/Inline';
import { Touchable } from '../ui/Touchable';

interface Props {
  total: ExpenseTotal;
  slice: { percent: number; color: string } | undefined;
  onPress: () => void;
}

const GROUP_ICONS: Record<ExpenseGroup, IconName> = {
  ...CATEGORY_ICONS,
  withheldFees: 'scissors',
  payrollTaxes: 'percent',
  otherTaxes: 'file-text',
  clientRefunds: 'corner-up-right',
  supplierRefunds: 'corner-up-left',
};

/** A line of the donut's legend. */
export function ExpenseGroupRow({ total: { group, amountMinor }, slice, onPress }: Props) {
  const { getGroupLabel } = useFigureText();
  const isCompact = useIsCompactLayout();

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile icon={GROUP_ICONS[group]} tone={slice ? 'neutral' : 'success'} size="medium" />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <AppText>{getGroupLabel(group)}</AppText>
          <AppText variant="strong" color={slice ? 'text' : 'success'} style={styles.amount}>
            {formatMoney(amountMinor)}
          </AppText>
        </View>
        {slice && (
          <Inline>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${slice.percent}%`, backgroundColor: slice.color }]} />
            </View>
            <AppText variant="caption" color="muted" align="right" style={styles.percent}>
              {formatPercent(slice.percent)}
            </AppText>
          </Inline>
        )}
      </View>
      {!isCompact && <Icon name="chevron-right" size="small" color="muted" />}
    </Touchable>
  );
}

const BAR_HEIGHT = scaleSize(6);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  track: { flex: 1, borderRadius: radii.round, backgroundColor: colors.divider },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.round },
  amount: { marginLeft: 'auto' },
  percent: { minWidth: scaleSize(44) },
});
