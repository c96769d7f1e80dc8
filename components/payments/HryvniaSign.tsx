import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { AppText } from '../ui/AppText';

interface Props {
  /** The diameter of the white circle, in modules. */
  diameter: number;
  moduleSize: number;
}

/** The NBU's rules fit the sign into a circle this many modules smaller than the white one. */
const SIGN_INSET = 4;

export function HryvniaSign({ diameter, moduleSize }: Props) {
  const size = diameter * moduleSize;
  const fontSize = (diameter - SIGN_INSET) * moduleSize;

  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <AppText variant="strong" allowFontScaling={false} testID="unscaled-text" style={{ fontSize, lineHeight: size }}>
        ₴
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, backgroundColor: colors.card },
});
