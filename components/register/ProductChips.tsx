import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Product } from '@/domain/register/types';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { TruncatedText } from '../ui/TruncatedText';

interface Props {
  products: Product[];
  onSelect: (product: Product) => void;
}

export function ProductChips({ products, onSelect }: Props) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.grid}>
      {products.map((product) => (
        <Touchable
          key={product.name}
          aria-label={`${product.name}, ${formatMoney(product.priceMinor)}`}
          onPress={() => onSelect(product)}
          style={[styles.cell, isCompact && styles.compactCell]}
        >
          <View style={styles.chip}>
            <TruncatedText variant="caption" align="center" numberOfLines={2}>
              {product.name}
            </TruncatedText>
            <AppText variant="caption" align="center" color="accentText">
              {formatMoney(product.priceMinor)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  compactCell: { width: '50%' },
  chip: {
    flexGrow: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
