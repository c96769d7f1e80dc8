import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, scaleSize, spacing } from '@/constants/theme';

interface Props {
  /** Values are positive. */
  slices: { value: number; color: string }[];
  /** The text alternative. */
  label: string;
  onSlicePress: (index: number) => void;
  /** Shown in the centre. */
  children: ReactNode;
}

const DIAMETER = scaleSize(196);
const RING_WIDTH = scaleSize(26);
const OUTER_RADIUS = DIAMETER / 2;
const INNER_RADIUS = OUTER_RADIUS - RING_WIDTH;
const PAD_ANGLE = 0.025;
const FULL_ANGLE = 2 * Math.PI;

const buildArcPath = arc().cornerRadius(spacing.xs);

export function Donut({ slices, label, onSlicePress, children }: Props) {
  const arcs = pie().sortValues(null).padAngle(PAD_ANGLE)(slices.map(({ value }) => value));

  // A slice is picked by angle, so its touch target is the whole sector outside the centre, not just the thin ring.
  function pressSlice({ nativeEvent }: GestureResponderEvent) {
    const x = nativeEvent.locationX - OUTER_RADIUS;
    const y = nativeEvent.locationY - OUTER_RADIUS;
    const angle = (Math.atan2(x, -y) + FULL_ANGLE) % FULL_ANGLE;
    const index = arcs.findIndex(({ endAngle }) => angle <= endAngle);
    if (index >= 0 && Math.hypot(x, y) > OUTER_RADIUS / 2) onSlicePress(index);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="donut"
      style={styles.donut}
      onStartShouldSetResponder={() => true}
      onResponderRelease={pressSlice}
    >
      <Svg width={DIAMETER} height={DIAMETER} viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${DIAMETER} ${DIAMETER}`}>
        {arcs.length === 0 && (
          <Circle r={OUTER_RADIUS - RING_WIDTH / 2} fill="none" stroke={colors.divider} strokeWidth={RING_WIDTH} />
        )}
        {arcs.map((angles, index) => (
          <Path
            key={index}
            d={buildArcPath({ ...angles, innerRadius: INNER_RADIUS, outerRadius: OUTER_RADIUS }) ?? ''}
            fill={slices[index].color}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { alignSelf: 'center', marginVertical: spacing.xs, pointerEvents: 'box-only' },
  center: { justifyContent: 'center', padding: RING_WIDTH + spacing.sm },
});
