import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { addQuantities, calculateCost } from '@/domain/register/receipts';
import type { CartItem } from '@/domain/register/types';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatDecimal, formatMoney } from '@/utils/format';
import { formatUnitPrice } from '@/utils/registerText';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface Props {
  item: CartItem;
  /** A quantity of zero or less removes the item. */
  onChangeQuantity: (qty: number) => void;
  onEdit: () => void;
}

export function CartRow({ item, onChangeQuantity, onEdit }: Props) {
  const { t } = useTranslation();
  const { name, qty } = item;
  const isLastUnit = qty <= 1;
  const isCompact = useIsCompactLayout();

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <Touchable accessibilityHint={t('register.item.editTitle')} onPress={() => onEdit()} style={styles.description}>
        <AppText variant="label">{name}</AppText>
        <View style={styles.amounts}>
          <AppText variant="strong">{formatMoney(calculateCost(item))}</AppText>
          {qty !== 1 && (
            <AppText variant="note" color="muted">
              {formatUnitPrice(t, item)}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.stepper}>
        <IconButton
          variant="plain"
          icon={isLastUnit ? 'trash-2' : 'minus'}
          label={t(isLastUnit ? 'register.item.remove' : 'register.item.decrease', { name })}
          onPress={() => onChangeQuantity(addQuantities(qty, -1))}
        />
        <AppText variant="strong">{formatDecimal(qty)}</AppText>
        <IconButton
          variant="plain"
          icon="plus"
          label={t('register.item.increase', { name })}
          onPress={() => onChangeQuantity(addQuantities(qty, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md, paddingLeft: spacing.lg },
  compactRow: { flexWrap: 'wrap' },
  description: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: spacing.xxs },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
});
