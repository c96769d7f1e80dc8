import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { AppText } from './AppText';

interface Props {
  name: string;
}

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}

export function Avatar({ name }: Props) {
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="strong" color="accentText" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTintStrong,
  },
});
