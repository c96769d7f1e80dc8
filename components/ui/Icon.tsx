import Feather from '@expo/vector-icons/Feather';
import { colors, sizes, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 'medium', color = 'text' }: Props) {
  return <Feather name={name} size={sizes.icon[size]} color={colors[color]} aria-hidden />;
}
