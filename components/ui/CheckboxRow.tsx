import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function CheckboxRow({ title, subtitle, value, onChange, isDisabled }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<View style={[styles.box, value && styles.checked]}>{value && <Icon name="check" />}</View>}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: sizes.borderStrong,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
