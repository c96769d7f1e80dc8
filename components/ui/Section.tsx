import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, typography } from '@/constants/theme';
import { AppText } from './AppText';
import { Inline } from './Inline';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  description?: string;
  /** `label` is the small uppercase heading of settings groups. */
  variant?: 'heading' | 'label';
  trailing?: ReactNode;
  /** A link at the end of the heading. */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
  testID?: string;
}

export function Section({ title, description, variant = 'heading', trailing, action, children, testID }: Props) {
  const isLabel = variant === 'label';

  return (
    <Stack gap={isLabel ? 'sm' : 'md'} testID={testID}>
      <Inline isSpread style={action && styles.headingWithAction}>
        <AppText role="heading" variant={isLabel ? 'overline' : 'section'} color={isLabel ? 'muted' : 'text'}>
          {title}
        </AppText>
        {trailing}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="link" color="accentText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Inline>
      {description ? (
        <AppText variant="note" color="muted" style={styles.description}>
          {description}
        </AppText>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Offsets the link's touch target, so that the heading is spaced like one without a link.
  headingWithAction: { marginVertical: (typography.section.lineHeight - sizes.touchTarget) / 2 },
  description: { marginTop: -spacing.sm },
  action: { justifyContent: 'center' },
});
