import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'outlined', isDisabled }: Props) {
  const isOutlined = variant === 'outlined';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} color={isOutlined ? 'text' : 'accentText'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: { backgroundColor: colors.card, borderWidth: sizes.border, borderColor: colors.border },
});
