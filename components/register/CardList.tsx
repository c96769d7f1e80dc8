import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { ListCell } from '../ui/ListCell';

interface Props<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
  onEndReached?: () => void;
}

/** A long list drawn as one card, for a `Screen` that does not scroll itself. */
export function CardList<Item>({ items, getKey, renderRow, emptyState, onEndReached }: Props<Item>) {
  const bottomInset = useBottomInset();

  if (items.length === 0) return emptyState;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCell>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.md }}
    />
  );
}
