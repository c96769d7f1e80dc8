import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';

interface Props {
  children: ReactNode;
  testID?: string;
}

export function HeroCard({ children, testID }: Props) {
  return (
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
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.xl, gap: spacing.md },
});

export const heroStyles = StyleSheet.create({
  /** Keeps small text on the left, where the gradient is dark enough for a contrast of 4.5. */
  smallText: { maxWidth: '80%' },
});
