import { View, type ViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Children in a column, evenly spaced. */
export function Stack({ gap = 'md', style, ...viewProps }: Props) {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}
