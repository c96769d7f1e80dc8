import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './OptionList';

/** Filter chips that scroll sideways under the screen gutter. */
export function ChipBar<Value extends string | number>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
