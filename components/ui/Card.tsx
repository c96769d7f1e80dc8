import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface Props extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: Props) {
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
});
