import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Radio rows in one card. */
export function OptionList<Value extends string | number>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <RowGroup>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={isSelected && styles.selectedRow}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              leading={option.icon && <IconTile icon={option.icon} size="medium" />}
              trailing={<View style={[styles.radio, isSelected && styles.selectedRadio]} />}
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  selectedRow: { backgroundColor: colors.accentTintLight },
  radio: {
    width: sizes.icon.large,
    height: sizes.icon.large,
    borderRadius: radii.round,
    borderWidth: sizes.borderStrong,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selectedRadio: { borderWidth: sizes.radioRing, borderColor: colors.accentText },
});
