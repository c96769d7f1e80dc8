import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { Card } from '../ui/Card';

interface Props<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
  onEndReached?: () => void;
}

/** A long list with one card for each row, for a `Screen` that does not scroll itself. */
export function CardList<Item>({ items, getKey, renderRow, emptyState, onEndReached }: Props<Item>) {
  const bottomInset = useBottomInset();

  if (items.length === 0) return emptyState;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <Card isPadded={false} style={styles.card}>
          {renderRow(item)}
        </Card>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.md }}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
