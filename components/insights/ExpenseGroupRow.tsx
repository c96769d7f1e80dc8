import { StyleSheet, View } from 'react-native';
import { colors, radii, scaleSize, spacing } from '@/constants/theme';
import type { ExpenseGroup, ExpenseTotal } from '@/domain/insights/expenses';
import { useFigureText } from '@/hooks/insights/useFigureText';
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

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile icon={GROUP_ICONS[group]} tone={slice ? 'neutral' : 'success'} size="medium" />
      <View style={styles.body}>
        <Inline isSpread>
          <AppText>{getGroupLabel(group)}</AppText>
          {slice && (
            <AppText variant="caption" color="muted" style={styles.value}>
              {formatPercent(slice.percent)}
            </AppText>
          )}
        </Inline>
        <Inline>
          {slice && (
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${slice.percent}%`, backgroundColor: slice.color }]} />
            </View>
          )}
          <AppText variant="strong" color={slice ? 'text' : 'success'} style={styles.value}>
            {formatMoney(amountMinor)}
          </AppText>
        </Inline>
      </View>
      <Icon name="chevron-right" size="small" color="muted" />
    </Touchable>
  );
}

const BAR_HEIGHT = scaleSize(6);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  body: { flex: 1, gap: spacing.xxs },
  track: { width: '33%', flexShrink: 1, borderRadius: radii.round, backgroundColor: colors.divider },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.round },
  value: { flexShrink: 0, marginLeft: 'auto' },
});
