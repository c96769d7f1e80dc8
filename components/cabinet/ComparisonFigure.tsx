import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatMoney } from '@/utils/format';
import { AppText } from '../ui/AppText';
import { FittedText } from '../ui/FittedText';
import { Stack } from '../ui/Stack';

interface Props {
  source: string;
  caption: string;
  amountMinor: number;
}

/** One of the two figures that are compared for a tax. They stack where half the width would shrink the amount. */
export function ComparisonFigure({ source, caption, amountMinor }: Props) {
  const isCompact = useIsCompactLayout();
  return (
    <Stack accessible gap="xxs" style={[styles.tile, isCompact && styles.compactTile]}>
      <AppText variant="caption" color="secondary">
        {isCompact ? `${source}: ${caption}` : source}
      </AppText>
      <FittedText variant="header" color={amountMinor > 0 ? 'danger' : 'text'}>
        {formatMoney(amountMinor)}
      </FittedText>
      {!isCompact && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.screen,
  },
  compactTile: { flexBasis: '100%' },
});
