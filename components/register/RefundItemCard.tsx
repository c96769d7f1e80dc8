import { useTranslation } from 'react-i18next';
import { parseRefundQuantity } from '@/domain/register/forms';
import { addQuantities } from '@/domain/register/receipts';
import type { ReceiptItem } from '@/domain/register/types';
import { formatDecimal } from '@/utils/format';
import { formatQuantityInput, formatUnit, formatUnitPrice } from '@/utils/registerText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface Props {
  item: ReceiptItem;
  refundableQty: number;
  text: string;
  onChangeText: (text: string) => void;
}

export function RefundItemCard({ item, refundableQty, text, onChangeText }: Props) {
  const { t } = useTranslation();
  const { name, unit } = item;
  const qty = parseRefundQuantity(text, refundableQty);
  const limit = `${formatDecimal(refundableQty)} ${formatUnit(t, unit)}`;

  function stepQuantity(step: number) {
    onChangeText(formatQuantityInput(Math.min(Math.max(addQuantities(qty ?? 0, step), 0), refundableQty)));
  }

  return (
    <Card>
      <TextField
        selectTextOnFocus
        label={name}
        hint={t('register.refund.itemHint', { price: formatUnitPrice(t, item), limit })}
        errorMessage={qty === undefined ? t('register.refund.quantityRange', { limit }) : undefined}
        keyboardType="decimal-pad"
        value={text}
        onChangeText={onChangeText}
        trailing={
          <>
            <IconButton
              variant="plain"
              icon="minus"
              label={t('register.item.decrease', { name })}
              isDisabled={qty === 0}
              onPress={() => stepQuantity(-1)}
            />
            <IconButton
              variant="plain"
              icon="plus"
              label={t('register.item.increase', { name })}
              isDisabled={qty === refundableQty}
              onPress={() => stepQuantity(1)}
            />
          </>
        }
      />
    </Card>
  );
}
