import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  isSpread?: boolean;
  isWrapping?: boolean;
}

/** Children in a row, centred vertically. */
export function Inline({ gap = 'sm', isSpread, isWrapping, style, ...viewProps }: Props) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
