import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './OptionList';

/** Filter chips that scroll sideways under the screen gutter. */
export function ChipBar<Value extends string | number>({ options, value, onChange }: ChoiceProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Value, number>());

  // Scrolls the chip fully into view, with part of the previous one still showing.
  function selectChip(selectedValue: Value) {
    const offset = offsetsRef.current.get(selectedValue) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(offset - sizes.control, 0) });
    onChange(selectedValue);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent }) => offsetsRef.current.set(option.value, nativeEvent.layout.x)}
        >
          <Chip label={option.label} isSelected={option.value === value} onPress={() => selectChip(option.value)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
