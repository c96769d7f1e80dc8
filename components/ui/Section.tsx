import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, typography } from '@/constants/theme';
import { AppText } from './AppText';
import { Inline } from './Inline';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** `label` is the small uppercase heading of settings groups. */
  variant?: 'heading' | 'label';
  trailing?: ReactNode;
  /** A link at the end of the heading. */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
  testID?: string;
}

export function Section({ title, variant = 'heading', trailing, action, children, testID }: Props) {
  const isLabel = variant === 'label';

  return (
    <Stack gap={isLabel ? 'sm' : 'md'} testID={testID}>
      <Inline isSpread style={action && styles.headingWithAction}>
        <AppText
          role="heading"
          variant={isLabel ? 'caption' : 'section'}
          color={isLabel ? 'muted' : 'text'}
          style={isLabel && styles.label}
        >
          {title}
        </AppText>
        {trailing}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="strong" color="accentText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
  // Offsets the link's touch target, so that the heading is spaced like one without a link.
  headingWithAction: { marginVertical: (typography.section.lineHeight - sizes.touchTarget) / 2 },
  action: { justifyContent: 'center' },
});
