import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAccountUser } from '@/hooks/account/useAccountUser';
import { useCloseWhen } from '@/hooks/account/useCloseWhen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';

interface Props {
  title: string;
  illustration: ReactNode;
  heading: string;
  subtitle: string;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  isSubmitDisabled?: boolean;
  /** Shown above the button, where the keyboard cannot cover it. */
  errorMessage?: string;
  children: ReactNode;
}

/** On a shorter screen, the illustration would push the first field under the keyboard. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

/** A step of signing in. It closes once the user is signed in. */
export function AuthScreen({
  title,
  illustration,
  heading,
  subtitle,
  submitLabel,
  onSubmit,
  isSubmitting,
  isSubmitDisabled,
  errorMessage,
  children,
}: Props) {
  const { height } = useWindowDimensions();
  useCloseWhen(useAccountUser() !== undefined);

  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={submitLabel} isLoading={isSubmitting} isDisabled={isSubmitDisabled} onPress={onSubmit} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Stack gap="sm" style={styles.introduction}>
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <View style={styles.illustration}>{illustration}</View>}
        <AppText role="heading" variant="figure" align="center">
          {heading}
        </AppText>
        <AppText color="muted" align="center" style={styles.subtitle}>
          {subtitle}
        </AppText>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center' },
  illustration: { marginVertical: spacing.sm },
  subtitle: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
});
