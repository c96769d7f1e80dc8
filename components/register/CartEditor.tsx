import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy } from '@/domain/collections';
import type { CartItemValues } from '@/domain/register/forms';
import { addCartItem } from '@/domain/register/receipts';
import type { CartItem } from '@/domain/register/types';
import { useActiveProfile } from '@/hooks/useActiveProfile';
import { useDataQuery } from '@/hooks/useDataQuery';
import { listRecentProducts } from '@/services/register/queries';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { RowGroup } from '../ui/RowGroup';
import { Stack } from '../ui/Stack';
import { CartRow } from './CartRow';
import { ItemSheet } from './ItemSheet';
import { ProductChips } from './ProductChips';

interface Props {
  items: CartItem[];
  onChange: (items: CartItem[]) => void;
  onSheetClose: () => void;
}

const RECENT_PRODUCT_COUNT = 9;

export function CartEditor({ items, onChange, onSheetClose }: Props) {
  const { t } = useTranslation();
  const recentProducts = useDataQuery(listRecentProducts, useActiveProfile().id, {
    searchText: '',
    limit: RECENT_PRODUCT_COUNT,
  });
  const [sheet, setSheet] = useState<{ editedItem?: CartItem }>();
  // What was typed for a new item survives an accidental tap outside the sheet.
  const [draft, setDraft] = useState<CartItemValues>();
  const addButtonProps = { icon: 'plus', label: t('register.sale.addItem'), onPress: () => setSheet({}) } as const;

  function replaceItem(oldItem: CartItem, newItem: CartItem) {
    onChange(items.map((item) => (item === oldItem ? newItem : item)).filter(({ qty }) => qty > 0));
  }

  function closeSheet(unsavedValues?: CartItemValues) {
    if (!sheet?.editedItem) setDraft(unsavedValues);
    setSheet(undefined);
    onSheetClose();
  }

  function saveItem(item: CartItem) {
    if (sheet?.editedItem) replaceItem(sheet.editedItem, item);
    else onChange(addCartItem(items, item));
    closeSheet();
  }

  return (
    <Stack>
      {recentProducts.length > 0 && (
        // Sorted by name, so that a chip stays where the cashier's thumb expects it from one sale to the next.
        <ProductChips
          products={sortBy(recentProducts, ({ name }) => name)}
          onSelect={(product) => onChange(addCartItem(items, { ...product, qty: 1 }))}
        />
      )}
      {items.length > 0 && (
        <RowGroup>
          {items.map((item, index) => (
            <CartRow
              key={index}
              item={item}
              onChangeQuantity={(qty) => replaceItem(item, { ...item, qty })}
              onEdit={() => setSheet({ editedItem: item })}
            />
          ))}
        </RowGroup>
      )}
      {recentProducts.length === 0 && items.length === 0 ? (
        <MessageCard icon="tag" title={t('register.sale.emptyTitle')} message={t('register.sale.emptyMessage')}>
          <Button {...addButtonProps} />
        </MessageCard>
      ) : (
        <Button isCompact variant="secondary" {...addButtonProps} />
      )}
      {sheet && <ItemSheet item={sheet.editedItem} onSave={saveItem} draft={draft} onClose={closeSheet} />}
    </Stack>
  );
}
