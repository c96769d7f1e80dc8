import { StyleSheet } from 'react-native';
import { spacing, type ColorName, type Tone } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Inline } from '../ui/Inline';
import { Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  trend?: { text: string; icon: IconName; color: ColorName };
  onPress: () => void;
}

/** A key figure. In a wrapping `Inline` these form two columns, or one where half the width would shrink the amount. */
export function FigureCard({ icon, tone, label, value, trend, onPress }: Props) {
  const isCompact = useIsCompactLayout();
  return (
    <Touchable onPress={() => onPress()} style={[styles.cell, isCompact && styles.compactCell]}>
      <Card style={[styles.card, isCompact && styles.compactCard]}>
        <IconTile icon={icon} tone={tone} size="small" />
        <Stack gap="xxs" style={isCompact && styles.compactText}>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <FittedText variant={isCompact ? 'figure' : 'header'}>{value}</FittedText>
          {trend && (
            <Inline gap="xs">
              <Icon name={trend.icon} size="small" color={trend.color} />
              <AppText variant="caption" color={trend.color}>
                {trend.text}
              </AppText>
            </Inline>
          )}
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' },
  compactCell: { flexBasis: '100%' },
  card: { flexGrow: 1 },
  compactCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  compactText: { flex: 1 },
});
