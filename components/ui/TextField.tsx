import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, sizes, spacing, typography } from '@/constants/theme';
import { AppText } from './AppText';
import { FieldFrame, fieldStyles, type FieldLabels } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldLabels, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  /** A unit shown after the text, such as `₴`. */
  suffix?: string;
  trailing?: ReactNode;
  /** Masks the text and adds a button that reveals it. */
  isSecret?: boolean;
  /** Large type, for the amount that a screen is about. */
  isProminent?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  suffix,
  trailing,
  isSecret,
  isProminent,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage} isFocused={isFocused}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, Boolean(errorMessage) && fieldStyles.invalid]}>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoCapitalize={isSecret ? 'none' : undefined}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isProminent && styles.prominent, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <AppText variant={isProminent ? 'header' : 'label'} color="muted" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {isSecret && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hide' : 'common.show')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: typography.section.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  prominent: { fontSize: typography.figure.fontSize, fontWeight: typography.figure.fontWeight },
  multiline: { minHeight: sizes.control * 2, maxHeight: sizes.control * 4, textAlignVertical: 'top' },
  suffix: { flexShrink: 0, paddingRight: spacing.lg },
});
