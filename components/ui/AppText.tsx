import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '@/constants/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
});
