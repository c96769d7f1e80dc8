import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { addQuantities, calculateCost } from '@/domain/register/receipts';
import type { CartItem } from '@/domain/register/types';
import { formatDecimal, formatMoney } from '@/utils/format';
import { formatUnitPrice } from '@/utils/registerText';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Inline } from '../ui/Inline';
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

  return (
    <Inline gap="xxs" style={styles.row}>
      <Touchable accessibilityHint={t('register.item.editTitle')} onPress={() => onEdit()} style={styles.description}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="note" color="muted">
          {qty === 1 ? formatUnitPrice(item) : `${formatMoney(calculateCost(item))} · ${formatUnitPrice(item)}`}
        </AppText>
      </Touchable>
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
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  description: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
});
