import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';

export interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Keeps the top edge still while the content changes height. */
  isFullHeight?: boolean;
  onClose: () => void;
}

const SLIDE_DISTANCE = sizes.control;
const SLIDE_DURATION_MS = 180;

/** The scrim and panel shared by `BottomSheet` and `SheetScreen`. */
export function SheetLayout({ title, subtitle, children, footer, isFullHeight, onClose }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        testID="sheet"
        style={[styles.panel, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="note" color="muted">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.screen,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
});
