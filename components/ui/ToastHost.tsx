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
    <View aria-hidden={!isVisible} testID="toast" style={[styles.frame, !isError && styles.passThrough]}>
      <View style={styles.toast}>
        <IconTile size="small" icon={isError ? 'alert-circle' : 'check'} tone={isError ? 'danger' : 'success'} />
        <AppText color="onHero">{text1}</AppText>
      </View>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.md },
  // The header's buttons keep working under a confirmation. An error stays longer, so it takes the dismissing swipe.
  passThrough: { pointerEvents: 'none' },
  // Covers the whole header, so that no part of the title shows beside it.
  toast: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.heroStart,
    boxShadow: shadows.floating,
  },
});
