import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy } from '@/domain/collections';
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
}

const RECENT_PRODUCT_COUNT = 9;

export function CartEditor({ items, onChange }: Props) {
  const { t } = useTranslation();
  const recentProducts = useDataQuery(listRecentProducts, useActiveProfile().id, {
    searchText: '',
    limit: RECENT_PRODUCT_COUNT,
  });
  const [sheet, setSheet] = useState<{ editedItem?: CartItem }>();

  function replaceItem(oldItem: CartItem, newItem: CartItem) {
    onChange(items.map((item) => (item === oldItem ? newItem : item)).filter(({ qty }) => qty > 0));
  }

  function saveItem(item: CartItem) {
    if (sheet?.editedItem) replaceItem(sheet.editedItem, item);
    else onChange(addCartItem(items, item));
    setSheet(undefined);
  }

  return (
    <Stack>
      {recentProducts.length > 0 && (
        // Sorted by name, so that a chip stays where the cashier's thumb expects it from one sale to the next.
        <ProductChips
          products={sortBy(recentProducts, ({ name }) => name)}
          onSelect={(product) => saveItem({ ...product, qty: 1 })}
        />
      )}
      {recentProducts.length === 0 && items.length === 0 && (
        <MessageCard icon="tag" title={t('register.sale.emptyTitle')} message={t('register.sale.emptyMessage')} />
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
      <Button
        isCompact
        variant="secondary"
        icon="plus"
        label={t('register.sale.addItem')}
        onPress={() => setSheet({})}
      />
      {sheet && <ItemSheet item={sheet.editedItem} onSave={saveItem} onClose={() => setSheet(undefined)} />}
    </Stack>
  );
}
