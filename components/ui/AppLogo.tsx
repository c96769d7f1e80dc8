import { Image } from 'react-native';

interface Props {
  size: number;
}

const CORNER_RATIO = 0.24;

export function AppLogo({ size }: Props) {
  return (
    <Image
      aria-hidden
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
