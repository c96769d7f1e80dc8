import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Blocks touches on the preceding siblings for a moment after it mounts. A button that appears where the previous one
 * was would otherwise receive the second tap of a double tap.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} testID="double-tap-guard" style={StyleSheet.absoluteFill} /> : null;
}
