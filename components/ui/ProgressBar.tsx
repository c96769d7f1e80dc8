import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '@/constants/theme';

interface Props {
  /** 0 to 1; values outside are clamped. */
  fraction: number;
  /** A paler bar behind the main one, such as a forecast. */
  projectedFraction?: number;
  label: string;
  color?: ColorName;
}

function toPercent(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1) * 100;
}

export function ProgressBar({ fraction, projectedFraction = 0, label, color = 'accent' }: Props) {
  const percent = toPercent(fraction);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, styles.projection, { width: `${toPercent(projectedFraction)}%` }]} />
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.progressBar, borderRadius: radii.round, backgroundColor: colors.divider, overflow: 'hidden' },
  bar: { position: 'absolute', height: '100%', borderRadius: radii.round },
  projection: { backgroundColor: colors.accentPale },
});
