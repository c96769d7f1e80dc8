import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '@/constants/theme';

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: sizes.border, backgroundColor: colors.divider },
});
