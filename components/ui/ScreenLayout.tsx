import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { FormScrollView } from './FormScrollView';

export interface ScreenLayoutProps {
  header: ReactNode;
  children: ReactNode;
  /** Pinned under the content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself; pad its end with `useBottomInset`. */
  isScrollable?: boolean;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  scrollRef?: Ref<ScrollView>;
  testID?: string;
}

/** Keeps a screen's content clear of the notch, the home bar, the tab bar and the keyboard. */
export function ScreenLayout({
  header,
  children,
  footer,
  isScrollable = true,
  refresh,
  scrollRef,
  testID,
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = refresh && (
    <RefreshControl
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.onRefresh}
      colors={[colors.accentText]}
      tintColor={colors.accentText}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" testID={testID} style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.column, styles.header]}>{header}</View>
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          keyboardDismissMode="interactive"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.column, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.column, styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', paddingHorizontal: spacing.gutter },
  header: { paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.xs },
  fixedContent: { flex: 1, gap: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: sizes.border, borderTopColor: colors.border },
});
