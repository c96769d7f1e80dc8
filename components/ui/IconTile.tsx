import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  /** `small` and `medium` are rounded squares; the others are circles. */
  size?: keyof typeof sizes.tile;
  /** For a tile that is itself the control. */
  isOutlined?: boolean;
}

const ICON_SIZES = { small: 'medium', medium: 'medium', row: 'medium', large: 'large', hero: 'hero' } as const;

export function IconTile({ icon, tone = 'accent', size = 'row', isOutlined }: Props) {
  const shape = {
    width: sizes.tile[size],
    height: sizes.tile[size],
    borderRadius: size === 'small' || size === 'medium' ? radii.tile : radii.round,
    backgroundColor: colors[tones[tone].background],
  };

  return (
    <View style={[styles.tile, shape, isOutlined && styles.outlined]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: sizes.border, borderColor: colors.accentPale },
});
