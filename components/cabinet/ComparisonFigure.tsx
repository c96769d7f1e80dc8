import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { FittedText } from '../ui/FittedText';
import { Stack } from '../ui/Stack';

interface Props {
  source: string;
  caption: string;
  amountMinor: number;
}

/** One of the two figures that stand side by side for a tax. */
export function ComparisonFigure({ source, caption, amountMinor }: Props) {
  return (
    <Stack accessible gap="xxs" style={styles.tile}>
      <AppText variant="caption" color="secondary">
        {source}
      </AppText>
      <FittedText variant="header" color={amountMinor > 0 ? 'danger' : 'text'}>
        {formatMoney(amountMinor)}
      </FittedText>
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.screen,
  },
});
