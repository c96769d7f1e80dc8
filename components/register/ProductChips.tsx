import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import type { Product } from '@/domain/register/types';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Inline';
import { Touchable } from '../ui/Touchable';

interface Props {
  products: Product[];
  onSelect: (product: Product) => void;
}

export function ProductChips({ products, onSelect }: Props) {
  return (
    <Inline isWrapping>
      {products.map((product) => (
        <Touchable
          key={product.name}
          aria-label={`${product.name}, ${formatMoney(product.priceMinor)}`}
          onPress={() => onSelect(product)}
          style={styles.chip}
        >
          <AppText numberOfLines={1}>{product.name}</AppText>
          <AppText variant="caption" color="accentText">
            {formatMoney(product.priceMinor)}
          </AppText>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
