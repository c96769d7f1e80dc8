import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { ScreenLayout } from './ScreenLayout';

interface Props {
  children: ReactNode;
}

/** A screen with no header whose content sits in the middle. It needs no navigator. */
export function CenteredLayout({ children }: Props) {
  return (
    <ScreenLayout header={null}>
      <View style={styles.content}>{children}</View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
