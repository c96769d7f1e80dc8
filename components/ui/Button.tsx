import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANTS = {
  primary: { foreground: 'text', background: 'accent', border: 'accent' },
  secondary: { foreground: 'text', background: 'card', border: 'border' },
  tinted: { foreground: 'accentText', background: 'accentTint', border: 'accentTint' },
  danger: { foreground: 'danger', background: 'dangerTint', border: 'dangerTint' },
  text: { foreground: 'accentText', background: 'transparent', border: 'transparent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: Props) {
  const { foreground, background, border } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText variant="strong" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
