import { useState } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { typography, type ColorName, type TextVariant } from '@/constants/theme';
import { AppText } from './AppText';

interface Props {
  children: string;
  variant: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** An upper bound on the mean glyph width of a bold amount, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.58;

/** One line of large text, such as an amount, that shrinks to the available width instead of wrapping. */
export function FittedText({ children, variant, color, align }: Props) {
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.min(typography[variant].fontSize, Math.floor(width / (children.length * GLYPH_WIDTH_RATIO)));

  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}>
      <AppText
        variant={variant}
        color={color}
        align={align}
        allowFontScaling={false}
        testID="unscaled-text"
        style={{ fontSize }}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
