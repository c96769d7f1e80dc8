import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '@/constants/theme';

interface Props {
  children: ReactNode;
  testID?: string;
}

export function HeroCard({ children, testID }: Props) {
  return (
    // The native gradient view clips to its corners, so the shadow needs a wrapper.
    <View style={styles.shadow}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        locations={[0.25, 1]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.card}
        testID={testID}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: shadows.floating },
  card: { borderRadius: radii.card, padding: spacing.xl, gap: spacing.md },
});

export const heroStyles = StyleSheet.create({
  /** Keeps small text on the left, where the gradient is dark enough for a contrast of 4.5. */
  smallText: { maxWidth: '80%' },
});
