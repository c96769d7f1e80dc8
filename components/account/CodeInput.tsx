import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, scaleSize, sizes, spacing } from '@/constants/theme';
import { SIGN_IN_CODE_LENGTH } from '@/domain/account/contract';
import { normalizeSignInCode } from '@/domain/accountForms';
import { AppText } from '../ui/AppText';

interface Props {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent field lies over the boxes, so paste, autofill and screen readers see a single input. */
export function CodeInput({ label, code, isInvalid, onChange }: Props) {
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <AppText variant="figure">{code.charAt(index)}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        value={code}
        onChangeText={(text) => onChange(normalizeSignInCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: scaleSize(58),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.borderStrong,
    borderColor: colors.accentTintStrong,
    backgroundColor: colors.accentTint,
  },
  activeBox: { borderColor: colors.accent, backgroundColor: colors.card },
  invalidBox: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  // iOS sends no touches to a view whose opacity is below 0.01, and Android ignores a transparent text colour.
  input: { opacity: 0.02, color: colors.screen, outlineWidth: 0 },
});
