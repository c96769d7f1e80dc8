import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { cartItemSchema, MAX_ITEM_NAME_LENGTH, UNITS, type CartItemValues } from '@/domain/register/forms';
import { VAT_PERCENTS, type CartItem, type Product, type VatPercent } from '@/domain/register/types';
import { useAction } from '@/hooks/useAction';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { isVatPayer, listRecentProducts } from '@/services/register/queries';
import { formatAmountInput, formatPercent } from '@/utils/format';
import { formatQuantityInput } from '@/utils/registerText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { FormField } from '../ui/FormField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ProductChips } from './ProductChips';

interface Props {
  /** Undefined for a new item. */
  item?: CartItem;
  /** The initial values for a new item. */
  draft?: CartItemValues;
  onSave: (item: CartItem) => void;
  onClose: (unsavedValues: CartItemValues) => void;
}

const SUGGESTION_COUNT = 3;
const NO_VAT = 'none';

export function ItemSheet({ item, draft, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const profileId = useActiveProfile().id;
  const chargesVat = useDataQuery(isVatPayer, profileId);
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(cartItemSchema),
    defaultValues: item
      ? { ...item, price: formatAmountInput(item.priceMinor), qty: formatQuantityInput(item.qty) }
      : (draft ?? {
          name: '',
          price: '',
          qty: '1',
          unit: UNITS[0].symbol,
          vatPercent: chargesVat ? VAT_PERCENTS[0] : null,
        }),
  });
  const [name, price, unit, vatPercent] = useWatch({ control, name: ['name', 'price', 'unit', 'vatPercent'] });
  const suggestions = useDataQuery(listRecentProducts, profileId, { searchText: name, limit: SUGGESTION_COUNT });
  const saveAction = useAction(handleSubmit((savedItem) => onSave(savedItem)));

  function applySuggestion(product: Product) {
    setValue('name', product.name, { shouldValidate: true });
    setValue('price', formatAmountInput(product.priceMinor), { shouldValidate: true });
    setValue('unit', product.unit);
    setValue('vatPercent', product.vatPercent);
  }

  return (
    <BottomSheet
      title={t(item ? 'register.item.editTitle' : 'register.item.newTitle')}
      footer={<Button label={t(item ? 'common.save' : 'register.item.add')} onPress={saveAction.run} />}
      onClose={() => onClose(getValues())}
    >
      <FormField
        control={control}
        name="name"
        label={t('register.item.name')}
        autoFocus={!item}
        maxLength={MAX_ITEM_NAME_LENGTH}
      />
      {name !== '' && price === '' && suggestions.length > 0 && (
        <ProductChips products={suggestions} onSelect={applySuggestion} />
      )}
      <View style={styles.columns}>
        <View style={styles.column}>
          <FormField
            control={control}
            name="price"
            label={t('register.item.price')}
            keyboardType="decimal-pad"
            suffix="₴"
          />
        </View>
        <View style={styles.column}>
          <FormField
            control={control}
            name="qty"
            label={t('register.item.quantity')}
            keyboardType="decimal-pad"
            selectTextOnFocus
          />
        </View>
      </View>
      <FieldFrame label={t('register.item.unit')}>
        <SegmentedControl<string>
          label={t('register.item.unit')}
          options={UNITS.map(({ name: unitName, symbol }) => ({
            value: symbol,
            label: t(`register.units.${unitName}`),
          }))}
          value={unit}
          onChange={(value) => setValue('unit', value)}
        />
      </FieldFrame>
      {chargesVat && (
        <FieldFrame label={t('register.item.vat')}>
          <SegmentedControl<VatPercent | typeof NO_VAT>
            label={t('register.item.vat')}
            options={[
              ...VAT_PERCENTS.map((value) => ({ value, label: formatPercent(value) })),
              { value: NO_VAT, label: t('register.item.noVat') },
            ]}
            value={vatPercent ?? NO_VAT}
            onChange={(value) => setValue('vatPercent', value === NO_VAT ? null : value)}
          />
        </FieldFrame>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
