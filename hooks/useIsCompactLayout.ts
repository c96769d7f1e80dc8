import { useWindowDimensions } from 'react-native';
import { COMPACT_WIDTH } from '@/constants/theme';

/** True on a narrow phone or with a large font, where decoration gives its width to the text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
