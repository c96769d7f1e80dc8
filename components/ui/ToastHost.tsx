import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  const isError = type === 'error';

  return (
    <View aria-hidden={!isVisible} testID="toast" style={styles.toast}>
      <IconTile size="small" icon={isError ? 'alert-circle' : 'check'} tone={isError ? 'danger' : 'success'} />
      <AppText color="onHero">{text1}</AppText>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  // Sized to its text, so that a short message does not cover the header's buttons.
  toast: {
    marginHorizontal: spacing.lg,
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.heroStart,
    boxShadow: shadows.floating,
  },
});
