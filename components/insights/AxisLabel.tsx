import type { TextProps } from 'react-native';
import { AppText } from '../ui/AppText';

interface Props extends TextProps {
  isSelected?: boolean;
}

/** Its position is fixed by the chart, so it ignores the phone's font size. */
export function AxisLabel({ isSelected, ...textProps }: Props) {
  return (
    <AppText
      variant="tab"
      color={isSelected ? 'accentText' : 'muted'}
      allowFontScaling={false}
      testID="unscaled-text"
      {...textProps}
    />
  );
}
