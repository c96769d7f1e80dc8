import { createContext, useCallback, useImperativeHandle, useRef, type Ref, type RefCallback } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { spacing } from '@/constants/theme';

interface Props extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView | null>;
}

/** A ref for the error message of the focused field. */
export const FocusedErrorRefContext = createContext<RefCallback<View> | undefined>(undefined);

/** The system scrolls only as far as the focused input, so this also reveals the error message under it. */
export function FormScrollView({ ref, children, ...scrollProps }: Props) {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const errorRef = useRef<View>(null);
  const offsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current);

  const revealError = useCallback((errorView: View | null) => {
    errorRef.current = errorView;
    errorView?.measureInWindow((_errorX, errorY, _errorWidth, errorHeight) =>
      viewportRef.current?.measureInWindow((_x, y, _width, height) => {
        const hiddenHeight = errorY + errorHeight + spacing.sm - (y + height);
        if (hiddenHeight > 0) scrollRef.current?.scrollTo({ y: offsetRef.current + hiddenHeight });
      }),
    );
  }, []);

  return (
    <View ref={viewportRef} onLayout={() => revealError(errorRef.current)} style={styles.viewport}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      >
        <FocusedErrorRefContext value={revealError}>{children}</FocusedErrorRefContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, flexShrink: 1 },
});
