import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio; without it the chip is a button. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, isSelected, trailingIcon, accessibilityLabel = label }: Props) {
  const isButton = isSelected === undefined;
  return (
    <Touchable
      role={isButton ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isButton && styles.button, isSelected && styles.selected]}>
        <AppText color={isButton || isSelected ? 'text' : 'secondary'} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="small" color="secondary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
