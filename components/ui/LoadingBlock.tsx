import { useEffect } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, opacities, radii, sizes } from '@/constants/theme';

interface Props {
  height?: number;
  width?: DimensionValue;
}

const PULSE_DURATION_MS = 800;

/** A skeleton block that stands where content is loading. */
export function LoadingBlock({ height = sizes.control, width = '100%' }: Props) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, { height, width }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border, borderRadius: radii.control },
});
