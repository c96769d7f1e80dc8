import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './OptionList';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  label: string;
}

export function SegmentedControl<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText color={isSelected ? 'accentText' : 'mutedOnTint'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.divider,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
