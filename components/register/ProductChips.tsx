import { StyleSheet, View } from 'react-native';
import { TruncatedText } from '@/components/ui/TruncatedText';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Product } from '@/domain/register/types';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface Props {
  products: Product[];
  onSelect: (product: Product) => void;
}

export function ProductChips({ products, onSelect }: Props) {
  return (
    <View style={styles.grid}>
      {products.map((product) => (
        <Touchable
          key={product.name}
          aria-label={`${product.name}, ${formatMoney(product.priceMinor)}`}
          onPress={() => onSelect(product)}
          style={styles.cell}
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
  chip: {
    flexGrow: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
