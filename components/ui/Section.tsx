import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Inline } from './Inline';
import { Stack } from './Stack';

interface Props {
  title: string;
  /** `label` is the small uppercase heading of settings groups. */
  variant?: 'heading' | 'label';
  trailing?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, variant = 'heading', trailing, children, testID }: Props) {
  const isLabel = variant === 'label';

  return (
    <Stack gap={isLabel ? 'sm' : 'md'} testID={testID}>
      <Inline isSpread>
        <AppText
          role="heading"
          variant={isLabel ? 'caption' : 'section'}
          color={isLabel ? 'muted' : 'text'}
          style={isLabel && styles.label}
        >
          {title}
        </AppText>
        {trailing}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
});
