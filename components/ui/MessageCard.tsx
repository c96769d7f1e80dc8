import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

/** An empty, error or success state. */
export function MessageCard({ icon, title, message, tone, children }: Props) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size="hero" />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="note" color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  message: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', marginTop: spacing.xs },
});
