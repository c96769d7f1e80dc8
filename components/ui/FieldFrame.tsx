import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { AppText } from './AppText';
import { FocusedErrorRefContext } from './FormScrollView';
import { Stack } from './Stack';

export interface FieldLabels {
  label: string;
  hint?: string;
  errorMessage?: string;
}

interface Props extends FieldLabels {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label above a form control, and its error and hint below. */
export function FieldFrame({ label, hint, errorMessage, isFocused, children }: Props) {
  const focusedErrorRef = use(FocusedErrorRefContext);
  return (
    <Stack gap="xs">
      <AppText color="secondary">{label}</AppText>
      {children}
      {errorMessage ? (
        <View ref={isFocused ? focusedErrorRef : undefined} collapsable={false}>
          <AppText role="alert" variant="note" color="danger">
            {errorMessage}
          </AppText>
        </View>
      ) : null}
      {hint ? (
        <AppText variant="note" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
